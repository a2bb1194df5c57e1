from typing import Any

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from bandstep.attempts.models import AttemptPrimaryKey
from bandstep.database import CreationTime, UserForeignKey, UuidPrimaryKey
from bandstep.extensions import Base


class ReviewDraft(Base):
    """An unsent review, which only its author sees. A sent review is the attempt's Rating."""

    __tablename__ = "review_drafts"

    attempt_id: Mapped[AttemptPrimaryKey]
    mentor_id: Mapped[UserForeignKey] = mapped_column(primary_key=True, index=True)
    # A ReviewContent, as ReviewContentSchema dumps it.
    content: Mapped[dict[str, Any]]


class ReusableComment(Base):
    __tablename__ = "reusable_comments"
    __table_args__ = (UniqueConstraint("mentor_id", "text"),)

    id: Mapped[UuidPrimaryKey]
    mentor_id: Mapped[UserForeignKey]
    text: Mapped[str]
    created_at: Mapped[CreationTime]
