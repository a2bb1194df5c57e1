"""Rules for one item. Each function yields the causes of its failures."""

from collections.abc import Iterator

from bandstep.content.format.enums import QuestionType
from bandstep.content.format.figures import ShapeKind
from bandstep.content.format.groups import ItemGroup
from bandstep.content.format.items import Item, KeyedItem, ProductiveItem, WordLimit
from bandstep.scoring.marking import expand_accepted_answer, mark_text_answer
from bandstep.scoring.words import count_words

GAP = "___"
MIN_SPOKEN_WORDS_PER_MINUTE = 90


def check_item(item: Item, group: ItemGroup) -> Iterator[str]:
    """Yield the cause of each rule that item breaks."""
    if isinstance(item, ProductiveItem):
        yield from _check_model_answer(item)
        if item.question_type is QuestionType.WRITING_TASK_1 and not group.figure:
            yield "A writing_task_1 item needs a figure."
        return
    if not item.skill.is_productive and not item.evidence:
        yield "A Listening or Reading item needs evidence."
    if item.word_limit:
        yield from _check_gap_count(item)
        yield from _check_accepted_answers(item, item.word_limit, group)
    else:
        yield from _check_options(item, group)


def _check_gap_count(item: KeyedItem) -> Iterator[str]:
    gap_count = item.prompt.count(GAP)
    expected_count = 0 if item.question_type is QuestionType.SHORT_ANSWER else 1
    if gap_count != expected_count:
        yield f"The prompt has {gap_count} gaps ({GAP}); expected {expected_count}."


def _check_accepted_answers(item: KeyedItem, limit: WordLimit, group: ItemGroup) -> Iterator[str]:
    forms = [form for answer in item.answer_key for form in expand_accepted_answer(answer)]
    for form in forms:
        if not mark_text_answer(form, item.answer_key, limit.max_word_count, limit.allows_number):
            yield f"The accepted answer {form!r} exceeds max_word_count {limit.max_word_count}."
    passage_text = " ".join(paragraph.text for paragraph in group.passage).casefold()
    if passage_text and not any(form.casefold() in passage_text for form in forms):
        yield "No accepted answer is in the passage."


def _check_options(item: KeyedItem, group: ItemGroup) -> Iterator[str]:
    texts = [option.text for option in item.options]
    # Word-stress options differ only in their capitals, so the comparison is case-sensitive.
    for text in sorted({text for text in texts if texts.count(text) > 1}):
        yield f"The option {text!r} is repeated."
    if item.question_type is QuestionType.MATCHING_INFORMATION and texts != [
        f"Paragraph {paragraph.label}" for paragraph in group.passage
    ]:
        yield "The options must be `Paragraph A`, `Paragraph B` and so on, one per paragraph."
    is_labelling = item.question_type in (
        QuestionType.MAP_LABELLING,
        QuestionType.DIAGRAM_LABELLING,
    )
    if is_labelling and texts != [f"Position {label}" for label in _list_marker_labels(group)]:
        yield "The options must be `Position A`, `Position B` and so on, one per drawing marker."


def _list_marker_labels(group: ItemGroup) -> list[str]:
    shapes = group.figure.drawing.shapes if group.figure and group.figure.drawing else ()
    return sorted(str(shape.label) for shape in shapes if shape.kind is ShapeKind.MARKER)


def _check_model_answer(item: ProductiveItem) -> Iterator[str]:
    for annotation in item.model_answer.annotations:
        if annotation.quote not in item.model_answer.text:
            yield f"The quote {annotation.quote!r} is not in the model answer."
        if annotation.criterion.skill is not item.skill:
            yield f"The annotation's criterion {annotation.criterion} belongs to another skill."
    word_count = count_words(item.model_answer.text)
    min_word_count = item.min_word_count or 0
    if item.speaking_time:
        min_word_count = item.speaking_time.speaking_seconds * MIN_SPOKEN_WORDS_PER_MINUTE // 60
    if word_count < min_word_count:
        yield f"The model answer has {word_count} words; expected at least {min_word_count}."
