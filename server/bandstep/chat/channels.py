"""The conversation list and read marks."""

from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, and_, exists, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from bandstep.auth.sockets import UserIdentity
from bandstep.chat.events import emit_read_mark
from bandstep.chat.membership import COLUMNS_BY_ROLE, get_membership, select_visible_channels
from bandstep.chat.models import ChatChannel, ChatMessage
from bandstep.extensions import db
from bandstep.schools.access import build_visible_student_filter
from bandstep.schools.models import Role, User

_LAST_SEQUENCE = (
    select(func.coalesce(func.max(ChatMessage.sequence), 0))
    .where(ChatMessage.channel_id == ChatChannel.id)
    .correlate(ChatChannel)
    .scalar_subquery()
)

_PAIRINGS_WITHOUT_CHANNEL = select(User.id.label("student_id"), User.mentor_id).where(
    User.mentor_id.is_not(None),
    ~exists().where(ChatChannel.student_id == User.id, ChatChannel.mentor_id == User.mentor_id),
)


@dataclass(frozen=True)
class Partner:
    id: UUID
    display_name: str
    search_name: str


@dataclass(frozen=True)
class ChannelSummary:
    """A channel from the side of one member."""

    id: UUID
    student_id: UUID
    mentor_id: UUID
    partner: Partner
    is_read_only: bool
    last_message: ChatMessage | None
    unread_count: int
    read_up_to: int
    partner_read_up_to: int

    @property
    def last_message_at(self) -> datetime | None:
        return self.last_message.created_at if self.last_message else None


def create_missing_channels(user: User) -> None:
    """Create a channel for each of user's current pairings that has none."""
    # A fixed order prevents a deadlock between concurrent calls.
    pairings = db.session.execute(
        _PAIRINGS_WITHOUT_CHANNEL.where(build_visible_student_filter(user)).order_by(User.id)
    )
    if rows := [pairing._asdict() for pairing in pairings]:
        db.session.execute(insert(ChatChannel).values(rows).on_conflict_do_nothing())


def summarize_channels(user: User) -> list[ChannelSummary]:
    """Return user's channels by partner name, except empty ones whose partner has left."""
    rows = db.session.execute(_select_summaries(user.role), {"user_id": user.id})
    return [
        _build_summary(row)
        for row in rows
        if row.ChatMessage or not (row.is_read_only or row.is_disabled)
    ]


def advance_read_mark(user: UserIdentity, channel_id: UUID, up_to: int) -> None:
    """Move user's read mark forward to up_to, or to the last message if up_to is beyond it."""
    membership = get_membership(user, channel_id)
    read_mark = COLUMNS_BY_ROLE[user.role].read_up_to
    sequence = func.least(up_to, _LAST_SEQUENCE)
    new_read_mark = db.session.scalar(
        update(ChatChannel)
        .where(ChatChannel.id == channel_id, read_mark < sequence)
        .values({read_mark: sequence})
        .returning(read_mark)
        .execution_options(synchronize_session=False)
    )
    if new_read_mark is not None:
        emit_read_mark(membership, new_read_mark)


def _build_summary(row: Row[*tuple[Any, ...]]) -> ChannelSummary:
    return ChannelSummary(
        id=row.id,
        student_id=row.student_id,
        mentor_id=row.mentor_id,
        partner=Partner(row.partner_id, row.display_name, row.search_name),
        is_read_only=row.is_read_only,
        last_message=row.ChatMessage,
        unread_count=row.unread_count,
        read_up_to=row.read_up_to,
        partner_read_up_to=row.partner_read_up_to,
    )


@cache
def _select_summaries(role: Role) -> Select[*tuple[Any, ...]]:
    columns = COLUMNS_BY_ROLE[role]
    partner = aliased(User)
    is_in_channel = ChatMessage.channel_id == ChatChannel.id
    unread_count = (
        select(func.count().filter(ChatMessage.sender_id == columns.partner_id))
        .where(is_in_channel, ChatMessage.sequence > columns.read_up_to)
        .correlate(ChatChannel)
    )
    return (
        select_visible_channels(role)
        .add_columns(
            ChatChannel.student_id,
            ChatChannel.mentor_id,
            partner.display_name,
            partner.search_name,
            partner.is_disabled,
            ChatMessage,
            unread_count.label("unread_count"),
            columns.read_up_to.label("read_up_to"),
            columns.partner_read_up_to.label("partner_read_up_to"),
        )
        .join(partner, partner.id == columns.partner_id)
        .outerjoin(ChatMessage, and_(is_in_channel, ChatMessage.sequence == _LAST_SEQUENCE))
        .order_by(partner.search_name)
    )
