"""What a report says about each Reading criterion."""

from bandstep.reports.texts.structure import CriterionTexts, RangeTexts, lazy_gettext
from bandstep.scoring.criteria import Criterion

READING_TEXTS = {
    Criterion.READING_MAIN_IDEAS: CriterionTexts(
        description=lazy_gettext("Seeing the point of a paragraph or a whole passage."),
        low=RangeTexts(
            level=lazy_gettext(
                "You understand separate sentences, but often take an example for the paragraph’s "
                "main point."
            ),
            advice=lazy_gettext(
                "For band %(band)s, sum up each paragraph in a few words before you look at the "
                "options."
            ),
        ),
        middle=RangeTexts(
            level=lazy_gettext(
                "You find a main idea that is stated directly, but can miss it when a paragraph "
                "changes direction."
            ),
            advice=lazy_gettext(
                "For band %(band)s, read past turns such as “however”, and choose the option that "
                "covers the whole paragraph."
            ),
        ),
        high=RangeTexts(
            level=lazy_gettext(
                "You separate main points from supporting detail, even in dense text."
            ),
            advice=lazy_gettext(
                "For band %(band)s, work out what each paragraph does in the writer’s argument."
            ),
        ),
    ),
    Criterion.READING_LOCATING_INFORMATION: CriterionTexts(
        description=lazy_gettext("Finding a specific fact quickly in a long passage."),
        low=RangeTexts(
            level=lazy_gettext(
                "Finding the right part of the passage is hard for you, so answers often come from "
                "the wrong place."
            ),
            advice=lazy_gettext(
                "For band %(band)s, scan for names, dates and numbers first, then read closely "
                "around them."
            ),
        ),
        middle=RangeTexts(
            level=lazy_gettext(
                "You find facts that have clear key words, but struggle when the passage uses "
                "different wording."
            ),
            advice=lazy_gettext(
                "For band %(band)s, scan for synonyms too, and check that the whole sentence "
                "matches the question."
            ),
        ),
        high=RangeTexts(
            level=lazy_gettext("You find specific information reliably, even when it is reworded."),
            advice=lazy_gettext(
                "For band %(band)s, build speed on questions whose answers are out of order or "
                "spread over several sentences."
            ),
        ),
    ),
    Criterion.READING_EVALUATING_STATEMENTS: CriterionTexts(
        description=lazy_gettext(
            "Deciding whether a passage confirms, contradicts or does not mention a claim."
        ),
        low=RangeTexts(
            level=lazy_gettext(
                "You often accept a statement because its words match the passage, even when its "
                "meaning does not."
            ),
            advice=lazy_gettext(
                "For band %(band)s, find the one sentence that proves or disproves the statement "
                "before you answer."
            ),
        ),
        middle=RangeTexts(
            level=lazy_gettext(
                "You recognise true statements, but sometimes confuse False with Not Given."
            ),
            advice=lazy_gettext(
                "For band %(band)s, choose False only when the passage says the opposite, and "
                "check words such as “all” and “only”."
            ),
        ),
        high=RangeTexts(
            level=lazy_gettext(
                "You judge most statements by what the passage says, not by what seems likely."
            ),
            advice=lazy_gettext(
                "For band %(band)s, separate the writer’s own claims from views that the writer "
                "only reports."
            ),
        ),
    ),
    Criterion.READING_INFERENCE: CriterionTexts(
        description=lazy_gettext("Understanding what a writer means but does not say directly."),
        low=RangeTexts(
            level=lazy_gettext("You understand stated facts, but often miss what they suggest."),
            advice=lazy_gettext(
                "For band %(band)s, ask why the writer gives each fact, and what “this” or “they” "
                "refers to."
            ),
        ),
        middle=RangeTexts(
            level=lazy_gettext(
                "You draw simple conclusions, but sometimes choose an answer that goes further "
                "than the passage."
            ),
            advice=lazy_gettext(
                "For band %(band)s, support each conclusion with a line of the text, and notice "
                "words that show attitude."
            ),
        ),
        high=RangeTexts(
            level=lazy_gettext(
                "You recognise implied meaning and the writer’s attitude in most passages."
            ),
            advice=lazy_gettext(
                "For band %(band)s, watch for irony, cautious wording and partial agreement."
            ),
        ),
    ),
}
