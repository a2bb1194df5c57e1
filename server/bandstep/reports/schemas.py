from marshmallow import fields

from bandstep.attempts.schemas import ErrorTypeCountSchema, StudentQuerySchema
from bandstep.content.format.groups import AssessmentKind
from bandstep.cycles.schemas import BandSummarySchema
from bandstep.pagination import PageQuerySchema, PageSchema
from bandstep.schemas import ApiSchema, BandField, EnumField
from bandstep.schools.models import Language
from bandstep.schools.schemas import UserSummarySchema
from bandstep.scoring.criteria import BandSource, Criterion, Skill
from bandstep.scoring.measurement import CapReason


class LanguageQuerySchema(ApiSchema):
    """lang defaults to the signed-in user's language."""

    lang = EnumField(Language)


class ReportListQuerySchema(PageQuerySchema, StudentQuerySchema):
    """The query of GET /reports."""


class ProgressQuerySchema(LanguageQuerySchema, StudentQuerySchema):
    """The query of GET /progress."""


class BandChangeSchema(ApiSchema):
    """Every change is shown, and only a reliable one is celebrated."""

    delta = fields.Float(required=True)
    is_comparable = fields.Boolean(required=True)
    is_reliable = fields.Boolean(required=True)


class BandRangeSchema(ApiSchema):
    low = BandField(required=True)
    high = BandField(required=True)


class ExplanationSchema(ApiSchema):
    description = fields.String(required=True)
    result = fields.String(required=True)
    level = fields.String(required=True)
    advice = fields.String(required=True)


class ReportBandSchema(ApiSchema):
    """carriedFrom is the date of the earlier assessment that the band comes from."""

    band = BandField(required=True, attribute="result.band")
    is_lower_bound = fields.Boolean(required=True, attribute="result.is_lower_bound")
    source = EnumField(BandSource, required=True, attribute="result.source")
    change = fields.Nested(BandChangeSchema, required=True, allow_none=True)
    carried_from = fields.DateTime(required=True, allow_none=True)


class ReportCriterionSchema(ReportBandSchema):
    criterion = EnumField(Criterion, required=True, attribute="result.criterion")
    name = fields.String(required=True, attribute="result.criterion.display_name")
    explanation = fields.Nested(ExplanationSchema, required=True)


class ReportSectionSchema(ReportBandSchema):
    """missingAnswerAssessmentId is the assessment that lacks this skill's productive answer."""

    skill = EnumField(Skill, required=True, attribute="result.skill")
    likely_range = fields.Nested(
        BandRangeSchema, required=True, allow_none=True, attribute="result.likely_range"
    )
    cap_reason = EnumField(CapReason, required=True, allow_none=True, attribute="result.cap_reason")
    attempt_id = fields.UUID(
        required=True, allow_none=True, attribute="result.measurement.attempt_id"
    )
    missing_answer_assessment_id = fields.UUID(required=True, allow_none=True)
    criteria = fields.Nested(ReportCriterionSchema, many=True, required=True)


class WeakPointSchema(ApiSchema):
    id = fields.UUID(required=True)
    assessment_id = fields.UUID(required=True)
    skill = EnumField(Skill, required=True, attribute="weak_point.skill")
    criterion = EnumField(Criterion, required=True, attribute="weak_point.criterion")
    name = fields.String(required=True, attribute="weak_point.criterion.display_name")
    must = fields.Boolean(required=True, attribute="weak_point.must")
    priority = fields.Integer(required=True, attribute="weak_point.priority")
    band = BandField(required=True, attribute="weak_point.band")
    gap = fields.Float(required=True, attribute="weak_point.gap")
    explanation = fields.Nested(ExplanationSchema, required=True)
    recommended_drill_id = fields.String(
        required=True, allow_none=True, attribute="recommendation.drill.id", dump_default=None
    )


class ReportSchema(ApiSchema):
    assessment_id = fields.UUID(required=True, attribute="assessment.id")
    student = fields.Nested(UserSummarySchema, required=True, attribute="assessment.user")
    language = EnumField(Language, required=True)
    kind = EnumField(AssessmentKind, required=True, attribute="assessment.kind")
    submitted_at = fields.DateTime(required=True, attribute="assessment.submitted_at")
    is_form_repeated = fields.Boolean(required=True, attribute="assessment.is_form_repeated")
    target_band = BandField(required=True, attribute="assessment.target_band")
    overall_band = BandField(required=True)
    target_gap = fields.Float(required=True)
    change = fields.Nested(BandChangeSchema, required=True, allow_none=True)
    sections = fields.Nested(ReportSectionSchema, many=True, required=True)
    weak_points = fields.Nested(WeakPointSchema, many=True, required=True)


class ReportSummarySchema(ApiSchema):
    """A scored Assessment."""

    assessment_id = fields.UUID(required=True, attribute="id")
    kind = EnumField(AssessmentKind, required=True)
    submitted_at = fields.DateTime(required=True)
    overall_band = BandField(required=True)
    target_band = BandField(required=True)


class ReportPageSchema(PageSchema):
    items = fields.Nested(ReportSummarySchema, many=True, required=True)


class ProgressPointSchema(ApiSchema):
    assessment_id = fields.UUID(required=True, attribute="assessment.id")
    submitted_at = fields.DateTime(required=True, attribute="assessment.submitted_at")
    bands = fields.Nested(BandSummarySchema, required=True)


class BandStepSchema(ApiSchema):
    skill = EnumField(Skill, required=True)
    from_band = BandField(required=True)
    to_band = BandField(required=True)


class ProgressSchema(ApiSchema):
    """bands is null until the diagnostic is scored. history is oldest first."""

    target_band = BandField(required=True, attribute="student.target_band")
    test_date = fields.Date(required=True, allow_none=True, attribute="student.test_date")
    bands = fields.Nested(BandSummarySchema, required=True, allow_none=True, attribute="profile")
    history = fields.Nested(ProgressPointSchema, many=True, required=True)
    band_steps = fields.Nested(BandStepSchema, many=True, required=True)
    weak_points = fields.Nested(WeakPointSchema, many=True, required=True)
    error_type_counts = fields.Nested(ErrorTypeCountSchema, many=True, required=True)
