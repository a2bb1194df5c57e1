from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, delete, select

from bandstep.admin.administrators.models import Administrator
from bandstep.admin.audit.service import record_change
from bandstep.content.access import build_available_filter
from bandstep.content.format.lessons import LessonBlock
from bandstep.content.models import Course, CourseLesson, Drill, Lesson
from bandstep.extensions import db
from bandstep.scoring.criteria import Criterion, Skill


@dataclass(frozen=True)
class LessonDetails:
    title: str
    criterion: Criterion | None
    minutes: int
    drill_id: str | None
    blocks: list[LessonBlock]


def select_lessons(school_id: UUID) -> Select[Lesson]:
    """Select the school's own lessons, then the starters."""
    return (
        select(Lesson)
        .where(build_available_filter(school_id, Lesson))
        .order_by(Lesson.school_id.nulls_last(), Lesson.criterion, Lesson.title, Lesson.id)
    )


def list_addable_lessons(course: Course) -> Sequence[Lesson]:
    """Return the lessons that can be added to course. A starter course takes none."""
    if course.school_id is None:
        return []
    lessons = db.session.scalars(select_lessons(course.school_id))
    return [lesson for lesson in lessons if lesson not in course.lessons]


def list_linkable_drills(linked_drill_id: str | None) -> Sequence[tuple[str, str, Skill, float]]:
    """Return each drill's id, title, skill and band. A retired one is left out unless linked."""
    return db.session.execute(
        select(Drill.id, Drill.title, Drill.skill, Drill.band)
        .where(~Drill.is_retired | (Drill.id == linked_drill_id))
        .order_by(Drill.skill, Drill.title)
    ).all()


def save_lesson(administrator: Administrator, lesson: Lesson, details: LessonDetails) -> None:
    """Insert or update one of the school's own lessons."""
    verb = "Edited" if lesson.id else "Wrote"
    for name, value in vars(details).items():
        setattr(lesson, name, value)
    db.session.add(lesson)
    record_change(administrator, f"{verb} the lesson “{lesson.title}”")


def retire_lesson(administrator: Administrator, lesson: Lesson) -> None:
    """Take lesson out of every list and course. Its row stays for the tasks that point to it."""
    lesson.is_retired = True
    db.session.execute(delete(CourseLesson).filter_by(lesson_id=lesson.id))
    record_change(administrator, f"Deleted the lesson “{lesson.title}”")
