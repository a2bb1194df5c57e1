from datetime import UTC, date, datetime, time
from typing import Annotated
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, select
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from bandstep.content.access import build_readable_filter
from bandstep.content.models import Course, CourseLesson, Drill, Lesson
from bandstep.database import CreationTime, SchoolForeignKey, UserForeignKey, UuidPrimaryKey
from bandstep.extensions import Base
from bandstep.schools.models import School, SchoolClass

DUE_TIME = time(23, 59)

LessonForeignKey = Annotated[
    UUID, mapped_column(ForeignKey("lessons.id", ondelete="CASCADE"), index=True)
]


class ClassCourse(Base):
    """A course that the members of a class see."""

    __tablename__ = "class_courses"

    class_id: Mapped[UUID] = mapped_column(
        ForeignKey("classes.id", ondelete="CASCADE"), primary_key=True
    )
    course_id: Mapped[UUID] = mapped_column(
        ForeignKey("courses.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class LessonCompletion(Base):
    """One finish of a lesson, under an id that the phone made. A student can finish it again."""

    __tablename__ = "lesson_completions"
    __table_args__ = (
        Index(None, "user_id", "lesson_id", "completed_at"),
        Index(None, "user_id", "completed_at"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey]
    lesson_id: Mapped[LessonForeignKey]
    completed_at: Mapped[CreationTime]


class Task(Base):
    """One lesson or drill that is due at DUE_TIME on due_date, in the school's time zone."""

    __tablename__ = "tasks"
    __table_args__ = (
        CheckConstraint("(lesson_id IS NULL) <> (drill_id IS NULL)", name="lesson_or_drill"),
        Index(None, "mentor_id", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    school_id: Mapped[SchoolForeignKey] = mapped_column(index=True)
    mentor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    # Set if the mentor chose a class instead of single mentees.
    class_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("classes.id", ondelete="SET NULL"), index=True
    )
    lesson_id: Mapped[LessonForeignKey | None] = mapped_column()
    drill_id: Mapped[str | None] = mapped_column(ForeignKey("drills.id"))
    due_date: Mapped[date]
    created_at: Mapped[CreationTime]

    # A course that contains the lesson, the school's own before a starter course.
    course_id: Mapped[UUID | None] = column_property(
        select(Course.id)
        .join_from(Course, CourseLesson)
        .where(CourseLesson.lesson_id == lesson_id, build_readable_filter(school_id, Course))
        .order_by(Course.school_id.nulls_last(), Course.id)
        .limit(1)
        .correlate_except(Course, CourseLesson)
        .scalar_subquery()
    )

    school: Mapped[School] = relationship()
    school_class: Mapped[SchoolClass | None] = relationship(lazy="joined")
    lesson: Mapped[Lesson | None] = relationship(lazy="joined")
    drill: Mapped[Drill | None] = relationship(lazy="joined")

    @property
    def material(self) -> Lesson | Drill:
        """The lesson or drill that completes the task."""
        material = self.lesson or self.drill
        if material is None:
            raise ValueError(f"Task {self.id} has neither a lesson nor a drill.")
        return material

    @property
    def class_name(self) -> str | None:
        return self.school_class.name if self.school_class else None

    @property
    def due_at(self) -> datetime:
        return datetime.combine(self.due_date, DUE_TIME, self.school.zone_info).astimezone(UTC)


class TaskAssignment(Base):
    """One student's share of a task. Only completion.py sets done_at and attempt_id.

    They are stored, so that finding the open tasks does not read a student's whole history.
    """

    __tablename__ = "task_assignments"
    __table_args__ = (Index(None, "student_id", "done_at"),)

    task_id: Mapped[UUID] = mapped_column(
        ForeignKey("tasks.id", ondelete="CASCADE"), primary_key=True
    )
    student_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    assigned_at: Mapped[CreationTime]
    done_at: Mapped[datetime | None]
    attempt_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("attempts.id", ondelete="SET NULL"), index=True
    )
