"""parse_roster, with no application context."""

import unicodedata
from datetime import date
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import Workbook

from bandstep.admin.roster import parse_roster
from bandstep.admin.roster.results import RosterFileError
from dev.factories.rosters import build_roster_csv

HEADER = "username,name,role,class,mentor,target_band,test_date"
MENTOR_ROW = "emma,Emma Walsh,mentor,Evening,,,"
STUDENT_ROW = "00042,Trần Thảo,student,Evening,emma,6.5,2027-03-20"
CLEAN_CSV = f"{HEADER}\n{MENTOR_ROW}\n{STUDENT_ROW}\n"

CSV_VARIANTS = {
    "semicolons and decimal commas": CLEAN_CSV.replace(",", ";").replace("6.5", "6,5"),
    "tabs": CLEAN_CSV.replace(",", "\t"),
    "separator line": "sep=|\n" + CLEAN_CSV.replace(",", "|"),
    "byte order mark and CRLF": "\ufeff" + CLEAN_CSV.replace("\n", "\r\n"),
    "CR": CLEAN_CSV.replace("\n", "\r"),
    "padded cells": CLEAN_CSV.replace(",", " , "),
    "no-break and zero-width spaces": CLEAN_CSV.replace(" ", "\xa0").replace(",", "\u200b,"),
    "NFD": unicodedata.normalize("NFD", CLEAN_CSV),
    "header spellings": CLEAN_CSV.replace(
        HEADER, "Student ID *,FULL NAME,Role,Group,Teacher,Target (4-9),Exam-Date"
    ),
    "possessive headers": CLEAN_CSV.replace(
        HEADER, "Student’s ID,Student's name,Role,Class,Teacher's name,Target IELTS,Date of test"
    ),
    "line breaks in headers": CLEAN_CSV.replace(",", ";").replace(
        "username;name", '"Student\nID";"Full\nname"'
    ),
    "a parent's columns": (
        f"Name (parent),Email [guardian],{HEADER}\n,,{MENTOR_ROW}\n"
        f"Trần Lan,lan@harbour.example,{STUDENT_ROW}"
    ),
    "date to be announced": CLEAN_CSV.replace(",,,", ",,,TBA"),
    "value spellings": CLEAN_CSV.replace("Walsh,mentor", "Walsh,Teacher").replace(
        "emma,6.5", "EMMA,Band ６.５"
    ),
    "exponent": CLEAN_CSV.replace("6.5", "6.5E+00"),
    "blank markers": CLEAN_CSV.replace(",,,", ",-,N/A,TBC"),
    "text formula": CLEAN_CSV.replace("00042", '="00042"'),
    "reversed columns": "\n".join(
        ",".join(line.split(",")[::-1]) for line in CLEAN_CSV.splitlines()
    ),
    "extra columns": "\n".join(f"No,{line},Notes" for line in CLEAN_CSV.splitlines()),
    "titles and a footer": f"Intake; spring; 2027\n,,\n{CLEAN_CSV}\nTotal: 2 people",
    "repeated header": f"{HEADER}\n{MENTOR_ROW}\n\nStudents\n{HEADER}\n{STUDENT_ROW}",
}


def parse_csv(text):
    return parse_roster(text.encode(), "roster.csv")


def build_workbook(**lines_by_sheet):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for name, lines in lines_by_sheet.items():
        sheet = workbook.create_sheet(name)
        for line in lines:
            sheet.append(line.split(","))
    return workbook


def parse_workbook(workbook):
    file = BytesIO()
    workbook.save(file)
    return parse_roster(file.getvalue(), "Roster.XLSX")


def list_problem_cells(roster):
    return [(problem.row_number, problem.column_label) for problem in roster.problems]


def test_clean_row_gives_its_values():
    account = parse_csv(CLEAN_CSV).accounts[1]

    assert (account.username, account.display_name, account.role) == (
        "00042",
        "Trần Thảo",
        "student",
    )
    assert (account.class_names, account.mentor) == (("Evening",), "emma")
    assert (account.target_band, account.test_date) == (6.5, date(2027, 3, 20))


@pytest.mark.parametrize("variant_name", CSV_VARIANTS)
def test_variant_gives_the_clean_result(variant_name):
    assert parse_csv(CSV_VARIANTS[variant_name]) == parse_csv(CLEAN_CSV)


@pytest.mark.parametrize(
    "text",
    [
        "username,surname,given name\nthao,Trần,Thảo",
        "username,surname,name\nthao,Trần,Thảo",
        "username,first name,last name,name\nthao,Thảo,Trần,Trần Thảo",
    ],
)
def test_name_in_parts_is_joined_in_column_order(text):
    assert parse_csv(text).accounts[0].display_name == "Trần Thảo"


def test_account_whose_cells_resemble_headers_is_kept():
    assert parse_csv(f"{HEADER}\nuser,Ann Lee,mentor,,,,").accounts[0].username == "user"


def test_workbook_numbers_and_dates_are_read_as_shown():
    workbook = build_workbook(Intake=CLEAN_CSV.splitlines())
    sheet = workbook["Intake"]
    sheet["A3"], sheet["F3"], sheet["G3"] = 42, 6.5, date(2027, 3, 20)
    sheet["A3"].number_format = "00000"

    assert parse_workbook(workbook) == parse_csv(CLEAN_CSV)


