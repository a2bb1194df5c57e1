"""Clients that send as the app does: one entry at a time, repeated until it is acknowledged."""

from collections import deque
from http import HTTPStatus
from queue import Empty, SimpleQueue

import httpx
import socketio

from dev.factories.answers import SAMPLE_RECORDING_PATH
from dev.processes import wait_until
from tests.support.clients import build_bearer_header

REQUEST_TIMEOUT_SECONDS = 30
ENTRY_TIMEOUT_SECONDS = 180
RETRY_INTERVAL_SECONDS = 0.5
RETRYABLE_CLIENT_STATUSES = (HTTPStatus.REQUEST_TIMEOUT, HTTPStatus.TOO_MANY_REQUESTS)


class RetryingClient:
    """A subclass's send_once returns the status of the reply, or None if there is no reply."""

    def __init__(self, entries):
        self.acknowledged_entries = []
        self.failure_count = 0
        self._pending_entries = deque(entries)

    def send_next_entry(self):
        entry = self._pending_entries.popleft()
        wait_until(lambda: self._try_entry(entry), ENTRY_TIMEOUT_SECONDS, RETRY_INTERVAL_SECONDS)
        self.acknowledged_entries.append(entry)

    def _try_entry(self, entry):
        status = self.send_once(entry)
        if status == HTTPStatus.OK:
            return True
        is_retryable = status is None or status >= 500 or status in RETRYABLE_CLIENT_STATUSES
        assert is_retryable, f"The server refused {entry} with status {status}."
        self.failure_count += 1
        return False


class UploadQueue(RetryingClient):
    """Its entries are bodies of POST /attempts."""

    def __init__(self, url, token, entries):
        super().__init__(entries)
        self._uploaded_recording_id = None
        self._client = httpx.Client(
            base_url=url,
            headers=build_bearer_header(token),
            timeout=REQUEST_TIMEOUT_SECONDS,
            trust_env=False,
        )

    def send_once(self, entry):
        recording_id = entry.get("recordingId")
        try:
            if recording_id not in (None, self._uploaded_recording_id):
                self._upload_recording(recording_id)
            return self._client.post("/attempts", json=entry).status_code
        except httpx.HTTPStatusError as error:
            return error.response.status_code
        except httpx.TransportError:
            return None

    def close(self):
        self._client.close()

    def _upload_recording(self, recording_id):
        files = {"file": ("answer.m4a", SAMPLE_RECORDING_PATH.read_bytes())}
        self._client.put(f"/recordings/{recording_id}", files=files).raise_for_status()
        self._uploaded_recording_id = recording_id


class Outbox(RetryingClient):
    """Its entries are payloads of `message:send`."""

    def __init__(self, url, token, entries):
        super().__init__(entries)
        self._url = url
        self._token = token
        self._socket = None
        self._statuses = None

    def send_once(self, entry):
        try:
            status = self._emit_message(entry)
        except (socketio.exceptions.SocketIOError, Empty):
            status = None
        if status is None:
            self.close()
        return status

    def close(self):
        if self._socket:
            self._socket.eio.disconnect(abort=True)
            self._socket = None

    def _emit_message(self, entry):
        if self._socket is None:
            self._connect_socket()
        statuses = self._statuses
        self._socket.emit(
            "message:send", entry, callback=lambda reply: statuses.put(reply["status"])
        )
        return statuses.get(timeout=REQUEST_TIMEOUT_SECONDS)

    def _connect_socket(self):
        self._statuses = statuses = SimpleQueue()
        self._socket = socketio.Client(reconnection=False, handle_sigint=False)
        self._socket.on("disconnect", lambda _reason: statuses.put(None))
        self._socket.connect(
            self._url,
            auth={"token": self._token},
            transports=["websocket"],
            wait_timeout=REQUEST_TIMEOUT_SECONDS,
        )
