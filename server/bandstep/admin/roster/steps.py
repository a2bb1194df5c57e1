"""The steps of a roster import that a worker runs."""

from bandstep.admin.audit.service import record_change
from bandstep.admin.batches.models import Batch, BatchStatus
from bandstep.admin.batches.service import set_slip_accounts
from bandstep.admin.records import lock_school
from bandstep.admin.roster.models import RosterUpload
from bandstep.admin.roster.parsing import parse_roster
from bandstep.admin.roster.persistence import load_school_state, write_plan
from bandstep.admin.roster.planning import RosterPlan, plan_import
from bandstep.admin.roster.preview import build_preview
from bandstep.admin.text import format_count
from bandstep.extensions import db


def prepare_preview(batch: Batch) -> None:
    """The READING step: store the first preview."""
    _revalidate_plan(batch)


def prepare_slips(batch: Batch) -> None:
    """The CONFIRMED step: if the preview still holds, list the accounts that need a password."""
    if plan := _revalidate_plan(batch):
        set_slip_accounts(batch, {account.after.username: None for account in plan.new_accounts})
        batch.status = BatchStatus.HASHING


def save_roster(batch: Batch) -> None:
    """The SAVING step: if the preview still holds, write every change."""
    plan = _revalidate_plan(batch)
    if plan is None:
        return
    write_plan(batch, plan)
    db.session.delete(db.session.get_one(RosterUpload, batch.id))
    summary = (
        f"{format_count(len(plan.new_accounts), 'account')} created, "
        f"{len(plan.changed_accounts):,} changed, {len(plan.unchanged_accounts):,} left alone"
    )
    record_change(batch.administrator, f"Imported a roster: {summary}")
    batch.status, batch.outcome = BatchStatus.DONE, f"{summary}."


def _revalidate_plan(batch: Batch) -> RosterPlan | None:
    """Return the plan if the stored preview describes it. If not, ask for a new confirmation."""
    upload = db.session.get_one(RosterUpload, batch.id)
    roster = parse_roster(upload.file_bytes, batch.title)
    lock_school(batch.school_id)
    plan = plan_import(roster, load_school_state(batch.school_id))
    preview = build_preview(plan)
    if preview == upload.preview:
        return plan
    upload.preview = preview
    upload.preview_number += 1
    batch.status = BatchStatus.PREVIEW
    return None
