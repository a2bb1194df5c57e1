"""Finds the account rows in a file's sheets, among titles and repeated headers."""

from dataclasses import dataclass
from itertools import islice

from bandstep.admin.accounts.fields import is_valid_username
from bandstep.admin.roster.columns import Column, Header, match_header
from bandstep.admin.roster.limits import MAX_ACCOUNT_COUNT, MAX_TITLE_ROW_COUNT
from bandstep.admin.roster.results import RosterFileError, RowLocation
from bandstep.admin.roster.sheets import Sheet
from bandstep.admin.text import quote_text


@dataclass(frozen=True)
class AccountRow:
    """has_surplus_cells means that a separator in a value has probably shifted the cells."""

    location: RowLocation
    cells: list[str]
    has_surplus_cells: bool

    def read_cell(self, column: Column) -> str:
        return self.location.header.read_cell(self.cells, column)


def find_account_rows(sheets: list[Sheet]) -> tuple[list[AccountRow], list[str]]:
    """Return the account rows of every sheet that has a header, and notes on what was skipped."""
    finder = _RowFinder()
    for sheet in sheets:
        finder.scan_sheet(sheet)
    if not finder.has_header:
        raise RosterFileError(
            "No header row was found. Put “Username” and “Name” above those columns, "
            "or start from the template."
        )
    if not finder.rows:
        raise RosterFileError("The file has no accounts. Add one row for each under the header.")
    return finder.rows, list(dict.fromkeys(finder.notes))


class _RowFinder:
    def __init__(self) -> None:
        self.rows: list[AccountRow] = []
        self.notes: list[str] = []
        self.has_header = False

    def scan_sheet(self, sheet: Sheet) -> None:
        first_rows = islice(sheet.cells_by_row_number.values(), MAX_TITLE_ROW_COUNT)
        if any(map(match_header, first_rows)):
            self.has_header = True
            self._scan_rows(sheet)
        elif sheet.is_hidden:
            self.notes.append(f"Skipped the hidden sheet “{sheet.name}”.")
        elif sheet.cells_by_row_number:
            self.notes.append(f"Skipped the sheet “{sheet.name}”, which has no Username header.")

    def _scan_rows(self, sheet: Sheet) -> None:
        header = None
        following_rows = [*islice(sheet.cells_by_row_number.values(), 1, None), []]
        for (row_number, cells), next_cells in zip(
            sheet.cells_by_row_number.items(), following_rows, strict=True
        ):
            if new_header := _match_next_header(cells, header):
                header = new_header
                self._check_header(RowLocation(sheet.name, row_number, header))
            elif header:
                has_surplus_cells = sheet.is_delimited_text and any(cells[len(header.cells) :])
                location = RowLocation(sheet.name, row_number, header)
                self._add_row(AccountRow(location, cells, has_surplus_cells), next_cells)

    def _check_header(self, location: RowLocation) -> None:
        if columns := location.header.repeated_columns:
            raise RosterFileError(
                f"The header in {location} has more than one “{columns[0]}” column. Keep only one."
            )
        for text in location.header.list_ignored_headers():
            self.notes.append(f"Ignored the column {quote_text(text)}.")

    def _add_row(self, row: AccountRow, next_cells: list[str]) -> None:
        if _is_title(row, next_cells):
            text = quote_text(" ".join(filter(None, row.cells)))
            self.notes.append(f"Skipped {row.location}, which is not an account: {text}.")
            return
        self.rows.append(row)
        if len(self.rows) > MAX_ACCOUNT_COUNT:
            raise RosterFileError(
                f"The file has more than {MAX_ACCOUNT_COUNT:,} rows. Split it into smaller files."
            )


def _match_next_header(cells: list[str], current_header: Header | None) -> Header | None:
    """Below a header, a row such as "user, Ann Lee, mentor" is an account and not a new header."""
    header = match_header(cells)
    if header is None or current_header is None:
        return header
    columns = header.indexes_by_column.keys()
    return (
        header
        if Column.NAME in columns or columns == current_header.indexes_by_column.keys()
        else None
    )


def _is_title(row: AccountRow, next_cells: list[str]) -> bool:
    """Return whether row is a heading, a footer or a remark. A name alone is a faulty account."""
    if not any(row.read_cell(column) for column in Column):
        return True
    if sum(map(bool, row.cells)) > 1:
        return False
    username = row.read_cell(Column.USERNAME)
    return bool(username and not is_valid_username(username)) or bool(match_header(next_cells))
