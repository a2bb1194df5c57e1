from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from bandstep.attempts.answers import GroupAnswer
from bandstep.attempts.marking import get_answer_values
from bandstep.attempts.models import Recording
from bandstep.content.format.groups import AssessmentKind, FormSection
from bandstep.content.models import ContentVersionForeignKey
from bandstep.content.service import get_form_content
from bandstep.database import CreationTime, UserForeignKey, UuidPrimaryKey
from bandstep.extensions import Base
from bandstep.schools.models import User
from bandstep.scoring.criteria import BandSource, Skill
from bandstep.scoring.measurement import CapReason
from bandstep.scoring.words import count_words

DIAGNOSTIC_NUMBER = 1

AssessmentPrimaryKey = Annotated[
    UUID, mapped_column(ForeignKey("assessments.id", ondelete="CASCADE"), primary_key=True)
]


class AssessmentStatus(StrEnum):
    """A submit scores in the same transaction, so no response shows SUBMITTED."""

    IN_PROGRESS = "in_progress"
    SUBMITTED = "submitted"
    SCORED = "scored"


@dataclass(frozen=True)
class SkillBand:
    """An element of Assessment.skill_bands."""

    skill: Skill
    band: float
    is_lower_bound: bool
    source: BandSource


class Assessment(Base):
    """number counts a student's assessments. Scoring number N starts the practice of cycle N."""

    __tablename__ = "assessments"
    __table_args__ = (
        UniqueConstraint("user_id", "number", postgresql_include=["submitted_at", "overall_band"]),
        Index(None, "user_id", unique=True, postgresql_where=text("submitted_at IS NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey]
    number: Mapped[int]
    form_id: Mapped[str] = mapped_column(ForeignKey("assessment_forms.id"))
    version_id: Mapped[ContentVersionForeignKey]
    skills: Mapped[list[str]] = mapped_column(JSONB)
    is_form_repeated: Mapped[bool]
    target_band: Mapped[float]
    # These three are derived but stored, so that a read of many students or reports needs no
    # measurements. Only bands.update_stored_bands writes them.
    overall_band: Mapped[float | None]
    skill_bands: Mapped[list[dict[str, Any]] | None] = mapped_column(deferred=True)
    criterion_bands: Mapped[dict[str, Any] | None] = mapped_column(deferred=True)
    created_at: Mapped[CreationTime]
    last_activity_at: Mapped[CreationTime]
    submitted_at: Mapped[datetime | None]

    user: Mapped[User] = relationship()

    @property
    def kind(self) -> AssessmentKind:
        is_diagnostic = self.number == DIAGNOSTIC_NUMBER
        return AssessmentKind.DIAGNOSTIC if is_diagnostic else AssessmentKind.REMEASURE

    @property
    def status(self) -> AssessmentStatus:
        return AssessmentStatus.SCORED if self.submitted_at else AssessmentStatus.IN_PROGRESS

    @property
    def skill_band_list(self) -> list[SkillBand]:
        return [
            SkillBand(
                Skill(stored["skill"]),
                stored["band"],
                stored["is_lower_bound"],
                BandSource(stored["source"]),
            )
            for stored in self.skill_bands or []
        ]

    @property
    def sections(self) -> list[FormSection]:
        sections = get_form_content(self.version_id).sections
        return [section for skill, section in sections.items() if skill in self.skills]


class GroupRun(Base):
    """The timer and the saved answer of an item group that the student has started."""

    __tablename__ = "group_runs"

    assessment_id: Mapped[AssessmentPrimaryKey]
    group_id: Mapped[str] = mapped_column(primary_key=True)
    started_at: Mapped[datetime]
    deadline_at: Mapped[datetime]
    interruption_seconds: Mapped[int]
    finished_at: Mapped[datetime | None]
    answers: Mapped[dict[str, Any]]
    text: Mapped[str | None]
    recording_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("recordings.id", ondelete="CASCADE"), index=True
    )

    recording: Mapped[Recording | None] = relationship(lazy="joined", viewonly=True)

    @property
    def answer(self) -> GroupAnswer:
        return GroupAnswer(self.answers, self.text, self.recording_id)

    @property
    def answered_count(self) -> int:
        if self.recording_id or count_words(self.text or ""):
            return 1
        return sum(bool(get_answer_values(self.answers, item_id)) for item_id in self.answers)


class Measurement(Base):
    """One scored section. estimate is a SkillEstimate."""

    __tablename__ = "measurements"

    assessment_id: Mapped[AssessmentPrimaryKey]
    skill: Mapped[Skill] = mapped_column(primary_key=True)
    estimate: Mapped[dict[str, Any]]
    answered_ratio: Mapped[float]
    cap_reason: Mapped[CapReason | None]
    error_types: Mapped[list[str]] = mapped_column(JSONB)
