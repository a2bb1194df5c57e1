"""The lock that orders concurrent changes to one user's records."""

from sqlalchemy import select

from bandstep.extensions import db
from bandstep.schools.models import User


def lock_user(user: User) -> None:
    """Lock user's row until the transaction ends. Rows that refer to it can still be inserted."""
    db.session.execute(select(User.id).where(User.id == user.id).with_for_update(key_share=True))
