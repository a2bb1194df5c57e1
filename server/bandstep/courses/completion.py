"""A task is done when its lesson is finished, or its drill submitted, after it was assigned."""

from collections import Counter
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, func, select

from bandstep.attempts.models import Attempt
from bandstep.courses.models import LessonCompletion, Task, TaskAssignment
from bandstep.drills.service import productive_drill_submitted
from bandstep.extensions import db
from bandstep.feedback.models import ReviewReason
from bandstep.feedback.review_queue import queue_review
from bandstep.schools.models import User

# These expressions belong in a query that joins Task and TaskAssignment.
IS_TASK_ATTEMPT = and_(
    Attempt.user_id == TaskAssignment.student_id,
    Attempt.drill_id == Task.drill_id,
    Attempt.created_at >= TaskAssignment.assigned_at,
)
_FIRST_ATTEMPT_TIME = select(func.min(Attempt.created_at)).where(IS_TASK_ATTEMPT)
_FIRST_LESSON_TIME = select(func.min(LessonCompletion.completed_at)).where(
    LessonCompletion.user_id == TaskAssignment.student_id,
    LessonCompletion.lesson_id == Task.lesson_id,
    LessonCompletion.completed_at >= TaskAssignment.assigned_at,
)
# NULL while the assignment is open.
DONE_AT = case(
    (Task.drill_id.is_not(None), _FIRST_ATTEMPT_TIME.correlate_except(Attempt).scalar_subquery()),
    else_=_FIRST_LESSON_TIME.correlate_except(LessonCompletion).scalar_subquery(),
)


def count_overdue_tasks(student_filter: ColumnElement[bool], today: date) -> Counter[UUID]:
    """Return, by student id, the open tasks due before today. student_filter applies to User."""
    rows = db.session.execute(
        select(User.id, func.count().label("task_count"))
        .join_from(User, TaskAssignment)
        .join(Task, Task.id == TaskAssignment.task_id)
        .where(student_filter, Task.due_date < today, DONE_AT.is_(None))
        .group_by(User.id)
    )
    return Counter({row.id: row.task_count for row in rows})


@productive_drill_submitted.connect
def _queue_task_attempt(attempt: Attempt) -> None:
    """An attempt that completes a task waits for the mentor even if the AI rates it."""
    completed_tasks = (
        select(Task.id)
        .join_from(Task, TaskAssignment)
        .where(TaskAssignment.student_id == attempt.user_id, Task.drill_id == attempt.drill_id)
        .where(DONE_AT.is_not_distinct_from(attempt.created_at))
    )
    if db.session.scalar(select(completed_tasks.exists())):
        queue_review(attempt, ReviewReason.TASK)
