"""A mentor's daily digest: waiting reviews, unread messages and mentees who need attention."""

from collections.abc import Iterator
from functools import partial

from sqlalchemy import select

from bandstep.chat.channels import summarize_channels
from bandstep.clock import get_current_time
from bandstep.extensions import db
from bandstep.mentees.overview import AttentionReason, list_mentee_summaries
from bandstep.notifications.delivery import Notice, build_recipient_filter
from bandstep.notifications.models import NoticeKind
from bandstep.notifications.texts import MailContent, gettext, lazy_gettext, ngettext
from bandstep.reviews.queue import build_mentee_filter, count_waiting_attempts
from bandstep.schools.models import Role, School, User

# In the school's time zone. The hours after the first are for catching up after an outage.
DIGEST_HOURS = range(8, 12)

_TEXT_BY_REASON = {
    AttentionReason.REMEASURE_DUE: lazy_gettext("remeasure due"),
    AttentionReason.OVERDUE_TASK: lazy_gettext("overdue task"),
    AttentionReason.NO_DIAGNOSTIC: lazy_gettext("diagnostic not finished"),
    AttentionReason.INACTIVE: lazy_gettext("no recent practice"),
}


def find_digest_notices() -> Iterator[Notice]:
    """Yield a notice for each mentor whose digest of today is due and not claimed."""
    for school in db.session.scalars(select(School)).all():
        school_time = get_current_time().astimezone(school.zone_info)
        if school_time.hour in DIGEST_HOURS:
            yield from _find_school_digests(school, key=school_time.date().isoformat())


def _find_school_digests(school: School, key: str) -> list[Notice]:
    mentors = db.session.scalars(
        select(User)
        .filter_by(school_id=school.id, role=Role.MENTOR)
        .where(build_recipient_filter(NoticeKind.DIGEST, key))
    )
    return [
        Notice(mentor, NoticeKind.DIGEST, [key], partial(_compose_digest, mentor))
        for mentor in mentors
    ]


def _compose_digest(mentor: User) -> MailContent | None:
    sections = [_describe_reviews(mentor), _describe_messages(mentor), _describe_mentees(mentor)]
    paragraphs = [lines for lines in sections if lines]
    return MailContent(gettext("Your mentees today"), paragraphs) if paragraphs else None


def _describe_reviews(mentor: User) -> list[str]:
    count = count_waiting_attempts(build_mentee_filter(mentor)).total()
    line = ngettext(
        "%(num)d answer is waiting for your review.",
        "%(num)d answers are waiting for your review.",
        count,
    )
    return [line] if count else []


def _describe_messages(mentor: User) -> list[str]:
    lines = [
        f"- {channel.partner.display_name}: {channel.unread_count}"
        for channel in summarize_channels(mentor)
        if channel.unread_count
    ]
    return [gettext("Unread messages:"), *lines] if lines else []


def _describe_mentees(mentor: User) -> list[str]:
    lines = [
        f"- {mentee.display_name}: {_TEXT_BY_REASON[mentee.attention_reasons[0]]}"
        for mentee in list_mentee_summaries(mentor)
        if mentee.attention_reasons
    ]
    return [gettext("Needs attention:"), *lines] if lines else []
