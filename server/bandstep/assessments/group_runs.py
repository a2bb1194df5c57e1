"""Starts, extends, saves and finishes the timed item groups of an unfinished assessment."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from bandstep.assessments.locking import lock_assessment
from bandstep.assessments.models import Assessment, GroupRun
from bandstep.attempts.answers import GroupAnswer, validate_draft_answer
from bandstep.clock import get_current_time
from bandstep.content.format.groups import ItemGroup
from bandstep.errors import ConflictError, NotFoundError
from bandstep.extensions import db
from bandstep.schools.models import User
from bandstep.scoring.criteria import Skill

MAX_INTERRUPTION_SECONDS = 30 * 60


def start_group(student: User, assessment_id: UUID, group_id: str) -> GroupRun:
    """Start the group's timer. A group that has started keeps its deadline."""
    _group, run = _open_run(student, assessment_id, group_id)
    return run


def extend_group(
    student: User, assessment_id: UUID, group_id: str, interruption_seconds: int
) -> GroupRun:
    """Extend the deadline. interruption_seconds is a running total, so a repeat adds nothing."""
    group, run = _open_run(student, assessment_id, group_id)
    if group.skill not in (Skill.LISTENING, Skill.SPEAKING):
        raise ConflictError("group_has_no_audio", f"Group {group_id} has no audio to interrupt.")
    added_seconds = min(interruption_seconds, MAX_INTERRUPTION_SECONDS) - run.interruption_seconds
    if added_seconds > 0 and run.finished_at is None:
        run.interruption_seconds += added_seconds
        run.deadline_at += timedelta(seconds=added_seconds)
    return run


def save_answer(student: User, assessment_id: UUID, group_id: str, answer: GroupAnswer) -> None:
    """Save the parts that answer has and keep the rest. The deadline does not stop a save."""
    group, run = _open_run(student, assessment_id, group_id)
    validate_draft_answer(student, group, answer)
    run.answers = {**run.answers, **answer.answers}
    if answer.text is not None:
        run.text = answer.text
    if answer.recording_id is not None:
        run.recording_id = answer.recording_id


def finish_group(student: User, assessment_id: UUID, group_id: str) -> GroupRun:
    """Stop the group's timer. A repeat keeps the first time."""
    _group, run = _open_run(student, assessment_id, group_id)
    run.finished_at = run.finished_at or get_current_time()
    return run


def load_runs(assessment: Assessment) -> dict[str, GroupRun]:
    """Return assessment's started groups by group id."""
    runs = db.session.scalars(select(GroupRun).where(GroupRun.assessment_id == assessment.id))
    return {run.group_id: run for run in runs}


def get_group(assessment: Assessment, group_id: str) -> ItemGroup:
    """Return a group of one of assessment's sections, or raise NotFoundError."""
    for section in assessment.sections:
        for group in section.groups:
            if group.id == group_id:
                return group
    raise NotFoundError("item group", group_id)


def _open_run(student: User, assessment_id: UUID, group_id: str) -> tuple[ItemGroup, GroupRun]:
    """Return the group and its run, which starts now unless it has started."""
    assessment = lock_assessment(student, assessment_id)
    if assessment.submitted_at:
        raise ConflictError("assessment_submitted", f"Assessment {assessment_id} is submitted.")
    group = get_group(assessment, group_id)
    assessment.last_activity_at = get_current_time()
    run = db.session.get(GroupRun, (assessment_id, group_id)) or _create_run(assessment, group)
    return group, run


def _create_run(assessment: Assessment, group: ItemGroup) -> GroupRun:
    assert group.time_limit_seconds is not None, "Every group of a form has a time limit."
    now = get_current_time()
    run = GroupRun(
        assessment_id=assessment.id,
        group_id=group.id,
        started_at=now,
        deadline_at=now + timedelta(seconds=group.time_limit_seconds),
        interruption_seconds=0,
        answers={},
    )
    db.session.add(run)
    return run
