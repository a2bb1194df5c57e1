from enum import StrEnum

from sqlalchemy import BigInteger, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from bandstep.database import CreationTime, UserForeignKey
from bandstep.extensions import Base


class ConsentKind(StrEnum):
    WRITING_AI = "writing_ai"
    SPEAKING_AI = "speaking_ai"


class ConsentChange(Base):
    """One grant or withdrawal. Rows are only appended, and the highest id is the current state."""

    __tablename__ = "consent_changes"
    __table_args__ = (Index(None, "user_id", "kind", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[UserForeignKey]
    kind: Mapped[ConsentKind]
    granted: Mapped[bool]
    text_version: Mapped[str]
    changed_at: Mapped[CreationTime]
