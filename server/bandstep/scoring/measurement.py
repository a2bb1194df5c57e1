"""Measures one skill from the marked items of one assessment section."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from enum import StrEnum

from bandstep.scoring.bands import FIRST_PRIOR, BandEstimate, ItemResponse, estimate_band
from bandstep.scoring.criteria import Criterion

INFORMED_PRIOR_STANDARD_DEVIATION = 0.8
MAX_BAND_WITHOUT_CORRECT_ANSWER = 5.0


class CapReason(StrEnum):
    """Why a productive answer is too little evidence for the provisional bands."""

    MISSING_ANSWER = "missing_answer"
    SHORT_ESSAY = "short_essay"
    SHORT_RECORDING = "short_recording"


@dataclass(frozen=True)
class CriterionEstimate(BandEstimate):
    correct_count: int
    mark_count: int


@dataclass(frozen=True)
class SkillEstimate(BandEstimate):
    criteria: Mapping[Criterion, CriterionEstimate]


def select_remeasure_prior(current_band: float, last_answered_ratio: float) -> BandEstimate:
    """Return a prior at current_band, unless under half of the last section was answered."""
    if last_answered_ratio < 0.5:
        return FIRST_PRIOR
    return BandEstimate(current_band, INFORMED_PRIOR_STANDARD_DEVIATION)


def estimate_skill(
    responses_by_criterion: Mapping[Criterion, Sequence[ItemResponse]], prior: BandEstimate
) -> SkillEstimate:
    """Estimate the skill from all responses, then each criterion around that estimate."""
    all_responses = [
        response for responses in responses_by_criterion.values() for response in responses
    ]
    estimate = estimate_band(all_responses, prior)
    criteria = {
        criterion: _estimate_criterion(responses, estimate.mean)
        for criterion, responses in responses_by_criterion.items()
    }
    return SkillEstimate(estimate.mean, estimate.standard_deviation, criteria)


def find_essay_cap_reason(word_count: int, min_word_count: int) -> CapReason | None:
    """Return SHORT_ESSAY if word_count is under half of min_word_count."""
    return CapReason.SHORT_ESSAY if word_count < min_word_count / 2 else None


def find_recording_cap_reason(duration_seconds: float, speaking_seconds: int) -> CapReason | None:
    """Return SHORT_RECORDING if duration_seconds is under a quarter of speaking_seconds."""
    return CapReason.SHORT_RECORDING if duration_seconds < speaking_seconds / 4 else None


def _estimate_criterion(responses: Sequence[ItemResponse], skill_mean: float) -> CriterionEstimate:
    estimate = estimate_band(responses, BandEstimate(skill_mean, INFORMED_PRIOR_STANDARD_DEVIATION))
    correct_count = sum(response.is_correct for response in responses)
    mean = estimate.mean if correct_count else min(estimate.mean, MAX_BAND_WITHOUT_CORRECT_ANSWER)
    return CriterionEstimate(mean, estimate.standard_deviation, correct_count, len(responses))
