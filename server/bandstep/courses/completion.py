"""A task is done when its lesson is finished, or its drill submitted, after it was assigned."""

from collections import Counter
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update

from bandstep.attempts.models import Attempt
from bandstep.courses.models import LessonCompletion, Task, TaskAssignment
from bandstep.drills.service import drill_submitted
from bandstep.extensions import db
from bandstep.feedback.models import ReviewReason
from bandstep.feedback.review_queue import queue_review
from bandstep.schools.models import User


def count_overdue_tasks(student_filter: ColumnElement[bool], today: date) -> Counter[UUID]:
    """Return, by student id, the open tasks due before today. student_filter applies to User."""
    rows = db.session.execute(
        select(User.id, func.count().label("task_count"))
        .join_from(User, TaskAssignment)
        .join(Task, Task.id == TaskAssignment.task_id)
        .where(student_filter, Task.due_date < today, TaskAssignment.done_at.is_(None))
        .group_by(User.id)
    )
    return Counter({row.id: row.task_count for row in rows})


def complete_lesson_tasks(completion: LessonCompletion) -> None:
    """Complete the student's open tasks for completion's lesson."""
    has_lesson = Task.lesson_id == completion.lesson_id
    _complete_tasks(completion.user_id, has_lesson, completion.completed_at)


@drill_submitted.connect
def _complete_drill_tasks(attempt: Attempt) -> None:
    """A productive attempt that completes a task waits for the mentor even if the AI rates it."""
    has_drill = Task.drill_id == attempt.drill_id
    task_ids = _complete_tasks(attempt.user_id, has_drill, attempt.created_at, attempt.id)
    if task_ids and attempt.is_productive:
        queue_review(attempt, ReviewReason.TASK)


def _complete_tasks(
    student_id: UUID,
    task_filter: ColumnElement[bool],
    done_at: datetime,
    attempt_id: UUID | None = None,
) -> list[UUID]:
    """Complete the student's open tasks that match task_filter, and return their ids."""
    task_ids = db.session.scalars(
        update(TaskAssignment)
        .where(TaskAssignment.student_id == student_id, TaskAssignment.done_at.is_(None))
        .where(TaskAssignment.task_id == Task.id, task_filter)
        .values(done_at=done_at, attempt_id=attempt_id)
        .returning(TaskAssignment.task_id)
    )
    return list(task_ids)
