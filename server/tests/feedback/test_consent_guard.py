from datetime import timedelta

import pytest
import time_machine

from bandstep.ai.client import AiError
from bandstep.consents.models import ConsentKind
from dev.factories.attempts import submit_essay, submit_recording
from dev.factories.consents import grant_consent, withdraw_consent
from tests.support.feedback import (
    fetch_attempt,
    fetch_feedback,
    run_due_steps,
    submit_consented_essay,
    submit_consented_recording,
)


def assert_never_analyzed(attempt, ai_client):
    run_due_steps(attempt)
    feedback = fetch_feedback(attempt)
    assert ai_client.read_calls() == []
    assert (feedback["essayAnalysis"], feedback["recordingAnalysis"]) == (None, None)
    assert fetch_attempt(attempt)["status"] == "feedback_pending"


@pytest.mark.parametrize("submit_answer", [submit_essay, submit_recording])
def test_phone_cannot_claim_consent_that_the_server_lacks(student, ai_client, submit_answer):
    assert_never_analyzed(submit_answer(student, has_ai_consent=True), ai_client)


def test_work_submitted_offline_before_a_grant_is_not_analyzed(student, ai_client):
    grant_consent(student)

    assert_never_analyzed(submit_essay(student, has_ai_consent=False), ai_client)


def test_grant_does_not_cover_earlier_work(student, ai_client):
    attempt = submit_essay(student, has_ai_consent=True)

    grant_consent(student)

    assert_never_analyzed(attempt, ai_client)


def test_writing_consent_does_not_cover_a_recording(student, ai_client):
    grant_consent(student, [ConsentKind.WRITING_AI])

    assert_never_analyzed(submit_recording(student, has_ai_consent=True), ai_client)


def test_withdrawal_stops_a_queued_job(student, ai_client):
    attempt = submit_consented_essay(student)

    withdraw_consent(student)

    assert_never_analyzed(attempt, ai_client)


def test_new_grant_does_not_resume_a_queued_job(student, ai_client):
    attempt = submit_consented_essay(student)

    withdraw_consent(student)
    grant_consent(student)

    assert_never_analyzed(attempt, ai_client)


def test_withdrawal_during_transcription_stops_the_rating(student, student_client, ai_client):
    attempt = submit_consented_recording(student)
    ai_client.on_call = lambda: student_client.put("/consents/speaking_ai", json={"granted": False})

    run_due_steps(attempt)

    assert ai_client.list_steps() == ["transcribe_audio"]
    assert fetch_attempt(attempt)["status"] == "feedback_pending"


def test_withdrawal_after_a_failure_stops_the_retry(student, ai_client):
    attempt = submit_consented_essay(student)
    ai_client.error = AiError("Status 500.")
    run_due_steps(attempt)

    withdraw_consent(student)
    with time_machine.travel(timedelta(minutes=1)):
        run_due_steps(attempt)

    assert ai_client.list_steps() == ["generate_feedback"]


def test_past_feedback_stays_after_a_withdrawal(student, ai_client):
    attempt = submit_consented_essay(student)
    run_due_steps(attempt)

    withdraw_consent(student)

    feedback = fetch_feedback(attempt)
    assert (feedback["aiRating"]["band"], feedback["essayAnalysis"]["paragraphCount"]) == (6.0, 4)
