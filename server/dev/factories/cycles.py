from collections.abc import Sequence
from datetime import timedelta

import time_machine
from sqlalchemy import update

from bandstep.assessments.models import Assessment
from bandstep.attempts.models import Attempt
from bandstep.clock import get_current_time
from bandstep.drills.models import ScheduledItem
from bandstep.extensions import db
from bandstep.schools.models import User
from dev.factories.assessments import DEFAULT_ABILITY, Abilities, complete_assessment

CYCLE_DAYS = 10


def advance_to_cycle(
    student: User,
    cycle_number: int = 1,
    day: int = 0,
    abilities: Abilities | Sequence[Abilities] = DEFAULT_ABILITY,
) -> Assessment:
    """Give a new student the past assessments that make today `day` of cycle cycle_number.

    A list of abilities has one entry per assessment. Returns the latest assessment.
    """
    ability_list = abilities if isinstance(abilities, Sequence) else [abilities] * cycle_number
    now = get_current_time()
    for number, assessment_abilities in enumerate(ability_list, start=1):
        age = timedelta(days=day + (cycle_number - number) * CYCLE_DAYS)
        with time_machine.travel(now - age, tick=False):
            assessment = complete_assessment(student, assessment_abilities)
    return assessment


def backdate_practice(student: User, day_count: int) -> None:
    """Move student's assessments, attempts and scheduled items day_count days into the past.

    To a server whose clock cannot be moved, this is as if day_count days had passed.
    """
    offset = timedelta(days=day_count)
    for column in (
        Assessment.created_at,
        Assessment.last_activity_at,
        Assessment.submitted_at,
        Attempt.created_at,
        ScheduledItem.due_at,
    ):
        statement = update(column.class_).filter_by(user_id=student.id)
        db.session.execute(statement.values({column: column - offset}))
    db.session.commit()
