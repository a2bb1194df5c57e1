"""A user's classes, a mentor's mentees in each class, and a class's courses."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select, true
from sqlalchemy.dialects.postgresql import insert

from bandstep.content.access import build_readable_filter
from bandstep.content.models import Course
from bandstep.courses.models import ClassCourse
from bandstep.extensions import db
from bandstep.schools.access import build_visible_student_filter
from bandstep.schools.models import ClassMembership, SchoolClass, User


@dataclass(frozen=True)
class MentorClass:
    id: UUID
    name: str
    mentee_ids: list[UUID]


def build_active_mentee_filter(mentor: User) -> ColumnElement[bool]:
    """Return a condition on User: mentor's current mentees whose accounts are enabled."""
    return build_visible_student_filter(mentor) & ~User.is_disabled


def list_user_classes(user: User) -> Sequence[SchoolClass]:
    """Return the classes that user is a member of, by name."""
    statement = select(SchoolClass).join(ClassMembership).where(ClassMembership.user_id == user.id)
    return db.session.scalars(statement.order_by(SchoolClass.name)).all()


def list_mentor_classes(mentor: User) -> list[MentorClass]:
    """Return the classes that have a mentee of mentor, by name."""
    rows = db.session.execute(
        select(SchoolClass.id, SchoolClass.name, func.array_agg(User.id))
        .join_from(SchoolClass, ClassMembership)
        .join(User, User.id == ClassMembership.user_id)
        .where(build_active_mentee_filter(mentor))
        .group_by(SchoolClass.id)
        .order_by(SchoolClass.name)
    )
    return [MentorClass(class_id, name, sorted(mentee_ids)) for class_id, name, mentee_ids in rows]


def set_class_courses(school_class: SchoolClass, course_ids: Collection[UUID]) -> None:
    """Replace school_class's courses. Ids of another school's courses are ignored."""
    _replace_class_courses(SchoolClass.id == school_class.id, Course.id.in_(course_ids))


def set_course_classes(course: Course, school_id: UUID, class_ids: Collection[UUID]) -> None:
    """Replace the classes of school_id that have course. Another school's ids are ignored."""
    scope = (Course.id == course.id) & (SchoolClass.school_id == school_id)
    _replace_class_courses(scope, SchoolClass.id.in_(class_ids))


def _replace_class_courses(scope: ColumnElement[bool], selection: ColumnElement[bool]) -> None:
    """Of the class and course pairs that match scope, store only those that match selection."""
    db.session.flush()
    db.session.execute(
        delete(ClassCourse).where(
            ClassCourse.class_id == SchoolClass.id, ClassCourse.course_id == Course.id, scope
        )
    )
    pairs = (
        select(SchoolClass.id, Course.id)
        .join_from(SchoolClass, Course, true())
        .where(build_readable_filter(SchoolClass.school_id, Course))
        .where(scope, selection)
    )
    db.session.execute(
        insert(ClassCourse).from_select(["class_id", "course_id"], pairs).on_conflict_do_nothing()
    )
