from typing import Any

from marshmallow import fields

from bandstep.analysis.schemas import (
    EssayAnalysisSchema,
    RecordingAnalysisSchema,
    RuleAnnotationSchema,
)
from bandstep.attempts.schemas import RatingSchema
from bandstep.feedback.details import FeedbackStage
from bandstep.feedback.models import ReviewReason
from bandstep.schemas import ApiSchema, EnumField


class _SerializedField(fields.Nested):
    """JSON that the nested schema dumped before it was stored. It is sent unchanged."""

    def serialize(self, attr: str, obj: Any, *_arguments: Any, **_options: Any) -> Any:
        return getattr(obj, attr)


class LinkedRuleAnnotationSchema(RuleAnnotationSchema):
    drill_id = fields.String(required=True, allow_none=True)


class LinkedEssayAnalysisSchema(EssayAnalysisSchema):
    annotations = fields.List(fields.Nested(LinkedRuleAnnotationSchema), required=True)


class AttemptFeedbackSchema(ApiSchema):
    attempt_id = fields.UUID(required=True)
    stage = EnumField(FeedbackStage, required=True)
    review_reason = EnumField(ReviewReason, required=True, allow_none=True)
    can_request_review = fields.Boolean(required=True)
    essay_analysis = _SerializedField(LinkedEssayAnalysisSchema, required=True, allow_none=True)
    recording_analysis = _SerializedField(RecordingAnalysisSchema, required=True, allow_none=True)
    ai_rating = fields.Nested(RatingSchema, required=True, allow_none=True)
    unrated_comment = fields.String(required=True, allow_none=True)
    drill_id_by_criterion = fields.Dict(fields.String(), fields.String(), required=True)
