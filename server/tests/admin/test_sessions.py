from datetime import timedelta

import pytest
import time_machine

from dev.factories.schools import PASSWORD
from tests.admin.browser import open_console, read_text, sign_in_to_app

NEW_PASSWORD = "a much longer password"


def change_password(console, **overrides):
    fields = {
        "current_password": PASSWORD,
        "new_password": NEW_PASSWORD,
        "repeated_password": NEW_PASSWORD,
    }
    return console.submit("/admin/password", **fields | overrides)


def test_sign_in_ignores_case_and_outer_spaces(browser, administrator, school):
    browser.sign_in(administrator, school_code=f" {school.code.lower()} ", username=" ADMIN")

    assert browser.is_signed_in()


def test_wrong_password_keeps_the_username_and_not_the_password(browser, administrator):
    response = browser.sign_in(administrator, password="not the password")

    assert "The school code, username or password is wrong." in response.text
    assert 'value="admin"' in response.text
    assert "not the password" not in response.text


@pytest.mark.parametrize("password", ["", "a\0b", "x" * 5000], ids=["empty", "nul", "long"])
def test_unusable_password_is_a_field_error(browser, administrator, password):
    assert browser.sign_in(administrator, password=password).status_code == 422


def test_mentor_cannot_sign_in_to_the_console(browser, mentor):
    browser.sign_in(mentor)

    assert not browser.is_signed_in()


def test_administrator_cannot_sign_in_to_the_app(administrator, school):
    assert sign_in_to_app(school, "admin", PASSWORD) == 401


@pytest.mark.parametrize("username", ["admin", "ad\u200bmin"])
def test_eleventh_attempt_gets_the_throttling_page(browser, administrator, username):
    for _ in range(10):
        browser.sign_in(administrator, password="wrong")

    response = browser.sign_in(administrator, username=username)

    assert response.status_code == 429
    assert "<h1>Too many attempts</h1>" in response.text


def test_cookie_is_secure_and_limited_to_the_console(console):
    cookie = console.get_cookie("bandstep_console", path="/admin")

    assert (cookie.secure, cookie.http_only, cookie.same_site) == (True, True, "Lax")


def test_sign_out_revokes_a_copy_of_the_cookie(console, browser):
    cookie = console.get_cookie("bandstep_console", path="/admin")
    browser.set_cookie(cookie.key, cookie.value, path="/admin")
    assert browser.is_signed_in()

    console.submit("/admin/sign-out")

    assert not browser.is_signed_in()


def test_session_ends_after_twelve_hours(console):
    with time_machine.travel(timedelta(hours=12, minutes=1)):
        assert not console.is_signed_in()


def test_password_change_ends_only_the_other_sessions(console, administrator):
    other_console = open_console(administrator)

    change_password(console)

    assert (console.is_signed_in(), other_console.is_signed_in()) == (True, False)


def test_changed_password_signs_in(console, browser, administrator):
    change_password(console)

    browser.sign_in(administrator, password=NEW_PASSWORD)

    assert browser.is_signed_in()


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"current_password": "wrong"}, "This is not your current password."),
        ({"new_password": "short"}, "Use 12 to 120 characters."),
        ({"repeated_password": "another password"}, "The two passwords are different."),
    ],
)
def test_password_change_names_its_error(console, fields, expected_message):
    assert expected_message in read_text(change_password(console, **fields))
