import pytest

from bandstep.auth.service import revoke_user_sessions
from bandstep.auth.sockets import emit_to_users
from bandstep.extensions import db
from tests.support.clients import connect_socket, open_socket


def emit_sample_event(user):
    emit_to_users([user.id], "sample", {"value": 1})


@pytest.mark.parametrize("handshake", [None, {}, {"token": "invalid"}, {"token": 5}, "text"])
def test_handshake_without_a_valid_token_is_refused(app, handshake):
    assert not open_socket(handshake).is_connected()


def test_event_reaches_its_user_after_the_commit(student):
    socket = connect_socket(student)

    emit_sample_event(student)
    db.session.commit()

    assert socket.get_payloads("sample") == [{"value": 1}]


def test_rollback_discards_the_event(student):
    socket = connect_socket(student)

    emit_sample_event(student)
    db.session.rollback()
    db.session.commit()

    assert socket.get_payloads("sample") == []


def test_event_for_a_user_with_no_session_reaches_nobody(student, mentor):
    mentor_socket = connect_socket(mentor)

    emit_sample_event(student)
    db.session.commit()

    assert mentor_socket.get_payloads("sample") == []


def test_signed_out_socket_receives_nothing(student):
    socket = connect_socket(student)

    revoke_user_sessions(student)
    emit_sample_event(student)
    db.session.commit()

    assert socket.get_payloads("sample") == []


def test_disabled_users_socket_receives_nothing(student):
    socket = connect_socket(student)

    student.is_disabled = True
    emit_sample_event(student)
    db.session.commit()

    assert socket.get_payloads("sample") == []
