from copy import deepcopy
from uuid import uuid4

import pytest

from bandstep.content.models import ContentVersion
from bandstep.extensions import db
from dev.factories.answers import create_recording
from dev.factories.attempts import (
    ESSAY_DRILL_ID,
    KEYED_DRILL_ID,
    RECORDING_DRILL_ID,
    get_current_drill,
    submit_essay,
    submit_keyed_drill,
)
from dev.factories.schools import create_student
from tests.support.concurrency import run_concurrently
from tests.support.learning import build_attempt_body, get_error

LISTENING_DRILL_ID = "listening-restaurant-booking"
CHOOSE_TWO_DRILL_ID = "listening-river-festival"
TRUE_ITEM_ID = f"{KEYED_DRILL_ID}.q1"
FRIDAY_ITEM_ID = f"{LISTENING_DRILL_ID}.q1"


def post_attempt(client, drill_id, **fields):
    return client.post("/attempts", json=build_attempt_body(drill_id, **fields))


def test_keyed_drill_is_scored_on_submit(student_client):
    attempt = post_attempt(student_client, KEYED_DRILL_ID, answers={TRUE_ITEM_ID: ["A"]}).json

    assert (attempt["status"], attempt["score"], attempt["maxScore"]) == ("done", 1, 8)


def test_wrong_answer_shows_the_key_and_the_evidence(student_client):
    attempt = post_attempt(student_client, KEYED_DRILL_ID, answers={TRUE_ITEM_ID: ["C"]}).json

    result = attempt["itemResults"][0]
    assert (result["answerTexts"], result["correctAnswerTexts"]) == (["Not Given"], ["True"])
    assert result["errorType"] == "missed_paraphrase"
    assert result["evidence"]["excerpt"] in result["evidence"]["text"]


def test_listening_evidence_is_a_clip_of_the_transcript(student_client):
    attempt = post_attempt(student_client, LISTENING_DRILL_ID).json

    transcript_clips = [line["clip"] for line in attempt["transcript"]]
    assert attempt["itemResults"][0]["evidence"]["clip"] in transcript_clips


@pytest.mark.parametrize(
    ("typed_answer", "expected_error_type"),
    [(" friday. ", None), ("Saturday", "missed_correction"), ("on Friday", "word_limit")],
)
def test_typed_answer_gets_its_error_type(student_client, typed_answer, expected_error_type):
    answers = {FRIDAY_ITEM_ID: [typed_answer]}

    attempt = post_attempt(student_client, LISTENING_DRILL_ID, answers=answers).json

    assert attempt["itemResults"][0]["errorType"] == expected_error_type


def test_one_right_option_of_two_earns_one_mark(student_client):
    items = get_current_drill(CHOOSE_TWO_DRILL_ID).group.keyed_items
    item = next(item for item in items if item.answer_count == 2)
    answers = {item.id: [item.answer_key[1]]}

    attempt = post_attempt(student_client, CHOOSE_TWO_DRILL_ID, answers=answers).json

    result = attempt["itemResults"][item.number - 1]
    assert (result["score"], result["maxScore"], result["isCorrect"]) == (1, 2, False)


def test_attempt_is_marked_with_the_version_that_was_downloaded(student_client):
    current_version = db.session.get(ContentVersion, get_current_drill(KEYED_DRILL_ID).version_id)
    document = deepcopy(current_version.document)
    document["items"][0]["answer"] = "False"
    earlier_version = ContentVersion(id=uuid4().hex, is_form=False, document=document)
    db.session.add(earlier_version)
    db.session.commit()

    response = post_attempt(
        student_client, KEYED_DRILL_ID, versionId=earlier_version.id, answers={TRUE_ITEM_ID: ["B"]}
    )

    assert response.json["score"] == 1


def test_version_of_another_drill_gives_404(student_client):
    version_id = get_current_drill(LISTENING_DRILL_ID).version_id

    assert post_attempt(student_client, KEYED_DRILL_ID, versionId=version_id).status_code == 404


