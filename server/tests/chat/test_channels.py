import pytest

from bandstep.extensions import db
from dev.factories.assessments import complete_assessment
from dev.factories.chat import get_channel, send_text
from dev.factories.schools import create_student
from tests.support.chat import get_refusal, list_texts, send_read_mark, send_typing
from tests.support.clients import create_client
from tests.support.concurrency import run_concurrently
from tests.support.queries import count_queries


def list_channels(client):
    return client.get("/chat/channels").json


def send_texts(sender, channel, texts):
    for text in texts:
        send_text(sender, channel, text)


def test_new_pairing_has_an_empty_channel(student, mentor, student_client, mentor_client):
    assert list_channels(student_client) == [
        {
            "id": list_channels(mentor_client)[0]["id"],
            "studentId": str(student.id),
            "mentorId": str(mentor.id),
            "partner": {
                "id": str(mentor.id),
                "displayName": "Emma Walsh",
                "searchName": "emma walsh",
            },
            "isReadOnly": False,
            "lastMessage": None,
            "lastMessageAt": None,
            "unreadCount": 0,
            "readUpTo": 0,
            "partnerReadUpTo": 0,
        }
    ]


def test_concurrent_first_requests_get_the_same_channel(student_client):
    channel_ids = run_concurrently(lambda: list_channels(student_client)[0]["id"])

    assert len(set(channel_ids)) == 1


def test_student_without_a_mentor_has_no_channel(school):
    assert list_channels(create_client(create_student(school))) == []


def test_disabled_mentees_empty_channel_is_left_out(student, mentor_client):
    student.is_disabled = True
    db.session.commit()

    assert list_channels(mentor_client) == []


def test_unread_count_is_the_partners_messages_after_the_read_mark(
    student, mentor, channel, mentor_socket, mentor_client
):
    send_texts(student, channel, "abc")
    send_text(mentor, channel, "Reply")

    send_read_mark(mentor_socket, channel, up_to=1)

    (summary,) = list_channels(mentor_client)
    assert (summary["unreadCount"], summary["lastMessage"]["text"]) == (2, "Reply")


def test_read_mark_reaches_the_partner(
    student, mentor, channel, student_socket, mentor_socket, student_client
):
    send_texts(student, channel, "ab")

    send_read_mark(mentor_socket, channel, up_to=2)

    assert student_socket.get_payloads("read") == [
        {"channelId": str(channel.id), "userId": str(mentor.id), "upTo": 2}
    ]
    assert list_channels(student_client)[0]["partnerReadUpTo"] == 2


def test_read_mark_never_moves_back(student, channel, mentor_socket, mentor_client):
    send_texts(student, channel, "abc")

    send_read_mark(mentor_socket, channel, up_to=3)
    send_read_mark(mentor_socket, channel, up_to=1)

    assert list_channels(mentor_client)[0]["readUpTo"] == 3
    assert [event["upTo"] for event in mentor_socket.get_payloads("read")] == [3]


def test_read_mark_cannot_cover_future_messages(student, channel, mentor_socket, mentor_client):
    send_text(student, channel, "a")
    send_read_mark(mentor_socket, channel, up_to=99)

    send_text(student, channel, "b")

    assert list_channels(mentor_client)[0]["unreadCount"] == 1


@pytest.mark.parametrize("up_to", [-1, 2**31, 1.5, "1", None])
def test_invalid_read_mark_is_refused(channel, student_socket, up_to):
    assert get_refusal(send_read_mark(student_socket, channel, up_to)) == (422, "validation_failed")


def test_typing_reaches_only_the_partner(student, channel, student_socket, mentor_socket):
    send_typing(student_socket, channel)

    assert mentor_socket.get_payloads("typing") == [
        {"channelId": str(channel.id), "userId": str(student.id)}
    ]
    assert student_socket.get_payloads("typing") == []


def test_pages_go_back_by_sequence(student, channel, student_client):
    send_texts(student, channel, "abcde")

    pages = [
        list_texts(student_client, channel, f"?limit=2{before}")
        for before in ("", "&before=4", "&before=2")
    ]

    assert pages == [["e", "d"], ["c", "b"], ["a"]]


def test_query_counts_do_not_depend_on_row_count(school, student, mentor, channel, mentor_client):
    def count_read_queries():
        return (
            count_queries(lambda: list_channels(mentor_client)),
            count_queries(lambda: list_texts(mentor_client, channel)),
        )

    empty_counts = count_read_queries()
    for sender in (student, create_student(school, "Yui Sato", mentor=mentor)):
        send_text(sender, get_channel(sender), "a")
        send_text(sender, get_channel(sender), "b", assessment_id=complete_assessment(sender).id)

    assert count_read_queries() == empty_counts == (3, 3)
