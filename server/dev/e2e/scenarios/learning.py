"""Each scenario takes the id of a student from accounts.create_pair, whose target is 7.0."""

from typing import Any

from sqlalchemy import select

from bandstep.attempts.models import Attempt
from bandstep.attempts.schemas import AttemptSchema
from bandstep.cycles.service import load_current_cycle
from bandstep.extensions import db
from bandstep.scoring.criteria import Skill
from dev.e2e.scenarios.accounts import get_user
from dev.factories import assessments, attempts, cycles


def answer_assessment(user_id: str, skills: str = "LRWS") -> dict[str, str]:
    """Finish the sections of skills in the diagnostic or open remeasure, without submitting."""
    assessment = assessments.answer_assessment(
        get_user(user_id), skills=[Skill(skill) for skill in skills]
    )
    return {"assessmentId": str(assessment.id)}


def complete_assessment(
    user_id: str,
    abilities: assessments.Abilities = assessments.DEFAULT_ABILITY,
    has_productive_answers: bool = True,
) -> dict[str, str]:
    """Answer and submit the diagnostic or the open remeasure."""
    student = get_user(user_id)
    assessment = assessments.complete_assessment(student, abilities, has_productive_answers)
    return {"assessmentId": str(assessment.id)}


def complete_diagnostic_with_weak_vocabulary(user_id: str) -> dict[str, str]:
    """Score a diagnostic whose only "must" is Writing's Lexical Resource, at exactly 5.5."""
    assessment = assessments.complete_assessment(get_user(user_id), abilities=7.0)
    essay = assessments.get_productive_attempt(assessment, Skill.WRITING)
    attempts.rate_attempt(essay, [6.5, 6.5, 5.5, 6.5])
    return {"assessmentId": str(assessment.id)}


def advance_to_cycle(user_id: str, cycle_number: int = 1, day: int = 0) -> dict[str, str]:
    """Make today `day` of a new student's cycle cycle_number. They gain half a band a cycle."""
    abilities = [assessments.DEFAULT_ABILITY + index / 2 for index in range(cycle_number)]
    assessment = cycles.advance_to_cycle(get_user(user_id), cycle_number, day, abilities)
    return {"assessmentId": str(assessment.id)}


def advance_days(user_id: str, day_count: int) -> None:
    cycles.backdate_practice(get_user(user_id), day_count)


def complete_drill(
    user_id: str, drill_id: str = attempts.KEYED_DRILL_ID, correct_count: int | None = None
) -> dict[str, str]:
    attempt = attempts.complete_drill(get_user(user_id), drill_id, correct_count)
    return {"attemptId": str(attempt.id)}


def get_cycle_state(user_id: str) -> str:
    return load_current_cycle(get_user(user_id)).stage.state


def list_attempts(user_id: str) -> list[dict[str, Any]]:
    """Return the student's attempts as the API does, oldest first."""
    statement = select(Attempt).filter_by(user=get_user(user_id)).order_by(Attempt.created_at)
    return [AttemptSchema().dump(attempt) for attempt in db.session.scalars(statement)]
