"""When a feedback step may run: consent, leases, retries and expiry."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import load_only

from bandstep.attempts.models import AttemptStatus
from bandstep.attempts.service import get_productive_item
from bandstep.clock import get_current_time
from bandstep.consents.service import is_analysis_allowed
from bandstep.extensions import db
from bandstep.feedback.events import AttemptChange, emit_attempt_update
from bandstep.feedback.locking import lock_attempts
from bandstep.feedback.models import FeedbackJob, FeedbackStep
from bandstep.feedback.steps import StepRun
from bandstep.scoring.criteria import BandSource

# An attempt that no worker has started within START_TIMEOUT waits for a mentor.
START_TIMEOUT = timedelta(seconds=30)
STEP_LEASE = timedelta(seconds=150)
RETRY_DELAYS = (timedelta(seconds=30), timedelta(minutes=5))
MAX_STEP_RUN_COUNT = len(RETRY_DELAYS) + 1
MAX_JOB_AGE = timedelta(days=1)


def claim_step(attempt_id: UUID) -> StepRun | None:
    """Lease the attempt's due step to the caller. Return None if there is none, or it may not run.

    Every analysis, AI call and retry starts here.
    """
    now = get_current_time()
    job = lock_job(attempt_id)
    if job is None or job.step is None or now < job.due_at:
        return None
    if not _is_run_allowed(job):
        _abandon_job(job)
        return None
    job.step_run_count += 1
    job.due_at = now + STEP_LEASE
    if job.attempt.status is AttemptStatus.SUBMITTED:
        job.attempt.ai_deadline_at = job.due_at
    return _build_step_run(job, job.step)


def record_step_failure(attempt_id: UUID, run: StepRun, is_retryable: bool) -> None:
    """Hand the attempt to a mentor, and schedule a retry of run's step if one is left."""
    job = lock_job(attempt_id)
    if job is None or (job.step, job.step_run_count) != (run.step, run.run_number):
        return
    if is_retryable and run.run_number < MAX_STEP_RUN_COUNT:
        job.due_at = get_current_time() + RETRY_DELAYS[run.run_number - 1]
        _mark_feedback_pending(job)
    else:
        _abandon_job(job)


def advance_job(job: FeedbackJob, next_step: FeedbackStep | None) -> None:
    """Make next_step due now. With None, end the job."""
    job.step = next_step
    job.step_run_count = 0
    job.due_at = get_current_time()
    if next_step is None:
        job.attempt.ai_deadline_at = None


def lock_job(attempt_id: UUID) -> FeedbackJob | None:
    """Lock the attempt and return its job, or None if it has none or its student was erased."""
    lock_attempts([attempt_id])
    return db.session.get(FeedbackJob, attempt_id, populate_existing=True)


def list_due_jobs(limit: int) -> Sequence[FeedbackJob]:
    """Return up to limit jobs whose step is due, the longest due first."""
    return db.session.scalars(
        select(FeedbackJob)
        .options(load_only(FeedbackJob.step))
        .where(FeedbackJob.step.is_not(None), FeedbackJob.due_at <= get_current_time())
        .order_by(FeedbackJob.due_at)
        .limit(limit)
    ).all()


def _is_run_allowed(job: FeedbackJob) -> bool:
    attempt = job.attempt
    return (
        job.step_run_count < MAX_STEP_RUN_COUNT
        and get_current_time() < attempt.created_at + MAX_JOB_AGE
        and attempt.get_rating(BandSource.MENTOR) is None
        and is_analysis_allowed(attempt.user_id, attempt.skill, attempt.created_at)
    )


def _abandon_job(job: FeedbackJob) -> None:
    job.step = None
    _mark_feedback_pending(job)


def _mark_feedback_pending(job: FeedbackJob) -> None:
    job.attempt.ai_deadline_at = None
    emit_attempt_update(job.attempt, AttemptChange.AI_UNRATED)


def _build_step_run(job: FeedbackJob, step: FeedbackStep) -> StepRun:
    attempt = job.attempt
    return StepRun(
        step=step,
        run_number=job.step_run_count,
        item=get_productive_item(attempt),
        figure=attempt.group.figure,
        text=attempt.text or job.transcript or "",
        recording_path=attempt.recording.path if attempt.recording else None,
        speech_metrics=job.analysis.get("speech") if job.analysis else None,
        comment_language=attempt.user.ui_language,
    )
