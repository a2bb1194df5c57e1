"""The chat events that the server sends. Each goes out after the next commit."""

from bandstep.auth.sockets import emit_to_sessions
from bandstep.chat.membership import Membership
from bandstep.chat.models import ChatMessage
from bandstep.chat.schemas import NewMessageEventSchema, ReadEventSchema, TypingEventSchema

_NEW_MESSAGE_SCHEMA = NewMessageEventSchema()
_READ_SCHEMA = ReadEventSchema()
_TYPING_SCHEMA = TypingEventSchema()


def emit_new_message(membership: Membership, message: ChatMessage, sender_name: str) -> None:
    """Send `message:new` to both members, so that the sender's other devices show it too."""
    payload = _NEW_MESSAGE_SCHEMA.dump(message) | {"senderName": sender_name}
    emit_to_sessions(membership.recipient_session_ids, "message:new", payload)


def emit_read_mark(membership: Membership, up_to: int) -> None:
    """Send `read` to both members, so that the reader's other devices clear their badge."""
    event = {"channel_id": membership.channel_id, "user_id": membership.user_id, "up_to": up_to}
    emit_to_sessions(membership.recipient_session_ids, "read", _READ_SCHEMA.dump(event))


def emit_typing(membership: Membership) -> None:
    """Send `typing` to the other member."""
    emit_to_sessions(membership.partner_session_ids, "typing", _TYPING_SCHEMA.dump(membership))
