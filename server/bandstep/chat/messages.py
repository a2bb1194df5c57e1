"""Stores and reads messages."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import bindparam, func, select

from bandstep.assessments.models import Assessment
from bandstep.auth.sockets import UserIdentity
from bandstep.chat.events import emit_new_message
from bandstep.chat.membership import Membership, get_membership
from bandstep.chat.models import ChatMessage
from bandstep.clock import get_current_time
from bandstep.errors import ApiError, NotFoundError
from bandstep.extensions import db
from bandstep.schools.models import User

MAX_MESSAGES_PER_MINUTE = 120

_IS_IN_CHANNEL = ChatMessage.channel_id == bindparam("channel_id")
_IS_FROM_SENDER = ChatMessage.sender_id == bindparam("sender_id")

# Everything that a send must know about earlier messages, in one round trip.
_HISTORY_STATEMENT = select(
    select(ChatMessage.sequence)
    .where(_IS_IN_CHANNEL, _IS_FROM_SENDER, ChatMessage.client_id == bindparam("client_id"))
    .label("duplicate_sequence"),
    select(func.coalesce(func.max(ChatMessage.sequence), 0))
    .where(_IS_IN_CHANNEL)
    .label("last_sequence"),
    select(func.count())
    .where(_IS_FROM_SENDER, ChatMessage.created_at > bindparam("window_start"))
    .label("recent_count"),
)


@dataclass(frozen=True)
class MessageSubmission:
    channel_id: UUID
    client_id: str
    text: str
    quoted_text: str | None = None
    assessment_id: UUID | None = None


def save_message(sender: UserIdentity, submission: MessageSubmission) -> ChatMessage:
    """Append a message and emit it. A repeated client_id returns the first message instead."""
    # The lock serialises a channel's sends, so sequences have no gap and duplicates cannot race.
    membership = get_membership(sender, submission.channel_id, lock_channel=True)
    identity = {
        "channel_id": submission.channel_id,
        "sender_id": sender.id,
        "client_id": submission.client_id,
    }
    window_start = get_current_time() - timedelta(minutes=1)
    history = db.session.execute(
        _HISTORY_STATEMENT, identity | {"window_start": window_start}
    ).one()
    if history.duplicate_sequence:
        return db.session.get_one(ChatMessage, (submission.channel_id, history.duplicate_sequence))
    membership.check_writable()
    _check_rate_limit(history.recent_count)
    message = ChatMessage(
        **identity,
        sequence=history.last_sequence + 1,
        text=submission.text,
        quoted_text=submission.quoted_text,
        report=submission.assessment_id and _get_report(membership, submission.assessment_id),
    )
    db.session.add(message)
    db.session.flush()
    emit_new_message(membership, message, sender.display_name)
    return message


def fetch_messages(
    user: User, channel_id: UUID, limit: int, before: int | None = None
) -> Sequence[ChatMessage]:
    """Return up to limit messages whose sequence is less than before, newest first."""
    get_membership(user, channel_id)
    statement = select(ChatMessage).where(ChatMessage.channel_id == channel_id)
    if before is not None:
        statement = statement.where(ChatMessage.sequence < before)
    return db.session.scalars(statement.order_by(ChatMessage.sequence.desc()).limit(limit)).all()


def _check_rate_limit(recent_count: int) -> None:
    if recent_count >= MAX_MESSAGES_PER_MINUTE:
        message = f"A user may send {MAX_MESSAGES_PER_MINUTE} messages a minute."
        raise ApiError(HTTPStatus.TOO_MANY_REQUESTS, "rate_limited", message)


def _get_report(membership: Membership, assessment_id: UUID) -> Assessment:
    """Return a scored assessment of the channel's student, or raise NotFoundError."""
    assessment = db.session.scalar(
        select(Assessment).where(
            Assessment.id == assessment_id,
            Assessment.user_id.in_([membership.user_id, membership.partner_id]),
            Assessment.submitted_at.is_not(None),
        )
    )
    if assessment is None:
        raise NotFoundError("report", assessment_id)
    return assessment
