"""Weak points with their explanations and a drill to practise each."""

from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID, uuid5

from bandstep.assessments.models import Assessment
from bandstep.drills.recommendation import recommend_drill
from bandstep.drills.summaries import DrillSummary, list_drill_summaries
from bandstep.reports.explanations import Explanation
from bandstep.scoring.criteria import Criterion
from bandstep.scoring.profile import BandProfile
from bandstep.scoring.weak_points import WeakPoint


@dataclass(frozen=True)
class WeakPointGuidance:
    assessment_id: UUID
    weak_point: WeakPoint
    explanation: Explanation
    recommendation: DrillSummary | None

    @property
    def id(self) -> UUID:
        return uuid5(self.assessment_id, self.weak_point.criterion)


def load_guidance(
    assessment: Assessment,
    profile: BandProfile,
    target_band: float,
    explanations: Mapping[Criterion, Explanation],
) -> list[WeakPointGuidance]:
    """Return guidance for each criterion of profile that is below target_band, by priority."""
    catalogue = list_drill_summaries(assessment.user)
    return [
        WeakPointGuidance(
            assessment.id,
            point,
            explanations[point.criterion],
            recommend_drill(catalogue, point.criterion, profile.get_band_step(point.skill)),
        )
        for point in profile.find_weak_points(target_band)
    ]
