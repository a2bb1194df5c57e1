"""Works out what a roster changes in a school. A blank cell changes nothing."""

from collections import defaultdict
from dataclasses import dataclass, replace
from datetime import date

from bandstep.admin.roster.columns import Column
from bandstep.admin.roster.results import Roster, RosterAccount, RosterProblem, RowLocation
from bandstep.admin.text import quote_text
from bandstep.schools.identifiers import normalize_username
from bandstep.schools.models import DEFAULT_TARGET_BAND, Role


@dataclass(frozen=True)
class AccountState:
    """The defaults are those of a new account."""

    username: str
    display_name: str = ""
    role: Role = Role.STUDENT
    class_names: frozenset[str] = frozenset()
    mentor_username: str | None = None
    target_band: float = DEFAULT_TARGET_BAND
    test_date: date | None = None
    email: str | None = None
    is_disabled: bool = False

    @property
    def is_active_mentor(self) -> bool:
        return self.role is Role.MENTOR and not self.is_disabled


@dataclass(frozen=True)
class SchoolState:
    account_by_username: dict[str, AccountState]
    class_names: list[str]


@dataclass(frozen=True)
class PlannedAccount:
    """before is None for a new account."""

    location: RowLocation
    before: AccountState | None
    after: AccountState


@dataclass(frozen=True)
class RosterPlan:
    """unpaired_count is the number of students whose mentor becomes a student."""

    accounts: list[PlannedAccount]
    new_class_names: list[str]
    unpaired_count: int
    problems: list[RosterProblem]
    notes: list[str]

    @property
    def new_accounts(self) -> list[PlannedAccount]:
        return [account for account in self.accounts if account.before is None]

    @property
    def changed_accounts(self) -> list[PlannedAccount]:
        return [account for account in self.accounts if account.before not in (None, account.after)]

    @property
    def unchanged_accounts(self) -> list[PlannedAccount]:
        return [account for account in self.accounts if account.before == account.after]


def plan_import(roster: Roster, school: SchoolState) -> RosterPlan:
    """Return the effect of roster on school, with the errors of both the file and the plan."""
    planner = _Planner(school)
    # A mentor's row can follow the rows of their students.
    for account in roster.accounts:
        planner.merge_details(account)
    for account in roster.accounts:
        planner.merge_mentor(account)
    for account in roster.unidentified_accounts:
        planner.resolve_mentor(account)
    unpaired_count = planner.clear_invalid_pairings()
    accounts = [
        PlannedAccount(
            account.location,
            school.account_by_username.get(account.username),
            planner.states[account.username],
        )
        for account in roster.accounts
    ]
    problems = sorted(
        roster.problems + planner.problems,
        key=lambda problem: (problem.sheet_name or "", problem.row_number),
    )
    new_class_names = sorted(set(planner.class_name_by_key.values()) - set(school.class_names))
    return RosterPlan(accounts, new_class_names, unpaired_count, problems, roster.notes)


class _Planner:
    """Holds the state of every account as it will be after the rows merged so far."""

    def __init__(self, school: SchoolState) -> None:
        self.states = dict(school.account_by_username)
        self.class_name_by_key = {name.casefold(): name for name in school.class_names}
        self.problems: list[RosterProblem] = []
        self._padded_username_by_digits = {
            username.lstrip("0"): username
            for username in sorted(self.states)
            if username.isdecimal()
        }
        self._usernames_by_name: defaultdict[str, set[str]] = defaultdict(set)
        for state in self.states.values():
            self._index_name(state)

    def merge_details(self, account: RosterAccount) -> None:
        if account.username not in self.states:
            self._check_new_account(account)
        state = self.states.get(account.username, AccountState(account.username))
        class_names = {
            self.class_name_by_key.setdefault(name.casefold(), name) for name in account.class_names
        }
        role = account.role or state.role
        target_band = account.target_band if role is Role.STUDENT else None
        self.states[account.username] = replace(
            state,
            display_name=account.display_name or state.display_name,
            role=role,
            class_names=state.class_names | class_names,
            mentor_username=state.mentor_username if role is Role.STUDENT else None,
            target_band=target_band or state.target_band,
            test_date=account.test_date or state.test_date,
            email=account.email or state.email,
        )
        self._index_name(self.states[account.username])

    def merge_mentor(self, account: RosterAccount) -> None:
        state = self.states[account.username]
        if account.mentor and state.role is Role.MENTOR:
            message = "A mentor cannot have a mentor. Leave this cell blank."
            self.problems.append(account.location.build_problem(Column.MENTOR, message))
        elif mentor := self.resolve_mentor(account):
            self.states[account.username] = replace(state, mentor_username=mentor.username)

    def resolve_mentor(self, account: RosterAccount) -> AccountState | None:
        """Return the mentor that account's row names, if any. A wrong name becomes a problem."""
        try:
            return self._find_mentor(account.mentor) if account.mentor else None
        except ValueError as error:
            self.problems.append(account.location.build_problem(Column.MENTOR, str(error)))
            return None

    def clear_invalid_pairings(self) -> int:
        students = [
            state
            for state in self.states.values()
            if state.mentor_username and not self.states[state.mentor_username].is_active_mentor
        ]
        for student in students:
            self.states[student.username] = replace(student, mentor_username=None)
        return len(students)

    def _index_name(self, state: AccountState) -> None:
        self._usernames_by_name[normalize_username(state.display_name)].add(state.username)

    def _check_new_account(self, account: RosterAccount) -> None:
        if account.display_name is None:
            message = "A new account needs a name."
            self.problems.append(account.location.build_problem(Column.NAME, message))
        if padded_username := self._padded_username_by_digits.get(account.username):
            message = (
                f"“{account.username}” looks like the account “{padded_username}” without its "
                "leading zeros. Format the column as text and put them back."
            )
            self.problems.append(account.location.build_problem(Column.USERNAME, message))

    def _find_mentor(self, reference: str) -> AccountState:
        """Return the mentor whose username, or else whose name, is reference."""
        usernames = {reference} if reference in self.states else self._usernames_by_name[reference]
        mentors = [self.states[name] for name in usernames if self.states[name].role is Role.MENTOR]
        quoted = quote_text(reference)
        if not mentors:
            raise ValueError(
                f"Unknown mentor {quoted}. Write a mentor’s username, or add their row."
            )
        if len(mentors) > 1:
            raise ValueError(f"Several mentors are called {quoted}. Write the username instead.")
        if mentors[0].is_disabled:
            raise ValueError(f"The mentor {quoted} is disabled. Enable them, or choose another.")
        return mentors[0]
