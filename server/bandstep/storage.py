"""Paths in STORAGE_DIRECTORY, which every server process shares."""

from pathlib import Path
from uuid import UUID

from flask import current_app


def get_recording_directory(user_id: UUID) -> Path:
    """Return the directory of one user's recordings."""
    return _get_storage_directory() / "recordings" / str(user_id)


def get_content_audio_directory() -> Path:
    """Return the directory of the question bank's audio, in every version ever loaded."""
    return _get_storage_directory() / "content-audio"


def _get_storage_directory() -> Path:
    return Path(current_app.config["STORAGE_DIRECTORY"])
