from http import HTTPStatus
from uuid import UUID

from bandstep.api import ApiBlueprint
from bandstep.auth.guards import require_student, require_user
from bandstep.extensions import db
from bandstep.feedback.details import (
    AttemptFeedback,
    build_attempt_feedback,
    get_productive_attempt,
)
from bandstep.feedback.events import AttemptUpdatedEventSchema
from bandstep.feedback.review_queue import record_review_request
from bandstep.feedback.schemas import AttemptFeedbackSchema
from bandstep.schools.models import User

blueprint = ApiBlueprint("feedback", __name__, socket_schemas=(AttemptUpdatedEventSchema,))


@blueprint.get("/attempts/<uuid:attempt_id>/feedback")
@require_user
@blueprint.response(HTTPStatus.OK, AttemptFeedbackSchema)
def get_attempt_feedback(viewer: User, attempt_id: UUID) -> AttemptFeedback:
    """Return the automatic feedback on an essay or a recording, and what it still waits for."""
    return build_attempt_feedback(get_productive_attempt(viewer, attempt_id))


@blueprint.put("/attempts/<uuid:attempt_id>/review-request")
@require_student
@blueprint.response(HTTPStatus.OK, AttemptFeedbackSchema)
def request_review(student: User, attempt_id: UUID) -> AttemptFeedback:
    """Ask for a mentor's review. If canRequestReview is false, the queue does not change."""
    attempt = get_productive_attempt(student, attempt_id)
    record_review_request(attempt)
    db.session.commit()
    return build_attempt_feedback(attempt)
