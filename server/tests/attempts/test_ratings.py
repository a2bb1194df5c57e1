from datetime import timedelta

import pytest

from bandstep.attempts.models import Annotation
from bandstep.clock import get_current_time
from bandstep.extensions import db
from bandstep.scoring.criteria import BandSource, Criterion
from dev.factories.attempts import rate_attempt, submit_essay, submit_recording
from tests.support.feedback import send_review


def read_attempt(client, attempt):
    return client.get(f"/attempts/{attempt.id}").json


@pytest.mark.parametrize(
    ("remaining_seconds", "expected_status"), [(60, "submitted"), (-1, "feedback_pending")]
)
def test_status_follows_the_ai_deadline(
    student, student_client, remaining_seconds, expected_status
):
    attempt = submit_essay(student)
    attempt.ai_deadline_at = get_current_time() + timedelta(seconds=remaining_seconds)
    db.session.commit()

    assert read_attempt(student_client, attempt)["status"] == expected_status


def test_rated_attempt_is_done_with_its_band_rounded_down(student, student_client):
    attempt = submit_essay(student)

    rate_attempt(attempt, [6.0, 6.0, 5.0, 6.0])

    body = read_attempt(student_client, attempt)
    assert (body["status"], body["band"]) == ("done", 5.5)
    assert body["rating"]["rater"]["displayName"] == "Emma Walsh"


def test_late_ai_rating_does_not_replace_the_mentors(student, student_client):
    attempt = submit_essay(student)
    rate_attempt(attempt, 6.0)

    rate_attempt(attempt, 8.0, BandSource.AI)

    rating = read_attempt(student_client, attempt)["rating"]
    assert (rating["source"], rating["band"]) == ("mentor", 6.0)


def test_comment_only_review_keeps_the_ai_band(student, student_client, mentor_client):
    attempt = submit_essay(student)
    rate_attempt(attempt, 6.0, BandSource.AI)

    send_review(mentor_client, attempt, criterionBands=[])

    assert read_attempt(student_client, attempt)["rating"]["source"] == "mentor"
    assert student_client.get("/attempts").json["items"][0]["band"] == 6.0
    assert student_client.get(f"/drills/{attempt.drill_id}").json["lastResult"]["band"] == 6.0


def test_second_rating_from_one_source_replaces_the_first(student, student_client):
    attempt = submit_essay(student)
    rate_attempt(attempt, 6.0)

    rate_attempt(attempt, 6.5)

    assert read_attempt(student_client, attempt)["band"] == 6.5


def test_ai_never_rates_pronunciation(student, student_client):
    attempt = submit_recording(student)

    rate_attempt(attempt, 6.0, BandSource.AI)

    rating = read_attempt(student_client, attempt)["rating"]
    assert [entry["criterion"] for entry in rating["criterionBands"]] == [
        "speaking_fluency_and_coherence",
        "speaking_lexical_resource",
        "speaking_grammatical_range_and_accuracy",
    ]
    assert rating["band"] is None


def test_annotation_is_returned_with_its_range(student, student_client):
    attempt = submit_essay(student, "A good thing.")
    annotation = Annotation(Criterion.WRITING_LEXICAL_RESOURCE, "Be precise.", "policy", 7, 12)

    rate_attempt(attempt, 6.0, annotations=[annotation])

    assert read_attempt(student_client, attempt)["rating"]["annotations"] == [
        {
            "criterion": "writing_lexical_resource",
            "comment": "Be precise.",
            "suggestion": "policy",
            "start": 7,
            "end": 12,
            "audioSeconds": None,
        }
    ]
