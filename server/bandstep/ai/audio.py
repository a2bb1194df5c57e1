"""Prepares a recording for a transcription server."""

from io import BytesIO
from pathlib import Path

import av

SAMPLE_RATE = 16_000


def convert_to_wav(path: Path) -> bytes:
    """Return the audio at path as mono WAV without its metadata. llama.cpp cannot decode m4a."""
    buffer = BytesIO()
    with av.open(str(path)) as source, av.open(buffer, "w", format="wav") as output:
        stream = output.add_stream("pcm_s16le", rate=SAMPLE_RATE, layout="mono")
        for frame in source.decode(audio=0):
            # A recording that was paused can have gaps between its timestamps.
            frame.pts = None
            output.mux(stream.encode(frame))
        output.mux(stream.encode(None))
    return buffer.getvalue()
