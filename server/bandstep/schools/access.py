"""The one rule for who may see a student's records. It serves lists and single records."""

from uuid import UUID

from sqlalchemy import ColumnElement, select

from bandstep.errors import NotFoundError
from bandstep.extensions import db
from bandstep.schools.models import Role, User


def build_visible_student_filter(viewer: User) -> ColumnElement[bool]:
    """Return a condition on User: a student sees themself, and a mentor their current mentees."""
    if viewer.role is Role.MENTOR:
        return User.mentor_id == viewer.id
    return User.id == viewer.id


def get_visible_student(viewer: User, student_id: UUID) -> User:
    """Return the student with student_id, or raise NotFoundError if viewer may not see them."""
    student = db.session.scalar(
        select(User).where(User.id == student_id, build_visible_student_filter(viewer))
    )
    if student is None:
        raise NotFoundError("student", student_id)
    return student
