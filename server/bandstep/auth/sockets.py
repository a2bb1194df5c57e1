"""Socket authentication, and events addressed to users.

A socket joins the room of its session. Each event's rooms are read from PostgreSQL, so a socket
whose session has ended, or whose user is disabled, receives nothing more.
"""

from collections.abc import Collection, Iterable
from typing import Any, Protocol
from uuid import UUID

import flask_socketio
from flask import session as socket_session
from marshmallow import ValidationError
from sqlalchemy import ColumnElement, Select, bindparam, exc, select

from bandstep.auth.errors import AccountDisabledError, SessionExpiredError
from bandstep.auth.models import AuthSession
from bandstep.auth.schemas import SocketHandshakeSchema
from bandstep.auth.service import decode_session_id, get_active_session
from bandstep.clock import get_current_time
from bandstep.database import run_after_commit
from bandstep.errors import ApiError
from bandstep.extensions import db, socketio
from bandstep.realtime import emit_to_rooms
from bandstep.schools.models import Role, User

# Every chat event runs these statements, and building one takes longer than running it.
_UNEXPIRED_SESSIONS = (
    select(AuthSession.id)
    .join(AuthSession.user)
    .where(AuthSession.expires_at > bindparam("now", callable_=get_current_time))
)
_SOCKET_USER_STATEMENT = _UNEXPIRED_SESSIONS.with_only_columns(
    User.id, User.role, User.display_name, User.is_disabled
).where(AuthSession.id == bindparam("session_id"))


class UserIdentity(Protocol):
    """The attributes of a User that a socket event loads."""

    @property
    def id(self) -> UUID: ...

    @property
    def role(self) -> Role: ...

    @property
    def display_name(self) -> str: ...


@socketio.on("connect")
def authenticate_socket(handshake: Any = None) -> None:
    """Accept a handshake that has a valid access token. A refusal's message is its error code."""
    try:
        auth_session = get_active_session(_read_session_id(handshake))
    except ApiError as error:
        raise flask_socketio.ConnectionRefusedError(error.code) from error
    except (exc.OperationalError, exc.TimeoutError) as error:
        raise flask_socketio.ConnectionRefusedError("server_error") from error
    socket_session["auth_session_id"] = auth_session.id
    flask_socketio.join_room(str(auth_session.id))


def get_socket_user() -> UserIdentity:
    """Return the user of the socket whose event is being handled, checking the session again."""
    parameters = {"session_id": socket_session["auth_session_id"]}
    user = db.session.execute(_SOCKET_USER_STATEMENT, parameters).one_or_none()
    if user is None:
        raise SessionExpiredError
    if user.is_disabled:
        raise AccountDisabledError
    return user


def select_recipient_sessions(user_filter: ColumnElement[bool]) -> Select[UUID]:
    """Select the ids of the sessions that may receive events. user_filter applies to User."""
    return _UNEXPIRED_SESSIONS.where(user_filter, ~User.is_disabled)


def emit_to_users(user_ids: Collection[UUID], event_name: str, payload: dict[str, Any]) -> None:
    """Send an event to the open sockets of user_ids after the next commit."""
    session_ids = db.session.scalars(select_recipient_sessions(User.id.in_(user_ids)))
    emit_to_sessions(session_ids, event_name, payload)


def emit_to_sessions(session_ids: Iterable[UUID], event_name: str, payload: dict[str, Any]) -> None:
    """Send an event after the next commit. session_ids come from select_recipient_sessions."""
    rooms = [str(session_id) for session_id in session_ids]
    run_after_commit(lambda: emit_to_rooms(rooms, event_name, payload))


def _read_session_id(handshake: Any) -> UUID:
    try:
        token = SocketHandshakeSchema().load(handshake)["token"]
    except ValidationError as error:
        raise SessionExpiredError from error
    return decode_session_id(token, "access")
