import pytest

from bandstep.scoring.criteria import Skill
from dev.factories.answers import SAMPLE_ESSAY, create_recording
from dev.factories.assessments import answer_assessment, complete_assessment
from tests.support.concurrency import run_concurrently
from tests.support.learning import get_error, get_report_section

ESSAY_GROUP_ID = "diagnostic-writing-2"
RECORDING_GROUP_ID = "diagnostic-speaking-2"


def submit_assessment(client, assessment, ai_consent_skills=()):
    body = {"aiConsentSkills": ai_consent_skills}
    return client.post(f"/assessments/{assessment.id}/submit", json=body)


def get_group_url(assessment, group_id):
    return f"/assessments/{assessment.id}/groups/{group_id}"


def supply_answer(client, assessment, group_id=ESSAY_GROUP_ID, **fields):
    url = f"{get_group_url(assessment, group_id)}/missing-answer"
    return client.post(url, json={"hasAiConsent": False} | fields)


def test_submit_scores_all_four_skills(student, student_client):
    assessment = answer_assessment(student, {"L": 7.0, "R": 5.0, "W": 9.0, "S": 5.5})

    submit_assessment(student_client, assessment)

    scored = student_client.get(f"/assessments/{assessment.id}").json
    assert scored["skillBands"] == {"L": 7.0, "R": 5.0, "W": 7.0, "S": 5.5}
    assert (scored["status"], scored["overallBand"]) == ("scored", 6.0)


def test_concurrent_submits_score_once(student, student_client):
    assessment = answer_assessment(student)

    responses = run_concurrently(lambda: submit_assessment(student_client, assessment))

    attempts = student_client.get("/attempts").json["items"]
    assert {response.json["status"] for response in responses} == {"scored"}
    assert sorted(attempt["skill"] for attempt in attempts) == ["S", "W"]


def test_feedback_gets_each_skills_own_consent(student, student_client, monkeypatch):
    consents = {}
    monkeypatch.setattr(
        "bandstep.assessments.submission.start_feedback",
        lambda attempt, has_consent: consents.update({attempt.skill: has_consent}),
    )

    submit_assessment(student_client, answer_assessment(student), ai_consent_skills=["W"])

    assert consents == {"W": True, "S": False}


def test_section_without_an_answer_reopens_instead_of_being_scored(student, student_client):
    assessment = answer_assessment(student, skills=[Skill.LISTENING, Skill.READING, Skill.SPEAKING])
    student_client.patch(f"{get_group_url(assessment, ESSAY_GROUP_ID)}/answer", json={"text": " "})
    student_client.post(f"{get_group_url(assessment, ESSAY_GROUP_ID)}/finish")

    result = submit_assessment(student_client, assessment).json

    sections = student_client.get(f"/assessments/{assessment.id}").json["sections"]
    statuses = [section["status"] for section in sections]
    assert (result["status"], result["reopenedSkills"]) == ("in_progress", ["W"])
    assert statuses == ["finished", "finished", "not_started", "finished"]


def test_answer_cannot_change_after_submit(student, student_client):
    url = f"{get_group_url(complete_assessment(student), ESSAY_GROUP_ID)}/answer"

    response = student_client.patch(url, json={"text": "Changed"})

    assert get_error(response) == (409, "assessment_submitted")


def test_missing_answer_caps_the_skill_at_four(student, student_client):
    assessment = complete_assessment(student, abilities=9.0, has_productive_answers=False)

    section = get_report_section(student_client, assessment, "S")

    assert (section["band"], section["capReason"]) == (4.0, "missing_answer")
    assert section["missingAnswerAssessmentId"] == str(assessment.id)


@pytest.mark.parametrize(
    ("word_count", "expected_result"), [(74, (4.0, "short_essay")), (75, (7.0, None))]
)
def test_supplied_essay_lifts_the_cap_unless_it_is_short(
    student, student_client, word_count, expected_result
):
    assessment = complete_assessment(student, abilities=9.0, has_productive_answers=False)

    supply_answer(student_client, assessment, text="word " * word_count)

    section = get_report_section(student_client, assessment, "W")
    assert (section["band"], section["capReason"]) == expected_result


def test_supplied_recording_raises_the_listed_overall_band(student, student_client):
    assessment = complete_assessment(student, abilities=9.0, has_productive_answers=False)
    recording = create_recording(student)

    supply_answer(student_client, assessment, RECORDING_GROUP_ID, recordingId=recording.id)

    (summary,) = student_client.get("/reports").json["items"]
    assert (assessment.overall_band, summary["overallBand"]) == (6.5, 7.5)


def test_repeated_supply_returns_the_same_attempt(student, student_client):
    assessment = complete_assessment(student, has_productive_answers=False)
    first_attempt = supply_answer(student_client, assessment, text=SAMPLE_ESSAY).json

    second_attempt = supply_answer(student_client, assessment, text=SAMPLE_ESSAY).json

    assert second_attempt["id"] == first_attempt["id"]


def test_submitted_essay_cannot_be_replaced(student, student_client):
    response = supply_answer(student_client, complete_assessment(student), text="Another essay.")

    assert get_error(response) == (409, "answer_exists")


def test_answer_cannot_be_supplied_before_submit(student, student_client):
    response = supply_answer(student_client, answer_assessment(student, skills=[]), text="Early.")

    assert get_error(response) == (409, "assessment_not_scored")


def test_keyed_group_cannot_be_supplied_later(student, student_client):
    response = supply_answer(student_client, complete_assessment(student), "diagnostic-reading-1")

    assert response.status_code == 404
