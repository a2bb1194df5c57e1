"""The change in a band between two assessments."""

from dataclasses import dataclass
from typing import TypeVar

from bandstep.scoring.criteria import BandSource
from bandstep.scoring.profile import BandProfile, CriterionResult, SkillResult

ResultT = TypeVar("ResultT", CriterionResult, SkillResult, BandProfile)


@dataclass(frozen=True)
class BandChange:
    """Only a reliable change is celebrated. Bands from different sources are not comparable."""

    delta: float
    is_comparable: bool
    is_reliable: bool


def calculate_change(previous: ResultT, current: ResultT) -> BandChange:
    """Return the change in the shown band.

    Reliability is judged on the unrounded estimates, because rounding can turn a difference of
    0.01 into half a band.
    """
    delta = current.band - previous.band
    is_comparable = _list_sources(previous) == _list_sources(current)
    difference = abs(current.estimate.mean - previous.estimate.mean)
    exceeds_uncertainty = difference >= current.estimate.standard_deviation
    return BandChange(delta, is_comparable, delta != 0 and is_comparable and exceeds_uncertainty)


def _list_sources(
    result: CriterionResult | SkillResult | BandProfile,
) -> list[tuple[BandSource, bool]]:
    """Return each criterion's source and whether it is capped: a lifted cap is not progress."""
    criteria = [result] if isinstance(result, CriterionResult) else result.criteria
    return [(criterion.source, criterion.cap_reason is not None) for criterion in criteria]
