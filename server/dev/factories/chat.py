from datetime import timedelta
from typing import Any
from uuid import uuid4

import time_machine
from sqlalchemy import select

from bandstep.assessments.models import Assessment
from bandstep.chat.channels import advance_read_mark, create_missing_channels
from bandstep.chat.messages import MessageSubmission, save_message
from bandstep.chat.models import ChatChannel, ChatMessage
from bandstep.clock import get_current_time
from bandstep.extensions import db
from bandstep.schools.models import User

QUOTED_QUESTION = "True, False or Not Given: City hives produce less honey than rural hives."


def get_channel(student: User) -> ChatChannel:
    """Return the channel of student and their current mentor, creating it if it is missing."""
    create_missing_channels(student)
    db.session.commit()
    statement = select(ChatChannel).filter_by(student_id=student.id, mentor_id=student.mentor_id)
    return db.session.scalars(statement).one()


def send_text(
    sender: User, channel: ChatChannel, text: str, age: timedelta = timedelta(), **attachments: Any
) -> ChatMessage:
    """Send text, dated age ago. attachments are quoted_text and assessment_id."""
    submission = MessageSubmission(channel.id, str(uuid4()), text, **attachments)
    with time_machine.travel(get_current_time() - age):
        message = save_message(sender, submission)
    db.session.commit()
    return message


def mark_read(reader: User, message: ChatMessage) -> None:
    """Move reader's read mark to message."""
    advance_read_mark(reader, message.channel_id, message.sequence)
    db.session.commit()


def create_conversation(student: User, report: Assessment | None = None) -> ChatChannel:
    """Create two days of messages. Only the last, which is the mentor's, is unread."""
    channel = get_channel(student)
    mentor = db.session.get_one(User, channel.mentor_id)
    report_link = {"assessment_id": report.id if report else None}
    quote = {"quoted_text": QUOTED_QUESTION}
    script: list[tuple[User, int, str, dict[str, Any]]] = [
        (student, 1560, "I finished my remeasure. Could you take a look?", report_link),
        (mentor, 1520, "Listening has gone up. Well done! This week, put Writing first.", {}),
        (student, 55, "Why is this False? I chose Not Given.", quote),
        (mentor, 41, "The passage says the opposite, so it is False.", {}),
        (student, 38, "I see, thank you!", {}),
        (student, 37, "Should I rewrite my essay?", {}),
        (mentor, 12, "Yes. Read my notes first, then add a second reason.", {}),
    ]
    messages = [
        send_text(sender, channel, text, timedelta(minutes=age_minutes), **attachments)
        for sender, age_minutes, text, attachments in script
    ]
    mark_read(student, messages[-2])
    mark_read(mentor, messages[-1])
    return channel
