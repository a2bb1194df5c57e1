from http import HTTPStatus

from flask import request
from sqlalchemy.orm.exc import StaleDataError

from bandstep.api import ApiBlueprint
from bandstep.auth import service
from bandstep.auth.errors import SessionExpiredError
from bandstep.auth.guards import read_session_id, require_user
from bandstep.auth.schemas import (
    CredentialsSchema,
    ProfileUpdateSchema,
    SessionTokensSchema,
    SocketHandshakeSchema,
)
from bandstep.auth.throttle import reset_sign_in_throttle, throttle_sign_in
from bandstep.extensions import db
from bandstep.schools.models import Language, User
from bandstep.schools.schemas import UserSchema

blueprint = ApiBlueprint("auth", __name__, socket_schemas=(SocketHandshakeSchema,))


def _read_account() -> tuple[str, str]:
    """Return the school code and username of a sign-in request that is not validated yet."""
    match request.get_json(silent=True):
        case {"schoolCode": str(school_code), "username": str(username)}:
            return school_code, username
        case _:
            return "", ""


@blueprint.post("/auth/login")
@throttle_sign_in(_read_account)
@blueprint.doc(security=[])
@blueprint.arguments(CredentialsSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, SessionTokensSchema)
def sign_in(
    school_code: str, username: str, password: str, ui_language: Language | None = None
) -> service.SessionTokens:
    """Open a session. uiLanguage is saved to the profile at the first sign-in only."""
    user = service.authenticate_user(school_code, username, password)
    tokens = service.start_session(user, ui_language)
    db.session.commit()
    reset_sign_in_throttle()
    return tokens


@blueprint.post("/auth/refresh")
@blueprint.response(HTTPStatus.OK, SessionTokensSchema)
def refresh_session() -> service.SessionTokens:
    """Issue new tokens. The bearer token is the refresh token."""
    tokens = service.extend_session(service.get_active_session(read_session_id("refresh")))
    try:
        db.session.commit()
    except StaleDataError as error:
        # The session was revoked after it was read.
        raise SessionExpiredError from error
    return tokens


@blueprint.post("/auth/logout")
@blueprint.response(HTTPStatus.NO_CONTENT)
def sign_out() -> None:
    """Revoke the session. The bearer token is the refresh token."""
    service.revoke_session(read_session_id("refresh"))
    db.session.commit()


@blueprint.get("/me")
@require_user
@blueprint.response(HTTPStatus.OK, UserSchema)
def get_profile(user: User) -> User:
    """Return the signed-in user."""
    return user


@blueprint.put("/me")
@require_user
@blueprint.arguments(ProfileUpdateSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, UserSchema)
def update_profile(
    user: User, ui_language: Language | None = None, is_mail_enabled: bool | None = None
) -> User:
    """Change the settings that a user controls. The school sets the other fields."""
    if ui_language is not None:
        user.selected_language = ui_language
    if is_mail_enabled is not None:
        user.is_mail_enabled = is_mail_enabled
    db.session.commit()
    return user
