"""Builders of small question banks. Each default document passes the checks on its own file."""

import json
from dataclasses import asdict

import pytest
import yaml

from bandstep.content.bank import get_audio_path, get_section_path
from bandstep.content.errors import InvalidContentError
from bandstep.content.format.hashes import hash_bytes
from bandstep.content.format.items import AudioClip
from bandstep.content.format.scripts import Audio
from bandstep.content.parsing.scripts import ScriptFileSchema
from bandstep.content.reader import read_question_bank
from bandstep.scoring.criteria import Skill

PASSAGE = ["Hives hum. Dr Lee keeps bees on the roof. They thrive.", "word " * 350]
SCRIPT = {
    "part": 1,
    "speakers": {"Clerk": "rms", "Caller": "awb"},
    "lines": [
        {"speaker": "Clerk", "text": "Where are the hives?"},
        {"speaker": "Caller", "text": "We keep them on the roof."},
    ],
}


def merge_fields(defaults, overrides):
    """Return defaults with overrides applied. An override of None removes the field."""
    return {name: value for name, value in (defaults | overrides).items() if value is not None}


def build_choice_item(**overrides):
    defaults = {
        "id": "q1",
        "question_type": "single_choice",
        "difficulty_band": 6,
        "prompt": "Where are the bees?",
        "options": ["cellar", "roof", "garden"],
        "answer": "B",
        "error_type": "keyword_match",
        "evidence": "on the roof",
        "explanation": "They are on the roof.",
    }
    return merge_fields(defaults, overrides)


def build_gap_item(**overrides):
    defaults = build_choice_item(
        question_type="sentence_completion",
        prompt="The bees live on ___.",
        options=None,
        answer=None,
        accepted_answers=["(the) roof"],
        max_word_count=2,
    )
    return merge_fields(defaults, overrides)


def build_model_answer(quote="Cities", criterion="writing_lexical_resource"):
    annotation = {"quote": quote, "criterion": criterion, "comment": "A clear subject."}
    return {"text": "Cities need\n\nmore bees.", "annotations": [annotation]}


def build_essay_item(**overrides):
    defaults = {
        "id": "q1",
        "question_type": "writing_task_2",
        "prompt": "Do cities need bees?",
        "min_word_count": 4,
        "model_answer": build_model_answer(),
        "self_check": ["I gave my opinion."],
    }
    return merge_fields(defaults, overrides)


def build_recording_item(**overrides):
    defaults = build_essay_item(
        question_type="speaking_part_2",
        prompt="Describe a garden.",
        min_word_count=None,
        preparation_seconds=60,
        speaking_seconds=2,
        model_answer=build_model_answer(criterion="speaking_pronunciation"),
    )
    return merge_fields(defaults, overrides)


def build_reading_drill(*items, **overrides):
    defaults = {
        "id": "bees",
        "title": "Bees",
        "criterion": "reading_inference",
        "band": 6,
        "minutes": 10,
        "summary": "Find the bees.",
        "passage": PASSAGE,
        "items": list(items) or [build_choice_item()],
    }
    return merge_fields(defaults, overrides)


def build_listening_drill(*items, **overrides):
    defaults = {"criterion": "listening_paraphrase", "passage": None, "script": SCRIPT}
    return build_reading_drill(*items, **defaults | overrides)


def build_writing_drill(*items, **overrides):
    defaults = {"criterion": "writing_task_achievement", "passage": None}
    return build_reading_drill(*items, **defaults | overrides)


def build_form_group(group_id, *items, **overrides):
    defaults = {"id": group_id, "title": "Part", "time_limit_seconds": 300, "items": list(items)}
    return merge_fields(defaults, overrides)


def build_section_items(skill):
    return [
        build_choice_item(
            id=f"q{index}-{band}",
            criterion=criterion.value,
            difficulty_band=band,
            prompt=f"{criterion} {band}",
            evidence=None,
        )
        for index, criterion in enumerate(skill.criteria)
        for band in (4, 8)
    ]


def build_lesson(**overrides):
    defaults = {
        "id": "lesson-bees",
        "title": "About bees",
        "criterion": "reading_inference",
        "minutes": 5,
        "drill": "bees",
        "blocks": [{"kind": "tip", "text": "Look up."}, {"kind": "list", "items": ["One", "Two"]}],
    }
    return merge_fields(defaults, overrides)


def build_course(*lesson_ids):
    return {"id": "course", "title": "Reading", "skill": "R", "lessons": list(lesson_ids)}


class BankFiles:
    """Writes and reads the bank in a temporary directory."""

    def __init__(self, directory):
        self.directory = directory

    def write_bytes(self, path, data):
        (self.directory / path).parent.mkdir(parents=True, exist_ok=True)
        (self.directory / path).write_bytes(data)

    def write_document(self, path, document):
        self.write_bytes(path, yaml.safe_dump(document).encode())

    def write_drill(self, drill):
        skill_name = drill["criterion"].partition("_")[0]
        self.write_document(f"drills/{skill_name}/{drill['id']}.yaml", drill)

    def write_section(self, skill, *groups):
        self.write_document(get_section_path("diagnostic", skill), {"groups": list(groups)})

    def write_diagnostic(self):
        productive_groups = {
            Skill.WRITING: [build_form_group("essay", build_essay_item(prompt="Form essay"))],
            Skill.SPEAKING: [build_form_group("card", build_recording_item(prompt="Form card"))],
        }
        for skill in Skill:
            keyed_group = build_form_group(skill.name.lower(), *build_section_items(skill))
            self.write_section(skill, keyed_group, *productive_groups.get(skill, []))

    def write_audio(self, group_id, data=b"audio", duration_seconds=100):
        """Write data as the audio of SCRIPT."""
        audio = Audio(
            script_hash=ScriptFileSchema().load(SCRIPT).hash,
            file_hash=hash_bytes(data),
            byte_size=len(data),
            duration_seconds=duration_seconds,
            is_synthetic=True,
            clips=(AudioClip(0, 2), AudioClip(2.5, 6)),
        )
        audio_path = get_audio_path(self.directory, group_id)
        self.write_bytes(audio_path, data)
        self.write_bytes(audio_path.with_suffix(".json"), json.dumps(asdict(audio)).encode())

    def read_drill(self):
        (drill,) = read_question_bank(self.directory).drills.values()
        return drill

    def list_read_problems(self):
        with pytest.raises(InvalidContentError) as exception_info:
            read_question_bank(self.directory)
        return [str(problem) for problem in exception_info.value.problems]

    def run_check(self, check):
        return [str(problem) for problem in check(read_question_bank(self.directory))]
