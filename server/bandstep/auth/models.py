from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column, relationship

from bandstep.database import CreationTime, UserForeignKey, UuidPrimaryKey
from bandstep.extensions import Base
from bandstep.schools.models import User


class AuthSession(Base):
    """One sign-in on one device. Its id is the subject of its tokens; deleting it revokes them."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship()
