import pytest

from bandstep.scoring.criteria import Skill
from tests.content.banks import (
    SCRIPT,
    build_choice_item,
    build_form_group,
    build_lesson,
    build_listening_drill,
    build_reading_drill,
)

DRILL_PATH = "drills/reading/bees.yaml"
MULTIPLE_CHOICE = {"question_type": "multiple_choice", "options": list("vwxyz"), "answer": None}


@pytest.mark.parametrize(
    ("data", "expected"),
    [
        (
            b"id: a\ntitle: b: c",
            "line 2: Invalid YAML: mapping values are not allowed in this context.",
        ),
        (b"id: a\nid: b", "line 2: Invalid YAML: the key 'id' is repeated."),
        (b"title: \xff", "Not UTF-8 text at byte 7."),
        (b"", "The file must hold a mapping."),
    ],
)
def test_unreadable_file_is_reported(files, data, expected):
    files.write_bytes(DRILL_PATH, data)

    assert files.list_read_problems() == [f"{DRILL_PATH}: {expected}"]


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"explanation": None}, "explanation: Missing data for required field."),
        ({"hint": "Look up."}, "hint: Unknown field."),
        ({"prompt": " "}, "prompt: Length must be between 1 and 20000."),
        ({"difficulty_band": 6.2}, "difficulty_band: Must be a multiple of 0.5."),
        ({"options": ["a", {"b": "c"}, "d"]}, "options[2]: Not a valid string."),
        ({"answer": "D"}, "answer: 'D' is not one of: A, B, C."),
        (MULTIPLE_CHOICE | {"answers": ["A", "A"]}, "answers: 'A' is repeated."),
        (
            {"question_type": "yes_no_not_given", "options": None, "answer": "True"},
            "answer: 'True' is not one of: Yes, No, Not Given.",
        ),
        (
            {"question_type": "matching_headings", "options": None, "option_list": "headings"},
            "option_list: 'headings' is not in option_lists.",
        ),
        ({"evidence": "wasps"}, "evidence: 'wasps' must be in exactly one paragraph, but is in 0."),
        ({"evidence": "o"}, "evidence: 'o' must be in exactly one paragraph, but is in 2."),
    ],
)
def test_invalid_item_is_reported_with_its_id(files, overrides, expected):
    files.write_drill(build_reading_drill(build_choice_item(**overrides)))

    assert files.list_read_problems() == [f"{DRILL_PATH}: items[q1].{expected}"]


def test_unknown_question_type_lists_the_known_ones(files):
    files.write_drill(build_reading_drill(build_choice_item(question_type="riddle")))

    (problem,) = files.list_read_problems()

    assert "items[q1].question_type: Must be one of: single_choice, " in problem


@pytest.mark.parametrize(
    ("figure", "expected"),
    [
        (
            {"kind": "table", "columns": ["A", "B"], "rows": [["one"]]},
            "figure.rows: Each row needs one cell per column.",
        ),
        (
            {
                "kind": "bar",
                "unit": "%",
                "categories": ["A"],
                "series": [{"name": "B", "values": [1, 2]}],
            },
            "figure.series: Each series needs one value per category.",
        ),
        (
            {"kind": "process", "steps": ["Start", "{q9}"]},
            "figure: The blank {q9} names no item of this group.",
        ),
    ],
)
def test_invalid_figure_is_reported(files, figure, expected):
    files.write_drill(build_reading_drill(figure={"title": "Hives"} | figure))

    assert files.list_read_problems() == [f"{DRILL_PATH}: {expected}"]


def test_evidence_must_be_in_the_script(files):
    files.write_drill(build_listening_drill(build_choice_item(evidence="wasps")))

    assert files.list_read_problems() == [
        "drills/listening/bees.yaml: items[q1].evidence: "
        "'wasps' must be in exactly one line, but is in 0."
    ]


def test_speaker_needs_a_voice(files):
    files.write_drill(build_listening_drill(script=SCRIPT | {"speakers": {"Clerk": "rms"}}))

    assert files.list_read_problems() == [
        "drills/listening/bees.yaml: script.speakers: The speaker 'Caller' has no voice."
    ]


def test_file_cannot_name_its_own_audio(files):
    files.write_drill(build_listening_drill(audio="mine.mp3"))

    assert files.list_read_problems() == [
        "drills/listening/bees.yaml: audio: Unknown field. Use `flask content import-audio`."
    ]


def test_form_item_needs_a_criterion(files):
    files.write_diagnostic()
    files.write_section(Skill.READING, build_form_group("part", build_choice_item(evidence=None)))

    assert files.list_read_problems() == [
        "forms/diagnostic/reading.yaml: groups[part].items[q1].criterion: "
        "Required in an assessment form."
    ]


def test_form_needs_all_four_sections(files):
    files.write_diagnostic()
    (files.directory / "forms/diagnostic/writing.yaml").unlink()

    assert files.list_read_problems() == [
        "forms/diagnostic/writing.yaml: No such file or directory."
    ]


@pytest.mark.parametrize("path", ["drills/bees.yaml", "drills/reading/bees.yml"])
def test_misplaced_file_is_reported(files, path):
    files.write_document(path, build_reading_drill())

    assert files.list_read_problems() == [
        f"{path}: Not the path of a drill, form section, lesson or course."
    ]


def test_one_run_reports_every_invalid_file(files):
    files.write_drill(build_reading_drill(title=None))
    files.write_document("lessons/bees.yaml", build_lesson(id="Lesson 1"))

    assert files.list_read_problems() == [
        f"{DRILL_PATH}: title: Missing data for required field.",
        "lessons/bees.yaml: id: Must be lower-case words joined by hyphens.",
    ]
