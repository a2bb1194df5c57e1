import pytest

from bandstep.content.checks.balance import check_option_balance
from bandstep.content.checks.drills import check_band_coverage, check_drill_files
from bandstep.content.checks.forms import check_form_reuse, check_form_sections
from bandstep.scoring.criteria import Skill
from tests.content.banks import (
    SCRIPT,
    build_choice_item,
    build_essay_item,
    build_form_group,
    build_reading_drill,
    build_section_items,
    build_writing_drill,
)


def check_section(files, skill, items):
    files.write_diagnostic()
    files.write_section(skill, build_form_group("part", *items))
    return files.run_check(check_form_sections)


def check_balance(files, options_and_answers):
    items = [
        build_choice_item(id=f"q{index}", options=list(options), answer=answer)
        for index, (options, answer) in enumerate(options_and_answers)
    ]
    files.write_drill(build_reading_drill(*items))
    return files.run_check(check_option_balance)


def test_section_needs_equally_many_items_per_criterion(files):
    items = build_section_items(Skill.READING)
    extra_item = build_choice_item(criterion="reading_inference", evidence=None)

    assert check_section(files, Skill.READING, [*items, extra_item]) == [
        "forms/diagnostic/reading.yaml: The criteria have [2, 2, 2, 3] items; "
        "expected equally many."
    ]


def test_section_difficulty_must_run_from_4_to_8(files):
    items = build_section_items(Skill.READING)
    items[0]["difficulty_band"] = 5.5

    assert check_section(files, Skill.READING, items) == [
        "forms/diagnostic/reading.yaml: reading_main_ideas: "
        "difficulty_band runs from 5.5 to 8; expected 4 to 8."
    ]


def test_section_cannot_hold_an_item_of_another_skill(files):
    items = build_section_items(Skill.READING)
    extra_item = build_choice_item(criterion="listening_paraphrase", evidence=None)

    assert check_section(files, Skill.READING, [*items, extra_item]) == [
        "forms/diagnostic/reading.yaml: part.q1: The item belongs to Listening."
    ]


def test_writing_section_needs_a_productive_item(files):
    assert check_section(files, Skill.WRITING, build_section_items(Skill.WRITING)) == [
        "forms/diagnostic/writing.yaml: The section has 0 productive items; expected 1."
    ]


@pytest.mark.parametrize(
    ("item", "form_group_id"),
    [
        (build_essay_item(prompt="Form essay"), "essay"),
        (build_choice_item(prompt="writing_task_achievement 4", evidence=None), "writing"),
    ],
)
def test_drill_cannot_repeat_a_form_item(files, item, form_group_id):
    files.write_diagnostic()
    files.write_drill(build_writing_drill(item))

    assert files.run_check(check_form_reuse) == [
        f"drills/writing/bees.yaml: bees.q1: Repeats the form group {form_group_id}."
    ]


@pytest.mark.parametrize(
    ("material", "location"),
    [({"passage": ["Bees on the roof."]}, "paragraph A"), ({"script": SCRIPT}, "script")],
)
def test_drill_cannot_repeat_a_form_passage_or_script(files, material, location):
    item = build_choice_item(criterion="reading_inference")
    files.write_diagnostic()
    files.write_section(Skill.READING, build_form_group("part", item, **material))
    files.write_drill(build_reading_drill(**material))

    assert files.run_check(check_form_reuse) == [
        f"drills/reading/bees.yaml: bees {location}: Repeats the form group part."
    ]


def test_drill_path_must_match_its_skill_and_id(files):
    files.write_document("drills/writing/copy.yaml", build_reading_drill())

    assert files.run_check(check_drill_files) == [
        "drills/writing/copy.yaml: bees: The file's path must be drills/reading/bees.yaml."
    ]


def test_drill_cannot_hold_an_item_of_another_skill(files):
    files.write_drill(build_reading_drill(build_essay_item()))

    assert files.run_check(check_drill_files) == [
        "drills/reading/bees.yaml: bees.q1: The item belongs to Writing."
    ]


def test_criterion_drills_must_cover_bands_5_to_8(files):
    for index, band in enumerate([5.5, 6, 8]):
        files.write_drill(build_reading_drill(id=f"bees-{index}", band=band))

    problems = files.run_check(check_band_coverage)

    assert [problem for problem in problems if "reading_inference" in problem] == [
        "drills/reading: reading_inference: No drill has band 7."
    ]


def test_position_10_points_above_chance_passes(files):
    answers = "A" * 13 + "B" * 9 + "C" * 8

    assert check_balance(files, [("xyz", answer) for answer in answers]) == []


def test_position_over_10_points_above_chance_is_reported(files):
    answers = "A" * 14 + "B" * 8 + "C" * 8

    assert check_balance(files, [("xyz", answer) for answer in answers]) == [
        "all files: single_choice items: "
        "Option A is right 13.3 points above chance in 30 items; expected at most 10."
    ]


def test_option_length_that_predicts_the_answer_is_reported(files):
    items = [(["long", "y", "z"], "A"), (["x", "long", "z"], "B"), (["x", "y", "long"], "C")]

    assert check_balance(files, items * 10) == [
        "all files: single_choice items: "
        "The longest option is right 66.7 points above chance in 30 items; expected at most 10.",
        "all files: single_choice items: "
        "The shortest option is right 33.3 points below chance in 30 items; expected at most 10.",
    ]


def test_balance_ignores_a_sample_under_30_items(files):
    assert check_balance(files, [("xyz", "A")] * 29) == []
