from marshmallow import fields

from bandstep.courses.schemas import TaskSchema
from bandstep.cycles.schemas import BandSummarySchema, CycleSchema
from bandstep.drills.schemas import DrillSummarySchema
from bandstep.home.next_action import NextActionKind
from bandstep.missions.schemas import MissionSummarySchema
from bandstep.schemas import ApiSchema, BandField, EnumField


class NextActionSchema(ApiSchema):
    """A diagnostic or a remeasure has an assessmentId once it has been started."""

    kind = EnumField(NextActionKind, required=True)
    task = fields.Nested(TaskSchema, required=True, allow_none=True)
    assessment_id = fields.UUID(required=True, allow_none=True)
    drill = fields.Nested(DrillSummarySchema, required=True, allow_none=True)
    mission = fields.Nested(MissionSummarySchema, required=True, allow_none=True)


class HomeSchema(ApiSchema):
    """bands is null until the diagnostic is scored. tasks are the open ones, by due date."""

    next_action = fields.Nested(NextActionSchema, required=True)
    cycle = fields.Nested(CycleSchema, required=True)
    bands = fields.Nested(
        BandSummarySchema, required=True, allow_none=True, attribute="cycle.profile"
    )
    target_band = BandField(required=True, attribute="cycle.student.target_band")
    test_date = fields.Date(required=True, allow_none=True, attribute="cycle.student.test_date")
    tasks = fields.Nested(TaskSchema, many=True, required=True)
    due_item_count = fields.Integer(required=True)
