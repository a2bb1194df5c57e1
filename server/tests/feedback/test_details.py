from datetime import timedelta

import time_machine

from bandstep.feedback.jobs import run_feedback_step
from bandstep.scoring.criteria import BandSource, Skill
from dev.factories.assessments import complete_assessment, get_productive_attempt
from dev.factories.attempts import (
    complete_drill,
    get_current_drill,
    rate_attempt,
    submit_essay,
    submit_keyed_drill,
)
from dev.factories.feedback import create_ai_rated_essay, create_analyzed_essay
from dev.factories.reviews import create_reviewed_essay
from dev.factories.schools import create_student
from tests.support.clients import create_client
from tests.support.feedback import fetch_feedback, list_queued_ids, submit_consented_essay


def get_state(feedback):
    return feedback["stage"], feedback["reviewReason"], feedback["canRequestReview"]


def test_stage_follows_the_steps(student, ai_client):
    attempt = submit_consented_essay(student)
    stages = []

    for _ in range(3):
        stages.append(fetch_feedback(attempt)["stage"])
        run_feedback_step(str(attempt.id))

    assert stages == ["analyzing", "waiting_for_ai", "complete"]


def test_job_that_no_worker_starts_waits_for_the_mentor_after_30_seconds(student, ai_client):
    attempt = submit_consented_essay(student)

    with time_machine.travel(timedelta(seconds=30)):
        assert get_state(fetch_feedback(attempt)) == ("waiting_for_mentor", "practice", True)


def test_stage_reports_that_the_student_has_no_mentor(school):
    assert fetch_feedback(submit_essay(create_student(school)))["stage"] == "no_mentor"


def test_ai_rated_assessment_still_waits_for_the_mentor(student):
    attempt = get_productive_attempt(complete_assessment(student), Skill.WRITING)

    rate_attempt(attempt, 6.0, BandSource.AI)

    assert get_state(fetch_feedback(attempt)) == ("waiting_for_mentor", "assessment", False)


def test_each_annotation_links_a_drill_for_its_criterion(student):
    annotations = fetch_feedback(create_analyzed_essay(student))["essayAnalysis"]["annotations"]

    criteria = [annotation["criterion"] for annotation in annotations]
    assert len(set(criteria)) == 3
    assert [get_current_drill(each["drillId"]).criterion for each in annotations] == criteria


def test_completed_drill_is_not_linked_again(student):
    attempt = submit_essay(student)
    drill_id = fetch_feedback(attempt)["drillIdByCriterion"]["writing_lexical_resource"]

    complete_drill(student, drill_id)

    assert fetch_feedback(attempt)["drillIdByCriterion"]["writing_lexical_resource"] != drill_id


def test_repeated_request_queues_an_ai_rated_essay_once(student, student_client, mentor_client):
    attempt = create_ai_rated_essay(student)

    student_client.put(f"/attempts/{attempt.id}/review-request")
    response = student_client.put(f"/attempts/{attempt.id}/review-request")

    assert get_state(response.json) == ("waiting_for_mentor", "requested", False)
    assert list_queued_ids(mentor_client) == [str(attempt.id)]


def test_request_does_not_demote_an_assessment(student, student_client):
    attempt = get_productive_attempt(complete_assessment(student), Skill.WRITING)

    response = student_client.put(f"/attempts/{attempt.id}/review-request")

    assert response.json["reviewReason"] == "assessment"


def test_request_does_not_queue_a_reviewed_attempt(student, student_client):
    response = student_client.put(f"/attempts/{create_reviewed_essay(student).id}/review-request")

    assert get_state(response.json) == ("complete", None, False)


def test_keyed_attempt_has_no_feedback(student):
    assert fetch_feedback(submit_keyed_drill(student))["code"] == "not_found"


def test_mentor_reads_a_mentees_feedback(student, mentor_client):
    attempt = create_analyzed_essay(student)

    assert mentor_client.get(f"/attempts/{attempt.id}/feedback").json == fetch_feedback(attempt)


def test_classmate_can_neither_read_feedback_nor_request_a_review(school, mentor, student):
    attempt = submit_essay(student)
    client = create_client(create_student(school, "Jiho Park", mentor=mentor))

    assert client.get(f"/attempts/{attempt.id}/feedback").status_code == 404
    assert client.put(f"/attempts/{attempt.id}/review-request").status_code == 404
