from uuid import uuid4

import pytest
from sqlalchemy import select

from bandstep.attempts import unattached_recordings
from bandstep.attempts.answers import GroupAnswer
from bandstep.attempts.models import Recording
from bandstep.drills.service import DrillUpload, submit_drill
from bandstep.extensions import db
from bandstep.scoring.criteria import Skill
from bandstep.storage import get_recording_directory
from dev.factories.answers import SAMPLE_RECORDING_PATH, create_recording
from dev.factories.assessments import answer_assessment
from dev.factories.attempts import RECORDING_DRILL_ID, get_current_drill, submit_recording
from dev.factories.schools import create_student


@pytest.fixture
def limit_of_one(monkeypatch):
    monkeypatch.setattr(unattached_recordings, "MAX_UNATTACHED_RECORDING_COUNT", 1)


def upload_recordings(student, count):
    return [create_recording(student) for _ in range(count)]


def list_stored_recordings(student):
    statement = select(Recording).filter_by(user_id=student.id).order_by(Recording.created_at)
    return db.session.scalars(statement).all()


def test_only_the_20_newest_unattached_recordings_are_kept(student):
    expected_recordings = upload_recordings(student, 22)[2:]

    assert list_stored_recordings(student) == expected_recordings
    stored_paths = set(get_recording_directory(student.id).iterdir())
    assert stored_paths == {recording.path for recording in expected_recordings}


@pytest.mark.usefixtures("limit_of_one")
def test_recording_of_an_attempt_is_kept(student):
    attempt = submit_recording(student)

    _first, second = upload_recordings(student, 2)

    assert list_stored_recordings(student) == [attempt.recording, second]


@pytest.mark.usefixtures("limit_of_one")
def test_recording_of_an_unsubmitted_assessment_is_kept(student):
    answer_assessment(student, skills=[Skill.SPEAKING])
    (answer_recording,) = list_stored_recordings(student)

    _first, second = upload_recordings(student, 2)

    assert list_stored_recordings(student) == [answer_recording, second]


@pytest.mark.usefixtures("limit_of_one")
def test_another_students_uploads_delete_nothing(school, student):
    recording = create_recording(student)

    upload_recordings(create_student(school, "Wei Chen"), 2)

    assert list_stored_recordings(student) == [recording]


@pytest.mark.usefixtures("limit_of_one")
def test_recording_that_an_open_transaction_attaches_is_kept(student, student_client):
    recording = create_recording(student)
    version_id = get_current_drill(RECORDING_DRILL_ID).version_id
    answer = GroupAnswer(recording_id=recording.id)
    submit_drill(student, DrillUpload(uuid4(), RECORDING_DRILL_ID, version_id, answer))

    with SAMPLE_RECORDING_PATH.open("rb") as file:
        response = student_client.put(f"/recordings/{uuid4()}", data={"file": file})
    db.session.commit()

    assert response.status_code == 200
    assert student_client.get(recording.audio_uri).status_code == 200
