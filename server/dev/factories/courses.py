from collections.abc import Iterable, Sequence
from datetime import timedelta
from uuid import UUID, uuid4

import time_machine

from bandstep.clock import get_current_time
from bandstep.content.loader import derive_starter_id
from bandstep.courses.assigning import TaskInput, save_task
from bandstep.courses.classes import set_class_courses
from bandstep.courses.lessons import record_lesson_completion
from bandstep.courses.models import Task
from bandstep.courses.school_dates import get_school_date
from bandstep.extensions import db
from bandstep.schools.models import SchoolClass, User
from dev.factories.attempts import KEYED_DRILL_ID

COURSE_SLUGS = ("academic-writing", "academic-speaking")
LESSON_SLUG = "lesson-writing-task-achievement"
LESSON_ID = derive_starter_id(LESSON_SLUG)


def assign_courses(school_class: SchoolClass, slugs: Iterable[str] = COURSE_SLUGS) -> None:
    """Give school_class the starter courses with slugs."""
    set_class_courses(school_class, [derive_starter_id(slug) for slug in slugs])
    db.session.commit()


def complete_lesson(student: User, lesson_id: UUID = LESSON_ID) -> None:
    """Finish a lesson as student."""
    record_lesson_completion(student, lesson_id, uuid4())
    db.session.commit()


def assign_task(
    mentor: User,
    assignees: Sequence[User] | SchoolClass,
    material_id: str | UUID = KEYED_DRILL_ID,
    due_in_days: int = 3,
) -> Task:
    """Assign a drill (its str id) or a lesson (its UUID).

    An overdue task, with negative due_in_days, is assigned on its due date.
    """
    task_input = TaskInput(
        due_date=get_school_date(mentor.school) + timedelta(days=due_in_days),
        lesson_id=material_id if isinstance(material_id, UUID) else None,
        drill_id=material_id if isinstance(material_id, str) else None,
        class_id=assignees.id if isinstance(assignees, SchoolClass) else None,
        assignee_ids=[] if isinstance(assignees, SchoolClass) else [user.id for user in assignees],
    )
    school_time = get_current_time().astimezone(mentor.school.zone_info)
    assigned_at = school_time + timedelta(days=min(due_in_days, 0))
    with time_machine.travel(assigned_at.timestamp(), tick=False):
        task = save_task(mentor, uuid4(), task_input)
    db.session.commit()
    return task
