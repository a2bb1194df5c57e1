"""Password hashing."""

import os
import sys
import unicodedata
from collections.abc import Callable
from functools import cache
from typing import TypeVar

from flask import current_app
from gevent import get_hub
from gevent.hub import Hub
from gevent.threadpool import ThreadPool
from passlib.context import CryptContext

# NFKC expands a character to at most 33 bytes, and passlib refuses more than 4,096.
MAX_PASSWORD_LENGTH = 120
HASHING_THREAD_COUNT = 4
HASHING_NICENESS = 10

ResultT = TypeVar("ResultT")


def hash_password(password: str) -> str:
    """Return a salted hash of password."""
    context = _get_context(current_app.config["BCRYPT_ROUNDS"])
    return _run_in_thread_pool(lambda: context.hash(_normalize_password(password)))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Return whether password matches. With no password_hash, take as long and return False."""
    context = _get_context(current_app.config["BCRYPT_ROUNDS"])
    return _run_in_thread_pool(lambda: context.verify(_normalize_password(password), password_hash))


@cache
def _get_context(rounds: int) -> CryptContext:
    # Plain bcrypt ignores every byte after the 72nd; bcrypt_sha256 does not.
    return CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=rounds)


def _normalize_password(password: str) -> str:
    """Return password in NFKC, so that every keyboard types the same characters."""
    return unicodedata.normalize("NFKC", password)


def _run_in_thread_pool(function: Callable[[], ResultT]) -> ResultT:
    """Run function on a native thread. On the event loop, bcrypt would delay every socket."""
    result: ResultT = _get_thread_pool(get_hub()).apply(_run_at_low_priority, (function,))
    return result


@cache
def _get_thread_pool(hub: Hub) -> ThreadPool:
    """Hashing has its own threads because a thread cannot raise its priority again."""
    return ThreadPool(HASHING_THREAD_COUNT, hub)


def _run_at_low_priority(function: Callable[[], ResultT]) -> ResultT:
    """Let chat and PostgreSQL take the CPU first. Only Linux has a niceness per thread."""
    if sys.platform == "linux":
        os.nice(max(0, HASHING_NICENESS - os.nice(0)))
    return function()
