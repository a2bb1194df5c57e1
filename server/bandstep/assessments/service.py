"""Opens and finds assessments."""

from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import contains_eager

from bandstep.assessments.bands import load_band_history
from bandstep.assessments.models import DIAGNOSTIC_NUMBER, Assessment
from bandstep.clock import get_current_time
from bandstep.content.format.groups import AssessmentKind
from bandstep.content.models import AssessmentForm
from bandstep.errors import ConflictError, NotFoundError
from bandstep.extensions import db
from bandstep.schools.access import build_visible_student_filter
from bandstep.schools.locking import lock_user
from bandstep.schools.models import User
from bandstep.scoring.criteria import Skill
from bandstep.scoring.cycle import CycleState, derive_cycle_stage
from bandstep.scoring.weak_points import WeakPoint


def open_assessment(student: User) -> Assessment:
    """Return student's unfinished assessment, or create the diagnostic or the next remeasure."""
    lock_user(student.id)
    latest = db.session.scalar(select_latest_assessments(student).limit(1))
    if latest is None:
        return _create_assessment(student, DIAGNOSTIC_NUMBER, list(Skill))
    if latest.submitted_at is None:
        return latest
    stage = derive_cycle_stage(
        latest.submitted_at, has_open_assessment=False, now=get_current_time()
    )
    if stage.state is CycleState.PRACTISING:
        message = f"The remeasure opens at {stage.remeasure_opens_at:%Y-%m-%d %H:%M} UTC."
        raise ConflictError("remeasure_locked", message)
    profile = load_band_history(latest, assessment_count=1).build_profile()
    skills = select_remeasure_skills(profile.find_weak_points(student.target_band))
    return _create_assessment(student, latest.number + 1, skills)


def select_remeasure_skills(weak_points: list[WeakPoint]) -> list[Skill]:
    """Return the skills that have a weak point, or all four if none has."""
    weak_skills = {weak_point.skill for weak_point in weak_points}
    return [skill for skill in Skill if skill in weak_skills] or list(Skill)


def select_latest_assessments(student: User) -> Select[Assessment]:
    """Return a statement for student's assessments, newest first."""
    return (
        select(Assessment)
        .where(Assessment.user_id == student.id)
        .order_by(Assessment.number.desc())
        .execution_options(populate_existing=True)
    )


def get_visible_assessment(viewer: User, assessment_id: UUID) -> Assessment:
    """Return an assessment of viewer or of viewer's current mentee, or raise NotFoundError."""
    assessment = db.session.scalar(
        select(Assessment)
        .join(Assessment.user)
        .where(Assessment.id == assessment_id, build_visible_student_filter(viewer))
        .options(contains_eager(Assessment.user))
    )
    if assessment is None:
        raise NotFoundError("assessment", assessment_id)
    return assessment


def _create_assessment(student: User, number: int, skills: list[Skill]) -> Assessment:
    assessment = Assessment(
        user_id=student.id, number=number, skills=skills, target_band=student.target_band
    )
    form, assessment.is_form_repeated = _select_form(student, assessment.kind)
    assessment.form_id, assessment.version_id = form.id, form.version_id
    db.session.add(assessment)
    db.session.flush()
    return assessment


def _select_form(student: User, kind: AssessmentKind) -> tuple[AssessmentForm, bool]:
    """Return an unseen form, else the least recently seen, and whether student has seen it."""
    last_seen_number = (
        select(func.max(Assessment.number))
        .where(Assessment.user_id == student.id, Assessment.form_id == AssessmentForm.id)
        .label("last_seen_number")
    )
    row = db.session.execute(
        select(AssessmentForm, last_seen_number)
        .where(AssessmentForm.kind == kind, ~AssessmentForm.is_retired)
        .order_by(last_seen_number.nulls_first(), AssessmentForm.id)
    ).first()
    if row is None:
        message = f"The question bank has no {kind} form. Run `flask content load`."
        raise ConflictError("form_unavailable", message)
    return row.AssessmentForm, row.last_seen_number is not None
