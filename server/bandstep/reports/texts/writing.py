"""What a report says about each Writing criterion."""

from bandstep.reports.texts.structure import CriterionTexts, RangeTexts, lazy_gettext
from bandstep.scoring.criteria import Criterion

WRITING_TEXTS = {
    Criterion.WRITING_TASK_ACHIEVEMENT: CriterionTexts(
        description=lazy_gettext("Answering the whole question with clear, well-supported ideas."),
        low=RangeTexts(
            level=lazy_gettext(
                "You tend to answer only part of the question, and your position can be hard to "
                "find."
            ),
            advice=lazy_gettext(
                "For band %(band)s, answer every part of the question, and state your view or "
                "overview in one clear sentence."
            ),
        ),
        middle=RangeTexts(
            level=lazy_gettext(
                "You answer the question, but some ideas stay general or lack support."
            ),
            advice=lazy_gettext(
                "For band %(band)s, develop each main idea with a reason and a specific example or "
                "figure."
            ),
        ),
        high=RangeTexts(
            level=lazy_gettext("You cover the task fully and keep a clear position."),
            advice=lazy_gettext(
                "For band %(band)s, weigh the other side, and replace broad claims with exact ones."
            ),
        ),
    ),
    Criterion.WRITING_COHERENCE_AND_COHESION: CriterionTexts(
        description=lazy_gettext("Organising and linking ideas so that they are easy to follow."),
        low=RangeTexts(
            level=lazy_gettext(
                "Your ideas do not always follow a clear order, and links between sentences are "
                "often missing."
            ),
            advice=lazy_gettext(
                "For band %(band)s, give each paragraph one main idea, and open it with a topic "
                "sentence."
            ),
        ),
        middle=RangeTexts(
            level=lazy_gettext(
                "Your writing has a clear order, but linking words can feel repeated or mechanical."
            ),
            advice=lazy_gettext(
                "For band %(band)s, link sentences with references such as “this change”, not only "
                "with “moreover”."
            ),
        ),
        high=RangeTexts(
            level=lazy_gettext(
                "Your paragraphs develop logically and you link ideas in varied ways."
            ),
            advice=lazy_gettext(
                "For band %(band)s, let each sentence grow from the last, so that the reader "
                "hardly notices the links."
            ),
        ),
    ),
    Criterion.WRITING_LEXICAL_RESOURCE: CriterionTexts(
        description=lazy_gettext("Choosing varied, precise words and spelling them correctly."),
        low=RangeTexts(
            level=lazy_gettext(
                "You rely on a small set of everyday words, and errors in spelling or word form "
                "can hide your meaning."
            ),
            advice=lazy_gettext(
                "For band %(band)s, learn words by topic, together with their noun, verb and "
                "adjective forms."
            ),
        ),
        middle=RangeTexts(
            level=lazy_gettext(
                "You have enough words for the task, but lean on general ones such as “good” and "
                "“problem”."
            ),
            advice=lazy_gettext(
                "For band %(band)s, choose words that fit the topic, and pair them naturally."
            ),
        ),
        high=RangeTexts(
            level=lazy_gettext(
                "You use less common words with a good sense of style, and make few slips."
            ),
            advice=lazy_gettext(
                "For band %(band)s, choose between near-synonyms for their exact meaning and tone."
            ),
        ),
    ),
    Criterion.WRITING_GRAMMATICAL_RANGE_AND_ACCURACY: CriterionTexts(
        description=lazy_gettext("Writing varied sentences with accurate grammar and punctuation."),
        low=RangeTexts(
            level=lazy_gettext(
                "You manage short sentences, but errors in verbs and articles are frequent."
            ),
            advice=lazy_gettext(
                "For band %(band)s, check the tense and subject of every verb, and join ideas with "
                "“because” or “although”."
            ),
        ),
        middle=RangeTexts(
            level=lazy_gettext(
                "You mix simple and complex sentences, but the longer ones often contain errors."
            ),
            advice=lazy_gettext(
                "For band %(band)s, use relative clauses and conditionals accurately, and "
                "proofread articles and commas."
            ),
        ),
        high=RangeTexts(
            level=lazy_gettext(
                "You control a range of complex structures, and most sentences are free of errors."
            ),
            advice=lazy_gettext(
                "For band %(band)s, choose structures for emphasis, and remove the last small "
                "slips."
            ),
        ),
    ),
}
