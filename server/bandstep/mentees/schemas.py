from marshmallow import fields

from bandstep.courses.schemas import LinkedDrillSchema
from bandstep.cycles.schemas import BandSummarySchema, CycleSchema
from bandstep.mentees.overview import AttentionReason
from bandstep.schemas import ApiSchema, BandField, EnumField
from bandstep.schools.models import MIN_TARGET_BAND
from bandstep.schools.schemas import UserSummarySchema
from bandstep.scoring.criteria import Criterion
from bandstep.scoring.cycle import CycleState


class MenteeSummarySchema(UserSummarySchema):
    """searchName is displayName in lower-case ASCII. state, day and isMarkedDue are the cycle's."""

    search_name = fields.String(required=True)
    state = EnumField(CycleState, required=True, attribute="standing.stage.state")
    day = fields.Integer(required=True, allow_none=True, attribute="standing.stage.day")
    is_marked_due = fields.Boolean(required=True, attribute="standing.stage.is_marked_due")
    overall_band = BandField(required=True, allow_none=True, attribute="standing.overall_band")
    band_change = fields.Float(required=True, allow_none=True, attribute="standing.band_change")
    attention_reasons = fields.List(EnumField(AttentionReason), required=True)
    overdue_task_count = fields.Integer(required=True)
    inactive_day_count = fields.Integer(required=True)


class MenteeWeakPointSchema(ApiSchema):
    criterion = EnumField(Criterion, required=True)
    band = BandField(required=True)
    gap = fields.Float(required=True)
    must = fields.Boolean(required=True)


class MenteeSchema(ApiSchema):
    """bands is null until the diagnostic is scored."""

    id = fields.UUID(required=True, attribute="student.id")
    display_name = fields.String(required=True, attribute="student.display_name")
    target_band = BandField(required=True, attribute="student.target_band")
    test_date = fields.Date(required=True, allow_none=True, attribute="student.test_date")
    class_names = fields.List(fields.String(), required=True)
    cycle = fields.Nested(CycleSchema, required=True)
    bands = fields.Nested(
        BandSummarySchema, required=True, allow_none=True, attribute="cycle.profile"
    )
    weak_points = fields.Nested(
        MenteeWeakPointSchema, many=True, required=True, attribute="cycle.weak_points"
    )


class MenteeUpdateSchema(ApiSchema):
    """An omitted field keeps its value. A null testDate clears it."""

    target_band = BandField(minimum=MIN_TARGET_BAND)
    test_date = fields.Date(allow_none=True)


class SharedWeakPointSchema(ApiSchema):
    """mustCount is the number of students for whom the criterion is a "must"."""

    criterion = EnumField(Criterion, required=True)
    student_ids = fields.List(fields.UUID(), required=True)
    must_count = fields.Integer(required=True)
    drill = fields.Nested(LinkedDrillSchema, required=True)
