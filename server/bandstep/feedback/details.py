"""What the feedback screen shows about a productive attempt, besides the attempt itself."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.dialects.postgresql import distinct_on

from bandstep.attempts.models import Attempt, AttemptStatus, Rating
from bandstep.attempts.service import get_visible_attempt
from bandstep.clock import get_current_time
from bandstep.content.models import Drill
from bandstep.errors import NotFoundError
from bandstep.extensions import db
from bandstep.feedback.models import FeedbackJob, FeedbackStep, ReviewQueueEntry, ReviewReason
from bandstep.feedback.scheduling import START_TIMEOUT
from bandstep.schools.models import User
from bandstep.scoring.criteria import BandSource, Criterion, Skill


class FeedbackStage(StrEnum):
    """What an attempt waits for. NO_MENTOR: it waits for a mentor, and its student has none."""

    ANALYZING = "analyzing"
    WAITING_FOR_AI = "waiting_for_ai"
    WAITING_FOR_MENTOR = "waiting_for_mentor"
    NO_MENTOR = "no_mentor"
    COMPLETE = "complete"


@dataclass(frozen=True)
class AttemptFeedback:
    """The two analyses are already in their JSON form."""

    attempt_id: UUID
    stage: FeedbackStage
    review_reason: ReviewReason | None
    can_request_review: bool
    essay_analysis: dict[str, Any] | None
    recording_analysis: dict[str, Any] | None
    ai_rating: Rating | None
    unrated_comment: str | None
    drill_id_by_criterion: dict[Criterion, str]


def get_productive_attempt(viewer: User, attempt_id: UUID) -> Attempt:
    """Return an essay or a recording that viewer may see, or raise NotFoundError."""
    attempt = get_visible_attempt(viewer, attempt_id)
    if not attempt.is_productive:
        raise NotFoundError("productive attempt", attempt_id)
    return attempt


def build_attempt_feedback(attempt: Attempt) -> AttemptFeedback:
    """Return attempt's automatic feedback and stage."""
    job, reason = db.session.execute(
        select(FeedbackJob, ReviewQueueEntry.reason)
        .select_from(Attempt)
        .outerjoin(FeedbackJob)
        .outerjoin(ReviewQueueEntry)
        .where(Attempt.id == attempt.id)
    ).one()
    analysis = job.analysis if job else None
    is_essay = attempt.skill is Skill.WRITING
    drill_ids = _select_drill_ids(attempt.user, attempt.skill)
    has_review = attempt.get_rating(BandSource.MENTOR) is not None
    return AttemptFeedback(
        attempt_id=attempt.id,
        stage=_derive_stage(attempt, job, reason),
        review_reason=reason,
        can_request_review=not has_review and reason in (None, ReviewReason.PRACTICE),
        essay_analysis=_link_drills(analysis, drill_ids) if analysis and is_essay else None,
        recording_analysis=None if is_essay else analysis,
        ai_rating=attempt.ai_rating,
        unrated_comment=job.unrated_comment if job else None,
        drill_id_by_criterion=drill_ids,
    )


def _derive_stage(
    attempt: Attempt, job: FeedbackJob | None, reason: ReviewReason | None
) -> FeedbackStage:
    if reason is None:
        return FeedbackStage.COMPLETE
    is_starting = get_current_time() < attempt.created_at + START_TIMEOUT
    if job and job.step is FeedbackStep.ANALYSIS and is_starting:
        return FeedbackStage.ANALYZING
    if attempt.status is AttemptStatus.SUBMITTED:
        return FeedbackStage.WAITING_FOR_AI
    return FeedbackStage.WAITING_FOR_MENTOR if attempt.user.mentor_id else FeedbackStage.NO_MENTOR


def _select_drill_ids(student: User, skill: Skill) -> dict[Criterion, str]:
    """Return one drill per criterion: unseen if possible, then keyed, then nearest the target."""
    is_attempted = exists().where(Attempt.user_id == student.id, Attempt.drill_id == Drill.id)
    band_distance = func.abs(Drill.band - student.target_band)
    rows = db.session.execute(
        select(Drill.criterion, Drill.id)
        .ext(distinct_on(Drill.criterion))
        .where(Drill.skill == skill, ~Drill.is_retired)
        .order_by(Drill.criterion, is_attempted, Drill.is_productive, band_distance, Drill.id)
    )
    return {row.criterion: row.id for row in rows}


def _link_drills(analysis: dict[str, Any], drill_ids: dict[Criterion, str]) -> dict[str, Any]:
    annotations = [
        annotation | {"drillId": drill_ids.get(annotation["criterion"])}
        for annotation in analysis["annotations"]
    ]
    return analysis | {"annotations": annotations}
