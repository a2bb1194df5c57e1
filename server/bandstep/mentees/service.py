"""Reads and changes one mentee."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import TypedDict

from bandstep.courses.classes import list_user_classes
from bandstep.courses.school_dates import validate_upcoming_date
from bandstep.cycles.service import Cycle, load_current_cycle
from bandstep.schools.models import User


class MenteeChanges(TypedDict, total=False):
    target_band: float
    test_date: date | None


@dataclass(frozen=True)
class Mentee:
    student: User
    class_names: Sequence[str]
    cycle: Cycle


def load_mentee(student: User) -> Mentee:
    """Return student with their classes and open cycle."""
    class_names = [school_class.name for school_class in list_user_classes(student)]
    return Mentee(student, class_names, load_current_cycle(student))


def apply_changes(student: User, changes: MenteeChanges) -> None:
    """Set the fields that changes has. A new test date must not have passed."""
    if test_date := changes.get("test_date"):
        validate_upcoming_date(student.school, "testDate", test_date)
    student.target_band = changes.get("target_band", student.target_band)
    student.test_date = changes.get("test_date", student.test_date)
