from http import HTTPStatus

from bandstep.api import ApiBlueprint
from bandstep.auth.guards import require_student
from bandstep.consents.models import ConsentKind
from bandstep.consents.schemas import ConsentPathSchema, ConsentSchema, ConsentUpdateSchema
from bandstep.consents.service import Consent, get_consent, record_consent
from bandstep.extensions import db
from bandstep.schools.models import User

blueprint = ApiBlueprint("consents", __name__)


@blueprint.get("/consents")
@require_student
@blueprint.response(HTTPStatus.OK, ConsentSchema(many=True))
def list_consents(student: User) -> list[Consent]:
    """Return the state of both kinds of consent."""
    return [get_consent(student.id, kind) for kind in ConsentKind]


@blueprint.put("/consents/<kind>")
@require_student
@blueprint.arguments(ConsentPathSchema, location="path", as_kwargs=True)
@blueprint.arguments(ConsentUpdateSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, ConsentSchema)
def update_consent(
    student: User, kind: ConsentKind, granted: bool, text_version: str | None = None
) -> Consent:
    """Grant or withdraw consent. A grant names the version of the text that the student read."""
    consent = record_consent(student, kind, granted, text_version)
    db.session.commit()
    return consent
