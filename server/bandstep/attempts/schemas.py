from typing import Any

from flask_smorest.fields import Upload
from marshmallow import fields, post_load, validate

from bandstep.attempts.answers import MAX_ESSAY_LENGTH, GroupAnswer
from bandstep.attempts.models import Annotation, AttemptKind, AttemptStatus
from bandstep.attempts.recordings import MAX_RECORDING_SECONDS, RECORDING_TOLERANCE_SECONDS
from bandstep.content.format.enums import ErrorType
from bandstep.content.schemas import ItemGroupSchema
from bandstep.content.solution_schemas import (
    EvidenceSchema,
    ModelAnswerSchema,
    TranscriptLineSchema,
)
from bandstep.pagination import PageQuerySchema, PageSchema
from bandstep.schemas import ApiSchema, BandField, EnumField, TextField
from bandstep.schools.schemas import UserSummarySchema
from bandstep.scoring.criteria import BandSource, Criterion, Skill

MAX_CONTENT_ID_LENGTH = 128
MAX_TYPED_ANSWER_LENGTH = 200
MAX_ANNOTATION_LENGTH = 1000
# A character is one or two UTF-16 code units.
MAX_TEXT_OFFSET = 2 * MAX_ESSAY_LENGTH


class RecordingUploadSchema(ApiSchema):
    file = Upload(required=True)


class RecordingSchema(ApiSchema):
    id = fields.UUID(required=True)
    duration_seconds = fields.Float(required=True)
    file_format = fields.String(required=True)


class GroupAnswerSchema(ApiSchema):
    """answers maps an item's id to its selected letters, or to a list of its one typed answer."""

    answers = fields.Dict(
        keys=TextField(max_length=MAX_CONTENT_ID_LENGTH),
        values=fields.List(
            TextField(max_length=MAX_TYPED_ANSWER_LENGTH), validate=validate.Length(max=10)
        ),
        validate=validate.Length(max=100),
    )
    text = TextField(max_length=MAX_ESSAY_LENGTH, allow_none=True)
    recording_id = fields.UUID(allow_none=True)

    @post_load
    def collect_answer(self, data: dict[str, Any], **_options: Any) -> dict[str, Any]:
        """Replace this schema's three fields with `answer`. A subclass's fields stay."""
        answer = GroupAnswer(
            data.pop("answers", {}), data.pop("text", None), data.pop("recording_id", None)
        )
        return data | {"answer": answer}


class AnnotationSchema(ApiSchema):
    """On an essay it has start and end, in UTF-16 code units. On a recording, audioSeconds."""

    criterion = EnumField(Criterion, required=True)
    comment = TextField(max_length=MAX_ANNOTATION_LENGTH, required=True)
    suggestion = TextField(max_length=MAX_ANNOTATION_LENGTH, required=True, allow_none=True)
    start = fields.Integer(
        required=True, allow_none=True, validate=validate.Range(0, MAX_TEXT_OFFSET)
    )
    end = fields.Integer(
        required=True, allow_none=True, validate=validate.Range(0, MAX_TEXT_OFFSET)
    )
    audio_seconds = fields.Float(
        required=True,
        allow_none=True,
        validate=validate.Range(0, MAX_RECORDING_SECONDS + RECORDING_TOLERANCE_SECONDS),
    )

    @post_load
    def build_annotation(self, data: dict[str, Any], **_options: Any) -> Annotation:
        return Annotation(**data)


class CriterionBandSchema(ApiSchema):
    criterion = EnumField(Criterion, required=True)
    band = BandField(required=True)


class RatingSchema(ApiSchema):
    """band is null unless all four criteria are rated."""

    source = EnumField(BandSource, required=True)
    band = BandField(required=True, allow_none=True)
    criterion_bands = fields.Nested(
        CriterionBandSchema, many=True, required=True, attribute="criterion_band_list"
    )
    comment = fields.String(required=True)
    annotations = fields.Nested(
        AnnotationSchema, many=True, required=True, attribute="annotation_list"
    )
    rater = fields.Nested(UserSummarySchema, required=True, allow_none=True)
    rated_at = fields.DateTime(required=True)


