"""Tasks as a mentor sees them: with only the assignees who are their mentees now."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, func, select

from bandstep.attempts.models import Attempt
from bandstep.courses.classes import build_active_mentee_filter
from bandstep.courses.models import Task, TaskAssignment
from bandstep.courses.student_tasks import TaskProgress
from bandstep.errors import NotFoundError
from bandstep.extensions import db
from bandstep.pagination import Page, fetch_page
from bandstep.schools.models import User


@dataclass(frozen=True)
class TaskSummary:
    task: Task
    assignee_count: int
    done_count: int


@dataclass(frozen=True)
class Assignee:
    """attempt_id is the attempt that completed a drill task. Only a keyed one has a score."""

    id: UUID
    display_name: str
    done_at: datetime | None
    attempt_id: UUID | None
    score: int | None
    max_score: int | None


@dataclass(frozen=True)
class TaskDetail(TaskProgress):
    assignees: list[Assignee]


def select_visible_assignments(mentor: User) -> Select[TaskAssignment]:
    """Return a query for the assignments of mentor's mentees."""
    return (
        select(TaskAssignment)
        .join_from(TaskAssignment, User)
        .where(build_active_mentee_filter(mentor))
    )


def fetch_assigned_task_page(
    mentor: User, limit: int, cursor: str | None = None
) -> Page[TaskSummary]:
    """Return the tasks that mentor assigned and that one of their mentees has, newest first."""
    has_mentee = select_visible_assignments(mentor).where(TaskAssignment.task_id == Task.id)
    statement = select(Task).where(Task.mentor_id == mentor.id, has_mentee.exists())
    page = fetch_page(statement, Task.created_at, Task.id, limit, cursor)
    return Page(_summarize_tasks(mentor, page.items), page.next_cursor)


def load_task_detail(mentor: User, task_id: UUID) -> TaskDetail:
    """Return a task that a mentee of mentor has, whoever assigned it, or raise NotFoundError."""
    rows = db.session.execute(
        select_visible_assignments(mentor)
        .join(Task, Task.id == TaskAssignment.task_id)
        .outerjoin(Attempt, Attempt.id == TaskAssignment.attempt_id)
        .with_only_columns(Task, User.id, User.display_name, TaskAssignment.done_at)
        .add_columns(Attempt.id, Attempt.score, Attempt.max_score)
        .where(Task.id == task_id)
        .order_by(User.search_name)
    ).all()
    if not rows:
        raise NotFoundError("task", task_id)
    assignees = [Assignee(*row[1:]) for row in rows]
    done_times = {assignee.id: assignee.done_at for assignee in assignees}
    return TaskDetail(rows[0].Task, done_times, assignees)


def _summarize_tasks(mentor: User, tasks: Sequence[Task]) -> list[TaskSummary]:
    tasks_by_id = {task.id: task for task in tasks}
    rows = db.session.execute(
        select_visible_assignments(mentor)
        .join(Task, Task.id == TaskAssignment.task_id)
        .with_only_columns(Task.id, func.count(), func.count(TaskAssignment.done_at))
        .where(Task.id.in_(tasks_by_id))
        .group_by(Task.id)
        .order_by(Task.created_at.desc(), Task.id.desc())
    )
    return [
        TaskSummary(tasks_by_id[task_id], assignee_count, done_count)
        for task_id, assignee_count, done_count in rows
    ]
