import pytest

from bandstep.ai.http_client import ModelEndpoint
from bandstep.ai.settings import build_ai_client
from bandstep.config import ConfigurationError

ENVIRON = {
    "AI_BASE_URL": "http://localhost:9001/v1/",
    "AI_API_KEY": "secret",
    "AI_FEEDBACK_MODEL": "chat",
    "AI_TRANSCRIPTION_MODEL": "speech",
}
TRANSCRIPTION_SERVER = {"AI_TRANSCRIPTION_BASE_URL": "http://localhost:9002/v1"}


def test_there_is_no_default_address():
    assert build_ai_client({}) is None


def test_one_server_can_serve_both_models():
    endpoint = build_ai_client(ENVIRON).transcription_endpoint

    assert endpoint == ModelEndpoint("http://localhost:9001/v1", "speech", "secret")


def test_separate_transcription_server_does_not_get_the_feedback_key():
    endpoint = build_ai_client(ENVIRON | TRANSCRIPTION_SERVER).transcription_endpoint

    assert endpoint == ModelEndpoint("http://localhost:9002/v1", "speech", None)


def test_transcription_is_optional():
    assert build_ai_client(ENVIRON | {"AI_TRANSCRIPTION_MODEL": ""}).transcription_endpoint is None


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("AI_BASE_URL", "localhost:9001"),
        ("AI_FEEDBACK_MODEL", ""),
        ("AI_TRANSCRIPTION_BASE_URL", "localhost:9002"),
        ("AI_TRANSCRIPTION_MODEL", ""),
    ],
)
def test_wrong_variable_is_named(name, value):
    with pytest.raises(ConfigurationError, match=f"^{name} is not"):
        build_ai_client(ENVIRON | TRANSCRIPTION_SERVER | {name: value})
