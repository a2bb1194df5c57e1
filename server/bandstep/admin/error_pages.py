"""HTML error pages. Outside /admin, errors are JSON."""

from http import HTTPStatus

from flask import Blueprint, current_app, render_template, request
from flask.typing import ResponseReturnValue
from flask_wtf.csrf import CSRFError
from sqlalchemy import exc
from werkzeug.exceptions import HTTPException, MethodNotAllowed, NotFound, RequestEntityTooLarge

from bandstep.errors import ApiError

_TEXTS_BY_STATUS: dict[int, tuple[str, str]] = {
    HTTPStatus.NOT_FOUND: (
        "Page not found",
        "The address is wrong, or what it pointed to has been deleted.",
    ),
    HTTPStatus.METHOD_NOT_ALLOWED: (
        "This page cannot be opened directly",
        "Use the buttons in the console to reach it.",
    ),
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: (
        "That is too large",
        "A roster can be up to 5 MB, and a form up to 256 KB. Go back and send something smaller.",
    ),
    HTTPStatus.TOO_MANY_REQUESTS: (
        "Too many attempts",
        "The password was wrong too many times. Wait 15 minutes, then try again.",
    ),
}
_DEFAULT_TEXTS = ("Something went wrong", "Go back and try again in a moment.")
_CSRF_TEXTS = ("This form has expired", "Nothing was changed. Go back, reload and send it again.")


def register_error_pages(blueprint: Blueprint) -> None:
    """Answer every error under blueprint's URL prefix with a page."""
    blueprint.register_error_handler(HTTPException, _handle_http_exception)
    # Flask prefers the API's handler for this status to the blueprint's general one.
    blueprint.register_error_handler(RequestEntityTooLarge, _handle_http_exception)
    blueprint.register_error_handler(CSRFError, _handle_csrf_error)
    blueprint.register_error_handler(ApiError, lambda error: _render_error_page(error.status))
    blueprint.register_error_handler(exc.OperationalError, _handle_database_outage)
    blueprint.register_error_handler(exc.TimeoutError, _handle_database_outage)

    @blueprint.before_app_request
    def handle_routing_error() -> ResponseReturnValue | None:
        """A URL that matches no rule belongs to no blueprint, so the handlers above miss it."""
        error = request.routing_exception
        is_console_path = f"{request.path}/".startswith(f"{blueprint.url_prefix}/")
        if is_console_path and isinstance(error, NotFound | MethodNotAllowed):
            return _handle_http_exception(error)
        return None


def _handle_http_exception(error: HTTPException) -> ResponseReturnValue:
    return _render_error_page(error.code or HTTPStatus.INTERNAL_SERVER_ERROR)


def _handle_csrf_error(_error: CSRFError) -> ResponseReturnValue:
    return _render_error_page(HTTPStatus.BAD_REQUEST, _CSRF_TEXTS)


def _handle_database_outage(error: exc.SQLAlchemyError) -> ResponseReturnValue:
    current_app.logger.error("PostgreSQL is unavailable: %s", error)
    return _render_error_page(HTTPStatus.SERVICE_UNAVAILABLE)


def _render_error_page(status: int, texts: tuple[str, str] | None = None) -> ResponseReturnValue:
    title, advice = texts or _TEXTS_BY_STATUS.get(status, _DEFAULT_TEXTS)
    return render_template("admin/error.html", title=title, advice=advice), status
