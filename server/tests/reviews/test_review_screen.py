import pytest

from bandstep.extensions import db
from dev.factories.attempts import submit_essay
from dev.factories.feedback import create_ai_rated_essay
from dev.factories.reviews import request_review
from dev.factories.schools import create_mentor
from tests.support.clients import create_client
from tests.support.feedback import build_review, fetch_attempt, list_queued_ids, send_review

DRAFT = {
    "criterionBands": [{"criterion": "writing_lexical_resource", "band": 5.5}],
    "comment": "So far",
    "annotations": [],
}


@pytest.fixture
def essay(student):
    return submit_essay(student)


def fetch_detail(client, attempt):
    return client.get(f"/reviews/{attempt.id}").json


def save_draft(client, attempt, body=DRAFT):
    return client.put(f"/reviews/{attempt.id}/draft", json=body)


def replace_mentor(student):
    """Return the new mentor's client."""
    student.mentor = create_mentor(student.school, "Tom Reed")
    db.session.commit()
    return create_client(student.mentor)


def test_detail_has_the_question_the_answer_and_the_automatic_feedback(student, mentor_client):
    detail = fetch_detail(mentor_client, request_review(create_ai_rated_essay(student)))

    assert detail["student"]["displayName"] == "Linh Tran"
    assert detail["attempt"]["group"]["items"][0]["prompt"].endswith("agree or disagree?")
    assert detail["attempt"]["text"].endswith("teach it at home.")
    assert detail["feedback"]["aiRating"]["band"] == 5.5
    assert detail["feedback"]["essayAnalysis"]["paragraphCount"] == 4
    assert detail["requiresBands"] is True


def test_position_counts_from_one_and_its_next_attempt_wraps_around(student, mentor_client):
    attempts = [submit_essay(student) for _ in range(3)]

    positions = [fetch_detail(mentor_client, attempt)["position"] for attempt in attempts[1:]]

    assert positions == [
        {"number": 2, "waitingCount": 3, "nextAttemptId": str(attempts[2].id)},
        {"number": 3, "waitingCount": 3, "nextAttemptId": str(attempts[0].id)},
    ]


def test_latest_draft_is_returned(essay, mentor_client):
    save_draft(mentor_client, essay, build_review(essay))

    save_draft(mentor_client, essay)

    assert fetch_detail(mentor_client, essay)["draft"] == DRAFT


def test_draft_does_not_reach_the_student(essay, mentor_client):
    save_draft(mentor_client, essay, build_review(essay))

    assert fetch_attempt(essay)["rating"] is None


def test_sent_review_replaces_the_draft(essay, mentor_client):
    save_draft(mentor_client, essay)

    send_review(mentor_client, essay)

    detail = fetch_detail(mentor_client, essay)
    assert (detail["draft"], detail["review"]["band"]) == (None, 7.0)


def test_new_mentor_gets_the_waiting_work_without_the_former_draft(student, essay, mentor_client):
    save_draft(mentor_client, essay)

    new_client = replace_mentor(student)

    assert list_queued_ids(new_client) == [str(essay.id)]
    assert fetch_detail(new_client, essay)["draft"] is None


def test_former_mentor_loses_access_to_the_attempt(student, essay, mentor_client):
    replace_mentor(student)

    responses = [
        mentor_client.get(f"/reviews/{essay.id}"),
        mentor_client.get(f"/attempts/{essay.id}/feedback"),
        save_draft(mentor_client, essay),
        send_review(mentor_client, essay),
    ]

    assert [response.status_code for response in responses] == [404] * 4


def test_former_mentors_lists_omit_the_student(student, essay, mentor_client):
    send_review(mentor_client, submit_essay(student))

    replace_mentor(student)

    assert (list_queued_ids(mentor_client), mentor_client.get("/reviews").json["items"]) == ([], [])
