"""Generates passwords, and encrypts them for the time until their slips are shown."""

import hmac
import secrets
from base64 import urlsafe_b64encode
from dataclasses import dataclass

from cryptography.fernet import Fernet
from flask import current_app
from flask.ctx import AppContext
from gevent.pool import Pool

from bandstep.auth.passwords import HASHING_THREAD_COUNT, hash_password

# Lower case first and digits last need one keyboard switch on a phone. With no vowels a password
# spells no word, and with no l, 0 or 1 nothing is misread. There are 2^40 passwords.
_LETTERS, _LETTER_COUNT = "bcdfghjkmnpqrstvwxyz", 8
_DIGITS, _DIGIT_COUNT = "23456789", 2


@dataclass(frozen=True)
class ProtectedPassword:
    password_hash: str
    encrypted_password: bytes


def generate_password() -> ProtectedPassword:
    """Return a new random password in the two forms that may be stored."""
    alphabets = [_LETTERS] * _LETTER_COUNT + [_DIGITS] * _DIGIT_COUNT
    password = "".join(secrets.choice(alphabet) for alphabet in alphabets)
    return ProtectedPassword(hash_password(password), _build_cipher().encrypt(password.encode()))


def generate_passwords(count: int) -> list[ProtectedPassword]:
    """Return count passwords, hashed on several threads."""

    def generate_in_context(context: AppContext) -> ProtectedPassword:
        with context:
            return generate_password()

    contexts = [current_app.app_context() for _ in range(count)]
    return list(Pool(HASHING_THREAD_COUNT).map(generate_in_context, contexts))


def decrypt_passwords(encrypted_passwords: list[bytes]) -> list[str]:
    """Return the plain passwords, or raise InvalidToken if SECRET_KEY has changed."""
    cipher = _build_cipher()
    return [cipher.decrypt(token).decode() for token in encrypted_passwords]


def _build_cipher() -> Fernet:
    key = hmac.digest(current_app.config["SECRET_KEY"].encode(), b"password slips", "sha256")
    return Fernet(urlsafe_b64encode(key))
