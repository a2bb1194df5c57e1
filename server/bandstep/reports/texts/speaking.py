"""What a report says about each Speaking criterion."""

from bandstep.reports.texts.structure import CriterionTexts, RangeTexts, lazy_gettext
from bandstep.scoring.criteria import Criterion

SPEAKING_TEXTS = {
    Criterion.SPEAKING_FLUENCY_AND_COHERENCE: CriterionTexts(
        description=lazy_gettext("Speaking at length, smoothly and in a clear order."),
        low=RangeTexts(
            level=lazy_gettext(
                "Your answers tend to be short, with long pauses while you search for words."
            ),
            advice=lazy_gettext(
                "For band %(band)s, add a reason and an example to every answer, and keep going "
                "after a mistake."
            ),
        ),
        middle=RangeTexts(
            level=lazy_gettext(
                "You can keep talking, but repetition and self-correction sometimes break the flow."
            ),
            advice=lazy_gettext(
                "For band %(band)s, plan a simple order for your points, and signal each move with "
                "a natural phrase."
            ),
        ),
        high=RangeTexts(
            level=lazy_gettext(
                "You speak at length without much effort, and your ideas are easy to follow."
            ),
            advice=lazy_gettext(
                "For band %(band)s, develop abstract topics fully, pausing only to think about "
                "ideas."
            ),
        ),
    ),
    Criterion.SPEAKING_LEXICAL_RESOURCE: CriterionTexts(
        description=lazy_gettext("Finding natural, precise words for any topic as you speak."),
        low=RangeTexts(
            level=lazy_gettext(
                "You have words for familiar topics, but get stuck when you do not know the exact "
                "one."
            ),
            advice=lazy_gettext(
                "For band %(band)s, learn common phrases by topic, and describe a thing when its "
                "name will not come."
            ),
        ),
        middle=RangeTexts(
            level=lazy_gettext(
                "You make your meaning clear on most topics, though some word choices sound "
                "unnatural."
            ),
            advice=lazy_gettext(
                "For band %(band)s, use natural word pairs and some less common phrases in place "
                "of “good” and “nice”."
            ),
        ),
        high=RangeTexts(
            level=lazy_gettext(
                "You discuss varied topics flexibly and use some idiomatic language."
            ),
            advice=lazy_gettext(
                "For band %(band)s, express fine shades of meaning, and use idioms only where they "
                "fit exactly."
            ),
        ),
    ),
    Criterion.SPEAKING_GRAMMATICAL_RANGE_AND_ACCURACY: CriterionTexts(
        description=lazy_gettext("Using varied, accurate sentences as you speak."),
        low=RangeTexts(
            level=lazy_gettext("You speak mostly in short sentences, and tenses often slip."),
            advice=lazy_gettext(
                "For band %(band)s, match your tense to the question, and extend sentences with "
                "“because”, “when” and “which”."
            ),
        ),
        middle=RangeTexts(
            level=lazy_gettext(
                "You try complex sentences, and your errors rarely hide your meaning."
            ),
            advice=lazy_gettext(
                "For band %(band)s, make more sentences error-free, especially those with past "
                "tenses and conditionals."
            ),
        ),
        high=RangeTexts(
            level=lazy_gettext(
                "You use complex structures with ease and make only occasional errors."
            ),
            advice=lazy_gettext(
                "For band %(band)s, stay accurate while you speculate, compare and qualify your "
                "opinions."
            ),
        ),
    ),
    Criterion.SPEAKING_PRONUNCIATION: CriterionTexts(
        description=lazy_gettext(
            "Using sounds, stress and intonation so that you are easy to understand."
        ),
        low=RangeTexts(
            level=lazy_gettext(
                "Unclear sounds and misplaced stress can make some of your words hard to recognise."
            ),
            advice=lazy_gettext(
                "For band %(band)s, learn the stressed syllable of each new word, and say word "
                "endings clearly."
            ),
        ),
        middle=RangeTexts(
            level=lazy_gettext(
                "You are generally easy to understand, but your stress and rhythm are uneven."
            ),
            advice=lazy_gettext(
                "For band %(band)s, speak in word groups, and stress the words that carry your "
                "meaning."
            ),
        ),
        high=RangeTexts(
            level=lazy_gettext(
                "Your speech is clear, and you use stress and intonation to support your meaning."
            ),
            advice=lazy_gettext(
                "For band %(band)s, keep a natural rhythm through long answers, and use intonation "
                "to show attitude."
            ),
        ),
    ),
}
