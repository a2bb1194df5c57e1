"""The courses and lessons that a school can use: the starters and its own."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select

from bandstep.content.models import Course, Lesson
from bandstep.errors import NotFoundError
from bandstep.extensions import db

MaterialT = TypeVar("MaterialT", Course, Lesson)


def build_available_filter(school_id: UUID, model: type[MaterialT]) -> ColumnElement[bool]:
    """Return a condition on model: the records that the school can use."""
    return or_(model.school_id.is_(None), model.school_id == school_id) & ~model.is_retired


def get_available_record(school_id: UUID, model: type[MaterialT], record_id: UUID) -> MaterialT:
    """Return a record that the school can use, or raise NotFoundError."""
    statement = select(model).where(model.id == record_id, build_available_filter(school_id, model))
    record = db.session.scalar(statement)
    if record is None:
        raise NotFoundError(model.__name__, record_id)
    return record
