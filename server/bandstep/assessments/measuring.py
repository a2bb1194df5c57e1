"""Marks a section's keyed items and estimates its skill."""

from collections.abc import Iterable
from dataclasses import asdict

from bandstep.assessments.models import Assessment, Measurement
from bandstep.assessments.overview import SectionOverview
from bandstep.attempts.marking import ItemResult, list_error_types, mark_items
from bandstep.scoring.bands import FIRST_PRIOR, BandEstimate, ItemResponse
from bandstep.scoring.criteria import Skill
from bandstep.scoring.measurement import CapReason, estimate_skill, select_remeasure_prior
from bandstep.scoring.profile import BandProfile


def measure_section(
    assessment: Assessment, section: SectionOverview, current_profile: BandProfile | None
) -> Measurement:
    """Return section's measurement. It lacks the productive answer until one is attached."""
    answers = {item_id: values for run in section.runs for item_id, values in run.answers.items()}
    items = [item for entry in section.groups for item in entry.group.keyed_items]
    results = mark_items(items, answers)
    responses_by_criterion = {
        criterion: list_responses(
            result for result in results if result.item.criterion is criterion
        )
        for criterion in section.skill.criteria
    }
    estimate = estimate_skill(responses_by_criterion, _select_prior(section.skill, current_profile))
    return Measurement(
        assessment_id=assessment.id,
        skill=section.skill,
        estimate=asdict(estimate),
        answered_ratio=section.answered_count / section.item_count,
        cap_reason=CapReason.MISSING_ANSWER if section.skill.is_productive else None,
        error_types=list_error_types(results),
    )


def list_responses(results: Iterable[ItemResult]) -> list[ItemResponse]:
    """Return one response per mark, so that "Choose TWO" gives two."""
    return [
        ItemResponse(
            result.item.difficulty_band,
            option_count=result.item.option_count or None,
            is_correct=mark_index < result.score,
        )
        for result in results
        for mark_index in range(result.item.answer_count)
    ]


def _select_prior(skill: Skill, current_profile: BandProfile | None) -> BandEstimate:
    if current_profile is None:
        return FIRST_PRIOR
    result = current_profile.get_skill_result(skill)
    return select_remeasure_prior(result.band, result.measurement.answered_ratio)
