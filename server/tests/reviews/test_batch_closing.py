from uuid import uuid4

from dev.factories.attempts import submit_essay, submit_recording
from dev.factories.reviews import create_reviewed_recording, request_review
from dev.factories.schools import create_student
from tests.support.feedback import fetch_attempt, list_queued_ids


def close_attempts(mentor_client, attempts):
    body = {"attemptIds": [attempt.id for attempt in attempts], "comment": "Keep going."}
    return mentor_client.post("/reviews", json=body)


def test_one_comment_closes_several_attempts(student, mentor_client):
    attempts = [submit_essay(student), submit_recording(student)]

    close_attempts(mentor_client, attempts)

    assert [fetch_attempt(each)["rating"]["comment"] for each in attempts] == ["Keep going."] * 2
    assert list_queued_ids(mentor_client) == []


def test_existing_review_is_kept(student, mentor_client):
    attempt = create_reviewed_recording(student)

    response = close_attempts(mentor_client, [attempt])

    assert (response.status_code, fetch_attempt(attempt)["band"]) == (204, 6.0)


def test_batch_with_a_requested_review_closes_nothing(student, mentor_client):
    attempts = [submit_essay(student), request_review(submit_essay(student))]

    response = close_attempts(mentor_client, attempts)

    assert (response.json["code"], len(list_queued_ids(mentor_client))) == ("bands_required", 2)


def test_batch_with_a_non_mentees_attempt_closes_nothing(school, student, mentor_client):
    attempts = [submit_essay(student), submit_essay(create_student(school, "Yui Sato"))]

    response = close_attempts(mentor_client, attempts)

    assert (response.status_code, len(list_queued_ids(mentor_client))) == (404, 1)


def test_batch_of_more_than_50_is_refused(mentor_client):
    body = {"attemptIds": [uuid4() for _ in range(51)], "comment": "Keep going."}

    assert list(mentor_client.post("/reviews", json=body).json["fieldErrors"]) == ["attemptIds"]
