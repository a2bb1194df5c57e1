"""Decides which attempts wait for a mentor. The reviews package reads the queue."""

from sqlalchemy import delete

from bandstep.attempts.models import Attempt
from bandstep.attempts.ratings import rating_saved
from bandstep.clock import get_current_time
from bandstep.extensions import db
from bandstep.feedback.locking import lock_attempts
from bandstep.feedback.models import ReviewQueueEntry, ReviewReason
from bandstep.scoring.criteria import BandSource


def queue_review(attempt: Attempt, reason: ReviewReason) -> None:
    """Add a productive attempt to the queue, or promote it to reason, unless it has a review."""
    lock_attempts([attempt.id])
    if attempt.get_rating(BandSource.MENTOR):
        return
    entry = db.session.get(ReviewQueueEntry, attempt.id, populate_existing=True)
    if entry is None:
        add_queue_entry(attempt, reason)
    elif reason.rank < entry.reason.rank:
        entry.reason = reason


def record_review_request(attempt: Attempt) -> None:
    """Queue attempt at its student's request. A repeat keeps the time of the first request."""
    queue_review(attempt, ReviewReason.REQUESTED)
    attempt.review_requested_at = attempt.review_requested_at or get_current_time()


def add_queue_entry(attempt: Attempt, reason: ReviewReason) -> None:
    """Add an attempt that is known to have no entry and no review."""
    db.session.add(ReviewQueueEntry(attempt=attempt, student_id=attempt.user_id, reason=reason))


@rating_saved.connect
def _dequeue_rated_attempt(attempt: Attempt) -> None:
    """A review ends any wait. An AI rating ends only that of other practice."""
    statement = delete(ReviewQueueEntry).where(ReviewQueueEntry.attempt_id == attempt.id)
    if attempt.get_rating(BandSource.MENTOR) is None:
        statement = statement.where(ReviewQueueEntry.reason == ReviewReason.PRACTICE)
    db.session.execute(statement)
