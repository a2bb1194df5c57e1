"""The AI interface. Nothing that crosses it names or identifies a student."""

from dataclasses import dataclass
from pathlib import Path
from typing import Any, Protocol

from bandstep.schools.models import Language
from bandstep.scoring.criteria import Criterion, Skill


class AiError(Exception):
    """A step failed. The message holds none of the answer or the reply, so it can be logged."""

    def __init__(self, message: str, *, is_retryable: bool = True) -> None:
        super().__init__(message)
        self.is_retryable = is_retryable


@dataclass(frozen=True)
class FeedbackRequest:
    """answer is an essay or a transcript. figure is the data of a Task 1 figure."""

    skill: Skill
    question_type: str
    prompt: str
    answer: str
    comment_language: Language
    figure: dict[str, Any] | None = None
    min_word_count: int | None = None
    speech_metrics: dict[str, float] | None = None

    @property
    def criteria(self) -> list[Criterion]:
        """The criteria to rate. A transcript cannot show Pronunciation."""
        return [
            criterion
            for criterion in self.skill.criteria
            if criterion is not Criterion.SPEAKING_PRONUNCIATION
        ]


@dataclass(frozen=True)
class AiAnnotation:
    """A comment on `answer[start_index:end_index]`."""

    start_index: int
    end_index: int
    criterion: Criterion
    comment: str
    suggestion: str | None = None


@dataclass(frozen=True)
class AiFeedback:
    """bands is empty if the answer cannot be rated; comment then gives the reason."""

    bands: dict[Criterion, float]
    comment: str
    annotations: tuple[AiAnnotation, ...] = ()


class AiClient(Protocol):
    """The two AI steps. Each makes one call, and raises AiError if it fails."""

    def transcribe_audio(self, path: Path) -> str:
        """Return the English speech in the audio file at path as text."""

    def generate_feedback(self, request: FeedbackRequest) -> AiFeedback:
        """Rate request.answer on request.criteria."""
