"""Feedback tasks. A message only names an attempt, so losing or repeating one is harmless."""

import logging
from typing import Any
from uuid import UUID

from celery import shared_task
from celery.exceptions import SoftTimeLimitExceeded

from bandstep.ai.client import AiError
from bandstep.extensions import db
from bandstep.feedback.models import FeedbackStep
from bandstep.feedback.results import save_step_result
from bandstep.feedback.scheduling import STEP_LEASE, claim_step, list_due_jobs, record_step_failure
from bandstep.feedback.steps import StepRun, execute_step
from bandstep.jobs import LOWEST_PRIORITY, enqueue_job

logger = logging.getLogger(__name__)

# Both limits end a run before its lease does, so two runs of one step never overlap.
SOFT_TIME_LIMIT_SECONDS = STEP_LEASE.seconds - 20
HARD_TIME_LIMIT_SECONDS = STEP_LEASE.seconds - 10
RECOVERY_INTERVAL_SECONDS = 30
RECOVERY_BATCH_SIZE = 100


@shared_task(soft_time_limit=SOFT_TIME_LIMIT_SECONDS, time_limit=HARD_TIME_LIMIT_SECONDS)
def run_feedback_step(attempt_id: str) -> None:
    """Run the attempt's due step, holding no database connection while it executes."""
    run = claim_step(UUID(attempt_id))
    db.session.commit()
    if run:
        _complete_run(UUID(attempt_id), run)
        db.session.commit()


@shared_task
def recover_feedback_jobs() -> None:
    """Enqueue the due steps: retries, and those that Redis or a killed worker lost."""
    for job in list_due_jobs(RECOVERY_BATCH_SIZE):
        enqueue_step(job.attempt_id, job.step)
    db.session.commit()


def enqueue_step(attempt_id: UUID, step: FeedbackStep | None) -> None:
    """Publish step, if there is one. AI calls are slow, so every other task goes before them."""
    if step is not None:
        priority = 0 if step is FeedbackStep.ANALYSIS else LOWEST_PRIORITY
        enqueue_job(run_feedback_step, str(attempt_id), priority=priority)


def _complete_run(attempt_id: UUID, run: StepRun) -> None:
    try:
        result = execute_step(run)
    except (AiError, SoftTimeLimitExceeded) as error:
        logger.warning("The %s of attempt %s failed: %r", run.step, attempt_id, error)
        is_retryable = not isinstance(error, AiError) or error.is_retryable
        record_step_failure(attempt_id, run, is_retryable)
    else:
        enqueue_step(attempt_id, save_step_result(attempt_id, run, result))


PERIODIC_TASKS: dict[Any, float] = {recover_feedback_jobs: RECOVERY_INTERVAL_SECONDS}
