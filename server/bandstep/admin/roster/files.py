"""Turns a .csv or .xlsx file into sheets of text cells."""

from pathlib import PurePath

from bandstep.admin.roster import limits
from bandstep.admin.roster.results import RosterFileError
from bandstep.admin.roster.sheets import Sheet
from bandstep.admin.roster.text_files import read_text_file
from bandstep.admin.roster.workbook_files import read_workbook

TEXT_SUFFIXES = (".csv", ".tsv", ".txt")
WORKBOOK_SUFFIX = ".xlsx"


def read_sheets(file_bytes: bytes, filename: str) -> list[Sheet]:
    """Return the file's sheets, or raise RosterFileError. filename's suffix gives the format."""
    if len(file_bytes) > limits.MAX_FILE_BYTES:
        raise RosterFileError(
            f"The file is larger than {limits.MAX_FILE_BYTES // limits.MEGABYTE} MB. "
            "Remove pictures and unused sheets, or split it."
        )
    suffix = PurePath(filename).suffix.lower()
    if suffix in TEXT_SUFFIXES:
        return [read_text_file(file_bytes)]
    if suffix != WORKBOOK_SUFFIX:
        raise RosterFileError("This kind of file cannot be read. Save it as .xlsx or .csv.")
    return read_workbook(file_bytes)
