"""Marks a student's answers against the question bank's keys."""

from collections import Counter
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass

from bandstep.content.format.enums import ErrorType
from bandstep.content.format.items import KeyedItem
from bandstep.scoring.marking import is_within_word_limit, mark_selected_options, mark_text_answer

# Maps an item's id to its selected letters, or to a list of its one typed answer.
ItemAnswers = Mapping[str, Sequence[str]]


@dataclass(frozen=True)
class ItemResult:
    item: KeyedItem
    values: Sequence[str]
    score: int

    @property
    def is_correct(self) -> bool:
        return self.score == self.item.answer_count

    @property
    def error_type(self) -> ErrorType | None:
        if self.is_correct:
            return None
        limit = self.item.word_limit
        typed_answer = "".join(self.values)
        if limit and not is_within_word_limit(
            typed_answer, limit.max_word_count, limit.allows_number
        ):
            return ErrorType.WORD_LIMIT
        return self.item.error_type

    @property
    def answer_texts(self) -> Sequence[str]:
        return self._get_display_texts(self.values)

    @property
    def correct_answer_texts(self) -> Sequence[str]:
        return self._get_display_texts(self.item.answer_key)

    def _get_display_texts(self, values: Sequence[str]) -> Sequence[str]:
        if not self.item.options:
            return values
        return [option.text for option in self.item.options if option.letter in values]


@dataclass(frozen=True)
class ErrorTypeCount:
    error_type: ErrorType
    error_count: int


def mark_items(items: Iterable[KeyedItem], answers: ItemAnswers) -> list[ItemResult]:
    """Return a result for each of items. An item that is not in answers earns no mark."""
    return [_mark_item(item, get_answer_values(answers, item.id)) for item in items]


def get_answer_values(answers: ItemAnswers, item_id: str) -> list[str]:
    """Return the values given for item_id, without blank ones."""
    return [value for value in answers.get(item_id, ()) if value.strip()]


def list_error_types(results: Iterable[ItemResult]) -> list[ErrorType]:
    """Return the error type of each wrong answer. A skipped item is no evidence of its type."""
    return [result.error_type for result in results if result.values and result.error_type]


def count_error_types(error_types: Iterable[str]) -> list[ErrorTypeCount]:
    """Return the distinct error_types with their counts, most frequent first."""
    return [
        ErrorTypeCount(ErrorType(error_type), error_count)
        for error_type, error_count in Counter(error_types).most_common()
    ]


def _mark_item(item: KeyedItem, values: Sequence[str]) -> ItemResult:
    limit = item.word_limit
    if limit is None:
        return ItemResult(item, values, mark_selected_options(values, item.answer_key))
    is_correct = mark_text_answer(
        "".join(values), item.answer_key, limit.max_word_count, limit.allows_number
    )
    return ItemResult(item, values, int(is_correct))
