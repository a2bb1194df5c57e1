"""Socket authentication, and events addressed to users.

A socket joins the room of its session. Each event's rooms are read from PostgreSQL, so a socket
whose session has ended, or whose user is disabled, receives nothing more.
"""

from collections.abc import Collection
from typing import Any
from uuid import UUID

import flask_socketio
from flask import session as socket_session
from marshmallow import ValidationError
from sqlalchemy import exc, select

from bandstep.auth.errors import SessionExpiredError
from bandstep.auth.models import AuthSession
from bandstep.auth.schemas import SocketHandshakeSchema
from bandstep.auth.service import decode_session_id, get_active_session
from bandstep.clock import get_current_time
from bandstep.database import run_after_commit
from bandstep.errors import ApiError
from bandstep.extensions import db, socketio
from bandstep.realtime import emit_to_rooms
from bandstep.schools.models import User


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


def get_socket_user() -> User:
    """Return the user of the socket whose event is being handled, checking the session again."""
    return get_active_session(socket_session["auth_session_id"]).user


def emit_to_users(user_ids: Collection[UUID], event_name: str, payload: dict[str, Any]) -> None:
    """Send an event to the open sockets of user_ids after the next commit."""
    session_ids = db.session.scalars(
        select(AuthSession.id)
        .join(AuthSession.user)
        .where(
            AuthSession.user_id.in_(user_ids),
            AuthSession.expires_at > get_current_time(),
            ~User.is_disabled,
        )
    )
    rooms = [str(session_id) for session_id in session_ids]
    run_after_commit(lambda: emit_to_rooms(rooms, event_name, payload))


def _read_session_id(handshake: Any) -> UUID:
    try:
        token = SocketHandshakeSchema().load(handshake)["token"]
    except ValidationError as error:
        raise SessionExpiredError from error
    return decode_session_id(token, "access")
