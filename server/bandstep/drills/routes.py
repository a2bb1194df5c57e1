from http import HTTPStatus
from typing import Any

from bandstep.api import ApiBlueprint
from bandstep.attempts.models import Attempt
from bandstep.attempts.schemas import AttemptSchema
from bandstep.auth.guards import require_student, require_user
from bandstep.drills import service
from bandstep.drills.catalogue import DrillCatalogue, load_catalogue
from bandstep.drills.scheduled_items import ScheduledBatch, load_due_batch
from bandstep.drills.schemas import (
    AttemptSubmissionSchema,
    DrillAnswerSchema,
    DrillCatalogueSchema,
    DrillSchema,
    ScheduledBatchSchema,
)
from bandstep.extensions import db
from bandstep.schools.models import User

blueprint = ApiBlueprint("drills", __name__)


@blueprint.get("/drills")
@require_user
@blueprint.response(HTTPStatus.OK, DrillCatalogueSchema)
def list_drills(user: User) -> DrillCatalogue:
    """Return every drill by criterion. A mentor gets them without weak points or results."""
    return load_catalogue(user)


@blueprint.get("/drills/<slug:drill_id>")
@require_user
@blueprint.response(HTTPStatus.OK, DrillSchema)
def get_drill(user: User, drill_id: str) -> service.DrillDetail:
    """Return a drill's items, without keys."""
    return service.load_drill(user, drill_id)


@blueprint.post("/attempts")
@require_student
@blueprint.arguments(AttemptSubmissionSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, AttemptSchema)
def submit_attempt(student: User, **upload_fields: Any) -> Attempt:
    """Submit a drill under a client-made id. A repeat returns the same record."""
    attempt = service.submit_drill(student, service.DrillUpload(**upload_fields))
    db.session.commit()
    return attempt


@blueprint.get("/scheduled-items")
@require_student
@blueprint.response(HTTPStatus.OK, ScheduledBatchSchema)
def list_scheduled_items(student: User) -> ScheduledBatch:
    """Return the next batch of due items with their groups."""
    return load_due_batch(student)


@blueprint.post("/scheduled-items/attempts")
@require_student
@blueprint.arguments(DrillAnswerSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, AttemptSchema)
def submit_scheduled_items(student: User, **upload_fields: Any) -> Attempt:
    """Submit one group's due items. answers names every item shown, with [] for a skipped one."""
    attempt = service.submit_scheduled_items(student, service.DrillUpload(**upload_fields))
    db.session.commit()
    return attempt
