"""A mentor's list of mentees, with the reasons why each needs attention."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import select

from bandstep.clock import get_current_time
from bandstep.courses.classes import build_active_mentee_filter
from bandstep.courses.completion import count_overdue_tasks
from bandstep.courses.lessons import load_last_lesson_times
from bandstep.courses.school_dates import get_school_date
from bandstep.cycles.standings import Standing, load_standings
from bandstep.extensions import db
from bandstep.schools.models import User
from bandstep.scoring.cycle import CycleState

MIN_INACTIVE_DAY_COUNT = 5


class AttentionReason(StrEnum):
    """Definition order is the order of urgency."""

    REMEASURE_DUE = "remeasure_due"
    OVERDUE_TASK = "overdue_task"
    NO_DIAGNOSTIC = "no_diagnostic"
    INACTIVE = "inactive"


@dataclass(frozen=True)
class MenteeSummary:
    id: UUID
    display_name: str
    search_name: str
    standing: Standing
    overdue_task_count: int
    inactive_day_count: int

    @property
    def attention_reasons(self) -> list[AttentionReason]:
        stage = self.standing.stage
        conditions = {
            AttentionReason.REMEASURE_DUE: stage.is_marked_due,
            AttentionReason.OVERDUE_TASK: self.overdue_task_count > 0,
            AttentionReason.NO_DIAGNOSTIC: stage.state is CycleState.DIAGNOSING,
            AttentionReason.INACTIVE: self.inactive_day_count >= MIN_INACTIVE_DAY_COUNT,
        }
        return [reason for reason in AttentionReason if conditions[reason]]


def list_mentee_summaries(mentor: User) -> list[MenteeSummary]:
    """Return mentor's mentees by their most urgent reason for attention, then by name."""
    students = db.session.execute(
        select(User.id, User.display_name, User.search_name, User.created_at)
        .where(build_active_mentee_filter(mentor))
        .order_by(User.search_name)
    ).all()
    is_listed = User.id.in_([student.id for student in students])
    standings = load_standings(is_listed)
    lesson_times = load_last_lesson_times(is_listed)
    overdue_counts = count_overdue_tasks(is_listed, get_school_date(mentor.school))
    summaries = [
        MenteeSummary(
            student.id,
            student.display_name,
            student.search_name,
            standing=standings[student.id],
            overdue_task_count=overdue_counts[student.id],
            inactive_day_count=_count_days_since_latest(
                student.created_at, standings[student.id].last_activity_at, lesson_times[student.id]
            ),
        )
        for student in students
    ]
    return sorted(summaries, key=_get_urgency_rank)


def _count_days_since_latest(created_at: datetime, *activity_times: datetime | None) -> int:
    """Count from the latest of activity_times or, if there is none, from created_at."""
    last_time = max(filter(None, activity_times), default=created_at)
    return (get_current_time() - last_time).days


def _get_urgency_rank(summary: MenteeSummary) -> int:
    reasons = list(AttentionReason)
    return min(map(reasons.index, summary.attention_reasons), default=len(reasons))
