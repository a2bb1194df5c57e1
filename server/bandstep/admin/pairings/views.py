from uuid import UUID

from flask import Blueprint, flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue

from bandstep.admin.accounts.search import (
    IS_ACTIVE_STUDENT,
    fetch_account_page,
    read_selected_ids,
)
from bandstep.admin.classes.service import list_class_choices
from bandstep.admin.guard import get_administrator, get_school_id
from bandstep.admin.paging import fetch_table_page
from bandstep.admin.pairings import service
from bandstep.admin.records import get_school_record
from bandstep.admin.templating import build_query_string
from bandstep.extensions import db
from bandstep.schools.models import User

blueprint = Blueprint("pairings", __name__, url_prefix="/pairings")


@blueprint.get("")
def list_pairings() -> str:
    return render_template(
        "admin/pairings/students.html",
        page=fetch_account_page(IS_ACTIVE_STUDENT),
        class_choices=list_class_choices(get_school_id()),
        mentor_choices=service.list_mentor_choices(get_school_id()),
    )


@blueprint.post("")
def pair_students() -> ResponseReturnValue:
    if mentor := _read_chosen_mentor():
        _pair_selected_students(mentor)
    return redirect(url_for(".list_pairings") + build_query_string())


@blueprint.post("/remove")
def unpair_students() -> ResponseReturnValue:
    _pair_selected_students(None)
    return redirect(url_for(".list_pairings") + build_query_string())


@blueprint.get("/mentors")
def list_mentors() -> str:
    page = fetch_table_page(service.select_mentor_loads(get_school_id()))
    return render_template("admin/pairings/mentors.html", page=page)


@blueprint.route("/mentors/<uuid:former_mentor_id>/handover", methods=["GET", "POST"])
def hand_over_students(former_mentor_id: UUID) -> ResponseReturnValue:
    mentor = get_school_record(get_school_id(), User, former_mentor_id)
    if request.method == "POST" and (successor := _read_chosen_mentor()):
        description = service.hand_over_students(get_administrator(), mentor, successor)
        db.session.commit()
        flash(f"{description}.")
        return redirect(url_for(".list_mentors"))
    return render_template(
        "admin/pairings/handover.html",
        mentor=mentor,
        mentee_count=len(service.list_mentee_ids(mentor)),
        mentor_choices=service.list_mentor_choices(mentor.school_id),
    )


def _read_chosen_mentor() -> User | None:
    mentor = service.find_mentor(get_school_id(), request.form.get("mentor_id", type=UUID))
    if mentor is None:
        flash("Choose a mentor from the list.", "error")
    return mentor


def _pair_selected_students(mentor: User | None) -> None:
    if student_ids := read_selected_ids(IS_ACTIVE_STUDENT):
        description = service.pair_students(get_administrator(), student_ids, mentor)
        db.session.commit()
        flash(f"{description}.")
