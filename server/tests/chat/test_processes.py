"""Chat through two gunicorn servers that share a Redis server of the test's own."""

from concurrent.futures import ThreadPoolExecutor
from types import SimpleNamespace

import httpx
import pytest
import socketio
from flask import current_app
from redis import Redis

from dev.processes import ApiProcess, RedisProcess, build_server_environment, wait_until
from tests.support.chat import build_submission, list_texts
from tests.support.clients import issue_tokens


class NetworkSocket:
    def __init__(self, server, token):
        self.received_texts = []
        self.client = socketio.Client(reconnection=False, handle_sigint=False)
        self.client.on("message:new", lambda message: self.received_texts.append(message["text"]))
        self.client.connect(
            server.url, auth={"token": token}, transports=["websocket"], wait_timeout=60
        )

    def send_message(self, submission):
        return self.client.call("message:send", submission)["message"]


def wait_for_subscribers(cluster):
    """Wait until every server listens to the message queue."""
    queue_name = f"{current_app.config['REDIS_KEY_PREFIX']}:socketio"
    with Redis.from_url(cluster.redis.url) as redis:
        wait_until(lambda: redis.pubsub_numsub(queue_name)[0][1] == len(cluster.servers))


@pytest.fixture(scope="module")
def cluster(session_app):
    with RedisProcess() as redis:
        with session_app.app_context():
            environ = build_server_environment(redis.url)
        with ApiProcess(environ) as first_server, ApiProcess(environ) as second_server:
            yield SimpleNamespace(redis=redis, servers=[first_server, second_server])


@pytest.fixture
def connect_sockets(app, cluster):
    """Return a function that connects one user to each server."""
    sockets = []

    def connect_users(*users):
        for server, user in zip(cluster.servers, users, strict=True):
            # gunicorn listens before its worker has loaded the application.
            httpx.get(f"{server.url}/health", timeout=90, trust_env=False)
            sockets.append(NetworkSocket(server, issue_tokens(user).access_token))
        wait_for_subscribers(cluster)
        return sockets[-len(users) :]

    yield connect_users
    for socket in sockets:
        socket.client.disconnect()


def test_message_crosses_from_one_server_to_the_other(student, mentor, channel, connect_sockets):
    student_socket, mentor_socket = connect_sockets(student, mentor)

    student_socket.send_message(build_submission(channel, "Hello"))

    assert wait_until(lambda: mentor_socket.received_texts) == ["Hello"]


def test_concurrent_senders_get_consecutive_sequences(student, mentor, channel, connect_sockets):
    def send_messages(socket):
        return [socket.send_message(build_submission(channel))["sequence"] for _ in range(20)]

    with ThreadPoolExecutor() as executor:
        first, second = executor.map(send_messages, connect_sockets(student, mentor))

    assert sorted(first + second) == list(range(1, 41))


def test_concurrent_resends_are_stored_once(student, channel, connect_sockets):
    submissions = [build_submission(channel) for _ in range(20)]

    def send_messages(socket):
        return [socket.send_message(submission)["sequence"] for submission in submissions]

    with ThreadPoolExecutor() as executor:
        first, second = executor.map(send_messages, connect_sockets(student, student))

    assert first == second == list(range(1, 21))


def test_redis_outage_loses_no_message_and_delivery_resumes(
    student, mentor, channel, cluster, connect_sockets, mentor_client
):
    student_socket, mentor_socket = connect_sockets(student, mentor)

    cluster.redis.kill()
    student_socket.send_message(build_submission(channel, "During"))
    cluster.redis.start()
    wait_for_subscribers(cluster)
    student_socket.send_message(build_submission(channel, "After"))

    assert wait_until(lambda: mentor_socket.received_texts) == ["After"]
    assert list_texts(mentor_client, channel) == ["After", "During"]
