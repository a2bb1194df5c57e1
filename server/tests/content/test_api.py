import pytest

from bandstep.content.models import Drill
from bandstep.content.schemas import ItemGroupSchema, ItemSchema
from bandstep.content.service import get_drill_content
from bandstep.extensions import db
from tests.content.banks import build_essay_item, build_listening_drill, build_writing_drill


@pytest.fixture
def audio(app):
    drill = db.session.get_one(Drill, "listening-library-tour")
    return get_drill_content(drill.version_id).group.audio


def test_public_group_has_no_key_evidence_or_transcript(files):
    files.write_drill(build_listening_drill())
    files.write_audio("bees")

    assert ItemGroupSchema().dump(files.read_drill().group) == {
        "id": "bees",
        "skill": "L",
        "title": "Bees",
        "introduction": None,
        "timeLimitSeconds": None,
        "passage": [],
        "audio": {
            "fileName": "6ed8919ce20490a5e3ad8630a4fab694.m4a",
            "byteSize": 5,
            "durationSeconds": 100,
        },
        "figure": None,
        "items": [
            {
                "id": "bees.q1",
                "number": 1,
                "questionType": "single_choice",
                "interaction": "single_choice",
                "heading": None,
                "prompt": "Where are the bees?",
                "options": [
                    {"letter": "A", "text": "cellar"},
                    {"letter": "B", "text": "roof"},
                    {"letter": "C", "text": "garden"},
                ],
                "optionListTitle": None,
                "answerCount": 1,
                "wordLimit": None,
                "points": [],
                "closing": None,
                "minWordCount": None,
                "speakingTime": None,
            }
        ],
    }


def test_public_essay_has_no_model_answer(files):
    files.write_drill(build_writing_drill(build_essay_item()))

    assert "more bees" not in ItemSchema().dumps(files.read_drill().group.productive_item)


def test_audio_is_served_as_an_immutable_private_file(student_client, audio):
    response = student_client.get(f"/content/audio/{audio.file_name}", buffered=True)

    assert (response.mimetype, len(response.data)) == ("audio/mp4", audio.byte_size)
    assert response.headers["Cache-Control"] == "private, max-age=31536000, immutable"


def test_audio_is_served_in_ranges(student_client, audio):
    response = student_client.get(
        f"/content/audio/{audio.file_name}", headers={"Range": "bytes=4-7"}, buffered=True
    )

    assert (response.status_code, response.data) == (206, b"ftyp")


def test_audio_needs_a_session(anonymous_client, audio):
    assert anonymous_client.get(f"/content/audio/{audio.file_name}").status_code == 401


@pytest.mark.parametrize("file_name", ["unknown.m4a", "listening-library-tour.m4a", "..%2Fa.m4a"])
def test_unknown_audio_gives_404(student_client, file_name):
    response = student_client.get(f"/content/audio/{file_name}")

    assert (response.status_code, response.json["code"]) == (404, "not_found")
