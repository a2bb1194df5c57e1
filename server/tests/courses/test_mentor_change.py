"""A task of two mentees, after student has been paired with a new mentor."""

import pytest
from sqlalchemy import delete

from bandstep.extensions import db
from bandstep.schools.models import User
from dev.factories.attempts import ESSAY_DRILL_ID, KEYED_DRILL_ID, complete_drill
from dev.factories.courses import assign_task
from dev.factories.schools import create_mentor
from tests.support.classroom import put_task, update_record
from tests.support.clients import create_client


@pytest.fixture
def new_mentor(school):
    return create_mentor(school, "Tom Reed")


@pytest.fixture(autouse=True)
def task(mentor, new_mentor, student, classmate):
    task = assign_task(mentor, [student, classmate], KEYED_DRILL_ID)
    update_record(student, mentor=new_mentor)
    return task


def list_drill_ids(student):
    return [task["drillId"] for task in create_client(student).get("/tasks").json]


def test_former_mentor_sees_nothing_of_the_student(task, student, classmate, mentor_client):
    complete_drill(student, KEYED_DRILL_ID)

    detail = mentor_client.get(f"/tasks/{task.id}").json
    (summary,) = mentor_client.get("/assigned-tasks").json["items"]

    assert (detail["assigneeIds"], detail["doneBy"]) == ([str(classmate.id)], {})
    assert (summary["assigneeCount"], summary["doneCount"]) == (1, 0)
    assert mentor_client.get(f"/tasks?studentId={student.id}").status_code == 404


def test_task_without_a_current_mentee_is_hidden_from_its_author(task, classmate, mentor_client):
    update_record(classmate, mentor=None)

    assert mentor_client.get("/assigned-tasks").json["items"] == []
    assert mentor_client.get(f"/tasks/{task.id}").status_code == 404


def test_former_mentors_withdrawal_does_not_reach_the_student(
    task, student, classmate, mentor_client
):
    mentor_client.delete(f"/tasks/{task.id}")

    assert (list_drill_ids(student), list_drill_ids(classmate)) == ([KEYED_DRILL_ID], [])


def test_former_mentors_change_does_not_reach_the_student(task, student, classmate, mentor_client):
    put_task(mentor_client, [classmate], task.id, drillId=ESSAY_DRILL_ID)

    assert list_drill_ids(student) == [KEYED_DRILL_ID]
    assert list_drill_ids(classmate) == [ESSAY_DRILL_ID]


def test_new_mentor_sees_only_their_mentee_in_the_task(task, student, new_mentor):
    detail = create_client(new_mentor).get(f"/tasks/{task.id}").json

    assert detail["assigneeIds"] == [str(student.id)]


def test_new_mentor_withdraws_the_task_from_their_mentee_only(task, student, classmate, new_mentor):
    create_client(new_mentor).delete(f"/tasks/{task.id}")

    assert (list_drill_ids(student), list_drill_ids(classmate)) == ([], [KEYED_DRILL_ID])


def test_student_keeps_the_task_when_its_author_is_deleted(mentor, student):
    db.session.execute(delete(User).where(User.id == mentor.id))
    db.session.commit()

    assert list_drill_ids(student) == [KEYED_DRILL_ID]
