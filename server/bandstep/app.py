"""The application factory."""

from collections.abc import Mapping
from pathlib import Path
from typing import Any

from flask import Flask, Response
from werkzeug.middleware.proxy_fix import ProxyFix

# Importing these modules registers their Socket.IO event handlers.
import bandstep.auth.sockets
import bandstep.chat.sockets  # noqa: F401
from bandstep import health
from bandstep.admin import jobs as admin_jobs
from bandstep.admin.console import init_console
from bandstep.ai.client import AiClient
from bandstep.api import init_api
from bandstep.assessments import routes as assessment_routes
from bandstep.attempts import routes as attempt_routes
from bandstep.auth import routes as auth_routes
from bandstep.chat import routes as chat_routes
from bandstep.consents import routes as consent_routes
from bandstep.content import routes as content_routes
from bandstep.courses import routes as course_routes
from bandstep.cycles import routes as cycle_routes
from bandstep.drills import routes as drill_routes
from bandstep.extensions import babel, db, jwt, limiter, migrate
from bandstep.feedback import jobs as feedback_jobs
from bandstep.feedback import routes as feedback_routes
from bandstep.home import routes as home_routes
from bandstep.jobs import init_celery
from bandstep.mail import init_mail
from bandstep.mentees import routes as mentee_routes
from bandstep.missions import routes as mission_routes
from bandstep.notifications import jobs as notification_jobs
from bandstep.realtime import init_realtime
from bandstep.reports import routes as report_routes
from bandstep.reviews import routes as review_routes

MIGRATIONS_DIRECTORY = Path(__file__).parents[1] / "migrations"

BLUEPRINTS = [
    health.blueprint,
    auth_routes.blueprint,
    consent_routes.blueprint,
    content_routes.blueprint,
    attempt_routes.blueprint,
    feedback_routes.blueprint,
    assessment_routes.blueprint,
    cycle_routes.blueprint,
    drill_routes.blueprint,
    mission_routes.blueprint,
    course_routes.blueprint,
    report_routes.blueprint,
    review_routes.blueprint,
    chat_routes.blueprint,
    home_routes.blueprint,
    mentee_routes.blueprint,
]

PERIODIC_TASKS = {
    **feedback_jobs.PERIODIC_TASKS,
    **notification_jobs.PERIODIC_TASKS,
    **admin_jobs.PERIODIC_TASKS,
}


def create_app(config: Mapping[str, Any], ai_client: AiClient | None) -> Flask:
    """Build the application. With no ai_client, every productive attempt waits for a mentor."""
    app = Flask("bandstep", static_folder=None)
    app.config.from_mapping(config)
    app.extensions["ai_client"] = ai_client

    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    babel.init_app(app)
    jwt.init_app(app)
    limiter.init_app(app)
    init_api(app, BLUEPRINTS)
    init_celery(app, PERIODIC_TASKS)
    init_console(app)
    init_mail(app)
    init_realtime(app)

    app.after_request(_add_security_headers)
    proxy_count = app.config["TRUSTED_PROXY_COUNT"]
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app


def _add_security_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
