from flask import Blueprint, flash, redirect, request, session, url_for
from flask.typing import ResponseReturnValue
from flask_login import current_user, login_user, logout_user

from bandstep.admin.administrators import service
from bandstep.admin.administrators.forms import PasswordChangeForm, SignInForm
from bandstep.admin.forms import render_form
from bandstep.admin.guard import get_administrator
from bandstep.admin.text import normalize_line
from bandstep.auth.throttle import reset_sign_in_throttle, throttle_sign_in
from bandstep.extensions import db

blueprint = Blueprint("administrators", __name__)


def _read_submitted_account() -> tuple[str, str]:
    """Normalise as SignInForm does, so that no other spelling of an account has its own count."""
    form = request.form
    return normalize_line(form.get("school_code")), normalize_line(form.get("username"))


def _read_signed_in_account() -> tuple[str, str]:
    administrator = get_administrator()
    return administrator.school.code, administrator.username


@blueprint.route("/sign-in", methods=["GET", "POST"])
@throttle_sign_in(_read_submitted_account)
def sign_in() -> ResponseReturnValue:
    if current_user.is_authenticated:
        return redirect(url_for("admin.overview.show_overview"))
    form = SignInForm()
    if form.validate_on_submit():
        console_session = service.start_session(
            form.data["school_code"], form.data["username"], form.data["password"]
        )
        if console_session:
            db.session.commit()
            reset_sign_in_throttle()
            session.clear()
            login_user(console_session)
            return redirect(url_for("admin.overview.show_overview"))
        form.form_errors.append("The school code, username or password is wrong.")
    return render_form("admin/administrators/sign_in.html", form)


@blueprint.post("/sign-out")
def sign_out() -> ResponseReturnValue:
    service.revoke_session(current_user.id)
    db.session.commit()
    logout_user()
    session.clear()
    return redirect(url_for(".sign_in"))


@blueprint.route("/password", methods=["GET", "POST"])
@throttle_sign_in(_read_signed_in_account)
def change_password() -> ResponseReturnValue:
    form = PasswordChangeForm()
    if not form.validate_on_submit():
        return render_form("admin/administrators/password.html", form)
    service.change_password(current_user, form.data["new_password"])
    db.session.commit()
    reset_sign_in_throttle()
    flash("Your password is changed, and your other sessions have ended.")
    return redirect(url_for("admin.overview.show_overview"))
