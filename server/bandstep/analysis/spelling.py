"""Finds misspelled words and ranks their corrections."""

import math
import re
from collections.abc import Iterator

from symspellpy import Verbosity

from bandstep.analysis.dictionary import is_english_word, load_suggestion_index
from bandstep.analysis.results import RuleCode
from bandstep.analysis.text import Finding, Sentence, Token, copy_initial_capital

# Misspellings past this count get no suggestion, which bounds the time that gibberish takes.
MAX_SUGGESTION_COUNT = 150

_CHECKED_WORD_PATTERN = re.compile(r"[A-Za-z][a-z']+")
# The word frequencies come from the web and from subtitles, where these are common.
_OFFENSIVE_WORD_PATTERN = re.compile(
    ".*(?:fuck|shit|bitch|cunt|porn|slut|whore|nigg|piss|dildo|masturb|blowjob|orgasm).*"
    "|(?:ass|arse|asshole|anal|anus|bastard|boob|cock|crap|cum|damn|dick|dyke|fag|faggot|horny|milf"
    "|negro|nude|orgy|penis|pussy|pussies|rape|raped|retard|sex|sexy|tit|twat|vagina|wank)(?:e?s)?"
)
_MIN_CAPITALIZED_TYPO_LENGTH = 6
_MAX_WORD_PAIR_LENGTH = 30
_COMMON_WORD_FREQUENCY = 20_000_000

# Terms of a candidate's score. One point equals a tenfold word frequency.
_EDIT_PENALTY = 2.5
_SAME_CONSONANTS_BONUS = 2.0
_SAME_LETTERS_BONUS = 1.5
_SAME_INITIAL_BONUS = 1.0
_OMISSION_BONUS = 1.0
_WORD_PAIR_BONUS = 1.0


def find_misspellings(sentences: list[Sentence], prompt_tokens: list[Token]) -> Iterator[Finding]:
    """Yield the words that are not English, not names and not in the prompt."""
    names = [token for sentence in sentences for token in sentence[1:] if token.text[0].isupper()]
    accepted_words = {name.text for name in names} | {
        spelling for token in prompt_tokens for spelling in (token.text, token.text.capitalize())
    }
    tokens = [part for sentence in sentences for word in sentence for part in _split_compound(word)]
    misspelled_indexes = [
        index
        for index, token in enumerate(tokens)
        if token.text not in accepted_words and _is_misspelled(token)
    ]
    for rank, index in enumerate(misspelled_indexes):
        suggestion = _suggest_spelling(tokens, index) if rank < MAX_SUGGESTION_COUNT else None
        yield Finding(tokens[index].start, tokens[index].end, RuleCode.SPELLING, suggestion)


def _split_compound(token: Token) -> list[Token]:
    """Split token at its hyphens, unless it may be a name such as "Ji-hyeon"."""
    if not token.text.islower() or is_english_word(token.text.replace("-", "")):
        return [token]
    return [Token(part[0], token.start + part.start()) for part in re.finditer("[^-]+", token.text)]


def _is_misspelled(token: Token) -> bool:
    if not _CHECKED_WORD_PATTERN.fullmatch(token.text) or is_english_word(token.lowercase):
        return False
    return token.text.islower() or _is_typo_of_common_word(token.lowercase)


def _is_typo_of_common_word(word: str) -> bool:
    """Distinguish "Becuase" from a name at the start of a sentence."""
    if len(word) < _MIN_CAPITALIZED_TYPO_LENGTH:
        return False
    candidates = load_suggestion_index().lookup(word, Verbosity.TOP, max_edit_distance=1)
    # The library's list has names too, and "Daniela" is not a typo of "Daniel".
    return any(
        candidate.count >= _COMMON_WORD_FREQUENCY and word.rstrip("aio") != candidate.term
        for candidate in candidates
    )


def _suggest_spelling(tokens: list[Token], index: int) -> str | None:
    word = tokens[index].lowercase
    candidates = [
        candidate
        for candidate in load_suggestion_index().lookup(word, Verbosity.ALL)
        if not _OFFENSIVE_WORD_PATTERN.fullmatch(candidate.term)
    ]
    if all(candidate.distance > 1 for candidate in candidates) and (pair := _split_word_pair(word)):
        return pair
    scores: dict[str, float] = {
        candidate.term: math.log10(candidate.count)
        - _EDIT_PENALTY * candidate.distance
        + _score_similarity(word, candidate.term)
        + _WORD_PAIR_BONUS * _count_known_word_pairs(tokens, index, candidate.term)
        for candidate in candidates
    }
    if not scores:
        return None
    return copy_initial_capital(tokens[index].text, max(scores, key=lambda term: scores[term]))


def _split_word_pair(word: str) -> str | None:
    """Return "some people" for "somepeople"."""
    if len(word) > _MAX_WORD_PAIR_LENGTH:
        return None
    pairs = (f"{word[:index]} {word[index:]}" for index in range(1, len(word)))
    return next((pair for pair in pairs if pair in load_suggestion_index().bigrams), None)


def _score_similarity(word: str, candidate: str) -> float:
    """Favour the commonest misspellings: wrong vowels, and doubled, swapped or omitted letters."""
    return (
        _SAME_CONSONANTS_BONUS * (_extract_consonants(word) == _extract_consonants(candidate))
        + _SAME_LETTERS_BONUS * (set(word) == set(candidate))
        + _SAME_INITIAL_BONUS * (word[0] == candidate[0])
        + _OMISSION_BONUS * (len(candidate) > len(word))
    )


def _extract_consonants(word: str) -> str:
    return re.sub(r"(.)\1+", r"\1", re.sub("[aeiouy']", "", word))


def _count_known_word_pairs(tokens: list[Token], index: int, candidate: str) -> int:
    """Count the neighbours of tokens[index] that form a common pair with candidate."""
    pairs = [f"{token.lowercase} {candidate}" for token in tokens[max(index - 1, 0) : index]]
    pairs += [f"{candidate} {token.lowercase}" for token in tokens[index + 1 : index + 2]]
    return sum(pair in load_suggestion_index().bigrams for pair in pairs)
