import socket

import pytest

from bandstep.extensions import db
from bandstep.notifications.jobs import send_due_mail
from dev.factories.attempts import rate_attempt, submit_essay
from dev.factories.cycles import advance_to_cycle
from dev.factories.schools import create_student
from dev.processes import LOOPBACK_ADDRESS
from tests.support.concurrency import run_concurrently


@pytest.fixture(autouse=True)
def reviewed_essay(student):
    rate_attempt(submit_essay(student), 6.0)


def test_concurrent_runs_send_one_mail(relay):
    run_concurrently(send_due_mail)

    assert relay.recipients == ["linh@harbour.example"]


@pytest.mark.parametrize(
    ("column_name", "value"), [("email", None), ("is_mail_enabled", False), ("is_disabled", True)]
)
def test_user_who_accepts_no_mail_gets_none(student, relay, column_name, value):
    setattr(student, column_name, value)
    db.session.commit()

    send_due_mail()

    assert relay.messages == []


def test_nothing_is_sent_or_claimed_without_a_mail_server(relay, configure_mail):
    configure_mail(relay.port, MAIL_SERVER=None)
    send_due_mail()
    unconfigured_count = len(relay.messages)

    configure_mail(relay.port)
    send_due_mail()

    assert (unconfigured_count, len(relay.messages)) == (0, 1)


@pytest.mark.parametrize(
    "address", ["unknown@harbour.example", "línea@harbour.example", "a@harbour.example\nBcc: b"]
)
def test_bad_address_does_not_block_the_next_mail(school, student, relay, address):
    relay.refusals["unknown@harbour.example"] = "550 No such user"
    student.email = address
    advance_to_cycle(create_student(school, "Yui Sato", email="yui@harbour.example"), day=7)

    send_due_mail()

    assert relay.recipients == ["yui@harbour.example"]


@pytest.mark.parametrize(
    ("address", "reply", "expected_count"),
    [
        ("linh@harbour.example", "451 Try later", 1),
        ("linh@harbour.example", "550 No such user", 0),
        ("bandstep@harbour.example", "530 Sign in first", 1),
    ],
)
def test_refusal_is_retried_unless_the_recipient_is_rejected(relay, address, reply, expected_count):
    relay.refusals[address] = reply
    send_due_mail()

    relay.refusals.clear()
    send_due_mail()

    assert len(relay.messages) == expected_count


def test_unresponsive_relay_times_out_and_the_mail_is_retried(relay, configure_mail, caplog):
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as listener:
        configure_mail(listener.getsockname()[1], MAIL_TIMEOUT_SECONDS=0.1)
        send_due_mail()

    configure_mail(relay.port, MAIL_TIMEOUT_SECONDS=20)
    send_due_mail()

    assert "timed out" in caplog.text
    assert len(relay.messages) == 1


def test_mail_whose_confirmation_is_lost_is_not_sent_again(relay):
    relay.drops_connection_after_data = True

    send_due_mail()
    send_due_mail()

    assert len(relay.messages) == 1


def test_relay_without_the_required_starttls_gets_no_mail(relay, configure_mail, caplog):
    configure_mail(relay.port, MAIL_USE_TLS=True)

    send_due_mail()

    assert relay.messages == []
    assert "Cannot use MAIL_SERVER 127.0.0.1: STARTTLS" in caplog.text


def test_mail_is_retried_after_a_login_that_is_not_ascii(relay, configure_mail, caplog):
    configure_mail(relay.port, MAIL_USERNAME="bandstep", MAIL_PASSWORD="contraseña")
    send_due_mail()

    configure_mail(relay.port, MAIL_USERNAME=None)
    send_due_mail()

    assert "Cannot use MAIL_SERVER 127.0.0.1: 'ascii' codec" in caplog.text
    assert len(relay.messages) == 1
