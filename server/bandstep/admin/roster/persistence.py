"""Loads a school's state for planning, and writes a plan."""

from collections import defaultdict
from uuid import UUID, uuid4

from sqlalchemy import select

from bandstep.admin.batches.models import Batch, Slip
from bandstep.admin.classes.service import insert_memberships, list_class_choices
from bandstep.admin.pairings.service import clear_invalid_pairings
from bandstep.admin.roster.planning import AccountState, PlannedAccount, RosterPlan, SchoolState
from bandstep.extensions import db
from bandstep.schools.models import ClassMembership, SchoolClass, User

# The attributes that AccountState and User share, and a roster can change.
_DETAIL_NAMES = ("display_name", "role", "target_band", "test_date", "email")


def load_school_state(school_id: UUID) -> SchoolState:
    """Return the school's accounts and classes."""
    users = _list_users(school_id)
    username_by_id = {user.id: user.username for user in users}
    class_names_by_user_id = _load_class_names(school_id)
    account_by_username = {
        user.username: AccountState(
            username=user.username,
            class_names=frozenset(class_names_by_user_id[user.id]),
            mentor_username=username_by_id[user.mentor_id] if user.mentor_id else None,
            is_disabled=user.is_disabled,
            **{name: getattr(user, name) for name in _DETAIL_NAMES},
        )
        for user in users
    }
    return SchoolState(account_by_username, [name for _, name in list_class_choices(school_id)])


def write_plan(batch: Batch, plan: RosterPlan) -> None:
    """Create and change the plan's accounts. batch holds a hashed slip for each new one."""
    _create_users(batch, plan.new_accounts)
    user_by_username = {user.username: user for user in _list_users(batch.school_id)}
    accounts = plan.new_accounts + plan.changed_accounts
    for account in accounts:
        user = user_by_username[account.after.username]
        mentor_username = account.after.mentor_username
        for name, value in _find_changed_details(account).items():
            setattr(user, name, value)
        user.mentor_id = user_by_username[mentor_username].id if mentor_username else None
    db.session.add_all(
        SchoolClass(school_id=batch.school_id, name=name) for name in plan.new_class_names
    )
    class_id_by_name = {name: class_id for class_id, name in list_class_choices(batch.school_id)}
    insert_memberships(
        (class_id_by_name[name], user_by_username[account.after.username].id)
        for account in accounts
        for name in account.after.class_names
    )
    clear_invalid_pairings(batch.school_id)


def _create_users(batch: Batch, accounts: list[PlannedAccount]) -> None:
    slips = db.session.scalars(select(Slip).filter_by(batch_id=batch.id))
    slip_by_username = {slip.username: slip for slip in slips}
    users = [
        User(
            id=uuid4(),
            school_id=batch.school_id,
            username=account.after.username,
            password_hash=slip_by_username[account.after.username].password_hash,
            **_find_changed_details(account),
        )
        for account in accounts
    ]
    db.session.add_all(users)
    db.session.flush()
    for user in users:
        slip_by_username[user.username].user_id = user.id


def _find_changed_details(account: PlannedAccount) -> dict[str, object]:
    """Only these are written, because a mentor may be changing another one in the app."""
    return {
        name: getattr(account.after, name)
        for name in _DETAIL_NAMES
        if account.before is None or getattr(account.before, name) != getattr(account.after, name)
    }


def _list_users(school_id: UUID) -> list[User]:
    return list(db.session.scalars(select(User).filter_by(school_id=school_id)))


def _load_class_names(school_id: UUID) -> defaultdict[UUID, set[str]]:
    class_names_by_user_id = defaultdict(set)
    statement = select(ClassMembership.user_id, SchoolClass.name).join(SchoolClass)
    for user_id, name in db.session.execute(statement.where(SchoolClass.school_id == school_id)):
        class_names_by_user_id[user_id].add(name)
    return class_names_by_user_id
