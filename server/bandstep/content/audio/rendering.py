"""Renders a script with synthetic voices."""

import re
import wave
from collections.abc import Sequence
from pathlib import Path
from tempfile import TemporaryDirectory

from anyascii import anyascii

from bandstep.content.audio.metadata import read_audio_metadata, save_audio
from bandstep.content.audio.programs import SAMPLE_RATE, encode_audio, synthesize_speech
from bandstep.content.errors import AudioError
from bandstep.content.format.items import AudioClip
from bandstep.content.format.scripts import Script

LINE_PAUSE_SECONDS = 0.4
DASH_PATTERN = re.compile(r"\s*—\s*|\s+–\s+")


def render_script(script: Script, audio_path: Path) -> None:
    """Write script's audio and metadata. Raise AudioError rather than replace a human recording."""
    _check_replaceable(audio_path)
    with TemporaryDirectory() as directory:
        line_paths = [Path(directory, f"{index}.wav") for index in range(len(script.lines))]
        for line, line_path in zip(script.lines, line_paths, strict=True):
            synthesize_speech(_convert_to_ascii(line.spoken_text), line.voice, line_path)
        encoded_path = Path(directory, "script.m4a")
        encode_audio(line_paths, _build_concatenation_filter(len(line_paths)), encoded_path)
        save_audio(encoded_path, audio_path, script, _measure_clips(line_paths), is_synthetic=True)


def _check_replaceable(audio_path: Path) -> None:
    audio = read_audio_metadata(audio_path)
    if audio_path.exists() and not (audio and audio.is_synthetic):
        raise AudioError(
            f"audio/{audio_path.name} was not written by render-audio. "
            "Run `flask content import-audio`, or delete the file to render it."
        )


def _convert_to_ascii(text: str) -> str:
    """The voices read ASCII only, and pause at a comma but not at a dash."""
    return anyascii(DASH_PATTERN.sub(", ", text))


def _build_concatenation_filter(line_count: int) -> str:
    padded_lines = "".join(
        f"[{index}:a]aresample={SAMPLE_RATE},apad=pad_dur={LINE_PAUSE_SECONDS}[line{index}];"
        for index in range(line_count)
    )
    labels = "".join(f"[line{index}]" for index in range(line_count))
    return f"{padded_lines}{labels}concat=n={line_count}:v=0:a=1"


def _measure_clips(line_paths: Sequence[Path]) -> list[AudioClip]:
    clips = []
    start_seconds = 0.0
    for line_path in line_paths:
        with wave.open(str(line_path)) as line_audio:
            end_seconds = start_seconds + line_audio.getnframes() / line_audio.getframerate()
        clips.append(AudioClip(round(start_seconds, 2), round(end_seconds, 2)))
        start_seconds = end_seconds + LINE_PAUSE_SECONDS
    return clips
