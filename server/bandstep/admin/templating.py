"""The filters and functions that the console's templates call."""

from datetime import datetime
from functools import cache
from hashlib import sha256
from pathlib import Path
from urllib.parse import urlencode

from flask import Flask, request, url_for

from bandstep.admin.guard import get_administrator
from bandstep.admin.options import render_checkboxes, render_options
from bandstep.admin.text import format_count, format_date

_STATIC_DIRECTORY = Path(__file__).parent / "static"


def init_templating(app: Flask) -> None:
    """Register the filters and functions on app."""
    for template_filter in (format_count, format_date, format_initials, format_school_time):
        app.add_template_filter(template_filter)
    for function in (
        build_query_string,
        build_static_url,
        get_administrator,
        render_checkboxes,
        render_options,
    ):
        app.add_template_global(function)


def format_initials(display_name: str) -> str:
    """Return the first letters of the first and last words."""
    words = display_name.split()
    return "".join(word[0] for word in words[:1] + words[1:][-1:]).upper()


def format_school_time(timestamp: datetime) -> str:
    """Return "20 Mar 2027, 14:05" in the time zone of the administrator's school."""
    local_time = timestamp.astimezone(get_administrator().school.zone_info)
    return f"{format_date(local_time)}, {local_time:%H:%M}"


def build_query_string(**changes: object) -> str:
    """Return the request's query string with changes applied, so that a link keeps the filters."""
    arguments = request.args.to_dict() | changes
    return f"?{urlencode(arguments)}" if arguments else ""


@cache
def build_static_url(filename: str) -> str:
    """Return a URL that changes with the file's content, so that browsers may cache it."""
    digest = sha256((_STATIC_DIRECTORY / filename).read_bytes()).hexdigest()
    return url_for("admin.static", filename=filename, v=digest[:8])
