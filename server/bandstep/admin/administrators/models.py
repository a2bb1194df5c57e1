from datetime import datetime
from typing import Annotated
from uuid import UUID

from flask_login import UserMixin
from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from bandstep.database import SchoolForeignKey, UuidPrimaryKey
from bandstep.extensions import Base
from bandstep.schools.identifiers import normalize_username
from bandstep.schools.models import School

AdministratorForeignKey = Annotated[
    UUID, mapped_column(ForeignKey("administrators.id", ondelete="CASCADE"), index=True)
]


class Administrator(Base):
    """A console account. It is not a User, so it cannot sign in to the app."""

    __tablename__ = "administrators"
    __table_args__ = (UniqueConstraint("school_id", "username"),)

    id: Mapped[UuidPrimaryKey]
    school_id: Mapped[SchoolForeignKey]
    username: Mapped[str]
    display_name: Mapped[str]
    password_hash: Mapped[str]

    school: Mapped[School] = relationship(lazy="joined", innerjoin=True)

    @validates("username")
    def _normalize_username(self, _key: str, username: str) -> str:
        return normalize_username(username)


class ConsoleSession(UserMixin, Base):
    """One sign-in in one browser. The cookie holds its id, so deleting it revokes the cookie."""

    __tablename__ = "console_sessions"

    id: Mapped[UuidPrimaryKey]
    administrator_id: Mapped[AdministratorForeignKey]
    expires_at: Mapped[datetime]

    administrator: Mapped[Administrator] = relationship(lazy="joined", innerjoin=True)
