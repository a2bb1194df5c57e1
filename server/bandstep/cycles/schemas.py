from marshmallow import fields

from bandstep.schemas import ApiSchema, BandField, EnumField
from bandstep.scoring.criteria import BandSource, Skill
from bandstep.scoring.cycle import CycleState


class CycleSchema(ApiSchema):
    """The state remeasure_due means that the remeasure is open; isMarkedDue starts on day 14."""

    id = fields.UUID(required=True)
    user_id = fields.UUID(required=True, attribute="student.id")
    number = fields.Integer(required=True)
    state = EnumField(CycleState, required=True, attribute="stage.state")
    is_marked_due = fields.Boolean(required=True, attribute="stage.is_marked_due")
    day = fields.Integer(required=True, allow_none=True, attribute="stage.day")
    days_until_remeasure = fields.Integer(
        required=True, allow_none=True, attribute="stage.days_until_remeasure"
    )
    started_at = fields.DateTime(required=True)
    remeasure_opens_at = fields.DateTime(
        required=True, allow_none=True, attribute="stage.remeasure_opens_at"
    )
    remeasure_due_at = fields.DateTime(
        required=True, allow_none=True, attribute="stage.remeasure_due_at"
    )
    remeasure_skills = fields.List(EnumField(Skill), required=True)
    diagnostic_id = fields.UUID(required=True, allow_none=True)
    remeasure_id = fields.UUID(required=True, allow_none=True)


class SkillBandSchema(ApiSchema):
    """A band with isLowerBound is shown with a plus sign: "7.0+"."""

    skill = EnumField(Skill, required=True)
    band = BandField(required=True)
    is_lower_bound = fields.Boolean(required=True)
    source = EnumField(BandSource, required=True)


class BandSummarySchema(ApiSchema):
    overall_band = BandField(required=True, attribute="band")
    skills = fields.Nested(SkillBandSchema, many=True, required=True)
