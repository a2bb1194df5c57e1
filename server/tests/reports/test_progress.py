from bandstep.extensions import db
from bandstep.scoring.criteria import Skill
from dev.factories.assessments import complete_assessment, get_productive_attempt
from dev.factories.attempts import rate_attempt, submit_keyed_drill
from dev.factories.cycles import backdate_practice


def test_new_student_has_empty_progress(student_client):
    progress = student_client.get("/progress").json

    assert (progress["bands"], progress["history"], progress["bandSteps"]) == (None, [], [])


def test_guidance_follows_the_current_target(student, mentor_client):
    assessment = complete_assessment(student, abilities=9.0)
    rate_attempt(get_productive_attempt(assessment, Skill.WRITING), 5.0)
    student.target_band = 8.0
    db.session.commit()

    progress = mentor_client.get(f"/progress?studentId={student.id}").json

    assert progress["weakPoints"][0]["gap"] == 3.0
    assert progress["bandSteps"] == [
        {"skill": "W", "fromBand": 5.0, "toBand": 5.5},
        {"skill": "W", "fromBand": 5.5, "toBand": 6.0},
    ]


def test_error_types_are_listed_most_frequent_first(student, student_client):
    submit_keyed_drill(student, correct_count=0)

    assert student_client.get("/progress").json["errorTypeCounts"][:2] == [
        {"errorType": "missed_paraphrase", "errorCount": 4},
        {"errorType": "false_vs_not_given", "errorCount": 2},
    ]


def test_diagnostic_alone_gives_the_top_five_error_types(student, student_client):
    complete_assessment(student)

    assert len(student_client.get("/progress").json["errorTypeCounts"]) == 5


def test_history_shows_a_rating_that_arrives_after_the_next_assessment(student, student_client):
    diagnostic = complete_assessment(student)
    backdate_practice(student, day_count=8)
    complete_assessment(student)

    rate_attempt(get_productive_attempt(diagnostic, Skill.WRITING), 8.0)

    history = student_client.get("/progress").json["history"]
    assert [point["bands"]["skills"][2] for point in history] == 2 * [
        {"skill": "W", "band": 8.0, "isLowerBound": False, "source": "mentor"}
    ]
