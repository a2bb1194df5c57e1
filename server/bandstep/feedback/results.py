"""Stores a step's result and chooses the next step."""

from typing import Any
from uuid import UUID

from bandstep.ai.client import AiAnnotation, AiFeedback
from bandstep.analysis.offsets import convert_to_utf16_offset
from bandstep.analysis.results import EssayAnalysis, RecordingAnalysis
from bandstep.analysis.schemas import EssayAnalysisSchema, RecordingAnalysisSchema
from bandstep.attempts.models import Annotation
from bandstep.attempts.ratings import save_rating
from bandstep.feedback.events import AttemptChange, emit_attempt_update
from bandstep.feedback.models import FeedbackJob, FeedbackStep
from bandstep.feedback.scheduling import advance_job, lock_job
from bandstep.feedback.steps import StepResult, StepRun, get_ai_client
from bandstep.scoring.criteria import BandSource
from bandstep.scoring.words import count_words


def save_step_result(attempt_id: UUID, run: StepRun, result: StepResult) -> FeedbackStep | None:
    """Return the next step. result is discarded if another run has completed run's step."""
    job = lock_job(attempt_id)
    if job is None or job.step is not run.step:
        return None
    match result:
        case EssayAnalysis():
            _save_analysis(job, EssayAnalysisSchema().dump(result), FeedbackStep.RATING)
        case RecordingAnalysis():
            ai_step = FeedbackStep.TRANSCRIPTION if result.speech else None
            _save_analysis(job, RecordingAnalysisSchema().dump(result), ai_step)
        case str():
            _save_transcript(job, result)
        case AiFeedback():
            _save_ai_feedback(job, result, run.text)
    return job.step


def _save_analysis(
    job: FeedbackJob, analysis: dict[str, Any], ai_step: FeedbackStep | None
) -> None:
    job.analysis = analysis
    advance_job(job, ai_step if get_ai_client() else None)
    emit_attempt_update(job.attempt, AttemptChange.ANALYSIS)


def _save_transcript(job: FeedbackJob, transcript: str) -> None:
    if count_words(transcript) == 0:
        _finish_job(job, AttemptChange.AI_UNRATED)
        return
    job.transcript = transcript
    advance_job(job, FeedbackStep.RATING)


def _save_ai_feedback(job: FeedbackJob, feedback: AiFeedback, text: str) -> None:
    if not feedback.bands:
        job.unrated_comment = feedback.comment
        _finish_job(job, AttemptChange.AI_UNRATED)
        return
    annotations = [_convert_annotation(annotation, text) for annotation in feedback.annotations]
    save_rating(
        job.attempt, BandSource.AI, feedback.bands, feedback.comment, annotations, job.transcript
    )
    # The rating holds the transcript from here on.
    job.transcript = None
    _finish_job(job, AttemptChange.AI_RATING)


def _finish_job(job: FeedbackJob, change: AttemptChange) -> None:
    advance_job(job, None)
    emit_attempt_update(job.attempt, change)


def _convert_annotation(annotation: AiAnnotation, text: str) -> Annotation:
    return Annotation(
        criterion=annotation.criterion,
        comment=annotation.comment,
        suggestion=annotation.suggestion,
        start=convert_to_utf16_offset(text, annotation.start_index),
        end=convert_to_utf16_offset(text, annotation.end_index),
    )
