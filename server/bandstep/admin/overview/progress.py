"""One row per enabled student, with the stage and bands that the overview and its export show."""

from datetime import timedelta
from enum import StrEnum

from sqlalchemy import ColumnElement, Subquery, and_, bindparam, case, select

from bandstep.assessments.models import DIAGNOSTIC_NUMBER, Assessment
from bandstep.clock import get_current_time
from bandstep.cycles.standings import STANDING_STATEMENT
from bandstep.schools.models import User
from bandstep.scoring.cycle import REMEASURE_DUE_DAY, REMEASURE_OPENING_DAY


class Stage(StrEnum):
    """A cycle's state, with an open remeasure told apart from one that is marked due."""

    DIAGNOSTIC = "Diagnostic to do"
    PRACTISING = "Practising"
    REMEASURE_OPEN = "Remeasure open"
    REMEASURE_DUE = "Remeasure due"
    REMEASURING = "Remeasuring"


def _build_progress_subquery() -> Subquery:
    standings = STANDING_STATEMENT.add_columns(User.school_id).where(~User.is_disabled).subquery()
    has_remeasured = standings.c.cycle_number > DIAGNOSTIC_NUMBER
    band_change = case((has_remeasured, standings.c.overall_band - Assessment.overall_band))
    is_diagnostic = and_(
        Assessment.user_id == standings.c.student_id, Assessment.number == DIAGNOSTIC_NUMBER
    )
    return (
        select(
            standings.c.school_id,
            standings.c.student_id,
            standings.c.cycle_number,
            standings.c.overall_band,
            standings.c.last_activity_at,
            _build_stage_column(standings).label("stage"),
            Assessment.overall_band.label("first_band"),
            band_change.label("band_change"),
        )
        .outerjoin_from(standings, Assessment, is_diagnostic)
        .subquery()
    )


def _build_stage_column(standings: Subquery) -> ColumnElement[str]:
    """derive_cycle_stage in SQL, so that PostgreSQL can count a whole school."""
    now = bindparam("now", callable_=get_current_time, type_=Assessment.submitted_at.type)
    started_at = standings.c.practice_started_at
    return case(
        (started_at.is_(None), Stage.DIAGNOSTIC.value),
        (standings.c.has_open_assessment, Stage.REMEASURING.value),
        (started_at <= now - timedelta(days=REMEASURE_DUE_DAY), Stage.REMEASURE_DUE.value),
        (started_at <= now - timedelta(days=REMEASURE_OPENING_DAY), Stage.REMEASURE_OPEN.value),
        else_=Stage.PRACTISING.value,
    )


# band_change is the latest overall band minus the diagnostic's, or NULL until a remeasure.
PROGRESS = _build_progress_subquery()
