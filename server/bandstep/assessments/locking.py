"""Serialises the writes to one student's assessments."""

from uuid import UUID

from bandstep.assessments.models import Assessment
from bandstep.errors import NotFoundError
from bandstep.extensions import db
from bandstep.schools.locking import lock_user
from bandstep.schools.models import User


def lock_assessment(student: User, assessment_id: UUID) -> Assessment:
    """Lock student and return their assessment as it is now, or raise NotFoundError."""
    lock_user(student.id)
    assessment = db.session.get(Assessment, assessment_id, populate_existing=True)
    if assessment is None or assessment.user_id != student.id:
        raise NotFoundError("assessment", assessment_id)
    return assessment
