"""A student's bands over time, the steps to the target, and their most frequent errors."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import chain

from sqlalchemy import bindparam, select, union_all
from sqlalchemy.orm import undefer

from bandstep.assessments.bands import load_band_history
from bandstep.assessments.models import Assessment, Measurement, SkillBand
from bandstep.assessments.service import select_latest_assessments
from bandstep.attempts.marking import ErrorTypeCount, count_error_types
from bandstep.attempts.models import Attempt
from bandstep.extensions import db
from bandstep.reports.explanations import explain_profile
from bandstep.reports.guidance import WeakPointGuidance, load_guidance
from bandstep.schools.models import Language, User
from bandstep.scoring.band_steps import BandStep, plan_band_steps
from bandstep.scoring.profile import BandProfile

MAX_HISTORY_POINT_COUNT = 12
RECENT_ATTEMPT_COUNT = 40
MAX_ERROR_TYPE_COUNT = 5

_ERROR_TYPES_STATEMENT = union_all(
    select(Attempt.error_types)
    .where(Attempt.user_id == bindparam("student_id"))
    .order_by(Attempt.created_at.desc())
    .limit(RECENT_ATTEMPT_COUNT),
    select(Measurement.error_types).where(Measurement.assessment_id == bindparam("assessment_id")),
)


@dataclass(frozen=True)
class BandSummary:
    band: float | None
    skills: list[SkillBand]


@dataclass(frozen=True)
class ProgressPoint:
    assessment: Assessment

    @property
    def bands(self) -> BandSummary:
        return BandSummary(self.assessment.overall_band, self.assessment.skill_band_list)


@dataclass(frozen=True)
class Progress:
    student: User
    error_type_counts: list[ErrorTypeCount]
    profile: BandProfile | None = None
    history: Sequence[ProgressPoint] = ()
    weak_points: Sequence[WeakPointGuidance] = ()

    @property
    def band_steps(self) -> list[BandStep]:
        if self.profile is None:
            return []
        return plan_band_steps(self.profile.skill_bands, self.student.target_band)


def load_progress(student: User, language: Language) -> Progress:
    """Return student's progress against their current target."""
    history = _load_history(student)
    if not history:
        return Progress(student, _count_recent_errors(student, None))
    assessment = history[-1].assessment
    profile = load_band_history(assessment, assessment_count=1).build_profile()
    explanations = explain_profile(profile, language)
    weak_points = load_guidance(assessment, profile, student.target_band, explanations)
    error_type_counts = _count_recent_errors(student, assessment)
    return Progress(student, error_type_counts, profile, history, weak_points)


def _load_history(student: User) -> list[ProgressPoint]:
    """Return the latest scored assessments with their bands, oldest first."""
    assessments = db.session.scalars(
        select_latest_assessments(student)
        .where(Assessment.submitted_at.is_not(None))
        .options(undefer(Assessment.skill_bands))
        .limit(MAX_HISTORY_POINT_COUNT)
    ).all()
    return [ProgressPoint(assessment) for assessment in reversed(assessments)]


def _count_recent_errors(student: User, assessment: Assessment | None) -> list[ErrorTypeCount]:
    """Count the error types in student's recent attempts and in assessment."""
    parameters = {"student_id": student.id, "assessment_id": assessment.id if assessment else None}
    error_type_lists = db.session.scalars(_ERROR_TYPES_STATEMENT, parameters)
    return count_error_types(chain.from_iterable(error_type_lists))[:MAX_ERROR_TYPE_COUNT]
