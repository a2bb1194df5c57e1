"""What a report says about each Listening criterion."""

from bandstep.reports.texts.structure import CriterionTexts, RangeTexts, lazy_gettext
from bandstep.scoring.criteria import Criterion

LISTENING_TEXTS = {
    Criterion.LISTENING_DETAIL_AND_SPELLING: CriterionTexts(
        description=lazy_gettext(
            "Catching names, numbers and key words, and writing them correctly."
        ),
        low=RangeTexts(
            level=lazy_gettext(
                "Names, numbers and spelled words often pass before you can write them down."
            ),
            advice=lazy_gettext(
                "For band %(band)s, predict the kind of answer each gap needs, and practise "
                "letters, dates and prices."
            ),
        ),
        middle=RangeTexts(
            level=lazy_gettext(
                "You hear most key details, but lose marks on spelling, plurals or quickly spoken "
                "numbers."
            ),
            advice=lazy_gettext(
                "For band %(band)s, listen for word endings, and check each answer against the "
                "grammar of its sentence."
            ),
        ),
        high=RangeTexts(
            level=lazy_gettext("You record details accurately, even when the speaker is quick."),
            advice=lazy_gettext(
                "For band %(band)s, stay accurate through long lectures with unfamiliar academic "
                "words."
            ),
        ),
    ),
    Criterion.LISTENING_PARAPHRASE: CriterionTexts(
        description=lazy_gettext("Recognising an idea when the speaker uses different words."),
        low=RangeTexts(
            level=lazy_gettext(
                "You tend to wait for the question’s exact words, and miss answers that are said "
                "another way."
            ),
            advice=lazy_gettext(
                "For band %(band)s, think of one synonym for each key word before the recording "
                "starts."
            ),
        ),
        middle=RangeTexts(
            level=lazy_gettext(
                "You catch common synonyms, but miss answers when a whole sentence is reworded."
            ),
            advice=lazy_gettext(
                "For band %(band)s, put each option into your own words, then listen for that "
                "meaning."
            ),
        ),
        high=RangeTexts(
            level=lazy_gettext(
                "You follow meaning rather than single words, and most rewording does not slow you "
                "down."
            ),
            advice=lazy_gettext(
                "For band %(band)s, practise with abstract discussion, where the answer is only "
                "said indirectly."
            ),
        ),
    ),
    Criterion.LISTENING_DISTRACTORS: CriterionTexts(
        description=lazy_gettext(
            "Telling the final answer from ideas that are corrected or rejected."
        ),
        low=RangeTexts(
            level=lazy_gettext(
                "You often choose the first possible answer you hear, before the speaker changes "
                "it."
            ),
            advice=lazy_gettext(
                "For band %(band)s, keep listening after a possible answer, especially after "
                "“but”, “sorry” or “actually”."
            ),
        ),
        middle=RangeTexts(
            level=lazy_gettext(
                "You notice clear corrections, but can be misled when several options are "
                "discussed."
            ),
            advice=lazy_gettext(
                "For band %(band)s, track who suggests each option and what the speakers finally "
                "agree on."
            ),
        ),
        high=RangeTexts(
            level=lazy_gettext(
                "You usually wait for the speaker’s final decision and rule out tempting options."
            ),
            advice=lazy_gettext(
                "For band %(band)s, notice polite disagreement and small conditions that rule an "
                "option out."
            ),
        ),
    ),
    Criterion.LISTENING_FOLLOWING_STRUCTURE: CriterionTexts(
        description=lazy_gettext("Keeping your place in a talk, a process or a set of directions."),
        low=RangeTexts(
            level=lazy_gettext(
                "You can lose your place when the speaker moves on, and then miss several answers "
                "in a row."
            ),
            advice=lazy_gettext(
                "For band %(band)s, listen for signals such as “first”, “next” and “finally”, and "
                "move on with them."
            ),
        ),
        middle=RangeTexts(
            level=lazy_gettext(
                "You follow clearly signalled talks, but maps and long lectures can leave you "
                "behind."
            ),
            advice=lazy_gettext(
                "For band %(band)s, read the headings or map first, and keep the next two "
                "questions in view."
            ),
        ),
        high=RangeTexts(
            level=lazy_gettext("You keep your place through long talks and detailed directions."),
            advice=lazy_gettext(
                "For band %(band)s, follow speakers who digress or return to an earlier point "
                "without warning."
            ),
        ),
    ),
}
