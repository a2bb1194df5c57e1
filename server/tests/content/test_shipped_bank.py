from collections import Counter

import pytest

from bandstep.content.format.enums import QuestionType
from bandstep.content.format.figures import FigureKind
from bandstep.content.reader import read_question_bank
from bandstep.content.schemas import ItemGroupSchema
from bandstep.content.service import get_content
from bandstep.scoring.criteria import Skill


@pytest.fixture(scope="module")
def bank():
    return read_question_bank()


@pytest.fixture(scope="module")
def groups(bank):
    return [group for _path, group in bank.iterate_groups()]


def count_drills_by_item_count(bank, criterion):
    drills = [drill for drill in bank.drills.values() if drill.criterion is criterion]
    return Counter(len(drill.group.keyed_items) for drill in drills)


def test_bank_passes_every_check_and_has_the_documented_counts(app):
    output_lines = app.test_cli_runner().invoke(args=["content", "check"]).output.splitlines()

    assert output_lines[11:] == ["No problems found."]
    assert output_lines[:10] == [
        "Items        Listening    Reading      Writing      Speaking     All",
        "diagnostic   20           20           12 + 1       12 + 1       64 + 2",
        "remeasure-1  16           16           8 + 1        8 + 1        48 + 2",
        "remeasure-2  16           16           8 + 1        8 + 1        48 + 2",
        "remeasure-3  16           16           8 + 1        8 + 1        48 + 2",
        "remeasure-4  16           16           8 + 1        8 + 1        48 + 2",
        "drills       192          192          160 + 16     160 + 16     704 + 32",
        "all          276          276          204 + 21     204 + 21     960 + 42",
        "Each cell counts keyed + productive items.",
        "Drills: 112. Lessons: 16. Courses: 4.",
    ]


@pytest.mark.parametrize("criterion", Skill.LISTENING.criteria + Skill.READING.criteria)
def test_receptive_criterion_has_six_drills_of_eight_items(bank, criterion):
    assert count_drills_by_item_count(bank, criterion) == {8: 6}


@pytest.mark.parametrize("criterion", Skill.WRITING.criteria + Skill.SPEAKING.criteria)
def test_productive_criterion_has_four_keyed_and_four_productive_drills(bank, criterion):
    assert count_drills_by_item_count(bank, criterion) == {10: 4, 0: 4}


def test_each_course_has_one_lesson_per_criterion_of_its_skill(bank):
    criteria_by_slug = {lesson.slug: lesson.criterion for lesson in bank.lessons.values()}

    assert {
        course.skill: tuple(criteria_by_slug[slug] for slug in course.lesson_slugs)
        for course in bank.courses.values()
    } == {skill: skill.criteria for skill in Skill}


def test_every_question_type_is_used(groups):
    assert {item.question_type for group in groups for item in group.items} == set(QuestionType)


def test_every_figure_kind_is_used(groups):
    assert {group.figure.kind for group in groups if group.figure} == set(FigureKind)


def test_scripts_cover_all_four_listening_parts(groups):
    assert {group.script.part for group in groups if group.script} == {1, 2, 3, 4}


def test_every_group_matches_the_public_schema(groups):
    schema = ItemGroupSchema(many=True)

    assert schema.validate(schema.dump(groups)) == {}


def test_stored_versions_equal_their_files(app, bank):
    contents = [*bank.forms, *bank.drills.values()]

    assert [get_content(content.version_id) for content in contents] == contents
