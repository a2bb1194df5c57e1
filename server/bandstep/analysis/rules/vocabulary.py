"""Errors in the choice of a word."""

from bandstep.analysis.results import RuleCode
from bandstep.analysis.rules.patterns import (
    CLAUSE_START,
    MODAL,
    NEGATED_DO,
    PHRASE_END,
    POSSESSIVE,
)
from bandstep.analysis.rules.rule import Rule, RuleTable

_DO_TO_MAKE = {"do": "make", "does": "makes", "did": "made", "doing": "making", "done": "made"}
_MAKE_TO_DO = {"make": "do", "makes": "does", "making": "doing"}
_TWO_WORD_PHRASES = (
    "a lot|a bit|a little|as well|at least|each other|even though|every time|high school|in fact"
    "|in front|in order|in spite|no one|of course|thank you|more than|for example"
)

VOCABULARY_RULES: RuleTable = {
    # The spelling library ranks "act" first.
    RuleCode.SPELLING: [Rule("(?-i:ect)", "etc")],
    RuleCode.WORD_BOUNDARY: [
        Rule.from_replacements(
            {phrase.replace(" ", ""): phrase for phrase in _TWO_WORD_PHRASES.split("|")}
        ),
        Rule(
            "(?:my|your|him|her|it) self|(?:our|your|them) selves",
            lambda phrase: phrase.replace(" ", ""),
            after="(?! (?:esteem|confiden|respect|control|worth|image|disciplin|aware|stud))",
        ),
        Rule(
            "now a days|now days|further more(?=,)|more over(?=,)|there fore|with out(?! of)"
            "|(?:every|some|any) where|(?:every|some|any) thing|some one(?! [a-z]+ed )",
            lambda phrase: phrase.replace("now days", "nowadays").replace(" ", ""),
        ),
        Rule("some times", "sometimes", before=CLAUSE_START, after="(?! of| are)"),
        Rule(
            "everyday",
            "every day",
            after=r" ?[.!?]| (?:i|you|we|they|to|in|for)\b",
            except_after="the",
        ),
        Rule("apart", "a part", before="(?:be|being|is|are|was|were|become) ", after=" of "),
    ],
    RuleCode.CONFUSED_WORD: [
        Rule("their", "there", after=r" (?:is|are|was|were|will be)(?![\w-])"),
        Rule("there|they're", "their", after=" own ", except_after="people|who live|living"),
        Rule(
            "there|they",
            "their",
            before="(?:with|for|of|on|in|about|from|to) ",
            after=r" (?:life|lives|friends|family|families|parents?|children|future|homework)\b",
        ),
        Rule("you're", "your", after=" own "),
        Rule("your", "you're", after=" (?:(?-i:an?)|the|not|going to|gonna) "),
        Rule("then", "than", before="rather "),
        Rule(
            "then",
            "than",
            before="(?:more|less|better|worse|easier|harder|higher|lower|faster|bigger) ",
            after=r" (?:\d+|one|two|half|ever|before|me|them|us|others|just|being|having)\b",
        ),
        Rule(
            "to",
            "too",
            before="(?:is|are|was|were|it's|be) ",
            after=r" (?:much|late|hard|difficult|expensive|young|big|small|easy|busy|tired)"
            r"\b(?!-| work)",
        ),
        Rule("loose", "lose", before=f"(?:{MODAL}|{NEGATED_DO}|i|we|they|(?:want|going|not) to) "),
        Rule.from_replacements(
            {"affect": "effect", "affects": "effects"},
            before="(?:an|the|positive|negative|big|good|bad) ",
            after=" (?:on|of) ",
        ),
        Rule("effect", "affect", before=f"{MODAL} ", after=rf" (?:{POSSESSIVE}|you|them|us|me)\b"),
        Rule("advise", "advice", before="(?:for|good|bad|an|of|my|your|their|give|giving|get) "),
        Rule("dose", "does", before="(?:he|she|it) "),
        Rule("weather", "whether", after=r" or not\b", except_after="the|good|bad|hot|cold"),
        Rule("collage", "college", before="(?:go|going|went|get|getting) (?:in)?to "),
        Rule("where", "were", before="(?:we|they) ", except_after="are|were"),
        Rule("how", "who", before=f"{CLAUSE_START}people ", after=" (?:are|have) "),
    ],
    RuleCode.COLLOCATION: [
        Rule.from_replacements(
            _DO_TO_MAKE,
            after=" (?:an?|many|some|the same|a lot of) (?:big |good |bad )?"
            f"(?:mistake|decision|effort|choice)s?(?:,| and |(?! ha[sv]| do){PHRASE_END})",
        ),
        Rule.from_replacements(
            _MAKE_TO_DO,
            after=f" (?:{POSSESSIVE} |some )?(?:homework|housework|research|exercise)"
            f"(?! of){PHRASE_END}",
        ),
        Rule.from_replacements(
            {"make": "commit", "makes": "commits", "made": "committed", "making": "committing"},
            after=f" (?:a crime|crimes){PHRASE_END}",
            except_after="be|been|is|was|are|were",
        ),
        Rule.from_replacements(
            {"say": "tell", "says": "tells", "said": "told", "saying": "telling"},
            after=r" (?:the truth|a lie|lies)(?:[.,!?]| to )",
        ),
        Rule.from_replacements(
            {"make": "take", "makes": "takes", "making": "taking"},
            after=f" (?:a photo|photos){PHRASE_END}",
        ),
    ],
    RuleCode.INFORMAL_WORD: [
        Rule.from_replacements(
            {
                "gonna": "going to",
                "wanna": "want to",
                "gotta": "have to",
                "kinda": "kind of",
                "sorta": "sort of",
                "dunno": "do not know",
                "cuz": "because",
                "coz": "because",
                "thru": "through",
                "ppl": "people",
            }
        ),
        Rule("(?-i:u)", "you", after=" (?!turn|shape)"),
    ],
}
