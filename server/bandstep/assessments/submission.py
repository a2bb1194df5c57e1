"""Submits an assessment, and takes a productive answer that it was submitted without."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import select

from bandstep.assessments.bands import load_current_profile, update_stored_bands
from bandstep.assessments.group_runs import get_group
from bandstep.assessments.locking import lock_assessment
from bandstep.assessments.measuring import measure_section
from bandstep.assessments.models import Assessment, Measurement
from bandstep.assessments.overview import SectionOverview, load_sections
from bandstep.attempts.answers import GroupAnswer
from bandstep.attempts.models import Attempt, AttemptKind
from bandstep.attempts.service import Submission, get_productive_item, store_attempt
from bandstep.clock import get_current_time
from bandstep.content.format.groups import ItemGroup
from bandstep.errors import ConflictError, NotFoundError
from bandstep.extensions import db
from bandstep.feedback.service import start_feedback
from bandstep.schools.models import User
from bandstep.scoring.criteria import Skill
from bandstep.scoring.measurement import CapReason, find_essay_cap_reason, find_recording_cap_reason


@dataclass(frozen=True)
class SubmitResult:
    assessment: Assessment
    reopened_skills: list[Skill]


def submit_assessment(
    student: User, assessment_id: UUID, ai_consent_skills: Collection[Skill]
) -> SubmitResult:
    """Score the assessment once. If a section has no answer at all, reopen it instead."""
    assessment = lock_assessment(student, assessment_id)
    if assessment.submitted_at:
        return SubmitResult(assessment, [])
    sections = load_sections(assessment)
    unanswered_sections = [section for section in sections if section.answered_count == 0]
    for section in unanswered_sections:
        _reopen_section(section)
    if not unanswered_sections:
        _score_assessment(assessment, sections, ai_consent_skills)
    return SubmitResult(assessment, [section.skill for section in unanswered_sections])


def supply_missing_answer(
    student: User, assessment_id: UUID, group_id: str, answer: GroupAnswer, has_ai_consent: bool
) -> Attempt:
    """Add the essay or recording that a scored assessment lacks. A repeat returns its attempt."""
    assessment = lock_assessment(student, assessment_id)
    group = get_group(assessment, group_id)
    if group.productive_item is None:
        raise NotFoundError("productive item group", group_id)
    if assessment.submitted_at is None:
        raise ConflictError("assessment_not_scored", f"Assessment {assessment_id} is not scored.")
    attempt = db.session.scalar(
        select(Attempt).where(Attempt.assessment_id == assessment.id, Attempt.skill == group.skill)
    )
    if attempt is None:
        attempt = _attach_productive_answer(assessment, group, answer, has_ai_consent)
        update_stored_bands(assessment)
    elif (attempt.text, attempt.recording_id) != (answer.text, answer.recording_id):
        raise ConflictError("answer_exists", f"Group {group_id} has a different answer already.")
    return attempt


def _reopen_section(section: SectionOverview) -> None:
    for run in section.runs:
        db.session.delete(run)


def _score_assessment(
    assessment: Assessment, sections: list[SectionOverview], ai_consent_skills: Collection[Skill]
) -> None:
    current_profile = load_current_profile(assessment.user_id)
    assessment.submitted_at = assessment.last_activity_at = get_current_time()
    assessment.target_band = assessment.user.target_band
    db.session.add_all(
        [measure_section(assessment, section, current_profile) for section in sections]
    )
    for entry in (entry for section in sections for entry in section.groups):
        if entry.group.productive_item and entry.run and entry.run.answered_count:
            has_ai_consent = entry.group.skill in ai_consent_skills
            _attach_productive_answer(assessment, entry.group, entry.run.answer, has_ai_consent)
    update_stored_bands(assessment)


def _attach_productive_answer(
    assessment: Assessment, group: ItemGroup, answer: GroupAnswer, has_ai_consent: bool
) -> Attempt:
    submission = Submission(
        attempt_id=uuid4(),
        kind=AttemptKind.ASSESSMENT,
        version_id=assessment.version_id,
        group=group,
        answer=answer,
        assessment_id=assessment.id,
    )
    attempt, _is_new = store_attempt(assessment.user, submission)
    measurement = db.session.get_one(Measurement, (assessment.id, group.skill))
    measurement.cap_reason = _find_cap_reason(attempt)
    start_feedback(attempt, has_ai_consent)
    return attempt


def _find_cap_reason(attempt: Attempt) -> CapReason | None:
    item = get_productive_item(attempt)
    if attempt.recording and item.speaking_time:
        return find_recording_cap_reason(
            attempt.recording.duration_seconds, item.speaking_time.speaking_seconds
        )
    return find_essay_cap_reason(attempt.word_count or 0, item.min_word_count or 0)
