"""Each scenario takes the id of a student from accounts.create_pair, whose target is 7.0."""

from datetime import timedelta

from bandstep.clock import get_current_time
from bandstep.extensions import db
from bandstep.scoring.criteria import Skill
from dev.e2e.scenarios.accounts import get_user
from dev.factories.assessments import get_productive_attempt
from dev.factories.attempts import KEYED_DRILL_ID, complete_drill, rate_attempt
from dev.factories.cycles import advance_to_cycle, backdate_practice

_FIRST_ABILITIES = dict(zip(Skill, [4.5, 6.5, 5.0, 5.5], strict=True))
_SECOND_ABILITIES = dict(zip(Skill, [7.5, 7.0, 6.0, 6.5], strict=True))


def create_second_cycle(user_id: str) -> dict[str, str]:
    """Put the student on day 3 of cycle 2, with a rated essay, due mistakes and a test date."""
    student = get_user(user_id)
    student.test_date = get_current_time().date() + timedelta(days=65)
    assessment = advance_to_cycle(student, 2, abilities=[_FIRST_ABILITIES, _SECOND_ABILITIES])
    rate_attempt(get_productive_attempt(assessment, Skill.WRITING), [6.0, 6.0, 5.0, 6.0])
    complete_drill(student, KEYED_DRILL_ID, correct_count=5)
    backdate_practice(student, 3)
    return {"assessmentId": str(assessment.id)}


def create_long_history(user_id: str) -> None:
    """Give the student twelve reports that rise past the target."""
    abilities = [4.5 + index * 0.35 for index in range(12)]
    advance_to_cycle(get_user(user_id), len(abilities), abilities=abilities)


def set_email(user_id: str, email: str) -> None:
    get_user(user_id).email = email
    db.session.commit()
