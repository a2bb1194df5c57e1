"""Rules for one item group."""

import re
from collections.abc import Iterable, Iterator

from bandstep.content.bank import QuestionBank
from bandstep.content.checks.items import check_item
from bandstep.content.errors import Problem
from bandstep.content.format.groups import ItemGroup
from bandstep.content.format.items import Item
from bandstep.scoring.criteria import Skill
from bandstep.scoring.words import count_words

MAX_TITLE_LENGTH = 40
MIN_PASSAGE_WORD_COUNT = 350
MAX_PASSAGE_WORD_COUNT = 700
MIN_AUDIO_SECONDS = 90
MAX_AUDIO_SECONDS = 180
# Digits, symbols and spelled letters (H-A-R-D), which the synthetic voices misread.
UNSPEAKABLE_PATTERN = re.compile(r"\d+|[£$€%&@]|\b[A-Z](?:-[A-Z])+\b")


def check_groups(bank: QuestionBank) -> Iterator[Problem]:
    """Yield the problems of every group and of every item."""
    for path, group in bank.iterate_groups():
        for check in (_check_structure, _check_passage, _check_script, _check_audio_duration):
            yield from (Problem(path, group.id, cause) for cause in check(group))
        for item in group.items:
            yield from (Problem(path, item.id, cause) for cause in check_item(item, group))


def check_item_skills(path: str, items: Iterable[Item], skill: Skill) -> Iterator[Problem]:
    """Yield each of items that does not belong to skill."""
    for item in items:
        if item.skill is not skill:
            yield Problem(path, item.id, f"The item belongs to {item.skill.display_name}.")


def _check_structure(group: ItemGroup) -> Iterator[str]:
    if len(group.title) > MAX_TITLE_LENGTH:
        yield f"The title has {len(group.title)} characters; expected at most {MAX_TITLE_LENGTH}."
    if group.productive_item and len(group.items) > 1:
        yield "A productive item must be alone in its group."


def _check_passage(group: ItemGroup) -> Iterator[str]:
    if group.skill is not Skill.READING:
        return
    word_count = sum(count_words(paragraph.text) for paragraph in group.passage)
    if not MIN_PASSAGE_WORD_COUNT <= word_count <= MAX_PASSAGE_WORD_COUNT:
        yield (
            f"The passage has {word_count} words; "
            f"expected {MIN_PASSAGE_WORD_COUNT} to {MAX_PASSAGE_WORD_COUNT}."
        )


def _check_script(group: ItemGroup) -> Iterator[str]:
    if group.skill is Skill.LISTENING and not group.script:
        yield "A Listening group needs a script."
    for number, line in enumerate(group.script.lines if group.script else (), start=1):
        if match := UNSPEAKABLE_PATTERN.search(line.spoken_text):
            yield f"Line {number} needs a `spoken` text that writes {match[0]!r} in words."


def _check_audio_duration(group: ItemGroup) -> Iterator[str]:
    if not group.audio:
        return
    seconds = group.audio.duration_seconds
    if not MIN_AUDIO_SECONDS <= seconds <= MAX_AUDIO_SECONDS:
        yield f"The audio lasts {seconds} s; expected {MIN_AUDIO_SECONDS} to {MAX_AUDIO_SECONDS}."
    if group.time_limit_seconds and group.time_limit_seconds <= seconds:
        yield f"time_limit_seconds is {group.time_limit_seconds}, but the audio lasts {seconds} s."
