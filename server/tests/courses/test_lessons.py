from uuid import uuid4

import pytest

from bandstep.courses.classes import set_class_courses, set_course_classes
from bandstep.extensions import db
from dev.factories.courses import LESSON_ID, assign_courses, complete_lesson
from dev.factories.schools import create_class, create_school, create_student
from tests.support.classroom import create_school_course, create_school_lesson


@pytest.fixture
def school_class(school, student):
    return create_class(school, [student])


def list_course_titles(client):
    return [course["title"] for course in client.get("/courses").json]


def test_student_sees_only_the_courses_of_their_classes(school, school_class, student_client):
    assign_courses(school_class, ["academic-writing"])
    assign_courses(create_class(school, [], "Morning"), ["academic-reading"])

    assert list_course_titles(student_client) == ["Academic Writing"]


def test_course_of_two_classes_is_listed_once(school, school_class, student, student_client):
    assign_courses(school_class, ["academic-writing"])
    assign_courses(create_class(school, [student], "Morning"), ["academic-writing"])

    (course,) = student_client.get("/courses").json

    assert (course["className"], len(course["lessonIds"])) == ("Evening", 4)


def test_course_marks_only_the_students_own_finished_lessons(
    school, school_class, student, student_client
):
    assign_courses(school_class, ["academic-writing"])
    lesson_ids = student_client.get("/courses").json[0]["lessonIds"]
    complete_lesson(create_student(school, "Jiho Park"), LESSON_ID)

    student_client.put(f"/lessons/{lesson_ids[2]}/completions/{uuid4()}")

    lessons = student_client.get("/courses").json[0]["lessons"]
    assert [lesson["isDone"] for lesson in lessons] == [False, False, True, False]


def test_course_omits_a_retired_lesson(school, school_class, student_client):
    retired_lesson = create_school_lesson(school, is_retired=True)
    course = create_school_course(school, [retired_lesson.id, LESSON_ID])
    set_class_courses(school_class, [course.id])
    db.session.commit()

    assert student_client.get("/courses").json[0]["lessonIds"] == [str(LESSON_ID)]


def test_setting_class_courses_replaces_the_earlier_ones(school_class, student_client):
    assign_courses(school_class, ["academic-writing"])

    assign_courses(school_class, ["academic-reading"])

    assert list_course_titles(student_client) == ["Academic Reading"]


def test_class_cannot_get_another_schools_course(school_class, student_client):
    set_class_courses(school_class, [create_school_course(create_school(), [LESSON_ID]).id])
    db.session.commit()

    assert list_course_titles(student_client) == []


def test_setting_course_classes_keeps_their_other_courses(school, school_class, student_client):
    assign_courses(school_class, ["academic-writing"])

    set_course_classes(create_school_course(school, [LESSON_ID]), school.id, [school_class.id])
    db.session.commit()

    assert list_course_titles(student_client) == ["Academic Writing", "Exam week"]


def test_student_reads_their_schools_lesson(school, student_client):
    lesson = student_client.get(f"/lessons/{create_school_lesson(school).id}").json

    assert lesson["blocks"] == [
        {"kind": "paragraph", "text": "Bring your passport.", "items": [], "note": None}
    ]


def test_mentor_previews_a_lesson_with_its_drill(mentor_client):
    lesson = mentor_client.get(f"/lessons/{LESSON_ID}").json

    assert lesson["drill"]["criterion"] == "writing_task_achievement"


def test_another_schools_lesson_cannot_be_read_or_finished(student_client):
    path = f"/lessons/{create_school_lesson(create_school()).id}"

    assert student_client.get(path).status_code == 404
    assert student_client.put(f"{path}/completions/{uuid4()}").status_code == 404


def test_assignable_lessons_omit_retired_ones_and_other_schools(school, mentor_client):
    own_lesson = create_school_lesson(school)
    create_school_lesson(school, is_retired=True)
    create_school_lesson(create_school())

    lessons = mentor_client.get("/lessons").json

    assert [entry["id"] for entry in lessons if entry["title"] == "Test day"] == [
        str(own_lesson.id)
    ]
