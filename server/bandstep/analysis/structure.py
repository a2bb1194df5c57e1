"""Counts paragraphs, kinds of sentence and linking devices."""

import re
from collections import Counter

from bandstep.analysis.results import LinkingDevice, SentenceVariety
from bandstep.analysis.text import Sentence
from bandstep.scoring.words import count_words

MAX_SHORT_SENTENCE_WORD_COUNT = 10
MIN_LONG_SENTENCE_WORD_COUNT = 26

# A question word that opens a sentence usually asks a question, so it needs a space before it.
_SUBORDINATOR_PATTERN = re.compile(
    r"\b(?:although|though|because(?! of)|if|unless|whereas|while|whilst|whether|when|whenever"
    r"|so that|as long as|as soon as|(?<= )(?:which|who|whom|whose|where)"
    r"|that (?:i|he|she|it|we|they|there|the|is|are|can|will))\b",
    re.IGNORECASE,
)
_LINKING_DEVICE_PATTERN = re.compile(
    r"\b(?:firstly|secondly|thirdly|finally|lastly|first of all|to begin with|subsequently"
    "|meanwhile|afterwards|after that|moreover|furthermore|in addition|additionally|besides"
    "|what is more|however|nevertheless|nonetheless|on the one hand|on the other hand|in contrast"
    "|by contrast|on the contrary|conversely|although|even though|whereas|despite|in spite of"
    "|instead|similarly|likewise|in comparison|therefore|consequently|as a result|thus|hence"
    "|as a consequence|for this reason|because|due to|owing to|for example|for instance|such as"
    "|in particular|in other words|in fact|in conclusion|to conclude|to sum up|in summary"
    # These link only when they open a sentence: "First, ...", but not "the first year".
    r"|(?:^|(?<=[.!?] ))(?:first|second|third|next|then|also|overall)(?=,))\b",
    re.IGNORECASE | re.MULTILINE,
)


def count_paragraphs(text: str) -> int:
    """Count the lines that have a word: on a phone, one line break starts a paragraph."""
    return sum(count_words(line) > 0 for line in text.splitlines())


def measure_sentence_variety(text: str, sentences: list[Sentence]) -> SentenceVariety:
    sentence_texts = [text[sentence[0].start : sentence[-1].end] for sentence in sentences]
    word_counts = [count_words(sentence_text) for sentence_text in sentence_texts]
    short_count = sum(count <= MAX_SHORT_SENTENCE_WORD_COUNT for count in word_counts)
    long_count = sum(count >= MIN_LONG_SENTENCE_WORD_COUNT for count in word_counts)
    return SentenceVariety(
        short_count=short_count,
        medium_count=len(sentences) - short_count - long_count,
        long_count=long_count,
        complex_count=len(list(filter(_SUBORDINATOR_PATTERN.search, sentence_texts))),
    )


def count_linking_devices(text: str) -> list[LinkingDevice]:
    """Return the linking devices in text, most used first."""
    counts = Counter(phrase.lower() for phrase in _LINKING_DEVICE_PATTERN.findall(text))
    return [LinkingDevice(phrase, count) for phrase, count in counts.most_common()]
