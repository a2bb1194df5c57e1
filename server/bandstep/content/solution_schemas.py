"""What a student may see only after submitting."""

from marshmallow import fields

from bandstep.schemas import ApiSchema, EnumField
from bandstep.scoring.criteria import Criterion


class AudioClipSchema(ApiSchema):
    start_seconds = fields.Float(required=True)
    end_seconds = fields.Float(required=True)


class EvidenceSchema(ApiSchema):
    """Reading evidence has a paragraphLabel. Listening evidence has a speaker and a clip."""

    excerpt = fields.String(required=True)
    text = fields.String(required=True)
    paragraph_label = fields.String(required=True, allow_none=True)
    speaker = fields.String(required=True, allow_none=True)
    clip = fields.Nested(AudioClipSchema, required=True, allow_none=True)


class TranscriptLineSchema(ApiSchema):
    speaker = fields.String(required=True)
    text = fields.String(required=True)
    clip = fields.Nested(AudioClipSchema, required=True)


class ModelAnswerAnnotationSchema(ApiSchema):
    quote = fields.String(required=True)
    criterion = EnumField(Criterion, required=True)
    comment = fields.String(required=True)


class ModelAnswerSchema(ApiSchema):
    text = fields.String(required=True)
    annotations = fields.Nested(ModelAnswerAnnotationSchema, many=True, required=True)
