from typing import Protocol


class AiClient(Protocol):
    """The two AI steps."""
