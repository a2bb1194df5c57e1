"""What a student may see before submitting: no key, evidence, transcript or model answer."""

from marshmallow import fields

from bandstep.content.figure_schemas import FigureSchema
from bandstep.content.format.enums import Interaction, QuestionType
from bandstep.content.format.lessons import LessonBlockKind
from bandstep.schemas import ApiSchema, EnumField
from bandstep.scoring.criteria import Skill


class OptionSchema(ApiSchema):
    letter = fields.String(required=True)
    text = fields.String(required=True)


class WordLimitSchema(ApiSchema):
    max_word_count = fields.Integer(required=True)
    allows_number = fields.Boolean(required=True)


class SpeakingTimeSchema(ApiSchema):
    preparation_seconds = fields.Integer(required=True)
    speaking_seconds = fields.Integer(required=True)


class ItemSchema(ApiSchema):
    """A KeyedItem or a ProductiveItem. A field that its interaction lacks is null or empty."""

    id = fields.String(required=True)
    number = fields.Integer(required=True)
    question_type = EnumField(QuestionType, required=True)
    interaction = EnumField(Interaction, required=True)
    heading = fields.String(required=True, allow_none=True)
    prompt = fields.String(required=True)
    options = fields.Nested(OptionSchema, many=True, required=True, dump_default=())
    option_list_title = fields.String(required=True, allow_none=True, dump_default=None)
    answer_count = fields.Integer(required=True, dump_default=1)
    word_limit = fields.Nested(WordLimitSchema, required=True, allow_none=True, dump_default=None)
    points = fields.List(fields.String(), required=True, dump_default=())
    closing = fields.String(required=True, allow_none=True, dump_default=None)
    min_word_count = fields.Integer(required=True, allow_none=True, dump_default=None)
    speaking_time = fields.Nested(
        SpeakingTimeSchema, required=True, allow_none=True, dump_default=None
    )


class ParagraphSchema(ApiSchema):
    label = fields.String(required=True)
    text = fields.String(required=True)


class GroupAudioSchema(ApiSchema):
    file_name = fields.String(required=True)
    byte_size = fields.Integer(required=True)
    duration_seconds = fields.Float(required=True)


class ItemGroupSchema(ApiSchema):
    id = fields.String(required=True)
    skill = EnumField(Skill, required=True)
    title = fields.String(required=True)
    introduction = fields.String(required=True, allow_none=True)
    time_limit_seconds = fields.Integer(required=True, allow_none=True)
    passage = fields.Nested(ParagraphSchema, many=True, required=True)
    audio = fields.Nested(GroupAudioSchema, required=True, allow_none=True)
    figure = fields.Nested(FigureSchema, required=True, allow_none=True)
    items = fields.Nested(ItemSchema, many=True, required=True)


class LessonBlockSchema(ApiSchema):
    kind = EnumField(LessonBlockKind, required=True)
    text = fields.String(required=True)
    items = fields.List(fields.String(), required=True)
    note = fields.String(required=True, allow_none=True)
