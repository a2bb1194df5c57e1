"""The JSON file beside each m4a file, which ties it to a script and times its lines."""

import json
from collections.abc import Sequence
from dataclasses import asdict
from pathlib import Path

import av
from marshmallow import ValidationError

from bandstep.content.format.hashes import hash_bytes
from bandstep.content.format.items import AudioClip
from bandstep.content.format.scripts import Audio, Script
from bandstep.content.parsing.scripts import AudioFileSchema

_AUDIO_SCHEMA = AudioFileSchema()


def read_audio_metadata(audio_path: Path) -> Audio | None:
    """Return None if either file is missing, or the metadata does not describe audio_path."""
    try:
        audio: Audio = _AUDIO_SCHEMA.loads(audio_path.with_suffix(".json").read_bytes())
        file_hash = hash_bytes(audio_path.read_bytes())
    except (FileNotFoundError, ValueError, ValidationError):
        return None
    return audio if audio.file_hash == file_hash else None


def measure_duration_seconds(path: Path) -> float:
    """Return the duration of an m4a file."""
    with av.open(str(path)) as container:
        return round((container.duration or 0) / av.time_base, 2)


def save_audio(
    encoded_path: Path,
    audio_path: Path,
    script: Script,
    clips: Sequence[AudioClip],
    *,
    is_synthetic: bool,
) -> None:
    """Copy the m4a file at encoded_path to audio_path, and write its metadata."""
    data = encoded_path.read_bytes()
    audio = Audio(
        script_hash=script.hash,
        file_hash=hash_bytes(data),
        byte_size=len(data),
        duration_seconds=measure_duration_seconds(encoded_path),
        is_synthetic=is_synthetic,
        clips=tuple(clips),
    )
    audio_path.parent.mkdir(exist_ok=True)
    audio_path.write_bytes(data)
    audio_path.with_suffix(".json").write_text(json.dumps(asdict(audio), indent=2) + "\n")
