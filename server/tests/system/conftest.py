import pytest

from dev.factories.attempts import rate_attempt, submit_essay
from dev.factories.chat import get_channel, send_text
from dev.factories.courses import assign_task
from dev.factories.schools import create_class, create_mentor, create_school, create_student
from tests.support.classroom import update_record
from tests.system.deployment import run_deployment
from tests.system.records import create_records


@pytest.fixture
def owner(student):
    return create_records(student)


@pytest.fixture
def classmate(school, mentor, student):
    """The Records of a student who shares the owner's mentor, a class and a task."""
    other_student = create_student(school, "Wei Chen", mentor=mentor)
    records = create_records(other_student)
    assign_task(mentor, create_class(school, [student, other_student]))
    return records


@pytest.fixture
def former_mentor(school, mentor, student):
    """The Records of a mentor who once had the owner, and has the owner's classmate now."""
    other_mentor = create_mentor(school, "Tom Baker")
    update_record(student, mentor=other_mentor)
    rate_attempt(submit_essay(student), 6.0)
    send_text(student, get_channel(student), "Thank you for the review.")
    other_student = create_student(school, "Yui Sato", mentor=other_mentor)
    assign_task(other_mentor, create_class(school, [student, other_student]))
    update_record(student, mentor=mentor)
    return create_records(other_student)


@pytest.fixture
def other_school(app):
    """The Records of another school's student and mentor, who have the owners' usernames."""
    school = create_school()
    return create_records(create_student(school, mentor=create_mentor(school)))


@pytest.fixture
def deployment(app, tmp_path):
    """A test that uses this creates its users itself, since they belong in this database."""
    with run_deployment(tmp_path) as running_deployment:
        yield running_deployment
