"""The fields of each question type. item_builder resolves them against the item's group."""

from marshmallow import Schema, fields

from bandstep.content.format.enums import ErrorType, Interaction, QuestionType
from bandstep.content.format.items import ModelAnswer, ModelAnswerAnnotation
from bandstep.content.parsing.fields import (
    CountField,
    IdField,
    ProseField,
    SequenceField,
    ValueSchema,
)
from bandstep.schemas import BandField, EnumField
from bandstep.scoring.criteria import Criterion

STATEMENT_OPTIONS = {
    QuestionType.TRUE_FALSE_NOT_GIVEN: ("True", "False", "Not Given"),
    QuestionType.YES_NO_NOT_GIVEN: ("Yes", "No", "Not Given"),
}


class ItemFileSchema(Schema):
    id = IdField(required=True)
    question_type = EnumField(QuestionType, required=True)
    heading = ProseField(load_default=None)
    prompt = ProseField(required=True)


class KeyedItemFileSchema(ItemFileSchema):
    criterion = EnumField(Criterion, load_default=None)
    difficulty_band = BandField(required=True)
    error_type = EnumField(ErrorType, required=True)
    explanation = ProseField(required=True)
    evidence = ProseField(load_default=None)


class StatementFileSchema(KeyedItemFileSchema):
    answer = ProseField(required=True)


class SingleChoiceFileSchema(KeyedItemFileSchema):
    options = SequenceField(ProseField(), min_length=3, max_length=4, required=True)
    answer = ProseField(required=True)


class MultipleChoiceFileSchema(KeyedItemFileSchema):
    options = SequenceField(ProseField(), min_length=5, max_length=5, required=True)
    answers = SequenceField(ProseField(), min_length=2, max_length=2, required=True)


class MatchingFileSchema(KeyedItemFileSchema):
    option_list = ProseField(required=True)
    answer = ProseField(required=True)


class TypedGapFileSchema(KeyedItemFileSchema):
    accepted_answers = SequenceField(ProseField(), required=True)
    max_word_count = CountField(maximum=3, required=True)
    allows_number = fields.Boolean(load_default=False)


class ModelAnswerAnnotationFileSchema(ValueSchema):
    value_class = ModelAnswerAnnotation

    quote = ProseField(required=True)
    criterion = EnumField(Criterion, required=True)
    comment = ProseField(required=True)


class ModelAnswerFileSchema(ValueSchema):
    value_class = ModelAnswer

    text = ProseField(required=True)
    annotations = SequenceField(fields.Nested(ModelAnswerAnnotationFileSchema), required=True)


class ProductiveItemFileSchema(ItemFileSchema):
    points = SequenceField(ProseField(), load_default=())
    closing = ProseField(load_default=None)
    model_answer = fields.Nested(ModelAnswerFileSchema, required=True)
    self_check = SequenceField(ProseField(), required=True)


class EssayFileSchema(ProductiveItemFileSchema):
    min_word_count = CountField(maximum=2000, required=True)


class RecordingFileSchema(ProductiveItemFileSchema):
    preparation_seconds = CountField(minimum=0, maximum=180, required=True)
    speaking_seconds = CountField(maximum=180, required=True)


_SCHEMA_BY_INTERACTION: dict[Interaction, Schema] = {
    Interaction.SINGLE_CHOICE: SingleChoiceFileSchema(),
    Interaction.MULTIPLE_CHOICE: MultipleChoiceFileSchema(),
    Interaction.MATCHING: MatchingFileSchema(),
    Interaction.TYPED_GAP: TypedGapFileSchema(),
    Interaction.ESSAY: EssayFileSchema(),
    Interaction.RECORDING: RecordingFileSchema(),
}

ITEM_SCHEMAS = {
    question_type: _SCHEMA_BY_INTERACTION[question_type.interaction]
    for question_type in QuestionType
} | dict.fromkeys(STATEMENT_OPTIONS, StatementFileSchema())
