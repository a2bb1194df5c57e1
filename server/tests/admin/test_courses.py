from uuid import UUID

import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import select

from bandstep.admin.lessons.markup import format_markup, parse_markup
from bandstep.admin.text import normalize_lines
from bandstep.content.loader import derive_starter_id
from bandstep.content.models import Course, Lesson
from bandstep.extensions import db
from dev.factories.courses import LESSON_ID, assign_task
from dev.factories.schools import create_class
from tests.support.classroom import update_record

STARTER_COURSE_ID = derive_starter_id("academic-writing")
LESSON_TEXT = """# Plan
Think first.

- Read
• Decide
Example: I agree.
Note: Clear.
Tip: Be brief."""


def read_record_id(response):
    return response.request.path.rpartition("/")[2]


@pytest.fixture
def school_class(school, student):
    return create_class(school, [student])


@pytest.fixture
def lesson_id(console):
    return read_record_id(
        console.submit("/admin/lessons/new", title="Planning", minutes=4, text=LESSON_TEXT)
    )


@pytest.fixture
def course_path(console, school_class, lesson_id):
    """A course of the student's class, with a starter lesson and then the school's own."""
    path = console.submit("/admin/courses/new", title="Exam week", skill="W").request.path
    console.submit(f"{path}/lessons/{LESSON_ID}/add")
    console.submit(f"{path}/lessons/{lesson_id}/add")
    console.submit(f"{path}/classes", class_id=school_class.id)
    return path


def test_student_sees_the_starter_course_of_their_class(console, school_class, student_client):
    console.submit(f"/admin/classes/{school_class.id}/courses", course_id=STARTER_COURSE_ID)

    assert [course["title"] for course in student_client.get("/courses").json] == [
        "Academic Writing"
    ]


def test_student_sees_the_lessons_in_their_new_order(
    console, course_path, lesson_id, student_client
):
    console.submit(f"{course_path}/lessons/{lesson_id}/move-up")

    assert student_client.get("/courses").json[0]["lessonIds"] == [lesson_id, str(LESSON_ID)]


def test_removed_lesson_leaves_the_course(console, course_path, lesson_id, student_client):
    console.submit(f"{course_path}/lessons/{LESSON_ID}/remove")

    assert student_client.get("/courses").json[0]["lessonIds"] == [lesson_id]


def test_deleted_course_leaves_the_app(console, course_path, student_client):
    console.submit(f"{course_path}/delete")

    assert student_client.get("/courses").json == []


def test_lesson_text_reaches_the_app_as_blocks(lesson_id, student_client):
    assert student_client.get(f"/lessons/{lesson_id}").json["blocks"] == [
        {"kind": "heading", "text": "Plan", "items": [], "note": None},
        {"kind": "paragraph", "text": "Think first.", "items": [], "note": None},
        {"kind": "list", "text": "", "items": ["Read", "Decide"], "note": None},
        {"kind": "example", "text": "I agree.", "items": [], "note": "Clear."},
        {"kind": "tip", "text": "Be brief.", "items": [], "note": None},
    ]


@given(st.lists(st.sampled_from(["#", "-", "Example:", "note:", "Tip:", " ", "a", "\n"])))
def test_saving_an_unedited_lesson_keeps_its_blocks(tokens):
    blocks = parse_markup(normalize_lines("".join(tokens)))

    assert parse_markup(format_markup(blocks)) == blocks


def test_invalid_lesson_keeps_its_text(console):
    response = console.submit("/admin/lessons/new", title="Plan", minutes="0", text="Think first.")

    assert "Enter a whole number from 1 to 120." in response.text
    assert "Think first." in response.text


def test_deleted_lesson_keeps_its_tasks(console, lesson_id, mentor, student, student_client):
    assign_task(mentor, [student], UUID(lesson_id))

    response = console.submit(f"/admin/lessons/{lesson_id}/delete")

    assert lesson_id not in response.text
    assert [task["title"] for task in student_client.get("/tasks").json] == ["Planning"]


@pytest.mark.parametrize(
    "path",
    [
        f"courses/{STARTER_COURSE_ID}/edit",
        f"courses/{STARTER_COURSE_ID}/delete",
        f"courses/{STARTER_COURSE_ID}/lessons/{LESSON_ID}/remove",
        f"lessons/{LESSON_ID}/edit",
        f"lessons/{LESSON_ID}/delete",
    ],
)
def test_starter_content_cannot_be_changed(console, path):
    assert console.submit(f"/admin/{path}", title="Ours", minutes=5, text="Ours").status_code == 404


def test_retired_lesson_is_neither_listed_nor_counted(console, course_path, lesson_id):
    update_record(db.session.get_one(Lesson, UUID(lesson_id)), is_retired=True)

    assert "Planning" not in console.read_page(course_path)
    assert "Exam week 1 lesson" in console.read_page("/admin/courses")


def test_retired_course_is_not_counted_for_its_class(console, course_path):
    course = db.session.scalars(select(Course).filter_by(title="Exam week")).one()
    update_record(course, is_retired=True)

    assert "Evening 1 No course" in console.read_page("/admin/classes")
