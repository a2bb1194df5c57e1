from datetime import date
from io import BytesIO

import pytest
from openpyxl import load_workbook
from sqlalchemy import select

from bandstep.admin.roster.models import RosterUpload
from bandstep.extensions import db
from dev.factories.rosters import import_roster
from dev.factories.schools import PASSWORD, create_class, create_mentor, create_student
from tests.admin.browser import open_console, read_text, sign_in_to_app

ROSTER = "username,name,role,class,mentor\n00042,Yui Sato,,Morning,dan\ndan,Daniel Reid,mentor,,"


def confirm_preview(console, preview_page, preview_number=1):
    progress_page = console.submit(
        f"{preview_page.request.path}/confirm", preview_number=preview_number
    )
    return console.wait_for_worker(progress_page)


def read_preview(console, csv_text):
    return read_text(console.upload_roster(csv_text.encode()))


def test_import_creates_accounts_classes_and_pairings(console):
    confirm_preview(console, console.upload_roster(ROSTER.encode()))

    assert "Yui Sato 00042 Student Daniel Reid Morning 6.5" in console.read_page("/admin/accounts")


def test_slips_wait_for_an_administrator_who_has_left(console, administrator, school):
    batch_page = confirm_preview(console, console.upload_roster(ROSTER.encode()))
    console.submit("/admin/sign-out")
    later_console = open_console(administrator)

    assert "2 slips to print" in later_console.read_page("/admin/batches")
    assert sign_in_to_app(school, "00042", later_console.open_slips(batch_page)["00042"]) == 200


def test_preview_counts_each_kind_of_row_and_saves_nothing(console, student):
    text = read_preview(
        console, "username,name,target\nyui,Yui Sato,\nlinh.tran,,8\nemma.walsh,Emma Walsh,"
    )

    assert "New · 1 Changed · 1 Left alone · 1" in text
    assert "Yui Sato" not in console.read_page("/admin/accounts")


def test_preview_shows_old_and_new_values(console, student):
    assert "Target band: 7.0 → 8.0" in read_preview(console, "username,target\nlinh.tran,8")


def test_every_error_is_listed_and_nothing_is_imported(console):
    preview_page = console.upload_roster(
        b"username,name,mentor,target,test date\n"
        b"ana,Ana,,,\nbo,Bo,,6.3,\nBO,Bo,,,\ncy,Cy,nobody,,\ndi,Di,,,03/04/2027"
    )

    text = read_text(confirm_preview(console, preview_page))

    assert "3 Target band (D) “6.3” is not a half band" in text
    assert "4 Username (A) Duplicate username: “bo” is also in row 3." in text
    assert "5 Mentor (C) Unknown mentor “nobody”." in text
    assert (
        "6 Test date (E) “03/04/2027” is ambiguous: it could be 4 Mar 2027 or 3 Apr 2027." in text
    )
    assert "No accounts yet" in console.read_page("/admin/accounts")


@pytest.mark.parametrize("username", ["", "ana"])
def test_missing_or_repeated_username_does_not_hide_an_unknown_mentor(console, username):
    page = console.upload_roster(f"username,name,mentor\nana,Ana,\n{username},Bo,nobody".encode())

    assert "3 Mentor (C) Unknown mentor “nobody”." in read_text(page)


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        ("yui,,student,", "A new account needs a name."),
        ("yui,Yui,,linh.tran", "Unknown mentor “linh.tran”."),
        ("yui,Yui,,daniel.reid", "The mentor “daniel.reid” is disabled."),
        ("yui,Yui,mentor,emma.walsh", "A mentor cannot have a mentor."),
        ("42,Wei Chen,,", "“42” looks like the account “00042” without its leading zeros."),
    ],
)
def test_row_that_conflicts_with_the_school_is_an_error(
    console, school, student, row, expected_message
):
    create_mentor(school, "Daniel Reid", is_disabled=True)
    create_student(school, "Wei Chen", username="00042")

    assert expected_message in read_preview(console, f"username,name,role,mentor\n{row}")


def test_mentor_name_that_two_mentors_share_is_an_error(console, school, mentor):
    create_mentor(school, "Emma Walsh", username="emma2")

    assert "Several mentors" in read_preview(console, "username,name,mentor\nyui,Yui,Emma Walsh")


def test_second_import_of_a_file_changes_nothing(administrator):
    import_roster(administrator, ROSTER)

    assert (
        import_roster(administrator, ROSTER).outcome
        == "0 accounts created, 0 changed, 2 left alone."
    )


def test_changed_account_keeps_its_password(administrator, school, student):
    import_roster(administrator, "username,name\nLinh.Tran,Linh Phạm")

    assert student.search_name == "linh pham"
    assert sign_in_to_app(school, "linh.tran", PASSWORD) == 200


def test_blank_cells_keep_the_current_values(console, school, mentor):
    student = create_student(
        school, mentor=mentor, email="linh@example.com", test_date=date(2027, 3, 20)
    )
    create_class(school, [student])

    text = read_preview(
        console,
        "username,name,role,class,mentor,target,test date,email\nlinh.tran,,,,,,,\nemma.walsh",
    )

    assert "Your accounts already match this file." in text


def test_class_cell_adds_memberships_and_ignores_case(console, administrator, school, student):
    create_class(school, [student], "Evening")
    create_class(school, [], "Morning")

    import_roster(administrator, "username,class\nlinh.tran,MORNING; Weekend")

    assert "Evening, Morning, Weekend" in console.read_page("/admin/accounts")


def test_making_a_mentor_a_student_warns_and_unpairs(console, student):
    preview_page = console.upload_roster(b"username,role\nemma.walsh,student")

    confirm_preview(console, preview_page)

    assert "leaves 1 student with no mentor" in read_text(preview_page)
    assert student.mentor_id is None


def test_stale_preview_needs_a_new_confirmation(console, school):
    preview_page = console.upload_roster(ROSTER.encode())
    student = create_student(school, "Wei Chen", username="00042")

    text = read_text(confirm_preview(console, preview_page))
    confirm_preview(console, preview_page, preview_number=1)
    assert "Your school’s records changed after the last preview" in text
    assert student.display_name == "Wei Chen"

    confirm_preview(console, preview_page, preview_number=2)
    assert student.display_name == "Yui Sato"


def test_unreadable_file_shows_its_cause(console):
    assert "The file is not UTF-8 text" in read_text(console.upload_roster(ROSTER.encode("utf-16")))


@pytest.mark.parametrize("action", ["confirm", "discard"])
def test_file_is_deleted_when_its_import_ends(console, action):
    preview_page = console.upload_roster(ROSTER.encode())

    console.wait_for_worker(
        console.submit(f"{preview_page.request.path}/{action}", preview_number=1)
    )

    assert db.session.scalars(select(RosterUpload)).all() == []


def test_filled_template_is_read(console):
    workbook = load_workbook(BytesIO(console.get("/admin/roster/template").data))
    workbook.active.append(
        ["007", "Yui", "student", "Evening", None, 7, date(2027, 3, 4), "yui@example.com"]
    )
    file = BytesIO()
    workbook.save(file)

    text = read_text(console.upload_roster(file.getvalue(), "roster.xlsx"))

    assert "2 Yui 007 Student Evening – 7.0 4 Mar 2027 yui@example.com" in text


def test_importing_the_progress_export_changes_nothing(console, school, student):
    create_class(school, [student], "Evening")
    create_class(school, [student], "Morning")

    page = console.upload_roster(console.get("/admin/progress-export").data, "progress.xlsx")

    assert "There is nothing to import." in read_text(page)
