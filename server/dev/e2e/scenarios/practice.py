"""Each scenario takes the id of a student whose diagnostic is scored."""

from typing import Any

from bandstep.extensions import db
from bandstep.missions.schemas import MissionSchema
from bandstep.missions.service import list_missions
from dev.e2e.scenarios.accounts import get_user
from dev.factories.attempts import complete_drill

CORRECT_COUNT = 6


def advance_mission(user_id: str, skill: str, remaining_count: int) -> dict[str, Any]:
    """Finish all but the last remaining_count drills of skill's mission; return its prior state."""
    student = get_user(user_id)
    mission = next(mission for mission in list_missions(student) if mission.skill == skill)
    db.session.commit()
    for drill_id in mission.drill_ids[: len(mission.drills) - remaining_count]:
        complete_drill(student, drill_id, CORRECT_COUNT)
    return dict(MissionSchema().dump(mission))
