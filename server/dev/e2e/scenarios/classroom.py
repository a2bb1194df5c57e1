from typing import Any

from bandstep.content.loader import derive_starter_id
from bandstep.schools.models import User
from dev.e2e.scenarios.accounts import describe_account, get_user
from dev.factories import courses
from dev.factories.attempts import (
    ESSAY_DRILL_ID,
    KEYED_DRILL_ID,
    RECORDING_DRILL_ID,
    complete_drill,
)
from dev.factories.cycles import advance_to_cycle
from dev.factories.schools import create_class, create_mentor, create_school, create_student


def assign_task(user_id: str, due_in_days: int, drill_id: str = KEYED_DRILL_ID) -> str:
    """Have a student's mentor assign a drill, and return the task's dueAt."""
    student = get_user(user_id)
    task = courses.assign_task(_get_mentor(student), [student], drill_id, due_in_days)
    return task.due_at.isoformat()


def fill_learning(user_id: str) -> None:
    """Give a student a class, two courses, a finished lesson and a task in each state."""
    student = get_user(user_id)
    mentor = _get_mentor(student)
    school_class = create_class(student.school, [student], "Evening class")
    courses.assign_courses(school_class)
    courses.complete_lesson(student)
    lesson_id = derive_starter_id("lesson-listening-distractors")
    courses.assign_task(mentor, [student], lesson_id, due_in_days=-2)
    courses.assign_task(mentor, school_class, ESSAY_DRILL_ID, due_in_days=0)
    courses.assign_task(mentor, school_class, RECORDING_DRILL_ID, due_in_days=4)
    courses.assign_task(mentor, school_class, KEYED_DRILL_ID, due_in_days=1)
    complete_drill(student, KEYED_DRILL_ID)


def create_mentor_class() -> dict[str, Any]:
    """Create a mentor whose five mentees are at different stages, with three tasks."""
    school = create_school()
    mentor = create_mentor(school)
    linh, yui, jiho, minh = (
        create_student(school, name, mentor=mentor)
        for name in ("Linh Tran", "Yui Sato", "Jiho Park", "Nguyễn Đức Minh")
    )
    create_student(school, "Mateo García", mentor=mentor)
    advance_to_cycle(linh, cycle_number=2, day=3, abilities=[5.0, 6.5])
    advance_to_cycle(yui, day=8, abilities=6.5)
    advance_to_cycle(jiho, day=15)
    advance_to_cycle(minh, day=2, abilities=6.0)
    school_class = create_class(school, [linh, yui, jiho], "Evening class")
    courses.assign_task(mentor, [linh, minh], courses.LESSON_ID, due_in_days=-2)
    courses.assign_task(mentor, [linh], ESSAY_DRILL_ID, due_in_days=9)
    courses.assign_task(mentor, school_class, KEYED_DRILL_ID, due_in_days=2)
    courses.complete_lesson(linh)
    complete_drill(linh, KEYED_DRILL_ID, correct_count=6)
    complete_drill(yui, KEYED_DRILL_ID)
    return {"mentor": describe_account(mentor)}


def _get_mentor(student: User) -> User:
    return get_user(str(student.mentor_id))
