"""Builds the production AiClient from environment variables."""

from collections.abc import Mapping

from marshmallow import ValidationError, validate

from bandstep.ai.http_client import HttpAiClient, ModelEndpoint
from bandstep.config import ConfigurationError

_validate_url = validate.URL(schemes={"http", "https"}, require_tld=False)


def build_ai_client(environ: Mapping[str, str]) -> HttpAiClient | None:
    """Return None if AI_BASE_URL is not set. Raise ConfigurationError if a variable is wrong."""
    if not environ.get("AI_BASE_URL"):
        return None
    feedback_model = environ.get("AI_FEEDBACK_MODEL")
    if not feedback_model:
        raise ConfigurationError(
            "AI_FEEDBACK_MODEL is not set. Set it to the name of the model at AI_BASE_URL."
        )
    return HttpAiClient(
        _read_endpoint(environ, "AI", feedback_model), _read_transcription_endpoint(environ)
    )


def _read_transcription_endpoint(environ: Mapping[str, str]) -> ModelEndpoint | None:
    model = environ.get("AI_TRANSCRIPTION_MODEL")
    has_own_server = bool(environ.get("AI_TRANSCRIPTION_BASE_URL"))
    if model:
        return _read_endpoint(environ, "AI_TRANSCRIPTION" if has_own_server else "AI", model)
    if has_own_server:
        raise ConfigurationError(
            "AI_TRANSCRIPTION_MODEL is not set. "
            "Set it to the name of the model at AI_TRANSCRIPTION_BASE_URL."
        )
    return None


def _read_endpoint(environ: Mapping[str, str], prefix: str, model: str) -> ModelEndpoint:
    try:
        base_url = _validate_url(environ[f"{prefix}_BASE_URL"])
    except ValidationError as error:
        raise ConfigurationError(
            f"{prefix}_BASE_URL is not a URL. Use the form https://models.school.example/v1."
        ) from error
    return ModelEndpoint(base_url.rstrip("/"), model, environ.get(f"{prefix}_API_KEY"))
