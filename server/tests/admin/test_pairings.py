import pytest

from dev.factories.attempts import submit_essay
from dev.factories.schools import create_class, create_mentor, create_student
from tests.admin.browser import read_text
from tests.support.clients import create_client


@pytest.fixture
def successor(school):
    return create_mentor(school, "Daniel Reid")


def test_only_ticked_students_are_paired(console, school, mentor, student, successor):
    ticked_student = create_student(school, "Yui Sato")

    console.submit("/admin/pairings", user_id=ticked_student.id, mentor_id=successor.id)

    assert (student.mentor_id, ticked_student.mentor_id) == (mentor.id, successor.id)


def test_all_pages_selects_every_student_that_matches_the_filter(
    console, school, student, successor
):
    members = [create_student(school, f"Student {number}") for number in range(30)]
    school_class = create_class(school, [*members, successor])

    response = console.submit(
        f"/admin/pairings?class={school_class.id}", all_pages="30", mentor_id=successor.id
    )

    assert "Paired 30 students with Daniel Reid." in read_text(response)
    assert {member.mentor_id for member in members} == {successor.id}


def test_disabled_mentor_cannot_be_chosen(console, school, mentor, student):
    disabled_mentor = create_mentor(school, "Daniel Reid", is_disabled=True)

    response = console.submit("/admin/pairings", user_id=student.id, mentor_id=disabled_mentor.id)

    assert "Choose a mentor from the list." in read_text(response)
    assert student.mentor_id == mentor.id


def test_unpairing_leaves_a_student_with_no_mentor(console, student):
    console.submit("/admin/pairings/remove", user_id=student.id)

    assert "Linh Tran" in console.read_page("/admin/pairings?mentor=none")


def test_handover_moves_waiting_reviews(console, mentor, student, successor, mentor_client):
    submit_essay(student)

    console.submit(f"/admin/pairings/mentors/{mentor.id}/handover", mentor_id=successor.id)

    assert mentor_client.get("/review-queue").json["waitingCount"] == 0
    assert create_client(successor).get("/review-queue").json["waitingCount"] == 1
