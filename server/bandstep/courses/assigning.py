"""Assigns, changes and withdraws tasks. A mentor's change reaches only their current mentees."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import delete, exists, select, update
from sqlalchemy.dialects.postgresql import insert

from bandstep.content.access import build_available_filter
from bandstep.content.models import Drill, Lesson
from bandstep.courses.classes import build_active_mentee_filter
from bandstep.courses.mentor_tasks import select_visible_assignments
from bandstep.courses.models import Task, TaskAssignment
from bandstep.courses.school_dates import validate_upcoming_date
from bandstep.errors import InvalidFieldError, NotFoundError
from bandstep.extensions import db
from bandstep.schools.locking import lock_user
from bandstep.schools.models import ClassMembership, User


@dataclass(frozen=True)
class TaskInput:
    """It has either lesson_id or drill_id, and either class_id or assignee_ids."""

    due_date: date
    lesson_id: UUID | None = None
    drill_id: str | None = None
    class_id: UUID | None = None
    assignee_ids: Sequence[UUID] = ()


def save_task(mentor: User, task_id: UUID, task_input: TaskInput) -> Task:
    """Create or replace the task with task_id, which the phone made. A repeat changes nothing."""
    # Orders concurrent requests that create the same task, whose row cannot be locked yet.
    lock_user(mentor.id)
    task = _lock_task(mentor, task_id) or Task(id=task_id, school_id=mentor.school_id)
    student_ids = _resolve_assignees(mentor, task_input)
    if task_input.due_date != task.due_date:
        validate_upcoming_date(mentor.school, "dueDate", task_input.due_date)
    if (task_input.lesson_id, task_input.drill_id) != (task.lesson_id, task.drill_id):
        _validate_material(mentor, task_input)
        # The assignments are created again, so that the task is open for everyone.
        db.session.execute(delete(TaskAssignment).filter_by(task_id=task_id))

    task.mentor_id = mentor.id
    task.class_id = task_input.class_id
    task.lesson_id = task_input.lesson_id
    task.drill_id = task_input.drill_id
    task.due_date = task_input.due_date
    db.session.add(task)
    db.session.flush()
    _replace_assignments(task, student_ids)
    db.session.refresh(task)
    return task


def withdraw_task(mentor: User, task_id: UUID) -> None:
    """Remove a task from mentor's mentees, or raise NotFoundError if none of them has it."""
    task = _lock_task(mentor, task_id)
    if task is None:
        raise NotFoundError("task", task_id)
    db.session.delete(task)


def _lock_task(mentor: User, task_id: UUID) -> Task | None:
    """Return the task, with only mentor's mentees left in it, or None if task_id is unused."""
    task = db.session.get(Task, task_id, with_for_update={"of": Task}, populate_existing=True)
    if task is None:
        return None
    assignments = db.session.scalars(
        select_visible_assignments(mentor).where(TaskAssignment.task_id == task_id)
    )
    mentee_ids = [assignment.student_id for assignment in assignments]
    if not mentee_ids:
        raise NotFoundError("task", task_id)
    _detach_other_assignees(task, mentee_ids)
    return task


def _detach_other_assignees(task: Task, mentee_ids: list[UUID]) -> None:
    """Move the assignees who are not in mentee_ids to a copy of task."""
    is_other = (TaskAssignment.task_id == task.id) & TaskAssignment.student_id.not_in(mentee_ids)
    if not db.session.scalar(select(exists().where(is_other))):
        return
    task_copy = Task(
        school_id=task.school_id,
        mentor_id=task.mentor_id,
        class_id=task.class_id,
        lesson_id=task.lesson_id,
        drill_id=task.drill_id,
        due_date=task.due_date,
        created_at=task.created_at,
    )
    db.session.add(task_copy)
    db.session.flush()
    db.session.execute(update(TaskAssignment).where(is_other).values(task_id=task_copy.id))


def _resolve_assignees(mentor: User, task_input: TaskInput) -> set[UUID]:
    mentees = select(User.id).where(build_active_mentee_filter(mentor))
    if task_input.class_id:
        members = mentees.join(ClassMembership).filter_by(class_id=task_input.class_id)
        student_ids = set(db.session.scalars(members))
        if not student_ids:
            message = f"Class {task_input.class_id} has no mentee of this mentor."
            raise InvalidFieldError("classId", "not_mentee", message)
        return student_ids
    student_ids = set(db.session.scalars(mentees.where(User.id.in_(task_input.assignee_ids))))
    if student_ids != set(task_input.assignee_ids):
        message = "assigneeIds names a user who is not a mentee of this mentor."
        raise InvalidFieldError("assigneeIds", "not_mentee", message)
    return student_ids


def _validate_material(mentor: User, task_input: TaskInput) -> None:
    if task_input.lesson_id:
        is_assignable = exists().where(
            Lesson.id == task_input.lesson_id, build_available_filter(mentor.school_id, Lesson)
        )
    else:
        is_assignable = exists().where(Drill.id == task_input.drill_id, ~Drill.is_retired)
    if not db.session.scalar(select(is_assignable)):
        raise NotFoundError("lesson or drill", task_input.lesson_id or task_input.drill_id)


def _replace_assignments(task: Task, student_ids: set[UUID]) -> None:
    """A student who has the task already keeps their completion."""
    db.session.execute(
        delete(TaskAssignment).where(
            TaskAssignment.task_id == task.id, TaskAssignment.student_id.not_in(student_ids)
        )
    )
    db.session.execute(
        insert(TaskAssignment).on_conflict_do_nothing(),
        [{"task_id": task.id, "student_id": student_id} for student_id in student_ids],
    )
