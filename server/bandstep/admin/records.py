"""Confines reads and writes to the administrator's school."""

from typing import Protocol, TypeVar
from uuid import UUID

from sqlalchemy import select

from bandstep.errors import NotFoundError
from bandstep.extensions import db
from bandstep.schools.models import School


class SchoolRecord(Protocol):
    @property
    def school_id(self) -> object: ...


RecordT = TypeVar("RecordT", bound=SchoolRecord)


def get_school_record(school_id: UUID, model: type[RecordT], record_id: UUID) -> RecordT:
    """Return the record with record_id, or raise NotFoundError if the school does not own it."""
    record = db.session.get(model, record_id)
    if record is None or record.school_id != school_id:
        raise NotFoundError(model.__name__, record_id)
    return record


def lock_school(school_id: UUID) -> None:
    """Order a school's console changes, so that a check still holds when its write commits.

    The lock lasts until the transaction ends. Inserts that reference the school do not wait.
    """
    statement = select(School.id).where(School.id == school_id)
    db.session.execute(statement.with_for_update(key_share=True))
