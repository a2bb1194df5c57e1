"""Describes a plan as the JSON document that the preview page shows."""

from dataclasses import asdict
from typing import Any

from bandstep.admin.roster.columns import Column
from bandstep.admin.roster.planning import AccountState, PlannedAccount, RosterPlan
from bandstep.admin.text import format_date
from bandstep.schools.models import Role

SECTIONS = ("problems", "new", "changed", "unchanged")


def build_preview(plan: RosterPlan) -> dict[str, Any]:
    """Return the document. Two plans with the same document have the same effect."""
    return {
        "problems": [asdict(problem) for problem in plan.problems],
        "new": [_describe_account(account) for account in plan.new_accounts],
        "changed": [_describe_account(account) for account in plan.changed_accounts],
        "unchanged": [_describe_account(account) for account in plan.unchanged_accounts],
        "new_class_names": plan.new_class_names,
        "unpaired_count": plan.unpaired_count,
        "notes": plan.notes,
    }


def _describe_account(account: PlannedAccount) -> dict[str, Any]:
    """Values that stay are left out, so that an edit to one does not make the preview stale."""
    description = {
        "sheet_name": account.location.sheet_name,
        "row_number": account.location.row_number,
        "username": account.after.username,
        "display_name": account.after.display_name,
        "is_disabled": account.after.is_disabled,
    }
    new_texts = _format_state(account.after)
    if account.before is None:
        return description | {"texts": new_texts}
    changes = [
        [column, old_text, new_texts[column]]
        for column, old_text in _format_state(account.before).items()
        if old_text != new_texts[column]
    ]
    return description | {"changes": changes}


def _format_state(state: AccountState) -> dict[str, str]:
    return {
        Column.NAME: state.display_name,
        Column.ROLE: state.role.title(),
        Column.CLASS: ", ".join(sorted(state.class_names)),
        Column.MENTOR: state.mentor_username or "",
        Column.TARGET_BAND: str(state.target_band) if state.role is Role.STUDENT else "",
        Column.TEST_DATE: format_date(state.test_date) if state.test_date else "",
        Column.EMAIL: state.email or "",
    }
