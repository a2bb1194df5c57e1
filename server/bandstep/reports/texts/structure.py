"""The reports' translation domain, and the texts that each criterion has."""

from dataclasses import dataclass
from pathlib import Path

from flask_babel import Domain
from flask_babel.speaklater import LazyString

MIN_MIDDLE_BAND = 5.5
MIN_HIGH_BAND = 7.0

_domain = Domain([str(Path(__file__).parents[1] / "translations")])
gettext = _domain.gettext
lazy_gettext = _domain.lazy_gettext


@dataclass(frozen=True)
class RangeTexts:
    """level describes a student in the range. advice has a `band` placeholder for the next band."""

    level: LazyString
    advice: LazyString


@dataclass(frozen=True)
class CriterionTexts:
    description: LazyString
    low: RangeTexts
    middle: RangeTexts
    high: RangeTexts

    def select_range(self, band: float) -> RangeTexts:
        if band >= MIN_HIGH_BAND:
            return self.high
        return self.middle if band >= MIN_MIDDLE_BAND else self.low
