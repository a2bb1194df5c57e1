"""Only a student has a mentor, and that mentor is an enabled mentor of the same school."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select, update
from sqlalchemy.orm import aliased

from bandstep.admin.accounts.search import IS_ACTIVE_MENTOR
from bandstep.admin.administrators.models import Administrator
from bandstep.admin.audit.service import record_change
from bandstep.admin.text import format_count
from bandstep.extensions import db
from bandstep.schools.models import User

_Mentee = aliased(User)
_MENTEE_COUNT = select(func.count()).where(_Mentee.mentor_id == User.id, ~_Mentee.is_disabled)


def select_mentor_loads(school_id: UUID) -> Select[*tuple[Any, ...]]:
    """Select the school's enabled mentors by name, with their numbers of enabled students."""
    return _select_mentors(school_id).add_columns(_MENTEE_COUNT.label("mentee_count"))


def list_mentor_choices(school_id: UUID) -> list[tuple[UUID, str]]:
    """Return the id and label of each mentor with whom a student can be paired."""
    rows = db.session.execute(_select_mentors(school_id))
    return [(mentor_id, f"{name} ({username})") for mentor_id, name, username in rows]


def find_mentor(school_id: UUID, mentor_id: UUID | None) -> User | None:
    """Return the mentor with mentor_id, if a student of the school can be paired with them."""
    statement = select(User).filter_by(id=mentor_id, school_id=school_id)
    return db.session.scalar(statement.where(IS_ACTIVE_MENTOR))


def list_mentee_ids(mentor: User) -> Sequence[UUID]:
    return db.session.scalars(select(User.id).filter_by(mentor_id=mentor.id)).all()


def pair_students(
    administrator: Administrator, student_ids: Sequence[UUID], mentor: User | None
) -> str:
    """Give the students mentor, or no mentor. Return a description of the change."""
    _set_mentor(student_ids, mentor)
    students = format_count(len(student_ids), "student")
    description = (
        f"Paired {students} with {mentor.display_name}" if mentor else f"Unpaired {students}"
    )
    record_change(administrator, description, student_ids)
    return description


def hand_over_students(administrator: Administrator, mentor: User, successor: User) -> str:
    """Pair all of mentor's students with successor. Return a description of the change."""
    student_ids = list_mentee_ids(mentor)
    _set_mentor(student_ids, successor)
    students = format_count(len(student_ids), "student")
    description = f"Handed {students} from {mentor.display_name} to {successor.display_name}"
    record_change(administrator, description, student_ids)
    return description


def clear_invalid_pairings(school_id: UUID) -> int:
    """Unpair the students whose mentor is disabled or no longer a mentor. Return their number."""
    mentor_ids = select(User.id).where(User.school_id == school_id, IS_ACTIVE_MENTOR)
    student_ids = db.session.scalars(
        update(User)
        .where(
            User.school_id == school_id,
            User.mentor_id.is_not(None),
            User.mentor_id.not_in(mentor_ids.correlate(None)),
        )
        .values(mentor_id=None)
        .returning(User.id)
    )
    return len(student_ids.all())


def _set_mentor(student_ids: Sequence[UUID], mentor: User | None) -> None:
    mentor_id = mentor.id if mentor else None
    db.session.execute(update(User).where(User.id.in_(student_ids)).values(mentor_id=mentor_id))


def _select_mentors(school_id: UUID) -> Select[UUID, str, str]:
    return (
        select(User.id, User.display_name, User.username)
        .where(User.school_id == school_id, IS_ACTIVE_MENTOR)
        .order_by(User.search_name, User.id)
    )