def test_repeated_id_returns_the_first_record(student_client):
    first = post_attempt(student_client, ESSAY_DRILL_ID, text="First.").json

    assert post_attempt(student_client, ESSAY_DRILL_ID, id=first["id"], text="Next.").json == first


def test_same_attempt_arriving_twice_at_once_is_stored_once(student_client):
    body = build_attempt_body(ESSAY_DRILL_ID, text="I agree.")

    first, second = run_concurrently(lambda: student_client.post("/attempts", json=body), 2)

    assert (first.status_code, first.json) == (200, second.json)
    assert len(student_client.get("/attempts").json["items"]) == 1


def test_id_of_another_students_attempt_gives_404(school, student_client):
    other_attempt = submit_keyed_drill(create_student(school, "Wei Chen"))

    assert post_attempt(student_client, KEYED_DRILL_ID, id=other_attempt.id).status_code == 404


def test_essay_waits_with_a_model_answer_and_a_self_check(student_client):
    attempt = post_attempt(student_client, ESSAY_DRILL_ID, text="word " * 2000).json

    item = get_current_drill(ESSAY_DRILL_ID).group.productive_item
    assert (attempt["status"], attempt["wordCount"]) == ("feedback_pending", 2000)
    assert attempt["modelAnswer"]["text"] == item.model_answer.text
    assert attempt["selfCheck"] == list(item.self_check)


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        pytest.param(" … ", "essay_empty", id="no words"),
        pytest.param("word " * 2001, "essay_too_long", id="2,001 words"),
        pytest.param("x" * 20_001, "validation_failed", id="20,001 characters"),
    ],
)
def test_essay_outside_the_limits_names_the_field(student_client, text, expected_code):
    response = post_attempt(student_client, ESSAY_DRILL_ID, text=text)

    assert get_error(response) == (422, expected_code)
    assert list(response.json["fieldErrors"]) == ["text"]


@pytest.mark.parametrize(
    ("drill_id", "fields"),
    [
        pytest.param(KEYED_DRILL_ID, {"answers": {"unknown.q1": ["A"]}}, id="unknown item"),
        pytest.param(KEYED_DRILL_ID, {"answers": {TRUE_ITEM_ID: ["Z"]}}, id="unknown option"),
        pytest.param(KEYED_DRILL_ID, {"answers": {TRUE_ITEM_ID: ["A", "B"]}}, id="two options"),
        pytest.param(KEYED_DRILL_ID, {"text": "An essay."}, id="essay for a keyed drill"),
        pytest.param(RECORDING_DRILL_ID, {}, id="no recording"),
    ],
)
def test_answer_that_does_not_fit_the_drill_is_refused(student_client, drill_id, fields):
    assert get_error(post_attempt(student_client, drill_id, **fields)) == (422, "answer_mismatch")


def test_speaking_attempt_links_to_its_audio(student, student_client):
    recording = create_recording(student)

    attempt = post_attempt(student_client, RECORDING_DRILL_ID, recordingId=recording.id).json

    assert student_client.get(attempt["audioUri"]).mimetype == "audio/mp4"


def test_another_students_recording_cannot_be_submitted(school, student_client):
    recording = create_recording(create_student(school, "Wei Chen"))

    response = post_attempt(student_client, RECORDING_DRILL_ID, recordingId=recording.id)

    assert response.status_code == 404


def test_rewrite_shows_the_earlier_answer(student, student_client):
    earlier = submit_essay(student, "A good thing.")

    response = post_attempt(student_client, ESSAY_DRILL_ID, text="A law.", rewriteOfId=earlier.id)

    assert response.json["rewriteOf"]["text"] == "A good thing."


def test_rewrite_of_another_drills_attempt_is_refused(student, student_client):
    earlier = submit_keyed_drill(student)

    response = post_attempt(student_client, ESSAY_DRILL_ID, text="A law.", rewriteOfId=earlier.id)

    assert get_error(response) == (422, "rewrite_mismatch")
