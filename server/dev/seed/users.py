"""The sample school's mentors and students, with each student's past cycles."""

from dataclasses import dataclass
from datetime import timedelta

import time_machine

from bandstep.assessments.models import Assessment
from bandstep.courses.school_dates import get_school_date
from bandstep.missions.service import list_missions
from bandstep.schools.identifiers import normalize_search_text
from bandstep.schools.models import School, User
from bandstep.scoring.criteria import Skill
from dev.factories.assessments import complete_assessment, get_productive_attempt
from dev.factories.attempts import rate_attempt, submit_keyed_drill
from dev.factories.cycles import CYCLE_DAYS
from dev.factories.schools import create_mentor, create_student

# A student's band in each skill, and a mentor's band for each criterion, relative to their level.
_SKILL_OFFSETS = {Skill.LISTENING: 0.5, Skill.READING: 0.5, Skill.WRITING: -0.5, Skill.SPEAKING: 0}
_RATING_OFFSETS = {Skill.WRITING: (0, 0, -1, -0.5), Skill.SPEAKING: (-0.5, 0, 0, 0.5)}
_RATING_COMMENTS = {
    Skill.WRITING: "Your position is clear. Next, replace each general word with a precise one.",
    Skill.SPEAKING: "You are easy to understand. Keep going with a reason and an example.",
}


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
        _seed_cycles(student, profile)
        users[student.username] = student
    return users


def _seed_cycles(student: User, profile: StudentProfile) -> None:
    for number, level in enumerate(profile.levels, start=1):
        later_cycle_count = len(profile.levels) - number
        age = timedelta(days=profile.day + later_cycle_count * CYCLE_DAYS, hours=3)
        practice_duration = timedelta(days=CYCLE_DAYS) if later_cycle_count else age
        with time_machine.travel(-age) as clock:
            abilities = {skill: level + offset for skill, offset in _SKILL_OFFSETS.items()}
            assessment = complete_assessment(student, abilities)
            if later_cycle_count or profile.is_latest_reviewed:
                _review_assessment(assessment, level)
            for drill_id, correct_count in _plan_drills(student)[: profile.drills_per_cycle]:
                clock.shift(practice_duration / (profile.drills_per_cycle + 1))
                submit_keyed_drill(student, drill_id, correct_count)


def _review_assessment(assessment: Assessment, level: float) -> None:
    for skill, offsets in _RATING_OFFSETS.items():
        bands = [level + offset for offset in offsets]
        attempt = get_productive_attempt(assessment, skill)
        rate_attempt(attempt, bands, comment=_RATING_COMMENTS[skill])


def _plan_drills(student: User) -> list[tuple[str, int]]:
    """Return the first keyed drills of student's missions, with how many items to get right."""
    drills = [entry.drill for mission in list_missions(student) for entry in mission.drills[:2]]
    return [(drill.id, drill.item_count * 4 // 5) for drill in drills if not drill.is_productive]
