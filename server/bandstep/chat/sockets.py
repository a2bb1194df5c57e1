"""Chat event handlers."""

from typing import Any
from uuid import UUID

from bandstep.auth.sockets import UserIdentity
from bandstep.chat.acknowledgements import acknowledge_event
from bandstep.chat.channels import advance_read_mark
from bandstep.chat.events import emit_typing
from bandstep.chat.membership import get_membership
from bandstep.chat.messages import MessageSubmission, save_message
from bandstep.chat.models import ChatMessage
from bandstep.chat.schemas import ChannelReferenceSchema, MessageSubmissionSchema, ReadMarkSchema
from bandstep.extensions import socketio


@socketio.on("message:send")
@acknowledge_event(MessageSubmissionSchema())
def send_message(sender: UserIdentity, **submission: Any) -> ChatMessage:
    return save_message(sender, MessageSubmission(**submission))


@socketio.on("typing")
@acknowledge_event(ChannelReferenceSchema())
def relay_typing(user: UserIdentity, channel_id: UUID) -> None:
    membership = get_membership(user, channel_id)
    membership.check_writable()
    emit_typing(membership)


@socketio.on("read")
@acknowledge_event(ReadMarkSchema())
def mark_read(user: UserIdentity, channel_id: UUID, up_to: int) -> None:
    advance_read_mark(user, channel_id, up_to)
