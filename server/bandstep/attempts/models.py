from dataclasses import dataclass, replace
from datetime import datetime
from enum import StrEnum
from pathlib import Path
from typing import Annotated, Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from bandstep.attempts.groups import select_items
from bandstep.attempts.marking import ErrorTypeCount, ItemResult, count_error_types, mark_items
from bandstep.clock import get_current_time
from bandstep.content.format.groups import ItemGroup
from bandstep.content.models import ContentVersionForeignKey
from bandstep.content.service import get_content
from bandstep.database import CreationTime, UserForeignKey, UuidPrimaryKey
from bandstep.extensions import Base
from bandstep.schools.models import User
from bandstep.scoring.bands import calculate_rated_band
from bandstep.scoring.criteria import BandSource, Criterion, Skill
from bandstep.scoring.words import count_words
from bandstep.storage import get_recording_directory

AttemptPrimaryKey = Annotated[
    UUID, mapped_column(ForeignKey("attempts.id", ondelete="CASCADE"), primary_key=True)
]


class AttemptKind(StrEnum):
    DRILL = "drill"
    ASSESSMENT = "assessment"
    SCHEDULED_ITEMS = "scheduled_items"


class AttemptStatus(StrEnum):
    """DRAFT exists only on the phone. SUBMITTED means that the AI is working on the attempt."""

    DRAFT = "draft"
    SUBMITTED = "submitted"
    FEEDBACK_PENDING = "feedback_pending"
    DONE = "done"


@dataclass(frozen=True)
class Annotation:
    """A comment on the essay from start to end, in UTF-16 code units, or at audio_seconds."""

    criterion: Criterion
    comment: str
    suggestion: str | None = None
    start: int | None = None
    end: int | None = None
    audio_seconds: float | None = None


@dataclass(frozen=True)
class CriterionBand:
    criterion: Criterion
    band: float


class Recording(Base):
    __tablename__ = "recordings"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    file_format: Mapped[str]
    duration_seconds: Mapped[float]
    created_at: Mapped[CreationTime]

    @property
    def path(self) -> Path:
        return get_recording_directory(self.user_id) / f"{self.id}.{self.file_format}"

    @property
    def audio_uri(self) -> str:
        return f"/recordings/{self.id}/audio"


class Rating(Base):
    """The AI's or a mentor's rating of a productive attempt. bands maps criterion to band."""

    __tablename__ = "ratings"
    __table_args__ = (Index(None, "rater_id", "rated_at", "attempt_id"),)

    attempt_id: Mapped[AttemptPrimaryKey]
    source: Mapped[BandSource] = mapped_column(primary_key=True)
    bands: Mapped[dict[str, Any]]
    comment: Mapped[str]
    annotations: Mapped[list[dict[str, Any]]]
    transcript: Mapped[str | None]
    rater_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    rated_at: Mapped[datetime]

    rater: Mapped[User | None] = relationship(lazy="joined")

    @property
    def criterion_bands(self) -> dict[Criterion, float]:
        """The rated criteria in definition order, which JSONB does not keep."""
        return {
            criterion: self.bands[criterion] for criterion in Criterion if criterion in self.bands
        }

    @property
    def criterion_band_list(self) -> list[CriterionBand]:
        return [CriterionBand(criterion, band) for criterion, band in self.criterion_bands.items()]

    @property
    def annotation_list(self) -> list[Annotation]:
        return [
            replace(Annotation(**stored), criterion=Criterion(stored["criterion"]))
            for stored in self.annotations
        ]

    @property
    def band(self) -> float | None:
        return calculate_rated_band(self.bands.values())


class Attempt(Base):
    """A keyed attempt has answers and a score. A productive attempt has text or a recording."""

    __tablename__ = "attempts"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "user_id", "drill_id", "created_at"),
        Index(None, "ai_deadline_at", postgresql_where=text("ai_deadline_at IS NOT NULL")),
        UniqueConstraint("assessment_id", "skill"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey]
    kind: Mapped[AttemptKind]
    skill: Mapped[Skill]
    # NULL unless kind is DRILL, so that answering scheduled items never counts as doing the drill.
    drill_id: Mapped[str | None] = mapped_column(ForeignKey("drills.id"))
    assessment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("assessments.id", ondelete="CASCADE")
    )
    version_id: Mapped[ContentVersionForeignKey]
    group_id: Mapped[str]
    # Maps the id of every item that was asked to its values, which are empty if it was skipped.
    answers: Mapped[dict[str, Any]]
    score: Mapped[int | None]
    max_score: Mapped[int | None]
    error_types: Mapped[list[str]] = mapped_column(JSONB)
    text: Mapped[str | None]
    recording_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("recordings.id", ondelete="CASCADE"), index=True
    )
    rewrite_of_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("attempts.id", ondelete="SET NULL"), index=True
    )
    # Set while the AI is working. Once it passes, the attempt waits for a mentor.
    ai_deadline_at: Mapped[datetime | None]
    review_requested_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]

    user: Mapped[User] = relationship()
    recording: Mapped[Recording | None] = relationship()
    rewrite_of: Mapped["Attempt | None"] = relationship(remote_side="Attempt.id")
    ratings: Mapped[list[Rating]] = relationship(viewonly=True)

    @property
    def is_productive(self) -> bool:
        return self.score is None

    @property
    def group(self) -> ItemGroup:
        """The item group in the version that was answered, with only the items that were asked."""
        group = get_content(self.version_id).groups_by_id[self.group_id]
        if self.kind is not AttemptKind.SCHEDULED_ITEMS:
            return group
        return select_items(group, self.answers)

    @property
    def item_results(self) -> list[ItemResult]:
        return mark_items(self.group.keyed_items, self.answers)

    @property
    def error_type_counts(self) -> list[ErrorTypeCount]:
        return count_error_types(self.error_types)

    @property
    def word_count(self) -> int | None:
        return None if self.text is None else count_words(self.text)

    @property
    def rating(self) -> Rating | None:
        """The rating that counts: a mentor's, else the AI's."""
        return self.get_rating(BandSource.MENTOR) or self.ai_rating

    @property
    def band(self) -> float | None:
        """The mentor's band, else the AI's. A review that is a comment alone has none."""
        ratings = (self.get_rating(BandSource.MENTOR), self.ai_rating)
        return next((rating.band for rating in ratings if rating and rating.bands), None)

    @property
    def ai_rating(self) -> Rating | None:
        return self.get_rating(BandSource.AI)

    @property
    def recording_transcript(self) -> str | None:
        return self.ai_rating.transcript if self.ai_rating else None

    @property
    def status(self) -> AttemptStatus:
        if not self.is_productive or self.ratings:
            return AttemptStatus.DONE
        if self.ai_deadline_at and get_current_time() < self.ai_deadline_at:
            return AttemptStatus.SUBMITTED
        return AttemptStatus.FEEDBACK_PENDING

    def get_rating(self, source: BandSource) -> Rating | None:
        return next((rating for rating in self.ratings if rating.source is source), None)
