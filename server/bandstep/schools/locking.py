"""The lock that orders concurrent changes to one user's records."""

from uuid import UUID

from sqlalchemy import select

from bandstep.extensions import db
from bandstep.schools.models import User


def lock_user(user_id: UUID) -> None:
    """Lock the user's row until the transaction ends. Inserts that reference it do not wait."""
    db.session.execute(select(User.id).where(User.id == user_id).with_for_update(key_share=True))
