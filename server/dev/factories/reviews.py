from datetime import timedelta

import time_machine

from bandstep.attempts.models import Annotation, Attempt
from bandstep.extensions import db
from bandstep.feedback.review_queue import record_review_request
from bandstep.reviews.comments import add_comment
from bandstep.schools.models import User
from bandstep.scoring.criteria import Criterion, Skill
from dev.factories.assessments import complete_assessment, get_productive_attempt
from dev.factories.attempts import rate_attempt, submit_essay
from dev.factories.feedback import (
    ESSAY_WITH_ERRORS,
    build_essay_annotation,
    create_ai_rated_essay,
    create_analyzed_essay,
    create_analyzed_recording,
)

REUSABLE_COMMENTS = ("Check your past tenses.", "Use fewer fillers.", "Give an example.")


def request_review(attempt: Attempt) -> Attempt:
    """Ask for a mentor's review of attempt, and return attempt."""
    record_review_request(attempt)
    db.session.commit()
    return attempt


def create_reviewed_essay(student: User) -> Attempt:
    """Create an analysed essay with the bands and two annotations of student's mentor."""
    attempt = create_analyzed_essay(student)
    annotations = [
        build_essay_annotation(
            "good thing",
            Criterion.WRITING_LEXICAL_RESOURCE,
            "Name what kind of thing it is.",
            "sensible policy",
        ),
        build_essay_annotation(
            "The first reason",
            Criterion.WRITING_COHERENCE_AND_COHESION,
            "The reader now expects a second reason, but it never comes.",
        ),
    ]
    rate_attempt(attempt, [5.5, 6.0, 5.0, 5.5], annotations=annotations)
    return attempt


def create_reviewed_recording(student: User) -> Attempt:
    """Create an analysed recording with the bands and two timestamped notes of student's mentor."""
    attempt = create_analyzed_recording(student)
    annotations = [
        Annotation(
            Criterion.SPEAKING_PRONUNCIATION,
            "Stress the most important word in this sentence.",
            audio_seconds=6,
        ),
        Annotation(
            Criterion.SPEAKING_FLUENCY_AND_COHERENCE,
            "Fill this pause with a phrase such as “what happened next was”.",
            audio_seconds=18,
        ),
    ]
    comment = "Your story is easy to follow. Add more detail, so that you speak for two minutes."
    rate_attempt(attempt, [5.5, 6.0, 6.0, 6.5], comment=comment, annotations=annotations)
    return attempt


def create_reusable_comments(mentor: User) -> None:
    """Save REUSABLE_COMMENTS for mentor."""
    for text in REUSABLE_COMMENTS:
        add_comment(mentor, text)
    db.session.commit()


def fill_review_queue(new_student: User, practising_student: User) -> list[Attempt]:
    """Return five waiting attempts in queue order.

    They are the essay and recording of new_student's diagnostic, taken yesterday, and then a
    requested review, a practice recording and a practice essay of practising_student.
    """
    with time_machine.travel(timedelta(hours=-26)):
        assessment = complete_assessment(new_student)
    return [
        get_productive_attempt(assessment, Skill.WRITING),
        get_productive_attempt(assessment, Skill.SPEAKING),
        request_review(create_ai_rated_essay(practising_student)),
        create_analyzed_recording(practising_student),
        submit_essay(practising_student, ESSAY_WITH_ERRORS),
    ]
