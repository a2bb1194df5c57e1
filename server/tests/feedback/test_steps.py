import json
import wave

from bandstep.extensions import db
from bandstep.schools.models import Language
from bandstep.scoring.criteria import Skill
from dev import fake_ai_client
from dev.factories.assessments import complete_assessment, get_productive_attempt
from dev.factories.consents import grant_consent
from dev.sample_ai_client import SampleAiClient
from tests.support.clients import connect_socket
from tests.support.feedback import (
    fetch_attempt,
    fetch_feedback,
    run_due_steps,
    submit_consented_essay,
    submit_consented_recording,
)


def write_silence(path):
    with wave.open(str(path), "wb") as audio:
        audio.setparams((1, 2, 16_000, 0, "NONE", ""))
        audio.writeframes(bytes(5 * 2 * 16_000))


def test_consented_essay_is_rated_by_one_call(student, ai_client):
    attempt = submit_consented_essay(student)

    run_due_steps(attempt)

    body = fetch_attempt(attempt)
    assert (body["status"], body["rating"]["source"], body["band"]) == ("done", "ai", 6.0)
    assert ai_client.list_steps() == ["generate_feedback"]


def test_consented_recording_is_rated_from_its_transcript(student, ai_client):
    attempt = submit_consented_recording(student)

    run_due_steps(attempt)

    transcript = "I learned to cook from my grandmother when I was ten years old."
    assert ai_client.list_steps() == ["transcribe_audio", "generate_feedback"]
    assert ai_client.read_calls()[1]["answer"] == transcript
    assert fetch_attempt(attempt)["recordingTranscript"] == transcript


def test_ai_does_not_rate_pronunciation(student, ai_client):
    attempt = submit_consented_recording(student)

    run_due_steps(attempt)

    assert [entry["criterion"] for entry in fetch_attempt(attempt)["rating"]["criterionBands"]] == [
        "speaking_fluency_and_coherence",
        "speaking_lexical_resource",
        "speaking_grammatical_range_and_accuracy",
    ]


def test_request_has_the_prompt_and_the_ui_language(student, ai_client):
    student.selected_language = Language.KOREAN

    run_due_steps(submit_consented_essay(student))

    (call,) = ai_client.read_calls()
    assert call["prompt"].endswith("To what extent do you agree or disagree?")
    assert call["comment_language"] == "ko"


def test_task_1_request_has_the_data_of_its_figure(student, ai_client):
    attempt = submit_consented_essay(student, drill_id="writing-bar-chart-overview")

    run_due_steps(attempt)

    (call,) = ai_client.read_calls()
    assert call["figure"]["chart"] == fetch_attempt(attempt)["group"]["figure"]["chart"]
    assert call["figure"]["kind"] == "bar"


def test_request_has_no_name_or_id(student, ai_client):
    attempt = submit_consented_essay(student)

    run_due_steps(attempt)

    (call,) = ai_client.read_calls()
    identifiers = [
        student.display_name,
        student.username,
        student.id,
        student.school_id,
        attempt.id,
    ]
    assert [value for value in identifiers if str(value) in json.dumps(call)] == []


def test_annotation_offsets_count_utf16_code_units(student, ai_client):
    attempt = submit_consented_essay(student, text="😀Cars are noisy.")

    run_due_steps(attempt)

    (annotation,) = fetch_attempt(attempt)["rating"]["annotations"]
    assert (annotation["start"], annotation["end"]) == (0, 6)


def test_silent_recording_is_reported_and_not_sent(student, ai_client):
    attempt = submit_consented_recording(student)
    write_silence(attempt.recording.path)

    run_due_steps(attempt)

    feedback = fetch_feedback(attempt)
    assert feedback["recordingAnalysis"]["speech"] is None
    assert (feedback["stage"], ai_client.read_calls()) == ("waiting_for_mentor", [])


def test_transcript_without_words_is_not_rated(student, ai_client, monkeypatch):
    monkeypatch.setattr(fake_ai_client, "FAKE_TRANSCRIPT", "...")
    attempt = submit_consented_recording(student)

    run_due_steps(attempt)

    assert ai_client.list_steps() == ["transcribe_audio"]
    assert fetch_attempt(attempt)["status"] == "feedback_pending"


def test_attempt_is_pending_at_once_without_an_ai_client(student):
    assert fetch_attempt(submit_consented_essay(student))["status"] == "feedback_pending"


def test_analysis_runs_without_an_ai_client(student):
    attempt = submit_consented_essay(student)

    run_due_steps(attempt)

    assert fetch_feedback(attempt)["essayAnalysis"]["paragraphCount"] == 4


def test_reply_without_bands_is_shown_and_leaves_the_attempt_pending(app, student, monkeypatch):
    monkeypatch.setitem(app.extensions, "ai_client", SampleAiClient())
    attempt = submit_consented_recording(student)

    run_due_steps(attempt)

    assert fetch_feedback(attempt)["unratedComment"].startswith("This is sample feedback.")
    assert fetch_attempt(attempt)["status"] == "feedback_pending"


def test_no_database_connection_is_held_during_a_call(student, ai_client):
    attempt = submit_consented_recording(student)
    connection_counts = []
    ai_client.on_call = lambda: connection_counts.append(db.engine.pool.checkedout())

    run_due_steps(attempt)

    assert connection_counts == [0, 0]


def test_student_is_notified_of_the_analysis_and_the_rating(student, ai_client):
    grant_consent(student)
    assessment = complete_assessment(student, has_ai_consent=True)
    attempt = get_productive_attempt(assessment, Skill.WRITING)
    socket = connect_socket(student)

    run_due_steps(attempt)

    ids = {"attemptId": str(attempt.id), "assessmentId": str(assessment.id)}
    assert socket.get_payloads("attempt:updated") == [
        ids | {"change": "analysis"},
        ids | {"change": "ai_rating"},
    ]
