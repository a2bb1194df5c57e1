"""Annotates an essay and counts its structure."""

from collections.abc import Iterable, Iterator

from bandstep.analysis.offsets import convert_to_utf16_offset
from bandstep.analysis.repetition import find_copied_passages, find_overused_words
from bandstep.analysis.results import EssayAnalysis, RuleAnnotation, RuleCode
from bandstep.analysis.rules.mechanics import (
    MECHANICS_RULES,
    find_lowercase_sentence_starts,
    find_spacing_errors,
)
from bandstep.analysis.rules.nouns import NOUN_RULES
from bandstep.analysis.rules.prepositions import PREPOSITION_RULES
from bandstep.analysis.rules.rule import apply_rules
from bandstep.analysis.rules.verbs import VERB_RULES
from bandstep.analysis.rules.vocabulary import VOCABULARY_RULES
from bandstep.analysis.spelling import find_misspellings
from bandstep.analysis.structure import (
    count_linking_devices,
    count_paragraphs,
    measure_sentence_variety,
)
from bandstep.analysis.text import (
    Finding,
    Sentence,
    Token,
    normalize_text,
    split_sentences,
    split_words,
)

_RULE_TABLES = (VOCABULARY_RULES, VERB_RULES, NOUN_RULES, PREPOSITION_RULES, MECHANICS_RULES)


def analyze_essay(text: str, prompt: str) -> EssayAnalysis:
    """Return observations on text, the answer to prompt. Offsets refer to text as given."""
    normalized_text = normalize_text(text)
    sentences = split_sentences(normalized_text)
    tokens = [token for sentence in sentences for token in sentence]
    prompt_tokens = split_words(normalize_text(prompt))
    copied_passages = find_copied_passages(tokens, prompt_tokens)

    selection = _DisjointFindings()
    for passage in copied_passages:
        selection.add_first(
            [Finding(passage[0].start, passage[-1].end, RuleCode.COPIED_FROM_PROMPT)]
        )
    for error in _find_errors(normalized_text, sentences, prompt_tokens):
        selection.add_first([error])
    for occurrences in find_overused_words(tokens, prompt_tokens):
        selection.add_first(
            Finding(token.start, token.end, RuleCode.OVERUSED_WORD, None, len(occurrences))
            for token in reversed(occurrences)
        )

    return EssayAnalysis(
        annotations=[_create_annotation(text, finding) for finding in selection.list_findings()],
        paragraph_count=count_paragraphs(text),
        sentence_count=len(sentences),
        sentence_variety=measure_sentence_variety(text, sentences),
        linking_devices=count_linking_devices(normalized_text),
        copied_word_count=sum(len(passage) for passage in copied_passages),
    )


class _DisjointFindings:
    """Findings that share no character. Of two that overlap, the one added first stays."""

    def __init__(self) -> None:
        self._findings: list[Finding] = []
        self._covered_indexes: set[int] = set()

    def add_first(self, candidates: Iterable[Finding]) -> None:
        """Add the first of candidates that overlaps no earlier finding, if there is one."""
        for candidate in candidates:
            indexes = range(candidate.start, candidate.end)
            if self._covered_indexes.isdisjoint(indexes):
                self._covered_indexes.update(indexes)
                self._findings.append(candidate)
                return

    def list_findings(self) -> list[Finding]:
        return sorted(self._findings, key=lambda finding: finding.start)


def _find_errors(
    text: str, sentences: list[Sentence], prompt_tokens: list[Token]
) -> Iterator[Finding]:
    """Yield the errors in text, in descending priority."""
    for table in _RULE_TABLES:
        yield from apply_rules(text, table)
    yield from find_misspellings(sentences, prompt_tokens)
    yield from find_lowercase_sentence_starts(sentences)
    yield from find_spacing_errors(text)


def _create_annotation(text: str, finding: Finding) -> RuleAnnotation:
    return RuleAnnotation(
        start=convert_to_utf16_offset(text, finding.start),
        end=convert_to_utf16_offset(text, finding.end),
        rule_code=finding.rule_code,
        suggestion=finding.suggestion,
        occurrence_count=finding.occurrence_count,
    )
