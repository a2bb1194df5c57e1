"""A roster file's cells as text, whatever its format."""

from collections.abc import Iterable
from dataclasses import dataclass

from bandstep.admin.roster import limits
from bandstep.admin.roster.results import RosterFileError
from bandstep.admin.text import normalize_line


@dataclass(frozen=True)
class Sheet:
    """cells_by_row_number leaves out blank rows. name is None for a file's only sheet."""

    name: str | None
    cells_by_row_number: dict[int, list[str]]
    is_delimited_text: bool = False
    is_hidden: bool = False


class RowCollector:
    """Collects the rows of a file's sheets, and stops at the limits on their total size."""

    def __init__(self) -> None:
        self._row_count = 0
        self._cell_count = 0

    def collect_rows(self, rows: Iterable[list[str]]) -> dict[int, list[str]]:
        cells_by_row_number = {}
        for row_number, row in enumerate(rows, start=1):
            self._count_row(len(row))
            cells = [normalize_line(cell) if cell else "" for cell in row]
            if any(cells):
                cells_by_row_number[row_number] = cells
        return cells_by_row_number

    def _count_row(self, cell_count: int) -> None:
        self._row_count += 1
        self._cell_count += cell_count
        if (
            self._row_count > limits.MAX_SCANNED_ROW_COUNT
            or self._cell_count > limits.MAX_SCANNED_CELL_COUNT
        ):
            raise RosterFileError(
                "The file has too many rows or columns, counting blank ones. Copy up to "
                f"{limits.MAX_ACCOUNT_COUNT:,} rows of accounts into a new file."
            )
