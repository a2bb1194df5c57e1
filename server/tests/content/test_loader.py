"""These tests never commit, so the shipped bank is current again after each."""

import pytest
from sqlalchemy import select

from bandstep.content.errors import InvalidContentError
from bandstep.content.format.lessons import LessonBlock
from bandstep.content.loader import derive_starter_id, load_content, store_question_bank
from bandstep.content.models import AssessmentForm, Course, Drill, Lesson
from bandstep.content.reader import read_question_bank
from bandstep.content.service import (
    get_content,
    get_drill_content,
    get_form_content,
    set_course_lessons,
)
from bandstep.errors import NotFoundError
from bandstep.extensions import db
from bandstep.scoring.criteria import Skill
from bandstep.storage import get_content_audio_directory
from tests.content.banks import (
    build_choice_item,
    build_course,
    build_form_group,
    build_gap_item,
    build_lesson,
    build_listening_drill,
    build_reading_drill,
    build_section_items,
)
from tests.support.queries import count_queries


@pytest.fixture(autouse=True)
def diagnostic_form(app, files):
    get_content.cache_clear()
    files.write_diagnostic()


def load_drill(files, drill):
    files.write_drill(drill)
    load_content(files.directory)
    return db.session.get_one(Drill, drill["id"])


def test_catalogue_entry_describes_the_drill(files):
    items = [build_choice_item(), build_gap_item(id="q2"), build_gap_item(id="q3")]

    drill = load_drill(files, build_reading_drill(*items))

    assert (drill.title, drill.skill, drill.band, drill.item_count) == ("Bees", "R", 6, 3)
    assert (drill.question_type, drill.is_productive) == ("sentence_completion", False)


def test_download_size_includes_the_audio(files):
    files.write_audio("bees", data=bytes(50_000))

    assert 50_000 < load_drill(files, build_listening_drill()).download_byte_size < 52_000


def test_second_load_adds_no_version(files):
    bank = read_question_bank(files.directory)

    assert [store_question_bank(bank), store_question_bank(bank)] == [1, 0]


def test_edited_drill_keeps_its_earlier_version(files):
    old_id = load_drill(files, build_reading_drill(build_choice_item(answer="A"))).version_id
    new_id = load_drill(files, build_reading_drill(build_choice_item(answer="C"))).version_id

    assert get_drill_content(old_id).items_by_id["bees.q1"].answer_key == ("A",)
    assert get_drill_content(new_id).items_by_id["bees.q1"].answer_key == ("C",)


def test_edited_form_keeps_its_earlier_version(files):
    load_content(files.directory)
    form = db.session.get_one(AssessmentForm, "diagnostic")
    old_id = form.version_id

    files.write_section(Skill.READING, build_form_group("new", *build_section_items(Skill.READING)))
    load_content(files.directory)

    assert get_form_content(old_id).sections[Skill.READING].groups[0].id == "reading"
    assert get_form_content(form.version_id).sections[Skill.READING].groups[0].id == "new"


def test_replaced_audio_stays_available_to_the_earlier_version(files):
    files.write_audio("bees", data=b"first")
    old_id = load_drill(files, build_listening_drill()).version_id

    files.write_audio("bees", data=b"second")
    new_id = load_drill(files, build_listening_drill()).version_id

    directory = get_content_audio_directory()
    assert (directory / get_drill_content(old_id).group.audio.file_name).read_bytes() == b"first"
    assert (directory / get_drill_content(new_id).group.audio.file_name).read_bytes() == b"second"


def test_removed_drill_is_retired_and_still_readable(files):
    drill = load_drill(files, build_reading_drill())

    (files.directory / "drills/reading/bees.yaml").unlink()
    load_content(files.directory)

    assert drill.is_retired
    assert get_drill_content(drill.version_id).group.title == "Bees"


def test_restored_drill_is_no_longer_retired(files):
    load_drill(files, build_reading_drill())
    (files.directory / "drills/reading/bees.yaml").unlink()
    load_content(files.directory)

    assert not load_drill(files, build_reading_drill()).is_retired


def test_empty_directory_is_refused_and_retires_nothing(tmp_path):
    with pytest.raises(InvalidContentError, match="The diagnostic form is missing"):
        load_content(tmp_path / "empty")

    assert db.session.scalars(select(Drill.id).where(Drill.is_retired)).all() == []


def test_edited_lesson_keeps_its_id(files):
    files.write_document("lessons/bees.yaml", build_lesson(blocks=[{"kind": "tip", "text": "Old"}]))
    load_drill(files, build_reading_drill())
    lesson_id = db.session.scalar(select(Lesson.id).where(Lesson.slug == "lesson-bees"))

    files.write_document("lessons/bees.yaml", build_lesson())
    load_content(files.directory)

    assert db.session.get_one(Lesson, lesson_id).blocks == [
        LessonBlock("tip", "Look up."),
        LessonBlock("list", items=("One", "Two")),
    ]


def test_reordered_course_lists_its_lessons_in_the_new_order(files):
    files.write_document("lessons/one.yaml", build_lesson(id="one"))
    files.write_document("lessons/two.yaml", build_lesson(id="two"))
    files.write_document("courses/course.yaml", build_course("one", "two"))
    load_drill(files, build_reading_drill())

    files.write_document("courses/course.yaml", build_course("two", "one"))
    load_content(files.directory)

    course = db.session.get_one(Course, derive_starter_id("course"))
    assert [lesson.slug for lesson in course.lessons] == ["two", "one"]


def test_load_leaves_a_school_lesson_and_course_unchanged(files, school):
    lesson = Lesson(school_id=school.id, title="Ours", minutes=5, blocks=[])
    course = Course(school_id=school.id, title="Evening class")
    db.session.add_all([lesson, course])
    db.session.flush()
    set_course_lessons(course, [lesson.id])

    load_content(files.directory)

    assert (lesson.is_retired, course.is_retired, course.lessons) == (False, False, [lesson])


def test_only_the_first_read_of_a_version_runs_a_query(files):
    version_id = load_drill(files, build_reading_drill()).version_id

    assert [count_queries(lambda: get_drill_content(version_id)) for _ in range(2)] == [1, 0]


def test_unknown_version_is_not_found():
    with pytest.raises(NotFoundError):
        get_content("0" * 32)


def test_form_version_cannot_be_read_as_a_drill():
    with pytest.raises(NotFoundError):
        get_drill_content(db.session.get_one(AssessmentForm, "diagnostic").version_id)


def test_drill_version_cannot_be_read_as_a_form(files):
    version_id = load_drill(files, build_reading_drill()).version_id

    with pytest.raises(NotFoundError):
        get_form_content(version_id)
