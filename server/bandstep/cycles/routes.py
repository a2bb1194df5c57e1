from http import HTTPStatus

from bandstep.api import ApiBlueprint
from bandstep.auth.guards import require_student
from bandstep.cycles.schemas import CycleSchema
from bandstep.cycles.service import Cycle, load_current_cycle
from bandstep.schools.models import User

blueprint = ApiBlueprint("cycles", __name__)


@blueprint.get("/cycles/current")
@require_student
@blueprint.response(HTTPStatus.OK, CycleSchema)
def get_current_cycle(student: User) -> Cycle:
    """Return the open cycle."""
    return load_current_cycle(student)
