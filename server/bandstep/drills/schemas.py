from marshmallow import fields

from bandstep.attempts.schemas import MAX_CONTENT_ID_LENGTH, GroupAnswerSchema
from bandstep.content.format.enums import QuestionType
from bandstep.content.schemas import ItemGroupSchema
from bandstep.schemas import ApiSchema, BandField, EnumField, TextField
from bandstep.scoring.criteria import Criterion, Skill


class DrillResultSchema(ApiSchema):
    attempt_id = fields.UUID(required=True)
    submitted_at = fields.DateTime(required=True)
    score = fields.Integer(required=True, allow_none=True)
    max_score = fields.Integer(required=True, allow_none=True)
    band = BandField(required=True, allow_none=True)


class DrillSummarySchema(ApiSchema):
    """weakPointTag is the criterion that the drill trains."""

    id = fields.String(required=True, attribute="drill.id")
    version_id = fields.String(required=True, attribute="drill.version_id")
    title = fields.String(required=True, attribute="drill.title")
    skill = EnumField(Skill, required=True, attribute="drill.skill")
    weak_point_tag = EnumField(Criterion, required=True, attribute="drill.criterion")
    band = BandField(required=True, attribute="drill.band")
    est_minutes = fields.Integer(required=True, attribute="drill.minutes")
    is_productive = fields.Boolean(required=True, attribute="drill.is_productive")
    question_type = EnumField(QuestionType, required=True, attribute="drill.question_type")
    download_byte_size = fields.Integer(required=True, attribute="drill.download_byte_size")
    last_result = fields.Nested(DrillResultSchema, required=True, allow_none=True)


class DrillSchema(DrillSummarySchema):
    summary = fields.String(required=True, attribute="drill.summary")
    group = fields.Nested(ItemGroupSchema, required=True)


class DrillSectionSchema(ApiSchema):
    criterion = EnumField(Criterion, required=True)
    skill = EnumField(Skill, required=True, attribute="criterion.skill")
    is_weak = fields.Boolean(required=True)
    must = fields.Boolean(required=True)
    drills = fields.Nested(DrillSummarySchema, many=True, required=True)


class DrillCatalogueSchema(ApiSchema):
    sections = fields.Nested(DrillSectionSchema, many=True, required=True)
    due_item_count = fields.Integer(required=True)


class ScheduledGroupSchema(ApiSchema):
    drill_id = fields.String(required=True, attribute="group.id")
    version_id = fields.String(required=True)
    group = fields.Nested(ItemGroupSchema, required=True)


class ScheduledBatchSchema(ApiSchema):
    groups = fields.Nested(ScheduledGroupSchema, many=True, required=True)
    due_item_count = fields.Integer(required=True)


class DrillAnswerSchema(GroupAnswerSchema):
    id = fields.UUID(required=True)
    drill_id = TextField(max_length=MAX_CONTENT_ID_LENGTH, required=True)
    version_id = TextField(max_length=MAX_CONTENT_ID_LENGTH, required=True)


class AttemptSubmissionSchema(DrillAnswerSchema):
    """hasAiConsent is the consent for the drill's skill that the phone knew of at submit."""

    rewrite_of_id = fields.UUID(allow_none=True)
    has_ai_consent = fields.Boolean(required=True)
