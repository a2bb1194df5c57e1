"""Body limits through gunicorn, where a body can be chunked or still on its way."""

import json
from contextlib import closing
from http.client import HTTPConnection
from uuid import uuid4

import pytest

from dev.factories.answers import SAMPLE_RECORDING_PATH
from dev.processes import (
    LOOPBACK_ADDRESS,
    ApiProcess,
    RedisProcess,
    build_server_environment,
)
from tests.support.clients import build_bearer_header, issue_tokens

KILOBYTE = 1024
MEGABYTE = 1024 * KILOBYTE
JSON_TYPE = "application/json"
MULTIPART_TYPE = "multipart/form-data; boundary=part"


@pytest.fixture(scope="module")
def api(session_app):
    with RedisProcess() as redis:
        with session_app.app_context():
            environ = build_server_environment(redis.url)
        with ApiProcess(environ) as process:
            yield process


@pytest.fixture
def put_body(api, student):
    """Return a function that sends a PUT and returns its status and the fields that it names."""
    token_header = build_bearer_header(issue_tokens(student).access_token)

    def send_request(path, content_type, body=None, content_length=None):
        headers = token_header | {"Content-Type": content_type}
        if content_length:
            headers["Content-Length"] = content_length
        with closing(HTTPConnection(LOOPBACK_ADDRESS, api.port, timeout=90)) as connection:
            # Without Content-Length, http.client sends a list in chunked encoding.
            connection.request("PUT", path, body and [body], headers)
            response = connection.getresponse()
            return response.status, list(json.load(response).get("fieldErrors", []))

    return send_request


def build_json(byte_count):
    """Return a document that stays valid if its end is cut off."""
    return b'{"uiLanguage": "vi"}'.ljust(byte_count)


def build_multipart(file_bytes):
    header = b'--part\r\nContent-Disposition: form-data; name="file"; filename="a.m4a"\r\n\r\n'
    return header + file_bytes + b"\r\n--part--\r\n"


@pytest.mark.parametrize("content_length", [None, 256 * KILOBYTE], ids=["chunked", "declared"])
def test_json_body_of_256_kb_is_accepted(put_body, content_length):
    assert put_body("/me", JSON_TYPE, build_json(256 * KILOBYTE), content_length) == (200, [])


def test_chunked_json_body_over_256_kb_is_refused(put_body):
    assert put_body("/me", JSON_TYPE, build_json(256 * KILOBYTE + 1)) == (413, ["body"])


def test_json_body_declared_over_256_kb_is_refused_before_it_is_sent(put_body):
    assert put_body("/me", JSON_TYPE, content_length=256 * KILOBYTE + 1) == (413, ["body"])


def test_chunked_recording_is_accepted(put_body):
    body = build_multipart(SAMPLE_RECORDING_PATH.read_bytes())

    assert put_body(f"/recordings/{uuid4()}", MULTIPART_TYPE, body) == (200, [])


@pytest.mark.parametrize("excess_byte_count", [1, 8 * KILOBYTE])
def test_chunked_recording_over_10_mb_is_refused(put_body, excess_byte_count):
    body = build_multipart(
        SAMPLE_RECORDING_PATH.read_bytes().ljust(10 * MEGABYTE + excess_byte_count)
    )

    assert put_body(f"/recordings/{uuid4()}", MULTIPART_TYPE, body) == (413, ["file"])


def test_recording_declared_over_10_mb_is_refused_before_it_is_sent(put_body):
    outcome = put_body(f"/recordings/{uuid4()}", MULTIPART_TYPE, content_length=11 * MEGABYTE)

    assert outcome == (413, ["file"])
