from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from bandstep.admin.administrators.models import Administrator, AdministratorForeignKey
from bandstep.database import CreationTime, SchoolForeignKey, UuidPrimaryKey
from bandstep.extensions import Base

BatchPrimaryKey = Annotated[
    UUID, mapped_column(ForeignKey("batches.id", ondelete="CASCADE"), primary_key=True)
]


class BatchKind(StrEnum):
    ROSTER_IMPORT = auto()
    NEW_PASSWORDS = auto()


class BatchStatus(StrEnum):
    """A roster import starts at READING, and a batch of new passwords at HASHING."""

    READING = auto()
    PREVIEW = auto()
    CONFIRMED = auto()
    HASHING = auto()
    SAVING = auto()
    DONE = auto()
    FAILED = auto()


RUNNING_STATUSES = (
    BatchStatus.READING,
    BatchStatus.CONFIRMED,
    BatchStatus.HASHING,
    BatchStatus.SAVING,
)


class Batch(Base):
    """A change that issues passwords. It changes no account until its one SAVING transaction."""

    __tablename__ = "batches"
    __table_args__ = (Index(None, "school_id", "created_at"),)

    id: Mapped[UuidPrimaryKey]
    school_id: Mapped[SchoolForeignKey]
    administrator_id: Mapped[AdministratorForeignKey]
    kind: Mapped[BatchKind]
    status: Mapped[BatchStatus]
    title: Mapped[str]
    # What a DONE batch changed, or why a batch FAILED.
    outcome: Mapped[str | None]
    created_at: Mapped[CreationTime]
    updated_at: Mapped[CreationTime]

    administrator: Mapped[Administrator] = relationship()

    @property
    def is_running(self) -> bool:
        return self.status in RUNNING_STATUSES


class Slip(Base):
    """A password that has not been shown yet. Showing it deletes the row."""

    __tablename__ = "slips"

    batch_id: Mapped[BatchPrimaryKey]
    username: Mapped[str] = mapped_column(primary_key=True)
    # NULL until a roster import has created the account.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    # Both are NULL until the HASHING step reaches this slip.
    password_hash: Mapped[str | None]
    encrypted_password: Mapped[bytes | None]
