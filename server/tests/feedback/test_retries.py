from contextlib import suppress
from datetime import timedelta

import pytest
import time_machine
from celery.exceptions import SoftTimeLimitExceeded
from sqlalchemy import delete

from bandstep.ai.client import AiError
from bandstep.extensions import db
from bandstep.feedback.scheduling import list_due_jobs
from bandstep.schools.models import User
from tests.support.feedback import (
    fetch_attempt,
    fetch_feedback,
    run_due_steps,
    send_review,
    submit_consented_essay,
)


@pytest.fixture
def attempt(student, ai_client):
    return submit_consented_essay(student)


def run_steps_hourly(attempt, run_count):
    for hour in range(run_count):
        with time_machine.travel(timedelta(hours=hour)), suppress(MemoryError):
            run_due_steps(attempt)


@pytest.mark.parametrize("error", [AiError("Status 500."), SoftTimeLimitExceeded()])
def test_failure_or_timeout_makes_the_attempt_pending(attempt, ai_client, error):
    ai_client.error = error

    run_due_steps(attempt)

    assert fetch_attempt(attempt)["status"] == "feedback_pending"


def test_retry_waits_for_its_delay(attempt, ai_client):
    ai_client.error = AiError("Status 500.")

    run_due_steps(attempt)
    run_due_steps(attempt)

    assert len(ai_client.read_calls()) == 1


def test_successful_retry_rates_the_attempt(attempt, ai_client):
    ai_client.error = AiError("Status 500.")
    run_due_steps(attempt)
    ai_client.error = None

    with time_machine.travel(timedelta(minutes=1)):
        run_due_steps(attempt)

    assert fetch_attempt(attempt)["status"] == "done"


@pytest.mark.parametrize(
    ("error", "expected_call_count"),
    [
        (AiError("Status 500."), 3),
        (AiError("Status 401.", is_retryable=False), 1),
        pytest.param(MemoryError(), 3, id="worker crash"),
    ],
)
def test_failing_step_runs_a_bounded_number_of_times(
    attempt, ai_client, error, expected_call_count
):
    ai_client.error = error

    run_steps_hourly(attempt, run_count=5)

    assert len(ai_client.read_calls()) == expected_call_count
    with time_machine.travel(timedelta(hours=6)):
        assert list_due_jobs(limit=10) == []


def test_job_older_than_a_day_is_dropped(attempt, ai_client):
    with time_machine.travel(timedelta(hours=25)):
        run_due_steps(attempt)

        assert (ai_client.read_calls(), list_due_jobs(limit=10)) == ([], [])


def test_message_repeated_during_a_call_makes_no_second_call(attempt, ai_client):
    ai_client.on_call = lambda: run_due_steps(attempt)

    run_due_steps(attempt)

    assert len(ai_client.read_calls()) == 1


def test_recovery_takes_the_longest_due_jobs_up_to_its_limit(student, attempt):
    submit_consented_essay(student)

    assert [job.attempt_id for job in list_due_jobs(limit=1)] == [attempt.id]


def test_late_ai_result_does_not_replace_a_review(attempt, ai_client, mentor_client):
    ai_client.on_call = lambda: send_review(mentor_client, attempt, band=7.5)

    run_due_steps(attempt)

    assert fetch_feedback(attempt)["aiRating"]["band"] == 6.0
    assert fetch_attempt(attempt)["band"] == 7.5


def test_reviewed_attempt_is_not_sent(attempt, ai_client, mentor_client):
    send_review(mentor_client, attempt)

    run_due_steps(attempt)

    assert ai_client.read_calls() == []


def test_result_for_a_student_erased_during_the_call_is_discarded(attempt, ai_client):
    def erase_student():
        with db.engine.begin() as connection:
            connection.execute(delete(User).where(User.id == attempt.user_id))

    ai_client.on_call = erase_student

    run_due_steps(attempt)

    assert (len(ai_client.read_calls()), list_due_jobs(limit=10)) == (1, [])
