"""Builds items from their validated fields, resolving options, keys and evidence."""

from dataclasses import dataclass
from string import ascii_uppercase
from typing import Any

from marshmallow import ValidationError

from bandstep.content.format.enums import Interaction
from bandstep.content.format.groups import Paragraph
from bandstep.content.format.items import (
    Evidence,
    Item,
    KeyedItem,
    Option,
    ProductiveItem,
    SpeakingTime,
    WordLimit,
)
from bandstep.content.format.scripts import Audio, Script
from bandstep.content.parsing.evidence import find_passage_evidence, find_script_evidence
from bandstep.content.parsing.items import STATEMENT_OPTIONS
from bandstep.scoring.criteria import Criterion

ItemData = dict[str, Any]


@dataclass(frozen=True)
class OptionList:
    title: str | None
    options: tuple[str, ...]


@dataclass(frozen=True)
class GroupContext:
    """What an item takes from its group. criterion is set in a drill only."""

    group_id: str
    criterion: Criterion | None
    passage: tuple[Paragraph, ...]
    script: Script | None
    audio: Audio | None
    option_lists: dict[str, OptionList]


def build_item(data: ItemData, number: int, context: GroupContext) -> Item:
    """Return the item, or raise ValidationError if a field refers to something that is absent."""
    common_fields = {
        "id": f"{context.group_id}.{data['id']}",
        "number": number,
        "question_type": data["question_type"],
        "heading": data["heading"],
        "prompt": data["prompt"],
    }
    if data["question_type"].interaction in (Interaction.ESSAY, Interaction.RECORDING):
        return _build_productive_item(data, common_fields)
    return _build_keyed_item(data, common_fields, context)


def _build_productive_item(data: ItemData, common_fields: ItemData) -> ProductiveItem:
    speaking_time = None
    if data["question_type"].interaction is Interaction.RECORDING:
        speaking_time = SpeakingTime(data["preparation_seconds"], data["speaking_seconds"])
    return ProductiveItem(
        **common_fields,
        points=data["points"],
        closing=data["closing"],
        min_word_count=data.get("min_word_count"),
        speaking_time=speaking_time,
        model_answer=data["model_answer"],
        self_check=data["self_check"],
    )


def _build_keyed_item(data: ItemData, common_fields: ItemData, context: GroupContext) -> KeyedItem:
    criterion = data["criterion"] or context.criterion
    if criterion is None:
        raise ValidationError({"criterion": ["Required in an assessment form."]})
    option_list = _resolve_option_list(data, context)
    options = tuple(map(Option, ascii_uppercase, option_list.options))
    is_typed = data["question_type"].interaction is Interaction.TYPED_GAP
    return KeyedItem(
        **common_fields,
        criterion=criterion,
        difficulty_band=data["difficulty_band"],
        options=options,
        option_list_title=option_list.title,
        word_limit=WordLimit(data["max_word_count"], data["allows_number"]) if is_typed else None,
        answer_key=data["accepted_answers"] if is_typed else _resolve_letters(data, options),
        error_type=data["error_type"],
        explanation=data["explanation"],
        evidence=_resolve_evidence(data["evidence"], context) if data["evidence"] else None,
    )


def _resolve_option_list(data: ItemData, context: GroupContext) -> OptionList:
    if data["question_type"] in STATEMENT_OPTIONS:
        return OptionList(None, STATEMENT_OPTIONS[data["question_type"]])
    name = data.get("option_list")
    if name is None:
        return OptionList(None, data.get("options", ()))
    if name not in context.option_lists:
        raise ValidationError({"option_list": [f"{name!r} is not in option_lists."]})
    return context.option_lists[name]


def _resolve_letters(data: ItemData, options: tuple[Option, ...]) -> tuple[str, ...]:
    is_statement = data["question_type"] in STATEMENT_OPTIONS
    letters = {option.text if is_statement else option.letter: option.letter for option in options}
    field_name = "answers" if "answers" in data else "answer"
    answers = data.get("answers") or (data["answer"],)
    for answer in answers:
        if answer not in letters:
            message = f"{answer!r} is not one of: {', '.join(letters)}."
            raise ValidationError({field_name: [message]})
        if answers.count(answer) > 1:
            raise ValidationError({field_name: [f"{answer!r} is repeated."]})
    return tuple(sorted(letters[answer] for answer in answers))


def _resolve_evidence(excerpt: str, context: GroupContext) -> Evidence:
    if context.script:
        source, matches = "line", find_script_evidence(excerpt, context.script, context.audio)
    else:
        source, matches = "paragraph", find_passage_evidence(excerpt, context.passage)
    if len(matches) != 1:
        message = f"{excerpt!r} must be in exactly one {source}, but is in {len(matches)}."
        raise ValidationError({"evidence": [message]})
    return matches[0]
