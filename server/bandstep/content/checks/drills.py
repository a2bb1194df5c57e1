"""Rules for the set of drills."""

from collections.abc import Iterator
from math import floor

from bandstep.content.bank import QuestionBank
from bandstep.content.checks.groups import check_item_skills
from bandstep.content.errors import Problem
from bandstep.scoring.criteria import Criterion

REQUIRED_BANDS = (5, 6, 7, 8)


def check_drill_files(bank: QuestionBank) -> Iterator[Problem]:
    """Yield the drills whose path or items disagree with their id and criterion."""
    for path, drill in bank.drills.items():
        expected_path = f"drills/{drill.skill.name.lower()}/{drill.id}.yaml"
        if path != expected_path:
            yield Problem(path, drill.id, f"The file's path must be {expected_path}.")
        yield from check_item_skills(path, drill.group.items, drill.skill)


def check_band_coverage(bank: QuestionBank) -> Iterator[Problem]:
    """Yield each band for which a criterion has no drill. A band 5.5 drill counts for band 5."""
    covered_bands = {(drill.criterion, floor(drill.band)) for drill in bank.drills.values()}
    for criterion in Criterion:
        for band in REQUIRED_BANDS:
            if (criterion, band) not in covered_bands:
                path = f"drills/{criterion.skill.name.lower()}"
                yield Problem(path, criterion, f"No drill has band {band}.")
