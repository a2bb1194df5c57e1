"""A student's courses, and the lessons that a school can read."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import joinedload, undefer

from bandstep.content.access import build_available_filter, build_readable_filter
from bandstep.content.models import Course, CourseLesson, Lesson
from bandstep.courses.completion import complete_lesson_tasks
from bandstep.courses.models import ClassCourse, LessonCompletion
from bandstep.errors import NotFoundError
from bandstep.extensions import db
from bandstep.schools.models import ClassMembership, SchoolClass, User


@dataclass(frozen=True)
class LessonProgress:
    lesson: Lesson
    is_done: bool


@dataclass(frozen=True)
class CourseProgress:
    course: Course
    school_class: SchoolClass
    lessons: list[LessonProgress] = field(default_factory=list)

    @property
    def lesson_ids(self) -> list[UUID]:
        return [entry.lesson.id for entry in self.lessons]


def list_student_courses(student: User) -> list[CourseProgress]:
    """Return the courses of student's classes. One that two classes share names the first."""
    rows = db.session.execute(_COURSE_LESSON_STATEMENT, {"user_id": student.id})
    courses: dict[UUID, CourseProgress] = {}
    for course, school_class, lesson, is_done in rows:
        progress = courses.setdefault(course.id, CourseProgress(course, school_class))
        if progress.school_class is school_class:
            progress.lessons.append(LessonProgress(lesson, is_done))
    return list(courses.values())


def list_assignable_lessons(mentor: User) -> Sequence[Lesson]:
    """Return the current lessons that mentor's school can read, by title."""
    statement = select(Lesson).where(build_available_filter(mentor.school_id, Lesson))
    return db.session.scalars(statement.order_by(Lesson.title)).all()


def load_lesson(user: User, lesson_id: UUID) -> LessonProgress:
    """Return a lesson with its blocks, or raise NotFoundError. A task can have a retired one."""
    statement = (
        select(Lesson, _IS_DONE)
        .where(Lesson.id == lesson_id, build_readable_filter(user.school_id, Lesson))
        .options(undefer(Lesson.serialized_blocks), joinedload(Lesson.drill))
    )
    row = db.session.execute(statement, {"user_id": user.id}).one_or_none()
    if row is None:
        raise NotFoundError("lesson", lesson_id)
    return LessonProgress(*row)


def record_lesson_completion(student: User, lesson_id: UUID, completion_id: UUID) -> None:
    """Record that student finished a lesson. A repeated completion_id changes nothing."""
    lesson = load_lesson(student, lesson_id).lesson
    completion = db.session.scalar(
        insert(LessonCompletion)
        .values(id=completion_id, user_id=student.id, lesson_id=lesson.id)
        .on_conflict_do_nothing()
        .returning(LessonCompletion)
    )
    if completion:
        complete_lesson_tasks(completion)


def load_last_lesson_times(student_filter: ColumnElement[bool]) -> dict[UUID, datetime | None]:
    """Return when each user that matches student_filter last finished a lesson."""
    last_time = select(func.max(LessonCompletion.completed_at)).where(
        LessonCompletion.user_id == User.id
    )
    rows = db.session.execute(select(User.id, last_time.label("last_time")).where(student_filter))
    return {row.id: row.last_time for row in rows}


def _build_course_lesson_statement() -> Select[*tuple[Any, ...]]:
    return (
        select(Course, SchoolClass, Lesson, _IS_DONE)
        .select_from(ClassMembership)
        .join(SchoolClass, SchoolClass.id == ClassMembership.class_id)
        .join(ClassCourse, ClassCourse.class_id == SchoolClass.id)
        .join(Course, Course.id == ClassCourse.course_id)
        .join(CourseLesson, CourseLesson.course_id == Course.id)
        .join(Lesson, Lesson.id == CourseLesson.lesson_id)
        .where(ClassMembership.user_id == bindparam("user_id"))
        .where(~Course.is_retired, ~Lesson.is_retired)
        .order_by(Course.title, Course.id, SchoolClass.name, CourseLesson.position)
    )


_IS_DONE = exists().where(
    LessonCompletion.user_id == bindparam("user_id"), LessonCompletion.lesson_id == Lesson.id
)
_COURSE_LESSON_STATEMENT = _build_course_lesson_statement()
