"""The AiClient for OpenAI-compatible model servers, such as llama.cpp and vLLM."""

from dataclasses import dataclass, field
from http import HTTPStatus
from pathlib import Path
from typing import Any

import httpx

from bandstep.ai.audio import convert_to_wav
from bandstep.ai.client import AiError, AiFeedback, FeedbackRequest
from bandstep.ai.prompt import build_messages, build_reply_schema
from bandstep.ai.replies import parse_feedback, parse_transcript

CONNECT_TIMEOUT_SECONDS = 5
RESPONSE_TIMEOUT_SECONDS = 120
MAX_RESPONSE_BYTES = 256 * 1024
MAX_REPLY_TOKENS = 3000

_RETRYABLE_CLIENT_STATUSES = (HTTPStatus.REQUEST_TIMEOUT, HTTPStatus.TOO_MANY_REQUESTS)


@dataclass(frozen=True)
class ModelEndpoint:
    """base_url includes the version path, such as `/v1`, and has no trailing slash."""

    base_url: str
    model: str
    api_key: str | None = field(default=None, repr=False)


@dataclass(frozen=True)
class HttpAiClient:
    """With no transcription_endpoint, only essays can be rated."""

    feedback_endpoint: ModelEndpoint
    transcription_endpoint: ModelEndpoint | None
    timeout_seconds: float = RESPONSE_TIMEOUT_SECONDS

    def transcribe_audio(self, path: Path) -> str:
        endpoint = self.transcription_endpoint
        if endpoint is None:
            raise AiError("AI_TRANSCRIPTION_MODEL is not set.", is_retryable=False)
        body = self._post_request(
            endpoint,
            "/audio/transcriptions",
            data={"model": endpoint.model, "language": "en", "response_format": "json"},
            files={"file": ("recording.wav", convert_to_wav(path), "audio/wav")},
        )
        return parse_transcript(body)

    def generate_feedback(self, request: FeedbackRequest) -> AiFeedback:
        json_schema = {"name": "feedback", "strict": True, "schema": build_reply_schema(request)}
        body = self._post_request(
            self.feedback_endpoint,
            "/chat/completions",
            json={
                "model": self.feedback_endpoint.model,
                "messages": build_messages(request),
                "response_format": {"type": "json_schema", "json_schema": json_schema},
                "max_tokens": MAX_REPLY_TOKENS,
                # Above zero, so that a retry does not repeat an invalid reply.
                "temperature": 0.2,
            },
        )
        return parse_feedback(body, request)

    def _post_request(self, endpoint: ModelEndpoint, path: str, **content: Any) -> bytes:
        url = endpoint.base_url + path
        headers = {"Authorization": f"Bearer {endpoint.api_key}"} if endpoint.api_key else {}
        timeout = httpx.Timeout(self.timeout_seconds, connect=CONNECT_TIMEOUT_SECONDS)
        try:
            with httpx.stream("POST", url, headers=headers, timeout=timeout, **content) as response:
                return _read_body(response)
        except httpx.HTTPError as error:
            raise AiError(f"The request to {path} raised {type(error).__name__}.") from error


def _read_body(response: httpx.Response) -> bytes:
    if not response.is_success:
        status = response.status_code
        is_retryable = response.is_server_error or status in _RETRYABLE_CLIENT_STATUSES
        raise AiError(f"The model server answered with status {status}.", is_retryable=is_retryable)
    body = b""
    for chunk in response.iter_bytes():
        body += chunk
        if len(body) > MAX_RESPONSE_BYTES:
            raise AiError(f"The reply exceeds {MAX_RESPONSE_BYTES} bytes.")
    return body
