"""The development application factory."""

from collections.abc import Mapping

from flask import Flask
from flask_cors import CORS

from bandstep.ai.client import AiClient
from bandstep.app import create_app
from bandstep.config import load_config

# bcrypt's minimum cost, so that sample accounts are created at once.
FAST_BCRYPT_ROUNDS = 4


def create_dev_app(environ: Mapping[str, str], ai_client: AiClient | None) -> Flask:
    """Build the application for plain HTTP, and let the browser preview's origin call it."""
    config = load_config(environ)
    config |= {"BCRYPT_ROUNDS": FAST_BCRYPT_ROUNDS, "SESSION_COOKIE_SECURE": False}
    # Browsers record webm.
    config["RECORDING_MEDIA_TYPES"] |= {"webm": "audio/webm"}
    app = create_app(config, ai_client)
    CORS(app, max_age=3600)
    return app
