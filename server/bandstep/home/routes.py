from http import HTTPStatus

from bandstep.api import ApiBlueprint
from bandstep.auth.guards import require_student
from bandstep.extensions import db
from bandstep.home.schemas import HomeSchema
from bandstep.home.service import Home, load_home
from bandstep.schools.models import User

blueprint = ApiBlueprint("home", __name__)


@blueprint.get("/home")
@require_student
@blueprint.response(HTTPStatus.OK, HomeSchema)
def get_home(student: User) -> Home:
    """Return the next action, the cycle and the bands against the target."""
    home = load_home(student)
    db.session.commit()
    return home
