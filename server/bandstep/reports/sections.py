"""A report's section for one skill."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from bandstep.reports.explanations import Explanation
from bandstep.scoring.changes import BandChange, calculate_change
from bandstep.scoring.criteria import Criterion
from bandstep.scoring.measurement import CapReason
from bandstep.scoring.profile import BandProfile, CriterionResult, SkillResult


@dataclass(frozen=True)
class ReportCriterion:
    """carried_from is the date of an earlier assessment that the band comes from."""

    result: CriterionResult
    change: BandChange | None
    carried_from: datetime | None
    explanation: Explanation


@dataclass(frozen=True)
class ReportSection:
    result: SkillResult
    previous_result: SkillResult | None
    criteria: list[ReportCriterion]

    @property
    def carried_from(self) -> datetime | None:
        """The latest date of the criteria, if every one of them is carried forward."""
        dates = [entry.carried_from for entry in self.criteria if entry.carried_from]
        return max(dates) if len(dates) == len(self.criteria) else None

    @property
    def change(self) -> BandChange | None:
        if self.previous_result is None or self.carried_from:
            return None
        return calculate_change(self.previous_result, self.result)

    @property
    def missing_answer_assessment_id(self) -> UUID | None:
        measurement = self.result.measurement
        is_missing = measurement.cap_reason is CapReason.MISSING_ANSWER
        return measurement.assessment_id if is_missing else None


def build_sections(
    assessment_number: int,
    profile: BandProfile,
    previous_profile: BandProfile | None,
    explanations: Mapping[Criterion, Explanation],
) -> list[ReportSection]:
    """Return the four sections of the report on assessment_number."""
    previous_criteria = previous_profile.criteria if previous_profile else []
    previous_results = {result.criterion: result for result in previous_criteria}

    def build_criterion(result: CriterionResult) -> ReportCriterion:
        explanation = explanations[result.criterion]
        if result.assessment_number < assessment_number:
            return ReportCriterion(result, None, result.measured_at, explanation)
        previous_result = previous_results.get(result.criterion)
        change = calculate_change(previous_result, result) if previous_result else None
        return ReportCriterion(result, change, None, explanation)

    return [
        ReportSection(
            skill_result,
            previous_profile.get_skill_result(skill_result.skill) if previous_profile else None,
            [build_criterion(result) for result in skill_result.criteria],
        )
        for skill_result in profile.skills
    ]
