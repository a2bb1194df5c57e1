"""Assembles the console."""

from flask import Blueprint, Flask, Response, request

from bandstep.admin.accounts import views as account_views
from bandstep.admin.administrators import views as administrator_views
from bandstep.admin.audit import views as audit_views
from bandstep.admin.batches import views as batch_views
from bandstep.admin.classes import views as class_views
from bandstep.admin.commands import school_commands
from bandstep.admin.courses import views as course_views
from bandstep.admin.error_pages import register_error_pages
from bandstep.admin.guard import guard_request, init_guard
from bandstep.admin.lessons import views as lesson_views
from bandstep.admin.overview import views as overview_views
from bandstep.admin.pairings import views as pairing_views
from bandstep.admin.privacy import views as privacy_views
from bandstep.admin.roster import views as roster_views
from bandstep.admin.templating import init_templating

CONTENT_SECURITY_POLICY = (
    "default-src 'self'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'; "
    "object-src 'none'"
)
STATIC_MAX_AGE_SECONDS = 7 * 24 * 3600

AREA_BLUEPRINTS = [
    account_views.blueprint,
    administrator_views.blueprint,
    audit_views.blueprint,
    batch_views.blueprint,
    class_views.blueprint,
    course_views.blueprint,
    lesson_views.blueprint,
    overview_views.blueprint,
    pairing_views.blueprint,
    privacy_views.blueprint,
    roster_views.blueprint,
]


def init_console(app: Flask) -> None:
    """Register the console's pages and the `flask school` commands on app."""
    blueprint = Blueprint(
        "admin", __name__, url_prefix="/admin", static_folder="static", template_folder="templates"
    )
    blueprint.before_request(guard_request)
    blueprint.after_app_request(_add_console_headers)
    register_error_pages(blueprint)
    for area_blueprint in AREA_BLUEPRINTS:
        blueprint.register_blueprint(area_blueprint)
    init_guard(app)
    init_templating(app)
    app.register_blueprint(blueprint)
    app.cli.add_command(school_commands)


def _add_console_headers(response: Response) -> Response:
    """The server's only HTML is the console's, including the pages for URLs that match no rule."""
    if response.mimetype == "text/html":
        response.headers["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
        response.headers["Referrer-Policy"] = "same-origin"
    elif request.endpoint == "admin.static":
        response.headers["Cache-Control"] = f"max-age={STATIC_MAX_AGE_SECONDS}"
    return response
