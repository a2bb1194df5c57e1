from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from bandstep.assessments.models import Assessment
from bandstep.database import CreationTime, UserForeignKey, UuidPrimaryKey
from bandstep.extensions import Base


class ChatChannel(Base):
    """The thread of one student and one mentor. It is writable while the two are paired."""

    __tablename__ = "chat_channels"
    __table_args__ = (UniqueConstraint("student_id", "mentor_id"),)

    id: Mapped[UuidPrimaryKey]
    student_id: Mapped[UserForeignKey]
    mentor_id: Mapped[UserForeignKey] = mapped_column(index=True)
    # A read mark is the sequence of the last message that the member has read.
    student_read_up_to: Mapped[int] = mapped_column(default=0)
    mentor_read_up_to: Mapped[int] = mapped_column(default=0)


class ChatMessage(Base):
    """sequence counts a channel's messages from 1, without gaps."""

    __tablename__ = "chat_messages"
    __table_args__ = (
        UniqueConstraint("channel_id", "sender_id", "client_id"),
        Index(None, "sender_id", "created_at"),
    )

    channel_id: Mapped[UUID] = mapped_column(
        ForeignKey("chat_channels.id", ondelete="CASCADE"), primary_key=True
    )
    sequence: Mapped[int] = mapped_column(primary_key=True)
    sender_id: Mapped[UserForeignKey]
    client_id: Mapped[str]
    text: Mapped[str]
    quoted_text: Mapped[str | None]
    assessment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("assessments.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[CreationTime]

    report: Mapped[Assessment | None] = relationship(lazy="joined")
