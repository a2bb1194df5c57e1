"""Serves drills and takes their attempts."""

from dataclasses import dataclass
from uuid import UUID

from blinker import Signal

from bandstep.attempts.answers import AnswerMismatchError, GroupAnswer
from bandstep.attempts.groups import select_items
from bandstep.attempts.models import Attempt, AttemptKind
from bandstep.attempts.service import Submission, store_attempt
from bandstep.content.format.groups import ItemGroup
from bandstep.content.service import get_drill_content
from bandstep.drills.scheduled_items import advance_correct_items, schedule_wrong_items
from bandstep.drills.summaries import DrillSummary, get_drill_summary
from bandstep.errors import NotFoundError
from bandstep.feedback.service import start_feedback
from bandstep.schools.models import User

drill_submitted = Signal("Sent with a new attempt. A productive one is in the review queue.")


@dataclass(frozen=True)
class DrillDetail(DrillSummary):
    group: ItemGroup


@dataclass(frozen=True)
class DrillUpload:
    """id is made by the phone. version_id is the version of the drill that it showed."""

    id: UUID
    drill_id: str
    version_id: str
    answer: GroupAnswer
    rewrite_of_id: UUID | None = None
    has_ai_consent: bool = False


def load_drill(student: User, drill_id: str) -> DrillDetail:
    """Return the current version of a drill, or raise NotFoundError."""
    summary = get_drill_summary(student, drill_id)
    group = get_drill_content(summary.drill.version_id).group
    return DrillDetail(summary.drill, summary.last_result, group)


def submit_drill(student: User, upload: DrillUpload) -> Attempt:
    """Mark a drill or start its feedback. A repeated id returns the first attempt."""
    submission = Submission(
        attempt_id=upload.id,
        kind=AttemptKind.DRILL,
        version_id=upload.version_id,
        group=_get_uploaded_group(upload),
        answer=upload.answer,
        rewrite_of_id=upload.rewrite_of_id,
    )
    attempt, is_new = store_attempt(student, submission)
    if not is_new:
        return attempt
    if attempt.is_productive:
        start_feedback(attempt, upload.has_ai_consent)
    else:
        schedule_wrong_items(attempt)
    drill_submitted.send(attempt)
    return attempt


def submit_scheduled_items(student: User, upload: DrillUpload) -> Attempt:
    """Mark the items that upload names and reschedule them. A repeated id changes nothing."""
    group = select_items(_get_uploaded_group(upload), upload.answer.answers)
    if not group.keyed_items:
        raise AnswerMismatchError("answers", f"answers names no keyed item of {upload.drill_id}.")
    submission = Submission(
        upload.id, AttemptKind.SCHEDULED_ITEMS, upload.version_id, group, upload.answer
    )
    attempt, is_new = store_attempt(student, submission)
    if is_new:
        advance_correct_items(attempt)
        schedule_wrong_items(attempt)
    return attempt


def _get_uploaded_group(upload: DrillUpload) -> ItemGroup:
    content = get_drill_content(upload.version_id)
    if content.id != upload.drill_id:
        raise NotFoundError(f"version of drill {upload.drill_id}", upload.version_id)
    return content.group
