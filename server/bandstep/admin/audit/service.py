from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select

from bandstep.admin.administrators.models import Administrator
from bandstep.admin.audit.models import AuditEntry
from bandstep.extensions import db
from bandstep.schools.models import User


def record_change(
    administrator: Administrator, description: str, user_ids: Sequence[UUID] = ()
) -> None:
    """Log a change to the accounts with user_ids. description must not name a student."""
    db.session.add(
        AuditEntry(
            school_id=administrator.school_id,
            administrator_id=administrator.id,
            description=description,
            user_id=user_ids[0] if len(user_ids) == 1 else None,
        )
    )


def select_audit_entries(school_id: UUID) -> Select[*tuple[Any, ...]]:
    """Select the school's entries, newest first."""
    return (
        select(
            AuditEntry.created_at,
            AuditEntry.description,
            AuditEntry.user_id,
            User.display_name.label("user_name"),
            Administrator.display_name.label("administrator_name"),
        )
        .outerjoin(Administrator, Administrator.id == AuditEntry.administrator_id)
        .outerjoin(User, User.id == AuditEntry.user_id)
        .where(AuditEntry.school_id == school_id)
        .order_by(AuditEntry.id.desc())
    )
