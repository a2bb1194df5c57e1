from collections.abc import Sequence
from http import HTTPStatus
from uuid import UUID

from bandstep.api import ApiBlueprint
from bandstep.auth.guards import require_user
from bandstep.chat.channels import ChannelSummary, create_missing_channels, summarize_channels
from bandstep.chat.messages import fetch_messages
from bandstep.chat.models import ChatMessage
from bandstep.chat.schemas import (
    SOCKET_SCHEMAS,
    ChatChannelSchema,
    ChatMessageSchema,
    MessageQuerySchema,
)
from bandstep.extensions import db
from bandstep.schools.models import User

blueprint = ApiBlueprint("chat", __name__, socket_schemas=SOCKET_SCHEMAS)


@blueprint.get("/chat/channels")
@require_user
@blueprint.response(HTTPStatus.OK, ChatChannelSchema(many=True))
def list_channels(user: User) -> list[ChannelSummary]:
    """Return a channel for each current pairing, and a student's threads with former mentors."""
    create_missing_channels(user)
    channels = summarize_channels(user)
    db.session.commit()
    return channels


@blueprint.get("/chat/channels/<uuid:channel_id>/messages")
@require_user
@blueprint.arguments(MessageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, ChatMessageSchema(many=True))
def list_messages(
    user: User, channel_id: UUID, limit: int, before: int | None = None
) -> Sequence[ChatMessage]:
    """Return the messages whose sequence is less than `before`, newest first."""
    return fetch_messages(user, channel_id, limit, before)
