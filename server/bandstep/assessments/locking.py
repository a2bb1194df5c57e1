"""Serialises the writes to one student's assessments."""

from uuid import UUID

from sqlalchemy import select

from bandstep.assessments.models import Assessment
from bandstep.errors import NotFoundError
from bandstep.extensions import db
from bandstep.schools.models import User


def lock_student(student_id: UUID) -> None:
    """Lock the student's row until the transaction ends. Inserts that reference it do not wait."""
    db.session.execute(select(User.id).where(User.id == student_id).with_for_update(key_share=True))


def lock_assessment(student: User, assessment_id: UUID) -> Assessment:
    """Lock student and return their assessment as it is now, or raise NotFoundError."""
    lock_student(student.id)
    assessment = db.session.get(Assessment, assessment_id, populate_existing=True)
    if assessment is None or assessment.user_id != student.id:
        raise NotFoundError("assessment", assessment_id)
    return assessment
