from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select

from bandstep.admin.administrators.models import Administrator
from bandstep.admin.audit.service import record_change
from bandstep.content.access import build_available_filter
from bandstep.content.models import Course, CourseLesson, Lesson
from bandstep.content.service import set_course_lessons
from bandstep.courses.models import ClassCourse
from bandstep.extensions import db
from bandstep.schools.models import SchoolClass
from bandstep.scoring.criteria import Skill


def select_courses(school_id: UUID) -> Select[*tuple[Any, ...]]:
    """Select the school's own courses, then the starters, with their lesson and class counts."""
    lesson_count = (
        select(func.count())
        .join_from(CourseLesson, Lesson)
        .where(CourseLesson.course_id == Course.id, ~Lesson.is_retired)
    )
    class_count = (
        select(func.count())
        .join_from(ClassCourse, SchoolClass)
        .where(ClassCourse.course_id == Course.id, SchoolClass.school_id == school_id)
    )
    return (
        select(Course, lesson_count.label("lesson_count"), class_count.label("class_count"))
        .where(build_available_filter(school_id, Course))
        .order_by(Course.school_id.nulls_last(), Course.title, Course.id)
    )


def save_course(
    administrator: Administrator, course: Course, title: str, skill: Skill | None
) -> None:
    """Insert or update one of the school's own courses."""
    verb = "Edited" if course.id else "Created"
    course.title, course.skill = title, skill
    db.session.add(course)
    record_change(administrator, f"{verb} the course “{title}”")


def delete_course(administrator: Administrator, course: Course) -> None:
    """Delete course. Its lessons, and students' progress in them, remain."""
    db.session.delete(course)
    record_change(administrator, f"Deleted the course “{course.title}”")


def add_lesson(administrator: Administrator, course: Course, lesson: Lesson) -> None:
    set_course_lessons(course, [*_list_lesson_ids(course), lesson.id])
    record_change(administrator, f"Added “{lesson.title}” to “{course.title}”")


def remove_lesson(administrator: Administrator, course: Course, lesson: Lesson) -> None:
    set_course_lessons(course, [other.id for other in course.lessons if other is not lesson])
    record_change(administrator, f"Removed “{lesson.title}” from “{course.title}”")


def move_lesson_up(administrator: Administrator, course: Course, lesson: Lesson) -> None:
    """Swap lesson with the one before it, if there is one."""
    lesson_ids = _list_lesson_ids(course)
    if lesson.id in lesson_ids[1:]:
        index = lesson_ids.index(lesson.id)
        lesson_ids.insert(index - 1, lesson_ids.pop(index))
        set_course_lessons(course, lesson_ids)
        record_change(administrator, f"Reordered the lessons of “{course.title}”")


def _list_lesson_ids(course: Course) -> list[UUID]:
    return [lesson.id for lesson in course.lessons]
