from functools import wraps
from http import HTTPStatus
from typing import Any
from uuid import UUID

from flask import Response, current_app, request, send_from_directory
from werkzeug.datastructures import FileStorage
from werkzeug.exceptions import RequestEntityTooLarge

from bandstep.api import MULTIPART_OVERHEAD_BYTES, ApiBlueprint
from bandstep.attempts import recordings, service
from bandstep.attempts.access import resolve_student
from bandstep.attempts.models import Attempt, Recording
from bandstep.attempts.schemas import (
    AttemptPageSchema,
    AttemptQuerySchema,
    AttemptSchema,
    RecordingSchema,
    RecordingUploadSchema,
)
from bandstep.auth.guards import View, require_student, require_user
from bandstep.extensions import db
from bandstep.pagination import Page
from bandstep.schools.models import User

blueprint = ApiBlueprint("attempts", __name__)


def _accept_recording_body(view: View) -> View:
    """Raise the body limit for view, and hold no database connection during a slow upload."""

    @wraps(view)
    def call_view(student: User, **path_arguments: Any) -> Any:
        request.max_content_length = recordings.MAX_RECORDING_BYTES + MULTIPART_OVERHEAD_BYTES
        db.session.close()
        try:
            return view(student, **path_arguments)
        except RequestEntityTooLarge as error:
            raise recordings.RecordingTooLargeError from error

    return call_view


@blueprint.put("/recordings/<uuid:recording_id>")
@require_student
@_accept_recording_body
@blueprint.arguments(RecordingUploadSchema, location="files", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, RecordingSchema)
def upload_recording(student: User, recording_id: UUID, file: FileStorage) -> Recording:
    """Store a recording under a client-made id. A repeat returns the first upload's record."""
    recording = recordings.store_recording(student, recording_id, file.stream)
    db.session.commit()
    return recording


@blueprint.get("/recordings/<uuid:recording_id>/audio")
@require_user
@blueprint.response(HTTPStatus.OK, {"type": "string", "format": "binary"}, content_type="audio/mp4")
def download_recording(user: User, recording_id: UUID) -> Response:
    """Return a recording's audio to its student or their current mentor."""
    recording = recordings.get_visible_recording(user, recording_id)
    media_type = current_app.config["RECORDING_MEDIA_TYPES"][recording.file_format]
    response = send_from_directory(recording.path.parent, recording.path.name, mimetype=media_type)
    response.headers["Cache-Control"] = "no-store"
    return response


@blueprint.get("/attempts")
@require_user
@blueprint.arguments(AttemptQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, AttemptPageSchema)
def list_attempts(
    user: User,
    limit: int,
    cursor: str | None = None,
    drill_id: str | None = None,
    student_id: UUID | None = None,
) -> Page[Attempt]:
    """Return a student's attempt history, newest first."""
    return service.fetch_attempt_page(resolve_student(user, student_id), drill_id, limit, cursor)


@blueprint.get("/attempts/<uuid:attempt_id>")
@require_user
@blueprint.response(HTTPStatus.OK, AttemptSchema)
def get_attempt(user: User, attempt_id: UUID) -> Attempt:
    """Return an attempt with its feedback to its student or their current mentor."""
    return service.get_visible_attempt(user, attempt_id)
