from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from bandstep.database import CreationTime, UserForeignKey
from bandstep.extensions import Base


class NoticeKind(StrEnum):
    DIGEST = "digest"
    REVIEW = "review"
    REMEASURE = "remeasure"


class NoticeClaim(Base):
    """Marks an event as handled, so that it is mailed at most once.

    key is the school date of a digest, the attempt id of a review, or the id of the assessment
    that a remeasure follows.
    """

    __tablename__ = "notice_claims"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    kind: Mapped[NoticeKind] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[CreationTime]
