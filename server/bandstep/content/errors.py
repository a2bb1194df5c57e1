from collections.abc import Sequence
from dataclasses import dataclass

from click import ClickException


@dataclass(frozen=True)
class Problem:
    """path is relative to the content directory. location names the item or field."""

    path: str
    location: str
    cause: str

    def __str__(self) -> str:
        return ": ".join(part for part in (self.path, self.location, self.cause) if part)


class InvalidContentError(ClickException):
    """The question bank has problems. The message lists one per line."""

    def __init__(self, problems: Sequence[Problem]) -> None:
        heading = f"The question bank has {len(problems)} problem(s)."
        super().__init__("\n".join([heading, *map(str, problems)]))
        self.problems = problems


class AudioError(ClickException):
    """A script could not be rendered, or a recording could not be imported."""
