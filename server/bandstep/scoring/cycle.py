"""A cycle's state and dates, derived from when practice started and the current time."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum

REMEASURE_OPENING_DAY = 7
REMEASURE_DUE_DAY = 14


class CycleState(StrEnum):
    DIAGNOSING = "diagnosing"
    PRACTISING = "practising"
    REMEASURE_DUE = "remeasure_due"
    REMEASURING = "remeasuring"
    CLOSED = "closed"


@dataclass(frozen=True)
class CycleStage:
    """day is the number of whole days of practice. The dates and counts are None while diagnosing.

    REMEASURE_DUE starts when the remeasure opens; is_marked_due follows a week later.
    """

    state: CycleState
    day: int | None = None
    days_until_remeasure: int | None = None
    remeasure_opens_at: datetime | None = None
    remeasure_due_at: datetime | None = None
    is_marked_due: bool = False


def derive_cycle_stage(
    practice_started_at: datetime | None, has_open_assessment: bool, now: datetime
) -> CycleStage:
    """Return the stage of the open cycle. Practice starts when an assessment is scored."""
    if practice_started_at is None:
        return CycleStage(CycleState.DIAGNOSING)
    day = max(0, (now - practice_started_at).days)
    state = _derive_practice_state(day, has_open_assessment)
    return CycleStage(
        state=state,
        day=day,
        days_until_remeasure=max(0, REMEASURE_OPENING_DAY - day),
        remeasure_opens_at=practice_started_at + timedelta(days=REMEASURE_OPENING_DAY),
        remeasure_due_at=practice_started_at + timedelta(days=REMEASURE_DUE_DAY),
        is_marked_due=state is CycleState.REMEASURE_DUE and day >= REMEASURE_DUE_DAY,
    )


def _derive_practice_state(day: int, has_open_assessment: bool) -> CycleState:
    if has_open_assessment:
        return CycleState.REMEASURING
    return CycleState.REMEASURE_DUE if day >= REMEASURE_OPENING_DAY else CycleState.PRACTISING
