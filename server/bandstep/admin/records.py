"""Confines reads and writes to the administrator's school."""

from typing import Protocol, TypeVar
from uuid import UUID

from sqlalchemy import select

from bandstep.content.access import build_available_filter
from bandstep.content.models import Course, Lesson
from bandstep.errors import NotFoundError
from bandstep.extensions import db
from bandstep.schools.models import School


class SchoolRecord(Protocol):
    @property
    def school_id(self) -> object: ...


MaterialT = TypeVar("MaterialT", Course, Lesson)
RecordT = TypeVar("RecordT", bound=SchoolRecord)


def get_school_record(school_id: UUID, model: type[RecordT], record_id: UUID) -> RecordT:
    """Return the record with record_id, or raise NotFoundError if the school does not own it."""
    record = db.session.get(model, record_id)
    if record is None or record.school_id != school_id:
        raise NotFoundError(model.__name__, record_id)
    return record


def get_available_record(school_id: UUID, model: type[MaterialT], record_id: UUID) -> MaterialT:
    """Return a record that the school can use, or raise NotFoundError."""
    statement = select(model).where(model.id == record_id, build_available_filter(school_id, model))
    record = db.session.scalar(statement)
    if record is None:
        raise NotFoundError(model.__name__, record_id)
    return record


def lock_school(school_id: UUID) -> None:
    """Order a school's console changes, so that a check still holds when its write commits.

    The lock lasts until the transaction ends. Inserts that reference the school do not wait.
    """
    statement = select(School.id).where(School.id == school_id)
    db.session.execute(statement.with_for_update(key_share=True))
