"""Analysed and AI-rated attempts. They are built without a worker, and grant consent."""

from bandstep.attempts.models import Annotation, Attempt
from bandstep.extensions import db
from bandstep.feedback.models import FeedbackJob, FeedbackStep
from bandstep.feedback.results import save_step_result
from bandstep.feedback.scheduling import advance_job, claim_step
from bandstep.feedback.steps import execute_step
from bandstep.schools.models import User
from bandstep.scoring.criteria import BandSource, Criterion
from dev.factories.answers import SAMPLE_DIRECTORY
from dev.factories.attempts import rate_attempt, submit_essay, submit_recording
from dev.factories.consents import grant_consent

ESSAY_WITH_ERRORS = (SAMPLE_DIRECTORY / "essay-with-errors.txt").read_text(encoding="ascii").strip()


def build_essay_annotation(
    quote: str, criterion: Criterion, comment: str, suggestion: str | None = None
) -> Annotation:
    """Return an annotation on quote in ESSAY_WITH_ERRORS."""
    start = ESSAY_WITH_ERRORS.index(quote)
    return Annotation(criterion, comment, suggestion, start, start + len(quote))


def create_analyzed_essay(student: User) -> Attempt:
    """Submit ESSAY_WITH_ERRORS and run the built-in analysis. It then waits for a mentor."""
    grant_consent(student)
    return _analyze_attempt(submit_essay(student, ESSAY_WITH_ERRORS))


def create_analyzed_recording(student: User) -> Attempt:
    """Submit the sample recording and run the built-in analysis. It then waits for a mentor."""
    grant_consent(student)
    return _analyze_attempt(submit_recording(student))


def create_ai_rated_essay(student: User) -> Attempt:
    """Create an analysed essay with four AI bands and two AI annotations."""
    attempt = create_analyzed_essay(student)
    annotations = [
        build_essay_annotation(
            "gave him",
            Criterion.WRITING_GRAMMATICAL_RANGE_AND_ACCURACY,
            "Use the past perfect for something that did not happen.",
            "had given him",
        ),
        build_essay_annotation(
            "not all parents can teach it at home",
            Criterion.WRITING_TASK_ACHIEVEMENT,
            "This is a new reason. Develop it before the conclusion.",
        ),
    ]
    comment = "Your example supports your opinion well. Add a second reason to reach 250 words."
    rate_attempt(attempt, [5.5, 6.0, 5.0, 5.5], BandSource.AI, comment, annotations)
    return attempt


def _analyze_attempt(attempt: Attempt) -> Attempt:
    """Create and end the job in one transaction, so that a running worker never takes it."""
    job = FeedbackJob(attempt=attempt, step=FeedbackStep.ANALYSIS, due_at=attempt.created_at)
    db.session.add(job)
    run = claim_step(attempt.id)
    if run is None:
        raise ValueError(f"Attempt {attempt.id} was submitted before consent was granted.")
    save_step_result(attempt.id, run, execute_step(run))
    advance_job(job, None)
    db.session.commit()
    return attempt
