"""Reads a roster that is delimited text."""

import csv
import re
from collections.abc import Iterator
from io import StringIO
from itertools import islice

from bandstep.admin.roster import limits
from bandstep.admin.roster.columns import match_header
from bandstep.admin.roster.results import RosterFileError
from bandstep.admin.roster.sheets import RowCollector, Sheet

_DELIMITERS = ",;\t|"
# Below csv.field_size_limit(), so that reading the sample cannot fail.
_MAX_SAMPLE_LENGTH = 100_000
_SEPARATOR_LINE_PATTERN = re.compile(r'"?sep=([,;\t|])[^\r\n]*(\r\n|\r|\n)', re.IGNORECASE)


def read_text_file(file_bytes: bytes) -> Sheet:
    """Return the file's only sheet, or raise RosterFileError."""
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
    return Sheet(None, RowCollector().collect_rows(rows), is_delimited_text=True)


def _find_delimiter(text: str) -> str:
    """Return the delimiter with which one of the first rows is a header."""
    lines = (line for line in StringIO(text, newline=None) if line.strip(f"{_DELIMITERS} \n"))
    sample = "".join(islice(lines, limits.MAX_TITLE_ROW_COUNT))[:_MAX_SAMPLE_LENGTH]
    for delimiter in _DELIMITERS:
        if any(map(match_header, csv.reader(StringIO(sample), delimiter=delimiter))):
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
