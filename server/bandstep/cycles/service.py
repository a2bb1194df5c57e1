"""A student's open cycle. It has no table: cycle N runs from assessment N to assessment N + 1."""

from dataclasses import dataclass
from datetime import datetime
from functools import cached_property
from uuid import UUID, uuid5

from bandstep.assessments.bands import load_band_history
from bandstep.assessments.models import DIAGNOSTIC_NUMBER, Assessment
from bandstep.assessments.service import select_latest_assessments, select_remeasure_skills
from bandstep.clock import get_current_time
from bandstep.extensions import db
from bandstep.schools.models import User
from bandstep.scoring.criteria import Skill
from bandstep.scoring.cycle import CycleStage, derive_cycle_stage
from bandstep.scoring.profile import BandProfile
from bandstep.scoring.weak_points import WeakPoint


@dataclass(frozen=True)
class Cycle:
    """baseline is the latest scored assessment. It and profile are None while diagnosing."""

    student: User
    stage: CycleStage
    baseline: Assessment | None
    open_assessment: Assessment | None
    profile: BandProfile | None

    @property
    def number(self) -> int:
        return self.baseline.number if self.baseline else DIAGNOSTIC_NUMBER

    @property
    def id(self) -> UUID:
        return uuid5(self.student.id, f"cycle-{self.number}")

    @property
    def started_at(self) -> datetime:
        """When practice started or, while diagnosing, when the account was created."""
        practice_started_at = self.baseline.submitted_at if self.baseline else None
        return practice_started_at or self.student.created_at

    @property
    def diagnostic_id(self) -> UUID | None:
        """The assessment that gives this cycle its weak points."""
        assessment = self.baseline or self.open_assessment
        return assessment.id if assessment else None

    @property
    def remeasure_id(self) -> UUID | None:
        return self.open_assessment.id if self.baseline and self.open_assessment else None

    @cached_property
    def weak_points(self) -> list[WeakPoint]:
        """The current bands against the current target."""
        return self.profile.find_weak_points(self.student.target_band) if self.profile else []

    @property
    def remeasure_skills(self) -> list[Skill]:
        if self.open_assessment:
            return [Skill(skill) for skill in self.open_assessment.skills]
        return select_remeasure_skills(self.weak_points)


def load_current_cycle(student: User) -> Cycle:
    """Return student's open cycle as of the server clock."""
    assessments = db.session.scalars(select_latest_assessments(student).limit(2)).all()
    baseline = next((entry for entry in assessments if entry.submitted_at), None)
    open_assessment = next((entry for entry in assessments if not entry.submitted_at), None)
    stage = derive_cycle_stage(
        baseline.submitted_at if baseline else None,
        has_open_assessment=open_assessment is not None,
        now=get_current_time(),
    )
    profile = load_band_history(baseline, assessment_count=1).build_profile() if baseline else None
    return Cycle(student, stage, baseline, open_assessment, profile)
