"""Turns a .csv or .xlsx file into sheets of text cells."""

import csv
import re
import zlib
from collections.abc import Iterable, Iterator
from contextlib import closing
from dataclasses import dataclass
from datetime import date
from io import BytesIO, StringIO
from itertools import islice
from pathlib import PurePath
from typing import Any
from zipfile import BadZipFile, ZipFile

from openpyxl import load_workbook

from bandstep.admin.roster import limits
from bandstep.admin.roster.columns import match_header
from bandstep.admin.roster.results import RosterFileError
from bandstep.admin.text import normalize_line

TEXT_SUFFIXES = (".csv", ".tsv", ".txt")
WORKBOOK_SUFFIX = ".xlsx"

_DELIMITERS = ",;\t|"
_MAX_HEADER_LINE_LENGTH = 10_000
_SEPARATOR_LINE_PATTERN = re.compile(r'"?sep=([,;\t|])[^\r\n]*(\r\n|\r|\n)', re.IGNORECASE)
# openpyxl has no exception class of its own for a damaged file.
_DAMAGED_WORKBOOK_ERRORS = (
    AttributeError,
    BadZipFile,
    EOFError,
    LookupError,
    OSError,
    RuntimeError,
    SyntaxError,
    TypeError,
    ValueError,
    zlib.error,
)


@dataclass(frozen=True)
class Sheet:
    """cells_by_row_number leaves out blank rows. name is None for a file's only sheet."""

    name: str | None
    cells_by_row_number: dict[int, list[str]]
    is_delimited_text: bool = False
    is_hidden: bool = False


class _RowCollector:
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


def read_sheets(file_bytes: bytes, filename: str) -> list[Sheet]:
    """Return the file's sheets, or raise RosterFileError. filename's suffix gives the format."""
    if len(file_bytes) > limits.MAX_FILE_BYTES:
        raise RosterFileError(
            f"The file is larger than {limits.MAX_FILE_BYTES // limits.MEGABYTE} MB. "
            "Remove pictures and unused sheets, or split it."
        )
    suffix = PurePath(filename).suffix.lower()
    if suffix in TEXT_SUFFIXES:
        return [_read_text_file(file_bytes)]
    if suffix != WORKBOOK_SUFFIX:
        raise RosterFileError("This kind of file cannot be read. Save it as .xlsx or .csv.")
    try:
        return _read_workbook(file_bytes)
    except _DAMAGED_WORKBOOK_ERRORS as error:
        raise RosterFileError(
            "The workbook is damaged or has a password. Save it again as .xlsx, with no password."
        ) from error


def _read_text_file(file_bytes: bytes) -> Sheet:
    try:
        text = file_bytes.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise RosterFileError(
            "The file is not UTF-8 text, so names would be misread. "
            "Save it as “CSV UTF-8” or as an Excel workbook (.xlsx)."
        ) from error
    if separator_line := _SEPARATOR_LINE_PATTERN.match(text):
        # Excel hides this line, so it has no row number.
        rows = _split_rows(text[separator_line.end() :], separator_line[1])
    else:
        rows = _split_rows(text, _find_delimiter(text))
    return Sheet(None, _RowCollector().collect_rows(rows), is_delimited_text=True)


def _find_delimiter(text: str) -> str:
    """Return the delimiter with which one of the first lines is a header."""
    lines = (line for line in StringIO(text, newline=None) if line.strip(f"{_DELIMITERS} \n"))
    for line in islice(lines, limits.MAX_TITLE_ROW_COUNT):
        for delimiter in _DELIMITERS:
            if match_header(line[:_MAX_HEADER_LINE_LENGTH].split(delimiter)):
                return delimiter
    return ","


def _split_rows(text: str, delimiter: str) -> Iterator[list[str]]:
    # Without strict, an unclosed quotation mark would silently swallow the rows after it.
    reader = csv.reader(
        StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_number = 1
    try:
        for row in reader:
            yield row
            row_number += 1
    except csv.Error as error:
        raise RosterFileError(
            f'Row {row_number} has a misplaced quotation mark (") or a very long cell. '
            "Correct it, or save the file as .xlsx."
        ) from error


def _read_workbook(file_bytes: bytes) -> list[Sheet]:
    _check_unpacked_size(file_bytes)
    collector = _RowCollector()
    workbook = load_workbook(BytesIO(file_bytes), read_only=True, data_only=True, keep_links=False)
    with closing(workbook):
        sheets = []
        for worksheet in workbook.worksheets:
            name = normalize_line(worksheet.title) if len(workbook.worksheets) > 1 else None
            if worksheet.sheet_state == "visible":
                sheets.append(Sheet(name, collector.collect_rows(_read_worksheet(worksheet))))
            else:
                sheets.append(Sheet(name, {}, is_hidden=True))
        return sheets


def _check_unpacked_size(file_bytes: bytes) -> None:
    """zipfile never reads more than a member's declared size, so the sum is a real bound."""
    with ZipFile(BytesIO(file_bytes)) as archive:
        if sum(member.file_size for member in archive.infolist()) > limits.MAX_UNPACKED_BYTES:
            raise RosterFileError(
                f"The workbook unpacks to more than {limits.MAX_UNPACKED_BYTES // limits.MEGABYTE} "
                "MB. Copy the accounts into a new workbook."
            )


def _read_worksheet(worksheet: Any) -> Iterator[list[str]]:
    # Some programs declare a wrong size, which would cut rows off.
    worksheet.reset_dimensions()
    for row in worksheet.iter_rows():
        yield [
            "" if cell.value is None else _format_cell(cell.value, cell.number_format)
            for cell in row
        ]


def _format_cell(value: object, number_format: str) -> str:
    if isinstance(value, date):
        return f"{value:%Y-%m-%d}"
    if isinstance(value, float) and value.is_integer():
        value = int(value)
    return _format_integer(value, number_format) if type(value) is int else str(value)


def _format_integer(value: int, number_format: str) -> str:
    """Return 123 as a spreadsheet shows it: 00123 in the format 00000, and S0123 in "S"0000."""
    match = re.fullmatch(r'((?:"[^"]*"|\\.)*)(0+)', number_format)
    if match is None:
        return str(value)
    return re.sub(r'["\\]', "", match[1]) + str(value).zfill(len(match[2]))
