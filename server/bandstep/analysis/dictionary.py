"""Which words are English, in UK or US spelling.

Neither library's list is enough alone: pyspellchecker's lacks "colour" and "organise", and
symspellpy's lacks "favorite" and "traveled".
"""

import re
from functools import cache
from importlib.resources import files

from spellchecker import SpellChecker
from symspellpy import SymSpell

# Rarer words are accepted but never suggested, which also keeps the suggestion index small.
MIN_SUGGESTION_FREQUENCY = 400_000
# The same cut-off in pyspellchecker's smaller corpus.
_MIN_US_SUGGESTION_FREQUENCY = 1_000

_ADDITIONAL_WORDS_FILE = files("bandstep.analysis") / "additional_words.txt"
_PREFIX_PATTERN = re.compile(
    r"^(?:anti|bio|cyber|eco|geo|hyper|macro|mega|micro|multi|nano|neo|neuro|non|over|semi|socio)"
    r"(?=[a-z]{4}|$)"
)
_UK_SUFFIX_PATTERN = re.compile(r"(?<=[a-z]{4})is(?=(?:e[sdr]?|ers|ing|able|ations?|ational)$)")


@cache
def load_suggestion_index() -> SymSpell:
    """Return the common words and word pairs with their frequencies."""
    index = SymSpell(count_threshold=MIN_SUGGESTION_FREQUENCY)
    data_directory = files("symspellpy")
    index.load_dictionary(str(data_directory / "frequency_dictionary_en_82_765.txt"), 0, 1)
    index.load_bigram_dictionary(
        str(data_directory / "frequency_bigramdictionary_en_243_342.txt"), 0, 2
    )
    for word, frequency in _load_us_dictionary().word_frequency.items():
        if frequency >= _MIN_US_SUGGESTION_FREQUENCY and word not in index.words:
            index.create_dictionary_entry(word, MIN_SUGGESTION_FREQUENCY)
    return index


def is_english_word(word: str) -> bool:
    """Return whether the lowercase word is spelled correctly."""
    stem = re.sub(r"'(?:s|ll|d|ve|re)$", "", word)
    variants = {word, stem, _UK_SUFFIX_PATTERN.sub("iz", stem), _PREFIX_PATTERN.sub("", stem)}
    is_prefix = _PREFIX_PATTERN.fullmatch(word) is not None
    return is_prefix or not _load_vocabulary().isdisjoint(variants)


@cache
def _load_us_dictionary() -> SpellChecker:
    return SpellChecker(language="en")


@cache
def _load_vocabulary() -> frozenset[str]:
    index = load_suggestion_index()
    return frozenset(_ADDITIONAL_WORDS_FILE.read_text(encoding="utf-8").split()).union(
        index.words, index.below_threshold_words, _load_us_dictionary()
    )
