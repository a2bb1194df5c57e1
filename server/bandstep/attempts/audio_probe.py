"""Reads the format and duration of an uploaded audio file by decoding it."""

from collections.abc import Collection
from dataclasses import dataclass
from typing import IO

import av
from av.container import InputContainer


@dataclass(frozen=True)
class AudioProbe:
    file_format: str
    duration_seconds: float


def probe_audio(
    stream: IO[bytes], file_formats: Collection[str], max_seconds: float
) -> AudioProbe | None:
    """Decode stream until its end or just past max_seconds. Return None if it cannot be decoded.

    The duration is counted from the samples, because a header can state any value.
    """
    # The stream is a file object, so FFmpeg needs no protocol. Allowing none stops a playlist or
    # an external track reference from opening another file or a URL.
    options = {
        "format_whitelist": ",".join(file_formats),
        "protocol_whitelist": "none",
        "codec_whitelist": "aac,opus",
    }
    try:
        with av.open(stream, "r", container_options=options) as container:
            (file_format,) = set(file_formats) & set(container.format.name.split(","))
            return AudioProbe(file_format, _decode_duration(container, max_seconds))
    except (av.FFmpegError, OSError, ValueError):
        return None


def _decode_duration(container: InputContainer, max_seconds: float) -> float:
    if not container.streams.audio:
        return 0.0
    duration_seconds = 0.0
    for frame in container.decode(audio=0):
        duration_seconds += frame.samples / frame.sample_rate
        if duration_seconds > max_seconds:
            break
    return duration_seconds
