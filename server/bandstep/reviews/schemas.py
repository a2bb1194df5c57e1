from typing import Any

from marshmallow import ValidationError, fields, post_load, validate

from bandstep.attempts.schemas import (
    AnnotationSchema,
    AttemptSchema,
    CriterionBandSchema,
    RatingSchema,
    StudentQuerySchema,
)
from bandstep.content.format.enums import QuestionType
from bandstep.feedback.models import ReviewReason
from bandstep.feedback.schemas import AttemptFeedbackSchema
from bandstep.pagination import PageQuerySchema, PageSchema
from bandstep.reviews.content import ReviewContent
from bandstep.schemas import ApiSchema, BandField, EnumField, TextField
from bandstep.schools.schemas import UserSummarySchema
from bandstep.scoring.criteria import CRITERIA_PER_SKILL, Skill

MAX_COMMENT_LENGTH = 4000
MAX_REUSABLE_COMMENT_LENGTH = 500
MAX_ANNOTATION_COUNT = 100
MAX_BATCH_SIZE = 50


class ReviewContentSchema(ApiSchema):
    criterion_bands = fields.List(
        fields.Nested(CriterionBandSchema),
        required=True,
        validate=validate.Length(max=CRITERIA_PER_SKILL),
        attribute="criterion_band_list",
    )
    comment = TextField(max_length=MAX_COMMENT_LENGTH, required=True)
    annotations = fields.List(
        fields.Nested(AnnotationSchema),
        required=True,
        validate=validate.Length(max=MAX_ANNOTATION_COUNT),
    )

    @post_load
    def build_content(self, data: dict[str, Any], **_options: Any) -> ReviewContent:
        entries = data["criterion_band_list"]
        bands = {entry["criterion"]: entry["band"] for entry in entries}
        if len(bands) < len(entries):
            raise ValidationError("A criterion is repeated.", "criterionBands")
        return ReviewContent(bands, data["comment"], tuple(data["annotations"]))


class BatchCommentSchema(ApiSchema):
    attempt_ids = fields.List(
        fields.UUID(), required=True, validate=validate.Length(1, MAX_BATCH_SIZE)
    )
    comment = TextField(max_length=MAX_COMMENT_LENGTH, required=True)


class AnswerSummarySchema(ApiSchema):
    attempt_id = fields.UUID(required=True)
    student = fields.Nested(UserSummarySchema, required=True)
    skill = EnumField(Skill, required=True)
    title = fields.String(required=True)
    question_type = EnumField(QuestionType, required=True)


class ReviewQueueQuerySchema(PageQuerySchema, StudentQuerySchema):
    """Without studentId, the queue covers every mentee."""


class ReviewQueueItemSchema(ApiSchema):
    answer = fields.Nested(AnswerSummarySchema, required=True)
    reason = EnumField(ReviewReason, required=True)
    queued_at = fields.DateTime(required=True)


class ReviewQueuePageSchema(PageSchema):
    items = fields.Nested(ReviewQueueItemSchema, many=True, required=True)
    waiting_count = fields.Integer(required=True)
    oldest_queued_at = fields.DateTime(required=True, allow_none=True)


class ReviewQueuePositionSchema(ApiSchema):
    number = fields.Integer(required=True, allow_none=True)
    waiting_count = fields.Integer(required=True)
    next_attempt_id = fields.UUID(required=True, allow_none=True)


class ReviewDetailSchema(ApiSchema):
    attempt = fields.Nested(AttemptSchema, required=True)
    student = fields.Nested(UserSummarySchema, required=True, attribute="attempt.user")
    target_band = BandField(required=True, attribute="attempt.user.target_band")
    feedback = fields.Nested(AttemptFeedbackSchema, required=True)
    draft = fields.Nested(ReviewContentSchema, required=True, allow_none=True)
    review = fields.Nested(RatingSchema, required=True, allow_none=True)
    requires_bands = fields.Boolean(required=True)
    position = fields.Nested(ReviewQueuePositionSchema, required=True)


class SentReviewSchema(ApiSchema):
    answer = fields.Nested(AnswerSummarySchema, required=True)
    band = BandField(required=True, allow_none=True)
    rated_at = fields.DateTime(required=True)


class SentReviewPageSchema(PageSchema):
    items = fields.Nested(SentReviewSchema, many=True, required=True)


class NewReusableCommentSchema(ApiSchema):
    text = TextField(max_length=MAX_REUSABLE_COMMENT_LENGTH, required=True)


class ReusableCommentSchema(NewReusableCommentSchema):
    id = fields.UUID(required=True)
