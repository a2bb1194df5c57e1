"""Validates, stores and finds Speaking recordings."""

import os
import shutil
from http import HTTPStatus
from pathlib import Path
from typing import IO
from uuid import UUID

from flask import current_app
from gevent import get_hub
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from bandstep.attempts.audio_probe import AudioProbe, probe_audio
from bandstep.attempts.models import Recording
from bandstep.attempts.unattached_recordings import delete_excess_recordings
from bandstep.errors import ApiError, InvalidFieldError, NotFoundError
from bandstep.extensions import db
from bandstep.schools.access import build_visible_student_filter
from bandstep.schools.models import User

MAX_RECORDING_BYTES = 10 * 1024 * 1024
MAX_RECORDING_SECONDS = 180
RECORDING_TOLERANCE_SECONDS = 2


class RecordingTooLargeError(ApiError):
    def __init__(self) -> None:
        message = f"file exceeds {MAX_RECORDING_BYTES} bytes."
        status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
        super().__init__(status, "recording_too_large", message, {"file": [message]})


def store_recording(student: User, recording_id: UUID, stream: IO[bytes]) -> Recording:
    """Validate stream and write it to disk. A repeated recording_id keeps the first file."""
    probe = _validate_audio(stream)
    # A concurrent upload of the same id waits here until this transaction ends.
    recording = db.session.scalar(
        insert(Recording)
        .values(
            id=recording_id,
            user_id=student.id,
            file_format=probe.file_format,
            duration_seconds=round(probe.duration_seconds, 2),
        )
        .on_conflict_do_nothing()
        .returning(Recording)
    )
    if recording is None:
        return get_visible_recording(student, recording_id)
    get_hub().threadpool.apply(_write_durably, (stream, recording.path))
    delete_excess_recordings(student)
    return recording


def get_visible_recording(viewer: User, recording_id: UUID) -> Recording:
    """Return a recording of viewer or of viewer's current mentee, or raise NotFoundError."""
    recording = db.session.scalar(
        select(Recording)
        .join(User, User.id == Recording.user_id)
        .where(Recording.id == recording_id, build_visible_student_filter(viewer))
    )
    if recording is None:
        raise NotFoundError("recording", recording_id)
    return recording


def _validate_audio(stream: IO[bytes]) -> AudioProbe:
    byte_count = stream.seek(0, os.SEEK_END)
    if byte_count > MAX_RECORDING_BYTES:
        raise RecordingTooLargeError
    if byte_count == 0:
        raise InvalidFieldError("file", "recording_empty", "file has no bytes.")
    stream.seek(0)
    file_formats = list(current_app.config["RECORDING_MEDIA_TYPES"])
    max_seconds = MAX_RECORDING_SECONDS + RECORDING_TOLERANCE_SECONDS
    # On the event loop, decoding would delay every socket.
    probe: AudioProbe | None = get_hub().threadpool.apply(
        probe_audio, (stream, file_formats, max_seconds)
    )
    if probe is None:
        message = f"file cannot be decoded as {' or '.join(file_formats)} audio."
        raise InvalidFieldError("file", "recording_undecodable", message)
    if probe.duration_seconds == 0:
        raise InvalidFieldError("file", "recording_empty", "file has no audio samples.")
    if probe.duration_seconds > max_seconds:
        message = f"file is longer than {MAX_RECORDING_SECONDS} seconds."
        raise InvalidFieldError("file", "recording_too_long", message)
    return probe


def _write_durably(stream: IO[bytes], path: Path) -> None:
    """Write stream to path and sync it, because the phone deletes its copy on the response."""
    path.parent.mkdir(parents=True, exist_ok=True)
    stream.seek(0)
    with path.open("wb") as file:
        shutil.copyfileobj(stream, file)
    for synced_path in (path, path.parent, path.parent.parent):
        descriptor = os.open(synced_path, os.O_RDONLY)
        try:
            os.fsync(descriptor)
        finally:
            os.close(descriptor)