def test_merged_cell_applies_to_each_row_that_it_spans():
    workbook = build_workbook(
        Intake=["username,name,class", "ann,Ann,Evening", "", "bo,Bo", "cy,Cy"]
    )
    workbook["Intake"].merge_cells("C2:C4")

    roster = parse_workbook(workbook)

    assert [account.class_names for account in roster.accounts] == [("Evening",), ("Evening",), ()]
    assert roster.problems == []


def test_header_in_two_merged_rows_is_read():
    workbook = build_workbook(Intake=["Username,Name,IELTS", ",,Target,Test date", "ann,Ann,7"])
    for cell_range in ("A1:A2", "B1:B2", "C1:D1"):
        workbook["Intake"].merge_cells(cell_range)

    assert parse_workbook(workbook).accounts[0].target_band == 7.0


def test_student_number_that_the_spreadsheet_has_rounded_is_an_error():
    workbook = build_workbook(Intake=["username,name", ",Ann"])
    workbook["Intake"]["A2"] = 2.02701010001234e17

    assert list_problem_cells(parse_workbook(workbook)) == [(2, "Username (A)")]


def test_full_width_semicolon_separates_classes():
    roster = parse_csv("username,name,class\nann,Ann,Evening；Morning")

    assert roster.accounts[0].class_names == ("Evening", "Morning")


def test_email_address_with_an_accent_is_an_error():
    roster = parse_csv("username,name,email\nthao,Thảo,thảo@harbour.example")

    assert list_problem_cells(roster) == [(2, "Email (C)")]


def test_visible_sheets_with_a_header_are_combined():
    workbook = build_workbook(
        Help=["Fill in both sheets"],
        Staff=[HEADER, MENTOR_ROW],
        Old=[HEADER, "left,Has Left"],
        Students=[HEADER, STUDENT_ROW],
    )
    workbook["Old"].sheet_state = "hidden"

    roster = parse_workbook(workbook)

    assert roster == parse_csv(CLEAN_CSV)
    assert roster.notes == [
        "Skipped the sheet “Help”, which has no Username header.",
        "Skipped the hidden sheet “Old”.",
    ]


def test_duplicate_on_another_sheet_names_both_sheets():
    roster = parse_workbook(build_workbook(A=[HEADER, MENTOR_ROW], B=[HEADER, MENTOR_ROW]))

    assert [(problem.sheet_name, problem.message) for problem in roster.problems] == [
        ("B", "Duplicate username: “emma” is also in row 2 of “A”.")
    ]


def test_every_error_of_a_row_is_listed():
    roster = parse_csv(f"Intake\n\n{HEADER}\n,#N/A,parent,,,9.5,03/04/2027")

    assert list_problem_cells(roster) == [
        (4, "Username (A)"),
        (4, "Name (B)"),
        (4, "Role (C)"),
        (4, "Target band (F)"),
        (4, "Test date (G)"),
    ]


def test_name_without_a_username_is_an_error():
    assert list_problem_cells(parse_csv("name,username\nAnn Lee,")) == [(2, "Username (B)")]


@pytest.mark.parametrize("row", ["thao,Tr?n Th?o", "Total,25"])
def test_damaged_name_or_total_is_an_error(row):
    assert list_problem_cells(parse_csv(f"username,name\n{row}")) == [(2, "Name (B)")]


def test_unquoted_decimal_comma_is_an_error():
    assert list_problem_cells(parse_csv("username,name,target\nann,Ann,6,5")) == [(2, "All")]


def test_5000_rows_are_read():
    assert len(parse_csv(build_roster_csv(5000)).accounts) == 5000


@pytest.mark.parametrize(
    ("expected_message", "filename", "file_bytes"),
    [
        ("not UTF-8.*Save it as “CSV UTF-8”", "a.csv", "username,name\nj,José".encode("cp1252")),
        ("not UTF-8", "a.csv", CLEAN_CSV.encode("utf-16")),
        ("No header row", "a.csv", b""),
        ("No header row", "a.csv", STUDENT_ROW.encode()),
        ("has no accounts", "a.csv", HEADER.encode()),
        ("more than one “Class” column", "a.csv", b"username,name,class,Class\nann,Ann,A,B"),
        ("Row 2 has a misplaced quotation", "a.csv", b'username,name\nann,"Ann\nbo,Bo'),
        ("Save it as .xlsx or .csv", "a.xls", b"x"),
        ("damaged or has a password", "a.xlsx", b"x"),
        ("more than 5,000 rows", "a.csv", build_roster_csv(5001).encode()),
        ("larger than 5 MB", "a.csv", b"x" * (5 * 1024 * 1024 + 1)),
    ],
    ids=lambda value: "bytes" if isinstance(value, bytes) else value,
)
def test_unreadable_file_names_the_cause(expected_message, filename, file_bytes):
    with pytest.raises(RosterFileError, match=expected_message):
        parse_roster(file_bytes, filename)


def test_workbook_that_unpacks_to_over_50_mb_is_refused():
    file = BytesIO()
    with ZipFile(file, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(50 * 1024 * 1024 + 1))

    with pytest.raises(RosterFileError, match="more than 50 MB"):
        parse_roster(file.getvalue(), "roster.xlsx")


@pytest.mark.parametrize("addresses", [["A1048576"], [f"XFD{row}" for row in range(1, 100)]])
def test_huge_sparse_sheet_is_refused(addresses):
    workbook = build_workbook(Intake=CLEAN_CSV.splitlines())
    for address in addresses:
        workbook["Intake"][address] = "x"

    with pytest.raises(RosterFileError, match="too many rows or columns"):
        parse_workbook(workbook)
