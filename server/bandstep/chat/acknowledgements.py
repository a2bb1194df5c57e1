"""Gives a socket event what a route has: authentication, validation, one commit and errors."""

import logging
import traceback
from collections.abc import Callable
from functools import wraps
from http import HTTPStatus
from typing import Any

from marshmallow import ValidationError

from bandstep.auth.sockets import get_socket_user
from bandstep.chat.models import ChatMessage
from bandstep.chat.schemas import AcknowledgementSchema
from bandstep.errors import ApiError, SchemaValidationError
from bandstep.extensions import db
from bandstep.schemas import ApiSchema

logger = logging.getLogger(__name__)

Acknowledgement = dict[str, Any]
EventHandler = Callable[..., ChatMessage | None]

_ACKNOWLEDGEMENT_SCHEMA = AcknowledgementSchema()


def acknowledge_event(
    schema: ApiSchema,
) -> Callable[[EventHandler], Callable[..., Acknowledgement]]:
    """Return a decorator. The handler gets the socket's user, then the fields of schema."""

    def wrap_handler(handler: EventHandler) -> Callable[..., Acknowledgement]:
        @wraps(handler)
        def handle_event(payload: Any = None, *_other_arguments: Any) -> Acknowledgement:
            try:
                message = handler(get_socket_user(), **schema.load(payload))
                db.session.commit()
            except Exception as error:
                api_error = _convert_error(error, handler.__name__)
                return {"status": api_error.status, "error": api_error.build_body()}
            return _build_acceptance(message)

        return handle_event

    return wrap_handler


def _build_acceptance(message: ChatMessage | None) -> Acknowledgement:
    body = {"message": message} if message else {}
    return dict(_ACKNOWLEDGEMENT_SCHEMA.dump({"status": HTTPStatus.OK, **body}))


def _convert_error(error: Exception, handler_name: str) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, ValidationError):
        return SchemaValidationError(error.messages)
    # An exception's text can quote the chat message, so only its type and stack are logged.
    stack = "".join(traceback.format_tb(error.__traceback__))
    logger.error("%s raised %s.\n%s", handler_name, type(error).__name__, stack)
    message = "The server could not handle the event."
    return ApiError(HTTPStatus.INTERNAL_SERVER_ERROR, "server_error", message)
