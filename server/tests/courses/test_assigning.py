from uuid import uuid4

import pytest

from bandstep.content.loader import derive_starter_id
from dev.factories.attempts import ESSAY_DRILL_ID, KEYED_DRILL_ID, complete_drill
from dev.factories.courses import LESSON_ID, assign_task
from dev.factories.schools import create_class, create_mentor, create_school, create_student
from tests.support.classroom import (
    build_task_body,
    create_school_course,
    create_school_lesson,
    list_done_flags,
    put_task,
)
from tests.support.clients import create_client
from tests.support.concurrency import run_concurrently
from tests.support.learning import get_error


@pytest.fixture
def unpaired_student(school):
    return create_student(school, "Yui Sato")


def test_student_sees_nothing_of_the_other_assignees(mentor, student, classmate, student_client):
    assign_task(mentor, [student, classmate])
    complete_drill(classmate, KEYED_DRILL_ID)

    (task,) = student_client.get("/tasks").json

    assert (task["assigneeIds"], task["doneBy"]) == ([str(student.id)], {})


def test_lesson_task_names_a_course_that_its_school_can_see(student, mentor_client):
    create_school_course(create_school(), [LESSON_ID])

    task = put_task(mentor_client, [student], drillId=None, lessonId=str(LESSON_ID)).json

    assert task["courseId"] == str(derive_starter_id("academic-writing"))


def test_class_task_goes_only_to_enabled_mentees_in_the_class(
    school, mentor, student, classmate, unpaired_student, mentor_client
):
    disabled_student = create_student(school, "Wei Chen", mentor=mentor, is_disabled=True)
    school_class = create_class(school, [student, unpaired_student, disabled_student])

    task = put_task(mentor_client, [student], assigneeIds=None, classId=str(school_class.id)).json

    assert (task["className"], task["assigneeIds"]) == ("Evening", [str(student.id)])


def test_mentors_classes_name_only_their_mentees(school, student, unpaired_student, mentor_client):
    create_class(school, [student, unpaired_student])
    create_class(school, [unpaired_student], "Morning")

    (school_class,) = mentor_client.get("/classes").json

    assert (school_class["name"], school_class["menteeIds"]) == ("Evening", [str(student.id)])


def test_class_without_a_mentee_is_refused(school, student, unpaired_student, mentor_client):
    class_id = str(create_class(school, [unpaired_student]).id)

    response = put_task(mentor_client, [student], assigneeIds=None, classId=class_id)

    assert get_error(response) == (422, "not_mentee")


def test_assignee_who_is_not_a_mentee_is_refused(student, unpaired_student, mentor_client):
    assert get_error(put_task(mentor_client, [student, unpaired_student])) == (422, "not_mentee")


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"drillId": None}, "drillId"),
        ({"lessonId": str(LESSON_ID)}, "drillId"),
        ({"assigneeIds": None}, "assigneeIds"),
        ({"assigneeIds": []}, "assigneeIds"),
        ({"classId": str(uuid4())}, "assigneeIds"),
        ({"dueDate": "2020-01-01"}, "dueDate"),
        ({"dueDate": "9999-12-31"}, "dueDate"),
    ],
)
def test_invalid_task_is_refused_by_field(student, mentor_client, fields, expected_field):
    response = put_task(mentor_client, [student], **fields)

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [expected_field])


def test_unknown_drill_is_refused(student, mentor_client):
    assert put_task(mentor_client, [student], drillId="no-such-drill").status_code == 404


def test_another_schools_lesson_is_refused(student, mentor_client):
    lesson_id = str(create_school_lesson(create_school()).id)

    assert put_task(mentor_client, [student], drillId=None, lessonId=lesson_id).status_code == 404


def test_student_cannot_assign(student, student_client):
    assert get_error(put_task(student_client, [student])) == (403, "wrong_role")


def test_concurrent_repeats_create_one_task(student, mentor_client, student_client):
    path, body = f"/tasks/{uuid4()}", build_task_body([student])

    responses = run_concurrently(lambda: mentor_client.put(path, json=body))

    assert [response.status_code for response in responses] == [200, 200, 200, 200]
    assert list_done_flags(student_client) == [False]


def test_adding_an_assignee_keeps_completions_and_ignores_their_earlier_work(
    mentor, student, classmate, mentor_client
):
    task = assign_task(mentor, [student])
    complete_drill(student, KEYED_DRILL_ID)
    complete_drill(classmate, KEYED_DRILL_ID)

    response = put_task(mentor_client, [student, classmate], task.id)

    assert list(response.json["doneBy"]) == [str(student.id)]


def test_removed_assignee_loses_the_task(mentor, student, classmate, mentor_client, student_client):
    task = assign_task(mentor, [student, classmate])

    put_task(mentor_client, [classmate], task.id)

    assert student_client.get("/tasks").json == []


def test_changing_the_drill_reopens_the_task(mentor, student, mentor_client):
    task = assign_task(mentor, [student], KEYED_DRILL_ID)
    complete_drill(student, KEYED_DRILL_ID)
    complete_drill(student, ESSAY_DRILL_ID)

    changed_task = put_task(mentor_client, [student], task.id, drillId=ESSAY_DRILL_ID).json

    assert changed_task["title"] == "State and keep a clear opinion"
    assert changed_task["doneBy"] == {}


def test_overdue_task_can_be_changed_without_moving_its_date(
    mentor, student, classmate, mentor_client
):
    task = assign_task(mentor, [student], due_in_days=-3)

    response = put_task(mentor_client, [classmate], task.id, dueDate=task.due_date.isoformat())

    assert response.json["assigneeIds"] == [str(classmate.id)]


def test_withdrawing_removes_the_task_and_keeps_its_attempt(
    mentor, student, mentor_client, student_client
):
    task = assign_task(mentor, [student])
    complete_drill(student, KEYED_DRILL_ID)

    mentor_client.delete(f"/tasks/{task.id}")

    assert student_client.get("/tasks").json == []
    assert len(student_client.get("/attempts").json["items"]) == 1


def test_another_mentor_cannot_read_change_or_withdraw_a_task(school, mentor, student):
    task = assign_task(mentor, [student])
    other_mentor = create_mentor(school, "Tom Reed")
    other_mentee = create_student(school, "Wei Chen", mentor=other_mentor)
    client = create_client(other_mentor)

    assert client.get(f"/tasks/{task.id}").status_code == 404
    assert put_task(client, [other_mentee], task.id).status_code == 404
    assert client.delete(f"/tasks/{task.id}").status_code == 404


def test_assigned_tasks_are_paged_newest_first_with_counts(
    mentor, student, classmate, mentor_client
):
    assign_task(mentor, [student, classmate], KEYED_DRILL_ID)
    assign_task(mentor, [student], ESSAY_DRILL_ID)
    complete_drill(student, KEYED_DRILL_ID)

    first_page = mentor_client.get("/assigned-tasks?limit=1").json
    query = {"cursor": first_page["nextCursor"]}
    (task,) = mentor_client.get("/assigned-tasks", query_string=query).json["items"]

    assert [entry["drillId"] for entry in first_page["items"]] == [ESSAY_DRILL_ID]
    assert (task["drillId"], task["doneCount"], task["assigneeCount"]) == (KEYED_DRILL_ID, 1, 2)
