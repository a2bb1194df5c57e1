from http import HTTPStatus
from uuid import UUID

from bandstep.api import ApiBlueprint
from bandstep.assessments.models import Assessment
from bandstep.attempts.access import resolve_student
from bandstep.auth.guards import require_user
from bandstep.pagination import Page
from bandstep.reports import service
from bandstep.reports.progress import Progress, load_progress
from bandstep.reports.schemas import (
    LanguageQuerySchema,
    ProgressQuerySchema,
    ProgressSchema,
    ReportListQuerySchema,
    ReportPageSchema,
    ReportSchema,
)
from bandstep.schools.models import Language, User

blueprint = ApiBlueprint("reports", __name__)


@blueprint.get("/reports")
@require_user
@blueprint.arguments(ReportListQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, ReportPageSchema)
def list_reports(
    user: User, limit: int, cursor: str | None = None, student_id: UUID | None = None
) -> Page[Assessment]:
    """Return a student's reports, newest first."""
    return service.fetch_report_page(resolve_student(user, student_id), limit, cursor)


@blueprint.get("/reports/<uuid:assessment_id>")
@require_user
@blueprint.arguments(LanguageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, ReportSchema)
def get_report(user: User, assessment_id: UUID, lang: Language | None = None) -> service.Report:
    """Return a report to its student or their current mentor."""
    return service.load_report(user, assessment_id, lang or user.ui_language)


@blueprint.get("/progress")
@require_user
@blueprint.arguments(ProgressQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, ProgressSchema)
def get_progress(
    user: User, lang: Language | None = None, student_id: UUID | None = None
) -> Progress:
    """Return a student's bands over time and the guidance towards their current target."""
    return load_progress(resolve_student(user, student_id), lang or user.ui_language)
