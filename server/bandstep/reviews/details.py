"""Everything that the review screen shows."""

from dataclasses import dataclass
from uuid import UUID

from bandstep.attempts.models import Attempt, Rating
from bandstep.feedback.details import AttemptFeedback, build_attempt_feedback
from bandstep.reviews.content import ReviewContent
from bandstep.reviews.drafts import get_draft
from bandstep.reviews.queue import QueuePosition, build_mentee_filter, get_queue_position
from bandstep.reviews.service import requires_bands
from bandstep.schools.models import User
from bandstep.scoring.criteria import BandSource


@dataclass(frozen=True)
class ReviewDetail:
    attempt: Attempt
    feedback: AttemptFeedback
    draft: ReviewContent | None
    review: Rating | None
    requires_bands: bool
    position: QueuePosition


def build_review_detail(mentor: User, attempt: Attempt, student_id: UUID | None) -> ReviewDetail:
    """With student_id, the position is within that student's part of the queue."""
    feedback = build_attempt_feedback(attempt)
    return ReviewDetail(
        attempt=attempt,
        feedback=feedback,
        draft=get_draft(mentor, attempt),
        review=attempt.get_rating(BandSource.MENTOR),
        requires_bands=requires_bands(attempt, feedback.review_reason),
        position=get_queue_position(build_mentee_filter(mentor, student_id), attempt.id),
    )
