"""The checks before every console request. A view needs a session unless it is listed here."""

from uuid import UUID

from flask import Flask, redirect, request, url_for
from flask.typing import ResponseReturnValue
from flask_login import LoginManager, current_user
from flask_wtf import CSRFProtect

from bandstep.admin.administrators.models import Administrator
from bandstep.admin.administrators.service import SIGN_IN_ENDPOINT, find_active_session
from bandstep.admin.records import lock_school
from bandstep.admin.roster.limits import MAX_FILE_BYTES
from bandstep.api import MULTIPART_OVERHEAD_BYTES

PUBLIC_ENDPOINTS = {"admin.static", SIGN_IN_ENDPOINT}

_UPLOAD_ENDPOINT = "admin.roster.upload_roster"

_csrf = CSRFProtect()


def init_guard(app: Flask) -> None:
    """Set up cookie sessions and CSRF tokens. The API uses neither."""
    app.config.update(
        SESSION_COOKIE_NAME="bandstep_console",
        SESSION_COOKIE_PATH="/admin",
        WTF_CSRF_CHECK_DEFAULT=False,
        # A token lasts as long as its session, so a lesson can take over an hour to write.
        WTF_CSRF_TIME_LIMIT=None,
        WTF_I18N_ENABLED=False,
    )
    _csrf.init_app(app)
    login_manager = LoginManager(app, add_context_processor=False)
    login_manager.user_loader(lambda session_id: find_active_session(UUID(session_id)))


def guard_request() -> ResponseReturnValue | None:
    """Require a session and, for a POST, a CSRF token and the school's lock."""
    is_public = request.endpoint in PUBLIC_ENDPOINTS
    if not is_public and not current_user.is_authenticated:
        return redirect(url_for(SIGN_IN_ENDPOINT))
    if request.endpoint == _UPLOAD_ENDPOINT:
        request.max_content_length = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES
    _csrf.protect()
    if not is_public and request.method == "POST":
        lock_school(get_school_id())
    return None


def get_administrator() -> Administrator:
    """Return the signed-in administrator."""
    administrator: Administrator = current_user.administrator
    return administrator


def get_school_id() -> UUID:
    """Return the id of the signed-in administrator's school."""
    return get_administrator().school_id
