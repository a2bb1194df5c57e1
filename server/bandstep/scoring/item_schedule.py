"""When a wrongly answered item returns."""

from dataclasses import dataclass
from datetime import datetime, timedelta

RETURN_INTERVALS = (timedelta(days=1), timedelta(days=3), timedelta(days=7))


@dataclass(frozen=True)
class ItemSchedule:
    interval_index: int
    due_at: datetime


def start_schedule(now: datetime) -> ItemSchedule:
    """Return the schedule of an item that was just answered wrongly."""
    return ItemSchedule(0, now + RETURN_INTERVALS[0])


def advance_schedule(interval_index: int, now: datetime) -> ItemSchedule | None:
    """Return the schedule after a correct answer, or None after the last interval."""
    next_index = interval_index + 1
    if next_index == len(RETURN_INTERVALS):
        return None
    return ItemSchedule(next_index, now + RETURN_INTERVALS[next_index])
