import pytest

from bandstep.content.checks.integrity import check_integrity
from tests.content.banks import (
    SCRIPT,
    build_choice_item,
    build_course,
    build_lesson,
    build_listening_drill,
    build_reading_drill,
)

AUDIO_PROBLEM = (
    "drills/listening/bees.yaml: bees: "
    "The audio is missing or out of date. Run `flask content render-audio`."
)


@pytest.fixture(autouse=True)
def diagnostic_form(files):
    files.write_diagnostic()


def test_item_id_cannot_repeat_in_a_group(files):
    files.write_drill(build_reading_drill(build_choice_item(), build_choice_item()))

    assert files.run_check(check_integrity) == [
        "drills/reading/bees.yaml: bees.q1: The id is already used in drills/reading/bees.yaml."
    ]


def test_drill_cannot_take_the_id_of_a_form_group(files):
    files.write_drill(build_reading_drill(id="reading"))

    assert files.run_check(check_integrity) == [
        "drills/reading/reading.yaml: reading: "
        "The id is already used in forms/diagnostic/reading.yaml."
    ]


def test_lesson_drill_must_exist(files):
    files.write_document("lessons/bees.yaml", build_lesson(drill="wasps"))

    assert files.run_check(check_integrity) == [
        "lessons/bees.yaml: drill: No drill has the id 'wasps'."
    ]


def test_course_lesson_must_exist(files):
    files.write_document("courses/course.yaml", build_course("wasps"))

    assert files.run_check(check_integrity) == [
        "courses/course.yaml: lessons: No lesson has the id 'wasps'."
    ]


def test_script_needs_audio(files):
    files.write_drill(build_listening_drill())

    assert files.run_check(check_integrity) == [AUDIO_PROBLEM]


@pytest.mark.parametrize(
    "change",
    [
        {"lines": [{"speaker": "Clerk", "text": "Where?"}, SCRIPT["lines"][1]]},
        {"speakers": {"Clerk": "slt", "Caller": "awb"}},
    ],
)
def test_audio_is_out_of_date_after_a_script_change(files, change):
    files.write_audio("bees")
    files.write_drill(build_listening_drill(script=SCRIPT | change))

    assert files.run_check(check_integrity) == [AUDIO_PROBLEM]


@pytest.mark.parametrize("path", ["audio/bees.m4a", "audio/bees.json"])
def test_audio_is_out_of_date_after_one_of_its_files_is_overwritten(files, path):
    files.write_drill(build_listening_drill())
    files.write_audio("bees")
    files.write_bytes(path, b"other")

    assert files.run_check(check_integrity) == [AUDIO_PROBLEM]
