"""Whose records a request with an optional studentId reads."""

from uuid import UUID

from bandstep.errors import InvalidFieldError
from bandstep.schools.access import get_visible_student
from bandstep.schools.models import Role, User


def resolve_student(viewer: User, student_id: UUID | None) -> User:
    """Return the visible student with student_id, which defaults to a viewer who is a student."""
    if student_id is not None:
        return get_visible_student(viewer, student_id)
    if viewer.role is Role.MENTOR:
        raise InvalidFieldError("studentId", "validation_failed", "A mentor must pass studentId.")
    return viewer
