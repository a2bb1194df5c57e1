from datetime import datetime, timedelta

import pytest
import time_machine

from bandstep.clock import get_current_time
from dev.factories.schools import create_student
from tests.support.clients import create_client
from tests.support.concurrency import run_concurrently
from tests.support.learning import SOLUTION_KEY_PATTERN, get_error

LISTENING_GROUP_ID = "diagnostic-listening-1"
READING_GROUP_ID = "diagnostic-reading-1"
ESSAY_GROUP_ID = "diagnostic-writing-2"
FIRST_ITEM_ID, SECOND_ITEM_ID = f"{READING_GROUP_ID}.q1", f"{READING_GROUP_ID}.q2"


class DiagnosticClient:
    def __init__(self, client):
        self.client = client
        self.url = f"/assessments/{client.post('/assessments').json['id']}"

    def post_action(self, group_id, action, **body):
        return self.client.post(f"{self.url}/groups/{group_id}/{action}", json=body)

    def save_answer(self, group_id, **body):
        return self.client.patch(f"{self.url}/groups/{group_id}/answer", json=body)

    def get_group(self, group_id):
        sections = self.client.get(self.url).json["sections"]
        groups = (entry for section in sections for entry in section["groups"])
        return next(entry for entry in groups if entry["group"]["id"] == group_id)


@pytest.fixture
def diagnostic(student_client):
    return DiagnosticClient(student_client)


def count_seconds(start, end):
    return (datetime.fromisoformat(end) - datetime.fromisoformat(start)).total_seconds()


def test_first_assessment_is_the_four_section_diagnostic(student_client):
    assessment = student_client.post("/assessments").json

    item_counts = {section["skill"]: section["itemCount"] for section in assessment["sections"]}
    assert (assessment["kind"], assessment["status"]) == ("diagnostic", "in_progress")
    assert item_counts == {"L": 20, "R": 20, "W": 13, "S": 13}


def test_assessment_reveals_no_solution(student_client):
    response = student_client.post("/assessments")

    assert (response.status_code, SOLUTION_KEY_PATTERN.findall(response.text)) == (200, [])


def test_concurrent_requests_open_one_assessment(student_client):
    responses = run_concurrently(lambda: student_client.post("/assessments"))

    assert len({response.json["id"] for response in responses}) == 1


def test_timer_keeps_running_when_the_group_is_started_again(diagnostic):
    with time_machine.travel(get_current_time(), tick=False) as clock:
        diagnostic.post_action(READING_GROUP_ID, "start")
        clock.shift(timedelta(seconds=120))

        timer = diagnostic.post_action(READING_GROUP_ID, "start").json

    assert count_seconds(timer["serverTime"], timer["deadlineAt"]) == 600


def test_group_is_finished_at_its_deadline_but_still_takes_answers(diagnostic):
    diagnostic.post_action(READING_GROUP_ID, "start")

    with time_machine.travel(get_current_time() + timedelta(seconds=720)):
        diagnostic.save_answer(READING_GROUP_ID, answers={FIRST_ITEM_ID: ["A"]})
        group = diagnostic.get_group(READING_GROUP_ID)

    assert (group["status"], group["run"]["answers"]) == ("finished", {FIRST_ITEM_ID: ["A"]})


@pytest.mark.parametrize(
    ("totals", "expected_seconds"), [([40, 40], 40), ([40, 55, 40], 55), ([7200], 1800)]
)
def test_interruptions_extend_the_deadline_by_their_bounded_total(
    diagnostic, totals, expected_seconds
):
    first_deadline = diagnostic.post_action(LISTENING_GROUP_ID, "start").json["deadlineAt"]

    for total in totals:
        timer = diagnostic.post_action(LISTENING_GROUP_ID, "extend", interruptionSeconds=total).json

    assert count_seconds(first_deadline, timer["deadlineAt"]) == expected_seconds


def test_group_without_audio_cannot_be_extended(diagnostic):
    response = diagnostic.post_action(READING_GROUP_ID, "extend", interruptionSeconds=40)

    assert get_error(response) == (409, "group_has_no_audio")


def test_saving_one_item_keeps_the_others(diagnostic):
    diagnostic.save_answer(READING_GROUP_ID, answers={FIRST_ITEM_ID: ["A"], SECOND_ITEM_ID: ["B"]})

    diagnostic.save_answer(READING_GROUP_ID, answers={SECOND_ITEM_ID: ["C"]})

    saved_answers = diagnostic.get_group(READING_GROUP_ID)["run"]["answers"]
    assert saved_answers == {FIRST_ITEM_ID: ["A"], SECOND_ITEM_ID: ["C"]}


def test_refused_essay_keeps_the_saved_draft(diagnostic):
    diagnostic.save_answer(ESSAY_GROUP_ID, text="My draft")

    response = diagnostic.save_answer(ESSAY_GROUP_ID, text="word " * 2001)

    assert get_error(response) == (422, "essay_too_long")
    assert diagnostic.get_group(ESSAY_GROUP_ID)["run"]["text"] == "My draft"


def test_finishing_twice_keeps_the_first_time(diagnostic):
    first_timer = diagnostic.post_action(READING_GROUP_ID, "finish").json

    diagnostic.post_action(READING_GROUP_ID, "finish")

    group = diagnostic.get_group(READING_GROUP_ID)
    assert (group["status"], group["run"]["finishedAt"]) == ("finished", first_timer["finishedAt"])


def test_sections_can_be_taken_in_any_order(student_client, diagnostic):
    diagnostic.save_answer(ESSAY_GROUP_ID, text="My draft")

    sections = student_client.post("/assessments").json["sections"]

    assert [(section["status"], section["answeredCount"]) for section in sections] == [
        ("not_started", 0),
        ("not_started", 0),
        ("in_progress", 1),
        ("not_started", 0),
    ]


def test_group_of_another_form_gives_404(diagnostic):
    assert diagnostic.post_action("remeasure-1-reading-1", "start").status_code == 404


def test_other_student_cannot_read_or_change_an_assessment(school, diagnostic):
    other_client = create_client(create_student(school, "Wei Chen"))

    assert other_client.get(diagnostic.url).status_code == 404
    assert other_client.post(f"{diagnostic.url}/groups/{READING_GROUP_ID}/start").status_code == 404
