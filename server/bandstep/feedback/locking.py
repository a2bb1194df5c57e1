"""The lock that orders everything that a worker, a student and a mentor do to one attempt."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select

from bandstep.attempts.models import Attempt
from bandstep.extensions import db


def lock_attempts(attempt_ids: Collection[UUID]) -> Sequence[Attempt]:
    """Lock the attempts that exist until the transaction ends, and return them reloaded."""
    return db.session.scalars(
        select(Attempt)
        .where(Attempt.id.in_(attempt_ids))
        .order_by(Attempt.id)
        .with_for_update(key_share=True, of=Attempt)
        .execution_options(populate_existing=True)
    ).all()
