from uuid import UUID

from flask import Blueprint, flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue

from bandstep.admin.accounts import service
from bandstep.admin.accounts.forms import AccountForm, NewAccountForm
from bandstep.admin.accounts.search import fetch_account_page, read_selected_ids
from bandstep.admin.batches.resets import start_password_reset
from bandstep.admin.batches.views import commit_batch
from bandstep.admin.classes.service import insert_memberships, list_class_choices
from bandstep.admin.forms import render_form
from bandstep.admin.guard import get_administrator, get_school_id
from bandstep.admin.pairings.service import list_mentee_ids
from bandstep.admin.records import get_school_record
from bandstep.admin.templating import build_query_string
from bandstep.admin.text import format_count
from bandstep.courses.classes import list_user_classes
from bandstep.extensions import db
from bandstep.schools.models import User

blueprint = Blueprint("accounts", __name__, url_prefix="/accounts")


@blueprint.get("")
def list_accounts() -> str:
    return render_template(
        "admin/accounts/list.html",
        page=fetch_account_page(),
        class_choices=list_class_choices(get_school_id()),
    )


@blueprint.route("/new", methods=["GET", "POST"])
def create_account() -> ResponseReturnValue:
    form = NewAccountForm(get_school_id())
    if not form.validate_on_submit():
        return render_form("admin/accounts/new.html", form)
    user, batch = service.create_account(get_administrator(), form.build_details())
    if form.class_id.data:
        insert_memberships([(form.class_id.data, user.id)])
    return commit_batch(batch)


@blueprint.route("/<uuid:user_id>", methods=["GET", "POST"])
def edit_account(user_id: UUID) -> ResponseReturnValue:
    user = _get_user(user_id)
    form = AccountForm(user.school_id, user)
    if not form.validate_on_submit():
        return render_form(
            "admin/accounts/edit.html",
            form,
            user=user,
            classes=list_user_classes(user),
            mentee_count=len(list_mentee_ids(user)),
        )
    unpaired_count = service.update_account(get_administrator(), user, form.build_details())
    db.session.commit()
    _flash_result("The account is saved.", unpaired_count)
    return redirect(url_for(".edit_account", user_id=user_id))


@blueprint.post("/<uuid:user_id>/disable")
def disable_account(user_id: UUID) -> ResponseReturnValue:
    unpaired_count = service.disable_accounts(get_administrator(), [_get_user(user_id).id])
    db.session.commit()
    _flash_result("The account is disabled.", unpaired_count)
    return redirect(url_for(".edit_account", user_id=user_id))


@blueprint.post("/<uuid:user_id>/enable")
def enable_account(user_id: UUID) -> ResponseReturnValue:
    service.enable_account(get_administrator(), _get_user(user_id))
    db.session.commit()
    flash("The account is enabled.")
    return redirect(url_for(".edit_account", user_id=user_id))


@blueprint.post("/<uuid:user_id>/reset-password")
def reset_password(user_id: UUID) -> ResponseReturnValue:
    return commit_batch(service.reset_password(get_administrator(), _get_user(user_id)))


@blueprint.post("/disable")
def disable_selected_accounts() -> ResponseReturnValue:
    if user_ids := read_selected_ids():
        unpaired_count = service.disable_accounts(get_administrator(), user_ids)
        db.session.commit()
        _flash_result(f"Disabled {format_count(len(user_ids), 'account')}.", unpaired_count)
    return redirect(url_for(".list_accounts") + build_query_string())


@blueprint.post("/reset-passwords")
def reset_selected_passwords() -> ResponseReturnValue:
    if user_ids := read_selected_ids():
        return commit_batch(start_password_reset(get_administrator(), user_ids, "New slips"))
    return redirect(url_for(".list_accounts") + build_query_string())


def _get_user(user_id: UUID) -> User:
    return get_school_record(get_school_id(), User, user_id)


def _flash_result(message: str, unpaired_count: int) -> None:
    flash(message)
    if unpaired_count:
        students = format_count(unpaired_count, "student")
        flash(f"This left {students} with no mentor. Choose a new one under Pairings.", "warning")
