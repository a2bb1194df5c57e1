from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller
from flask_mail import Mail

from dev.factories.schools import create_student
from dev.processes import LOOPBACK_ADDRESS, find_free_port


class RecordingRelay:
    """An aiosmtpd handler. refusals maps a sender's or a recipient's address to an SMTP reply."""

    def __init__(self):
        self.messages = []
        self.refusals = {}
        self.drops_connection_after_data = False

    @property
    def recipients(self):
        return [message["To"] for message in self.messages]

    async def handle_MAIL(self, _server, _session, envelope, address, _options):  # noqa: N802
        envelope.mail_from = address
        return self.refusals.get(address, "250 OK")

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.refusals.get(address, "250 OK")

    async def handle_DATA(self, server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        if self.drops_connection_after_data:
            server.transport.abort()
        return "250 OK"


@pytest.fixture
def configure_mail(app, monkeypatch):
    """Return a function that points the application's mail at a loopback port."""

    def apply_settings(port, **overrides):
        settings = {
            "MAIL_SERVER": LOOPBACK_ADDRESS,
            "MAIL_PORT": port,
            "MAIL_DEFAULT_SENDER": "bandstep@harbour.example",
        }
        for name, value in (settings | overrides).items():
            monkeypatch.setitem(app.config, name, value)
        monkeypatch.setitem(app.extensions, "mail", Mail().init_mail(app.config))

    return apply_settings


@pytest.fixture
def relay(configure_mail):
    handler = RecordingRelay()
    handler.port = find_free_port()
    controller = Controller(
        handler, LOOPBACK_ADDRESS, handler.port, ready_timeout=60, auth_require_tls=False
    )
    controller.start()
    configure_mail(handler.port)
    yield handler
    controller.stop()


@pytest.fixture
def student(school, mentor):
    return create_student(school, mentor=mentor, email="linh@harbour.example")
