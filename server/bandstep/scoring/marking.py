"""Marking of typed and selected answers."""

import re
import unicodedata
from collections.abc import Collection, Iterable
from itertools import product

# "ー" is what the hyphen key types on a Japanese keyboard.
_PUNCTUATION_STYLES = str.maketrans(
    dict.fromkeys("‘’‛ʼ`´′｀", "'") | dict.fromkeys("‐‑‒–—―−﹘ーｰ", "-")
)
_FINAL_PUNCTUATION = " .,;:!?。、"
_SPACED_HYPHEN_PATTERN = re.compile(r" ?-+ ?")
_THOUSANDS_SEPARATOR_PATTERN = re.compile(r"(?<=\d),(?=\d{3}(?!\d))")
_TIME_SEPARATOR_PATTERN = re.compile(r"(?<=\d):(?=\d\d)")
_MERIDIEM_PATTERN = re.compile(r"(?<=\d) ?([ap])\.m\b\.?")
# Two short numbers, as in "5 6" or "5-6", are two guesses and stay apart.
_GROUPED_DIGITS_PATTERN = re.compile(r"\d(?:[ -]?\d){5,}|\d(?: ?\d){2,}")
_SPACE_BESIDE_NUMBER_PATTERN = re.compile(r"(?<=\d) (?=\D)|(?<=\D) (?=\d)")
_OPTIONAL_PART_PATTERN = re.compile(r"\(([^()]*)\)")
_NUMBER_WORD_PATTERN = re.compile(
    r"(?:(?:zero|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve"
    r"|(?:thir|four|fif|six|seven|eigh|nine)teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty"
    r"|hundred|thousand|million)-?)+"
)


def mark_text_answer(
    answer: str, accepted_answers: Iterable[str], max_word_count: int, allows_number: bool
) -> bool:
    """Return whether answer is within the word limit and matches a form of accepted_answers."""
    accepted_keys = {
        _build_comparison_key(form)
        for accepted_answer in accepted_answers
        for form in expand_accepted_answer(accepted_answer)
    }
    return _build_comparison_key(answer) in accepted_keys and is_within_word_limit(
        answer, max_word_count, allows_number
    )


def mark_selected_options(selected_keys: Collection[str], correct_keys: Collection[str]) -> int:
    """Return one mark per correct option. Selecting more options than the key has earns none."""
    selection = set(selected_keys)
    return len(selection & set(correct_keys)) if len(selection) <= len(correct_keys) else 0


def expand_accepted_answer(accepted_answer: str) -> list[str]:
    """Return the non-empty forms of accepted_answer, with and without each part in parentheses."""
    # Splitting on a capturing pattern puts the optional parts at the odd indexes.
    parts = _OPTIONAL_PART_PATTERN.split(accepted_answer)
    choices = [(part, "") if index % 2 else (part,) for index, part in enumerate(parts)]
    forms = (" ".join("".join(combination).split()) for combination in product(*choices))
    return [form for form in forms if form]


def is_within_word_limit(answer: str, max_word_count: int, allows_number: bool) -> bool:
    """Return whether answer has at most max_word_count words. allows_number exempts numbers."""
    tokens = _normalize_answer(answer).split()
    words = [token for token in tokens if not (allows_number and _is_number(token))]
    return len(words) <= max_word_count


def _is_number(token: str) -> bool:
    has_digit = any(character.isdigit() for character in token)
    return has_digit or _NUMBER_WORD_PATTERN.fullmatch(token) is not None


def _build_comparison_key(answer: str) -> str:
    return _SPACE_BESIDE_NUMBER_PATTERN.sub("", _normalize_answer(answer))


def _normalize_answer(answer: str) -> str:
    text = unicodedata.normalize("NFKC", answer.translate(_PUNCTUATION_STYLES)).casefold()
    text = " ".join(text.split()).rstrip(_FINAL_PUNCTUATION)
    return _normalize_numbers(_SPACED_HYPHEN_PATTERN.sub("-", text))


def _normalize_numbers(text: str) -> str:
    text = _THOUSANDS_SEPARATOR_PATTERN.sub("", text)
    text = _TIME_SEPARATOR_PATTERN.sub(".", text)
    text = _MERIDIEM_PATTERN.sub(r" \1m", text)
    return _GROUPED_DIGITS_PATTERN.sub(lambda match: re.sub(r"\D", "", match[0]), text)
