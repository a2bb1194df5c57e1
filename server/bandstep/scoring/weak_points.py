"""Weak points: the criteria that are below the target band."""

from collections.abc import Mapping
from dataclasses import dataclass

from bandstep.scoring.criteria import Criterion, Skill

MIN_MUST_GAP = 1.0


@dataclass(frozen=True)
class WeakPoint:
    """priority starts at 1, the most urgent."""

    criterion: Criterion
    band: float
    gap: float
    priority: int

    @property
    def skill(self) -> Skill:
        return self.criterion.skill

    @property
    def must(self) -> bool:
        return self.gap >= MIN_MUST_GAP


def find_weak_points(
    criterion_bands: Mapping[Criterion, float],
    skill_bands: Mapping[Skill, float],
    target_band: float,
) -> list[WeakPoint]:
    """Return the weak points by largest gap, then lower skill band, then definition order."""
    weak_criteria = sorted(
        (criterion for criterion in Criterion if criterion_bands[criterion] < target_band),
        key=lambda criterion: (criterion_bands[criterion], skill_bands[criterion.skill]),
    )
    return [
        WeakPoint(
            criterion,
            band=criterion_bands[criterion],
            gap=target_band - criterion_bands[criterion],
            priority=priority,
        )
        for priority, criterion in enumerate(weak_criteria, start=1)
    ]
