"""Sign-in throttling per account, not per IP address, because a whole class shares one."""

from collections.abc import Callable, Collection
from hashlib import sha256

import limits
from flask import current_app
from flask_limiter import RouteLimit
from redis import RedisError

from bandstep.database import run_after_commit
from bandstep.extensions import limiter
from bandstep.schools.identifiers import normalize_school_code, normalize_username

SIGN_IN_LIMIT = "10 per 15 minutes"


def throttle_sign_in(read_account: Callable[[], tuple[str, str]]) -> RouteLimit:
    """Return a view decorator. read_account returns the request's school code and username.

    A request counts when it starts, so parallel guesses cannot pass the limit. The view calls
    reset_sign_in_throttle after a success, so only failures add up.
    """
    return limiter.limit(
        SIGN_IN_LIMIT, key_func=lambda: _build_account_key(*read_account()), methods=["POST"]
    )


def reset_sign_in_throttle() -> None:
    """Clear the count of the account that the current request names."""
    for request_limit in limiter.current_limits:
        limiter.limiter.clear(request_limit.limit, *request_limit.request_args)


def reset_account_throttles(
    school_code: str, usernames: Collection[str], endpoint: str = "auth.sign_in"
) -> None:
    """Clear endpoint's counts of usernames after the next commit, which sets their passwords."""
    limit, key_prefix = limits.parse(SIGN_IN_LIMIT), current_app.config["RATELIMIT_KEY_PREFIX"]

    def clear_counts() -> None:
        try:
            for username in usernames:
                account_key = _build_account_key(school_code, username)
                limiter.limiter.clear(limit, key_prefix, account_key, endpoint)
        except RedisError as error:
            current_app.logger.warning("Cannot clear the counts of %s: %s", endpoint, error)

    run_after_commit(clear_counts)


def _build_account_key(school_code: str, username: str) -> str:
    account = (normalize_school_code(school_code), normalize_username(username))
    return sha256(ascii(account).encode()).hexdigest()
