"""Reads a request's JSON body before its guard and its rate limit run."""

from typing import Any

from flask import Request, request
from marshmallow import Schema, missing
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import BadRequest, RequestEntityTooLarge


class ArgumentsParser(FlaskParser):
    """Takes the JSON that read_json_body has parsed."""

    def load_json(self, req: Request, schema: Schema) -> Any:
        return req.get_json() if req.is_json and req.get_data() else missing


def read_json_body() -> None:
    """Receive, parse and cache the JSON body, or raise BadRequest or RequestEntityTooLarge.

    After the guard, a stalled upload would hold a database connection. Inside a rate limit's key
    function, an exception would make Flask-Limiter switch from Redis to empty in-memory counts.
    """
    if not request.is_json or not request.get_data():
        return
    # get_data truncates a chunked body at the limit without an error.
    if len(request.get_data()) == request.max_content_length and _has_unread_chunks():
        raise RequestEntityTooLarge
    try:
        request.get_json()
    except (BadRequest, RecursionError) as error:
        raise BadRequest("The request body cannot be parsed as JSON.") from error


def _has_unread_chunks() -> bool:
    return request.content_length is None and bool(request.input_stream.read(1))
