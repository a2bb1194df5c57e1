import pytest
from sqlalchemy import select

from bandstep.admin.administrators.service import find_administrator
from bandstep.extensions import db
from bandstep.schools.models import School

NEW_PASSWORD = "a much longer password"
CREATE_COMMAND = "school create --name Harbour --username Grace --display-name Grace"


@pytest.fixture
def run_command(app):
    def invoke_command(command, typed_lines=(NEW_PASSWORD, NEW_PASSWORD)):
        return app.test_cli_runner().invoke(args=command, input="\n".join(typed_lines))

    return invoke_command


def test_first_administrator_of_a_new_school_can_sign_in(run_command, browser):
    run_command(f"{CREATE_COMMAND} --code harbour --time-zone Asia/Tokyo")

    browser.sign_in(find_administrator("HARBOUR", "grace"), password=NEW_PASSWORD)

    assert "School code HARBOUR" in browser.read_page("/admin/")


def test_unknown_time_zone_is_refused(run_command):
    result = run_command(f"{CREATE_COMMAND} --code harbour --time-zone Seoul")

    assert "'Seoul' is not an IANA time zone" in result.output


def test_taken_school_code_is_refused(run_command, school):
    result = run_command(f"{CREATE_COMMAND} --code {school.code} --time-zone UTC")

    assert result.output == f"Error: A school with code {school.code} already exists.\n"


def test_short_password_creates_no_school(run_command):
    run_command(f"{CREATE_COMMAND} --code harbour --time-zone UTC", ["short", "short"])

    assert db.session.scalars(select(School)).all() == []


def test_added_administrator_can_sign_in(run_command, school, browser):
    run_command(f"school add-administrator --code {school.code} --username sam --display-name Sam")

    browser.sign_in(find_administrator(school.code, "sam"), password=NEW_PASSWORD)

    assert browser.is_signed_in()


def test_password_reset_ends_the_sessions(run_command, school, administrator, console, browser):
    run_command(f"school reset-password --code {school.code} --username admin")

    browser.sign_in(administrator, password=NEW_PASSWORD)

    assert (console.is_signed_in(), browser.is_signed_in()) == (False, True)


def test_password_reset_clears_the_sign_in_throttle(run_command, school, administrator, browser):
    for _ in range(10):
        browser.sign_in(administrator, password="wrong")

    run_command(f"school reset-password --code {school.code} --username admin")
    browser.sign_in(administrator, password=NEW_PASSWORD)

    assert browser.is_signed_in()
