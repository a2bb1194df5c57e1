from flask import Blueprint, render_template

from bandstep.admin.audit.service import select_audit_entries
from bandstep.admin.guard import get_school_id
from bandstep.admin.paging import fetch_table_page

blueprint = Blueprint("audit", __name__)


@blueprint.get("/audit")
def list_entries() -> str:
    page = fetch_table_page(select_audit_entries(get_school_id()))
    return render_template("admin/audit/list.html", page=page)
