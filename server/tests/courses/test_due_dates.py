"""The school is in Seoul, nine hours ahead of the server's UTC clock."""

import pytest
import time_machine

from tests.support.classroom import put_task, update_record
from tests.support.clients import create_client


@pytest.fixture
def task(mentor, student):
    """A task that is due on 15 March 2027."""
    with time_machine.travel("2027-03-13T00:00:00+00:00"):
        return put_task(create_client(mentor), [student], dueDate="2027-03-15").json


def test_task_is_due_at_2359_in_the_schools_time_zone(task):
    assert task["dueAt"] == "2027-03-15T14:59:00+00:00"


def test_due_time_follows_a_new_time_zone_and_its_daylight_saving(task, school, student_client):
    update_record(school, time_zone="America/Los_Angeles")

    assert student_client.get("/tasks").json[0]["dueAt"] == "2027-03-16T06:59:00+00:00"


@pytest.mark.parametrize(
    ("server_time", "expected_kind"),
    [("2027-03-14T14:59:59+00:00", "diagnostic"), ("2027-03-14T15:00:00+00:00", "task")],
)
def test_task_becomes_the_next_action_at_midnight_in_seoul(
    task, student, server_time, expected_kind
):
    with time_machine.travel(server_time, tick=False):
        assert create_client(student).get("/home").json["nextAction"]["kind"] == expected_kind


@pytest.mark.parametrize(
    ("server_time", "expected_count"),
    [("2027-03-15T14:59:59+00:00", 0), ("2027-03-15T15:00:00+00:00", 1)],
)
def test_task_is_overdue_after_2359_in_seoul(task, mentor, server_time, expected_count):
    with time_machine.travel(server_time, tick=False):
        assert create_client(mentor).get("/mentees").json[0]["overdueTaskCount"] == expected_count


@pytest.mark.parametrize(
    ("server_time", "expected_status"),
    [("2027-03-15T14:59:59+00:00", 200), ("2027-03-15T15:00:00+00:00", 422)],
)
def test_date_that_has_ended_in_seoul_cannot_be_assigned(
    mentor, student, server_time, expected_status
):
    with time_machine.travel(server_time, tick=False):
        response = put_task(create_client(mentor), [student], dueDate="2027-03-15")

    assert response.status_code == expected_status
