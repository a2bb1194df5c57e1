import pytest

from dev.factories.attempts import KEYED_DRILL_ID, submit_keyed_drill
from dev.factories.cycles import backdate_practice
from tests.support.learning import build_drill_body, get_error

WRONG_ITEM_ID = f"{KEYED_DRILL_ID}.q8"
CORRECT_LETTER, WRONG_LETTER = "A", "B"


@pytest.fixture(autouse=True)
def drill_attempt(student):
    return submit_keyed_drill(student, correct_count=7)


def answer_item(client, letter, **fields):
    body = build_drill_body(KEYED_DRILL_ID, answers={WRONG_ITEM_ID: [letter]}, **fields)
    return client.post("/scheduled-items/attempts", json=body).json


def count_days_until_due(student, client):
    """Let days pass until an item is due. Return None if none is within ten days."""
    for day_count in range(10):
        if client.get("/scheduled-items").json["dueItemCount"]:
            return day_count
        backdate_practice(student, 1)
    return None


def test_only_the_wrong_item_returns(student, student_client):
    backdate_practice(student, 1)

    (entry,) = student_client.get("/scheduled-items").json["groups"]

    assert [item["id"] for item in entry["group"]["items"]] == [WRONG_ITEM_ID]


def test_item_returns_after_1_3_and_7_days(student, student_client):
    intervals = []
    for _ in range(4):
        intervals.append(count_days_until_due(student, student_client))
        answer_item(student_client, CORRECT_LETTER)

    assert intervals == [1, 3, 7, None]


def test_wrong_answer_restarts_the_schedule(student, student_client):
    intervals = []
    for letter in (CORRECT_LETTER, WRONG_LETTER, CORRECT_LETTER, CORRECT_LETTER):
        intervals.append(count_days_until_due(student, student_client))
        answer_item(student_client, letter)

    assert intervals == [1, 3, 1, 3]


def test_answer_before_the_item_is_due_does_not_advance_it(student, student_client):
    answer_item(student_client, CORRECT_LETTER)

    assert count_days_until_due(student, student_client) == 1


def test_repeated_upload_does_not_advance_the_item_again(student, student_client):
    backdate_practice(student, 1)
    attempt = answer_item(student_client, CORRECT_LETTER)
    backdate_practice(student, 3)

    answer_item(student_client, CORRECT_LETTER, id=attempt["id"])

    assert student_client.get("/home").json["dueItemCount"] == 1


def test_feedback_covers_only_the_answered_items(student_client):
    attempt = answer_item(student_client, CORRECT_LETTER)

    assert (attempt["score"], attempt["maxScore"]) == (1, 1)
    assert [result["itemId"] for result in attempt["itemResults"]] == [WRONG_ITEM_ID]


def test_scheduled_answer_is_not_the_drills_last_result(student_client, drill_attempt):
    answer_item(student_client, CORRECT_LETTER)

    result = student_client.get(f"/drills/{KEYED_DRILL_ID}").json["lastResult"]

    assert result["attemptId"] == str(drill_attempt.id)


def test_upload_without_items_is_refused(student_client):
    body = build_drill_body(KEYED_DRILL_ID)

    response = student_client.post("/scheduled-items/attempts", json=body)

    assert get_error(response) == (422, "answer_mismatch")
