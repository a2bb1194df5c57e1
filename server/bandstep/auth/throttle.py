"""Sign-in throttling per account, not per IP address, because a whole class shares one."""

from collections.abc import Callable
from hashlib import sha256

from flask_limiter import RouteLimit

from bandstep.extensions import limiter
from bandstep.schools.identifiers import normalize_school_code, normalize_username

SIGN_IN_LIMIT = "10 per 15 minutes"


def throttle_sign_in(read_account: Callable[[], tuple[str, str]]) -> RouteLimit:
    """Return a view decorator. read_account returns the request's school code and username.

    A request counts when it starts, so parallel guesses cannot pass the limit. The view calls
    reset_sign_in_throttle after a success, so only failures add up.
    """

    def build_account_key() -> str:
        school_code, username = read_account()
        account = (normalize_school_code(school_code), normalize_username(username))
        return sha256(ascii(account).encode()).hexdigest()

    return limiter.limit(SIGN_IN_LIMIT, key_func=build_account_key, methods=["POST"])


def reset_sign_in_throttle() -> None:
    """Clear the count of the account that the current request names."""
    for request_limit in limiter.current_limits:
        limiter.limiter.clear(request_limit.limit, *request_limit.request_args)
