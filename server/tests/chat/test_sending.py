from datetime import UTC, datetime, timedelta
from unittest.mock import Mock

import pytest
import time_machine

from bandstep.chat import messages
from dev.factories.assessments import answer_assessment, complete_assessment
from dev.factories.chat import get_channel
from dev.factories.schools import create_student
from tests.support.chat import get_refusal, list_texts, send_message
from tests.support.clients import connect_socket
from tests.support.queries import count_queries

NOON = datetime(2025, 3, 10, 12, tzinfo=UTC)


def test_message_reaches_the_partner(student, channel, student_socket, mentor_socket):
    with time_machine.travel(NOON, tick=False):
        send_message(student_socket, channel, "Xin chào <b>", clientId="first")

    assert mentor_socket.get_payloads("message:new") == [
        {
            "channelId": str(channel.id),
            "sequence": 1,
            "senderId": str(student.id),
            "senderName": "Linh Tran",
            "clientId": "first",
            "text": "Xin chào <b>",
            "quotedText": None,
            "report": None,
            "createdAt": "2025-03-10T12:00:00+00:00",
        }
    ]


def test_message_reaches_the_senders_other_device(student, channel, student_socket):
    other_socket = connect_socket(student)

    send_message(student_socket, channel, "Hello")

    assert [event["text"] for event in other_socket.get_payloads("message:new")] == ["Hello"]


def test_each_channel_counts_its_own_sequence(school, mentor, channel, mentor_socket):
    other_channel = get_channel(create_student(school, "Yui Sato", mentor=mentor))

    replies = [send_message(mentor_socket, target) for target in (channel, other_channel, channel)]

    assert [reply["message"]["sequence"] for reply in replies] == [1, 1, 2]


def test_resend_returns_the_first_message_and_emits_nothing(channel, student_socket, mentor_socket):
    first_reply = send_message(student_socket, channel, clientId="same")

    second_reply = send_message(student_socket, channel, clientId="same")

    assert second_reply == first_reply
    assert len(mentor_socket.get_payloads("message:new")) == 1


def test_members_may_use_the_same_client_id(channel, student_socket, mentor_socket, mentor_client):
    send_message(student_socket, channel, "Question", clientId="same")
    send_message(mentor_socket, channel, "Answer", clientId="same")

    assert list_texts(mentor_client, channel) == ["Answer", "Question"]


def test_text_of_4000_characters_is_accepted(channel, student_socket):
    assert send_message(student_socket, channel, "😀" * 4000)["status"] == 200


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        pytest.param("text", "x" * 4001, id="long-text"),
        ("text", " \n"),
        ("text", "a\x00b"),
        ("text", 5),
        pytest.param("quotedText", "x" * 1001, id="long-quote"),
        ("clientId", ""),
        ("channelId", "not-a-uuid"),
        ("assessmentId", []),
    ],
)
def test_invalid_field_is_refused_by_name(channel, student_socket, field_name, value):
    reply = send_message(student_socket, channel, **{field_name: value})

    assert get_refusal(reply) == (422, "validation_failed")
    assert list(reply["error"]["fieldErrors"]) == [field_name]


@pytest.mark.parametrize("event_name", ["message:send", "typing", "read"])
@pytest.mark.parametrize("arguments", [(), ("text",), ([],), ({}, {})])
def test_malformed_payload_is_refused(student_socket, event_name, arguments):
    reply = student_socket.emit(event_name, *arguments, callback=True)

    assert get_refusal(reply) == (422, "validation_failed")


def test_only_new_messages_past_120_in_a_minute_are_refused(channel, student_socket, mentor_socket):
    with time_machine.travel(NOON, tick=False) as clock:
        replies = [send_message(student_socket, channel, clientId=str(n)) for n in range(121)]
        resend_reply = send_message(student_socket, channel, clientId="0")
        partner_reply = send_message(mentor_socket, channel)
        clock.shift(timedelta(minutes=1))
        later_reply = send_message(student_socket, channel)

    assert [reply["status"] for reply in replies] == [200] * 120 + [429]
    assert [reply["status"] for reply in (resend_reply, partner_reply, later_reply)] == [200] * 3


def test_quoted_question_is_delivered(channel, student_socket, mentor_socket):
    send_message(student_socket, channel, "Why?", quotedText="Bees sleep in winter.")

    assert mentor_socket.get_payloads("message:new")[0]["quotedText"] == "Bees sleep in winter."


def test_report_link_has_kind_date_and_band(student, channel, mentor_socket):
    with time_machine.travel(NOON, tick=False):
        report = complete_assessment(student, abilities=6.0)

    reply = send_message(mentor_socket, channel, "", assessmentId=str(report.id))

    assert reply["message"]["report"] == {
        "assessmentId": str(report.id),
        "kind": "diagnostic",
        "submittedAt": "2025-03-10T12:00:00+00:00",
        "overallBand": 6.0,
        "targetBand": 7.0,
    }


def test_mentor_cannot_link_another_mentees_report(school, mentor, channel, mentor_socket):
    report = complete_assessment(create_student(school, "Yui Sato", mentor=mentor))

    reply = send_message(mentor_socket, channel, assessmentId=str(report.id))

    assert get_refusal(reply) == (404, "not_found")


def test_unfinished_assessment_cannot_be_linked(student, channel, student_socket):
    assessment = answer_assessment(student, skills=[])

    reply = send_message(student_socket, channel, assessmentId=str(assessment.id))

    assert get_refusal(reply) == (404, "not_found")


def test_exception_stores_nothing_and_logs_no_text(
    channel, student_socket, student_client, monkeypatch, caplog
):
    text = "My private question"
    monkeypatch.setattr(messages, "emit_new_message", Mock(side_effect=ValueError(text)))

    reply = send_message(student_socket, channel, text)

    assert get_refusal(reply) == (500, "server_error")
    assert list_texts(student_client, channel) == []
    assert "send_message raised ValueError" in caplog.text
    assert text not in caplog.text


def test_send_runs_three_queries(channel, student_socket):
    assert count_queries(lambda: send_message(student_socket, channel)) == 3
