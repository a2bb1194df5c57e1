"""The weak points that most of a mentor's mentees share, each with a drill to assign."""

from collections import defaultdict
from dataclasses import dataclass
from statistics import median
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, exists, func, select, true

from bandstep.assessments.models import Assessment
from bandstep.attempts.models import Attempt
from bandstep.content.models import Drill
from bandstep.courses.classes import build_active_mentee_filter
from bandstep.courses.models import Task
from bandstep.courses.school_dates import get_school_date
from bandstep.drills.recommendation import MAX_BAND_DISTANCE
from bandstep.extensions import db
from bandstep.schools.models import User
from bandstep.scoring.bands import calculate_next_band
from bandstep.scoring.criteria import Criterion
from bandstep.scoring.weak_points import WeakPoint, find_weak_points

MIN_STUDENT_COUNT = 2
MAX_WEAK_POINT_COUNT = 3


@dataclass(frozen=True)
class WeakStudent:
    id: UUID
    weak_point: WeakPoint
    skill_band: float


@dataclass(frozen=True)
class SharedWeakPoint:
    criterion: Criterion
    students: list[WeakStudent]
    drill: Drill

    @property
    def student_ids(self) -> list[UUID]:
        return [student.id for student in self.students]

    @property
    def must_count(self) -> int:
        return sum(student.weak_point.must for student in self.students)


@dataclass(frozen=True)
class _DrillCandidate:
    """is_assigned means that the drill is in a task of the mentor whose due date has not passed."""

    drill: Drill
    is_assigned: bool
    seen_student_ids: list[UUID]


def find_shared_weak_points(mentor: User) -> list[SharedWeakPoint]:
    """Return the weak points with the most mentees; of equals, that with the larger total gap."""
    groups = _group_weak_students(mentor)
    criteria = sorted(
        (criterion for criterion in Criterion if len(groups[criterion]) >= MIN_STUDENT_COUNT),
        key=lambda criterion: _get_group_weight(groups[criterion]),
        reverse=True,
    )[:MAX_WEAK_POINT_COUNT]
    candidates = _load_drill_candidates(mentor, criteria)
    return [
        SharedWeakPoint(
            criterion, groups[criterion], _select_drill(candidates[criterion], groups[criterion])
        )
        for criterion in criteria
        if candidates[criterion]
    ]


def _group_weak_students(mentor: User) -> defaultdict[Criterion, list[WeakStudent]]:
    rows = db.session.execute(_CURRENT_BANDS_STATEMENT.where(build_active_mentee_filter(mentor)))
    groups = defaultdict(list)
    for student_id, target_band, skill_entries, criterion_bands in rows:
        skill_bands = {entry["skill"]: entry["band"] for entry in skill_entries}
        for point in find_weak_points(criterion_bands, skill_bands, target_band):
            groups[point.criterion].append(WeakStudent(student_id, point, skill_bands[point.skill]))
    return groups


def _get_group_weight(students: list[WeakStudent]) -> tuple[int, float]:
    return len(students), sum(student.weak_point.gap for student in students)


def _load_drill_candidates(
    mentor: User, criteria: list[Criterion]
) -> defaultdict[Criterion, list[_DrillCandidate]]:
    parameters = {
        "mentor_id": mentor.id,
        "today": get_school_date(mentor.school),
        "criteria": criteria,
    }
    rows = db.session.execute(_CANDIDATE_STATEMENT, parameters)
    candidates = defaultdict(list)
    for row in rows:
        candidates[row.Drill.criterion].append(_DrillCandidate(*row))
    return candidates


def _select_drill(candidates: list[_DrillCandidate], students: list[WeakStudent]) -> Drill:
    """Prefer a drill near the median band step, then one not assigned, then the least seen."""
    band_step = median(calculate_next_band(student.skill_band) for student in students)
    student_ids = {student.id for student in students}

    def get_rank(candidate: _DrillCandidate) -> tuple[bool, bool, int, float]:
        distance = abs(candidate.drill.band - band_step)
        seen_count = len(student_ids.intersection(candidate.seen_student_ids))
        return distance > MAX_BAND_DISTANCE, candidate.is_assigned, seen_count, distance

    return min(candidates, key=get_rank).drill


def _build_current_bands_statement() -> Select[*tuple[Any, ...]]:
    latest_bands = (
        select(Assessment.skill_bands, Assessment.criterion_bands)
        .where(Assessment.user_id == User.id, Assessment.submitted_at.is_not(None))
        .order_by(Assessment.number.desc())
        .limit(1)
        .lateral()
    )
    return select(User.id, User.target_band, latest_bands).join_from(User, latest_bands, true())


def _build_candidate_statement() -> Select[*tuple[Any, ...]]:
    is_assigned = exists().where(
        Task.mentor_id == bindparam("mentor_id"),
        Task.drill_id == Drill.id,
        Task.due_date >= bindparam("today"),
    )
    has_attempt = exists().where(Attempt.user_id == User.id, Attempt.drill_id == Drill.id)
    seen_student_ids = select(User.id).where(
        User.mentor_id == bindparam("mentor_id"), has_attempt.correlate_except(Attempt)
    )
    return (
        select(Drill, is_assigned, func.array(seen_student_ids.scalar_subquery()))
        .where(Drill.criterion.in_(bindparam("criteria")), ~Drill.is_retired)
        .order_by(Drill.is_productive, Drill.id)
    )


_CURRENT_BANDS_STATEMENT = _build_current_bands_statement()
_CANDIDATE_STATEMENT = _build_candidate_statement()
