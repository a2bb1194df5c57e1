"""The plain text in which an administrator writes a lesson. A line's prefix gives its kind."""

import re
from dataclasses import replace

from bandstep.content.format.lessons import LessonBlock, LessonBlockKind

_NOTE_PREFIX = "Note: "
_PREFIX_BY_KIND = {
    LessonBlockKind.HEADING: "# ",
    LessonBlockKind.LIST: "- ",
    LessonBlockKind.EXAMPLE: "Example: ",
    LessonBlockKind.TIP: "Tip: ",
    LessonBlockKind.PARAGRAPH: "",
}
_NOTE_PATTERN = re.compile(r"note:\s*(\S.*)", re.IGNORECASE)
_PATTERN_BY_KIND = {
    LessonBlockKind.HEADING: re.compile(r"#+\s+(\S.*)"),
    LessonBlockKind.LIST: re.compile(r"[-*•]\s+(\S.*)"),
    LessonBlockKind.EXAMPLE: re.compile(r"example:\s*(\S.*)", re.IGNORECASE),
    LessonBlockKind.TIP: re.compile(r"tip:\s*(\S.*)", re.IGNORECASE),
}


def parse_markup(text: str) -> list[LessonBlock]:
    """Return text's blocks. Adjacent list lines are one block, and a note joins its example."""
    blocks: list[LessonBlock] = []
    for line in filter(None, text.splitlines()):
        block = _parse_line(line)
        if blocks and (merged_block := _merge_blocks(blocks[-1], block)):
            blocks[-1] = merged_block
        else:
            blocks.append(block)
    return blocks


def format_markup(blocks: list[LessonBlock]) -> str:
    """Return the text that parse_markup turns into blocks."""
    return "\n\n".join(_format_block(block) for block in blocks)


def _parse_line(line: str) -> LessonBlock:
    for kind, pattern in _PATTERN_BY_KIND.items():
        if match := pattern.fullmatch(line):
            is_list = kind is LessonBlockKind.LIST
            return LessonBlock(kind, items=(match[1],)) if is_list else LessonBlock(kind, match[1])
    return LessonBlock(LessonBlockKind.PARAGRAPH, line)


def _merge_blocks(first: LessonBlock, second: LessonBlock) -> LessonBlock | None:
    kinds = (first.kind, second.kind)
    if kinds == (LessonBlockKind.LIST, LessonBlockKind.LIST):
        return replace(first, items=first.items + second.items)
    note = _NOTE_PATTERN.fullmatch(second.text)
    if kinds == (LessonBlockKind.EXAMPLE, LessonBlockKind.PARAGRAPH) and note and not first.note:
        return replace(first, note=note[1])
    return None


def _format_block(block: LessonBlock) -> str:
    lines = [_PREFIX_BY_KIND[block.kind] + text for text in block.items or [block.text]]
    if block.note:
        lines.append(_NOTE_PREFIX + block.note)
    return "\n".join(lines)
