"""The shortest route from the current skill bands to the target overall band."""

from collections.abc import Mapping
from dataclasses import dataclass

from bandstep.scoring.bands import HALF_BAND, calculate_overall_band
from bandstep.scoring.criteria import Skill


@dataclass(frozen=True)
class BandStep:
    skill: Skill
    from_band: float
    to_band: float


def plan_band_steps(skill_bands: Mapping[Skill, float], target_band: float) -> list[BandStep]:
    """Return the fewest half-band steps that reach target_band, the lowest skill first."""
    bands = dict(skill_bands)
    steps = []
    while calculate_overall_band(bands.values()) < target_band:
        lowest_skill = min(Skill, key=lambda skill: bands[skill])
        step = BandStep(lowest_skill, bands[lowest_skill], bands[lowest_skill] + HALF_BAND)
        bands[lowest_skill] = step.to_band
        steps.append(step)
    return steps
