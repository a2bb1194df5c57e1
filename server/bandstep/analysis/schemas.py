from marshmallow import fields

from bandstep.analysis.results import RuleCode, SegmentKind
from bandstep.schemas import ApiSchema, EnumField
from bandstep.scoring.criteria import Criterion


class RuleAnnotationSchema(ApiSchema):
    start = fields.Integer(required=True)
    end = fields.Integer(required=True)
    rule_code = EnumField(RuleCode, required=True)
    criterion = EnumField(Criterion, required=True)
    suggestion = fields.String(required=True, allow_none=True)
    occurrence_count = fields.Integer(required=True, allow_none=True)


class SentenceVarietySchema(ApiSchema):
    short_count = fields.Integer(required=True)
    medium_count = fields.Integer(required=True)
    long_count = fields.Integer(required=True)
    complex_count = fields.Integer(required=True)


class LinkingDeviceSchema(ApiSchema):
    phrase = fields.String(required=True)
    occurrence_count = fields.Integer(required=True)


class EssayAnalysisSchema(ApiSchema):
    annotations = fields.List(fields.Nested(RuleAnnotationSchema), required=True)
    paragraph_count = fields.Integer(required=True)
    sentence_count = fields.Integer(required=True)
    sentence_variety = fields.Nested(SentenceVarietySchema, required=True)
    linking_devices = fields.List(fields.Nested(LinkingDeviceSchema), required=True)
    copied_word_count = fields.Integer(required=True)


class TimelineSegmentSchema(ApiSchema):
    kind = EnumField(SegmentKind, required=True)
    start_seconds = fields.Float(required=True)
    end_seconds = fields.Float(required=True)


class SpeechMetricsSchema(ApiSchema):
    speaking_seconds = fields.Float(required=True)
    syllables_per_minute = fields.Integer(required=True)
    pause_ratio = fields.Float(required=True)
    pause_count = fields.Integer(required=True)
    longest_pause_seconds = fields.Float(required=True)
    is_noisy = fields.Boolean(required=True)


class RecordingAnalysisSchema(ApiSchema):
    duration_seconds = fields.Float(required=True)
    speech = fields.Nested(SpeechMetricsSchema, required=True, allow_none=True)
    segments = fields.List(fields.Nested(TimelineSegmentSchema), required=True)
