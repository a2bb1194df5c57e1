from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from bandstep.extensions import db
from bandstep.feedback.models import ReviewReason
from bandstep.feedback.review_queue import queue_review
from bandstep.reviews.queue import count_waiting_attempts
from bandstep.schools.models import User
from bandstep.scoring.criteria import BandSource
from dev.factories.assessments import complete_assessment
from dev.factories.attempts import rate_attempt, submit_essay, submit_keyed_drill
from dev.factories.reviews import fill_review_queue, request_review
from dev.factories.schools import create_student
from tests.support.feedback import list_queued_ids, submit_consented_essay


def submit_task_essay(student):
    attempt = submit_essay(student)
    queue_review(attempt, ReviewReason.TASK)
    db.session.commit()
    return attempt


def test_reason_orders_the_queue_before_age(student, mentor_client):
    submit_essay(student)
    request_review(submit_essay(student))
    submit_task_essay(student)
    complete_assessment(student)

    reasons = [item["reason"] for item in mentor_client.get("/review-queue").json["items"]]

    assert reasons == ["assessment", "assessment", "task", "requested", "practice"]


def test_pages_continue_in_queue_order(student, classmate, mentor_client):
    expected_ids = [str(attempt.id) for attempt in fill_review_queue(student, classmate)]

    cursor = mentor_client.get("/review-queue?limit=2").json["nextCursor"]

    assert list_queued_ids(mentor_client, limit=2) == expected_ids[:2]
    assert list_queued_ids(mentor_client, cursor=cursor) == expected_ids[2:]
    assert mentor_client.get("/review-queue?limit=5").json["nextCursor"] is None


@pytest.mark.parametrize("cursor", ["invalid", "practice.", "practice.é", "unknown.YWJj"])
def test_invalid_cursor_is_refused(mentor_client, cursor):
    response = mentor_client.get("/review-queue", query_string={"cursor": cursor})

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["cursor"])


def test_count_and_oldest_time_cover_every_page(student, mentor_client):
    with time_machine.travel(datetime(2020, 3, 1, tzinfo=UTC), tick=False):
        submit_essay(student)
    request_review(submit_essay(student))

    page = mentor_client.get("/review-queue?limit=1").json

    assert (page["waitingCount"], page["oldestQueuedAt"]) == (2, "2020-03-01T00:00:00+00:00")


def test_student_id_filters_the_queue(student, classmate, mentor_client):
    submit_essay(student)
    attempt = submit_essay(classmate)

    assert list_queued_ids(mentor_client, studentId=classmate.id) == [str(attempt.id)]


def test_student_id_of_a_non_mentee_gives_nothing(school, mentor_client):
    attempt = submit_essay(create_student(school))

    assert list_queued_ids(mentor_client, studentId=attempt.user_id) == []


def test_keyed_attempt_is_not_queued(student, mentor_client):
    submit_keyed_drill(student)

    assert list_queued_ids(mentor_client) == []


def test_ai_rating_removes_only_other_practice(student, mentor_client):
    task_attempt = submit_task_essay(student)

    for attempt in (task_attempt, submit_essay(student)):
        rate_attempt(attempt, 6.0, BandSource.AI)

    assert list_queued_ids(mentor_client) == [str(task_attempt.id)]


def test_practice_joins_the_queue_once_the_ai_is_overdue(student, mentor_client, ai_client):
    attempt = submit_consented_essay(student)

    assert list_queued_ids(mentor_client) == []
    with time_machine.travel(timedelta(seconds=30)):
        assert list_queued_ids(mentor_client) == [str(attempt.id)]


def test_waiting_work_reaches_the_mentor_on_pairing(school, mentor, mentor_client):
    attempt = submit_essay(create_student(school))

    attempt.user.mentor = mentor
    db.session.commit()

    assert list_queued_ids(mentor_client) == [str(attempt.id)]


def test_waiting_counts_include_students_without_a_mentor(school, student):
    unpaired_student = create_student(school, "Yui Sato")
    for author in (student, student, unpaired_student):
        submit_essay(author)

    counts = count_waiting_attempts(User.school_id == school.id)

    assert counts == {student.id: 2, unpaired_student.id: 1}
