"""The sample school's mentors and students, with each student's past cycles."""

from dataclasses import dataclass
from datetime import timedelta
from itertools import cycle

import time_machine

from bandstep.courses.school_dates import get_school_date
from bandstep.missions.service import list_missions
from bandstep.schools.identifiers import normalize_search_text
from bandstep.schools.models import School, User
from dev.factories.attempts import submit_keyed_drill
from dev.factories.cycles import CYCLE_DAYS
from dev.factories.schools import create_mentor, create_student
from dev.seed.assessments import review_assessment, seed_assessment

_ACCOUNT_AGE = timedelta(weeks=7)
_DRILL_SCORE_FRACTIONS = (0.65, 0.8, 0.9, 0.75, 1.0)


@dataclass(frozen=True)
class StudentProfile:
    """levels has the approximate band of each past assessment. The latest was `day` days ago."""

    display_name: str
    target_band: float
    levels: tuple[float, ...] = ()
    day: int = 0
    drills_per_cycle: int = 2
    is_latest_reviewed: bool = True
    mentor_username: str | None = "emma.walsh"


STUDENT_PROFILES = (
    StudentProfile("Linh Tran", 7.0, (5.5, 6.0), day=3, drills_per_cycle=5),
    StudentProfile("Mateo García", 6.5),
    StudentProfile("Yui Sato", 7.0, (6.0,), day=8, drills_per_cycle=4),
    StudentProfile("Wei Chen", 7.5, (5.0, 5.5, 6.0, 6.5, 7.0), day=5, drills_per_cycle=3),
    StudentProfile("Jiho Park", 6.5, (5.5,), day=15),
    StudentProfile("Amira Hassan", 7.0, (6.0,), day=1, is_latest_reviewed=False),
    StudentProfile("Lucas Oliveira", 6.5, (5.0, 5.5), day=2),
    StudentProfile("Nguyễn Bảo", 6.0, (5.0,), day=6, drills_per_cycle=0),
    StudentProfile("Priya Nair", 8.0, (7.0, 7.5), day=4),
    StudentProfile("Sofía Romero", 7.0, (6.0, 6.5), day=0, is_latest_reviewed=False),
    StudentProfile("Haruto Mori", 6.0, (4.5,), day=4),
    StudentProfile("Elif Kaya", 7.0, (6.5,), day=2),
    StudentProfile("Seoyeon Kim", 7.0, (6.0,), day=3, mentor_username="daniel.reid"),
    StudentProfile("Zhang Min", 6.5, mentor_username="daniel.reid"),
    StudentProfile("Omar Haddad", 6.5, (5.5,), 2, is_latest_reviewed=False, mentor_username=None),
)


def seed_users(school: School) -> dict[str, User]:
    """Create the mentors and students, and return them by username."""
    with time_machine.travel(-_ACCOUNT_AGE):
        mentors = [create_mentor(school, name) for name in ("Emma Walsh", "Daniel Reid")]
    users = {mentor.username: mentor for mentor in mentors}
    for index, profile in enumerate(STUDENT_PROFILES):
        student = create_student(
            school,
            profile.display_name,
            username=normalize_search_text(profile.display_name).replace(" ", "."),
            mentor=users[profile.mentor_username] if profile.mentor_username else None,
            target_band=profile.target_band,
            test_date=get_school_date(school) + timedelta(weeks=9 + index % 4),
        )
        if profile.levels:
            student.created_at -= _ACCOUNT_AGE
        _seed_cycles(student, profile, variant=index)
        users[student.username] = student
    return users


def _seed_cycles(student: User, profile: StudentProfile, variant: int) -> None:
    for number, level in enumerate(profile.levels, start=1):
        later_cycle_count = len(profile.levels) - number
        age = timedelta(days=profile.day + later_cycle_count * CYCLE_DAYS, hours=3)
        practice_duration = timedelta(days=CYCLE_DAYS) if later_cycle_count else age
        with time_machine.travel(-age) as clock:
            assessment = seed_assessment(student, level, variant)
            if later_cycle_count or profile.is_latest_reviewed:
                review_assessment(assessment, level, variant)
            for drill_id, correct_count in _plan_drills(student)[: profile.drills_per_cycle]:
                clock.shift(practice_duration / (profile.drills_per_cycle + 1))
                submit_keyed_drill(student, drill_id, correct_count)


def _plan_drills(student: User) -> list[tuple[str, int]]:
    """Return the first keyed drills of student's missions, with how many items to get right."""
    drills = [entry.drill for mission in list_missions(student) for entry in mission.drills[:2]]
    return [
        (drill.id, int(drill.item_count * fraction))
        for drill, fraction in zip(drills, cycle(_DRILL_SCORE_FRACTIONS))
        if not drill.is_productive
    ]
