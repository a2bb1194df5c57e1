import pytest

from bandstep.scoring.criteria import Skill
from dev.factories.assessments import complete_assessment, get_productive_attempt
from dev.factories.consents import grant_consent
from tests.support.feedback import run_due_steps, send_review


@pytest.fixture
def essay(student, ai_client):
    grant_consent(student)
    return get_productive_attempt(complete_assessment(student, has_ai_consent=True), Skill.WRITING)


def fetch_writing_result(client, attempt):
    sections = client.get(f"/reports/{attempt.assessment_id}").json["sections"]
    (section,) = [section for section in sections if section["skill"] == "W"]
    return section["band"], section["source"]


def test_ai_rating_replaces_the_provisional_band(essay, student_client):
    assert fetch_writing_result(student_client, essay)[1] == "provisional"

    run_due_steps(essay)

    assert fetch_writing_result(student_client, essay) == (6.0, "ai")


def test_review_replaces_the_ai_band(essay, student_client, mentor_client):
    run_due_steps(essay)

    send_review(mentor_client, essay, band=7.5)

    assert fetch_writing_result(student_client, essay) == (7.5, "mentor")


def test_correction_updates_the_report_again(essay, student_client, mentor_client):
    send_review(mentor_client, essay, band=7.5)

    send_review(mentor_client, essay, band=5.0)

    assert fetch_writing_result(student_client, essay) == (5.0, "mentor")
