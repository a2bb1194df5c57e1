"""One student's tasks."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, bindparam, select

from bandstep.courses.models import Task, TaskAssignment
from bandstep.extensions import db
from bandstep.schools.models import User

MAX_DONE_TASK_COUNT = 10

_TASK_STATEMENT = (
    select(Task, TaskAssignment.done_at)
    .join_from(Task, TaskAssignment)
    .where(TaskAssignment.student_id == bindparam("student_id"))
)
_OPEN_TASK_STATEMENT = _TASK_STATEMENT.where(TaskAssignment.done_at.is_(None)).order_by(
    Task.due_date, TaskAssignment.assigned_at
)
_DONE_TASK_STATEMENT = (
    _TASK_STATEMENT.where(TaskAssignment.done_at.is_not(None))
    .order_by(TaskAssignment.done_at.desc())
    .limit(MAX_DONE_TASK_COUNT)
)


@dataclass(frozen=True)
class TaskProgress:
    """done_times has the assignees that the viewer may see, with None for an open assignment."""

    task: Task
    done_times: dict[UUID, datetime | None]

    @property
    def assignee_ids(self) -> list[UUID]:
        return list(self.done_times)

    @property
    def done_by(self) -> dict[UUID, datetime]:
        return {student_id: time for student_id, time in self.done_times.items() if time}

    @property
    def done_at(self) -> datetime | None:
        """When the last assignee finished, or None while one has not."""
        return max(self.done_by.values()) if all(self.done_times.values()) else None


def list_open_tasks(student: User) -> list[TaskProgress]:
    """Return student's unfinished tasks, earliest due date first."""
    return _load_tasks(_OPEN_TASK_STATEMENT, student)


def list_student_tasks(student: User) -> list[TaskProgress]:
    """Return student's open tasks, then the most recently finished ones."""
    return list_open_tasks(student) + _load_tasks(_DONE_TASK_STATEMENT, student)


def _load_tasks(statement: Select[Task, datetime | None], student: User) -> list[TaskProgress]:
    rows = db.session.execute(statement, {"student_id": student.id})
    return [TaskProgress(task, {student.id: done_at}) for task, done_at in rows]
