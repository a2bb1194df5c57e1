"""Sessions and their tokens."""

from dataclasses import dataclass
from threading import BoundedSemaphore
from uuid import UUID, uuid4

from flask import current_app
from flask_jwt_extended import create_access_token, create_refresh_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import delete, select
from sqlalchemy.orm import joinedload

from bandstep.auth.errors import AccountDisabledError, InvalidCredentialsError, SessionExpiredError
from bandstep.auth.models import AuthSession
from bandstep.auth.passwords import verify_password
from bandstep.clock import get_current_time
from bandstep.extensions import db
from bandstep.schools.identifiers import normalize_school_code, normalize_username
from bandstep.schools.models import Language, School, User

# One sign-in at a time per process. Otherwise a class that signs in together occupies every core
# and database connection, and delays chat.
_sign_in_semaphore = BoundedSemaphore(1)


@dataclass(frozen=True)
class SessionTokens:
    access_token: str
    refresh_token: str
    user: User


def authenticate_user(school_code: str, username: str, password: str) -> User:
    """Return the enabled user with these credentials. It ends the current transaction."""
    with _sign_in_semaphore:
        user_id, password_hash = _verify_credentials(school_code, username, password)
    # The row lock and the hash condition stop a sign-in from outliving a concurrent password reset.
    user = db.session.scalar(
        select(User)
        .where(User.id == user_id, User.password_hash == password_hash)
        .with_for_update(key_share=True)
    )
    if user is None:
        raise InvalidCredentialsError
    if user.is_disabled:
        raise AccountDisabledError
    return user


def start_session(user: User, ui_language: Language | None = None) -> SessionTokens:
    """Open a session for user. ui_language is saved only if the profile has no language yet."""
    user.selected_language = user.selected_language or ui_language
    db.session.execute(
        delete(AuthSession).where(
            AuthSession.user_id == user.id, AuthSession.expires_at <= get_current_time()
        )
    )
    auth_session = AuthSession(id=uuid4(), user=user)
    db.session.add(auth_session)
    return extend_session(auth_session)


def extend_session(auth_session: AuthSession) -> SessionTokens:
    """Issue new tokens. Earlier ones stay valid, so a refresh whose response is lost can repeat."""
    auth_session.expires_at = get_current_time() + current_app.config["JWT_REFRESH_TOKEN_EXPIRES"]
    subject = str(auth_session.id)
    return SessionTokens(
        create_access_token(subject), create_refresh_token(subject), auth_session.user
    )


def revoke_session(session_id: UUID) -> None:
    """Sign one device out."""
    db.session.execute(delete(AuthSession).where(AuthSession.id == session_id))


def revoke_user_sessions(user: User) -> None:
    """Sign user out on every device."""
    db.session.execute(delete(AuthSession).where(AuthSession.user_id == user.id))


def decode_session_id(token: str, token_type: str) -> UUID:
    """Return the session id in a valid token whose type is token_type: "access" or "refresh"."""
    try:
        claims = decode_token(token)
    except (JWTExtendedException, PyJWTError) as error:
        raise SessionExpiredError from error
    if claims["type"] != token_type:
        raise SessionExpiredError
    return UUID(claims["sub"])


def get_active_session(session_id: UUID) -> AuthSession:
    """Return the session with its user and school, unless it has ended or the user is disabled."""
    auth_session = db.session.scalar(
        select(AuthSession)
        .where(AuthSession.id == session_id, AuthSession.expires_at > get_current_time())
        .options(joinedload(AuthSession.user).joinedload(User.school))
    )
    if auth_session is None:
        raise SessionExpiredError
    if auth_session.user.is_disabled:
        raise AccountDisabledError
    return auth_session


def _verify_credentials(school_code: str, username: str, password: str) -> tuple[UUID, str]:
    """Return the id and password hash of the user with these credentials."""
    account = db.session.execute(
        select(User.id, User.password_hash)
        .join(User.school)
        .where(
            School.code == normalize_school_code(school_code),
            User.username == normalize_username(username),
        )
    ).one_or_none()
    # The hash is slow, so the connection returns to the pool first.
    db.session.rollback()
    is_password_valid = verify_password(password, account.password_hash if account else None)
    if account is None or not is_password_valid:
        raise InvalidCredentialsError
    return account.id, account.password_hash
