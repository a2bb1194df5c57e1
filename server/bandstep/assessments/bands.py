"""Loads the measurements and ratings that bands derive from.

Each query takes the latest few rows per skill, however long the history is.
"""

from collections.abc import Iterable
from dataclasses import asdict, dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Integer, Row, Select, and_, bindparam, func, select, true
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.sql.selectable import TableValuedAlias

from bandstep.assessments.models import Assessment, Measurement, SkillBand
from bandstep.attempts.models import Attempt, Rating
from bandstep.attempts.ratings import rating_saved
from bandstep.extensions import db
from bandstep.schools.locking import lock_user
from bandstep.scoring.criteria import BandSource, Skill
from bandstep.scoring.measurement import CriterionEstimate, SkillEstimate
from bandstep.scoring.profile import BandProfile, RatedBands, SkillMeasurement, build_profile

LATEST_NUMBER = 2**31 - 1


@dataclass(frozen=True)
class BandHistory:
    measurements: list[SkillMeasurement]
    ratings: list[RatedBands]

    def build_profile(self, assessment_number: int = LATEST_NUMBER) -> BandProfile:
        return build_profile(self.measurements, self.ratings, assessment_number)


def load_current_profile(student_id: UUID) -> BandProfile | None:
    """Return the student's current bands, or None if no assessment is scored."""
    history = _load_history(student_id, LATEST_NUMBER, assessment_count=1)
    return history.build_profile() if history.measurements else None


def load_band_history(last_assessment: Assessment, assessment_count: int) -> BandHistory:
    """Return what the profiles of the assessment_count assessments up to last_assessment need."""
    return _load_history(last_assessment.user_id, last_assessment.number, assessment_count)


def update_stored_bands(assessment: Assessment) -> None:
    """Store the bands of assessment and of the later ones, to which its bands carry."""
    lock_user(assessment.user_id)
    assessments = db.session.scalars(
        select(Assessment)
        .where(
            Assessment.user_id == assessment.user_id,
            Assessment.number >= assessment.number,
            Assessment.submitted_at.is_not(None),
        )
        .order_by(Assessment.number)
        .execution_options(populate_existing=True)
    ).all()
    history = load_band_history(assessments[-1], len(assessments))
    for affected_assessment in assessments:
        _store_bands(affected_assessment, history.build_profile(affected_assessment.number))


@rating_saved.connect
def _update_rated_assessment(attempt: Attempt) -> None:
    if attempt.assessment_id:
        update_stored_bands(db.session.get_one(Assessment, attempt.assessment_id))


def _store_bands(assessment: Assessment, profile: BandProfile) -> None:
    assessment.overall_band = profile.band
    assessment.skill_bands = [
        asdict(SkillBand(result.skill, result.band, result.is_lower_bound, result.source))
        for result in profile.skills
    ]
    assessment.criterion_bands = {result.criterion: result.band for result in profile.criteria}


def _load_history(student_id: UUID, last_number: int, assessment_count: int) -> BandHistory:
    parameters = {
        "student_id": student_id,
        "last_number": last_number,
        "row_count": assessment_count,
    }
    measurement_rows = db.session.execute(_MEASUREMENT_STATEMENT, parameters)
    ratings = [
        RatedBands(row.skill, row.number, row.submitted_at, row.source, row.bands)
        for row in db.session.execute(_RATING_STATEMENT, parameters)
    ]
    return BandHistory([_parse_measurement(row) for row in measurement_rows], ratings)


def _parse_measurement(row: Row[Any]) -> SkillMeasurement:
    criteria = {
        criterion: CriterionEstimate(**row.estimate["criteria"][criterion])
        for criterion in row.skill.criteria
    }
    return SkillMeasurement(
        skill=row.skill,
        assessment_id=row.assessment_id,
        assessment_number=row.number,
        measured_at=row.submitted_at,
        estimate=SkillEstimate(**row.estimate | {"criteria": criteria}),
        answered_ratio=row.answered_ratio,
        cap_reason=row.cap_reason,
        attempt_id=row.attempt_id,
    )


def _build_measurement_statement() -> Select[Any]:
    skills = _build_key_table(Skill)
    attempt_id = select(Attempt.id).where(
        Attempt.assessment_id == Measurement.assessment_id, Attempt.skill == Measurement.skill
    )
    rows = (
        select(
            Measurement.assessment_id,
            Measurement.skill,
            Measurement.estimate,
            Measurement.answered_ratio,
            Measurement.cap_reason,
            attempt_id.label("attempt_id"),
        )
        .join_from(Assessment, Measurement)
        .where(Measurement.skill == skills.c.value)
    )
    return _select_latest_rows(rows, [skills])


def _build_rating_statement() -> Select[Any]:
    skills = _build_key_table(skill for skill in Skill if skill.is_productive)
    sources = _build_key_table([BandSource.AI, BandSource.MENTOR])
    rows = (
        select(Attempt.skill, Rating.source, Rating.bands)
        .join_from(Assessment, Attempt)
        .join(Rating, and_(Rating.attempt_id == Attempt.id, Rating.bands != {}))
        .where(Attempt.skill == skills.c.value, Rating.source == sources.c.value)
    )
    return _select_latest_rows(rows, [skills, sources])


def _build_key_table(keys: Iterable[str]) -> TableValuedAlias:
    return func.unnest(array([str(key) for key in keys])).table_valued("value").render_derived()


def _select_latest_rows(
    rows: Select[*tuple[Any, ...]], key_tables: list[TableValuedAlias]
) -> Select[Any]:
    """Take :student_id's last :row_count of rows for each combination of key_tables."""
    latest_rows = (
        rows.add_columns(Assessment.number, Assessment.submitted_at)
        .where(Assessment.user_id == bindparam("student_id"))
        .where(Assessment.number <= bindparam("last_number"))
        .order_by(Assessment.number.desc())
        .limit(bindparam("row_count", type_=Integer))
        .correlate(*key_tables)
        .lateral()
    )
    statement = select(latest_rows).select_from(key_tables[0])
    for table in (*key_tables[1:], latest_rows):
        statement = statement.join(table, true())
    return statement


_MEASUREMENT_STATEMENT = _build_measurement_statement()
_RATING_STATEMENT = _build_rating_statement()
