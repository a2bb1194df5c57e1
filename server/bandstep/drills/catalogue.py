"""The drills by criterion, with the student's weak points first."""

from dataclasses import dataclass

from bandstep.cycles.service import load_current_cycle
from bandstep.drills.scheduled_items import count_due_items
from bandstep.drills.summaries import DrillSummary, list_drill_summaries
from bandstep.schools.models import User
from bandstep.scoring.criteria import Criterion


@dataclass(frozen=True)
class DrillSection:
    criterion: Criterion
    is_weak: bool
    must: bool
    drills: list[DrillSummary]


@dataclass(frozen=True)
class DrillCatalogue:
    sections: list[DrillSection]
    due_item_count: int


def load_catalogue(student: User) -> DrillCatalogue:
    """Return a section per criterion: weak points by priority, then the others."""
    sections = {
        point.criterion: DrillSection(point.criterion, is_weak=True, must=point.must, drills=[])
        for point in load_current_cycle(student).weak_points
    }
    for criterion in Criterion:
        sections.setdefault(
            criterion, DrillSection(criterion, is_weak=False, must=False, drills=[])
        )
    for summary in list_drill_summaries(student):
        sections[summary.drill.criterion].drills.append(summary)
    return DrillCatalogue(list(sections.values()), count_due_items(student))
