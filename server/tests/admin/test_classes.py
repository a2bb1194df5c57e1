import pytest

from dev.factories.schools import create_class, create_student
from tests.admin.browser import read_text


@pytest.fixture
def class_path(school, student):
    return f"/admin/classes/{create_class(school, [student]).id}"


def test_new_class_is_listed(console):
    console.submit("/admin/classes/new", name=" Morning  B ")

    assert "Morning B 0 No course" in console.read_page("/admin/classes")


def test_class_name_is_unique_whatever_its_case(console, class_path):
    response = console.submit("/admin/classes/new", name="EVENING")

    assert "Another class has this name." in read_text(response)


def test_renamed_class_keeps_its_members(console, class_path):
    console.submit(f"{class_path}/edit", name="Night")

    assert "Night 1 No course" in console.read_page("/admin/classes")


def test_ticked_accounts_join_the_class(console, class_path, school):
    new_student = create_student(school, "Yui Sato")

    text = read_text(console.submit(f"{class_path}/members", user_id=new_student.id))

    assert "Yui Sato" in text
    assert "1–2 of 2" in text


def test_ticked_members_leave_the_class(console, class_path, student):
    response = console.submit(f"{class_path}/members/remove", user_id=student.id)

    assert "No members yet" in read_text(response)


def test_empty_selection_is_an_error(console, class_path):
    assert "Tick at least one account first." in read_text(console.submit(f"{class_path}/members"))


def test_deleted_class_leaves_its_accounts(console, class_path):
    response = console.submit(f"{class_path}/delete")

    assert "No classes yet" in read_text(response)
    assert "Linh Tran" in console.read_page("/admin/accounts")
