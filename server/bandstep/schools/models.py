from datetime import date
from enum import StrEnum
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from bandstep.database import CreationTime, SchoolForeignKey, UserForeignKey, UuidPrimaryKey
from bandstep.extensions import Base
from bandstep.schools.identifiers import (
    normalize_school_code,
    normalize_search_text,
    normalize_username,
)

DEFAULT_TARGET_BAND = 6.5
MIN_TARGET_BAND = 4.0


class Role(StrEnum):
    STUDENT = "student"
    MENTOR = "mentor"


class Language(StrEnum):
    ENGLISH = "en"
    SIMPLIFIED_CHINESE = "zh"
    VIETNAMESE = "vi"
    KOREAN = "ko"
    JAPANESE = "ja"
    SPANISH = "es"


class School(Base):
    __tablename__ = "schools"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    code: Mapped[str] = mapped_column(unique=True)
    time_zone: Mapped[str]

    @property
    def zone_info(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)

    @validates("code")
    def _normalize_code(self, _key: str, code: str) -> str:
        return normalize_school_code(code)


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        UniqueConstraint("school_id", "username"),
        # With username included, the console's search reads this index alone.
        Index(None, "school_id", "search_name", "id", postgresql_include=["username"]),
        Index(None, "school_id", "role", "is_disabled"),
    )

    id: Mapped[UuidPrimaryKey]
    school_id: Mapped[SchoolForeignKey]
    role: Mapped[Role]
    username: Mapped[str]
    password_hash: Mapped[str]
    display_name: Mapped[str]
    search_name: Mapped[str]
    email: Mapped[str | None]
    # NULL until the first sign-in saves the language that was picked on the phone.
    selected_language: Mapped[Language | None]
    target_band: Mapped[float] = mapped_column(default=DEFAULT_TARGET_BAND)
    test_date: Mapped[date | None]
    mentor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    is_disabled: Mapped[bool] = mapped_column(default=False)
    is_mail_enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreationTime]

    school: Mapped[School] = relationship()
    mentor: Mapped["User | None"] = relationship(remote_side="User.id")

    @property
    def ui_language(self) -> Language:
        return self.selected_language or Language.ENGLISH

    @validates("username")
    def _normalize_username(self, _key: str, username: str) -> str:
        return normalize_username(username)

    @validates("display_name")
    def _update_search_name(self, _key: str, display_name: str) -> str:
        self.search_name = normalize_search_text(display_name)
        return display_name


class SchoolClass(Base):
    __tablename__ = "classes"
    __table_args__ = (UniqueConstraint("school_id", "name"),)

    id: Mapped[UuidPrimaryKey]
    school_id: Mapped[SchoolForeignKey]
    name: Mapped[str]


class ClassMembership(Base):
    __tablename__ = "class_memberships"

    class_id: Mapped[UUID] = mapped_column(
        ForeignKey("classes.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True, index=True)
