"""The server clock."""

from datetime import UTC, datetime


def get_current_time() -> datetime:
    """Return the current time in UTC."""
    return datetime.now(UTC)
