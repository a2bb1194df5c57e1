"""The next recommended action: the first of RULES that applies."""

from collections import Counter
from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from bandstep.courses.school_dates import get_school_date
from bandstep.courses.student_tasks import TaskProgress
from bandstep.cycles.service import Cycle
from bandstep.drills.recommendation import recommend_drill
from bandstep.drills.summaries import DrillSummary
from bandstep.missions.service import MissionProgress
from bandstep.scoring.criteria import Criterion
from bandstep.scoring.cycle import CycleState

DRILLS_PER_MUST_WEAK_POINT = 2


class NextActionKind(StrEnum):
    TASK = "task"
    DIAGNOSTIC = "diagnostic"
    REMEASURE = "remeasure"
    DRILL = "drill"
    MISSION = "mission"
    SCHEDULED_ITEMS = "scheduled_items"


@dataclass(frozen=True)
class NextAction:
    """assessment_id is set for a diagnostic or a remeasure that has been started."""

    kind: NextActionKind
    task: TaskProgress | None = None
    assessment_id: UUID | None = None
    drill: DrillSummary | None = None
    mission: MissionProgress | None = None


@dataclass(frozen=True)
class StudentState:
    """open_tasks is ordered by due date."""

    cycle: Cycle
    open_tasks: list[TaskProgress]
    catalogue: list[DrillSummary]
    missions: list[MissionProgress]
    due_item_count: int


def select_next_action(state: StudentState) -> NextAction:
    """Return the action of the first rule that applies. One always does."""
    return next(action for rule in RULES if (action := rule(state)))


def _find_due_task(state: StudentState) -> NextAction | None:
    today = get_school_date(state.cycle.student.school)
    task = next((entry for entry in state.open_tasks if entry.task.due_date <= today), None)
    return NextAction(NextActionKind.TASK, task=task) if task else None


def _find_due_remeasure(state: StudentState) -> NextAction | None:
    return NextAction(NextActionKind.REMEASURE) if state.cycle.stage.is_marked_due else None


def _find_unfinished_assessment(state: StudentState) -> NextAction | None:
    cycle = state.cycle
    if cycle.stage.state is CycleState.DIAGNOSING:
        return NextAction(NextActionKind.DIAGNOSTIC, assessment_id=cycle.diagnostic_id)
    if cycle.stage.state is CycleState.REMEASURING:
        return NextAction(NextActionKind.REMEASURE, assessment_id=cycle.remeasure_id)
    return None


def _find_must_drill(state: StudentState) -> NextAction | None:
    started_at = state.cycle.started_at
    done_counts = Counter(
        summary.drill.criterion for summary in state.catalogue if summary.is_done_since(started_at)
    )
    for point in state.cycle.weak_points:
        needs_drill = point.must and done_counts[point.criterion] < DRILLS_PER_MUST_WEAK_POINT
        if needs_drill and (drill := _select_drill(state, point.criterion)):
            return NextAction(NextActionKind.DRILL, drill=drill)
    return None


def _find_unfinished_mission(state: StudentState) -> NextAction | None:
    mission = next((mission for mission in state.missions if mission.remaining_drills), None)
    return NextAction(NextActionKind.MISSION, mission=mission) if mission else None


def _find_open_remeasure(state: StudentState) -> NextAction | None:
    is_open = state.cycle.stage.state is CycleState.REMEASURE_DUE
    return NextAction(NextActionKind.REMEASURE) if is_open else None


def _find_scheduled_items(state: StudentState) -> NextAction | None:
    return NextAction(NextActionKind.SCHEDULED_ITEMS) if state.due_item_count else None


def _find_lowest_criterion_drill(state: StudentState) -> NextAction | None:
    """Take the lowest criterion that has an unseen drill, else the drill seen longest ago."""
    bands = state.cycle.profile.criterion_bands if state.cycle.profile else {}
    criteria = sorted(bands, key=lambda criterion: bands[criterion])
    drills = [drill for criterion in criteria if (drill := _select_drill(state, criterion))]
    drill = min(drills, key=lambda summary: summary.last_seen_at, default=None)
    return NextAction(NextActionKind.DRILL, drill=drill) if drill else None


def _select_drill(state: StudentState, criterion: Criterion) -> DrillSummary | None:
    """Return criterion's first remaining mission drill, else its recommended drill."""
    if state.cycle.profile is None:
        return None
    mission_drills = (entry for mission in state.missions for entry in mission.remaining_drills)
    for entry in mission_drills:
        if entry.drill.criterion is criterion:
            return entry
    band_step = state.cycle.profile.get_band_step(criterion.skill)
    return recommend_drill(state.catalogue, criterion, band_step)


RULES: list[Callable[[StudentState], NextAction | None]] = [
    _find_due_task,
    _find_due_remeasure,
    _find_unfinished_assessment,
    _find_must_drill,
    _find_unfinished_mission,
    _find_open_remeasure,
    _find_scheduled_items,
    _find_lowest_criterion_drill,
]
