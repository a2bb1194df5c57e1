"""Drills together with one student's last result in each."""

from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, bindparam, select, true

from bandstep.attempts.models import Attempt, Rating
from bandstep.content.models import Drill
from bandstep.errors import NotFoundError
from bandstep.extensions import db
from bandstep.schools.models import User
from bandstep.scoring.bands import calculate_rated_band
from bandstep.scoring.criteria import BandSource

_MIN_TIME = datetime.min.replace(tzinfo=UTC)


@dataclass(frozen=True)
class DrillResult:
    """A keyed drill has a score. A productive drill has a band once it is rated."""

    attempt_id: UUID
    submitted_at: datetime
    score: int | None
    max_score: int | None
    band: float | None


@dataclass(frozen=True)
class DrillSummary:
    drill: Drill
    last_result: DrillResult | None

    @property
    def last_seen_at(self) -> datetime:
        """For an unseen drill, a time before any other."""
        return self.last_result.submitted_at if self.last_result else _MIN_TIME

    def is_done_since(self, start_time: datetime) -> bool:
        return self.last_seen_at >= start_time


def list_drill_summaries(student: User) -> list[DrillSummary]:
    """Return every current drill, easiest first."""
    return _load_summaries(student, ~Drill.is_retired)


def get_drill_summary(student: User, drill_id: str) -> DrillSummary:
    """Return one drill, or raise NotFoundError. A task can still point to a retired drill."""
    summaries = _load_summaries(student, Drill.id == drill_id)
    if not summaries:
        raise NotFoundError("drill", drill_id)
    return summaries[0]


def _load_summaries(student: User, drill_filter: ColumnElement[bool]) -> list[DrillSummary]:
    rows = db.session.execute(_SUMMARY_STATEMENT.where(drill_filter), {"student_id": student.id})
    return [_build_summary(row) for row in rows]


def _build_summary(row: Row[*tuple[Any, ...]]) -> DrillSummary:
    drill, attempt_id, submitted_at, score, max_score, rated_bands = row
    if attempt_id is None:
        return DrillSummary(drill, None)
    band = calculate_rated_band(rated_bands.values()) if rated_bands else None
    return DrillSummary(drill, DrillResult(attempt_id, submitted_at, score, max_score, band))


def _build_summary_statement() -> Select[*tuple[Any, ...]]:
    """Look up one attempt per drill, so that the cost does not grow with the history."""
    rated_bands = (
        select(Rating.bands)
        .where(Rating.attempt_id == Attempt.id, Attempt.score.is_(None), Rating.bands != {})
        .order_by(Rating.source != BandSource.MENTOR)
        .limit(1)
        .label("rated_bands")
    )
    last_attempt = (
        select(Attempt.id, Attempt.created_at, Attempt.score, Attempt.max_score, rated_bands)
        .where(Attempt.user_id == bindparam("student_id"), Attempt.drill_id == Drill.id)
        .order_by(Attempt.created_at.desc())
        .limit(1)
        .lateral()
    )
    return (
        select(Drill, last_attempt)
        .outerjoin_from(Drill, last_attempt, true())
        .order_by(Drill.band, Drill.is_productive, Drill.id)
    )


_SUMMARY_STATEMENT = _build_summary_statement()
