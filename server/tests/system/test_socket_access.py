"""Sends every socket event as a channel's member, and as each kind of user who must be refused."""

from uuid import uuid4

import pytest

from bandstep.attempts.models import Attempt
from bandstep.extensions import db, socketio
from bandstep.schools.models import Role
from tests.support.chat import get_refusal
from tests.support.clients import connect_socket, open_socket
from tests.support.feedback import send_review

parametrize_outsiders = pytest.mark.parametrize(
    ("fixture_name", "role"),
    [
        ("classmate", Role.STUDENT),
        ("former_mentor", Role.MENTOR),
        ("other_school", Role.STUDENT),
        ("other_school", Role.MENTOR),
    ],
)


def list_events(caller, target):
    """Return the name and payload of each event that names one record of target."""
    channel = {"channelId": str(target.channel_id)}
    report_link = {"channelId": str(caller.channel_id), "assessmentId": str(target.report_id)}
    return [
        ("message:send", channel | {"clientId": str(uuid4()), "text": "Hello"}),
        ("message:send", report_link | {"clientId": str(uuid4()), "text": ""}),
        ("typing", channel),
        ("read", channel | {"upTo": 1}),
    ]


def send_events(socket, caller, target):
    return [socket.emit(*event, callback=True) for event in list_events(caller, target)]


def list_received_names(socket):
    return {event["name"] for event in socket.get_received()}


def test_events_cover_every_handler(owner):
    handler_names = {
        (namespace, name)
        for namespace, handlers in socketio.server.handlers.items()
        for name in handlers
    }

    event_names = {("/", name) for name, _payload in list_events(owner, owner)}

    assert handler_names - event_names == {("/", "connect")}


@pytest.mark.parametrize("role", Role)
def test_member_succeeds_in_every_event(owner, role):
    replies = send_events(connect_socket(owner.get_user(role)), owner, owner)

    assert [reply["status"] for reply in replies] == [200] * 4


@parametrize_outsiders
def test_outsider_is_refused_every_event(request, owner, student, fixture_name, role):
    caller = request.getfixturevalue(fixture_name)
    owner_socket = connect_socket(student)

    replies = send_events(connect_socket(caller.get_user(role)), caller, owner)

    assert [get_refusal(reply) for reply in replies] == [(404, "not_found")] * 4
    assert list_received_names(owner_socket) == set()


@parametrize_outsiders
def test_outsider_receives_no_event(
    request, owner, student, mentor, mentor_client, fixture_name, role
):
    outsider_socket = connect_socket(request.getfixturevalue(fixture_name).get_user(role))
    owner_socket = connect_socket(student)

    send_events(connect_socket(mentor), owner, owner)
    send_review(mentor_client, db.session.get_one(Attempt, owner.essay_id))

    assert list_received_names(owner_socket) == {"message:new", "typing", "read", "attempt:updated"}
    assert list_received_names(outsider_socket) == set()


def test_events_after_a_refused_handshake_reach_no_handler(owner, student):
    owner_socket = connect_socket(student)
    anonymous_socket = open_socket(None)
    assert not anonymous_socket.is_connected()
    # The test client would not send on a refused connection. Another client can.
    anonymous_socket.connected["/"] = True

    replies = send_events(anonymous_socket, owner, owner)

    assert replies == [None] * 4
    assert list_received_names(owner_socket) == set()
