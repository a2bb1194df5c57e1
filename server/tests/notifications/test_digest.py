from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from bandstep.notifications.jobs import send_due_mail
from dev.factories.assessments import complete_assessment
from dev.factories.chat import get_channel, send_text
from dev.factories.schools import create_mentor, create_student

EIGHT_IN_SEOUL = datetime(2025, 3, 9, 23, tzinfo=UTC)


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(EIGHT_IN_SEOUL, tick=False) as frozen_clock:
        yield frozen_clock


@pytest.fixture
def mentor(school):
    return create_mentor(school, email="emma@harbour.example")


def test_digest_lists_reviews_messages_and_mentees(school, student, mentor, relay):
    complete_assessment(student)
    send_text(student, get_channel(student), "A private question")
    create_student(school, "Mateo García", mentor=mentor)

    send_due_mail()

    (message,) = relay.messages
    assert (message["To"], message["Subject"]) == ("emma@harbour.example", "Your mentees today")
    assert message.get_content().splitlines()[2:-3] == [
        "2 answers are waiting for your review.",
        "",
        "Unread messages:",
        "- Linh Tran: 1",
        "",
        "Needs attention:",
        "- Mateo García: diagnostic not finished",
    ]


@pytest.mark.parametrize(("offset_minutes", "expected_count"), [(-1, 0), (239, 1), (240, 0)])
def test_digest_is_sent_from_eight_until_noon_school_time(
    student, relay, clock, offset_minutes, expected_count
):
    clock.shift(timedelta(minutes=offset_minutes))

    send_due_mail()

    assert len(relay.messages) == expected_count


def test_digest_is_sent_once_per_school_day(student, relay, clock):
    message_counts = []

    for elapsed_hours in (0, 2, 22):
        clock.shift(timedelta(hours=elapsed_hours))
        send_due_mail()
        message_counts.append(len(relay.messages))

    assert message_counts == [1, 1, 2]


def test_day_that_starts_with_nothing_to_say_has_no_digest(student, relay):
    complete_assessment(student, has_productive_answers=False)
    send_due_mail()

    send_text(student, get_channel(student), "Hello")
    send_due_mail()

    assert relay.messages == []
