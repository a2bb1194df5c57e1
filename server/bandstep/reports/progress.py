"""A student's bands over time, the steps to the target, and their most frequent errors."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import chain

from sqlalchemy import select, union_all

from bandstep.assessments.bands import load_band_history
from bandstep.assessments.models import Assessment, Measurement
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


@dataclass(frozen=True)
class ProgressPoint:
    assessment: Assessment
    profile: BandProfile


@dataclass(frozen=True)
class Progress:
    student: User
    error_type_counts: list[ErrorTypeCount]
    history: Sequence[ProgressPoint] = ()
    weak_points: Sequence[WeakPointGuidance] = ()

    @property
    def profile(self) -> BandProfile | None:
        return self.history[-1].profile if self.history else None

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
    assessment, profile = history[-1].assessment, history[-1].profile
    explanations = explain_profile(profile, language)
    weak_points = load_guidance(assessment, profile, student.target_band, explanations)
    return Progress(student, _count_recent_errors(student, assessment), history, weak_points)


def _load_history(student: User) -> list[ProgressPoint]:
    """Return the latest scored assessments with their bands, oldest first."""
    assessments = db.session.scalars(
        select_latest_assessments(student)
        .where(Assessment.submitted_at.is_not(None))
        .limit(MAX_HISTORY_POINT_COUNT)
    ).all()
    if not assessments:
        return []
    band_history = load_band_history(assessments[0], len(assessments))
    return [
        ProgressPoint(assessment, band_history.build_profile(assessment.number))
        for assessment in reversed(assessments)
    ]


def _count_recent_errors(student: User, assessment: Assessment | None) -> list[ErrorTypeCount]:
    """Count the error types in student's recent attempts and in assessment."""
    statements = [
        select(Attempt.error_types)
        .where(Attempt.user_id == student.id)
        .order_by(Attempt.created_at.desc())
        .limit(RECENT_ATTEMPT_COUNT)
    ]
    if assessment:
        statements.append(select(Measurement.error_types).filter_by(assessment_id=assessment.id))
    error_type_lists = db.session.scalars(union_all(*statements))
    return count_error_types(chain.from_iterable(error_type_lists))[:MAX_ERROR_TYPE_COUNT]
