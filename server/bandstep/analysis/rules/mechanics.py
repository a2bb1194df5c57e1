"""Errors in apostrophes, capital letters and spacing, and words typed twice."""

import re
from collections.abc import Iterator

from bandstep.analysis.results import RuleCode
from bandstep.analysis.rules.patterns import CLAUSE_START
from bandstep.analysis.rules.rule import Rule, RuleTable, remove_last_word
from bandstep.analysis.text import ADDRESS_MASK, Finding, Sentence

_CONTRACTIONS = (
    "don't|doesn't|didn't|isn't|aren't|wasn't|weren't|haven't|hasn't|hadn't|can't|won't|couldn't"
    "|wouldn't|shouldn't|I've|you're|you've|you'll|they're|they've|they'll|that's|there's|what's"
)
_PROPER_NOUN = (
    "english|spanish|chinese|japanese|korean|vietnamese|british|(?:american|european|asian|african"
    "|australian|canadian|mexican)s?|america|europe|asia|africa|australia|canada|mexico|england"
    "|britain|spain|france|germany|italy|india|japan|korea|vietnam|london|united states"
    "|(?:mon|tues|wednes|thurs|fri|satur|sun)days?"
    "|january|february|april|june|july|september|october|november|december"
)
# Other words can be correct twice in a row: "had had", "that that", "log in in".
_UNREPEATABLE_WORDS = "the|an|and|of|with|they|we|i|their|your|my|be|because|will|would|should|but"

_SPACING_ERROR_PATTERNS = [
    re.compile(r"(?<![\w'-])(?P<left>[\w'-]+) +(?P<mark>[,;!?]|\.(?![.\d]))(?P<right>[\w'-]*)"),
    re.compile(r"(?<![\w'-])(?P<left>[\w'-]+)(?P<mark>[,;!?])(?P<right>[A-Za-z][\w'-]*)"),
    re.compile(r"(?<![\w'-])(?P<left>[\w'-]{2,})(?P<mark>\.)(?P<right>(?:[A-Z][a-z]|I\b)[\w'-]*)"),
]

MECHANICS_RULES: RuleTable = {
    RuleCode.APOSTROPHE: [
        Rule.from_replacements(
            {word.lower().replace("'", ""): word for word in _CONTRACTIONS.split("|")}
        ),
        Rule("i(?-i:m)", "I'm", after=" (?-i:[a-z])", except_after=r"(?:mrs?|ms|dr)\.?"),
        Rule("its", "it's", after=" (?:(?-i:an?)|the|not|because|going to|been|okay|ok|like) "),
        Rule(
            "its", "it's", after=" (?:important|good|better|hard|easy|difficult) (?:to|for|that) "
        ),
        Rule("it's", "its", after=r" own\b"),
        Rule("lets", "let's", before=CLAUSE_START, after=r" (?:say|take|look|talk|start)\b"),
    ],
    RuleCode.REPEATED_WORD: [
        Rule(
            "|".join(f"{word} {word}" for word in _UNREPEATABLE_WORDS.split("|")), remove_last_word
        ),
    ],
    RuleCode.CAPITALIZATION: [
        Rule("(?-i:i)(?:'(?:m|ve|ll|d))?", str.capitalize, after=r"(?!\.e\b|\)|[\u0300-\u036f])"),
        Rule(f"(?=(?-i:[a-z]))(?:{_PROPER_NOUN})", str.title),
    ],
}


def find_lowercase_sentence_starts(sentences: list[Sentence]) -> Iterator[Finding]:
    for token, *_ in sentences:
        if token.text.islower() and token.text[0].islower():
            yield Finding(token.start, token.end, RuleCode.CAPITALIZATION, token.text.capitalize())


def find_spacing_errors(text: str) -> Iterator[Finding]:
    """Yield each punctuation mark that follows a space or lacks one after it, with its words."""
    for pattern in _SPACING_ERROR_PATTERNS:
        for match in pattern.finditer(text):
            suggestion = match.expand(r"\g<left>\g<mark> \g<right>").rstrip()
            if ADDRESS_MASK not in suggestion:
                yield Finding(match.start(), match.end(), RuleCode.PUNCTUATION_SPACING, suggestion)
