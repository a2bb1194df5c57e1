"""Starter lessons and courses."""

from bandstep.content.format.lessons import (
    LessonBlock,
    LessonBlockKind,
    StarterCourse,
    StarterLesson,
)
from bandstep.content.parsing.fields import (
    CountField,
    IdField,
    ProseField,
    SequenceField,
    ValueSchema,
    VariantField,
)
from bandstep.schemas import EnumField
from bandstep.scoring.criteria import Criterion, Skill


class BlockFileSchema(ValueSchema):
    value_class = LessonBlock

    kind = EnumField(LessonBlockKind, required=True)


class TextBlockFileSchema(BlockFileSchema):
    text = ProseField(required=True)


class ExampleBlockFileSchema(TextBlockFileSchema):
    note = ProseField()


class ListBlockFileSchema(BlockFileSchema):
    items = SequenceField(ProseField(), required=True)


BLOCK_SCHEMAS = {
    LessonBlockKind.HEADING: TextBlockFileSchema(),
    LessonBlockKind.PARAGRAPH: TextBlockFileSchema(),
    LessonBlockKind.LIST: ListBlockFileSchema(),
    LessonBlockKind.EXAMPLE: ExampleBlockFileSchema(),
    LessonBlockKind.TIP: TextBlockFileSchema(),
}


class LessonFileSchema(ValueSchema):
    value_class = StarterLesson

    slug = IdField(data_key="id", required=True)
    title = ProseField(required=True)
    criterion = EnumField(Criterion, required=True)
    minutes = CountField(maximum=120, required=True)
    drill_id = IdField(data_key="drill", required=True)
    blocks = SequenceField(VariantField("kind", BLOCK_SCHEMAS), required=True)


class CourseFileSchema(ValueSchema):
    value_class = StarterCourse

    slug = IdField(data_key="id", required=True)
    title = ProseField(required=True)
    skill = EnumField(Skill, required=True)
    lesson_slugs = SequenceField(IdField(), data_key="lessons", required=True)
