from uuid import UUID

from flask import Blueprint, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from flask_wtf import FlaskForm
from flask_wtf.file import FileField, FileRequired

from bandstep.admin.batches.models import Batch
from bandstep.admin.batches.views import commit_batch, redirect_to_batch
from bandstep.admin.forms import render_form
from bandstep.admin.guard import get_administrator, get_school_id
from bandstep.admin.paging import slice_table_page
from bandstep.admin.records import get_school_record
from bandstep.admin.roster import service
from bandstep.admin.roster.columns import Column
from bandstep.admin.roster.files import TEXT_SUFFIXES, WORKBOOK_SUFFIX
from bandstep.admin.roster.preview import SECTIONS
from bandstep.admin.workbooks import send_workbook
from bandstep.extensions import db

blueprint = Blueprint("roster", __name__, url_prefix="/roster")

_TEMPLATE_COLUMN_WIDTH = 22


class RosterForm(FlaskForm):
    file = FileField(
        "Roster file",
        [FileRequired("Choose a file first.")],
        render_kw={"accept": ",".join([WORKBOOK_SUFFIX, *TEXT_SUFFIXES])},
    )


@blueprint.route("", methods=["GET", "POST"])
def upload_roster() -> ResponseReturnValue:
    form = RosterForm()
    if not form.validate_on_submit():
        return render_form("admin/roster/upload.html", form)
    file = form.file.data
    return commit_batch(service.start_import(get_administrator(), file.read(), file.filename))


@blueprint.get("/template")
def download_template() -> ResponseReturnValue:
    width_by_header = {column.value: _TEMPLATE_COLUMN_WIDTH for column in Column}
    return send_workbook("bandstep-roster.xlsx", width_by_header, rows=[])


@blueprint.get("/<uuid:batch_id>")
def show_preview(batch_id: UUID) -> ResponseReturnValue:
    batch = get_school_record(get_school_id(), Batch, batch_id)
    upload = service.find_previewed_upload(batch)
    if upload is None or upload.preview is None:
        return redirect_to_batch(batch)
    section = request.args.get("section", "")
    if section not in SECTIONS or not upload.preview[section]:
        section = next(name for name in SECTIONS if upload.preview[name])
    return render_template(
        "admin/roster/preview.html",
        batch=batch,
        upload=upload,
        section=section,
        page=slice_table_page(upload.preview[section]),
    )


@blueprint.post("/<uuid:batch_id>/confirm")
def confirm_import(batch_id: UUID) -> ResponseReturnValue:
    batch = get_school_record(get_school_id(), Batch, batch_id)
    service.confirm_import(get_administrator(), batch, request.form.get("preview_number", type=int))
    return commit_batch(batch)


@blueprint.post("/<uuid:batch_id>/discard")
def discard_import(batch_id: UUID) -> ResponseReturnValue:
    service.discard_import(get_school_record(get_school_id(), Batch, batch_id))
    db.session.commit()
    return redirect(url_for(".upload_roster"))
