from http import HTTPStatus
from typing import Unpack
from uuid import UUID

from bandstep.api import ApiBlueprint
from bandstep.auth.guards import require_mentor
from bandstep.extensions import db
from bandstep.mentees import schemas, service
from bandstep.mentees.overview import MenteeSummary, list_mentee_summaries
from bandstep.mentees.shared_weak_points import SharedWeakPoint, find_shared_weak_points
from bandstep.schools.access import get_visible_student
from bandstep.schools.models import User

blueprint = ApiBlueprint("mentees", __name__)


@blueprint.get("/mentees")
@require_mentor
@blueprint.response(HTTPStatus.OK, schemas.MenteeSummarySchema(many=True))
def list_mentees(mentor: User) -> list[MenteeSummary]:
    """Return the mentor's mentees, those who need attention first."""
    return list_mentee_summaries(mentor)


@blueprint.get("/mentees/<uuid:student_id>")
@require_mentor
@blueprint.response(HTTPStatus.OK, schemas.MenteeSchema)
def get_mentee(mentor: User, student_id: UUID) -> service.Mentee:
    """Return a mentee's target, cycle, bands and weak points."""
    return service.load_mentee(get_visible_student(mentor, student_id))


@blueprint.patch("/mentees/<uuid:student_id>")
@require_mentor
@blueprint.arguments(schemas.MenteeUpdateSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.MenteeSchema)
def update_mentee(
    mentor: User, student_id: UUID, **changes: Unpack[service.MenteeChanges]
) -> service.Mentee:
    """Set a mentee's target band or test date. The current weak points follow the target."""
    student = get_visible_student(mentor, student_id)
    service.apply_changes(student, changes)
    db.session.commit()
    return service.load_mentee(student)


@blueprint.get("/shared-weak-points")
@require_mentor
@blueprint.response(HTTPStatus.OK, schemas.SharedWeakPointSchema(many=True))
def list_shared_weak_points(mentor: User) -> list[SharedWeakPoint]:
    """Return the weak points that most of the mentor's mentees share, each with a drill."""
    return find_shared_weak_points(mentor)
