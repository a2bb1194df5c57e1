"""Password hashing."""

import unicodedata
from collections.abc import Callable
from functools import cache
from threading import BoundedSemaphore
from typing import TypeVar

from flask import current_app
from gevent import get_hub
from passlib.context import CryptContext

# NFKC expands a character to at most 33 bytes, and passlib refuses more than 4,096.
MAX_PASSWORD_LENGTH = 120

ResultT = TypeVar("ResultT")

# One check at a time per process. Otherwise a class that signs in together occupies every core.
_verification_semaphore = BoundedSemaphore(1)


def hash_password(password: str) -> str:
    """Return a salted hash of password."""
    context = _get_context(current_app.config["BCRYPT_ROUNDS"])
    return _run_in_thread_pool(lambda: context.hash(_normalize_password(password)))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Return whether password matches. With no password_hash, take as long and return False."""
    context = _get_context(current_app.config["BCRYPT_ROUNDS"])
    normalized_password = _normalize_password(password)
    with _verification_semaphore:
        return _run_in_thread_pool(lambda: context.verify(normalized_password, password_hash))


@cache
def _get_context(rounds: int) -> CryptContext:
    # Plain bcrypt ignores every byte after the 72nd; bcrypt_sha256 does not.
    return CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=rounds)


def _normalize_password(password: str) -> str:
    """Return password in NFKC, so that every keyboard types the same characters."""
    return unicodedata.normalize("NFKC", password)


def _run_in_thread_pool(function: Callable[[], ResultT]) -> ResultT:
    """Run function on a native thread. On the event loop, bcrypt would delay every socket."""
    result: ResultT = get_hub().threadpool.apply(function)
    return result
