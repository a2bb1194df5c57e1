"""HTTP and socket test clients.

Flask would reuse the test's application context, and so its database session. These clients run
each request in an empty context, so a route sees only committed rows and must commit its own.
"""

from contextvars import Context

from flask import current_app
from flask.testing import FlaskClient
from flask_socketio import SocketIOTestClient

from bandstep.auth.service import start_session
from bandstep.extensions import db, socketio


class IsolatedClient(FlaskClient):
    def open(self, *args, **kwargs):
        return Context().run(super().open, *args, **kwargs)


class IsolatedSocketClient(SocketIOTestClient):
    def connect(self, *args, **kwargs):
        return Context().run(super().connect, *args, **kwargs)

    def emit(self, *args, **kwargs):
        return Context().run(super().emit, *args, **kwargs)

    def get_payloads(self, event_name):
        """Return the payloads of event_name, and discard every event received so far."""
        return [event["args"][0] for event in self.get_received() if event["name"] == event_name]


def issue_tokens(user):
    tokens = start_session(user)
    db.session.commit()
    return tokens


def build_bearer_header(token):
    return {"Authorization": f"Bearer {token}"}


def create_client(user):
    """Return an HTTP client that is signed in as user. After moving the clock, create a new one."""
    client = IsolatedClient(current_app._get_current_object())
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {issue_tokens(user).access_token}"
    return client


def open_socket(handshake):
    return IsolatedSocketClient(current_app._get_current_object(), socketio, auth=handshake)


def connect_socket(user):
    """Return a socket that is signed in as user."""
    return open_socket({"token": issue_tokens(user).access_token})
