from typing import Any
from uuid import UUID

from sqlalchemy import select

from bandstep.attempts.models import Recording
from bandstep.consents.models import ConsentKind
from bandstep.extensions import db
from dev.e2e.scenarios.accounts import describe_account, get_user
from dev.e2e.wsgi import ai_client
from dev.factories import consents, feedback, reviews
from dev.factories.attempts import submit_essay
from dev.factories.schools import create_mentor, create_school, create_student


def grant_consent(user_id: str, kind: str | None = None) -> None:
    """Grant the consent called kind, or both."""
    consents.grant_consent(get_user(user_id), [ConsentKind(kind)] if kind else ConsentKind)


def submit_consented_essay(user_id: str) -> None:
    """Submit an essay for the worker to analyse and rate."""
    student = get_user(user_id)
    consents.grant_consent(student)
    submit_essay(student, has_ai_consent=True)


def list_essay_calls(text: str) -> list[dict[str, Any]]:
    """Return the AI calls whose answer is text. Tests share the log, so text must be unique."""
    return [call for call in ai_client.read_calls() if call.get("answer") == text]


def list_recording_calls(user_id: str) -> list[dict[str, Any]]:
    """Return the transcription calls for the user's recordings."""
    recording_ids = db.session.scalars(
        select(Recording.id).where(Recording.user_id == UUID(user_id))
    )
    own_ids = {str(recording_id) for recording_id in recording_ids}
    return [call for call in ai_client.read_calls() if call.get("recording_id") in own_ids]


def create_feedback_samples(user_id: str) -> dict[str, str]:
    """Give a student one attempt in each state, and return their ids."""
    student = get_user(user_id)
    return {
        "waitingEssayId": str(feedback.create_analyzed_essay(student).id),
        "waitingRecordingId": str(feedback.create_analyzed_recording(student).id),
        "aiRatedEssayId": str(feedback.create_ai_rated_essay(student).id),
        "reviewedEssayId": str(reviews.create_reviewed_essay(student).id),
        "reviewedRecordingId": str(reviews.create_reviewed_recording(student).id),
    }


def create_review_queue() -> dict[str, Any]:
    """Create a mentor with two mentees, five waiting attempts and reusable comments."""
    school = create_school()
    mentor = create_mentor(school)
    student = create_student(school, mentor=mentor)
    other_student = create_student(school, "Jiho Park", mentor=mentor)
    reviews.create_reusable_comments(mentor)
    attempts = reviews.fill_review_queue(student, other_student)
    return {
        "mentor": describe_account(mentor),
        "student": describe_account(student),
        "otherStudent": describe_account(other_student),
        "attemptIds": [str(attempt.id) for attempt in attempts],
    }
