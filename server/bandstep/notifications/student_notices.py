"""A student's notices of a mentor's review and of an open remeasure."""

from collections.abc import Iterator, Sequence
from datetime import timedelta
from functools import partial
from itertools import groupby

from sqlalchemy import exists, select
from sqlalchemy.orm import aliased, contains_eager, defer

from bandstep.assessments.models import Assessment
from bandstep.attempts.models import Attempt, Rating
from bandstep.clock import get_current_time
from bandstep.extensions import db
from bandstep.notifications.delivery import Notice, build_recipient_filter
from bandstep.notifications.models import NoticeKind
from bandstep.notifications.texts import MailContent, gettext, ngettext
from bandstep.schools.models import User
from bandstep.scoring.criteria import BandSource
from bandstep.scoring.cycle import REMEASURE_OPENING_DAY

# Older events are never mailed, so configuring a relay or an address sends no backlog.
MAX_EVENT_AGE = timedelta(hours=24)


def find_review_notices() -> Iterator[Notice]:
    """Yield one notice per student, for all of their recent reviews that are not claimed."""
    attempts = db.session.scalars(
        select(Attempt)
        .join(Attempt.user)
        .join(Attempt.ratings)
        .where(
            Rating.source == BandSource.MENTOR,
            Rating.rated_at > get_current_time() - MAX_EVENT_AGE,
            build_recipient_filter(NoticeKind.REVIEW, Attempt.id),
        )
        .options(contains_eager(Attempt.user), defer(Attempt.text))
        .order_by(User.id, Rating.rated_at)
    ).all()
    for student, group in groupby(attempts, key=lambda attempt: attempt.user):
        titles = {str(attempt.id): attempt.group.title for attempt in group}
        compose_content = partial(_compose_review_notice, list(titles.values()))
        yield Notice(student, NoticeKind.REVIEW, list(titles), compose_content)


def find_remeasure_notices() -> Iterator[Notice]:
    """Yield a notice for each remeasure that opened recently and is not started."""
    latest_start = get_current_time() - timedelta(days=REMEASURE_OPENING_DAY)
    later = aliased(Assessment)
    assessments = db.session.scalars(
        select(Assessment)
        .join(Assessment.user)
        .where(
            Assessment.submitted_at.between(latest_start - MAX_EVENT_AGE, latest_start),
            ~exists().where(later.user_id == Assessment.user_id, later.number > Assessment.number),
            build_recipient_filter(NoticeKind.REMEASURE, Assessment.id),
        )
        .options(contains_eager(Assessment.user))
    ).all()
    for assessment in assessments:
        keys = [str(assessment.id)]
        yield Notice(assessment.user, NoticeKind.REMEASURE, keys, _compose_remeasure_notice)


def _compose_review_notice(titles: Sequence[str]) -> MailContent:
    introduction = ngettext(
        "Your mentor has reviewed %(num)d answer:",
        "Your mentor has reviewed %(num)d answers:",
        len(titles),
    )
    paragraphs = [
        [introduction, *(f"- {title}" for title in titles)],
        [gettext("Open Bandstep to read the feedback.")],
    ]
    return MailContent(gettext("You have new feedback from your mentor"), paragraphs)


def _compose_remeasure_notice() -> MailContent:
    paragraphs = [
        [gettext("A week has passed since your last report, so you can measure your band again.")],
        [gettext("Open Bandstep when you are ready. You can take the sections on different days.")],
    ]
    return MailContent(gettext("Your remeasure is open"), paragraphs)
