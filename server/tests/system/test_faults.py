"""Kills and restarts each server process while 25 students send 500 attempts and 500 messages."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from threading import Semaphore
from uuid import UUID, uuid4

import pytest
from sqlalchemy import func, select, update

from bandstep.attempts.models import Attempt, Rating, Recording
from bandstep.chat.models import ChatMessage
from bandstep.clock import get_current_time
from bandstep.extensions import db
from bandstep.feedback.models import FeedbackJob
from dev.factories.answers import SAMPLE_ESSAY, SAMPLE_RECORDING_PATH
from dev.factories.attempts import ESSAY_DRILL_ID, KEYED_DRILL_ID, RECORDING_DRILL_ID
from dev.factories.chat import get_channel
from dev.factories.consents import grant_consent
from dev.factories.schools import create_mentor, create_school, create_student
from dev.processes import wait_until
from tests.support.chat import build_submission
from tests.support.clients import issue_tokens
from tests.support.learning import build_drill_body
from tests.system.retrying_clients import Outbox, UploadQueue

STUDENT_COUNT = 25
ENTRIES_PER_FAULT = 5
ENTRIES_PER_CLIENT = 4 * ENTRIES_PER_FAULT
# A fault has 125 attempts and 125 messages, so both kinds are still being sent at the kill.
ACKNOWLEDGEMENTS_BEFORE_KILL = 80
TIMEOUT_SECONDS = 300


@dataclass(frozen=True)
class Phone:
    student_id: UUID
    upload_queue: UploadQueue
    outbox: Outbox


def build_attempt(index):
    """Of any 20 consecutive indexes, 1 is a recording, 3 are essays and 16 are keyed."""
    if index % 20 == 0:
        return build_drill_body(RECORDING_DRILL_ID, hasAiConsent=True, recordingId=str(uuid4()))
    if index % 5 == 0:
        return build_drill_body(ESSAY_DRILL_ID, hasAiConsent=True, text=SAMPLE_ESSAY)
    return build_drill_body(KEYED_DRILL_ID, hasAiConsent=False)


def create_phone(url, mentor, student_index):
    student = create_student(mentor.school, f"Student {student_index}", mentor=mentor)
    grant_consent(student)
    channel = get_channel(student)
    attempts = [build_attempt(student_index + index) for index in range(ENTRIES_PER_CLIENT)]
    messages = [build_submission(channel, f"Text {index}") for index in range(ENTRIES_PER_CLIENT)]
    token = issue_tokens(student).access_token
    return Phone(student.id, UploadQueue(url, token, attempts), Outbox(url, token, messages))


def list_clients(phones):
    return [client for phone in phones for client in (phone.upload_queue, phone.outbox)]


@pytest.fixture
def phones(deployment):
    mentor = create_mentor(create_school())
    phones = [create_phone(deployment.api.url, mentor, index) for index in range(STUDENT_COUNT)]
    yield phones
    for client in list_clients(phones):
        client.close()


def send_during_fault(clients, process):
    """Kill process mid-traffic. Restart it once a client has failed, or every client is done."""
    acknowledgements = Semaphore(0)

    def send_entries(client):
        for _ in range(ENTRIES_PER_FAULT):
            client.send_next_entry()
            acknowledgements.release()

    def count_failures():
        return sum(client.failure_count for client in clients)

    with ThreadPoolExecutor(len(clients)) as executor:
        futures = [executor.submit(send_entries, client) for client in clients]
        for _ in range(ACKNOWLEDGEMENTS_BEFORE_KILL):
            assert acknowledgements.acquire(timeout=TIMEOUT_SECONDS)
        earlier_failure_count = count_failures()
        process.kill()
        wait_until(
            lambda: (
                count_failures() > earlier_failure_count or all(future.done() for future in futures)
            ),
            TIMEOUT_SECONDS,
        )
        process.start()
    for future in futures:
        future.result()


def count_rows(model, *conditions):
    return db.session.scalar(select(func.count()).select_from(model).where(*conditions))


def wait_for_feedback_jobs():
    """End the leases of the killed steps, since the worker's clock cannot be moved. Then wait."""
    db.session.execute(update(FeedbackJob).values(due_at=get_current_time()))
    db.session.commit()
    wait_until(lambda: not count_rows(FeedbackJob, FeedbackJob.step.is_not(None)), TIMEOUT_SECONDS)


def list_acknowledged_entries(phone):
    attempts, messages = phone.upload_queue.acknowledged_entries, phone.outbox.acknowledged_entries
    return {
        "attempts": [(UUID(body["id"]), body.get("text")) for body in attempts],
        "messages": [(number, body["text"]) for number, body in enumerate(messages, start=1)],
    }


def list_stored_entries(phone):
    attempts = select(Attempt.id, Attempt.text).filter_by(user_id=phone.student_id)
    messages = select(ChatMessage.sequence, ChatMessage.text).filter_by(sender_id=phone.student_id)
    return {
        "attempts": db.session.execute(attempts.order_by(Attempt.created_at)).all(),
        "messages": db.session.execute(messages.order_by(ChatMessage.sequence)).all(),
    }


def test_no_killed_process_loses_repeats_or_reorders_acknowledged_work(deployment, phones):
    for process in (deployment.api, deployment.worker, deployment.redis, deployment.postgres):
        deployment.wait_for_worker()
        send_during_fault(list_clients(phones), process)
    wait_for_feedback_jobs()

    assert any(phone.upload_queue.failure_count and phone.outbox.failure_count for phone in phones)
    assert list(map(list_stored_entries, phones)) == list(map(list_acknowledged_entries, phones))
    assert [count_rows(model) for model in (Attempt, ChatMessage, Rating)] == [500, 500, 100]
    recordings = db.session.scalars(select(Recording).join(Attempt))
    expected_bytes = SAMPLE_RECORDING_PATH.read_bytes()
    assert [recording.path.read_bytes() == expected_bytes for recording in recordings] == [
        True
    ] * 25
