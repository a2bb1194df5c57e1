"""The four skills and their 16 criteria."""

from enum import StrEnum
from functools import cached_property

CRITERIA_PER_SKILL = 4


class Skill(StrEnum):
    LISTENING = "L"
    READING = "R"
    WRITING = "W"
    SPEAKING = "S"

    @property
    def criteria(self) -> tuple["Criterion", ...]:
        return _CRITERIA_BY_SKILL[self]

    @property
    def display_name(self) -> str:
        return self.name.title()

    @property
    def is_productive(self) -> bool:
        return self in (Skill.WRITING, Skill.SPEAKING)


class Criterion(StrEnum):
    """Definition order breaks ties between weak points."""

    LISTENING_DETAIL_AND_SPELLING = "listening_detail_and_spelling"
    LISTENING_PARAPHRASE = "listening_paraphrase"
    LISTENING_DISTRACTORS = "listening_distractors"
    LISTENING_FOLLOWING_STRUCTURE = "listening_following_structure"
    READING_MAIN_IDEAS = "reading_main_ideas"
    READING_LOCATING_INFORMATION = "reading_locating_information"
    READING_EVALUATING_STATEMENTS = "reading_evaluating_statements"
    READING_INFERENCE = "reading_inference"
    WRITING_TASK_ACHIEVEMENT = "writing_task_achievement"
    WRITING_COHERENCE_AND_COHESION = "writing_coherence_and_cohesion"
    WRITING_LEXICAL_RESOURCE = "writing_lexical_resource"
    WRITING_GRAMMATICAL_RANGE_AND_ACCURACY = "writing_grammatical_range_and_accuracy"
    SPEAKING_FLUENCY_AND_COHERENCE = "speaking_fluency_and_coherence"
    SPEAKING_LEXICAL_RESOURCE = "speaking_lexical_resource"
    SPEAKING_GRAMMATICAL_RANGE_AND_ACCURACY = "speaking_grammatical_range_and_accuracy"
    SPEAKING_PRONUNCIATION = "speaking_pronunciation"

    @cached_property
    def skill(self) -> Skill:
        return Skill[self.name.partition("_")[0]]

    @property
    def display_name(self) -> str:
        """The English name, which is never translated: "Lexical Resource"."""
        words = self.value.split("_")[1:]
        return " ".join(word if word == "and" else word.title() for word in words)


class BandSource(StrEnum):
    ANSWER_KEY = "answer_key"
    PROVISIONAL = "provisional"
    AI = "ai"
    MENTOR = "mentor"


_CRITERIA_BY_SKILL = {
    skill: tuple(criterion for criterion in Criterion if criterion.skill is skill)
    for skill in Skill
}
