"""The most verbose logs of the API, the worker and beat, after successes and failures."""

from contextlib import closing
from uuid import uuid4

import httpx
import pytest
from sqlalchemy import text
from websocket import create_connection

from bandstep.extensions import db
from dev.factories.attempts import ESSAY_DRILL_ID, RECORDING_DRILL_ID
from dev.factories.chat import get_channel
from dev.factories.consents import grant_consent
from dev.factories.schools import (
    PASSWORD,
    create_mentor,
    create_school,
    create_student,
    get_credentials,
)
from dev.processes import wait_until
from tests.support.chat import build_submission
from tests.support.clients import build_bearer_header, issue_tokens
from tests.support.learning import build_drill_body
from tests.support.model_replies import build_completion
from tests.system.deployment import AI_API_KEY, COMPLETION_PATH, TRANSCRIPT
from tests.system.postgres import ROLE_PASSWORD
from tests.system.retrying_clients import Outbox, UploadQueue

ESSAY = "Axolotls deserve better ponds."
MESSAGE = "I am nervous about Tuesday."
# Every JSON Web Token starts with this encoding of `{"`.
TOKEN_PREFIX = "eyJ"
PASSWORD_HASH_PREFIX = "$bcrypt"
SECRETS = (
    ESSAY,
    MESSAGE,
    TRANSCRIPT,
    PASSWORD,
    PASSWORD_HASH_PREFIX,
    TOKEN_PREFIX,
    AI_API_KEY,
    ROLE_PASSWORD,
)


class StudentDriver:
    """Sends a student's secrets to a deployment. Each send returns its status."""

    def __init__(self, url, student):
        grant_consent(student)
        self._url = url
        self._channel = get_channel(student)
        self._credentials = get_credentials(student)
        self._essay = build_drill_body(ESSAY_DRILL_ID, hasAiConsent=True)
        self._recording = build_drill_body(RECORDING_DRILL_ID, hasAiConsent=True)
        self.tokens = issue_tokens(student)

    def post_request(self, path, **options):
        return httpx.post(self._url + path, timeout=90, trust_env=False, **options).status_code

    def sign_in(self, password=PASSWORD):
        credentials = self._credentials | {"password": password, "uiLanguage": "vi"}
        return self.post_request("/auth/login", json=credentials)

    def send_essay(self, essay=ESSAY):
        return self._send_entry(UploadQueue, self._essay | {"id": str(uuid4()), "text": essay})

    def send_recording(self):
        ids = {"id": str(uuid4()), "recordingId": str(uuid4())}
        return self._send_entry(UploadQueue, self._recording | ids)

    def send_message(self, message=MESSAGE, token=None):
        return self._send_entry(Outbox, build_submission(self._channel, message), token)

    def send_all_kinds(self):
        return [self.sign_in(), self.send_essay(), self.send_recording(), self.send_message()]

    def _send_entry(self, client_class, entry, token=None):
        with closing(client_class(self._url, token or self.tokens.access_token, [])) as client:
            return client.send_once(entry)


@pytest.fixture
def driver(deployment):
    school = create_school()
    return StudentDriver(deployment.api.url, create_student(school, mentor=create_mentor(school)))


def wait_for_log(deployment, expected_text, count=1):
    wait_until(lambda: deployment.log_path.read_text().count(expected_text) >= count)


def list_logged_secrets(deployment):
    log_text = deployment.log_path.read_text()
    return [secret for secret in SECRETS if secret in log_text]


def add_check_constraint(table_name, condition):
    """PostgreSQL's error for a row that breaks condition quotes the row."""
    db.session.execute(text(f"ALTER TABLE {table_name} ADD CHECK ({condition}) NOT VALID"))
    db.session.commit()


def send_truncated_packet(deployment):
    url = f"{deployment.api.url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"
    with closing(create_connection(url, timeout=90)) as connection:
        connection.recv()
        connection.send(f'42["message:send",{{"text":"{MESSAGE}"')
        wait_for_log(deployment, "JSONDecodeError")


def test_accepted_and_refused_requests_log_no_secret(deployment, driver):
    refresh_header = build_bearer_header(driver.tokens.refresh_token)
    json_header = {"Content-Type": "application/json"}

    assert driver.send_all_kinds() == [200, 200, 200, 200]
    assert driver.post_request("/auth/refresh", headers=refresh_header) == 200
    assert driver.post_request("/assessments", headers=refresh_header) == 401
    assert driver.post_request("/auth/login", headers=json_header, content=f'"{PASSWORD}') == 400
    assert driver.sign_in(f"{PASSWORD}!") == 401
    assert driver.send_essay(f"{ESSAY} " * 600) == 422
    assert driver.send_message(MESSAGE * 200) == 422
    assert driver.send_message(token=driver.tokens.refresh_token) is None
    send_truncated_packet(deployment)
    wait_for_log(deployment, f'{COMPLETION_PATH} "HTTP/1.1 200', count=2)

    assert list_logged_secrets(deployment) == []


def test_outages_log_no_secret(deployment, driver):
    expect_completion = deployment.model_server.expect_oneshot_request
    expect_completion(COMPLETION_PATH).respond_with_data(ESSAY, status=500)
    expect_completion(COMPLETION_PATH).respond_with_data(build_completion(bands={ESSAY: ESSAY}))

    assert driver.send_all_kinds() == [200, 200, 200, 200]
    wait_for_log(deployment, "failed: AiError", count=2)
    deployment.redis.kill()
    assert driver.send_all_kinds() == [200, 200, 200, 200]
    deployment.postgres.kill()
    assert driver.send_all_kinds() == [503, 503, 503, None]
    wait_for_log(deployment, "PostgreSQL is unavailable", count=3)

    assert list_logged_secrets(deployment) == []


def test_rows_that_postgresql_refuses_log_no_secret(deployment, driver):
    add_check_constraint("users", "selected_language IS NULL")
    add_check_constraint("attempts", "text IS NULL")
    add_check_constraint("feedback_jobs", "transcript IS NULL")
    add_check_constraint("chat_messages", "text IS NULL")

    assert driver.send_all_kinds() == [500, 500, 200, 500]
    wait_for_log(deployment, '"feedback_jobs" violates check constraint')

    assert list_logged_secrets(deployment) == []
