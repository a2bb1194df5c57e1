"""Gathers what Home shows."""

from dataclasses import dataclass

from bandstep.courses.student_tasks import TaskProgress, list_open_tasks
from bandstep.cycles.service import Cycle, load_current_cycle
from bandstep.drills.scheduled_items import count_due_items
from bandstep.drills.summaries import list_drill_summaries
from bandstep.home.next_action import NextAction, StudentState, select_next_action
from bandstep.missions.service import sync_missions
from bandstep.schools.models import User


@dataclass(frozen=True)
class Home:
    next_action: NextAction
    cycle: Cycle
    tasks: list[TaskProgress]
    due_item_count: int


def load_home(student: User) -> Home:
    """Return student's Home. It creates the missions that the cycle lacks."""
    cycle = load_current_cycle(student)
    catalogue = list_drill_summaries(student)
    state = StudentState(
        cycle=cycle,
        open_tasks=list_open_tasks(student),
        catalogue=catalogue,
        missions=sync_missions(cycle, catalogue),
        due_item_count=count_due_items(student),
    )
    return Home(select_next_action(state), cycle, state.open_tasks, state.due_item_count)
