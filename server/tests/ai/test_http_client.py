import wave
from io import BytesIO
from threading import Event

import pytest
from pytest_httpserver import HTTPServer
from werkzeug import Response

from bandstep.ai.client import AiAnnotation, AiError, AiFeedback
from bandstep.ai.http_client import HttpAiClient, ModelEndpoint
from bandstep.analysis.audio import decode_audio
from dev.factories.answers import SAMPLE_RECORDING_PATH
from dev.processes import LOOPBACK_ADDRESS
from tests.support.model_replies import BANDS, REQUEST, build_completion


@pytest.fixture
def server():
    with HTTPServer(LOOPBACK_ADDRESS) as http_server:
        yield http_server


@pytest.fixture
def chat_handler(server):
    return server.expect_request("/v1/chat/completions", method="POST")


def build_client(server, api_key=None, **options):
    chat_endpoint = ModelEndpoint(server.url_for("/v1"), "chat-model", api_key)
    speech_endpoint = ModelEndpoint(server.url_for("/v1"), "speech-model", api_key)
    return HttpAiClient(chat_endpoint, speech_endpoint, **options)


def capture_error(client):
    with pytest.raises(AiError) as error_info:
        client.generate_feedback(REQUEST)
    return str(error_info.value), error_info.value.is_retryable


def test_valid_reply_becomes_feedback(server, chat_handler):
    chat_handler.respond_with_data(build_completion())
    criterion = "writing_grammatical_range_and_accuracy"

    assert build_client(server).generate_feedback(REQUEST) == AiFeedback(
        bands=BANDS,
        comment="A clear view.",
        annotations=(AiAnnotation(22, 34, criterion, "The subject is singular.", "traffic makes"),),
    )


def test_chat_request_names_the_model_and_nests_the_reply_schema(server, chat_handler):
    chat_handler.respond_with_data(build_completion())

    build_client(server).generate_feedback(REQUEST)

    ((request, _response),) = server.log
    response_format = request.json["response_format"]
    assert (request.json["model"], response_format["type"]) == ("chat-model", "json_schema")
    assert response_format["json_schema"]["schema"]["type"] == "object"


@pytest.mark.parametrize(("api_key", "expected_header"), [("key", "Bearer key"), (None, None)])
def test_api_key_is_sent_only_if_set(server, chat_handler, api_key, expected_header):
    chat_handler.respond_with_data(build_completion())

    build_client(server, api_key).generate_feedback(REQUEST)

    assert server.log[0][0].headers.get("Authorization") == expected_header


def test_recording_is_uploaded_in_full_as_anonymous_mono_wav(server):
    uploads = []

    def record_upload(request):
        file = request.files["file"]
        uploads.append((request.form.to_dict(), file.filename, file.read()))
        return Response('{"text": " I took a train. ", "usage": {}}')

    server.expect_request("/v1/audio/transcriptions").respond_with_handler(record_upload)

    assert build_client(server).transcribe_audio(SAMPLE_RECORDING_PATH) == "I took a train."
    ((form, file_name, content),) = uploads
    assert form == {"model": "speech-model", "language": "en", "response_format": "json"}
    assert file_name == "recording.wav"
    with wave.open(BytesIO(content)) as audio:
        assert (audio.getnchannels(), audio.getframerate()) == (1, 16_000)
        assert audio.getnframes() == len(decode_audio(SAMPLE_RECORDING_PATH))


def test_transcription_without_a_model_is_not_retried(server):
    client = HttpAiClient(ModelEndpoint(server.url_for("/v1"), "chat-model"), None)

    with pytest.raises(AiError, match="AI_TRANSCRIPTION_MODEL") as error_info:
        client.transcribe_audio(SAMPLE_RECORDING_PATH)

    assert not error_info.value.is_retryable


@pytest.mark.parametrize(
    ("status", "is_retryable"), [(429, True), (500, True), (400, False), (401, False)]
)
def test_error_status_is_reported_without_its_body(server, chat_handler, status, is_retryable):
    chat_handler.respond_with_data(REQUEST.answer, status)

    assert capture_error(build_client(server)) == (
        f"The model server answered with status {status}.",
        is_retryable,
    )


def test_redirect_is_not_followed(server, chat_handler):
    chat_handler.respond_with_data(status=307, headers={"Location": server.url_for("/other")})

    capture_error(build_client(server))

    assert len(server.log) == 1


@pytest.mark.parametrize(
    ("body", "expected_message"),
    [
        ("", "The reply is not JSON."),
        ('{"choices": [', "The reply is not JSON."),
        ('{"choices": [{"message": {"content": "Band 6!"}}]}', "The reply is not JSON."),
        ('{"choices": [{"message": {"content": null}}]}', "The reply has invalid fields: choices."),
        ('{"choices": []}', "The reply has invalid fields: choices."),
        pytest.param("[" * 100_000, "The reply is not JSON.", id="deeply nested"),
        pytest.param(" " * 300_000, "The reply exceeds 262144 bytes.", id="oversized"),
    ],
)
def test_empty_or_malformed_reply_is_retryable(server, chat_handler, body, expected_message):
    chat_handler.respond_with_data(body)

    assert capture_error(build_client(server)) == (expected_message, True)


def test_slow_server_times_out(server, chat_handler):
    client_timed_out = Event()

    def respond_late(_request):
        client_timed_out.wait(timeout=30)
        return Response(build_completion())

    chat_handler.respond_with_handler(respond_late)

    error = capture_error(build_client(server, timeout_seconds=0.1))
    client_timed_out.set()

    assert error == ("The request to /chat/completions raised ReadTimeout.", True)


def test_stopped_server_is_retryable():
    with HTTPServer(LOOPBACK_ADDRESS) as server:
        client = build_client(server)

    assert capture_error(client) == ("The request to /chat/completions raised ConnectError.", True)
