from uuid import UUID

from cryptography.fernet import InvalidToken
from flask import Blueprint, flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue

from bandstep.admin.batches import service
from bandstep.admin.batches.models import Batch, BatchStatus
from bandstep.admin.guard import get_administrator, get_school_id
from bandstep.admin.jobs import enqueue_batch
from bandstep.admin.paging import fetch_table_page
from bandstep.admin.records import get_school_record
from bandstep.extensions import db

blueprint = Blueprint("batches", __name__, url_prefix="/batches")


def commit_batch(batch: Batch) -> ResponseReturnValue:
    """Commit the request, hand batch to a worker if it has steps left, and redirect to its page."""
    enqueue_batch(batch)
    db.session.commit()
    return redirect_to_batch(batch)


def redirect_to_batch(batch: Batch) -> ResponseReturnValue:
    return redirect(url_for("admin.batches.show_batch", batch_id=batch.id))


@blueprint.get("")
def list_batches() -> str:
    page = fetch_table_page(service.select_batches(get_school_id()))
    return render_template("admin/batches/list.html", page=page, lifetime=service.BATCH_LIFETIME)


@blueprint.get("/<uuid:batch_id>")
def show_batch(batch_id: UUID) -> ResponseReturnValue:
    batch = get_school_record(get_school_id(), Batch, batch_id)
    if batch.status is BatchStatus.PREVIEW:
        return redirect(url_for("admin.roster.show_preview", batch_id=batch_id))
    if batch.is_running:
        progress = service.get_hashing_progress(batch)
        return render_template("admin/batches/progress.html", batch=batch, progress=progress)
    return render_template(
        "admin/batches/result.html",
        batch=batch,
        slip_count=service.count_waiting_slips(batch),
        expires_at=batch.updated_at + service.BATCH_LIFETIME,
    )


@blueprint.post("/<uuid:batch_id>/slips")
def reveal_slips(batch_id: UUID) -> ResponseReturnValue:
    batch = get_school_record(get_school_id(), Batch, batch_id)
    try:
        slips = service.reveal_slips(get_administrator(), batch)
    except InvalidToken:
        flash("The server’s secret key has changed since then. Issue new slips.", "error")
        return redirect_to_batch(batch)
    if not slips:
        return redirect_to_batch(batch)
    # The commit deletes the passwords, so it follows the rendering.
    page = render_template("admin/batches/slips.html", slips=slips)
    db.session.commit()
    return page
