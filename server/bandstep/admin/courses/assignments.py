"""Which classes take which courses."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import exists, select

from bandstep.admin.administrators.models import Administrator
from bandstep.admin.audit.service import record_change
from bandstep.admin.classes.service import select_class_names
from bandstep.content.access import build_available_filter
from bandstep.content.models import Course
from bandstep.courses.classes import set_class_courses, set_course_classes
from bandstep.courses.models import ClassCourse
from bandstep.extensions import db
from bandstep.schools.models import SchoolClass


class AssignmentOption(NamedTuple):
    id: UUID
    label: str
    is_assigned: bool


def list_class_courses(school_class: SchoolClass) -> list[AssignmentOption]:
    """Return every course that school_class could take."""
    is_assigned = exists().where(
        ClassCourse.class_id == school_class.id, ClassCourse.course_id == Course.id
    )
    rows = db.session.execute(
        select(Course.id, Course.title, is_assigned)
        .where(build_available_filter(school_class.school_id, Course))
        .order_by(Course.title)
    )
    return [AssignmentOption(*row) for row in rows]


def list_course_classes(school_id: UUID, course: Course) -> list[AssignmentOption]:
    """Return every class of the school that could take course."""
    is_assigned = exists().where(
        ClassCourse.class_id == SchoolClass.id, ClassCourse.course_id == course.id
    )
    rows = db.session.execute(select_class_names(school_id).add_columns(is_assigned))
    return [AssignmentOption(*row) for row in rows]


def assign_class_courses(
    administrator: Administrator, school_class: SchoolClass, course_ids: Sequence[UUID]
) -> None:
    """Replace the courses that school_class takes."""
    set_class_courses(school_class, course_ids)
    titles = _join_assigned_labels(list_class_courses(school_class))
    record_change(administrator, f"Set the courses of “{school_class.name}”: {titles}")


def assign_course_classes(
    administrator: Administrator, course: Course, class_ids: Sequence[UUID]
) -> None:
    """Replace the school's classes that take course."""
    set_course_classes(course, administrator.school_id, class_ids)
    names = _join_assigned_labels(list_course_classes(administrator.school_id, course))
    record_change(administrator, f"Set the classes of “{course.title}”: {names}")


def _join_assigned_labels(options: list[AssignmentOption]) -> str:
    return ", ".join(option.label for option in options if option.is_assigned) or "none"
