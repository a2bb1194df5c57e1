"""How an item is asked and answered, and why it is answered wrongly."""

from enum import StrEnum, auto


class Interaction(StrEnum):
    SINGLE_CHOICE = auto()
    MULTIPLE_CHOICE = auto()
    MATCHING = auto()
    TYPED_GAP = auto()
    ESSAY = auto()
    RECORDING = auto()


class QuestionType(StrEnum):
    SINGLE_CHOICE = auto()
    TRUE_FALSE_NOT_GIVEN = auto()
    YES_NO_NOT_GIVEN = auto()
    MULTIPLE_CHOICE = auto()
    MATCHING_HEADINGS = auto()
    MATCHING_FEATURES = auto()
    MATCHING_INFORMATION = auto()
    SENTENCE_ENDINGS = auto()
    MAP_LABELLING = auto()
    DIAGRAM_LABELLING = auto()
    FORM_COMPLETION = auto()
    NOTE_COMPLETION = auto()
    TABLE_COMPLETION = auto()
    FLOW_CHART_COMPLETION = auto()
    SUMMARY_COMPLETION = auto()
    SENTENCE_COMPLETION = auto()
    SHORT_ANSWER = auto()
    WRITING_TASK_1 = auto()
    WRITING_TASK_2 = auto()
    WRITING_PARAGRAPH = auto()
    SPEAKING_PART_1 = auto()
    SPEAKING_PART_2 = auto()
    SPEAKING_PART_3 = auto()

    @property
    def interaction(self) -> Interaction:
        return _INTERACTION_BY_QUESTION_TYPE[self]


class ErrorType(StrEnum):
    SPELLING = auto()
    NUMBER_OR_DATE = auto()
    SINGULAR_PLURAL = auto()
    WORD_LIMIT = auto()

    MISSED_PARAPHRASE = auto()
    KEYWORD_MATCH = auto()
    MISSED_CORRECTION = auto()
    SPEAKER_CONFUSION = auto()
    MISSED_SIGNPOST = auto()
    DIRECTION_OR_POSITION = auto()
    DETAIL_VS_MAIN_IDEA = auto()
    WRONG_LOCATION = auto()
    FALSE_VS_NOT_GIVEN = auto()
    MISSED_QUALIFIER = auto()
    UNSUPPORTED_INFERENCE = auto()
    WRITER_ATTITUDE = auto()

    OFF_TOPIC = auto()
    UNCLEAR_POSITION = auto()
    UNDERDEVELOPED_IDEA = auto()
    MISSING_OVERVIEW = auto()
    INACCURATE_DATA = auto()
    LINKING_DEVICE = auto()
    REFERENCING = auto()
    PARAGRAPH_STRUCTURE = auto()
    HESITATION = auto()

    COLLOCATION = auto()
    WORD_CHOICE = auto()
    WORD_FORM = auto()
    REGISTER = auto()

    ARTICLE = auto()
    TENSE = auto()
    AGREEMENT = auto()
    PREPOSITION = auto()
    SENTENCE_STRUCTURE = auto()
    PUNCTUATION = auto()

    WORD_STRESS = auto()
    SENTENCE_STRESS = auto()
    MINIMAL_PAIR = auto()
    WORD_ENDING = auto()


_INTERACTION_BY_QUESTION_TYPE = {
    QuestionType.SINGLE_CHOICE: Interaction.SINGLE_CHOICE,
    QuestionType.TRUE_FALSE_NOT_GIVEN: Interaction.SINGLE_CHOICE,
    QuestionType.YES_NO_NOT_GIVEN: Interaction.SINGLE_CHOICE,
    QuestionType.MULTIPLE_CHOICE: Interaction.MULTIPLE_CHOICE,
    QuestionType.MATCHING_HEADINGS: Interaction.MATCHING,
    QuestionType.MATCHING_FEATURES: Interaction.MATCHING,
    QuestionType.MATCHING_INFORMATION: Interaction.MATCHING,
    QuestionType.SENTENCE_ENDINGS: Interaction.MATCHING,
    QuestionType.MAP_LABELLING: Interaction.MATCHING,
    QuestionType.DIAGRAM_LABELLING: Interaction.MATCHING,
    QuestionType.FORM_COMPLETION: Interaction.TYPED_GAP,
    QuestionType.NOTE_COMPLETION: Interaction.TYPED_GAP,
    QuestionType.TABLE_COMPLETION: Interaction.TYPED_GAP,
    QuestionType.FLOW_CHART_COMPLETION: Interaction.TYPED_GAP,
    QuestionType.SUMMARY_COMPLETION: Interaction.TYPED_GAP,
    QuestionType.SENTENCE_COMPLETION: Interaction.TYPED_GAP,
    QuestionType.SHORT_ANSWER: Interaction.TYPED_GAP,
    QuestionType.WRITING_TASK_1: Interaction.ESSAY,
    QuestionType.WRITING_TASK_2: Interaction.ESSAY,
    QuestionType.WRITING_PARAGRAPH: Interaction.ESSAY,
    QuestionType.SPEAKING_PART_1: Interaction.RECORDING,
    QuestionType.SPEAKING_PART_2: Interaction.RECORDING,
    QuestionType.SPEAKING_PART_3: Interaction.RECORDING,
}
