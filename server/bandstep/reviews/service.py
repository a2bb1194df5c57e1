"""Sends and corrects reviews."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from bandstep.attempts.models import Attempt
from bandstep.attempts.ratings import save_rating
from bandstep.errors import InvalidFieldError
from bandstep.extensions import db
from bandstep.feedback.details import get_productive_attempt
from bandstep.feedback.events import AttemptChange, emit_attempt_update
from bandstep.feedback.locking import lock_attempts
from bandstep.feedback.models import ReviewQueueEntry, ReviewReason
from bandstep.reviews.content import ReviewContent, extract_review_content, validate_review_content
from bandstep.reviews.drafts import delete_drafts
from bandstep.schools.models import User
from bandstep.scoring.criteria import CRITERIA_PER_SKILL, BandSource


def save_review(mentor: User, attempt: Attempt, content: ReviewContent) -> None:
    """Send attempt's review, or correct it. Repeating the sent content notifies nobody."""
    validate_review_content(content, attempt)
    lock_attempts([attempt.id])
    _validate_completeness(content, attempt)
    review = attempt.get_rating(BandSource.MENTOR)
    if review and extract_review_content(review) == content:
        delete_drafts(attempt)
    else:
        _publish_review(mentor, attempt, content)


def close_with_comment(mentor: User, attempt_ids: Collection[UUID], comment: str) -> None:
    """Review other practice with comment alone: all of attempt_ids, or none.

    An attempt that has a review keeps it.
    """
    _validate_comment(comment)
    visible_ids = [get_productive_attempt(mentor, attempt_id).id for attempt_id in attempt_ids]
    for attempt in lock_attempts(visible_ids):
        if attempt.get_rating(BandSource.MENTOR):
            continue
        if requires_bands(attempt, _get_review_reason(attempt)):
            message = f"Attempt {attempt.id} is not other practice, so its review needs bands."
            raise InvalidFieldError("attemptIds", "bands_required", message)
        _publish_review(mentor, attempt, ReviewContent({}, comment))


def requires_bands(attempt: Attempt, reason: ReviewReason | None) -> bool:
    """Return False only for other practice to which no mentor has given bands."""
    review = attempt.get_rating(BandSource.MENTOR)
    return bool(review.bands) if review else reason not in (None, ReviewReason.PRACTICE)


def _validate_completeness(content: ReviewContent, attempt: Attempt) -> None:
    if len(content.criterion_bands) == CRITERIA_PER_SKILL:
        return
    if content.criterion_bands or requires_bands(attempt, _get_review_reason(attempt)):
        message = f"criterionBands needs all {CRITERIA_PER_SKILL} criteria."
        raise InvalidFieldError("criterionBands", "bands_required", message)
    _validate_comment(content.comment)


def _validate_comment(comment: str) -> None:
    if not comment.strip():
        message = "A review without bands needs a comment."
        raise InvalidFieldError("comment", "comment_required", message)


def _get_review_reason(attempt: Attempt) -> ReviewReason | None:
    return db.session.scalar(
        select(ReviewQueueEntry.reason).where(ReviewQueueEntry.attempt_id == attempt.id)
    )


def _publish_review(mentor: User, attempt: Attempt, content: ReviewContent) -> None:
    save_rating(
        attempt,
        BandSource.MENTOR,
        content.criterion_bands,
        content.comment,
        content.annotations,
        rater=mentor,
    )
    delete_drafts(attempt)
    emit_attempt_update(attempt, AttemptChange.REVIEW)
