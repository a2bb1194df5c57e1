"""The sample school of `npm run dev`."""

from sqlalchemy import select

from bandstep.extensions import db
from bandstep.schools.models import School
from dev.factories.schools import create_mentor, create_school, create_student

SCHOOL_CODE = "HARBOUR"


def seed_school() -> None:
    """Create the sample school, unless it exists."""
    if db.session.scalar(select(School).where(School.code == SCHOOL_CODE)):
        return
    school = create_school(code=SCHOOL_CODE)
    create_student(school, "Mateo García", username="mateo.garcia", mentor=create_mentor(school))
