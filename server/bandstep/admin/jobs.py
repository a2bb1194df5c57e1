"""The console's background work: batches, their recovery, and clean-up."""

from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from bandstep.admin.administrators.service import delete_expired_sessions
from bandstep.admin.batches.models import Batch
from bandstep.admin.batches.runner import STALL_TIMEOUT, list_stalled_batches, run_next_step
from bandstep.admin.batches.service import delete_expired_batches
from bandstep.admin.overview.snapshots import REFRESH_INTERVAL, refresh_snapshot
from bandstep.extensions import db
from bandstep.jobs import enqueue_job
from bandstep.schools.models import School

STEP_TIMEOUT_SECONDS = 120
CLEAN_UP_INTERVAL_SECONDS = 3600


def enqueue_batch(batch: Batch) -> None:
    """Have a worker run batch's next step after the commit, if it has one."""
    if batch.is_running:
        enqueue_job(advance_batch, str(batch.id))


@shared_task(soft_time_limit=STEP_TIMEOUT_SECONDS)
def advance_batch(batch_id: str) -> None:
    """Run one step, and put the next at the back of the queue."""
    if batch := run_next_step(UUID(batch_id)):
        enqueue_batch(batch)
    db.session.commit()


@shared_task
def recover_batches() -> None:
    """Enqueue the steps that Redis lost or a database outage interrupted."""
    for batch in list_stalled_batches():
        enqueue_batch(batch)
    db.session.commit()


@shared_task
def delete_expired_records() -> None:
    delete_expired_batches()
    delete_expired_sessions()
    db.session.commit()


@shared_task
def refresh_overviews() -> None:
    """Count each school's figures, so that opening the overview seldom has to."""
    for school_id in db.session.scalars(select(School.id)).all():
        refresh_snapshot(school_id)
        db.session.commit()


PERIODIC_TASKS = {
    refresh_overviews: REFRESH_INTERVAL.total_seconds(),
    recover_batches: STALL_TIMEOUT.total_seconds(),
    delete_expired_records: CLEAN_UP_INTERVAL_SECONDS,
}
