from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from bandstep.attempts.schemas import MAX_CONTENT_ID_LENGTH
from bandstep.content.schemas import LessonBlockSchema
from bandstep.pagination import PageSchema
from bandstep.schemas import ApiSchema, BandField, EnumField, TextField
from bandstep.schools.schemas import UserSummarySchema
from bandstep.scoring.criteria import Criterion, Skill

MAX_ASSIGNEE_COUNT = 1000


class LinkedDrillSchema(ApiSchema):
    id = fields.String(required=True)
    title = fields.String(required=True)
    criterion = EnumField(Criterion, required=True)
    band = BandField(required=True)
    minutes = fields.Integer(required=True)


class LessonSummarySchema(ApiSchema):
    id = fields.UUID(required=True)
    title = fields.String(required=True)
    criterion = EnumField(Criterion, required=True, allow_none=True)
    minutes = fields.Integer(required=True)


class CourseLessonSchema(ApiSchema):
    id = fields.UUID(required=True, attribute="lesson.id")
    title = fields.String(required=True, attribute="lesson.title")
    criterion = EnumField(Criterion, required=True, allow_none=True, attribute="lesson.criterion")
    minutes = fields.Integer(required=True, attribute="lesson.minutes")
    is_done = fields.Boolean(required=True)


class LessonSchema(CourseLessonSchema):
    blocks = fields.Nested(LessonBlockSchema, many=True, required=True, attribute="lesson.blocks")
    drill = fields.Nested(
        LinkedDrillSchema, required=True, allow_none=True, attribute="lesson.drill"
    )


class CourseSchema(ApiSchema):
    id = fields.UUID(required=True, attribute="course.id")
    school_id = fields.UUID(required=True, attribute="school_class.school_id")
    class_id = fields.UUID(required=True, attribute="school_class.id")
    class_name = fields.String(required=True, attribute="school_class.name")
    title = fields.String(required=True, attribute="course.title")
    skill = EnumField(Skill, required=True, allow_none=True, attribute="course.skill")
    lesson_ids = fields.List(fields.UUID(), required=True)
    lessons = fields.Nested(CourseLessonSchema, many=True, required=True)


class MentorClassSchema(ApiSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    mentee_ids = fields.List(fields.UUID(), required=True)


class _TaskOutlineSchema(ApiSchema):
    id = fields.UUID(required=True, attribute="task.id")
    title = fields.String(required=True, attribute="task.material.title")
    criterion = EnumField(
        Criterion, required=True, allow_none=True, attribute="task.material.criterion"
    )
    minutes = fields.Integer(required=True, attribute="task.material.minutes")
    lesson_id = fields.UUID(required=True, allow_none=True, attribute="task.lesson_id")
    drill_id = fields.String(required=True, allow_none=True, attribute="task.drill_id")
    class_name = fields.String(required=True, allow_none=True, attribute="task.class_name")
    due_date = fields.Date(required=True, attribute="task.due_date")


class TaskSchema(_TaskOutlineSchema):
    """assigneeIds and doneBy name only students that the caller may see.

    doneAt is when the last of them finished. dueAt is 23:59 on dueDate in the school's time zone.
    """

    course_id = fields.UUID(required=True, allow_none=True, attribute="task.course_id")
    due_at = fields.DateTime(required=True, attribute="task.due_at")
    assignee_ids = fields.List(fields.UUID(), required=True)
    done_by = fields.Dict(keys=fields.UUID(), values=fields.DateTime(), required=True)
    done_at = fields.DateTime(required=True, allow_none=True)


class TaskSummarySchema(_TaskOutlineSchema):
    assignee_count = fields.Integer(required=True)
    done_count = fields.Integer(required=True)


class TaskPageSchema(PageSchema):
    items = fields.Nested(TaskSummarySchema, many=True, required=True)


class AssigneeSchema(UserSummarySchema):
    """attemptId is the attempt that completed a drill task. Only a keyed one has a score."""

    done_at = fields.DateTime(required=True, allow_none=True)
    attempt_id = fields.UUID(required=True, allow_none=True)
    score = fields.Integer(required=True, allow_none=True)
    max_score = fields.Integer(required=True, allow_none=True)


class TaskDetailSchema(TaskSchema):
    class_id = fields.UUID(required=True, allow_none=True, attribute="task.class_id")
    assignees = fields.Nested(AssigneeSchema, many=True, required=True)


class TaskInputSchema(ApiSchema):
    """Send either lessonId or drillId, and either classId or assigneeIds."""

    lesson_id = fields.UUID()
    drill_id = TextField(min_length=1, max_length=MAX_CONTENT_ID_LENGTH)
    class_id = fields.UUID()
    assignee_ids = fields.List(fields.UUID(), validate=validate.Length(1, MAX_ASSIGNEE_COUNT))
    due_date = fields.Date(required=True)

    @validates_schema
    def validate_alternatives(self, data: dict[str, Any], **_options: Any) -> None:
        if ("lesson_id" in data) == ("drill_id" in data):
            raise ValidationError("Send exactly one of lessonId and drillId.", "drillId")
        if ("class_id" in data) == ("assignee_ids" in data):
            raise ValidationError("Send exactly one of classId and assigneeIds.", "assigneeIds")
