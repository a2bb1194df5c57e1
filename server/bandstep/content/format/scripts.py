"""Listening scripts and their audio."""

from dataclasses import dataclass
from enum import StrEnum, auto

from bandstep.content.format.hashes import hash_document
from bandstep.content.format.items import AudioClip


class Voice(StrEnum):
    AWB = auto()
    RMS = auto()
    SLT = auto()


@dataclass(frozen=True)
class ScriptLine:
    speaker: str
    voice: Voice
    text: str
    spoken_text: str


@dataclass(frozen=True)
class Script:
    part: int
    lines: tuple[ScriptLine, ...]

    @property
    def hash(self) -> str:
        """Covers only what can be heard: each line's voice and spoken_text."""
        return hash_document([(line.voice, line.spoken_text) for line in self.lines])


@dataclass(frozen=True)
class Audio:
    """An audio file's metadata. clips has one entry per script line."""

    script_hash: str
    file_hash: str
    byte_size: int
    duration_seconds: float
    is_synthetic: bool
    clips: tuple[AudioClip, ...]

    @property
    def file_name(self) -> str:
        """The name under which the file is stored and served."""
        return f"{self.file_hash}.m4a"


@dataclass(frozen=True)
class TranscriptLine:
    speaker: str
    text: str
    clip: AudioClip
