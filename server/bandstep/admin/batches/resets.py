"""Resets many passwords at once. The old ones work until all the new ones are ready."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select, update

from bandstep.admin.administrators.models import Administrator
from bandstep.admin.audit.service import record_change
from bandstep.admin.batches.models import Batch, BatchKind, BatchStatus, Slip
from bandstep.admin.batches.service import create_batch, set_slip_accounts
from bandstep.admin.records import lock_school
from bandstep.admin.text import format_count
from bandstep.auth.models import AuthSession
from bandstep.auth.throttle import reset_account_throttles
from bandstep.extensions import db
from bandstep.schools.models import User


def start_password_reset(
    administrator: Administrator, user_ids: Sequence[UUID], title: str
) -> Batch:
    """Return a batch that will give each of user_ids a new password."""
    batch = create_batch(administrator, BatchKind.NEW_PASSWORDS, BatchStatus.HASHING, title)
    accounts = db.session.execute(select(User.username, User.id).where(User.id.in_(user_ids)))
    set_slip_accounts(batch, {account.username: account.id for account in accounts})
    return batch


def save_passwords(batch: Batch) -> None:
    """The SAVING step: replace the passwords, and sign their users out."""
    lock_school(batch.school_id)
    accounts = db.session.execute(
        update(User)
        .where(User.id == Slip.user_id, Slip.batch_id == batch.id)
        .values(password_hash=Slip.password_hash)
        .returning(User.id, User.username)
    ).all()
    user_ids = [account.id for account in accounts]
    reset_account_throttles(
        batch.administrator.school.code, [account.username for account in accounts]
    )
    db.session.execute(delete(AuthSession).where(AuthSession.user_id.in_(user_ids)))
    description = f"Reset {format_count(len(user_ids), 'password')}"
    record_change(batch.administrator, description, user_ids)
    batch.status, batch.outcome = BatchStatus.DONE, f"{description}."
