"""Imports a human recording of a script."""

from collections.abc import Sequence
from itertools import pairwise
from pathlib import Path
from tempfile import TemporaryDirectory

from bandstep.content.audio.metadata import measure_duration_seconds, save_audio
from bandstep.content.audio.programs import encode_audio
from bandstep.content.errors import AudioError
from bandstep.content.format.items import AudioClip
from bandstep.content.format.scripts import Script

MONO_FILTER = "[0:a]aformat=channel_layouts=mono"


def import_recording(
    script: Script, recording_path: Path, start_times: Sequence[float], audio_path: Path
) -> None:
    """Encode recording_path as script's audio. start_times has each line's start in seconds."""
    if len(start_times) != len(script.lines):
        raise AudioError(
            f"The script has {len(script.lines)} lines, but {len(start_times)} start times "
            "were given."
        )
    with TemporaryDirectory() as directory:
        encoded_path = Path(directory, "recording.m4a")
        encode_audio([recording_path], MONO_FILTER, encoded_path)
        clips = _build_clips(start_times, measure_duration_seconds(encoded_path))
        save_audio(encoded_path, audio_path, script, clips, is_synthetic=False)


def _build_clips(start_times: Sequence[float], duration_seconds: float) -> list[AudioClip]:
    clips = [AudioClip(start, end) for start, end in pairwise([*start_times, duration_seconds])]
    if any(clip.start_seconds >= clip.end_seconds for clip in clips):
        raise AudioError(
            f"Start times must increase and stay under the recording's {duration_seconds} seconds."
        )
    return clips
