"""Runs a batch one step at a time. A step is one transaction, so a killed worker loses one step."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.exc import OperationalError

from bandstep.admin.batches.models import RUNNING_STATUSES, Batch, BatchKind, BatchStatus, Slip
from bandstep.admin.batches.resets import save_passwords
from bandstep.admin.batches.service import hash_next_passwords
from bandstep.admin.roster import steps as roster_steps
from bandstep.admin.roster.models import RosterUpload
from bandstep.admin.roster.results import RosterFileError
from bandstep.clock import get_current_time
from bandstep.extensions import db

logger = logging.getLogger(__name__)

STALL_TIMEOUT = timedelta(seconds=30)

_UNEXPECTED_FAILURE = "Something went wrong on the server. Try again."

# A locked batch is skipped, because another worker is running its step.
_IDLE_BATCHES = (
    select(Batch)
    .where(Batch.status.in_(RUNNING_STATUSES))
    .with_for_update(key_share=True, skip_locked=True)
    .execution_options(populate_existing=True)
)


def run_next_step(batch_id: UUID) -> Batch | None:
    """Run the batch's next step and return the batch, or None if there is no step to run.

    A database outage is raised, and the step is retried later. Any other error fails the batch.
    """
    batch = db.session.scalar(_IDLE_BATCHES.where(Batch.id == batch_id))
    if batch is None:
        return None
    try:
        with db.session.begin_nested():
            _run_step(batch)
    except OperationalError:
        raise
    except RosterFileError as error:
        _fail_batch(batch, str(error))
    except Exception:
        logger.exception("Batch %s failed", batch_id)
        _fail_batch(batch, _UNEXPECTED_FAILURE)
    batch.updated_at = get_current_time()
    return batch


def list_stalled_batches() -> list[Batch]:
    """Return the running batches that no worker has advanced for STALL_TIMEOUT."""
    stalled_before = get_current_time() - STALL_TIMEOUT
    return list(db.session.scalars(_IDLE_BATCHES.where(Batch.updated_at < stalled_before)))


def _run_step(batch: Batch) -> None:
    match batch.status:
        case BatchStatus.READING:
            roster_steps.prepare_preview(batch)
        case BatchStatus.CONFIRMED:
            roster_steps.prepare_slips(batch)
        case BatchStatus.HASHING:
            hash_next_passwords(batch)
        case BatchStatus.SAVING if batch.kind is BatchKind.ROSTER_IMPORT:
            roster_steps.save_roster(batch)
        case BatchStatus.SAVING:
            save_passwords(batch)


def _fail_batch(batch: Batch, reason: str) -> None:
    batch.status, batch.outcome = BatchStatus.FAILED, reason
    db.session.execute(delete(Slip).filter_by(batch_id=batch.id))
    db.session.execute(delete(RosterUpload).filter_by(batch_id=batch.id))
