"""Chooses the drill that suits a student next."""

from collections.abc import Iterable
from datetime import datetime

from bandstep.drills.summaries import DrillSummary
from bandstep.scoring.criteria import Criterion

MAX_BAND_DISTANCE = 1.0


def get_drill_tier(summary: DrillSummary, band_step: float) -> tuple[datetime, bool]:
    """Return a sort key: unseen within one band of band_step, other unseen, least recently seen."""
    return summary.last_seen_at, abs(summary.drill.band - band_step) > MAX_BAND_DISTANCE


def recommend_drill(
    summaries: Iterable[DrillSummary], criterion: Criterion, band_step: float
) -> DrillSummary | None:
    """Return criterion's drill of the best tier that is nearest to band_step, if it has a drill."""
    return min(
        (summary for summary in summaries if summary.drill.criterion is criterion),
        key=lambda summary: (
            get_drill_tier(summary, band_step),
            abs(summary.drill.band - band_step),
        ),
        default=None,
    )
