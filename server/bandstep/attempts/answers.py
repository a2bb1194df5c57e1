"""The one shape of a student's answer to an item group, and its validation."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

from bandstep.attempts.marking import ItemAnswers, get_answer_values
from bandstep.attempts.recordings import get_visible_recording
from bandstep.content.format.enums import Interaction
from bandstep.content.format.groups import ItemGroup
from bandstep.content.format.items import KeyedItem
from bandstep.errors import InvalidFieldError
from bandstep.schools.models import User
from bandstep.scoring.words import count_words

MAX_ESSAY_WORD_COUNT = 2000
MAX_ESSAY_LENGTH = 20_000


@dataclass(frozen=True)
class GroupAnswer:
    """A keyed group takes answers, an essay takes text, and a Speaking item takes recording_id."""

    answers: ItemAnswers = field(default_factory=dict)
    text: str | None = None
    recording_id: UUID | None = None


class AnswerMismatchError(InvalidFieldError):
    def __init__(self, field_name: str, message: str) -> None:
        super().__init__(field_name, "answer_mismatch", message)


def validate_draft_answer(student: User, group: ItemGroup, answer: GroupAnswer) -> None:
    """Raise an ApiError unless every part that answer has fits group."""
    _validate_item_answers(group, answer.answers)
    if answer.text is not None:
        _require_interaction(group, Interaction.ESSAY, "text")
        word_count = count_words(answer.text)
        if word_count > MAX_ESSAY_WORD_COUNT:
            message = f"text has {word_count} words; the maximum is {MAX_ESSAY_WORD_COUNT}."
            raise InvalidFieldError("text", "essay_too_long", message)
    if answer.recording_id is not None:
        _require_interaction(group, Interaction.RECORDING, "recordingId")
        get_visible_recording(student, answer.recording_id)


def validate_final_answer(student: User, group: ItemGroup, answer: GroupAnswer) -> None:
    """Validate answer as a draft, and require the essay or recording of a productive group."""
    validate_draft_answer(student, group, answer)
    interaction = group.items[0].interaction
    if interaction is Interaction.ESSAY and not count_words(answer.text or ""):
        raise InvalidFieldError("text", "essay_empty", "text has no words; the minimum is 1.")
    if interaction is Interaction.RECORDING and answer.recording_id is None:
        raise AnswerMismatchError("recordingId", f"Group {group.id} requires recordingId.")


def _require_interaction(group: ItemGroup, interaction: Interaction, field_name: str) -> None:
    if group.items[0].interaction is not interaction:
        raise AnswerMismatchError(field_name, f"Group {group.id} does not take {field_name}.")


def _validate_item_answers(group: ItemGroup, answers: ItemAnswers) -> None:
    items_by_id = {item.id: item for item in group.keyed_items}
    for item_id in answers:
        if item_id not in items_by_id:
            raise AnswerMismatchError("answers", f"Group {group.id} has no keyed item {item_id}.")
        _validate_values(items_by_id[item_id], get_answer_values(answers, item_id))


def _validate_values(item: KeyedItem, values: Sequence[str]) -> None:
    if len(values) > item.answer_count:
        message = f"Item {item.id} has {len(values)} values; the maximum is {item.answer_count}."
        raise AnswerMismatchError("answers", message)
    letters = [option.letter for option in item.options]
    if letters and not set(values) <= set(letters):
        raise AnswerMismatchError("answers", f"Item {item.id} takes only {', '.join(letters)}.")
