"""Finds overused words and wording copied from the prompt."""

import re
from collections import defaultdict
from collections.abc import Iterator
from itertools import groupby

from bandstep.analysis.inflection import get_lemma
from bandstep.analysis.text import Token

MIN_COPIED_WORD_COUNT = 7
MIN_OVERUSE_COUNT = 6
MIN_OVERUSE_RATIO = 0.02
MAX_OVERUSED_WORD_COUNT = 3

_CONTENT_WORD_PATTERN = re.compile("[a-z]{3,}")
_FUNCTION_WORD_PATTERN = re.compile(
    "the|and|but|for|not|nor|with|from|into|about|than|that|this|these|those|there|they|them|their"
    "|you|your|she|her|him|his|its|our|who|which|what|when|where|while|why|how|be|have|do|can"
    "|could|will|would|shall|should|may|might|must|more|most|some|any|all|one|other|out|per|cent"
    "|percent|million|billion|thousand|hundred"
)


def find_copied_passages(tokens: list[Token], prompt_tokens: list[Token]) -> list[list[Token]]:
    """Return each run of at least MIN_COPIED_WORD_COUNT words that the prompt also has."""
    prompt_ngrams = set(_generate_ngrams(prompt_tokens))
    copied_tokens = {
        token
        for index, ngram in enumerate(_generate_ngrams(tokens))
        if ngram in prompt_ngrams
        for token in tokens[index : index + MIN_COPIED_WORD_COUNT]
    }
    runs = groupby(tokens, key=lambda token: token in copied_tokens)
    return [list(run) for is_copied, run in runs if is_copied]


def find_overused_words(tokens: list[Token], prompt_tokens: list[Token]) -> list[list[Token]]:
    """Return the occurrences of each overused word, most used first.

    Inflections count as one word. Names and the prompt's words are exempt: the topic needs them.
    """
    prompt_lemmas = {get_lemma(token.lowercase) for token in prompt_tokens}
    occurrences_by_lemma = defaultdict(list)
    for token in tokens:
        if _CONTENT_WORD_PATTERN.fullmatch(token.lowercase):
            occurrences_by_lemma[get_lemma(token.lowercase)].append(token)
    overused_words = [
        occurrences
        for lemma, occurrences in occurrences_by_lemma.items()
        if len(occurrences) >= max(MIN_OVERUSE_COUNT, MIN_OVERUSE_RATIO * len(tokens))
        and lemma not in prompt_lemmas
        and not _FUNCTION_WORD_PATTERN.fullmatch(lemma)
        and any(token.text.islower() for token in occurrences)
    ]
    return sorted(overused_words, key=len, reverse=True)[:MAX_OVERUSED_WORD_COUNT]


def _generate_ngrams(tokens: list[Token]) -> Iterator[tuple[str, ...]]:
    words = [token.lowercase for token in tokens]
    for index in range(len(words) - MIN_COPIED_WORD_COUNT + 1):
        yield tuple(words[index : index + MIN_COPIED_WORD_COUNT])
