"""Calls to the external programs: flite, Festival's text2wave and ffmpeg."""

import subprocess
from collections.abc import Sequence
from pathlib import Path

from bandstep.content.errors import AudioError
from bandstep.content.format.scripts import Voice

SAMPLE_RATE = 24_000
LOUDNESS_FILTER = "loudnorm=I=-18:TP=-2:LRA=11"
ENCODER_OPTIONS = (
    *("-ar", str(SAMPLE_RATE), "-ac", "1", "-c:a", "aac", "-b:a", "40k"),
    *("-movflags", "+faststart", "-map_metadata", "-1", "-bitexact"),
)

# Each command takes a text file's path next. The rates give about 150 words a minute.
SYNTHESIS_COMMANDS = {
    Voice.AWB: ("flite", "-voice", "awb", "--setf", "duration_stretch=1.15", "-f"),
    Voice.RMS: ("flite", "-voice", "rms", "-f"),
    Voice.SLT: (
        "text2wave",
        *("-eval", "(voice_cmu_us_slt_arctic_hts)"),
        *("-eval", """(set! hts_engine_params (append hts_engine_params '(("-r" 0.9))))"""),
    ),
}


def synthesize_speech(text: str, voice: Voice, output_path: Path) -> None:
    """Write text, read by voice, to the WAV file output_path."""
    text_path = output_path.with_suffix(".txt")
    text_path.write_text(text, encoding="ascii")
    _run_program([*SYNTHESIS_COMMANDS[voice], str(text_path), "-o"], output_path)


def encode_audio(input_paths: Sequence[Path], filter_graph: str, output_path: Path) -> None:
    """Pass input_paths through filter_graph, normalize the loudness and write an m4a file."""
    inputs = [argument for path in input_paths for argument in ("-i", str(path.resolve()))]
    filters = ["-filter_complex", f"{filter_graph},{LOUDNESS_FILTER}[output]", "-map", "[output]"]
    _run_program(["ffmpeg", "-v", "error", *inputs, *filters, *ENCODER_OPTIONS], output_path)


def _run_program(arguments: Sequence[str], output_path: Path) -> None:
    program = arguments[0]
    try:
        result = subprocess.run(
            [*arguments, output_path],
            stdin=subprocess.DEVNULL,
            capture_output=True,
            errors="replace",
            check=False,
        )
    except FileNotFoundError as error:
        raise AudioError(f"{program} is not installed. See docs/content.md.") from error
    # text2wave exits with status 0 after an error.
    if result.returncode != 0 or not output_path.exists():
        raise AudioError(f"{program} failed: {result.stderr.strip()}")
