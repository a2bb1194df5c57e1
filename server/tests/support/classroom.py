"""Requests and records that the course, task and mentee tests share."""

from uuid import uuid4

from bandstep.content.format.lessons import LessonBlock, LessonBlockKind
from bandstep.content.models import Course, Lesson
from bandstep.content.service import set_course_lessons
from bandstep.courses.school_dates import get_school_date
from bandstep.extensions import db
from dev.factories.attempts import KEYED_DRILL_ID


def build_task_body(students, **fields):
    """Return a drill task for students that is due today. A field set to None is left out."""
    body = {
        "drillId": KEYED_DRILL_ID,
        "assigneeIds": [str(student.id) for student in students],
        "dueDate": get_school_date(students[0].school).isoformat(),
    }
    return {name: value for name, value in (body | fields).items() if value is not None}


def put_task(client, students, task_id=None, **fields):
    return client.put(f"/tasks/{task_id or uuid4()}", json=build_task_body(students, **fields))


def list_done_flags(client):
    return [task["doneAt"] is not None for task in client.get("/tasks").json]


def update_record(record, **columns):
    for name, value in columns.items():
        setattr(record, name, value)
    db.session.commit()


def create_school_lesson(school, **columns):
    blocks = [LessonBlock(LessonBlockKind.PARAGRAPH, "Bring your passport.")]
    lesson = Lesson(school_id=school.id, title="Test day", minutes=3, blocks=blocks, **columns)
    db.session.add(lesson)
    db.session.commit()
    return lesson


def create_school_course(school, lesson_ids):
    course = Course(school_id=school.id, title="Exam week")
    db.session.add(course)
    set_course_lessons(course, lesson_ids)
    db.session.commit()
    return course
