"""The Socket.IO transport."""

from collections.abc import Sequence
from typing import Any

from flask import Flask, current_app
from socketio import RedisManager

from bandstep.config import REDIS_TIMEOUT_OPTIONS
from bandstep.extensions import socketio


def init_realtime(app: Flask) -> None:
    """Attach the Socket.IO server to app. Without a message queue, events stay in this process."""
    queue_url = app.config["SOCKETIO_MESSAGE_QUEUE"]
    channel = f"{app.config['REDIS_KEY_PREFIX']}:socketio"
    socketio.init_app(
        app,
        async_mode="gevent",
        # Handling one socket's events in sequence keeps its messages in order.
        async_handlers=False,
        channel=channel,
        # The handshake carries a token and no cookie, so its Origin header grants nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=app.config["MAX_CONTENT_LENGTH"],
        message_queue=queue_url,
        # Without long polling, several workers need no sticky sessions.
        transports=["websocket"],
    )
    # The publisher is a second Redis client because a socket timeout would break the subscriber.
    app.extensions["event_publisher"] = (
        RedisManager(queue_url, channel, write_only=True, redis_options=REDIS_TIMEOUT_OPTIONS)
        if queue_url
        else socketio.server
    )


def emit_to_rooms(rooms: Sequence[str], event_name: str, payload: dict[str, Any]) -> None:
    """Send an event to the sockets in rooms, on every process. It is lost if Redis is down."""
    # Socket.IO treats an empty room list as a broadcast.
    if rooms:
        publisher = current_app.extensions["event_publisher"]
        publisher.emit(event_name, payload, namespace="/", to=list(rooms))
