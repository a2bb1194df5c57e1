import re
from collections.abc import Callable, Iterator, Mapping
from dataclasses import KW_ONLY, dataclass
from functools import cached_property
from typing import Self

from bandstep.analysis.results import RuleCode
from bandstep.analysis.text import Finding, copy_initial_capital

_EXCEPTION_WINDOW_LENGTH = 40


@dataclass(frozen=True)
class Rule:
    """One error. All fields but correction are case-insensitive regular expressions.

    Attributes:
        target: The whole words to annotate.
        correction: Their replacement, or a function of the lowercase target that returns the
            replacement, or None if the target is correct.
        before: What must precede target, with the separating space.
        after: What must follow target, with the separating space.
        except_after: Words that cancel the rule when they directly precede the whole match.
    """

    target: str
    correction: str | Callable[[str], str | None]
    _: KW_ONLY
    before: str = ""
    after: str = ""
    except_after: str = ""

    @classmethod
    def from_replacements(cls, replacements: Mapping[str, str], **context: str) -> Self:
        """Return a rule that replaces each key of replacements with its value."""
        return cls("|".join(replacements), replacements.get, **context)

    def find_errors(self, text: str, rule_code: RuleCode) -> Iterator[Finding]:
        for match in self._pattern.finditer(text):
            target = match["target"]
            replacement = self._get_replacement(target.lower())
            if replacement and replacement != target and not self._is_exception(match):
                start, end = match.span("target")
                yield Finding(start, end, rule_code, copy_initial_capital(target, replacement))

    @cached_property
    def _pattern(self) -> re.Pattern[str]:
        word_boundary = r"(?:(?<![\w'-])|(?![\w'-]))"
        return re.compile(
            rf"{word_boundary}(?:{self.before})(?P<target>{self.target})(?![\w'-])(?={self.after})",
            re.IGNORECASE,
        )

    def _get_replacement(self, target: str) -> str | None:
        return self.correction if isinstance(self.correction, str) else self.correction(target)

    def _is_exception(self, match: re.Match[str]) -> bool:
        if not self.except_after:
            return False
        pattern = re.compile(rf"\b(?:{self.except_after}) +$", re.IGNORECASE)
        window_start = max(match.start() - _EXCEPTION_WINDOW_LENGTH, 0)
        return pattern.search(match.string, window_start, match.start()) is not None


RuleTable = Mapping[RuleCode, list[Rule]]


def apply_rules(text: str, table: RuleTable) -> Iterator[Finding]:
    for rule_code, rules in table.items():
        for rule in rules:
            yield from rule.find_errors(text, rule_code)


def remove_first_word(phrase: str) -> str:
    return phrase.partition(" ")[2]


def remove_last_word(phrase: str) -> str:
    return phrase.rpartition(" ")[0]
