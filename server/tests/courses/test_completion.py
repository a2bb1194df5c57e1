from uuid import uuid4

import pytest

from bandstep.scoring.criteria import BandSource
from dev.factories.attempts import (
    ESSAY_DRILL_ID,
    KEYED_DRILL_ID,
    complete_drill,
    rate_attempt,
    submit_essay,
)
from dev.factories.courses import LESSON_ID, assign_task, complete_lesson
from tests.support.classroom import list_done_flags


def list_queue_reasons(client):
    return [item["reason"] for item in client.get("/review-queue").json["items"]]


@pytest.mark.parametrize("drill_id", [KEYED_DRILL_ID, ESSAY_DRILL_ID])
def test_submitting_the_drill_completes_the_task(mentor, student, student_client, drill_id):
    assign_task(mentor, [student], drill_id)

    complete_drill(student, drill_id)

    assert list_done_flags(student_client) == [True]


def test_another_drill_does_not_complete_the_task(mentor, student, student_client):
    assign_task(mentor, [student], ESSAY_DRILL_ID)

    complete_drill(student, KEYED_DRILL_ID)

    assert list_done_flags(student_client) == [False]


def test_finishing_the_lesson_after_its_due_date_completes_the_task(
    mentor, student, student_client
):
    assign_task(mentor, [student], LESSON_ID, due_in_days=-2)

    complete_lesson(student)

    assert list_done_flags(student_client) == [True]


def test_work_from_before_the_assignment_does_not_count(mentor, student, student_client):
    complete_drill(student, KEYED_DRILL_ID)
    complete_lesson(student)

    assign_task(mentor, [student], KEYED_DRILL_ID)
    assign_task(mentor, [student], LESSON_ID)

    assert list_done_flags(student_client) == [False, False]


def test_finishing_a_lesson_again_completes_a_later_task(mentor, student, student_client):
    complete_lesson(student)
    assign_task(mentor, [student], LESSON_ID)

    complete_lesson(student)

    assert list_done_flags(student_client) == [True]


def test_repeated_completion_request_does_not_complete_a_later_task(
    mentor, student, student_client
):
    path = f"/lessons/{LESSON_ID}/completions/{uuid4()}"
    student_client.put(path)
    assign_task(mentor, [student], LESSON_ID)

    assert student_client.put(path).status_code == 204
    assert list_done_flags(student_client) == [False]


def test_student_list_has_open_tasks_first_and_at_most_ten_done(mentor, student, student_client):
    for _ in range(11):
        assign_task(mentor, [student], LESSON_ID)
    complete_lesson(student)
    assign_task(mentor, [student], KEYED_DRILL_ID, due_in_days=9)

    assert list_done_flags(student_client) == [False] + [True] * 10


def test_mentor_sees_the_score_of_the_attempt_that_completed_the_task(
    mentor, student, mentor_client
):
    complete_drill(student, KEYED_DRILL_ID, correct_count=1)
    task = assign_task(mentor, [student], KEYED_DRILL_ID)
    attempt = complete_drill(student, KEYED_DRILL_ID, correct_count=3)
    complete_drill(student, KEYED_DRILL_ID, correct_count=5)

    (assignee,) = mentor_client.get(f"/tasks/{task.id}").json["assignees"]

    assert (assignee["attemptId"], assignee["score"]) == (str(attempt.id), 3)


def test_only_the_essay_that_completes_a_task_is_queued_as_a_task(mentor, student, mentor_client):
    assign_task(mentor, [student], ESSAY_DRILL_ID)

    submit_essay(student)
    submit_essay(student)

    assert list_queue_reasons(mentor_client) == ["task", "practice"]


def test_task_essay_still_waits_for_the_mentor_after_an_ai_rating(mentor, student, mentor_client):
    assign_task(mentor, [student], ESSAY_DRILL_ID)

    rate_attempt(submit_essay(student), 6.0, BandSource.AI)

    assert list_queue_reasons(mentor_client) == ["task"]
