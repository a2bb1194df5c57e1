"""Derives a student's 16 criterion bands, four skill bands and overall band from stored facts."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from math import hypot
from statistics import fmean, mode
from uuid import UUID

from bandstep.scoring.bands import (
    HALF_BAND,
    BandEstimate,
    calculate_next_band,
    calculate_overall_band,
    calculate_productive_band,
    round_to_half_band,
)
from bandstep.scoring.criteria import BandSource, Criterion, Skill
from bandstep.scoring.measurement import CapReason, SkillEstimate
from bandstep.scoring.weak_points import WeakPoint, find_weak_points

MAX_PROVISIONAL_BAND = 7.0
MAX_CAPPED_BAND = 4.0
RATING_STANDARD_DEVIATION = HALF_BAND


@dataclass(frozen=True)
class SkillMeasurement:
    """One scored section. attempt_id is its productive answer, if it has one."""

    skill: Skill
    assessment_id: UUID
    assessment_number: int
    measured_at: datetime
    estimate: SkillEstimate
    answered_ratio: float
    cap_reason: CapReason | None
    attempt_id: UUID | None


@dataclass(frozen=True)
class RatedBands:
    """The bands that the AI or a mentor gave to an assessment's productive answer."""

    skill: Skill
    assessment_number: int
    measured_at: datetime
    source: BandSource
    bands: Mapping[Criterion, float]


@dataclass(frozen=True)
class CriterionResult:
    """assessment_number and measured_at are those of the answers that the band comes from."""

    criterion: Criterion
    estimate: BandEstimate
    source: BandSource
    assessment_number: int
    measured_at: datetime
    cap_reason: CapReason | None = None

    @property
    def band(self) -> float:
        return round_to_half_band(self.estimate.mean)

    @property
    def is_lower_bound(self) -> bool:
        """Whether the band is the highest provisional one, shown as "7.0+"."""
        return self.source is BandSource.PROVISIONAL and self.band == MAX_PROVISIONAL_BAND


@dataclass(frozen=True)
class BandRange:
    low: float
    high: float


@dataclass(frozen=True)
class SkillResult:
    measurement: SkillMeasurement
    estimate: BandEstimate
    criteria: Sequence[CriterionResult]

    @property
    def skill(self) -> Skill:
        return self.measurement.skill

    @property
    def band(self) -> float:
        return round_to_half_band(self.estimate.mean)

    @property
    def source(self) -> BandSource:
        """The source of most of the criteria."""
        return mode(result.source for result in self.criteria)

    @property
    def is_lower_bound(self) -> bool:
        return all(result.is_lower_bound for result in self.criteria)

    @property
    def cap_reason(self) -> CapReason | None:
        """Why the provisional criteria are capped. None once no criterion is provisional."""
        return next((result.cap_reason for result in self.criteria if result.cap_reason), None)

    @property
    def likely_range(self) -> BandRange | None:
        """The bands one standard deviation either side of the mean, for Listening and Reading."""
        if self.skill.is_productive:
            return None
        mean, deviation = self.estimate.mean, self.estimate.standard_deviation
        return BandRange(round_to_half_band(mean - deviation), round_to_half_band(mean + deviation))


@dataclass(frozen=True)
class BandProfile:
    skills: Sequence[SkillResult]

    @property
    def criteria(self) -> Sequence[CriterionResult]:
        return [result for skill_result in self.skills for result in skill_result.criteria]

    @property
    def skill_bands(self) -> dict[Skill, float]:
        return {result.skill: result.band for result in self.skills}

    @property
    def criterion_bands(self) -> dict[Criterion, float]:
        return {result.criterion: result.band for result in self.criteria}

    @property
    def band(self) -> float:
        """The overall band."""
        return calculate_overall_band(self.skill_bands.values())

    @property
    def estimate(self) -> BandEstimate:
        """The mean of the skill estimates, which are taken to be independent."""
        estimates = [result.estimate for result in self.skills]
        deviation = hypot(*(estimate.standard_deviation for estimate in estimates)) / len(estimates)
        return BandEstimate(fmean(estimate.mean for estimate in estimates), deviation)

    def get_skill_result(self, skill: Skill) -> SkillResult:
        return next(result for result in self.skills if result.skill is skill)

    def get_band_step(self, skill: Skill) -> float:
        """Return the band that practice in skill aims at."""
        return calculate_next_band(self.get_skill_result(skill).band)

    def find_weak_points(self, target_band: float) -> list[WeakPoint]:
        return find_weak_points(self.criterion_bands, self.skill_bands, target_band)


def build_profile(
    measurements: Iterable[SkillMeasurement], ratings: Iterable[RatedBands], assessment_number: int
) -> BandProfile:
    """Return the bands as of assessment_number. Facts of later assessments are ignored.

    A skill takes its latest measurement. A criterion takes its latest rating, a mentor's before
    the AI's for the same answer, and the estimate from its keyed items only if it has none.
    """
    latest_measurements = {
        measurement.skill: measurement
        for measurement in sorted(measurements, key=lambda entry: entry.assessment_number)
        if measurement.assessment_number <= assessment_number
    }
    ranked_ratings = _rank_ratings(ratings, assessment_number)
    return BandProfile(
        [_build_skill_result(latest_measurements[skill], ranked_ratings) for skill in Skill]
    )


def _rank_ratings(ratings: Iterable[RatedBands], assessment_number: int) -> list[RatedBands]:
    """Return the latest rating of each skill from each source, in order of precedence."""
    ranked_ratings = sorted(
        (rating for rating in ratings if rating.assessment_number <= assessment_number),
        key=lambda rating: (-rating.assessment_number, rating.source is not BandSource.MENTOR),
    )
    latest_ratings: dict[tuple[Skill, BandSource], RatedBands] = {}
    for rating in ranked_ratings:
        latest_ratings.setdefault((rating.skill, rating.source), rating)
    return list(latest_ratings.values())


def _build_skill_result(measurement: SkillMeasurement, ratings: list[RatedBands]) -> SkillResult:
    criteria = [
        _find_rated_result(criterion, ratings) or _build_keyed_result(criterion, measurement)
        for criterion in measurement.skill.criteria
    ]
    if not measurement.skill.is_productive:
        return SkillResult(measurement, measurement.estimate, criteria)
    band = calculate_productive_band(result.band for result in criteria)
    deviation = fmean(result.estimate.standard_deviation for result in criteria)
    return SkillResult(measurement, BandEstimate(band, deviation), criteria)


def _find_rated_result(criterion: Criterion, ratings: list[RatedBands]) -> CriterionResult | None:
    rating = next((rating for rating in ratings if criterion in rating.bands), None)
    if rating is None:
        return None
    estimate = BandEstimate(rating.bands[criterion], RATING_STANDARD_DEVIATION)
    return CriterionResult(
        criterion, estimate, rating.source, rating.assessment_number, rating.measured_at
    )


def _build_keyed_result(criterion: Criterion, measurement: SkillMeasurement) -> CriterionResult:
    estimate: BandEstimate = measurement.estimate.criteria[criterion]
    source = BandSource.ANSWER_KEY
    if measurement.skill.is_productive:
        max_band = MAX_CAPPED_BAND if measurement.cap_reason else MAX_PROVISIONAL_BAND
        estimate = BandEstimate(min(estimate.mean, max_band), estimate.standard_deviation)
        source = BandSource.PROVISIONAL
    return CriterionResult(
        criterion,
        estimate,
        source,
        measurement.assessment_number,
        measurement.measured_at,
        measurement.cap_reason,
    )
