import pytest

from bandstep.scoring.criteria import BandSource, Skill
from dev.factories.assessments import complete_assessment, get_productive_attempt
from dev.factories.attempts import (
    ESSAY_DRILL_ID,
    KEYED_DRILL_ID,
    rate_attempt,
    submit_essay,
    submit_keyed_drill,
)
from tests.support.learning import SOLUTION_KEY_PATTERN


def test_weak_points_come_first_with_their_marks(student, student_client):
    assessment = complete_assessment(student, abilities=9.0)
    rate_attempt(get_productive_attempt(assessment, Skill.WRITING), [6.5, 7.0, 5.5, 7.0])

    sections = student_client.get("/drills").json["sections"]

    assert [(entry["criterion"], entry["isWeak"], entry["must"]) for entry in sections[:3]] == [
        ("writing_lexical_resource", True, True),
        ("writing_task_achievement", True, False),
        ("listening_detail_and_spelling", False, False),
    ]


def test_mentor_gets_every_drill(mentor_client):
    sections = mentor_client.get("/drills").json["sections"]

    assert sum(len(section["drills"]) for section in sections) == 112


def test_last_result_is_the_latest_score(student, student_client):
    submit_keyed_drill(student, correct_count=8)
    submit_keyed_drill(student, correct_count=6)

    result = student_client.get(f"/drills/{KEYED_DRILL_ID}").json["lastResult"]

    assert (result["score"], result["maxScore"]) == (6, 8)


def test_last_result_of_an_essay_is_the_mentors_band(student, student_client):
    attempt = submit_essay(student)
    rate_attempt(attempt, 7.0, BandSource.AI)
    rate_attempt(attempt, 6.0)

    assert student_client.get(f"/drills/{ESSAY_DRILL_ID}").json["lastResult"]["band"] == 6.0


@pytest.mark.parametrize("drill_id", [KEYED_DRILL_ID, ESSAY_DRILL_ID, "listening-lost-property"])
def test_drill_reveals_no_solution(student_client, drill_id):
    response = student_client.get(f"/drills/{drill_id}")

    assert (response.status_code, SOLUTION_KEY_PATTERN.findall(response.text)) == (200, [])


def test_unknown_drill_gives_404(student_client):
    assert student_client.get("/drills/unknown").status_code == 404
