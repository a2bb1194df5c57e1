from concurrent.futures import ThreadPoolExecutor

import pytest

from bandstep.scoring.criteria import Skill
from dev.factories.attempts import submit_essay, submit_recording
from dev.factories.reviews import request_review
from dev.factories.schools import create_student
from tests.support.clients import connect_socket, create_client
from tests.support.feedback import build_review, fetch_attempt, send_review

ANNOTATION = {
    "comment": "Be precise.",
    "suggestion": None,
    "start": None,
    "end": None,
    "audioSeconds": None,
}
TEXT_ANNOTATION = ANNOTATION | {"criterion": "writing_lexical_resource", "start": 3, "end": 7}
AUDIO_ANNOTATION = ANNOTATION | {"criterion": "speaking_pronunciation", "audioSeconds": 4.5}


@pytest.fixture
def essay(student):
    return submit_essay(student, "😀 good")


def build_bands(*criteria):
    return [{"criterion": criterion, "band": 6.0} for criterion in criteria]


def get_refusal(response):
    return response.status_code, response.json["code"], list(response.json["fieldErrors"])


def test_student_sees_the_review(essay, mentor_client):
    send_review(mentor_client, essay, annotations=[TEXT_ANNOTATION])

    rating = fetch_attempt(essay)["rating"]
    assert (rating["source"], rating["band"], rating["comment"]) == ("mentor", 7.0, "Well argued.")
    assert rating["rater"]["displayName"] == "Emma Walsh"
    assert rating["annotations"] == [TEXT_ANNOTATION]


def test_recording_takes_timestamped_annotations(student, mentor_client):
    attempt = submit_recording(student)

    send_review(mentor_client, attempt, annotations=[AUDIO_ANNOTATION])

    assert fetch_attempt(attempt)["rating"]["annotations"] == [AUDIO_ANNOTATION]


def test_response_names_the_next_attempt(student, essay, mentor_client):
    next_attempt = submit_essay(student)

    position = send_review(mentor_client, essay).json

    assert position == {"number": None, "waitingCount": 1, "nextAttemptId": str(next_attempt.id)}


def test_student_id_limits_the_next_attempt(school, mentor, essay, mentor_client):
    submit_essay(create_student(school, "Jiho Park", mentor=mentor))

    url = f"/reviews/{essay.id}?studentId={essay.user_id}"

    assert mentor_client.put(url, json=build_review(essay)).json["nextAttemptId"] is None


def test_correction_replaces_the_review(essay, mentor_client):
    send_review(mentor_client, essay, band=7.0)

    send_review(mentor_client, essay, band=5.5)

    assert fetch_attempt(essay)["band"] == 5.5


def test_concurrent_repeats_notify_the_student_once(student, mentor, essay):
    socket = connect_socket(student)
    clients = [create_client(mentor) for _ in range(4)]

    def send_same_review(client):
        return send_review(client, essay, annotations=[TEXT_ANNOTATION]).status_code

    with ThreadPoolExecutor() as executor:
        assert list(executor.map(send_same_review, clients)) == [200] * 4
    assert socket.get_payloads("attempt:updated") == [
        {"attemptId": str(essay.id), "assessmentId": None, "change": "review"}
    ]


@pytest.mark.parametrize(
    ("criteria", "expected_code"),
    [
        (Skill.WRITING.criteria[:3], "bands_required"),
        (Skill.WRITING.criteria[:2] * 2, "validation_failed"),
        (Skill.SPEAKING.criteria, "validation_failed"),
    ],
)
def test_bands_must_cover_the_skills_four_criteria(essay, mentor_client, criteria, expected_code):
    response = send_review(mentor_client, essay, criterionBands=build_bands(*criteria))

    assert get_refusal(response) == (422, expected_code, ["criterionBands"])


@pytest.mark.parametrize(
    "overrides",
    [
        {"end": 8},
        {"end": 3},
        {"start": None},
        {"audioSeconds": 1},
        {"criterion": "reading_inference"},
    ],
)
def test_annotation_that_does_not_fit_the_essay_is_refused(essay, mentor_client, overrides):
    response = send_review(mentor_client, essay, annotations=[TEXT_ANNOTATION | overrides])

    assert get_refusal(response) == (422, "validation_failed", ["annotations.0"])


@pytest.mark.parametrize("overrides", [{"audioSeconds": 170}, {"audioSeconds": None}, {"start": 0}])
def test_annotation_that_does_not_fit_the_recording_is_refused(student, mentor_client, overrides):
    attempt = submit_recording(student)

    response = send_review(mentor_client, attempt, annotations=[AUDIO_ANNOTATION | overrides])

    assert get_refusal(response) == (422, "validation_failed", ["annotations.0"])


def test_other_practice_takes_a_comment_alone(essay, mentor_client):
    send_review(mentor_client, essay, criterionBands=[])

    body = fetch_attempt(essay)
    assert (body["status"], body["band"]) == ("done", None)


def test_review_without_bands_or_comment_is_refused(essay, mentor_client):
    response = send_review(mentor_client, essay, criterionBands=[], comment=" ")

    assert get_refusal(response) == (422, "comment_required", ["comment"])


def test_requested_review_needs_bands(essay, mentor_client):
    response = send_review(mentor_client, request_review(essay), criterionBands=[])

    assert get_refusal(response) == (422, "bands_required", ["criterionBands"])


def test_correction_cannot_remove_the_bands(essay, mentor_client):
    send_review(mentor_client, essay)

    assert send_review(mentor_client, essay, criterionBands=[]).json["code"] == "bands_required"


def test_student_cannot_send_a_review(essay, student_client):
    assert send_review(student_client, essay).status_code == 403


def test_sent_reviews_are_paged_newest_first(student, mentor_client):
    for band in (5.0, 6.0, 7.0):
        send_review(mentor_client, submit_essay(student), band=band)

    first_page = mentor_client.get("/reviews?limit=2").json
    last_page = mentor_client.get(
        "/reviews", query_string={"cursor": first_page["nextCursor"]}
    ).json

    assert [review["band"] for review in first_page["items"]] == [7.0, 6.0]
    assert [review["band"] for review in last_page["items"]] == [5.0]
