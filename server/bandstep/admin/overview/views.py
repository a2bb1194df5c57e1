from flask import Blueprint, render_template
from flask.typing import ResponseReturnValue

from bandstep.admin.guard import get_administrator, get_school_id
from bandstep.admin.overview import service
from bandstep.admin.overview.export import WIDTH_BY_HEADER, list_progress_rows
from bandstep.admin.workbooks import send_workbook
from bandstep.courses.school_dates import get_school_date

blueprint = Blueprint("overview", __name__)


@blueprint.get("/")
def show_overview() -> str:
    return render_template(
        "admin/overview/index.html",
        overview=service.load_overview(get_school_id()),
        page=service.fetch_class_progress_page(get_school_id()),
    )


@blueprint.get("/progress-export")
def export_progress() -> ResponseReturnValue:
    school = get_administrator().school
    filename = f"bandstep-progress-{get_school_date(school)}.xlsx"
    return send_workbook(filename, WIDTH_BY_HEADER, list_progress_rows(school))
