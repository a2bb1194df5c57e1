from datetime import date

import pytest

from dev.factories.schools import PASSWORD, create_class, create_mentor, create_student
from tests.admin.browser import read_text, sign_in_to_app

NEW_STUDENT = {"display_name": "Yui Sato", "username": "Yui", "role": "student", "target_band": 7.5}


def edit_account(console, user, **changes):
    fields = {
        "display_name": user.display_name,
        "username": user.username,
        "role": user.role.value,
        "target_band": user.target_band,
        "mentor_id": user.mentor_id or "",
    }
    return console.submit(f"/admin/accounts/{user.id}", **fields | changes)


@pytest.mark.parametrize(
    ("display_name", "query"),
    [
        ("Nguyễn Thị Mẫu", "nguyen"),
        ("Nguyễn Thị Mẫu", "MAU nguyễn"),
        ("Đặng Minh", "dang"),
        ("김예시", "예시"),
        ("Yui Sato", "0123"),
    ],
)
def test_search_ignores_accents_case_and_word_order(console, school, student, display_name, query):
    create_student(school, display_name, username="00123")

    text = console.read_page(f"/admin/accounts?q={query}")

    assert display_name in text
    assert "1–1 of 1" in text


def test_search_treats_a_wildcard_as_text(console, student):
    assert "Nobody matches" in console.read_page("/admin/accounts?q=%25")


def test_page_links_keep_the_search(console, school):
    for number in range(26):
        create_student(school, f"Student {number}")

    assert 'href="?q=student&amp;page=2"' in console.get("/admin/accounts?q=student").text
    assert "26–26 of 26" in console.read_page("/admin/accounts?q=student&page=2")


def test_new_account_signs_in_with_its_slip(console, school):
    passwords = console.open_slips(console.submit("/admin/accounts/new", **NEW_STUDENT))

    assert sign_in_to_app(school, "yui", passwords["yui"]) == 200


def test_new_account_gets_its_class_and_mentor(console, school, mentor):
    school_class = create_class(school, [])

    console.submit(
        "/admin/accounts/new", **NEW_STUDENT, class_id=school_class.id, mentor_id=mentor.id
    )

    assert "Yui Sato yui Student Emma Walsh Evening 7.5" in console.read_page("/admin/accounts")


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"username": "LINH.TRAN"}, "Another account has this username."),
        ({"username": "yui sato"}, "“yui sato” cannot be a username."),
        ({"username": " "}, "Fill in this field."),
        ({"email": "yui@"}, "“yui@” is not an email address."),
        ({"test_date": "2027-02-30"}, "“2027-02-30” is not a date."),
    ],
)
def test_invalid_field_is_named_and_the_input_is_kept(console, student, fields, expected_message):
    response = console.submit("/admin/accounts/new", **NEW_STUDENT | fields)

    assert response.status_code == 422
    assert expected_message in read_text(response)
    assert 'value="Yui Sato"' in response.text


def test_edit_saves_the_target_and_test_date(console, student):
    edit_account(console, student, target_band=8.0, test_date="2027-03-20")

    assert (student.target_band, student.test_date) == (8.0, date(2027, 3, 20))


def test_blank_email_field_clears_the_address(console, school):
    student = create_student(school, email="linh@example.com")

    edit_account(console, student, email="")

    assert student.email is None


def test_edit_is_logged_with_the_changed_fields(console, student):
    edit_account(console, student, display_name="Linh Pham", target_band=8.0)

    text = console.read_page("/admin/audit")

    assert "Grace Okafor Changed an account’s name, target band Linh Pham" in text


def test_mentor_who_becomes_a_student_loses_their_students(console, mentor, student):
    response = edit_account(console, mentor, role="student")

    assert student.mentor_id is None
    assert "This left 1 student with no mentor." in read_text(response)


def test_student_who_becomes_a_mentor_loses_their_mentor(console, student):
    edit_account(console, student, role="mentor")

    assert (student.role, student.mentor_id) == ("mentor", None)


def test_account_cannot_be_its_own_mentor(console, mentor):
    assert edit_account(console, mentor, role="student", mentor_id=mentor.id).status_code == 422


def test_disabled_account_is_told_why_it_is_signed_out(console, student, student_client):
    console.submit(f"/admin/accounts/{student.id}/disable")

    assert student_client.get("/me").json["code"] == "account_disabled"


def test_disabling_a_mentor_unpairs_only_their_students(console, school, mentor, student):
    other_mentor = create_mentor(school, "Daniel Reid")
    other_student = create_student(school, "Yui Sato", mentor=other_mentor)

    console.submit("/admin/accounts/disable", user_id=mentor.id)

    assert (student.mentor_id, other_student.mentor_id) == (None, other_mentor.id)


def test_enabling_does_not_resume_old_sessions(console, school, student, student_client):
    console.submit(f"/admin/accounts/{student.id}/disable")
    console.submit(f"/admin/accounts/{student.id}/enable")

    assert student_client.get("/me").status_code == 401
    assert sign_in_to_app(school, "linh.tran", PASSWORD) == 200
