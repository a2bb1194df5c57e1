from collections.abc import Sequence
from dataclasses import asdict, dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import select, update

from bandstep.admin.administrators.models import Administrator
from bandstep.admin.audit.service import record_change
from bandstep.admin.batches.models import Batch
from bandstep.admin.batches.service import issue_single_slip
from bandstep.admin.pairings.service import clear_invalid_pairings
from bandstep.admin.text import format_count
from bandstep.auth.service import revoke_user_sessions
from bandstep.extensions import db
from bandstep.schools.models import Role, User

_LABEL_BY_COLUMN = {
    "display_name": "name",
    "username": "username",
    "role": "role",
    "email": "email address",
    "mentor_id": "mentor",
    "target_band": "target band",
    "test_date": "test date",
}


@dataclass(frozen=True)
class AccountDetails:
    """The columns of User that an administrator sets."""

    display_name: str
    username: str
    role: Role
    email: str | None
    mentor_id: UUID | None
    target_band: float
    test_date: date | None


def find_account(school_id: UUID, username: str) -> User | None:
    """Return the school's account with the normalised username."""
    return db.session.scalar(select(User).filter_by(school_id=school_id, username=username))


def create_account(administrator: Administrator, details: AccountDetails) -> tuple[User, Batch]:
    """Create an account, and return it with the batch that holds its slip."""
    user = User(school_id=administrator.school_id, **asdict(details))
    batch = issue_single_slip(administrator, user, "New account")
    record_change(administrator, f"Created a {details.role} account", [user.id])
    return user, batch


def update_account(administrator: Administrator, user: User, details: AccountDetails) -> int:
    """Save details, and return the number of students that a role change left with no mentor."""
    changes = {
        name: value for name, value in asdict(details).items() if getattr(user, name) != value
    }
    for name, value in changes.items():
        setattr(user, name, value)
    if changes:
        labels = ", ".join(_LABEL_BY_COLUMN[name] for name in changes)
        record_change(administrator, f"Changed an account’s {labels}", [user.id])
    return clear_invalid_pairings(user.school_id)


def disable_accounts(administrator: Administrator, user_ids: Sequence[UUID]) -> int:
    """Disable accounts, and return the number of students that this left with no mentor.

    Their sessions are kept, and refused, so that the app can say why it signed the user out.
    """
    db.session.execute(update(User).where(User.id.in_(user_ids)).values(is_disabled=True))
    record_change(administrator, f"Disabled {format_count(len(user_ids), 'account')}", user_ids)
    return clear_invalid_pairings(administrator.school_id)


def enable_account(administrator: Administrator, user: User) -> None:
    """Let user sign in again. The sessions from before the account was disabled do not resume."""
    if user.is_disabled:
        user.is_disabled = False
        revoke_user_sessions(user)
        record_change(administrator, "Enabled 1 account", [user.id])


def reset_password(administrator: Administrator, user: User) -> Batch:
    """Replace user's password, sign them out, and return the batch that holds the slip."""
    batch = issue_single_slip(administrator, user, "Password reset")
    revoke_user_sessions(user)
    record_change(administrator, "Reset 1 password", [user.id])
    return batch
