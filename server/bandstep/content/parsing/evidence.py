"""Locates an item's evidence in its passage or script."""

import re
from collections.abc import Sequence

from bandstep.content.format.groups import Paragraph
from bandstep.content.format.items import Evidence
from bandstep.content.format.scripts import Audio, Script

# The full stop of a title or an initial does not end a sentence.
SENTENCE_BOUNDARY_PATTERN = re.compile(
    r"(?<!\b[A-Z])(?<!\b(?:Dr|Mr|Ms|St))(?<!\bMrs)(?<!\bProf)[.!?][”’\"')]*\s+(?=[“‘\"'(]?[A-Z\d])"
)


def find_passage_evidence(excerpt: str, passage: Sequence[Paragraph]) -> list[Evidence]:
    """Return the evidence for each paragraph that contains excerpt."""
    return [
        Evidence(excerpt, _extract_sentences(paragraph.text, excerpt), paragraph.label)
        for paragraph in passage
        if excerpt in paragraph.text
    ]


def find_script_evidence(excerpt: str, script: Script, audio: Audio | None) -> list[Evidence]:
    """Return the evidence for each line that contains excerpt."""
    return [
        Evidence(
            excerpt, line.text, speaker=line.speaker, clip=audio.clips[index] if audio else None
        )
        for index, line in enumerate(script.lines)
        if excerpt in line.text
    ]


def _extract_sentences(text: str, excerpt: str) -> str:
    excerpt_start = text.index(excerpt)
    excerpt_end = excerpt_start + len(excerpt)
    boundaries = [match.end() for match in SENTENCE_BOUNDARY_PATTERN.finditer(text)]
    start = max((index for index in boundaries if index <= excerpt_start), default=0)
    end = min((index for index in boundaries if index >= excerpt_end), default=len(text))
    return text[start:end].strip()
