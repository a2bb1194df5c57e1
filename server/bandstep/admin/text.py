"""Normalises typed text, and formats values for pages and the audit log."""

import re
import unicodedata
from datetime import date

# Control characters other than white space, soft hyphens, zero-width spaces, direction marks and
# code points that XML or PostgreSQL cannot store.
_INVISIBLE_PATTERN = re.compile(
    r"[\x00-\x08\x0e-\x1b\x7f\xad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff"
    r"\ud800-\udfff\ufffe\uffff]"
)
_MAX_QUOTED_LENGTH = 40


def normalize_line(text: str | None) -> str:
    """Return text in NFC on one line, with single spaces and no invisible characters."""
    return " ".join(unicodedata.normalize("NFC", _INVISIBLE_PATTERN.sub("", text or "")).split())


def normalize_lines(text: str | None) -> str:
    """Return text with normalize_line applied to each line."""
    return "\n".join(normalize_line(line) for line in (text or "").splitlines()).strip()


def quote_text(text: str) -> str:
    """Return text in quotation marks, shortened to fit in a message."""
    return f"“{text[:_MAX_QUOTED_LENGTH]}…”" if len(text) > _MAX_QUOTED_LENGTH else f"“{text}”"


def format_count(count: int, singular: str, plural: str | None = None) -> str:
    """Return "1 student" or "5,000 students"."""
    return f"{count:,} {singular if count == 1 else plural or singular + 's'}"


def format_date(value: date) -> str:
    """Return "20 Mar 2027"."""
    return f"{value.day} {value:%b %Y}"
