"""Content hashes, which name versions and audio files."""

import json
from hashlib import sha256

HASH_LENGTH = 32


def hash_bytes(data: bytes) -> str:
    """Return HASH_LENGTH hexadecimal digits that identify data."""
    return sha256(data).hexdigest()[:HASH_LENGTH]


def hash_document(document: object) -> str:
    """Return the hash of a JSON value. The order of its keys does not matter."""
    return hash_bytes(json.dumps(document, sort_keys=True).encode())
