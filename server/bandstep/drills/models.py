from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from bandstep.content.models import ContentVersionForeignKey
from bandstep.database import UserForeignKey
from bandstep.extensions import Base


class ScheduledItem(Base):
    """A wrongly answered drill item. Its row is deleted when its schedule is complete."""

    __tablename__ = "scheduled_items"
    __table_args__ = (Index(None, "user_id", "due_at"),)

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    item_id: Mapped[str] = mapped_column(primary_key=True)
    version_id: Mapped[ContentVersionForeignKey]
    interval_index: Mapped[int]
    due_at: Mapped[datetime]
