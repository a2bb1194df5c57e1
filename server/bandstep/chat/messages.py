"""Stores and reads messages."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.sql.dml import ReturningInsert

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
    if not membership.is_read_only and (message := _insert_message(membership, submission)):
        emit_new_message(membership, message, sender.display_name)
        return message
    if first_message := _find_message(membership, submission.client_id):
        return first_message
    membership.check_writable()
    reason = f"A user may send {MAX_MESSAGES_PER_MINUTE} messages a minute."
    raise ApiError(HTTPStatus.TOO_MANY_REQUESTS, "rate_limited", reason)


def fetch_messages(
    user: User, channel_id: UUID, limit: int, before: int | None = None
) -> Sequence[ChatMessage]:
    """Return up to limit messages whose sequence is less than before, newest first."""
    get_membership(user, channel_id)
    statement = select(ChatMessage).where(ChatMessage.channel_id == channel_id)
    if before is not None:
        statement = statement.where(ChatMessage.sequence < before)
    return db.session.scalars(statement.order_by(ChatMessage.sequence.desc()).limit(limit)).all()


def _insert_message(membership: Membership, submission: MessageSubmission) -> ChatMessage | None:
    """Return the new message, or None if client_id is repeated or the sender is at the limit."""
    report = submission.assessment_id and _get_report(membership, submission.assessment_id)
    now = get_current_time()
    columns = vars(submission) | {"sender_id": membership.user_id, "created_at": now}
    parameters = columns | {"window_start": now - timedelta(minutes=1)}
    # The session would treat parameters as a row for a bulk insert, so the connection runs this.
    sequence = db.session.connection().scalar(_INSERT_STATEMENT, parameters)
    return ChatMessage(**columns, sequence=sequence, report=report) if sequence else None


def _find_message(membership: Membership, client_id: str) -> ChatMessage | None:
    return db.session.scalar(
        select(ChatMessage).filter_by(
            channel_id=membership.channel_id, sender_id=membership.user_id, client_id=client_id
        )
    )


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


def _build_insert_statement() -> ReturningInsert[int]:
    """One round trip finds the sequence, applies the rate limit and skips a repeated client_id."""
    values = {
        column.name: bindparam(column.name, type_=column.type)
        for column in ChatMessage.__table__.columns
        if column.name != "sequence"
    }
    next_sequence = select(func.coalesce(func.max(ChatMessage.sequence), 0) + 1).where(
        ChatMessage.channel_id == values["channel_id"]
    )
    recent_count = select(func.count()).where(
        ChatMessage.sender_id == values["sender_id"],
        ChatMessage.created_at > bindparam("window_start"),
    )
    row = select(*values.values(), next_sequence.scalar_subquery()).where(
        recent_count.scalar_subquery() < MAX_MESSAGES_PER_MINUTE
    )
    return (
        insert(ChatMessage)
        .from_select([*values, "sequence"], row)
        .on_conflict_do_nothing(index_elements=["channel_id", "sender_id", "client_id"])
        .returning(ChatMessage.sequence)
    )


_INSERT_STATEMENT = _build_insert_statement()
