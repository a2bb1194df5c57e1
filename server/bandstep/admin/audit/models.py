from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from bandstep.admin.administrators.models import AdministratorForeignKey
from bandstep.database import CreationTime, SchoolForeignKey
from bandstep.extensions import Base


class AuditEntry(Base):
    """One change by an administrator. Rows are only appended.

    description holds no student's name or details, so erasing the student anonymises the entry.
    """

    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "school_id", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    school_id: Mapped[SchoolForeignKey]
    administrator_id: Mapped[AdministratorForeignKey]
    description: Mapped[str]
    # The account that was changed, if there was exactly one.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[CreationTime]
