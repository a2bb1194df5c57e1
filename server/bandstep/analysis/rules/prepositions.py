"""Wrong, missing and redundant prepositions."""

from bandstep.analysis.results import RuleCode
from bandstep.analysis.rules.patterns import PHRASE_END, POSSESSIVE
from bandstep.analysis.rules.rule import Rule, RuleTable, remove_last_word

PREPOSITION_RULES: RuleTable = {
    RuleCode.PREPOSITION: [
        Rule("of|from", "on", before="depend(?:s|ed|ing)? ", after=" (?!course)"),
        Rule("on|about", "in", before="interested ", after=" (?!the other hand)"),
        Rule("with", "to", before="according "),
        Rule("of", "for", before="responsible ", except_after="most|least|more"),
        Rule("from", "of", before="afraid ", after=" (?!the (?:start|beginning))"),
        Rule("on", "to", before="pay(?:s|ing)? (?:more )?attention "),
        Rule("in", "on", before=r"(?:^|[.!?,]\s*|but )", after=r" the other hand\b"),
        Rule("in", "from", before=r"(?:^|[.!?,]\s*|but )", after=" my point of view"),
        Rule("on", "in", before=r"(?:^|[.!?,]\s*|but )", after=r" my opinion\b"),
        Rule(
            "in",
            "on",
            before="(?:information|find|found|search|available|things|time) ",
            after=f" the internet{PHRASE_END}",
        ),
        Rule("despite of", remove_last_word),
        Rule(
            "discuss(?:es|ed|ing)? about",
            remove_last_word,
            after=rf" (?:the|this|these|it|what|how|{POSSESSIVE})\b",
            except_after="(?:much|nothing|something|lot) to",
        ),
        Rule(
            "(?:go|goes|going|went|come|came) to",
            remove_last_word,
            after=f" (?:home|abroad)(?:,|{PHRASE_END})",
        ),
        Rule(
            "listen(?:s|ed|ing)?",
            lambda verb: f"{verb} to",
            after=r" (?:music|me|him|them|us|the radio)\b",
        ),
        Rule(
            "explain(?:s|ed)?", lambda verb: f"{verb} to", after=" (?:me|us) (?:how|what|why|the) "
        ),
    ],
}
