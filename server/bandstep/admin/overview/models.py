from datetime import datetime
from typing import Any

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from bandstep.admin.overview.progress import Stage
from bandstep.database import SchoolForeignKey
from bandstep.extensions import Base


class OverviewSnapshot(Base):
    """A school's figures at counted_at. They are stored because counting reads every student."""

    __tablename__ = "overview_snapshots"

    school_id: Mapped[SchoolForeignKey] = mapped_column(primary_key=True)
    counted_at: Mapped[datetime]
    # The school's last audit entry before the count. Any later one makes the snapshot stale.
    audit_entry_id: Mapped[int | None] = mapped_column(BigInteger)
    student_count: Mapped[int]
    mentor_count: Mapped[int]
    unpaired_count: Mapped[int]
    review_count: Mapped[int]
    unpaired_review_count: Mapped[int]
    mean_band: Mapped[float | None]
    mean_change: Mapped[float | None]
    stage_counts: Mapped[dict[str, Any]]
    # Maps the id of each class that has a student to the figures of its ClassProgress.
    class_figures: Mapped[dict[str, Any]]

    @property
    def count_by_stage(self) -> dict[Stage, int]:
        """The stages in definition order, which JSONB does not keep."""
        return {stage: self.stage_counts[stage] for stage in Stage}
