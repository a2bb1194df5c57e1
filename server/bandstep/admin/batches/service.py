from collections.abc import Mapping
from dataclasses import asdict, dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from bandstep.admin.accounts.search import select_accounts
from bandstep.admin.administrators.models import Administrator
from bandstep.admin.audit.service import record_change
from bandstep.admin.batches.models import Batch, BatchKind, BatchStatus, Slip
from bandstep.admin.batches.passwords import (
    decrypt_passwords,
    generate_password,
    generate_passwords,
)
from bandstep.admin.text import format_count
from bandstep.auth.throttle import reset_account_throttles
from bandstep.clock import get_current_time
from bandstep.extensions import db
from bandstep.schools.models import User

BATCH_LIFETIME = timedelta(days=7)
PASSWORDS_PER_STEP = 24

# A later reset replaces the password on a slip that was never shown.
_IS_CURRENT_SLIP = and_(Slip.user_id == User.id, Slip.password_hash == User.password_hash)


@dataclass(frozen=True)
class HashingProgress:
    hashed_count: int
    total_count: int


@dataclass(frozen=True)
class PrintableSlip:
    display_name: str
    class_names: str
    username: str
    password: str


def create_batch(
    administrator: Administrator, kind: BatchKind, status: BatchStatus, title: str
) -> Batch:
    """Insert a batch. title must not name a student, because erasing them would leave it."""
    batch = Batch(
        school_id=administrator.school_id,
        administrator_id=administrator.id,
        kind=kind,
        status=status,
        title=title,
    )
    db.session.add(batch)
    db.session.flush()
    return batch


def issue_single_slip(administrator: Administrator, user: User, title: str) -> Batch:
    """Save user with a new password at once, and return the batch that holds its slip."""
    password = generate_password()
    user.password_hash = password.password_hash
    db.session.add(user)
    reset_account_throttles(administrator.school.code, [user.username])
    batch = create_batch(administrator, BatchKind.NEW_PASSWORDS, BatchStatus.DONE, title)
    db.session.add(
        Slip(batch_id=batch.id, username=user.username, user_id=user.id, **asdict(password))
    )
    return batch


def set_slip_accounts(batch: Batch, user_id_by_username: Mapping[str, UUID | None]) -> None:
    """Give batch one slip per username. Passwords that it has hashed already are kept."""
    db.session.execute(
        delete(Slip).where(
            Slip.batch_id == batch.id, Slip.username.not_in(list(user_id_by_username))
        )
    )
    rows = [
        {"batch_id": batch.id, "username": username, "user_id": user_id}
        for username, user_id in user_id_by_username.items()
    ]
    if rows:
        db.session.execute(insert(Slip).on_conflict_do_nothing(), rows)


def hash_next_passwords(batch: Batch) -> None:
    """The HASHING step: fill in a few blank slips, so that other jobs can run between steps."""
    statement = select(Slip).filter_by(batch_id=batch.id, password_hash=None)
    # The lock makes an erasure wait, instead of deleting a row that this step then updates.
    slips = db.session.scalars(statement.limit(PASSWORDS_PER_STEP).with_for_update()).all()
    for slip, password in zip(slips, generate_passwords(len(slips)), strict=True):
        slip.password_hash = password.password_hash
        slip.encrypted_password = password.encrypted_password
    if not slips:
        batch.status = BatchStatus.SAVING


def get_hashing_progress(batch: Batch) -> HashingProgress:
    """Return how many of batch's passwords exist."""
    statement = select(func.count(Slip.password_hash), func.count()).where(
        Slip.batch_id == batch.id
    )
    return HashingProgress(*db.session.execute(statement).one())


def count_waiting_slips(batch: Batch) -> int:
    """Return the number of batch's slips that can be shown."""
    return db.session.execute(_select_slip_count(batch.id)).scalar_one()


def has_waiting_slips(school_id: UUID) -> bool:
    """Return whether any of the school's batches has a slip that can be shown."""
    slips = (
        select(Slip).join(Batch).join(User, _IS_CURRENT_SLIP).where(Batch.school_id == school_id)
    )
    return db.session.execute(select(slips.exists())).scalar_one()


def select_batches(school_id: UUID) -> Select[*tuple[Any, ...]]:
    """Select the school's batches with their numbers of waiting slips, newest first."""
    return (
        select(Batch, _select_slip_count(Batch.id).label("slip_count"))
        .where(Batch.school_id == school_id)
        .order_by(Batch.created_at.desc())
    )


def reveal_slips(administrator: Administrator, batch: Batch) -> list[PrintableSlip]:
    """Return a finished batch's slips by class and name, and delete their passwords."""
    if batch.status is not BatchStatus.DONE:
        return []
    statement = select_accounts(Slip.batch_id == batch.id).join(Slip, _IS_CURRENT_SLIP)
    rows = db.session.execute(statement.add_columns(Slip.encrypted_password)).all()
    passwords = decrypt_passwords([row.encrypted_password for row in rows])
    db.session.execute(delete(Slip).filter_by(batch_id=batch.id))
    if rows:
        description = f"Opened {format_count(len(rows), 'password slip')}"
        record_change(administrator, description, [row.id for row in rows])
    slips = [
        PrintableSlip(row.display_name, row.class_names or "", row.username, password)
        for row, password in zip(rows, passwords, strict=True)
    ]
    return sorted(slips, key=lambda slip: slip.class_names)


def delete_expired_batches() -> None:
    """Delete old batches, with their unshown passwords and unconfirmed roster files."""
    db.session.execute(delete(Batch).where(Batch.updated_at < get_current_time() - BATCH_LIFETIME))


def _select_slip_count(batch_id: object) -> Select[int]:
    statement = select(func.count()).select_from(Slip).join(User, _IS_CURRENT_SLIP)
    return statement.where(Slip.batch_id == batch_id)
