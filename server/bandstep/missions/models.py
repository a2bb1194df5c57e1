from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from bandstep.database import UuidPrimaryKey
from bandstep.extensions import Base
from bandstep.scoring.criteria import Skill


class Mission(Base):
    """The drills for one skill in the cycle that assessment_id started."""

    __tablename__ = "missions"
    __table_args__ = (UniqueConstraint("assessment_id", "skill"),)

    id: Mapped[UuidPrimaryKey]
    assessment_id: Mapped[UUID] = mapped_column(ForeignKey("assessments.id", ondelete="CASCADE"))
    skill: Mapped[Skill]
    drill_ids: Mapped[list[str]] = mapped_column(JSONB)
