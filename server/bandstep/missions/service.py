"""The current cycle's missions.

Weak points follow ratings and the target band, so missions are brought up to date when read.
"""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from bandstep.cycles.service import Cycle, load_current_cycle
from bandstep.drills.summaries import DrillSummary, list_drill_summaries
from bandstep.errors import NotFoundError
from bandstep.extensions import db
from bandstep.missions.models import Mission
from bandstep.missions.planning import MissionPlanner
from bandstep.schools.models import User
from bandstep.scoring.bands import calculate_next_band
from bandstep.scoring.criteria import Skill


@dataclass(frozen=True)
class MissionDrill(DrillSummary):
    is_done: bool


@dataclass(frozen=True)
class MissionProgress:
    id: UUID
    user_id: UUID
    skill: Skill
    current_band: float
    drills: list[MissionDrill]

    @property
    def target_band_step(self) -> float:
        return calculate_next_band(self.current_band)

    @property
    def title(self) -> str:
        return f"{self.skill.display_name} {self.current_band:.1f} → {self.target_band_step:.1f}"

    @property
    def drill_ids(self) -> list[str]:
        return [entry.drill.id for entry in self.drills]

    @property
    def remaining_drills(self) -> list[MissionDrill]:
        return [entry for entry in self.drills if not entry.is_done]

    @property
    def completed_count(self) -> int:
        return len(self.drills) - len(self.remaining_drills)

    @property
    def remaining_minutes(self) -> int:
        return sum(entry.drill.minutes for entry in self.remaining_drills)

    @property
    def next_drill_id(self) -> str | None:
        return next((entry.drill.id for entry in self.remaining_drills), None)


def list_missions(student: User) -> list[MissionProgress]:
    """Return the missions of student's open cycle."""
    return sync_missions(load_current_cycle(student), list_drill_summaries(student))


def get_mission(student: User, mission_id: UUID) -> MissionProgress:
    """Return a mission of student's open cycle, or raise NotFoundError."""
    for mission in list_missions(student):
        if mission.id == mission_id:
            return mission
    raise NotFoundError("current mission", mission_id)


def sync_missions(cycle: Cycle, catalogue: list[DrillSummary]) -> list[MissionProgress]:
    """Give each weak skill a mission, and return cycle's missions by weak-point priority.

    A skill that is no longer weak keeps its mission, after the others.
    """
    if cycle.profile is None:
        return []
    stored_missions = db.session.scalars(
        select(Mission).where(Mission.assessment_id == cycle.diagnostic_id).order_by(Mission.skill)
    )
    missions: dict[Skill, Mission | None] = {point.skill: None for point in cycle.weak_points}
    missions |= {mission.skill: mission for mission in stored_missions}
    skill_bands = cycle.profile.skill_bands
    return [
        _sync_mission(cycle, skill, skill_bands[skill], mission, catalogue)
        for skill, mission in missions.items()
    ]


def _sync_mission(
    cycle: Cycle, skill: Skill, band: float, mission: Mission | None, catalogue: list[DrillSummary]
) -> MissionProgress:
    weak_points = [point for point in cycle.weak_points if point.skill is skill]
    planner = MissionPlanner(weak_points, calculate_next_band(band), catalogue)
    drills = planner.plan_drills(_find_drills(mission.drill_ids if mission else [], catalogue))
    drill_ids = [summary.drill.id for summary in drills]
    if mission is None or mission.drill_ids != drill_ids:
        mission = _save_mission(cycle, skill, drill_ids)
    mission_drills = [
        MissionDrill(summary.drill, summary.last_result, summary.is_done_since(cycle.started_at))
        for summary in drills
    ]
    return MissionProgress(mission.id, cycle.student.id, skill, band, mission_drills)


def _find_drills(drill_ids: list[str], catalogue: list[DrillSummary]) -> list[DrillSummary]:
    """Return the drills of drill_ids in order, without retired ones."""
    summaries_by_id = {summary.drill.id: summary for summary in catalogue}
    return [summaries_by_id[drill_id] for drill_id in drill_ids if drill_id in summaries_by_id]


def _save_mission(cycle: Cycle, skill: Skill, drill_ids: list[str]) -> Mission:
    return db.session.scalars(
        insert(Mission)
        .values(assessment_id=cycle.diagnostic_id, skill=skill, drill_ids=drill_ids)
        .on_conflict_do_update(
            index_elements=[Mission.assessment_id, Mission.skill], set_={"drill_ids": drill_ids}
        )
        .returning(Mission)
        .execution_options(populate_existing=True)
    ).one()
