from collections.abc import Sequence
from http import HTTPStatus
from typing import Any
from uuid import UUID

from bandstep.api import ApiBlueprint
from bandstep.attempts.access import resolve_student
from bandstep.attempts.schemas import StudentQuerySchema
from bandstep.auth.guards import require_mentor, require_student, require_user
from bandstep.content.models import Lesson
from bandstep.courses import assigning, lessons, mentor_tasks, schemas
from bandstep.courses.classes import MentorClass, list_mentor_classes
from bandstep.courses.student_tasks import TaskProgress, list_student_tasks
from bandstep.extensions import db
from bandstep.pagination import Page, PageQuerySchema
from bandstep.schools.models import User

blueprint = ApiBlueprint("courses", __name__)


@blueprint.get("/courses")
@require_student
@blueprint.response(HTTPStatus.OK, schemas.CourseSchema(many=True))
def list_courses(student: User) -> list[lessons.CourseProgress]:
    """Return the courses of the student's classes, with their lessons in order."""
    return lessons.list_student_courses(student)


@blueprint.get("/lessons")
@require_mentor
@blueprint.response(HTTPStatus.OK, schemas.LessonSummarySchema(many=True))
def list_lessons(mentor: User) -> Sequence[Lesson]:
    """Return the lessons that the mentor can assign."""
    return lessons.list_assignable_lessons(mentor)


@blueprint.get("/lessons/<uuid:lesson_id>")
@require_user
@blueprint.response(HTTPStatus.OK, schemas.LessonSchema)
def get_lesson(user: User, lesson_id: UUID) -> lessons.LessonProgress:
    """Return a starter lesson, or one of the user's school."""
    return lessons.load_lesson(user, lesson_id)


@blueprint.put("/lessons/<uuid:lesson_id>/completions/<uuid:completion_id>")
@require_student
@blueprint.response(HTTPStatus.NO_CONTENT)
def complete_lesson(student: User, lesson_id: UUID, completion_id: UUID) -> None:
    """Finish a lesson under a client-made id. A repeat changes nothing."""
    lessons.record_lesson_completion(student, lesson_id, completion_id)
    db.session.commit()


@blueprint.get("/classes")
@require_mentor
@blueprint.response(HTTPStatus.OK, schemas.MentorClassSchema(many=True))
def list_classes(mentor: User) -> list[MentorClass]:
    """Return the classes that have a mentee of the mentor."""
    return list_mentor_classes(mentor)


@blueprint.get("/tasks")
@require_user
@blueprint.arguments(StudentQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.TaskSchema(many=True))
def list_tasks(user: User, student_id: UUID | None = None) -> list[TaskProgress]:
    """Return a student's open tasks by due date, then the latest finished ones."""
    return list_student_tasks(resolve_student(user, student_id))


@blueprint.get("/assigned-tasks")
@require_mentor
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.TaskPageSchema)
def list_assigned_tasks(
    mentor: User, limit: int, cursor: str | None = None
) -> Page[mentor_tasks.TaskSummary]:
    """Return the tasks that the mentor assigned, newest first."""
    return mentor_tasks.fetch_assigned_task_page(mentor, limit, cursor)


@blueprint.get("/tasks/<uuid:task_id>")
@require_mentor
@blueprint.response(HTTPStatus.OK, schemas.TaskDetailSchema)
def get_task(mentor: User, task_id: UUID) -> mentor_tasks.TaskDetail:
    """Return a task with the progress of the mentor's mentees."""
    return mentor_tasks.load_task_detail(mentor, task_id)


@blueprint.put("/tasks/<uuid:task_id>")
@require_mentor
@blueprint.arguments(schemas.TaskInputSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.TaskDetailSchema)
def save_task(mentor: User, task_id: UUID, **input_fields: Any) -> mentor_tasks.TaskDetail:
    """Assign a task under a client-made id, or change it. A repeat changes nothing."""
    assigning.save_task(mentor, task_id, assigning.TaskInput(**input_fields))
    detail = mentor_tasks.load_task_detail(mentor, task_id)
    db.session.commit()
    return detail


@blueprint.delete("/tasks/<uuid:task_id>")
@require_mentor
@blueprint.response(HTTPStatus.NO_CONTENT)
def withdraw_task(mentor: User, task_id: UUID) -> None:
    """Remove a task from the mentor's mentees. Their attempts and finished lessons stay."""
    assigning.withdraw_task(mentor, task_id)
    db.session.commit()
