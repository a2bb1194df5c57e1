"""What reading a roster file gives. Every message is written for the administrator."""

from dataclasses import dataclass, field
from datetime import date

from bandstep.admin.roster.columns import Column, Header
from bandstep.schools.models import Role


class RosterFileError(Exception):
    """The file as a whole cannot be read. The message names the cause and the remedy."""


@dataclass(frozen=True)
class RosterProblem:
    """An error in one cell. sheet_name is None unless the workbook has several sheets."""

    sheet_name: str | None
    row_number: int
    column_label: str
    message: str


@dataclass(frozen=True)
class RowLocation:
    """row_number is the one that a spreadsheet program shows."""

    sheet_name: str | None
    row_number: int
    header: Header

    def build_problem(self, column: Column, message: str) -> RosterProblem:
        label = self.header.describe_column(column)
        return RosterProblem(self.sheet_name, self.row_number, label, message)

    def __str__(self) -> str:
        return f"row {self.row_number}" + (f" of “{self.sheet_name}”" if self.sheet_name else "")


@dataclass(frozen=True)
class RosterAccount:
    """One row. None stands for a blank or invalid cell. mentor is a username or a name."""

    username: str
    display_name: str | None
    role: Role | None
    class_names: tuple[str, ...]
    mentor: str | None
    target_band: float | None
    test_date: date | None
    email: str | None
    location: RowLocation = field(compare=False, repr=False)


@dataclass(frozen=True)
class Roster:
    """notes say what was skipped or inferred. Only problems stop an import."""

    accounts: list[RosterAccount]
    # Rows whose username is invalid or repeated. Their other cells are still checked.
    unidentified_accounts: list[RosterAccount]
    problems: list[RosterProblem]
    notes: list[str] = field(compare=False, repr=False)
