"""The API's one error shape."""

from http import HTTPStatus
from typing import Any

from werkzeug.exceptions import HTTPException

FieldErrors = dict[str, list[str]]

_CODE_BY_STATUS = {
    HTTPStatus.NOT_FOUND: "not_found",
    HTTPStatus.METHOD_NOT_ALLOWED: "method_not_allowed",
    HTTPStatus.TOO_MANY_REQUESTS: "rate_limited",
    HTTPStatus.INTERNAL_SERVER_ERROR: "server_error",
}


class ApiError(Exception):
    """A refusal with a stable code, which the app maps to translated text."""

    def __init__(
        self, status: HTTPStatus, code: str, message: str, fields: FieldErrors | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.fields = fields or {}

    def build_body(self) -> dict[str, Any]:
        """Return the JSON body of an HTTP response or a socket acknowledgement."""
        return {"code": self.code, "message": self.message, "fieldErrors": self.fields}


class NotFoundError(ApiError):
    """The record does not exist, or belongs to another user or school."""

    def __init__(self, record_type: str, record_id: object) -> None:
        super().__init__(HTTPStatus.NOT_FOUND, "not_found", f"No {record_type} has id {record_id}.")


class ConflictError(ApiError):
    """The record's current state does not allow the request."""

    def __init__(self, code: str, message: str) -> None:
        super().__init__(HTTPStatus.CONFLICT, code, message)


class InvalidFieldError(ApiError):
    """One field breaks a rule that has its own code, such as a length limit."""

    def __init__(self, field_name: str, code: str, message: str) -> None:
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, code, message, {field_name: [message]})


class SchemaValidationError(ApiError):
    """A payload does not match its schema. messages is marshmallow's nested dictionary."""

    def __init__(self, messages: Any) -> None:
        fields = flatten_messages(messages)
        message = f"Invalid fields: {', '.join(fields)}."
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, "validation_failed", message, fields)


def flatten_messages(messages: Any, path: str = "") -> FieldErrors:
    """Return marshmallow's nested messages keyed by dotted field path."""
    if not isinstance(messages, dict):
        return {path: [str(message) for message in messages]}
    fields: FieldErrors = {}
    for key, nested_messages in messages.items():
        fields |= flatten_messages(nested_messages, f"{path}.{key}" if path else str(key))
    return fields


def convert_http_exception(error: HTTPException) -> ApiError:
    """Return the ApiError for an exception that Flask, Werkzeug or webargs raised."""
    messages_by_location = getattr(error, "data", {}).get("messages")
    if error.code == HTTPStatus.UNPROCESSABLE_ENTITY and messages_by_location:
        (messages,) = messages_by_location.values()
        return SchemaValidationError(messages)
    status = HTTPStatus(error.code or HTTPStatus.INTERNAL_SERVER_ERROR)
    return ApiError(status, _CODE_BY_STATUS.get(status, "bad_request"), error.description or "")
