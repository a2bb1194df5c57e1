from flask import Blueprint, render_template
from flask.typing import ResponseReturnValue

from bandstep.admin.batches.service import has_waiting_slips
from bandstep.admin.guard import get_administrator, get_school_id
from bandstep.admin.overview import service
from bandstep.admin.overview.export import WIDTH_BY_HEADER, list_progress_rows
from bandstep.admin.overview.snapshots import load_snapshot
from bandstep.admin.workbooks import send_workbook
from bandstep.courses.school_dates import get_school_date
from bandstep.extensions import db

blueprint = Blueprint("overview", __name__)


@blueprint.get("/")
def show_overview() -> str:
    snapshot = load_snapshot(get_school_id())
    db.session.commit()
    return render_template(
        "admin/overview/index.html",
        overview=snapshot,
        page=service.fetch_class_progress_page(snapshot),
        has_assigned_course=service.has_assigned_course(snapshot.school_id),
        has_waiting_slips=has_waiting_slips(snapshot.school_id),
    )


@blueprint.get("/progress-export")
def export_progress() -> ResponseReturnValue:
    school = get_administrator().school
    filename = f"bandstep-progress-{get_school_date(school)}.xlsx"
    return send_workbook(filename, WIDTH_BY_HEADER, list_progress_rows(school))
