"""Runs feedback steps in the test's process, and builds reviews."""

from bandstep.feedback.jobs import run_feedback_step
from bandstep.feedback.models import FeedbackStep
from dev.factories.attempts import submit_essay, submit_recording
from dev.factories.consents import grant_consent
from dev.fake_ai_client import FakeAiClient
from tests.support.clients import create_client


class HookedAiClient(FakeAiClient):
    """During each call it runs on_call, then raises error, where those are set."""

    on_call = None
    error = None

    def record_call(self, call):
        super().record_call(call)
        if self.on_call:
            self.on_call()
        if self.error:
            raise self.error

    def list_steps(self):
        return [call["step"] for call in self.read_calls()]


def submit_consented_essay(student, **options):
    grant_consent(student)
    return submit_essay(student, has_ai_consent=True, **options)


def submit_consented_recording(student):
    grant_consent(student)
    return submit_recording(student, has_ai_consent=True)


def run_due_steps(attempt):
    """Deliver one message per step, as a worker would."""
    for _step in FeedbackStep:
        run_feedback_step(str(attempt.id))


def fetch_attempt(attempt):
    return create_client(attempt.user).get(f"/attempts/{attempt.id}").json


def fetch_feedback(attempt):
    return create_client(attempt.user).get(f"/attempts/{attempt.id}/feedback").json


def build_review(attempt, band=7.0, **overrides):
    """Return the request body of a complete review."""
    bands = [{"criterion": criterion, "band": band} for criterion in attempt.skill.criteria]
    return {"criterionBands": bands, "comment": "Well argued.", "annotations": []} | overrides


def send_review(mentor_client, attempt, **overrides):
    return mentor_client.put(f"/reviews/{attempt.id}", json=build_review(attempt, **overrides))


def list_queued_ids(mentor_client, **query):
    page = mentor_client.get("/review-queue", query_string=query).json
    return [item["answer"]["attemptId"] for item in page["items"]]
