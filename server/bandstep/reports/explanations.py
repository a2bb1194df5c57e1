"""Explains each criterion: what it is, the result, the level, and what the next band asks for."""

from dataclasses import dataclass

from flask_babel import force_locale

from bandstep.reports.texts.listening import LISTENING_TEXTS
from bandstep.reports.texts.reading import READING_TEXTS
from bandstep.reports.texts.speaking import SPEAKING_TEXTS
from bandstep.reports.texts.structure import RangeTexts, gettext, lazy_gettext
from bandstep.reports.texts.writing import WRITING_TEXTS
from bandstep.schools.models import Language
from bandstep.scoring.bands import MAX_BAND, calculate_next_band
from bandstep.scoring.criteria import BandSource, Criterion
from bandstep.scoring.measurement import CriterionEstimate
from bandstep.scoring.profile import BandProfile, CriterionResult

_TEXTS_BY_CRITERION = LISTENING_TEXTS | READING_TEXTS | WRITING_TEXTS | SPEAKING_TEXTS

_RESULT_TEXT_BY_SOURCE = {
    BandSource.ANSWER_KEY: lazy_gettext("You got %(correct)s of %(total)s correct."),
    BandSource.PROVISIONAL: lazy_gettext(
        "You got %(correct)s of %(total)s correct in the short questions. "
        "This band is provisional until your answer is rated."
    ),
    BandSource.AI: lazy_gettext(
        "The AI gave %(band)s to your last rated answer. "
        "You got %(correct)s of %(total)s correct in the short questions."
    ),
    BandSource.MENTOR: lazy_gettext(
        "Your mentor gave %(band)s to your last rated answer. "
        "You got %(correct)s of %(total)s correct in the short questions."
    ),
}


@dataclass(frozen=True)
class Explanation:
    description: str
    result: str
    level: str
    advice: str


def explain_profile(profile: BandProfile, language: Language) -> dict[Criterion, Explanation]:
    """Return an explanation of each criterion's band in language."""
    with force_locale(language):
        return {
            result.criterion: _explain_result(
                result, skill_result.measurement.estimate.criteria[result.criterion]
            )
            for skill_result in profile.skills
            for result in skill_result.criteria
        }


def _explain_result(result: CriterionResult, keyed_estimate: CriterionEstimate) -> Explanation:
    texts = _TEXTS_BY_CRITERION[result.criterion]
    range_texts = texts.select_range(result.band)
    result_values = {
        "band": f"{result.band:.1f}",
        "correct": keyed_estimate.correct_count,
        "total": keyed_estimate.mark_count,
    }
    return Explanation(
        description=str(texts.description),
        result=str(_RESULT_TEXT_BY_SOURCE[result.source]) % result_values,
        level=str(range_texts.level),
        advice=_format_advice(range_texts, result.band),
    )


def _format_advice(range_texts: RangeTexts, band: float) -> str:
    if band == MAX_BAND:
        return gettext("This is the highest band. Practise regularly to keep it.")
    return str(range_texts.advice) % {"band": f"{calculate_next_band(band):.1f}"}
