"""The mail task. Each run derives what is due from PostgreSQL, so a lost run loses no mail."""

import logging
from itertools import chain
from typing import Any

from celery import shared_task

from bandstep.mail import MailRelayError, is_mail_configured
from bandstep.notifications.delivery import deliver_notice
from bandstep.notifications.digest import find_digest_notices
from bandstep.notifications.student_notices import find_remeasure_notices, find_review_notices

logger = logging.getLogger(__name__)

MAIL_INTERVAL_SECONDS = 300


@shared_task
def send_due_mail() -> None:
    """Send every notice and digest that is due. A relay failure leaves the rest to the next run."""
    if not is_mail_configured():
        return
    try:
        for notice in chain(find_review_notices(), find_remeasure_notices(), find_digest_notices()):
            deliver_notice(notice)
    except MailRelayError as error:
        logger.error("%s", error)


PERIODIC_TASKS: dict[Any, float] = {send_due_mail: MAIL_INTERVAL_SECONDS}
