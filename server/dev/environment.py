"""Settings for development and tests: the environment, then server/.env, then local defaults."""

import os
from pathlib import Path

from dotenv import dotenv_values

from bandstep.config import read_database_url

SERVER_DIRECTORY = Path(__file__).parents[1]
DATA_DIRECTORY = SERVER_DIRECTORY / ".data"

_DEFAULTS = {
    "DATABASE_URL": "postgresql:///bandstep_dev",
    "REDIS_URL": "redis://localhost:6379/0",
    "REDIS_KEY_PREFIX": "bandstep_dev",
    "SECRET_KEY": "development-only-secret-key-0123456789",
    "STORAGE_DIRECTORY": str(DATA_DIRECTORY / "bandstep_dev"),
}


def read_dev_environment() -> dict[str, str]:
    """Return the variables of the development server."""
    file_values = dotenv_values(SERVER_DIRECTORY / ".env")
    return _DEFAULTS | {name: value for name, value in file_values.items() if value} | os.environ


def build_isolated_environment(name: str) -> dict[str, str]:
    """Return variables whose database, Redis keys and storage directory are all called name."""
    environ = read_dev_environment()
    database_url = read_database_url(environ).set(database=name)
    return {
        "DATABASE_URL": database_url.render_as_string(hide_password=False),
        "REDIS_URL": environ["REDIS_URL"],
        "REDIS_KEY_PREFIX": name,
        "SECRET_KEY": _DEFAULTS["SECRET_KEY"],
        "STORAGE_DIRECTORY": str(DATA_DIRECTORY / name),
    }
