from http import HTTPStatus
from uuid import UUID

from bandstep.api import ApiBlueprint
from bandstep.auth.guards import require_student
from bandstep.extensions import db
from bandstep.missions import service
from bandstep.missions.schemas import MissionSchema
from bandstep.schools.models import User

blueprint = ApiBlueprint("missions", __name__)


@blueprint.get("/missions")
@require_student
@blueprint.response(HTTPStatus.OK, MissionSchema(many=True))
def list_missions(student: User) -> list[service.MissionProgress]:
    """Return the open cycle's missions, at most one per skill, most urgent first."""
    missions = service.list_missions(student)
    db.session.commit()
    return missions


@blueprint.get("/missions/<uuid:mission_id>")
@require_student
@blueprint.response(HTTPStatus.OK, MissionSchema)
def get_mission(student: User, mission_id: UUID) -> service.MissionProgress:
    """Return one of the open cycle's missions."""
    mission = service.get_mission(student, mission_id)
    db.session.commit()
    return mission
