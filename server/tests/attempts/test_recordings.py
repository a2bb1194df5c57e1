import shutil
from io import BytesIO
from uuid import uuid4

import av
import numpy as np
import pytest

from bandstep.storage import get_recording_directory
from dev.factories.answers import SAMPLE_RECORDING_PATH, create_recording
from dev.factories.schools import create_mentor, create_student
from tests.support.clients import create_client
from tests.support.concurrency import run_concurrently
from tests.support.learning import get_error

SAMPLE_BYTES = SAMPLE_RECORDING_PATH.read_bytes()
SAMPLE_RATE = 8000
MEGABYTE = 1024 * 1024


def encode_silence(seconds, container_format="ipod", codec="aac"):
    samples = np.zeros((1, int(seconds * SAMPLE_RATE)), dtype=np.int16)
    frame = av.AudioFrame.from_ndarray(samples, format="s16", layout="mono")
    frame.sample_rate = SAMPLE_RATE
    output = BytesIO()
    with av.open(output, "w", container_format) as container:
        stream = container.add_stream(codec, SAMPLE_RATE, layout="mono")
        container.mux([*stream.encode(frame), *stream.encode(None)])
    return output.getvalue()


def upload_bytes(client, content, recording_id=None):
    form = {"file": (BytesIO(content), "answer.m4a")}
    return client.put(f"/recordings/{recording_id or uuid4()}", data=form)


def test_upload_returns_the_decoded_duration(student_client):
    recording = upload_bytes(student_client, SAMPLE_BYTES).json

    assert recording["durationSeconds"] == pytest.approx(31.25, abs=0.1)


def test_repeated_upload_keeps_the_first_file(student_client):
    first = upload_bytes(student_client, SAMPLE_BYTES).json

    second = upload_bytes(student_client, encode_silence(1), first["id"]).json

    assert second == first
    assert student_client.get(f"/recordings/{first['id']}/audio").data == SAMPLE_BYTES


def test_concurrent_uploads_store_one_file(student, student_client):
    recording_id = uuid4()

    responses = run_concurrently(lambda: upload_bytes(student_client, SAMPLE_BYTES, recording_id))

    assert {response.status_code for response in responses} == {200}
    stored_paths = get_recording_directory(student.id).iterdir()
    assert [path.read_bytes() for path in stored_paths] == [SAMPLE_BYTES]


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        pytest.param(b"", (422, "recording_empty"), id="no bytes"),
        pytest.param(b"not audio", (422, "recording_undecodable"), id="text"),
        pytest.param(SAMPLE_BYTES[:40_000], (422, "recording_undecodable"), id="truncated"),
        pytest.param(bytes(10 * MEGABYTE + 1), (413, "recording_too_large"), id="one byte over"),
        pytest.param(bytes(11 * MEGABYTE), (413, "recording_too_large"), id="far over"),
    ],
)
def test_bad_file_is_refused_and_not_stored(student, student_client, content, expected_error):
    response = upload_bytes(student_client, content)

    assert get_error(response) == expected_error
    assert list(response.json["fieldErrors"]) == ["file"]
    assert not get_recording_directory(student.id).exists()


def test_recording_within_the_tolerance_is_accepted(student_client):
    assert upload_bytes(student_client, encode_silence(181.5)).status_code == 200


def test_recording_past_the_tolerance_is_refused(student_client):
    response = upload_bytes(student_client, encode_silence(182.5))

    assert get_error(response) == (422, "recording_too_long")


def test_playlist_that_names_another_file_is_refused(student_client, tmp_path, monkeypatch):
    shutil.copy(SAMPLE_RECORDING_PATH, tmp_path / "other.m4a")
    monkeypatch.chdir(tmp_path)

    response = upload_bytes(student_client, b"ffconcat version 1.0\nfile other.m4a\n")

    assert get_error(response) == (422, "recording_undecodable")


def test_webm_is_refused_by_default(student_client):
    response = upload_bytes(student_client, encode_silence(1, "webm", "libopus"))

    assert get_error(response) == (422, "recording_undecodable")


def test_webm_is_accepted_when_configured(app, student_client, monkeypatch):
    monkeypatch.setitem(app.config["RECORDING_MEDIA_TYPES"], "webm", "audio/webm")

    recording = upload_bytes(student_client, encode_silence(1, "webm", "libopus")).json

    assert student_client.get(f"/recordings/{recording['id']}/audio").mimetype == "audio/webm"


def test_upload_without_a_file_names_the_field(student_client):
    assert list(student_client.put(f"/recordings/{uuid4()}").json["fieldErrors"]) == ["file"]


def test_upload_under_another_students_id_gives_404(school, student):
    other_client = create_client(create_student(school, "Wei Chen"))

    assert upload_bytes(other_client, SAMPLE_BYTES, create_recording(student).id).status_code == 404


def test_mentor_downloads_a_range_of_a_mentees_recording(student, mentor_client):
    response = mentor_client.get(
        create_recording(student).audio_uri, headers={"Range": "bytes=4-7"}
    )

    assert (response.status_code, response.data) == (206, b"ftyp")


@pytest.mark.parametrize("create_user", [create_student, create_mentor])
def test_other_user_cannot_download_a_recording(school, student, create_user):
    other_client = create_client(create_user(school, "Wei Chen"))

    assert other_client.get(create_recording(student).audio_uri).status_code == 404
