"""The cycle stage, overall band and last activity of many students, in one query."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, and_, func, select, true
from sqlalchemy.orm import aliased

from bandstep.assessments.models import DIAGNOSTIC_NUMBER, Assessment
from bandstep.attempts.models import Attempt
from bandstep.clock import get_current_time
from bandstep.extensions import db
from bandstep.schools.models import Role, User
from bandstep.scoring.cycle import CycleStage, derive_cycle_stage


@dataclass(frozen=True)
class Standing:
    """assessment_id is the latest report. band_change is None until the first remeasure."""

    cycle_number: int
    stage: CycleStage
    assessment_id: UUID | None
    overall_band: float | None
    band_change: float | None
    last_activity_at: datetime | None


def load_standings(student_filter: ColumnElement[bool]) -> dict[UUID, Standing]:
    """Return the standing of each student that matches student_filter, a condition on User."""
    now = get_current_time()
    rows = db.session.execute(STANDING_STATEMENT.where(student_filter))
    return {row.student_id: _build_standing(row, now) for row in rows}


def _build_standing(row: Row[*tuple[Any, ...]], now: datetime) -> Standing:
    return Standing(
        cycle_number=row.cycle_number,
        stage=derive_cycle_stage(row.practice_started_at, row.has_open_assessment, now),
        assessment_id=row.assessment_id,
        overall_band=row.overall_band,
        band_change=row.band_change,
        last_activity_at=row.last_activity_at,
    )


def _build_standing_statement() -> Select[*tuple[Any, ...]]:
    latest = (
        select(Assessment.id, Assessment.number, Assessment.submitted_at, Assessment.overall_band)
        .where(Assessment.user_id == User.id, Assessment.submitted_at.is_not(None))
        .order_by(Assessment.number.desc())
        .limit(1)
        .lateral()
    )
    previous, unfinished = aliased(Assessment), aliased(Assessment)
    last_attempt_at = select(func.max(Attempt.created_at)).where(Attempt.user_id == User.id)
    last_activity_at = func.greatest(
        latest.c.submitted_at, unfinished.last_activity_at, last_attempt_at.scalar_subquery()
    )
    return (
        select(
            User.id.label("student_id"),
            func.coalesce(latest.c.number, DIAGNOSTIC_NUMBER).label("cycle_number"),
            latest.c.submitted_at.label("practice_started_at"),
            unfinished.id.is_not(None).label("has_open_assessment"),
            latest.c.id.label("assessment_id"),
            latest.c.overall_band,
            (latest.c.overall_band - previous.overall_band).label("band_change"),
            last_activity_at.label("last_activity_at"),
        )
        .select_from(User)
        .outerjoin(latest, true())
        .outerjoin(
            previous, and_(previous.user_id == User.id, previous.number == latest.c.number - 1)
        )
        .outerjoin(
            unfinished, and_(unfinished.user_id == User.id, unfinished.submitted_at.is_(None))
        )
        .where(User.role == Role.STUDENT)
    )


# One row per student. As a subquery, it lets PostgreSQL sort or aggregate a whole school.
STANDING_STATEMENT = _build_standing_statement()
