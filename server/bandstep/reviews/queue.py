"""Reads the review queue: by reason, then oldest first."""

from collections import Counter
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, exists, func, select, tuple_
from sqlalchemy.orm import contains_eager, defer

from bandstep.attempts.models import Attempt
from bandstep.clock import get_current_time
from bandstep.extensions import db
from bandstep.feedback.models import ReviewQueueEntry, ReviewReason
from bandstep.pagination import InvalidCursorError, Page, decode_cursor, encode_cursor
from bandstep.reviews.summaries import AnswerSummary, summarize_answer
from bandstep.schools.access import build_visible_student_filter
from bandstep.schools.models import User

_RANK = case(*[(ReviewQueueEntry.reason == reason, reason.rank) for reason in ReviewReason])
_ORDER = (_RANK, ReviewQueueEntry.queued_at, ReviewQueueEntry.attempt_id)


@dataclass(frozen=True)
class QueueItem:
    answer: AnswerSummary
    reason: ReviewReason
    queued_at: datetime


@dataclass(frozen=True)
class QueuePage(Page[QueueItem]):
    """waiting_count and oldest_queued_at cover every page."""

    waiting_count: int
    oldest_queued_at: datetime | None


@dataclass(frozen=True)
class QueuePosition:
    """number counts from 1, and is None for an attempt that is not waiting."""

    number: int | None
    waiting_count: int
    next_attempt_id: UUID | None


def build_mentee_filter(mentor: User, student_id: UUID | None = None) -> ColumnElement[bool]:
    """Return a condition on User: mentor's mentees, or only the one with student_id."""
    is_mentee = build_visible_student_filter(mentor)
    return is_mentee & (User.id == student_id) if student_id else is_mentee


def fetch_queue_page(
    student_filter: ColumnElement[bool], limit: int, cursor: str | None = None
) -> QueuePage:
    """Return up to limit waiting attempts that follow cursor."""
    statement = select_entries(student_filter)
    waiting_count, oldest_queued_at = db.session.execute(
        statement.with_only_columns(func.count(), func.min(ReviewQueueEntry.queued_at))
    ).one()
    if cursor:
        statement = statement.where(tuple_(*_ORDER) > _decode_queue_cursor(cursor))
    load_attempt = contains_eager(ReviewQueueEntry.attempt).options(
        defer(Attempt.text), contains_eager(Attempt.user).load_only(User.display_name)
    )
    statement = statement.join(ReviewQueueEntry.attempt).options(load_attempt)
    entries = db.session.scalars(statement.order_by(*_ORDER).limit(limit + 1)).all()
    items = [
        QueueItem(summarize_answer(entry.attempt), entry.reason, entry.queued_at)
        for entry in entries[:limit]
    ]
    next_cursor = _encode_queue_cursor(entries[limit - 1]) if len(entries) > limit else None
    return QueuePage(items, next_cursor, waiting_count, oldest_queued_at)


def get_queue_position(student_filter: ColumnElement[bool], attempt_id: UUID) -> QueuePosition:
    """The next attempt is the one after attempt_id, or else the first other one in the queue."""
    statement = select_entries(student_filter).with_only_columns(ReviewQueueEntry.attempt_id)
    attempt_ids = list(db.session.scalars(statement.order_by(*_ORDER)))
    if attempt_id not in attempt_ids:
        return QueuePosition(None, len(attempt_ids), next(iter(attempt_ids), None))
    index = attempt_ids.index(attempt_id)
    other_ids = attempt_ids[index + 1 :] + attempt_ids[:index]
    return QueuePosition(index + 1, len(attempt_ids), next(iter(other_ids), None))


def count_waiting_attempts(student_filter: ColumnElement[bool]) -> Counter[UUID]:
    """Return the number of waiting attempts by student id. student_filter applies to User."""
    rows = db.session.execute(
        select_entries(student_filter)
        .with_only_columns(User.id, func.count().label("waiting_count"))
        .group_by(User.id)
    )
    return Counter({row.id: row.waiting_count for row in rows})


def select_entries(student_filter: ColumnElement[bool]) -> Select[ReviewQueueEntry]:
    """Other practice is left out while the AI is working on it."""
    is_with_ai = exists().where(
        ReviewQueueEntry.reason == ReviewReason.PRACTICE,
        Attempt.id == ReviewQueueEntry.attempt_id,
        Attempt.ai_deadline_at > get_current_time(),
    )
    return (
        select(ReviewQueueEntry)
        .join_from(ReviewQueueEntry, User)
        .where(student_filter, ~is_with_ai.correlate(ReviewQueueEntry))
    )


def _encode_queue_cursor(entry: ReviewQueueEntry) -> str:
    return f"{entry.reason}.{encode_cursor(entry.queued_at, entry.attempt_id)}"


def _decode_queue_cursor(cursor: str) -> tuple[int, datetime, UUID]:
    reason, _, row_cursor = cursor.partition(".")
    try:
        return ReviewReason(reason).rank, *decode_cursor(row_cursor)
    except ValueError as error:
        raise InvalidCursorError from error
