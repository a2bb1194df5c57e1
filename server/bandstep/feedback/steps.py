"""The work of each feedback step. Nothing here uses the database."""

from dataclasses import asdict, dataclass
from pathlib import Path

from flask import current_app

from bandstep.ai.client import AiClient, AiError, AiFeedback, FeedbackRequest
from bandstep.analysis.essay import analyze_essay
from bandstep.analysis.recording import analyze_recording
from bandstep.analysis.results import EssayAnalysis, RecordingAnalysis
from bandstep.content.format.figures import Figure
from bandstep.content.format.items import ProductiveItem
from bandstep.feedback.models import FeedbackStep
from bandstep.schools.models import Language

# The transcription step's result is the transcript.
StepResult = EssayAnalysis | RecordingAnalysis | str | AiFeedback


@dataclass(frozen=True)
class StepRun:
    """One run of a step. text is the essay, or the transcript once there is one."""

    step: FeedbackStep
    run_number: int
    item: ProductiveItem
    figure: Figure | None
    text: str
    recording_path: Path | None
    speech_metrics: dict[str, float] | None
    comment_language: Language


def get_ai_client() -> AiClient | None:
    """Return the application's AiClient, or None if the school runs no model server."""
    ai_client: AiClient | None = current_app.extensions["ai_client"]
    return ai_client


def execute_step(run: StepRun) -> StepResult:
    """Run the built-in analysis, or make one AI call."""
    if run.step is not FeedbackStep.ANALYSIS:
        return _call_ai_client(run)
    if run.recording_path:
        return analyze_recording(run.recording_path)
    return analyze_essay(run.text, _format_prompt(run.item))


def _call_ai_client(run: StepRun) -> str | AiFeedback:
    ai_client = get_ai_client()
    if ai_client is None:
        raise AiError("AI_BASE_URL is not set for this worker.", is_retryable=False)
    if run.step is FeedbackStep.TRANSCRIPTION and run.recording_path:
        return ai_client.transcribe_audio(run.recording_path)
    return ai_client.generate_feedback(_build_request(run))


def _build_request(run: StepRun) -> FeedbackRequest:
    return FeedbackRequest(
        skill=run.item.skill,
        question_type=run.item.question_type,
        prompt=_format_prompt(run.item),
        answer=run.text,
        comment_language=run.comment_language,
        figure=asdict(run.figure) if run.figure else None,
        min_word_count=run.item.min_word_count,
        speech_metrics=run.speech_metrics,
    )


def _format_prompt(item: ProductiveItem) -> str:
    return "\n".join(filter(None, [item.prompt, *item.points, item.closing]))
