"""Splits an essay into words and sentences. Every index here counts code points."""

import re
from dataclasses import dataclass

from bandstep.analysis.results import RuleCode

ADDRESS_MASK = "_"

_ASCII_EQUIVALENTS = str.maketrans("’‘ʼ´`‐‑\u00a0\u3000\t\r", "'''''--   \n")
_ADDRESS_PATTERN = re.compile(r"(?<!\S)(?=\S*(?:@|://|www\.|\.(?:com|org|net|edu|gov)\b))\S*\w")
# \w excludes the combining accents U+0300 to U+036F.
_WORD_PATTERN = re.compile(r"\w[\w\u0300-\u036f]*(?:['-][\w\u0300-\u036f]+)*")
# The single letters are those of "e.g." and "i.e.".
_NONFINAL_ABBREVIATION_PATTERN = re.compile("mrs?|ms|dr|prof|st|vs|approx|eg|ie|e|g")
_FINAL_ABBREVIATION_PATTERN = re.compile("[a-z]|etc|inc|ltd|[ap]m")
_SENTENCE_END_PATTERN = re.compile(r"(?<!\.)[.!?]\s")


@dataclass(frozen=True)
class Token:
    text: str
    start: int

    @property
    def end(self) -> int:
        return self.start + len(self.text)

    @property
    def lowercase(self) -> str:
        return self.text.lower()


Sentence = list[Token]


@dataclass(frozen=True)
class Finding:
    """A candidate annotation. It may overlap others."""

    start: int
    end: int
    rule_code: RuleCode
    suggestion: str | None = None
    occurrence_count: int | None = None


def normalize_text(text: str) -> str:
    """Return text with ASCII apostrophes and spaces, and with web and mail addresses masked.

    Each character keeps its index.
    """
    return _ADDRESS_PATTERN.sub(
        lambda match: ADDRESS_MASK * len(match[0]), text.translate(_ASCII_EQUIVALENTS)
    )


def split_words(text: str) -> list[Token]:
    return [Token(match[0], match.start()) for match in _WORD_PATTERN.finditer(text)]


def split_sentences(text: str) -> list[Sentence]:
    sentences: list[Sentence] = []
    for token in split_words(text):
        if not sentences or _is_sentence_boundary(text, sentences[-1][-1], token):
            sentences.append([])
        sentences[-1].append(token)
    return sentences


def copy_initial_capital(original: str, replacement: str) -> str:
    """Return replacement, with a capital first letter if original has one."""
    return replacement[0].upper() + replacement[1:] if original[0].isupper() else replacement


def _is_sentence_boundary(text: str, previous_token: Token, token: Token) -> bool:
    separator = text[previous_token.end : token.start]
    is_capitalized = token.text[0].isupper()
    if is_capitalized and "\n" in separator:
        return True
    if separator.startswith("."):
        if _NONFINAL_ABBREVIATION_PATTERN.fullmatch(previous_token.lowercase):
            return False
        if _FINAL_ABBREVIATION_PATTERN.fullmatch(previous_token.lowercase):
            return is_capitalized and " " in separator
    if is_capitalized:
        return any(mark in separator for mark in ".!?")
    return _SENTENCE_END_PATTERN.search(separator) is not None
