from http import HTTPStatus
from uuid import UUID

from bandstep.api import ApiBlueprint
from bandstep.assessments import group_runs, service, submission
from bandstep.assessments.models import GroupRun
from bandstep.assessments.overview import AssessmentOverview, load_overview
from bandstep.assessments.schemas import (
    AssessmentSchema,
    AssessmentSubmissionSchema,
    AssessmentSubmitResultSchema,
    GroupTimerSchema,
    InterruptionSchema,
    MissingAnswerSubmissionSchema,
)
from bandstep.attempts.answers import GroupAnswer
from bandstep.attempts.models import Attempt
from bandstep.attempts.schemas import AttemptSchema, GroupAnswerSchema
from bandstep.auth.guards import require_student
from bandstep.extensions import db
from bandstep.schools.models import User
from bandstep.scoring.criteria import Skill

GROUP_PATH = "/assessments/<uuid:assessment_id>/groups/<slug:group_id>"

blueprint = ApiBlueprint("assessments", __name__)


@blueprint.post("/assessments")
@require_student
@blueprint.response(HTTPStatus.OK, AssessmentSchema)
def open_assessment(student: User) -> AssessmentOverview:
    """Resume the unfinished assessment, or create the diagnostic or the open remeasure."""
    overview = load_overview(service.open_assessment(student))
    db.session.commit()
    return overview


@blueprint.get("/assessments/<uuid:assessment_id>")
@require_student
@blueprint.response(HTTPStatus.OK, AssessmentSchema)
def get_assessment(student: User, assessment_id: UUID) -> AssessmentOverview:
    """Return an assessment's sections, groups, timers and saved answers."""
    return load_overview(service.get_visible_assessment(student, assessment_id))


@blueprint.post(f"{GROUP_PATH}/start")
@require_student
@blueprint.response(HTTPStatus.OK, GroupTimerSchema)
def start_assessment_group(student: User, assessment_id: UUID, group_id: str) -> GroupRun:
    """Start a group's timer. A repeat returns the same deadline."""
    run = group_runs.start_group(student, assessment_id, group_id)
    db.session.commit()
    return run


@blueprint.post(f"{GROUP_PATH}/extend")
@require_student
@blueprint.arguments(InterruptionSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, GroupTimerSchema)
def extend_assessment_group(
    student: User, assessment_id: UUID, group_id: str, interruption_seconds: int
) -> GroupRun:
    """Extend a deadline by the total length of the group's audio interruptions so far."""
    run = group_runs.extend_group(student, assessment_id, group_id, interruption_seconds)
    db.session.commit()
    return run


@blueprint.patch(f"{GROUP_PATH}/answer")
@require_student
@blueprint.arguments(GroupAnswerSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.NO_CONTENT)
def save_assessment_answer(
    student: User, assessment_id: UUID, group_id: str, answer: GroupAnswer
) -> None:
    """Save one or more items of a group. Whatever the body omits stays as it is."""
    group_runs.save_answer(student, assessment_id, group_id, answer)
    db.session.commit()


@blueprint.post(f"{GROUP_PATH}/finish")
@require_student
@blueprint.response(HTTPStatus.OK, GroupTimerSchema)
def finish_assessment_group(student: User, assessment_id: UUID, group_id: str) -> GroupRun:
    """Mark a group as finished."""
    run = group_runs.finish_group(student, assessment_id, group_id)
    db.session.commit()
    return run


@blueprint.post("/assessments/<uuid:assessment_id>/submit")
@require_student
@blueprint.arguments(AssessmentSubmissionSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, AssessmentSubmitResultSchema)
def submit_assessment(
    student: User, assessment_id: UUID, ai_consent_skills: list[Skill]
) -> submission.SubmitResult:
    """Score the assessment, or reopen the sections that have no answer."""
    result = submission.submit_assessment(student, assessment_id, ai_consent_skills)
    db.session.commit()
    return result


@blueprint.post(f"{GROUP_PATH}/missing-answer")
@require_student
@blueprint.arguments(MissingAnswerSubmissionSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, AttemptSchema)
def supply_missing_answer(
    student: User, assessment_id: UUID, group_id: str, answer: GroupAnswer, has_ai_consent: bool
) -> Attempt:
    """Add the essay or recording that a scored assessment was submitted without."""
    attempt = submission.supply_missing_answer(
        student, assessment_id, group_id, answer, has_ai_consent
    )
    db.session.commit()
    return attempt
