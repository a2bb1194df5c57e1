"""Errors inside a noun phrase: its article, number and comparison."""

from bandstep.analysis import inflection
from bandstep.analysis.results import RuleCode
from bandstep.analysis.rules.patterns import PHRASE_END, POSSESSIVE, WORD
from bandstep.analysis.rules.rule import Rule, RuleTable, remove_first_word

_COUNTABLE_NOUN = (
    "student|teacher|parent|friend|person|child|kid|thing|reason|way|problem|idea|example|job"
    "|country|city|year|month|week|day|hour|minute|school|class|subject|activity|opportunity|skill"
    "|mistake|decision|choice|option|opinion|goal|advantage|disadvantage|factor|book|car|company"
)
_PLURAL_NOUN = (
    "students|teachers|friends|persons|children|things|problems|ideas|examples|jobs|countries"
    "|cities|years|months|weeks|days|activities|opportunities|decisions|choices|opinions|goals"
)
_UNCOUNTABLE_NOUN = "information|advice|homework|housework|equipment|furniture|luggage|feedback"
_SHORT_ADJECTIVE = "easy|big|small|cheap|fast|hard|high|low|old|young|strong|rich|smart|tall"
_COMPARATIVE = (
    "better|worse|easier|bigger|smaller|cheaper|faster|harder|higher|lower|older|younger|stronger"
    "|richer|smarter|happier|healthier|safer|quicker|closer|longer|larger|wiser|nicer"
)
# Both skip capitals, because an abbreviation takes the article of its first letter's name.
_VOWEL_SOUND = (
    r"(?!(?:and|or|are|is|in|on|of|at|as|an|if|it|into|also|alot|one|once)\b|eu|ew|one-)"
    "(?-i:[aeio][a-z]{2}|un(?!i|an)|unim|unin|u[glmp]|ur[bg]|hour|honest|hono)"
)
_CONSONANT_SOUND = (
    "(?-i:(?:good|great|big|new|very|lot|person|student|teacher|job|better|bad|positive|negative"
    r"|different|problem|little|small|high|huge|university|unique|useful|uniform|user|unit)\b)"
)
# A capital "A" inside a sentence is a label, as in "Town A attracts".
_ARTICLE_A = r"(?-i:a)|(?:^|(?<=[.!?] )|(?<=\n))a"
_LABELLED_NOUN = "grade|year|level|class|part|number|plan|option|group|type|vitamin|letter|an"

NOUN_RULES: RuleTable = {
    RuleCode.UNCOUNTABLE_NOUN: [
        Rule(
            f"(?:{_UNCOUNTABLE_NOUN}|knowledge|software|pollution|music)s",
            lambda noun: noun.removesuffix("s"),
        ),
        Rule(
            f"an? (?:good |bad |great |useful )?(?:{_UNCOUNTABLE_NOUN}|research|evidence|news)",
            remove_first_word,
            after=PHRASE_END,
        ),
        Rule(
            "many",
            "much",
            after=f" (?:{_UNCOUNTABLE_NOUN}|money|knowledge|traffic|pollution){PHRASE_END}",
        ),
    ],
    RuleCode.IRREGULAR_FORM: [
        Rule(
            "lifes|wifes|knifes|halfs|shelfs|thiefs", lambda noun: f"{noun.rpartition('f')[0]}ves"
        ),
        Rule.from_replacements(
            {
                "childs": "children",
                "childrens": "children",
                "womans": "women",
                "womens": "women",
                "mens": "men",
                "tooths": "teeth",
            },
            after=f",|{PHRASE_END}",
        ),
    ],
    RuleCode.SINGULAR_PLURAL: [
        Rule(
            _COUNTABLE_NOUN,
            inflection.convert_to_plural,
            before="(?:many|several|these|those|few|multiple|various|two|three|four|five|ten) "
            "(?:different |other |good |new |main )?",
            after=PHRASE_END,
            except_after=_LABELLED_NOUN,
        ),
        Rule(
            _COUNTABLE_NOUN,
            inflection.convert_to_plural,
            before=f"one of (?:the|{POSSESSIVE}) (?!class)"
            f"(?:most {WORD} |best |biggest |main |favou?rite )?",
            after=PHRASE_END,
        ),
        Rule(
            _PLURAL_NOUN,
            inflection.convert_to_singular,
            before="(?:every|another|(?-i:an?)) (?:good |bad |new |big |great |different )?",
            after=PHRASE_END,
            except_after="one",
        ),
        Rule("this", "these", after=f" (?:things|reasons|ideas|days|activities)(?:,|{PHRASE_END})"),
        Rule(
            "others", "other", after=r" (?:people|persons?|students|countries)\b", except_after="in"
        ),
    ],
    # "Another" already contains the article.
    RuleCode.COLLOCATION: [Rule("(?-i:an?) another", remove_first_word)],
    RuleCode.A_OR_AN: [
        Rule(_ARTICLE_A, "an", after=f" {_VOWEL_SOUND}", except_after=_LABELLED_NOUN),
        Rule("an", "a", after=f" {_CONSONANT_SOUND}"),
    ],
    RuleCode.COMPARATIVE_FORM: [
        Rule("more (?:better|worse|easier)", remove_first_word, after="(?! [a-z]+ed | paid)"),
        Rule(f"more (?:{_COMPARATIVE})", remove_first_word, after=PHRASE_END),
        Rule("most (?:best|worst|easiest|biggest|hardest|happiest|greatest)", remove_first_word),
        Rule(f"more (?:{_SHORT_ADJECTIVE})", inflection.convert_to_comparative, after=PHRASE_END),
        Rule.from_replacements({"gooder": "better", "goodest": "best"}),
    ],
}
