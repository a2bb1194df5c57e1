"""Canonical forms of school codes, usernames and searchable names."""

import unicodedata

from anyascii import anyascii


def normalize_school_code(school_code: str) -> str:
    """Return school_code in upper case, without outer spaces or full-width characters."""
    return unicodedata.normalize("NFKC", school_code).strip().upper()


def normalize_username(username: str) -> str:
    """Return username in lower case, without outer spaces or full-width characters."""
    return unicodedata.normalize("NFKC", username).strip().casefold()


def normalize_search_text(text: str) -> str:
    """Return text in lower-case ASCII, so that "nguyen" matches "Nguyễn"."""
    return " ".join(anyascii(unicodedata.normalize("NFKC", text)).lower().split())
