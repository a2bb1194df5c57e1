"""Route decorators that authenticate the request and pass its user as the view's first argument.

A guard goes directly under the route decorator, so it runs before arguments are parsed.
"""

from collections.abc import Callable
from functools import wraps
from http import HTTPStatus
from typing import Any
from uuid import UUID

from flask import request

from bandstep.auth.errors import SessionExpiredError
from bandstep.auth.service import decode_session_id, get_active_session
from bandstep.errors import ApiError
from bandstep.schools.models import Role

View = Callable[..., Any]


def require_user(view: View) -> View:
    """Allow any signed-in user."""
    return _guard_view(view, set(Role))


def require_student(view: View) -> View:
    """Allow students only."""
    return _guard_view(view, {Role.STUDENT})


def require_mentor(view: View) -> View:
    """Allow mentors only."""
    return _guard_view(view, {Role.MENTOR})


def read_session_id(token_type: str) -> UUID:
    """Return the session id in the request's bearer token."""
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise SessionExpiredError
    return decode_session_id(authorization.token, token_type)


def _guard_view(view: View, allowed_roles: set[Role]) -> View:
    @wraps(view)
    def call_view(**path_arguments: Any) -> Any:
        user = get_active_session(read_session_id("access")).user
        if user.role not in allowed_roles:
            message = f"The role {user.role} may not call {request.endpoint}."
            raise ApiError(HTTPStatus.FORBIDDEN, "wrong_role", message)
        return view(user, **path_arguments)

    return call_view
