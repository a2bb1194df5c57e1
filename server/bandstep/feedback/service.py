from bandstep.attempts.models import Attempt, AttemptKind
from bandstep.consents.service import is_analysis_allowed
from bandstep.extensions import db
from bandstep.feedback.jobs import enqueue_step
from bandstep.feedback.models import FeedbackJob, FeedbackStep, ReviewReason
from bandstep.feedback.review_queue import add_queue_entry
from bandstep.feedback.scheduling import START_TIMEOUT
from bandstep.feedback.steps import get_ai_client


def start_feedback(attempt: Attempt, has_client_consent: bool) -> None:
    """Queue a newly inserted productive attempt for a mentor and, with consent, for analysis.

    has_client_consent is the consent that the phone showed when the student submitted. Without it,
    work that was uploaded late would be covered by a grant that came after it.
    """
    is_assessment = attempt.kind is AttemptKind.ASSESSMENT
    add_queue_entry(attempt, ReviewReason.ASSESSMENT if is_assessment else ReviewReason.PRACTICE)
    submitted_at = attempt.created_at
    if has_client_consent and is_analysis_allowed(attempt.user_id, attempt.skill, submitted_at):
        db.session.add(
            FeedbackJob(attempt=attempt, step=FeedbackStep.ANALYSIS, due_at=submitted_at)
        )
        attempt.ai_deadline_at = submitted_at + START_TIMEOUT if get_ai_client() else None
        enqueue_step(attempt.id, FeedbackStep.ANALYSIS)
