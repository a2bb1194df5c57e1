"""Sends a notice at most once, however many workers find it."""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from flask_babel import force_locale
from sqlalchemy import ColumnElement, Text, and_, cast, delete, exists
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import InstrumentedAttribute

from bandstep.extensions import db
from bandstep.mail import MailDeliveryError, MailRelayError, send_mail
from bandstep.notifications.models import NoticeClaim, NoticeKind
from bandstep.notifications.texts import MailContent, format_body
from bandstep.schools.models import User

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Notice:
    """One mail about the events that keys identify. compose_content gives None to send nothing."""

    recipient: User
    kind: NoticeKind
    keys: list[str]
    compose_content: Callable[[], MailContent | None]


def build_recipient_filter(
    kind: NoticeKind, key: InstrumentedAttribute[UUID] | str
) -> ColumnElement[bool]:
    """Return a condition on User: they accept mail, and their notice of key is not claimed."""
    is_claimed = exists().where(
        NoticeClaim.user_id == User.id, NoticeClaim.kind == kind, NoticeClaim.key == cast(key, Text)
    )
    return and_(User.email != "", User.is_mail_enabled, ~User.is_disabled, ~is_claimed)


def deliver_notice(notice: Notice) -> None:
    """Send notice unless it is claimed. It commits the claim first, so a crash repeats no mail."""
    recipient = notice.recipient
    with force_locale(recipient.ui_language):
        content = notice.compose_content()
        if _claim_notice(notice) and content:
            _send_claimed_notice(notice, content.subject, format_body(recipient, content))


def _send_claimed_notice(notice: Notice, subject: str, body: str) -> None:
    try:
        send_mail(str(notice.recipient.email), subject, body)
    except MailRelayError:
        _release_claim(notice)
        raise
    except MailDeliveryError as error:
        logger.warning("The %s mail to user %s failed: %s", notice.kind, notice.recipient.id, error)
        if error.is_retryable:
            _release_claim(notice)


def _claim_notice(notice: Notice) -> bool:
    """Claim all of notice's keys or none, and end the transaction."""
    owner = {"user_id": notice.recipient.id, "kind": notice.kind}
    claimed_keys = db.session.scalars(
        insert(NoticeClaim)
        .values([owner | {"key": key} for key in sorted(notice.keys)])
        .on_conflict_do_nothing()
        .returning(NoticeClaim.key)
    ).all()
    if len(claimed_keys) < len(notice.keys):
        db.session.rollback()
        return False
    db.session.commit()
    return True


def _release_claim(notice: Notice) -> None:
    db.session.execute(
        delete(NoticeClaim)
        .filter_by(user_id=notice.recipient.id, kind=notice.kind)
        .where(NoticeClaim.key.in_(notice.keys))
    )
    db.session.commit()
