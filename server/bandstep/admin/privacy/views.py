from uuid import UUID

from flask import Blueprint, flash, redirect, render_template, send_file, url_for
from flask.typing import ResponseReturnValue

from bandstep.admin.accounts.search import fetch_account_page
from bandstep.admin.forms import render_form
from bandstep.admin.guard import get_administrator, get_school_id
from bandstep.admin.privacy import service
from bandstep.admin.privacy.forms import ErasureForm
from bandstep.admin.records import get_school_record
from bandstep.errors import NotFoundError
from bandstep.extensions import db
from bandstep.schools.models import Role, User

blueprint = Blueprint("privacy", __name__, url_prefix="/privacy")


@blueprint.get("")
def list_students() -> str:
    page = fetch_account_page(User.role == Role.STUDENT)
    return render_template("admin/privacy/list.html", page=page)


@blueprint.post("/<uuid:user_id>/export")
def export_student(user_id: UUID) -> ResponseReturnValue:
    student = _get_student(user_id)
    archive_file = service.export_student(get_administrator(), student)
    db.session.commit()
    return send_file(
        archive_file, as_attachment=True, download_name=f"bandstep-{student.username}.zip"
    )


@blueprint.route("/<uuid:user_id>/erase", methods=["GET", "POST"])
def erase_student(user_id: UUID) -> ResponseReturnValue:
    student = _get_student(user_id)
    form = ErasureForm(student)
    if not form.validate_on_submit():
        return render_form("admin/privacy/erase.html", form, student=student)
    service.erase_student(get_administrator(), student)
    db.session.commit()
    flash("The student’s account and data are erased.")
    return redirect(url_for(".list_students"))


def _get_student(user_id: UUID) -> User:
    user = get_school_record(get_school_id(), User, user_id)
    if user.role is not Role.STUDENT:
        raise NotFoundError("student", user_id)
    return user
