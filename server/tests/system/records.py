"""A student and their mentor, with a record of every kind that the API addresses by id."""

from dataclasses import dataclass, fields
from uuid import UUID

from bandstep.assessments.service import open_assessment
from bandstep.courses.classes import set_class_courses
from bandstep.extensions import db
from bandstep.missions.service import list_missions
from bandstep.reviews.comments import add_comment
from bandstep.schools.models import Role, User
from dev.factories.assessments import complete_assessment
from dev.factories.attempts import (
    ESSAY_DRILL_ID,
    rate_attempt,
    submit_essay,
    submit_keyed_drill,
    submit_recording,
)
from dev.factories.chat import get_channel, send_text
from dev.factories.courses import assign_task
from dev.factories.cycles import backdate_practice
from dev.factories.schools import create_class
from tests.support.classroom import create_school_course, create_school_lesson


@dataclass(frozen=True)
class Records:
    """The report lacks both productive answers. The remeasure is open and has no answer."""

    student_id: UUID
    mentor_id: UUID
    lesson_id: UUID
    class_id: UUID
    report_id: UUID
    remeasure_id: UUID
    mission_id: UUID
    keyed_attempt_id: UUID
    essay_id: UUID
    recording_id: UUID
    task_id: UUID
    comment_id: UUID
    channel_id: UUID

    def get_user(self, role):
        return db.session.get_one(User, self.student_id if role is Role.STUDENT else self.mentor_id)

    def find_private_ids(self, text):
        """Return the names of the ids in text, except the two that a classmate shares."""
        names = {field.name for field in fields(self)} - {"mentor_id", "lesson_id"}
        return {name for name in names if str(getattr(self, name)) in text}


def create_records(student):
    """Create the records of student, who has a mentor and no assessment."""
    report = complete_assessment(student, has_productive_answers=False)
    keyed_attempt = submit_keyed_drill(student, correct_count=0)
    backdate_practice(student, day_count=8)
    recording_attempt = submit_recording(student)
    rate_attempt(recording_attempt, 6.0)
    lesson = create_school_lesson(student.school)
    school_class = create_class(student.school, [student], name=student.username)
    set_class_courses(school_class, [create_school_course(student.school, [lesson.id]).id])
    comment = add_comment(student.mentor, "Give an example.")
    channel = get_channel(student)
    send_text(student, channel, "Here is my report.", assessment_id=report.id)
    records = Records(
        student_id=student.id,
        mentor_id=student.mentor_id,
        lesson_id=lesson.id,
        class_id=school_class.id,
        report_id=report.id,
        remeasure_id=open_assessment(student).id,
        mission_id=list_missions(student)[0].id,
        keyed_attempt_id=keyed_attempt.id,
        essay_id=submit_essay(student).id,
        recording_id=recording_attempt.recording_id,
        task_id=assign_task(student.mentor, [student], ESSAY_DRILL_ID).id,
        comment_id=comment.id,
        channel_id=channel.id,
    )
    db.session.commit()
    return records
