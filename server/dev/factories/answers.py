"""Sample answers to item groups."""

from collections.abc import Iterable
from pathlib import Path
from uuid import uuid4

from bandstep.attempts.models import Recording
from bandstep.attempts.recordings import store_recording
from bandstep.content.format.items import KeyedItem
from bandstep.extensions import db
from bandstep.schools.models import User
from bandstep.scoring.marking import expand_accepted_answer

SAMPLE_DIRECTORY = Path(__file__).parents[1] / "samples"
SAMPLE_RECORDING_PATH = SAMPLE_DIRECTORY / "speaking-answer.m4a"
SAMPLE_ESSAY = (SAMPLE_DIRECTORY / "essay.txt").read_text(encoding="utf-8").strip()


def create_recording(student: User, path: Path = SAMPLE_RECORDING_PATH) -> Recording:
    """Upload the audio file at path, by default a synthetic voice's answer to a cue card."""
    with path.open("rb") as stream:
        recording = store_recording(student, uuid4(), stream)
    db.session.commit()
    return recording


def build_item_answers(
    items: Iterable[KeyedItem], correct_count: int | None = None
) -> dict[str, list[str]]:
    """Answer the easiest correct_count of items correctly, by default all, and the rest wrongly."""
    easiest_first = sorted(items, key=lambda item: item.difficulty_band)
    correct_items = easiest_first[:correct_count]
    return {
        item.id: _get_correct_values(item) if item in correct_items else _get_wrong_values(item)
        for item in easiest_first
    }


def _get_correct_values(item: KeyedItem) -> list[str]:
    if item.options:
        return list(item.answer_key)
    return [min(expand_accepted_answer(item.answer_key[0]), key=len)]


def _get_wrong_values(item: KeyedItem) -> list[str]:
    if not item.options:
        return ["unsure"]
    letters = [option.letter for option in item.options if option.letter not in item.answer_key]
    return letters[: item.answer_count]
