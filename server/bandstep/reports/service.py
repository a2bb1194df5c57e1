"""Builds the report on a scored assessment."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from bandstep.assessments.bands import load_band_history
from bandstep.assessments.models import Assessment
from bandstep.assessments.service import get_visible_assessment
from bandstep.content.format.groups import AssessmentKind
from bandstep.errors import NotFoundError
from bandstep.pagination import Page, fetch_page
from bandstep.reports.explanations import explain_profile
from bandstep.reports.guidance import WeakPointGuidance, load_guidance
from bandstep.reports.sections import ReportSection, build_sections
from bandstep.schools.models import Language, User
from bandstep.scoring.changes import BandChange, calculate_change


@dataclass(frozen=True)
class Report:
    assessment: Assessment
    language: Language
    overall_band: float
    change: BandChange | None
    sections: list[ReportSection]
    weak_points: list[WeakPointGuidance]

    @property
    def target_gap(self) -> float:
        return max(0.0, self.assessment.target_band - self.overall_band)


def load_report(viewer: User, assessment_id: UUID, language: Language) -> Report:
    """Return the report with today's ratings, against the target that applied at its submit."""
    assessment = get_visible_assessment(viewer, assessment_id)
    if assessment.submitted_at is None:
        raise NotFoundError("report", assessment_id)
    history = load_band_history(assessment, assessment_count=2)
    profile = history.build_profile(assessment.number)
    is_remeasure = assessment.kind is AssessmentKind.REMEASURE
    previous_profile = history.build_profile(assessment.number - 1) if is_remeasure else None
    explanations = explain_profile(profile, language)
    return Report(
        assessment=assessment,
        language=language,
        overall_band=profile.band,
        change=calculate_change(previous_profile, profile) if previous_profile else None,
        sections=build_sections(assessment.number, profile, previous_profile, explanations),
        weak_points=load_guidance(assessment, profile, assessment.target_band, explanations),
    )


def fetch_report_page(student: User, limit: int, cursor: str | None) -> Page[Assessment]:
    """Return student's scored assessments, newest first."""
    statement = select(Assessment).where(
        Assessment.user_id == student.id, Assessment.submitted_at.is_not(None)
    )
    return fetch_page(statement, Assessment.created_at, Assessment.id, limit, cursor)
