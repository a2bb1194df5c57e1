"""The health endpoint, and the connection checks that run at start-up."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from redis import Redis, RedisError

from bandstep.api import ApiBlueprint
from bandstep.config import REDIS_TIMEOUT_OPTIONS, ConfigurationError

blueprint = ApiBlueprint("health", __name__)


@blueprint.get("/health")
@blueprint.doc(security=[])
@blueprint.response(HTTPStatus.NO_CONTENT)
def check_health() -> None:
    """Answer 204. The app and load balancers use it to test that the server is reachable."""


def check_redis_connection(config: Mapping[str, Any]) -> None:
    """Raise ConfigurationError unless Redis answers at REDIS_URL."""
    try:
        with Redis.from_url(config["REDIS_URL"], **REDIS_TIMEOUT_OPTIONS) as client:
            client.ping()
    except (RedisError, ValueError) as error:
        raise ConfigurationError(
            f"Cannot connect to REDIS_URL ({error}). "
            "Start Redis, or correct the host and password in REDIS_URL."
        ) from error
