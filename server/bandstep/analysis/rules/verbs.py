"""Errors in the form of a verb or its negation."""

from bandstep.analysis import inflection
from bandstep.analysis.results import RuleCode
from bandstep.analysis.rules.patterns import (
    CLAUSE_START,
    MODAL,
    NEGATED_DO,
    OPTIONAL_ADVERB,
    PLURAL_PERSON,
    SUBJECT_PRONOUN,
    WORD,
)
from bandstep.analysis.rules.rule import Rule, RuleTable, remove_first_word, remove_last_word

_SINGULAR_AUXILIARIES = {"are": "is", "have": "has", "don't": "doesn't", "dont": "doesn't"}
_PLURAL_AUXILIARIES = {"is": "are", "was": "were", "isn't": "aren't", "doesn't": "don't"}
_SINGULAR_SUBJECT = "(?:he|she|it|everyone|everybody|someone|somebody|nobody|everything)"
_PLURAL_SUBJECT = f"(?:you|we|they|(?:(?:the|some|many|most|other|young) )?{PLURAL_PERSON})"
# In "doing what you can helps", the auxiliary ends its clause.
_ELLIPSIS_MARKER = "as|what|whatever|all|everything|anything|best|whenever|wherever|where|those"
_COMMON_VERB = "go|get|make|take|give|learn|know|become|choose|teach|ask|eat|see|write|improve"

VERB_RULES: RuleTable = {
    RuleCode.VERB_FORM: [
        Rule("(?:am|are) (?:dis)?agree", remove_first_word, except_after="who they|who you"),
        Rule.from_replacements(
            {"i'm agree": "I agree", "i'm disagree": "I disagree", "am not agree": "do not agree"}
        ),
        Rule("of", "have", before="(?:c|w|sh)ould(?:n't)? ", after=" (?!course|necessity)"),
        Rule("(?:must|should) to", remove_last_word, before=f"{CLAUSE_START}{WORD}(?<!\\ba) "),
        Rule(
            WORD,
            inflection.convert_to_base_verb,
            before=f"(?:{SUBJECT_PRONOUN}|{PLURAL_PERSON}|this|that) "
            f"(?:{MODAL}(?: not)?|{NEGATED_DO}) {OPTIONAL_ADVERB}",
            except_after=_ELLIPSIS_MARKER,
        ),
        Rule(
            WORD,
            inflection.convert_to_base_verb,
            before=f"(?:able|try|tries|trying|{CLAUSE_START}{WORD} (?:have|has|needs?|wants?)) to ",
        ),
        Rule(
            f"{_COMMON_VERB}|be|do|have|hear|meet",
            inflection.convert_to_gerund,
            before="(?:instead of|without|look(?:s|ing)? forward to|interested in) ",
            after="(?! up| away)",
            except_after="those|go|do",
        ),
        Rule(
            _COMMON_VERB,
            inflection.convert_to_gerund,
            before="(?:by|for) ",
            after="(?! up| away| and take)",
            except_after="(?:car|vot|hop)(?:e|es|ed|ing)|(?:work|look|ask|pay|pass)(?:s|ed|ing)?",
        ),
        Rule(
            "be|go|went|see|saw|give|gave|take|took|learn|know|knew|wrote|chose|choose|came|became",
            inflection.convert_to_past_participle,
            before=f"{CLAUSE_START}{SUBJECT_PRONOUN} (?:have|has) (?:not |never |already )?",
        ),
    ],
    RuleCode.SUBJECT_VERB_AGREEMENT: [
        Rule.from_replacements(
            _SINGULAR_AUXILIARIES, before=f"{CLAUSE_START}{_SINGULAR_SUBJECT} {OPTIONAL_ADVERB}"
        ),
        Rule(
            WORD,
            inflection.convert_to_third_person,
            before=f"{CLAUSE_START}(?:he|she|i(?-i:t)) {OPTIONAL_ADVERB}(?!need not)",
        ),
        Rule(
            "know|want|need(?! not)|think|make|say|tell|give|get|go|feel|mean|seem|become",
            inflection.convert_to_third_person,
            before=f"{CLAUSE_START}{_SINGULAR_SUBJECT} {OPTIONAL_ADVERB}",
        ),
        Rule.from_replacements(
            _PLURAL_AUXILIARIES, before=f"{CLAUSE_START}{_PLURAL_SUBJECT} {OPTIONAL_ADVERB}"
        ),
        Rule.from_replacements(
            {"is": "am", "are": "am", "doesn't": "don't"}, before=f"{CLAUSE_START}i "
        ),
        Rule(
            f"(?!is){WORD}s",
            inflection.convert_from_third_person,
            before=f"{CLAUSE_START}(?:i|you|we|they) {OPTIONAL_ADVERB}",
        ),
        Rule(
            "has|does|thinks|says|believes|wants|knows|makes|gets|goes|feels|prefers|asks|takes",
            inflection.convert_from_third_person,
            before=f"(?:we|they|{CLAUSE_START}{_PLURAL_SUBJECT}) {OPTIONAL_ADVERB}",
        ),
        Rule.from_replacements(
            {"there is": "there are", "there's": "there are", "there was": "there were"},
            after=r" (?:so |too )?(?:many|several|numerous) (?!an? |times\b)",
            except_after="out|over|[a-z]+ing",
        ),
    ],
    RuleCode.IRREGULAR_FORM: [
        Rule(
            "[a-z]{2,10}ed",
            inflection.correct_past_participle,
            before=f"(?:have|has|had|is|are|was|were|be|been|being) (?:not )?{OPTIONAL_ADVERB}",
        ),
        Rule("[a-z]{2,10}ed", inflection.correct_past_tense),
    ],
    RuleCode.DOUBLE_NEGATIVE: [
        Rule.from_replacements(
            {"nothing": "anything", "nobody": "anybody", "no one": "anyone", "nowhere": "anywhere"},
            before=f"(?:{NEGATED_DO}|dont|didnt|won't|will not|never) "
            "(?:do|know|have|get|go|see|say|tell|learn|want|need|eat|help|ask|trust|let) ",
            after="(?! but)",
        ),
    ],
}
