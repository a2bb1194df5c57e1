"""The courses and lessons that a school can use: the starters and its own."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, or_

from bandstep.content.models import Course, Lesson


def build_readable_filter(
    school_id: UUID | SQLColumnExpression[UUID], model: type[Course | Lesson]
) -> ColumnElement[bool]:
    """Return a condition on model: the starters and the school's own, retired ones included."""
    return or_(model.school_id.is_(None), model.school_id == school_id)


def build_available_filter(school_id: UUID, model: type[Course | Lesson]) -> ColumnElement[bool]:
    """Return a condition on model: the readable records that are not retired."""
    return build_readable_filter(school_id, model) & ~model.is_retired
