"""Flask configuration, read from environment variables."""

from collections.abc import Mapping
from datetime import timedelta
from pathlib import Path
from typing import Any

from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

MAX_JSON_BODY_BYTES = 256 * 1024
MIN_SECRET_KEY_LENGTH = 32
MAIL_SECURITY_MODES = ("starttls", "tls", "none")

# Without these, a frozen Redis server blocks a request for about a minute.
REDIS_TIMEOUT_OPTIONS = {"socket_connect_timeout": 1, "socket_timeout": 1}

# The default random_page_cost assumes spinning disks, and makes small reads scan whole tables.
POSTGRESQL_OPTIONS = "-c timezone=UTC -c random_page_cost=1.1"


class ConfigurationError(Exception):
    """An environment variable is missing or wrong. The message names it and the remedy."""


def load_config(environ: Mapping[str, str]) -> dict[str, Any]:
    """Return the Flask configuration for environ, or raise ConfigurationError."""
    redis_url = _read_required(environ, "REDIS_URL", "redis://localhost:6379/0")
    redis_key_prefix = environ.get("REDIS_KEY_PREFIX", "bandstep")
    storage_directory = _read_required(environ, "STORAGE_DIRECTORY", "/var/lib/bandstep")
    return {
        "SECRET_KEY": _read_secret_key(environ),
        "SQLALCHEMY_DATABASE_URI": read_database_url(environ),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "connect_args": {"connect_timeout": 5, "options": POSTGRESQL_OPTIONS},
            "hide_parameters": True,
            "max_overflow": 5,
            "pool_pre_ping": True,
            "pool_size": 15,
        },
        "STORAGE_DIRECTORY": Path(storage_directory).resolve(),
        "MAX_CONTENT_LENGTH": MAX_JSON_BODY_BYTES,
        "RECORDING_MEDIA_TYPES": {"m4a": "audio/mp4"},
        "TRUSTED_PROXY_COUNT": read_integer(environ, "TRUSTED_PROXY_COUNT", default=0),
        "BCRYPT_ROUNDS": 12,
        "JWT_ACCESS_TOKEN_EXPIRES": timedelta(minutes=15),
        "JWT_REFRESH_TOKEN_EXPIRES": timedelta(days=30),
        "SESSION_COOKIE_SAMESITE": "Lax",
        "SESSION_COOKIE_SECURE": True,
        "PERMANENT_SESSION_LIFETIME": timedelta(hours=12),
        "REDIS_URL": redis_url,
        "REDIS_KEY_PREFIX": redis_key_prefix,
        "SOCKETIO_MESSAGE_QUEUE": redis_url,
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        "RATELIMIT_KEY_PREFIX": redis_key_prefix,
        "RATELIMIT_STORAGE_OPTIONS": REDIS_TIMEOUT_OPTIONS,
        "RATELIMIT_STORAGE_URI": redis_url,
        **_read_mail_config(environ),
    }


def read_database_url(environ: Mapping[str, str]) -> URL:
    """Return DATABASE_URL with the psycopg driver selected."""
    example = "postgresql://user:password@localhost/bandstep"
    try:
        url = make_url(_read_required(environ, "DATABASE_URL", example))
    except (ArgumentError, ValueError) as error:
        raise ConfigurationError(f"DATABASE_URL is not a URL. Use the form {example}.") from error
    return url.set(drivername="postgresql+psycopg")


def read_integer(environ: Mapping[str, str], name: str, default: int) -> int:
    """Return the variable called name as a non-negative integer, or default if it is not set."""
    value = environ.get(name) or str(default)
    if not value.isdecimal():
        raise ConfigurationError(f"{name} is {value!r}. Set it to a whole number.")
    return int(value)


def _read_required(environ: Mapping[str, str], name: str, example: str) -> str:
    value = environ.get(name)
    if not value:
        raise ConfigurationError(f"{name} is not set. Set it to a value such as {example}.")
    return value


def _read_secret_key(environ: Mapping[str, str]) -> str:
    secret_key = environ.get("SECRET_KEY", "")
    if len(secret_key) < MIN_SECRET_KEY_LENGTH:
        raise ConfigurationError(
            f"SECRET_KEY needs at least {MIN_SECRET_KEY_LENGTH} characters. "
            "Set it to the output of `openssl rand -hex 32`."
        )
    return secret_key


def _read_mail_config(environ: Mapping[str, str]) -> dict[str, Any]:
    if not environ.get("MAIL_SERVER"):
        return {"MAIL_SERVER": None}
    security = environ.get("MAIL_SECURITY") or "starttls"
    if security not in MAIL_SECURITY_MODES:
        raise ConfigurationError(
            f"MAIL_SECURITY is {security!r}. Set it to one of {', '.join(MAIL_SECURITY_MODES)}."
        )
    return {
        "MAIL_SERVER": environ["MAIL_SERVER"],
        "MAIL_PORT": read_integer(environ, "MAIL_PORT", default=587),
        "MAIL_USE_TLS": security == "starttls",
        "MAIL_USE_SSL": security == "tls",
        "MAIL_USERNAME": environ.get("MAIL_USERNAME"),
        "MAIL_PASSWORD": environ.get("MAIL_PASSWORD"),
        "MAIL_DEFAULT_SENDER": _read_required(environ, "MAIL_SENDER", "bandstep@school.example"),
    }
