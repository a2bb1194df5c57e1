"""The production entry points, with a Redis server and a model server that the test starts."""

from datetime import timedelta
from threading import Event
from uuid import uuid4

import httpx
import pytest
import time_machine
from pytest_httpserver import HTTPServer
from sqlalchemy import select, update
from werkzeug import Response

from bandstep.clock import get_current_time
from bandstep.extensions import db
from bandstep.feedback.jobs import recover_feedback_jobs
from bandstep.feedback.models import FeedbackJob
from dev.factories.attempts import ESSAY_DRILL_ID, get_current_drill
from dev.factories.consents import grant_consent, withdraw_consent
from dev.processes import (
    LOOPBACK_ADDRESS,
    ApiProcess,
    RedisProcess,
    WorkerProcess,
    build_server_environment,
    wait_until,
)
from tests.support.clients import build_bearer_header, create_client, issue_tokens
from tests.support.model_replies import REQUEST, build_completion

CHAT_PATH = "/v1/chat/completions"


@pytest.fixture
def redis():
    with RedisProcess() as process:
        yield process


@pytest.fixture
def model_server():
    with HTTPServer(LOOPBACK_ADDRESS) as server:
        server.expect_request(CHAT_PATH).respond_with_data(build_completion())
        yield server


@pytest.fixture
def environ(app, redis, model_server):
    return build_server_environment(
        redis.url, AI_BASE_URL=model_server.url_for("/v1"), AI_FEEDBACK_MODEL="chat-model"
    )


@pytest.fixture(autouse=True)
def worker(environ):
    with WorkerProcess(environ) as process:
        yield process


@pytest.fixture
def api(environ):
    with ApiProcess(environ) as process:
        yield process


def post_consented_essay(api, student):
    grant_consent(student)
    body = {
        "id": str(uuid4()),
        "drillId": ESSAY_DRILL_ID,
        "versionId": get_current_drill(ESSAY_DRILL_ID).version_id,
        "text": REQUEST.answer,
        "hasAiConsent": True,
    }
    headers = build_bearer_header(issue_tokens(student).access_token)
    with httpx.Client(base_url=api.url, headers=headers, timeout=90, trust_env=False) as client:
        return client.post("/attempts", json=body).raise_for_status().json()["id"]


def get_status(client, attempt_id):
    return client.get(f"/attempts/{attempt_id}").json["status"]


def trigger_recovery(app, redis):
    """Make every job due, since the worker's clock cannot be moved, and publish beat's message."""
    db.session.execute(update(FeedbackJob).values(due_at=get_current_time()))
    db.session.commit()
    with app.extensions["celery"].connection_for_write(redis.url) as connection:
        recover_feedback_jobs.apply_async(connection=connection)


def test_essay_submitted_with_redis_down_is_pending_then_recovered(
    app, api, redis, student, student_client
):
    redis.kill()

    attempt_id = post_consented_essay(api, student)

    with time_machine.travel(timedelta(seconds=30)):
        assert get_status(create_client(student), attempt_id) == "feedback_pending"
    redis.start()
    trigger_recovery(app, redis)
    assert wait_until(lambda: get_status(student_client, attempt_id) == "done")


def test_essay_whose_worker_is_killed_during_the_call_is_pending_then_recovered(
    app, api, redis, worker, model_server, student, student_client
):
    worker_killed = Event()

    def kill_worker(_request):
        worker.kill()
        worker_killed.set()
        return Response(build_completion())

    model_server.expect_oneshot_request(CHAT_PATH).respond_with_handler(kill_worker)

    attempt_id = post_consented_essay(api, student)
    wait_until(worker_killed.is_set)

    with time_machine.travel(timedelta(seconds=150)):
        assert get_status(create_client(student), attempt_id) == "feedback_pending"
    worker.start()
    trigger_recovery(app, redis)
    assert wait_until(lambda: get_status(student_client, attempt_id) == "done")
    assert len(model_server.log) == 2


def test_worker_makes_no_retry_after_a_withdrawal(
    app, api, redis, model_server, student, student_client
):
    model_server.expect_oneshot_request(CHAT_PATH).respond_with_data(status=500)
    attempt_id = post_consented_essay(api, student)
    wait_until(lambda: model_server.log)
    wait_until(lambda: get_status(student_client, attempt_id) == "feedback_pending")

    withdraw_consent(student)
    trigger_recovery(app, redis)
    wait_until(lambda: db.session.scalar(select(FeedbackJob.step)) is None)

    assert len(model_server.log) == 1
    assert get_status(student_client, attempt_id) == "feedback_pending"
