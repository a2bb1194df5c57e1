from marshmallow import fields

from bandstep.drills.schemas import DrillSummarySchema
from bandstep.schemas import ApiSchema, BandField, EnumField
from bandstep.scoring.criteria import Skill


class MissionDrillSchema(DrillSummarySchema):
    is_done = fields.Boolean(required=True)


class MissionSummarySchema(ApiSchema):
    """title is in English. nextDrillId is null once the mission is complete."""

    id = fields.UUID(required=True)
    user_id = fields.UUID(required=True)
    title = fields.String(required=True)
    skill = EnumField(Skill, required=True)
    current_band = BandField(required=True)
    target_band_step = BandField(required=True)
    drill_ids = fields.List(fields.String(), required=True)
    completed_count = fields.Integer(required=True)
    remaining_minutes = fields.Integer(required=True)
    next_drill_id = fields.String(required=True, allow_none=True)


class MissionSchema(MissionSummarySchema):
    drills = fields.Nested(MissionDrillSchema, many=True, required=True)
