"""Keyed and productive items."""

from dataclasses import dataclass

from bandstep.content.format.enums import ErrorType, Interaction, QuestionType
from bandstep.scoring.criteria import Criterion, Skill


@dataclass(frozen=True)
class Option:
    letter: str
    text: str


@dataclass(frozen=True)
class WordLimit:
    max_word_count: int
    allows_number: bool


@dataclass(frozen=True)
class AudioClip:
    start_seconds: float
    end_seconds: float


@dataclass(frozen=True)
class Evidence:
    """text is the passage's sentences, or the script's line, that contain excerpt."""

    excerpt: str
    text: str
    paragraph_label: str | None = None
    speaker: str | None = None
    clip: AudioClip | None = None


@dataclass(frozen=True)
class SpeakingTime:
    preparation_seconds: int
    speaking_seconds: int


@dataclass(frozen=True)
class ModelAnswerAnnotation:
    quote: str
    criterion: Criterion
    comment: str


@dataclass(frozen=True)
class ModelAnswer:
    text: str
    annotations: tuple[ModelAnswerAnnotation, ...]


@dataclass(frozen=True)
class _BaseItem:
    """id is `<group id>.<item id>`. number counts from 1 within the group."""

    id: str
    number: int
    question_type: QuestionType
    heading: str | None
    prompt: str

    @property
    def group_id(self) -> str:
        return self.id.partition(".")[0]

    @property
    def interaction(self) -> Interaction:
        return self.question_type.interaction


@dataclass(frozen=True)
class KeyedItem(_BaseItem):
    """answer_key holds the right options' letters, or a typed gap's accepted answers."""

    criterion: Criterion
    difficulty_band: float
    options: tuple[Option, ...]
    option_list_title: str | None
    word_limit: WordLimit | None
    answer_key: tuple[str, ...]
    error_type: ErrorType
    explanation: str
    evidence: Evidence | None

    @property
    def skill(self) -> Skill:
        return self.criterion.skill

    @property
    def option_count(self) -> int:
        """0 for a typed gap."""
        return len(self.options)

    @property
    def answer_count(self) -> int:
        """The number of answers that a student gives. Each is worth one mark."""
        return len(self.answer_key) if self.options else 1


@dataclass(frozen=True)
class ProductiveItem(_BaseItem):
    """An essay has min_word_count, and a recording has speaking_time."""

    points: tuple[str, ...]
    closing: str | None
    min_word_count: int | None
    speaking_time: SpeakingTime | None
    model_answer: ModelAnswer
    self_check: tuple[str, ...]

    @property
    def skill(self) -> Skill:
        return Skill.WRITING if self.interaction is Interaction.ESSAY else Skill.SPEAKING


Item = KeyedItem | ProductiveItem
