from uuid import UUID

from flask import Blueprint, flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue

from bandstep.admin.accounts.search import (
    build_member_filter,
    fetch_account_page,
    read_selected_ids,
)
from bandstep.admin.batches.resets import start_password_reset
from bandstep.admin.batches.views import commit_batch
from bandstep.admin.classes import service
from bandstep.admin.classes.forms import ClassForm
from bandstep.admin.courses.assignments import assign_class_courses, list_class_courses
from bandstep.admin.forms import render_form
from bandstep.admin.guard import get_administrator, get_school_id
from bandstep.admin.paging import fetch_table_page
from bandstep.admin.records import get_school_record
from bandstep.admin.templating import build_query_string
from bandstep.admin.text import format_count
from bandstep.extensions import db
from bandstep.schools.models import SchoolClass, User

blueprint = Blueprint("classes", __name__, url_prefix="/classes")


@blueprint.get("")
def list_classes() -> str:
    page = fetch_table_page(service.select_classes(get_school_id()))
    return render_template("admin/classes/list.html", page=page)


@blueprint.route("/new", methods=["GET", "POST"])
def create_class() -> ResponseReturnValue:
    form = ClassForm(get_school_id())
    if not form.validate_on_submit():
        return render_form("admin/classes/form.html", form, school_class=None)
    school_class = service.create_class(get_administrator(), form.name.data)
    db.session.commit()
    flash("The class is created.")
    return redirect(url_for(".show_class", class_id=school_class.id))


@blueprint.get("/<uuid:class_id>")
def show_class(class_id: UUID) -> str:
    school_class = _get_class(class_id)
    return render_template(
        "admin/classes/detail.html",
        school_class=school_class,
        page=fetch_account_page(build_member_filter(class_id)),
        student_count=len(service.list_active_student_ids(school_class)),
        courses=list_class_courses(school_class),
    )


@blueprint.route("/<uuid:class_id>/edit", methods=["GET", "POST"])
def rename_class(class_id: UUID) -> ResponseReturnValue:
    school_class = _get_class(class_id)
    form = ClassForm(school_class.school_id, school_class)
    if not form.validate_on_submit():
        return render_form("admin/classes/form.html", form, school_class=school_class)
    service.rename_class(get_administrator(), school_class, form.name.data)
    db.session.commit()
    flash("The class is saved.")
    return redirect(url_for(".show_class", class_id=class_id))


@blueprint.post("/<uuid:class_id>/delete")
def delete_class(class_id: UUID) -> ResponseReturnValue:
    service.delete_class(get_administrator(), _get_class(class_id))
    db.session.commit()
    flash("The class is deleted. Its members keep their accounts.")
    return redirect(url_for(".list_classes"))


@blueprint.get("/<uuid:class_id>/members")
def list_candidates(class_id: UUID) -> str:
    school_class = _get_class(class_id)
    is_candidate = ~build_member_filter(class_id) & ~User.is_disabled
    return render_template(
        "admin/classes/candidates.html",
        school_class=school_class,
        page=fetch_account_page(is_candidate),
        class_choices=service.list_class_choices(school_class.school_id),
    )


@blueprint.post("/<uuid:class_id>/members")
def add_members(class_id: UUID) -> ResponseReturnValue:
    school_class = _get_class(class_id)
    user_ids = read_selected_ids(~build_member_filter(class_id), ~User.is_disabled)
    if not user_ids:
        return redirect(url_for(".list_candidates", class_id=class_id) + build_query_string())
    service.add_members(get_administrator(), school_class, user_ids)
    db.session.commit()
    flash(f"Added {format_count(len(user_ids), 'member')}.")
    return redirect(url_for(".show_class", class_id=class_id))


@blueprint.post("/<uuid:class_id>/members/remove")
def remove_members(class_id: UUID) -> ResponseReturnValue:
    school_class = _get_class(class_id)
    if user_ids := read_selected_ids(build_member_filter(class_id)):
        service.remove_members(get_administrator(), school_class, user_ids)
        db.session.commit()
        flash(f"Removed {format_count(len(user_ids), 'member')}.")
    return redirect(url_for(".show_class", class_id=class_id) + build_query_string())


@blueprint.post("/<uuid:class_id>/courses")
def assign_courses(class_id: UUID) -> ResponseReturnValue:
    course_ids = request.form.getlist("course_id", type=UUID)
    assign_class_courses(get_administrator(), _get_class(class_id), course_ids)
    db.session.commit()
    flash("The class’s courses are saved.")
    return redirect(url_for(".show_class", class_id=class_id))


@blueprint.post("/<uuid:class_id>/reset-passwords")
def reset_class_passwords(class_id: UUID) -> ResponseReturnValue:
    school_class = _get_class(class_id)
    student_ids = service.list_active_student_ids(school_class)
    title = f"New slips for {school_class.name}"
    return commit_batch(start_password_reset(get_administrator(), student_ids, title))


def _get_class(class_id: UUID) -> SchoolClass:
    return get_school_record(get_school_id(), SchoolClass, class_id)
