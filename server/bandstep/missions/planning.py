"""Chooses the drills of one skill's mission."""

from collections import Counter
from dataclasses import dataclass

from bandstep.drills.recommendation import get_drill_tier, recommend_drill
from bandstep.drills.summaries import DrillSummary
from bandstep.scoring.criteria import Criterion
from bandstep.scoring.weak_points import WeakPoint

MIN_DRILL_COUNT = 3
MAX_DRILL_COUNT = 5


@dataclass(frozen=True)
class MissionPlanner:
    """weak_points are those of one skill, by priority. catalogue is every current drill."""

    weak_points: list[WeakPoint]
    band_step: float
    catalogue: list[DrillSummary]

    def plan_drills(self, current_drills: list[DrillSummary]) -> list[DrillSummary]:
        """Return the drills of a new mission or, given current_drills, of an amended one.

        An existing mission changes only when a criterion has become a "must" or drills are retired.
        """
        drills = self._add_must_drills(current_drills)
        drill_count = MIN_DRILL_COUNT if current_drills else self._calculate_drill_count()
        while len(drills) < drill_count and (next_drill := self._select_next_drill(drills)):
            drills.append(next_drill)
        while len(drills) > MAX_DRILL_COUNT:
            drills.remove(_find_redundant_drill(drills))
        return drills

    def _calculate_drill_count(self) -> int:
        """Return one drill per weak point and two per "must", within the limits."""
        drill_count = sum(2 if weak_point.must else 1 for weak_point in self.weak_points)
        return min(MAX_DRILL_COUNT, max(MIN_DRILL_COUNT, drill_count))

    def _add_must_drills(self, drills: list[DrillSummary]) -> list[DrillSummary]:
        drill_counts = _count_by_criterion(drills)
        uncovered_points = [
            point for point in self.weak_points if point.must and not drill_counts[point.criterion]
        ]
        return [*drills, *self._recommend_drills(uncovered_points, drills)]

    def _select_next_drill(self, drills: list[DrillSummary]) -> DrillSummary | None:
        """Return a drill of the best tier, on the weak criterion that has the fewest so far."""
        drill_counts = _count_by_criterion(drills)
        return min(
            self._recommend_drills(self.weak_points, drills),
            key=lambda summary: (
                get_drill_tier(summary, self.band_step),
                drill_counts[summary.drill.criterion],
            ),
            default=None,
        )

    def _recommend_drills(
        self, weak_points: list[WeakPoint], excluded_drills: list[DrillSummary]
    ) -> list[DrillSummary]:
        excluded_ids = {summary.drill.id for summary in excluded_drills}
        recommendations = (
            recommend_drill(
                (summary for summary in self.catalogue if summary.drill.id not in excluded_ids),
                weak_point.criterion,
                self.band_step,
            )
            for weak_point in weak_points
        )
        return [summary for summary in recommendations if summary]


def _find_redundant_drill(drills: list[DrillSummary]) -> DrillSummary:
    """Return the last drill whose criterion has another drill, an unattempted one if possible."""
    drill_counts = _count_by_criterion(drills)
    candidates = [summary for summary in drills if drill_counts[summary.drill.criterion] > 1]
    return min(reversed(candidates), key=lambda summary: summary.last_result is not None)


def _count_by_criterion(drills: list[DrillSummary]) -> Counter[Criterion]:
    return Counter(summary.drill.criterion for summary in drills)
