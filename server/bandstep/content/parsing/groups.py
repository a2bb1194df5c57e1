"""Item groups, drills and assessment forms."""

from collections.abc import Mapping, Sequence
from string import ascii_uppercase
from typing import Any

from marshmallow import Schema, ValidationError, fields, post_load

from bandstep.content.format.groups import (
    DrillContent,
    FormContent,
    FormSection,
    ItemGroup,
    Paragraph,
)
from bandstep.content.format.items import Item
from bandstep.content.parsing.fields import (
    CountField,
    IdField,
    ProseField,
    SequenceField,
    ValueSchema,
    VariantField,
)
from bandstep.content.parsing.figures import FIGURE_SCHEMAS, number_blanks
from bandstep.content.parsing.item_builder import GroupContext, ItemData, OptionList, build_item
from bandstep.content.parsing.items import ITEM_SCHEMAS
from bandstep.content.parsing.scripts import AudioFileSchema, ScriptFileSchema
from bandstep.schemas import BandField, EnumField
from bandstep.scoring.criteria import Criterion, Skill

Document = dict[str, Any]

LETTER_COUNT = len(ascii_uppercase)


class OptionListFileSchema(ValueSchema):
    value_class = OptionList

    title = ProseField(required=True)
    options = SequenceField(ProseField(), min_length=2, max_length=LETTER_COUNT, required=True)


class GroupFileSchema(Schema):
    id = IdField(required=True)
    title = ProseField(required=True)
    introduction = ProseField(load_default=None)
    passage = SequenceField(ProseField(), max_length=LETTER_COUNT, load_default=())
    script = fields.Nested(ScriptFileSchema, load_default=None)
    # The reader copies this field from audio/<group id>.json.
    audio = fields.Nested(AudioFileSchema, load_default=None)
    figure = VariantField("kind", FIGURE_SCHEMAS, load_default=None)
    option_lists = fields.Dict(ProseField(), fields.Nested(OptionListFileSchema), load_default=dict)
    items = SequenceField(VariantField("question_type", ITEM_SCHEMAS), required=True)


class DrillFileSchema(GroupFileSchema):
    criterion = EnumField(Criterion, required=True)
    band = BandField(required=True)
    minutes = CountField(maximum=120, required=True)
    summary = ProseField(required=True)


class TimedGroupFileSchema(GroupFileSchema):
    time_limit_seconds = CountField(maximum=7200, required=True)

    @post_load
    def build_group(self, data: Document, **_kwargs: Any) -> ItemGroup:
        return _build_group(data)


class SectionFileSchema(Schema):
    groups = SequenceField(fields.Nested(TimedGroupFileSchema), required=True)


_DRILL_SCHEMA = DrillFileSchema()
_SECTION_SCHEMA = SectionFileSchema()


def parse_drill(document: Document, version_id: str) -> DrillContent:
    """Return the drill in document, or raise ValidationError."""
    data = _DRILL_SCHEMA.load(document)
    return DrillContent(
        id=data["id"],
        version_id=version_id,
        groups=(_build_group(data),),
        criterion=data["criterion"],
        band=data["band"],
        minutes=data["minutes"],
        summary=data["summary"],
    )


def build_form_document(form_id: str, section_documents: Mapping[Skill, Document]) -> Document:
    """Return the one document that holds a form's four section files."""
    return {"id": form_id, "sections": {skill.value: section_documents[skill] for skill in Skill}}


def parse_form(document: Document, version_id: str) -> FormContent:
    """Return the form in document, or raise ValidationError with messages keyed by Skill."""
    sections, errors = {}, {}
    for skill in Skill:
        try:
            data = _SECTION_SCHEMA.load(document["sections"][skill])
            sections[skill] = FormSection(skill, data["groups"])
        except ValidationError as error:
            errors[skill] = error.messages
    if errors:
        raise ValidationError(errors)
    groups = tuple(group for section in sections.values() for group in section.groups)
    return FormContent(document["id"], version_id, groups, sections)


def _build_group(data: Document) -> ItemGroup:
    context = GroupContext(
        group_id=data["id"],
        criterion=data.get("criterion"),
        passage=tuple(map(Paragraph, ascii_uppercase, data["passage"])),
        script=data["script"],
        audio=data["audio"],
        option_lists=data["option_lists"],
    )
    item_numbers = {item["id"]: number for number, item in enumerate(data["items"], start=1)}
    return ItemGroup(
        id=data["id"],
        title=data["title"],
        introduction=data["introduction"],
        time_limit_seconds=data.get("time_limit_seconds"),
        passage=context.passage,
        script=context.script,
        audio=context.audio,
        figure=number_blanks(data["figure"], item_numbers) if data["figure"] else None,
        items=_build_items(data["items"], context),
    )


def _build_items(items_data: Sequence[ItemData], context: GroupContext) -> tuple[Item, ...]:
    items, errors = [], {}
    for index, item_data in enumerate(items_data):
        try:
            items.append(build_item(item_data, index + 1, context))
        except ValidationError as error:
            errors[index] = error.messages
    if errors:
        raise ValidationError({"items": errors})
    return tuple(items)
