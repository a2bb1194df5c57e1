"""Reads a roster's accounts, and finds the errors that do not depend on the school's records."""

from collections.abc import Callable
from typing import TypeVar

from openpyxl.cell.cell import ERROR_CODES

from bandstep.admin.accounts import fields
from bandstep.admin.accounts.dates import DateOrder, infer_date_order, parse_date
from bandstep.admin.roster.columns import CLASS_SEPARATOR, Column
from bandstep.admin.roster.files import read_sheets
from bandstep.admin.roster.results import Roster, RosterAccount, RosterProblem
from bandstep.admin.roster.rows import AccountRow, find_account_rows
from bandstep.admin.text import quote_text
from bandstep.schools.identifiers import normalize_username

ValueT = TypeVar("ValueT")

# What people type in an optional column instead of leaving it blank.
_BLANK_MARKERS = {"-", "--", "–", "—", "n/a", "none", "null", "tba", "tbc", "tbd"}
_SURPLUS_CELLS_MESSAGE = (
    "The row has more cells than the header. Put quotation marks around a value that contains "
    "the separator, or give the extra column a header."
)


def parse_roster(file_bytes: bytes, filename: str) -> Roster:
    """Return the accounts and errors in a .csv or .xlsx file, or raise RosterFileError."""
    rows, notes = find_account_rows(read_sheets(file_bytes, filename))
    date_order = infer_date_order({row.read_cell(Column.TEST_DATE) for row in rows})
    if date_order:
        order_name = date_order.name.lower().replace("_", " ")
        notes.insert(0, f"Read the dates {order_name}, the only order that fits all of them.")
    problems: list[RosterProblem] = []
    account_by_username: dict[str, RosterAccount] = {}
    unidentified_accounts: list[RosterAccount] = []
    for row in rows:
        account = _parse_account(row, date_order, problems)
        if not account.username:
            unidentified_accounts.append(account)
            continue
        first_account = account_by_username.setdefault(account.username, account)
        if first_account is not account:
            unidentified_accounts.append(account)
            message = (
                f"Duplicate username: “{account.username}” is also in {first_account.location}."
            )
            problems.append(row.location.build_problem(Column.USERNAME, message))
    return Roster(list(account_by_username.values()), unidentified_accounts, problems, notes)


def _parse_account(
    row: AccountRow, date_order: DateOrder | None, problems: list[RosterProblem]
) -> RosterAccount:
    """Return row's account, with an empty username if it is invalid. Errors go to problems."""
    location = row.location

    def parse_cell(column: Column, parse: Callable[[str], ValueT]) -> ValueT | None:
        try:
            text = _read_value(row, column)
            return parse(text) if text else None
        except ValueError as error:
            problems.append(location.build_problem(column, str(error)))
            return None

    if row.has_surplus_cells:
        problems.append(
            RosterProblem(location.sheet_name, location.row_number, "All", _SURPLUS_CELLS_MESSAGE)
        )
    return RosterAccount(
        username=parse_cell(Column.USERNAME, fields.parse_username) or "",
        display_name=parse_cell(Column.NAME, _parse_display_name),
        role=parse_cell(Column.ROLE, fields.parse_role),
        class_names=parse_cell(Column.CLASS, _parse_class_names) or (),
        mentor=parse_cell(Column.MENTOR, normalize_username),
        target_band=parse_cell(Column.TARGET_BAND, fields.parse_target_band),
        test_date=parse_cell(Column.TEST_DATE, lambda text: parse_date(text, date_order)),
        email=parse_cell(Column.EMAIL, fields.parse_email),
        location=location,
    )


def _read_value(row: AccountRow, column: Column) -> str:
    text = row.read_cell(column)
    # Exports write ="00123" so that Excel keeps the zeros.
    if text.startswith('="') and text.endswith('"'):
        text = text[2:-1].strip()
    if text in ERROR_CODES:
        raise ValueError(f"The cell shows the formula error {text}. Type the value instead.")
    if column is Column.USERNAME and not text:
        raise ValueError("The username is missing.")
    is_optional = column not in (Column.USERNAME, Column.NAME)
    return "" if is_optional and text.lower() in _BLANK_MARKERS else text


def _parse_display_name(text: str) -> str:
    # Excel's plain "CSV" format writes "?" for each letter that its code page lacks.
    if "?" in text or "\N{REPLACEMENT CHARACTER}" in text:
        raise ValueError(
            f"{quote_text(text)} has lost some letters. Save the original as “CSV UTF-8” or .xlsx."
        )
    if not any(character.isalpha() for character in text):
        raise ValueError(f"{quote_text(text)} is not a name. Correct it, or delete the row.")
    return fields.parse_name(text)


def _parse_class_names(text: str) -> tuple[str, ...]:
    names = (name.strip() for name in text.replace("；", CLASS_SEPARATOR).split(CLASS_SEPARATOR))
    return tuple(fields.parse_name(name) for name in names if name)
