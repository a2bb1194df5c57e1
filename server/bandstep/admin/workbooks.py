"""Writes the console's .xlsx downloads."""

from collections.abc import Iterable, Mapping, Sequence
from datetime import date
from io import BytesIO
from typing import Any

from flask import Response, send_file
from gevent import get_hub, idle
from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Font
from openpyxl.styles.numbers import FORMAT_TEXT
from openpyxl.utils import get_column_letter

CellValue = str | float | date | None

_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"


def send_workbook(
    filename: str, width_by_header: Mapping[str, int], rows: Iterable[Sequence[CellValue]]
) -> Response:
    """Return a download with one sheet. Its first column, for usernames, keeps leading zeros."""
    file = _write_workbook(width_by_header, rows)
    return send_file(file, _MEDIA_TYPE, as_attachment=True, download_name=filename)


def _write_workbook(
    width_by_header: Mapping[str, int], rows: Iterable[Sequence[CellValue]]
) -> BytesIO:
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet("Bandstep")
    sheet.freeze_panes = "A2"
    for number, width in enumerate(width_by_header.values(), start=1):
        sheet.column_dimensions[get_column_letter(number)].width = width
    sheet.column_dimensions["A"].number_format = FORMAT_TEXT
    sheet.append([_build_header_cell(sheet, header) for header in width_by_header])
    for row in rows:
        sheet.append([_build_cell(sheet, value) for value in row])
        # Let sockets run between rows. A thread would hold the GIL and delay them longer.
        idle()
    file = BytesIO()
    get_hub().threadpool.apply(workbook.save, (file,))
    file.seek(0)
    return file


def _build_header_cell(sheet: Any, header: str) -> Cell:
    cell = _build_cell(sheet, header)
    cell.font = Font(bold=True)
    return cell


def _build_cell(sheet: Any, value: CellValue) -> Cell:
    cell = WriteOnlyCell(sheet)
    cell.value = value
    if isinstance(value, str):
        # openpyxl would store a string that starts with "=" as a formula.
        cell.data_type = "s"
        cell.number_format = FORMAT_TEXT
    elif isinstance(value, float):
        cell.number_format = "0.0"
    return cell
