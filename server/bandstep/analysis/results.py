"""What the analysis of an essay or a recording returns."""

from dataclasses import dataclass
from enum import StrEnum

from bandstep.scoring.criteria import Criterion


class RuleCode(StrEnum):
    """The reason for an annotation. The app has a translated message for each."""

    SPELLING = "spelling"
    WORD_BOUNDARY = "word_boundary"
    CONFUSED_WORD = "confused_word"
    COLLOCATION = "collocation"
    INFORMAL_WORD = "informal_word"
    OVERUSED_WORD = "overused_word"
    A_OR_AN = "a_or_an"
    SUBJECT_VERB_AGREEMENT = "subject_verb_agreement"
    VERB_FORM = "verb_form"
    IRREGULAR_FORM = "irregular_form"
    SINGULAR_PLURAL = "singular_plural"
    UNCOUNTABLE_NOUN = "uncountable_noun"
    COMPARATIVE_FORM = "comparative_form"
    PREPOSITION = "preposition"
    DOUBLE_NEGATIVE = "double_negative"
    REPEATED_WORD = "repeated_word"
    APOSTROPHE = "apostrophe"
    CAPITALIZATION = "capitalization"
    PUNCTUATION_SPACING = "punctuation_spacing"
    COPIED_FROM_PROMPT = "copied_from_prompt"


_CRITERION_BY_RULE_CODE = {
    RuleCode.SPELLING: Criterion.WRITING_LEXICAL_RESOURCE,
    RuleCode.WORD_BOUNDARY: Criterion.WRITING_LEXICAL_RESOURCE,
    RuleCode.CONFUSED_WORD: Criterion.WRITING_LEXICAL_RESOURCE,
    RuleCode.COLLOCATION: Criterion.WRITING_LEXICAL_RESOURCE,
    RuleCode.INFORMAL_WORD: Criterion.WRITING_LEXICAL_RESOURCE,
    RuleCode.OVERUSED_WORD: Criterion.WRITING_LEXICAL_RESOURCE,
    RuleCode.COPIED_FROM_PROMPT: Criterion.WRITING_TASK_ACHIEVEMENT,
}


@dataclass(frozen=True)
class RuleAnnotation:
    """A range of the essay. start and end count UTF-16 code units, and end is exclusive."""

    start: int
    end: int
    rule_code: RuleCode
    suggestion: str | None
    occurrence_count: int | None

    @property
    def criterion(self) -> Criterion:
        return _CRITERION_BY_RULE_CODE.get(
            self.rule_code, Criterion.WRITING_GRAMMATICAL_RANGE_AND_ACCURACY
        )


@dataclass(frozen=True)
class SentenceVariety:
    """Sentences by length. complex_count overlaps the other three."""

    short_count: int
    medium_count: int
    long_count: int
    complex_count: int


@dataclass(frozen=True)
class LinkingDevice:
    phrase: str
    occurrence_count: int


@dataclass(frozen=True)
class EssayAnalysis:
    annotations: list[RuleAnnotation]
    paragraph_count: int
    sentence_count: int
    sentence_variety: SentenceVariety
    linking_devices: list[LinkingDevice]
    copied_word_count: int


class SegmentKind(StrEnum):
    SPEECH = "speech"
    PAUSE = "pause"


@dataclass(frozen=True)
class TimelineSegment:
    kind: SegmentKind
    start_seconds: float
    end_seconds: float

    @property
    def duration_seconds(self) -> float:
        return round(self.end_seconds - self.start_seconds, 2)


@dataclass(frozen=True)
class SpeechMetrics:
    """Measured from the start of the first speech segment to the end of the last.

    If is_noisy, background noise hid weak syllables, so syllables_per_minute is too low.
    """

    speaking_seconds: float
    syllables_per_minute: int
    pause_ratio: float
    pause_count: int
    longest_pause_seconds: float
    is_noisy: bool


@dataclass(frozen=True)
class RecordingAnalysis:
    """With no speech in the recording, speech is None and segments is empty."""

    duration_seconds: float
    speech: SpeechMetrics | None
    segments: list[TimelineSegment]
