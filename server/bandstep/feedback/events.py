"""The socket event that tells a student to fetch an attempt again."""

from enum import StrEnum

from marshmallow import fields

from bandstep.attempts.models import Attempt
from bandstep.auth.sockets import emit_to_users
from bandstep.schemas import ApiSchema, EnumField


class AttemptChange(StrEnum):
    """AI_UNRATED means that an AI step failed or ended without bands."""

    ANALYSIS = "analysis"
    AI_RATING = "ai_rating"
    AI_UNRATED = "ai_unrated"
    REVIEW = "review"


class AttemptUpdatedEventSchema(ApiSchema):
    attempt_id = fields.UUID(required=True)
    assessment_id = fields.UUID(required=True, allow_none=True)
    change = EnumField(AttemptChange, required=True)


def emit_attempt_update(attempt: Attempt, change: AttemptChange) -> None:
    """Send `attempt:updated` to attempt's student after the next commit."""
    event = {"attempt_id": attempt.id, "assessment_id": attempt.assessment_id, "change": change}
    emit_to_users([attempt.user_id], "attempt:updated", AttemptUpdatedEventSchema().dump(event))
