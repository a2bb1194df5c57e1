"""The sample school's feedback, classes, tasks and conversations. users is keyed by username."""

from collections.abc import Mapping, Sequence
from datetime import timedelta

import time_machine

from bandstep.assessments.service import select_latest_assessments
from bandstep.content.loader import derive_starter_id
from bandstep.extensions import db
from bandstep.schools.models import Role, School, SchoolClass, User
from dev.factories.answers import SAMPLE_DIRECTORY
from dev.factories.attempts import complete_drill, submit_essay
from dev.factories.chat import create_conversation, get_channel, mark_read, send_text
from dev.factories.courses import LESSON_ID, assign_courses, assign_task, complete_lesson
from dev.factories.feedback import create_ai_rated_essay, create_analyzed_recording
from dev.factories.reviews import (
    create_reusable_comments,
    create_reviewed_essay,
    create_reviewed_recording,
    request_review,
)
from dev.factories.schools import create_class

EVENING_CLASS_SIZE = 7
READING_DRILL_ID = "reading-birdsong-in-the-city"
LISTENING_DRILL_ID = "listening-library-tour"
ADVANCED_ESSAY = (SAMPLE_DIRECTORY / "advanced-essay.txt").read_text(encoding="utf-8").strip()

# The hours since the last message, and the texts. The student writes first, then they alternate.
_CONVERSATIONS = {
    "yui.sato": (2, ["My remeasure is open. Should I finish my mission first?"]),
    "amira.hassan": (5, ["I ran out of time in the essay. Will that lower my band a lot?"]),
    "wei.chen": (
        27,
        [
            "Is it fine to write more than 300 words in Task 2?",
            "It is, but leave five minutes to check. About 280 is plenty.",
            "Got it, thank you!",
        ],
    ),
    "jiho.park": (
        98,
        [
            "Sorry, I have been working late. I will do the remeasure this weekend.",
            "No problem. You can take one section a day.",
        ],
    ),
}


def seed_feedback(users: Mapping[str, User]) -> None:
    """Give linh.tran two mentor reviews, and put three more answers in emma.walsh's queue."""
    create_reusable_comments(users["emma.walsh"])
    with time_machine.travel(timedelta(hours=-22)):
        create_reviewed_recording(users["linh.tran"])
        request_review(create_ai_rated_essay(users["lucas.oliveira"]))
    with time_machine.travel(timedelta(hours=-2)):
        create_reviewed_essay(users["linh.tran"])
        create_analyzed_recording(users["yui.sato"])
        submit_essay(users["priya.nair"], ADVANCED_ESSAY)


def seed_classes(school: School, users: Mapping[str, User]) -> None:
    """Put the students in two classes, with courses and with tasks in every state."""
    students = [user for user in users.values() if user.role is Role.STUDENT]
    evening_students = students[:EVENING_CLASS_SIZE]
    evening_class = create_class(school, evening_students, "Evening class")
    morning_class = create_class(school, students[EVENING_CLASS_SIZE:], "Morning class")
    assign_courses(evening_class)
    assign_courses(morning_class, ["academic-listening", "academic-reading"])
    _seed_tasks(users, evening_class, evening_students)
    assign_task(users["emma.walsh"], morning_class, LISTENING_DRILL_ID, due_in_days=2)
    complete_drill(users["priya.nair"], LISTENING_DRILL_ID)
    complete_lesson(users["linh.tran"], derive_starter_id("lesson-writing-coherence-and-cohesion"))
    complete_lesson(users["linh.tran"], derive_starter_id("lesson-speaking-fluency-and-coherence"))


def seed_conversations(users: Mapping[str, User]) -> None:
    """A conversation of one message is still unread."""
    student, mentor = users["linh.tran"], users["emma.walsh"]
    create_conversation(student, db.session.scalar(select_latest_assessments(student).limit(1)))
    for username, (age_hours, texts) in _CONVERSATIONS.items():
        _create_exchange([users[username], mentor], texts, timedelta(hours=age_hours))


def _seed_tasks(
    users: Mapping[str, User], school_class: SchoolClass, students: Sequence[User]
) -> None:
    """The new student has only the upcoming task. jiho.park's lesson is overdue."""
    mentor = users["emma.walsh"]
    earlier_students = [student for student in students if student.username != "mateo.garcia"]
    assign_task(mentor, earlier_students, LESSON_ID, due_in_days=-2)
    with time_machine.travel(timedelta(days=-2)):
        for student in earlier_students:
            if student.username != "jiho.park":
                complete_lesson(student, LESSON_ID)
    assign_task(mentor, [users["linh.tran"], users["wei.chen"]], READING_DRILL_ID, due_in_days=0)
    complete_drill(users["wei.chen"], READING_DRILL_ID)
    assign_task(mentor, school_class, "speaking-describe-a-person", due_in_days=4)


def _create_exchange(members: Sequence[User], texts: Sequence[str], age: timedelta) -> None:
    channel = get_channel(members[0])
    for index, text in enumerate(texts):
        message_age = age + timedelta(minutes=9 * (len(texts) - index))
        message = send_text(members[index % 2], channel, text, message_age)
    if len(texts) > 1:
        for member in members:
            mark_read(member, message)
