"""Each scenario takes the id of a student from accounts.create_pair."""

from datetime import timedelta

from bandstep.extensions import db
from dev.e2e.scenarios.accounts import get_user
from dev.factories import chat
from dev.factories.cycles import advance_to_cycle
from dev.factories.schools import create_mentor, create_student

_LAST_MESSAGE_BY_NAME = {
    "Jiho Park": "Could we go through my Speaking answer before class on Thursday?",
    "Yui Sato": "Thank you!",
    "María de los Ángeles Fernández": "I have booked my test for March.",
    "Nguyễn Minh Anh": "Is it fine to write more than 300 words?",
    "Mateo García": None,
    "Omar Haddad": None,
    "Wei Chen": None,
}


def create_conversation(user_id: str) -> dict[str, str]:
    """Give the student two reports, and a conversation that links the second."""
    student = get_user(user_id)
    report = advance_to_cycle(student, cycle_number=2, day=2, abilities=[5.5, 6.5])
    return {"channelId": str(chat.create_conversation(student, report).id)}


def send_numbered_messages(user_id: str, message_count: int) -> dict[str, str]:
    """Send "Message 1" and onwards from the student's mentor, a minute apart."""
    channel = chat.get_channel(get_user(user_id))
    mentor = get_user(str(channel.mentor_id))
    for number in range(1, message_count + 1):
        age = timedelta(minutes=message_count - number)
        chat.send_text(mentor, channel, f"Message {number}", age)
    return {"channelId": str(channel.id)}


def add_classmates(user_id: str) -> None:
    """Give the student's mentor more mentees, some with an unread message."""
    student = get_user(user_id)
    for index, (name, text) in enumerate(_LAST_MESSAGE_BY_NAME.items()):
        classmate = create_student(student.school, name, mentor=student.mentor)
        if text:
            chat.send_text(classmate, chat.get_channel(classmate), text, timedelta(days=index**2))


def replace_mentor(user_id: str) -> None:
    student = get_user(user_id)
    student.mentor = create_mentor(student.school, "Daniel Reid")
    db.session.commit()
