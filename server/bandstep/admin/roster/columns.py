"""A roster's columns, and the headers by which they are recognised."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum

from openpyxl.utils import get_column_letter

from bandstep.schools.identifiers import normalize_search_text

CLASS_SEPARATOR = ";"

_MAX_HEADER_LENGTH = 80
# A remark that names another person stays, so that "Email (parent)" is not the Email column.
_IGNORED_TEXT_PATTERN = re.compile(
    r"[(\[](?!.*(?:parent|guardian|mother|father|agent)).*[)\]]|'s\b|[^a-z0-9]"
)


class Column(StrEnum):
    """The values are the template's headers."""

    USERNAME = "Username"
    NAME = "Name"
    ROLE = "Role"
    CLASS = "Class"
    MENTOR = "Mentor"
    TARGET_BAND = "Target band"
    TEST_DATE = "Test date"
    EMAIL = "Email"


def _normalize_header(text: str) -> str:
    """Return the letters and digits of text, without "'s" or a remark such as "(optional)"."""
    return _IGNORED_TEXT_PATTERN.sub("", normalize_search_text(text[:_MAX_HEADER_LENGTH]))


# Normalised headers. If a file has several for one column, the earliest in its list is used.
_SPELLINGS = {
    Column.USERNAME: [
        "username",
        "login",
        "loginname",
        "loginid",
        "userid",
        "user",
        "studentid",
        "studentnumber",
        "studentno",
    ],
    Column.NAME: ["fullname", "name", "displayname", "studentname"],
    Column.ROLE: ["role", "accounttype", "usertype"],
    Column.CLASS: ["class", "classname", "classes", "group"],
    Column.MENTOR: [
        "mentorusername",
        "mentor",
        "mentorid",
        "mentorname",
        "teacher",
        "teachername",
        "tutor",
        "tutorname",
    ],
    Column.TARGET_BAND: [
        "targetband",
        "targetbandscore",
        "targetscore",
        "ieltstarget",
        "targetielts",
        "target",
    ],
    Column.TEST_DATE: ["testdate", "examdate", "ieltsdate", "ieltstestdate", "dateoftest"],
    Column.EMAIL: ["email", "emailaddress", "mail"],
}
_GIVEN_NAME_SPELLINGS = {"firstname", "givenname", "givennames", "forename", "middlename", "name"}
_NAME_PART_SPELLINGS = _GIVEN_NAME_SPELLINGS | {"lastname", "familyname", "surname"}


@dataclass(frozen=True)
class Header:
    """A column has several indexes only if it is a name in parts, joined in the file's order."""

    cells: Sequence[str]
    indexes_by_column: dict[Column, list[int]]
    repeated_columns: list[Column]

    def read_cell(self, cells: Sequence[str], column: Column) -> str:
        indexes = self.indexes_by_column.get(column, [])
        return " ".join(cells[index] for index in indexes if index < len(cells) and cells[index])

    def describe_column(self, column: Column) -> str:
        """Return "Target band (F)", or the name alone if the file has no such column."""
        indexes = self.indexes_by_column.get(column)
        return f"{column} ({get_column_letter(indexes[0] + 1)})" if indexes else column.value

    def list_ignored_headers(self) -> list[str]:
        used_indexes = {index for indexes in self.indexes_by_column.values() for index in indexes}
        return [text for index, text in enumerate(self.cells) if text and index not in used_indexes]


def match_header(cells: Sequence[str]) -> Header | None:
    """Return cells as a header, if they name the username column and at least one other."""
    keys = [_normalize_header(cell) for cell in cells]
    indexes_by_column: dict[Column, list[int]] = {}
    for column, spellings in _SPELLINGS.items():
        if spelling := next((spelling for spelling in spellings if spelling in keys), None):
            indexes_by_column[column] = [index for index, key in enumerate(keys) if key == spelling]
    repeated_columns = [column for column, indexes in indexes_by_column.items() if len(indexes) > 1]
    name_part_indexes = [index for index, key in enumerate(keys) if key in _NAME_PART_SPELLINGS]
    if name_part_indexes and not _has_full_name(set(keys)):
        indexes_by_column[Column.NAME] = name_part_indexes
    if Column.USERNAME not in indexes_by_column or len(indexes_by_column) < 2:
        return None
    return Header(cells, indexes_by_column, repeated_columns)


def _has_full_name(keys: set[str]) -> bool:
    """Beside "Surname" alone, "Name" is the given name. Beside "First name", it is the whole."""
    if "name" in keys and len(keys & _GIVEN_NAME_SPELLINGS - {"middlename"}) > 1:
        return True
    return bool(keys & set(_SPELLINGS[Column.NAME]) - {"name"})
