from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from bandstep.attempts.models import Attempt, AttemptPrimaryKey
from bandstep.database import CreationTime, UserForeignKey
from bandstep.extensions import Base


class FeedbackStep(StrEnum):
    ANALYSIS = "analysis"
    TRANSCRIPTION = "transcription"
    RATING = "rating"


class ReviewReason(StrEnum):
    """Definition order is the order of the mentor's queue."""

    ASSESSMENT = "assessment"
    TASK = "task"
    REQUESTED = "requested"
    PRACTICE = "practice"

    @property
    def rank(self) -> int:
        return list(ReviewReason).index(self)


class FeedbackJob(Base):
    """The automatic feedback on a consented attempt: its next step, and the results so far."""

    __tablename__ = "feedback_jobs"
    __table_args__ = (Index(None, "due_at", postgresql_where=text("step IS NOT NULL")),)

    attempt_id: Mapped[AttemptPrimaryKey]
    # NULL once the job has ended.
    step: Mapped[FeedbackStep | None]
    step_run_count: Mapped[int] = mapped_column(default=0)
    # No worker starts the step earlier. A running step's lease and a retry's delay both move it.
    due_at: Mapped[datetime]
    analysis: Mapped[dict[str, Any] | None]
    transcript: Mapped[str | None]
    # The AI's comment on an answer to which it gave no bands.
    unrated_comment: Mapped[str | None]

    attempt: Mapped[Attempt] = relationship()


class ReviewQueueEntry(Base):
    """An attempt that waits for a mentor. Its review deletes it, so the table holds no history."""

    __tablename__ = "review_queue_entries"

    attempt_id: Mapped[AttemptPrimaryKey]
    student_id: Mapped[UserForeignKey] = mapped_column(index=True)
    reason: Mapped[ReviewReason]
    queued_at: Mapped[CreationTime]

    attempt: Mapped[Attempt] = relationship()
