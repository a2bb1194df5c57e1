"""Creates and reads attempts."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import defer, joinedload, selectinload

from bandstep.attempts.answers import GroupAnswer, validate_final_answer
from bandstep.attempts.marking import ItemResult, list_error_types, mark_items
from bandstep.attempts.models import Attempt, AttemptKind, Rating
from bandstep.content.format.groups import ItemGroup
from bandstep.content.format.items import ProductiveItem
from bandstep.errors import InvalidFieldError, NotFoundError
from bandstep.extensions import db
from bandstep.pagination import Page, fetch_page
from bandstep.schools.access import build_visible_student_filter
from bandstep.schools.models import User


@dataclass(frozen=True)
class Submission:
    attempt_id: UUID
    kind: AttemptKind
    version_id: str
    group: ItemGroup
    answer: GroupAnswer
    assessment_id: UUID | None = None
    rewrite_of_id: UUID | None = None


def store_attempt(student: User, submission: Submission) -> tuple[Attempt, bool]:
    """Validate, mark and store submission. Return its attempt, and whether that is new."""
    group, answer = submission.group, submission.answer
    validate_final_answer(student, group, answer)
    _validate_rewrite(student, submission)
    # A concurrent insert of the same id waits here until this transaction ends.
    attempt = db.session.scalar(
        insert(Attempt)
        .values(
            id=submission.attempt_id,
            user_id=student.id,
            kind=submission.kind,
            skill=group.skill,
            drill_id=group.id if submission.kind is AttemptKind.DRILL else None,
            assessment_id=submission.assessment_id,
            version_id=submission.version_id,
            group_id=group.id,
            text=answer.text,
            recording_id=answer.recording_id,
            rewrite_of_id=submission.rewrite_of_id,
            **_build_result_columns(mark_items(group.keyed_items, answer.answers)),
        )
        .on_conflict_do_nothing()
        .returning(Attempt)
    )
    if attempt is None:
        return get_visible_attempt(student, submission.attempt_id), False
    return attempt, True


def get_visible_attempt(viewer: User, attempt_id: UUID) -> Attempt:
    """Return an attempt of viewer or of viewer's current mentee, or raise NotFoundError."""
    statement = (
        select(Attempt)
        .join(Attempt.user)
        .where(Attempt.id == attempt_id, build_visible_student_filter(viewer))
        .options(joinedload(Attempt.recording), joinedload(Attempt.ratings))
    )
    attempt = db.session.scalars(statement).unique().one_or_none()
    if attempt is None:
        raise NotFoundError("attempt", attempt_id)
    return attempt


def fetch_attempt_page(
    student: User, drill_id: str | None, limit: int, cursor: str | None
) -> Page[Attempt]:
    """Return student's attempts, newest first, optionally only those of drill_id."""
    statement = (
        select(Attempt)
        .where(Attempt.user_id == student.id)
        .options(
            defer(Attempt.answers),
            defer(Attempt.text),
            selectinload(Attempt.ratings).load_only(Rating.bands).lazyload(Rating.rater),
        )
    )
    if drill_id is not None:
        statement = statement.where(Attempt.drill_id == drill_id)
    return fetch_page(statement, Attempt.created_at, Attempt.id, limit, cursor)


def get_productive_item(attempt: Attempt) -> ProductiveItem:
    """Return the item that a productive attempt answers."""
    item = attempt.group.productive_item
    if item is None:
        raise ValueError(f"Attempt {attempt.id} is not productive.")
    return item


def _validate_rewrite(student: User, submission: Submission) -> None:
    if submission.rewrite_of_id is None:
        return
    if get_visible_attempt(student, submission.rewrite_of_id).group_id != submission.group.id:
        message = f"rewriteOfId is not an attempt of {submission.group.id}."
        raise InvalidFieldError("rewriteOfId", "rewrite_mismatch", message)


def _build_result_columns(results: list[ItemResult]) -> dict[str, Any]:
    return {
        "answers": {result.item.id: result.values for result in results},
        "score": sum(result.score for result in results) if results else None,
        "max_score": sum(result.item.answer_count for result in results) if results else None,
        "error_types": list_error_types(results),
    }
