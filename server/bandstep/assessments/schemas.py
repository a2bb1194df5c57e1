from marshmallow import fields, validate

from bandstep.assessments.models import AssessmentStatus
from bandstep.assessments.overview import RunStatus
from bandstep.attempts.schemas import GroupAnswerSchema, RecordingSchema
from bandstep.clock import get_current_time
from bandstep.content.format.groups import AssessmentKind
from bandstep.content.schemas import ItemGroupSchema
from bandstep.schemas import ApiSchema, BandField, EnumField
from bandstep.scoring.criteria import Criterion, Skill

SECONDS_PER_DAY = 24 * 60 * 60


class GroupTimerSchema(ApiSchema):
    """The time left is deadlineAt minus serverTime, whatever the phone's clock says."""

    started_at = fields.DateTime(required=True)
    deadline_at = fields.DateTime(required=True)
    finished_at = fields.DateTime(required=True, allow_none=True)
    interruption_seconds = fields.Integer(required=True)
    server_time = fields.DateTime(required=True, dump_default=get_current_time)


class GroupRunSchema(GroupTimerSchema):
    answers = fields.Dict(keys=fields.String(), values=fields.List(fields.String()), required=True)
    text = fields.String(required=True, allow_none=True)
    recording = fields.Nested(RecordingSchema, required=True, allow_none=True)


class AssessmentGroupSchema(ApiSchema):
    group = fields.Nested(ItemGroupSchema, required=True)
    status = EnumField(RunStatus, required=True)
    run = fields.Nested(GroupRunSchema, required=True, allow_none=True)


class AssessmentSectionSchema(ApiSchema):
    skill = EnumField(Skill, required=True)
    status = EnumField(RunStatus, required=True)
    item_count = fields.Integer(required=True)
    answered_count = fields.Integer(required=True)
    time_limit_seconds = fields.Integer(required=True)
    groups = fields.Nested(AssessmentGroupSchema, many=True, required=True)


class AssessmentSchema(ApiSchema):
    """skillBands and criterionBands are empty until the assessment is scored."""

    id = fields.UUID(required=True, attribute="assessment.id")
    user_id = fields.UUID(required=True, attribute="assessment.user_id")
    kind = EnumField(AssessmentKind, required=True, attribute="assessment.kind")
    status = EnumField(AssessmentStatus, required=True, attribute="assessment.status")
    is_form_repeated = fields.Boolean(required=True, attribute="assessment.is_form_repeated")
    submitted_at = fields.DateTime(
        required=True, allow_none=True, attribute="assessment.submitted_at"
    )
    overall_band = BandField(required=True, allow_none=True, attribute="assessment.overall_band")
    skill_bands = fields.Dict(
        keys=EnumField(Skill),
        values=BandField(),
        required=True,
        attribute="profile.skill_bands",
        dump_default=dict,
    )
    criterion_bands = fields.Dict(
        keys=EnumField(Criterion),
        values=BandField(),
        required=True,
        attribute="profile.criterion_bands",
        dump_default=dict,
    )
    sections = fields.Nested(AssessmentSectionSchema, many=True, required=True)


class InterruptionSchema(ApiSchema):
    interruption_seconds = fields.Integer(
        required=True, validate=validate.Range(0, SECONDS_PER_DAY)
    )


class AssessmentSubmissionSchema(ApiSchema):
    """aiConsentSkills has W, S, both or neither: the consents that the phone knows of."""

    ai_consent_skills = fields.List(
        EnumField(Skill), required=True, validate=validate.Length(max=len(Skill))
    )


class AssessmentSubmitResultSchema(ApiSchema):
    assessment_id = fields.UUID(required=True, attribute="assessment.id")
    status = EnumField(AssessmentStatus, required=True, attribute="assessment.status")
    reopened_skills = fields.List(EnumField(Skill), required=True)


class MissingAnswerSubmissionSchema(GroupAnswerSchema):
    has_ai_consent = fields.Boolean(required=True)
