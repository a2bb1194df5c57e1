from unittest.mock import Mock

import pytest
from sqlalchemy import exc

from bandstep.auth import sockets
from bandstep.auth.service import revoke_user_sessions
from bandstep.extensions import db
from dev.factories.chat import send_text
from dev.factories.schools import create_mentor, create_school, create_student
from tests.support.chat import get_refusal, list_texts, send_message, send_read_mark, send_typing
from tests.support.clients import connect_socket, create_client

each_event = pytest.mark.parametrize("send_event", [send_message, send_typing, send_read_mark])


@pytest.fixture(params=["classmate", "unpaired_mentor", "other_schools_mentor"])
def non_member(request, school, mentor):
    if request.param == "classmate":
        return create_student(school, "Yui Sato", mentor=mentor)
    return create_mentor(school if request.param == "unpaired_mentor" else create_school(), "Dan")


@pytest.fixture
def new_mentor(school, student, mentor, channel, student_socket, mentor_socket):
    """Re-pair the student, after the former mentor has sent a message on an open socket."""
    send_text(mentor, channel, "Goodbye")
    mentor_socket.get_received()
    student.mentor = create_mentor(school, "Daniel Reid")
    db.session.commit()
    return student.mentor


def disable_user(user):
    user.is_disabled = True


@each_event
def test_non_members_event_is_refused(send_event, non_member, channel, student_socket):
    reply = send_event(connect_socket(non_member), channel)

    assert get_refusal(reply) == (404, "not_found")
    assert student_socket.get_received() == []


def test_non_member_cannot_read_the_thread(non_member, channel):
    response = create_client(non_member).get(f"/chat/channels/{channel.id}/messages")

    assert response.status_code == 404


def test_non_member_receives_no_message(non_member, channel, mentor_socket):
    socket = connect_socket(non_member)

    send_message(mentor_socket, channel)

    assert socket.get_received() == []


@each_event
@pytest.mark.parametrize(
    ("end_access", "refusal"),
    [(revoke_user_sessions, (401, "session_expired")), (disable_user, (403, "account_disabled"))],
)
def test_open_socket_is_unusable_after_access_ends(
    send_event, end_access, refusal, student, channel, mentor_socket
):
    send_text(student, channel, "Hello")
    student_socket = connect_socket(student)
    end_access(student)
    db.session.commit()

    assert send_event(mentor_socket, channel)["status"] == 200
    assert get_refusal(send_event(student_socket, channel)) == refusal
    assert student_socket.get_received() == []


def test_handshake_is_refused_while_the_database_is_unavailable(student, monkeypatch):
    monkeypatch.setattr(sockets, "get_active_session", Mock(side_effect=exc.TimeoutError))

    assert not connect_socket(student).is_connected()


def test_student_keeps_the_old_thread_read_only(new_mentor, channel, student_client):
    channels = student_client.get("/chat/channels").json

    assert [(item["partner"]["displayName"], item["isReadOnly"]) for item in channels] == [
        ("Daniel Reid", False),
        ("Emma Walsh", True),
    ]
    assert list_texts(student_client, channel) == ["Goodbye"]


@pytest.mark.parametrize("send_event", [send_message, send_typing])
def test_student_cannot_write_to_the_old_thread(send_event, new_mentor, channel, student_socket):
    assert get_refusal(send_event(student_socket, channel)) == (409, "channel_read_only")


def test_former_mentor_does_not_receive_a_read_mark(
    new_mentor, channel, student_socket, mentor_socket
):
    send_read_mark(student_socket, channel)

    assert len(student_socket.get_payloads("read")) == 1
    assert mentor_socket.get_received() == []


@each_event
def test_former_mentors_event_is_refused(send_event, new_mentor, channel, mentor_socket):
    assert get_refusal(send_event(mentor_socket, channel)) == (404, "not_found")


def test_neither_mentor_can_read_the_old_thread(new_mentor, channel, mentor_client):
    url = f"/chat/channels/{channel.id}/messages"

    assert mentor_client.get("/chat/channels").json == []
    assert mentor_client.get(url).status_code == 404
    assert create_client(new_mentor).get(url).status_code == 404


def test_resend_after_unpairing_is_still_acknowledged(student, channel, student_socket):
    first_reply = send_message(student_socket, channel, clientId="same")
    student.mentor = None
    db.session.commit()

    assert send_message(student_socket, channel, clientId="same") == first_reply


def test_restored_pairing_continues_the_old_thread(
    new_mentor, student, mentor, channel, mentor_socket
):
    student.mentor = mentor
    db.session.commit()

    assert send_message(mentor_socket, channel)["message"]["sequence"] == 2


def test_former_pairing_without_messages_is_left_out(student, channel, student_client):
    student.mentor = None
    db.session.commit()

    assert student_client.get("/chat/channels").json == []
