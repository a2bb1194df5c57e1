"""Who may use a channel: its student always, and its mentor while the two are paired."""

from dataclasses import dataclass
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, func, select
from sqlalchemy.orm import InstrumentedAttribute

from bandstep.auth.sockets import UserIdentity, select_recipient_sessions
from bandstep.chat.models import ChatChannel
from bandstep.errors import ConflictError, NotFoundError
from bandstep.extensions import db
from bandstep.schools.models import Role, User


@dataclass(frozen=True)
class MemberColumns:
    """A channel's columns from the side of one role."""

    user_id: InstrumentedAttribute[UUID]
    read_up_to: InstrumentedAttribute[int]
    partner_id: InstrumentedAttribute[UUID]
    partner_read_up_to: InstrumentedAttribute[int]


_STUDENT_COLUMNS = (ChatChannel.student_id, ChatChannel.student_read_up_to)
_MENTOR_COLUMNS = (ChatChannel.mentor_id, ChatChannel.mentor_read_up_to)

COLUMNS_BY_ROLE = {
    Role.STUDENT: MemberColumns(*_STUDENT_COLUMNS, *_MENTOR_COLUMNS),
    Role.MENTOR: MemberColumns(*_MENTOR_COLUMNS, *_STUDENT_COLUMNS),
}


@dataclass(frozen=True)
class Membership:
    channel_id: UUID
    user_id: UUID
    partner_id: UUID
    is_read_only: bool
    own_session_ids: list[UUID]
    partner_session_ids: list[UUID]

    @property
    def recipient_session_ids(self) -> list[UUID]:
        """The sessions that receive the channel's events."""
        return self.own_session_ids + ([] if self.is_read_only else self.partner_session_ids)

    def check_writable(self) -> None:
        if self.is_read_only:
            message = f"The members of channel {self.channel_id} are no longer paired."
            raise ConflictError("channel_read_only", message)


def get_membership(user: UserIdentity, channel_id: UUID, lock_channel: bool = False) -> Membership:
    """Return user's membership, or raise NotFoundError. A lock lasts until the transaction ends."""
    row = db.session.execute(
        _select_membership(user.role, lock_channel), {"user_id": user.id, "channel_id": channel_id}
    ).one_or_none()
    if row is None:
        raise NotFoundError("channel", channel_id)
    return Membership(
        channel_id,
        user.id,
        row.partner_id,
        row.is_read_only,
        row.own_session_ids,
        row.partner_session_ids,
    )


def select_visible_channels(role: Role) -> Select[UUID, UUID, bool]:
    """Return a statement for the channels of the user whose id is the user_id parameter."""
    columns = COLUMNS_BY_ROLE[role]
    is_read_only = User.mentor_id.is_distinct_from(ChatChannel.mentor_id)
    statement = (
        select(
            ChatChannel.id,
            columns.partner_id.label("partner_id"),
            is_read_only.label("is_read_only"),
        )
        .join(User, User.id == ChatChannel.student_id)
        .where(columns.user_id == bindparam("user_id"))
    )
    if role is Role.MENTOR:
        return statement.where(User.mentor_id == bindparam("user_id"))
    return statement


# Building a statement takes longer than running it, and every chat event runs this one.
@cache
def _select_membership(role: Role, lock_channel: bool) -> Select[*tuple[Any, ...]]:
    columns = COLUMNS_BY_ROLE[role]
    statement = (
        select_visible_channels(role)
        .add_columns(
            _build_session_array(columns.user_id).label("own_session_ids"),
            _build_session_array(columns.partner_id).label("partner_session_ids"),
        )
        .where(ChatChannel.id == bindparam("channel_id"))
    )
    return statement.with_for_update(of=ChatChannel, key_share=True) if lock_channel else statement


def _build_session_array(member_id: InstrumentedAttribute[UUID]) -> ColumnElement[list[UUID]]:
    sessions = select_recipient_sessions(User.id == member_id).correlate(ChatChannel)
    return func.array(sessions.scalar_subquery())
