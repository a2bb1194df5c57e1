"""Reads a roster that is an .xlsx workbook."""

import re
import zlib
from collections import defaultdict
from collections.abc import Iterable, Iterator
from contextlib import closing
from datetime import date
from decimal import Decimal
from io import BytesIO
from typing import Any
from zipfile import BadZipFile, ZipFile

from openpyxl.reader.excel import ExcelReader
from openpyxl.utils import column_index_from_string

from bandstep.admin.roster import limits
from bandstep.admin.roster.results import RosterFileError
from bandstep.admin.roster.sheets import RowCollector, Sheet
from bandstep.admin.text import normalize_line

# A spreadsheet keeps 15 digits of a number.
_MIN_ROUNDED_INTEGER = 10**15
_MERGED_RANGE_PATTERN = re.compile(rb'<(?:\w+:)?mergeCell ref="([A-Z]+)(\d+):[A-Z]+(\d+)"')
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


def read_workbook(file_bytes: bytes) -> list[Sheet]:
    """Return the workbook's sheets, or raise RosterFileError."""
    try:
        _check_unpacked_size(file_bytes)
        reader = ExcelReader(BytesIO(file_bytes), read_only=True, data_only=True, keep_links=False)
        reader.read()
        with closing(reader.wb):
            return list(_read_sheets(reader))
    except _DAMAGED_WORKBOOK_ERRORS as error:
        raise RosterFileError(
            "The workbook is damaged or has a password. Save it again as .xlsx, with no password."
        ) from error


def _check_unpacked_size(file_bytes: bytes) -> None:
    """zipfile never reads more than a member's declared size, so the sum is a real bound."""
    with ZipFile(BytesIO(file_bytes)) as archive:
        if sum(member.file_size for member in archive.infolist()) > limits.MAX_UNPACKED_BYTES:
            raise RosterFileError(
                f"The workbook unpacks to more than {limits.MAX_UNPACKED_BYTES // limits.MEGABYTE} "
                "MB. Copy the accounts into a new workbook."
            )


def _read_sheets(reader: ExcelReader) -> Iterator[Sheet]:
    collector = RowCollector()
    worksheets = reader.wb.worksheets
    path_by_title = {sheet.name: link.target for sheet, link in reader.parser.find_sheets()}
    for worksheet in worksheets:
        name = normalize_line(worksheet.title) if len(worksheets) > 1 else None
        if worksheet.sheet_state == "visible":
            sheet_xml = reader.archive.read(path_by_title[worksheet.title])
            rows = _fill_merged_cells(_read_rows(worksheet), sheet_xml)
            yield Sheet(name, collector.collect_rows(rows))
        else:
            yield Sheet(name, {}, is_hidden=True)


def _read_rows(worksheet: Any) -> Iterator[list[str]]:
    # Some programs declare a wrong size, which would cut rows off.
    worksheet.reset_dimensions()
    for row in worksheet.iter_rows():
        yield [
            "" if cell.value is None else _format_cell(cell.value, cell.number_format)
            for cell in row
        ]


def _fill_merged_cells(rows: Iterable[list[str]], sheet_xml: bytes) -> Iterator[list[str]]:
    """Repeat a merged cell's text in each row that it spans, except in a row that is blank."""
    ranges_by_first_row = _find_merged_ranges(sheet_xml)
    last_row_and_text_by_index: dict[int, tuple[int, str]] = {}
    for row_number, cells in enumerate(rows, start=1):
        for index, last_row_number in ranges_by_first_row[row_number]:
            if index < len(cells):
                last_row_and_text_by_index[index] = last_row_number, cells[index]
        if any(cells):
            for index, (last_row_number, text) in last_row_and_text_by_index.items():
                cells.extend([""] * (index + 1 - len(cells)))
                if row_number <= last_row_number:
                    cells[index] = text
        yield cells


def _find_merged_ranges(sheet_xml: bytes) -> defaultdict[int, list[tuple[int, int]]]:
    """Return each range's first column index and last row number, by its first row number.

    openpyxl omits the ranges in read-only mode, and otherwise creates an object for every cell.
    """
    ranges_by_first_row = defaultdict(list)
    for letters, first_row, last_row in _MERGED_RANGE_PATTERN.findall(sheet_xml):
        index = column_index_from_string(letters.decode()) - 1
        ranges_by_first_row[int(first_row)].append((index, int(last_row)))
    return ranges_by_first_row


def _format_cell(value: object, number_format: str) -> str:
    if isinstance(value, date):
        return f"{value:%Y-%m-%d}"
    if isinstance(value, float) and value.is_integer():
        value = int(value)
    return _format_integer(value, number_format) if type(value) is int else str(value)


def _format_integer(value: int, number_format: str) -> str:
    """Return 123 as a spreadsheet shows it: 00123 in the format 00000, and S0123 in "S"0000."""
    if value >= _MIN_ROUNDED_INTEGER:
        return f"{Decimal(value):.5E}"
    match = re.fullmatch(r'((?:"[^"]*"|\\.)*)(0+)', number_format)
    if match is None:
        return str(value)
    return re.sub(r'["\\]', "", match[1]) + str(value).zfill(len(match[2]))
