"""The rows of a mentor's lists, and the list of sent reviews."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import defer, joinedload, lazyload, load_only

from bandstep.attempts.models import Attempt, Rating
from bandstep.attempts.service import get_productive_item
from bandstep.content.format.enums import QuestionType
from bandstep.extensions import db
from bandstep.pagination import Page, fetch_page
from bandstep.schools.access import build_visible_student_filter
from bandstep.schools.models import User
from bandstep.scoring.criteria import Skill


@dataclass(frozen=True)
class AnswerSummary:
    attempt_id: UUID
    student: User
    skill: Skill
    title: str
    question_type: QuestionType


@dataclass(frozen=True)
class SentReview:
    """band is None for a review that is a comment alone."""

    answer: AnswerSummary
    band: float | None
    rated_at: datetime


def summarize_answer(attempt: Attempt) -> AnswerSummary:
    """Return who answered which question in a productive attempt."""
    return AnswerSummary(
        attempt_id=attempt.id,
        student=attempt.user,
        skill=attempt.skill,
        title=attempt.group.title,
        question_type=get_productive_item(attempt).question_type,
    )


def fetch_sent_reviews(mentor: User, limit: int, cursor: str | None = None) -> Page[SentReview]:
    """Return mentor's reviews for current mentees, newest first."""
    # With a join, PostgreSQL would read every attempt of every mentee instead of one page.
    is_of_mentee = (
        select(build_visible_student_filter(mentor))
        .join_from(Attempt, User)
        .where(Attempt.id == Rating.attempt_id)
    )
    statement = (
        select(Rating)
        .options(load_only(Rating.bands, Rating.rated_at), lazyload(Rating.rater))
        .where(Rating.rater_id == mentor.id, is_of_mentee.scalar_subquery())
    )
    page = fetch_page(statement, Rating.rated_at, Rating.attempt_id, limit, cursor)
    attempts = db.session.scalars(
        select(Attempt)
        .options(defer(Attempt.text), joinedload(Attempt.user).load_only(User.display_name))
        .where(Attempt.id.in_([rating.attempt_id for rating in page.items]))
    )
    answers = {attempt.id: summarize_answer(attempt) for attempt in attempts}
    reviews = [
        SentReview(answers[rating.attempt_id], rating.band, rating.rated_at)
        for rating in page.items
    ]
    return Page(reviews, page.next_cursor)