class ItemResultSchema(ApiSchema):
    """The texts are those of options, or a typed answer and every accepted form."""

    item_id = fields.String(required=True, attribute="item.id")
    is_correct = fields.Boolean(required=True)
    score = fields.Integer(required=True)
    max_score = fields.Integer(required=True, attribute="item.answer_count")
    answer_texts = fields.List(fields.String(), required=True)
    correct_answer_texts = fields.List(fields.String(), required=True)
    error_type = EnumField(ErrorType, required=True, allow_none=True)
    explanation = fields.String(required=True, attribute="item.explanation")
    evidence = fields.Nested(
        EvidenceSchema, required=True, allow_none=True, attribute="item.evidence"
    )


class ErrorTypeCountSchema(ApiSchema):
    error_type = EnumField(ErrorType, required=True)
    error_count = fields.Integer(required=True)


class AttemptSummarySchema(ApiSchema):
    id = fields.UUID(required=True)
    user_id = fields.UUID(required=True)
    kind = EnumField(AttemptKind, required=True)
    skill = EnumField(Skill, required=True)
    drill_id = fields.String(required=True, allow_none=True)
    assessment_id = fields.UUID(required=True, allow_none=True)
    title = fields.String(required=True, attribute="group.title")
    is_productive = fields.Boolean(required=True)
    status = EnumField(AttemptStatus, required=True)
    score = fields.Integer(required=True, allow_none=True)
    max_score = fields.Integer(required=True, allow_none=True)
    band = BandField(required=True, allow_none=True)
    created_at = fields.DateTime(required=True)


class ProductiveAnswerSchema(ApiSchema):
    id = fields.UUID(required=True)
    text = fields.String(required=True, allow_none=True)
    word_count = fields.Integer(required=True, allow_none=True)
    recording = fields.Nested(RecordingSchema, required=True, allow_none=True)
    recording_transcript = fields.String(required=True, allow_none=True)
    rating = fields.Nested(RatingSchema, required=True, allow_none=True)
    created_at = fields.DateTime(required=True)


class AttemptSchema(AttemptSummarySchema, ProductiveAnswerSchema):
    """itemResults is in the order of group.items. transcript is that of a Listening group."""

    version_id = fields.String(required=True)
    group = fields.Nested(ItemGroupSchema, required=True)
    answers = fields.Dict(keys=fields.String(), values=fields.List(fields.String()), required=True)
    item_results = fields.Nested(ItemResultSchema, many=True, required=True)
    error_type_counts = fields.Nested(ErrorTypeCountSchema, many=True, required=True)
    transcript = fields.Nested(
        TranscriptLineSchema, many=True, required=True, attribute="group.transcript"
    )
    model_answer = fields.Nested(
        ModelAnswerSchema,
        required=True,
        allow_none=True,
        attribute="group.productive_item.model_answer",
        dump_default=None,
    )
    self_check = fields.List(
        fields.String(),
        required=True,
        attribute="group.productive_item.self_check",
        dump_default=(),
    )
    audio_uri = fields.String(
        required=True, allow_none=True, attribute="recording.audio_uri", dump_default=None
    )
    ai_feedback = fields.String(
        required=True, allow_none=True, attribute="ai_rating.comment", dump_default=None
    )
    rewrite_of = fields.Nested(ProductiveAnswerSchema, required=True, allow_none=True)
    review_requested_at = fields.DateTime(required=True, allow_none=True)


class StudentQuerySchema(ApiSchema):
    """A mentor passes a mentee's id. A student passes none."""

    student_id = fields.UUID()


class AttemptQuerySchema(PageQuerySchema, StudentQuerySchema):
    drill_id = TextField(max_length=MAX_CONTENT_ID_LENGTH)


class AttemptPageSchema(PageSchema):
    items = fields.Nested(AttemptSummarySchema, many=True, required=True)
