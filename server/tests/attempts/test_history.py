import pytest

from dev.factories.attempts import ESSAY_DRILL_ID, submit_essay, submit_keyed_drill
from dev.factories.schools import create_mentor, create_student
from tests.support.clients import create_client


def list_ids(page):
    return [item["id"] for item in page["items"]]


def test_history_is_paged_newest_first(student, student_client):
    oldest_id, middle_id, newest_id = (str(submit_keyed_drill(student).id) for _ in range(3))

    first_page = student_client.get("/attempts?limit=2").json
    second_page = student_client.get(f"/attempts?cursor={first_page['nextCursor']}").json

    assert (list_ids(first_page), list_ids(second_page)) == ([newest_id, middle_id], [oldest_id])


def test_history_is_filtered_by_drill(student, student_client):
    essay = submit_essay(student)
    submit_keyed_drill(student)

    page = student_client.get(f"/attempts?drillId={ESSAY_DRILL_ID}").json

    assert list_ids(page) == [str(essay.id)]


def test_mentor_reads_a_mentees_attempt(student, mentor_client):
    attempt = submit_essay(student, "I agree.")

    assert mentor_client.get(f"/attempts/{attempt.id}").json["text"] == "I agree."


def test_mentor_must_name_the_student(mentor_client):
    assert list(mentor_client.get("/attempts").json["fieldErrors"]) == ["studentId"]


@pytest.mark.parametrize("create_user", [create_student, create_mentor])
def test_other_user_cannot_read_attempts(school, student, create_user):
    attempt = submit_essay(student)
    other_client = create_client(create_user(school, "Wei Chen"))

    assert other_client.get(f"/attempts/{attempt.id}").status_code == 404
    assert other_client.get(f"/attempts?studentId={student.id}").status_code == 404
