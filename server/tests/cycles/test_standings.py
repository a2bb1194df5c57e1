from bandstep.cycles.standings import load_standings
from bandstep.schools.models import User
from bandstep.scoring.criteria import Skill
from dev.factories.assessments import answer_assessment, complete_assessment, get_productive_attempt
from dev.factories.attempts import rate_attempt, submit_keyed_drill
from dev.factories.cycles import advance_to_cycle
from dev.factories.schools import create_student
from tests.support.queries import count_queries


def load_standing(student):
    return load_standings(User.school_id == student.school_id)[student.id]


def test_new_student_has_no_band_and_no_activity(student):
    standing = load_standing(student)

    assert standing.stage.state == "diagnosing"
    assert (standing.overall_band, standing.last_activity_at) == (None, None)


def test_standing_has_the_stage_the_band_and_its_change(student):
    advance_to_cycle(student, cycle_number=2, day=3, abilities=[5.0, 7.0])

    standing = load_standing(student)

    assert (standing.cycle_number, standing.stage.state, standing.stage.day) == (2, "practising", 3)
    assert (standing.overall_band, standing.band_change) == (6.0, 1.0)


def test_started_remeasure_shows_as_remeasuring(student):
    advance_to_cycle(student, day=8)

    answer_assessment(student, skills=[])

    assert load_standing(student).stage.state == "remeasuring"


def test_last_activity_is_the_latest_attempt(student):
    advance_to_cycle(student, day=3)

    attempt = submit_keyed_drill(student)

    assert load_standing(student).last_activity_at == attempt.created_at


def test_rating_that_carries_forward_updates_the_standing(student, student_client):
    diagnostic = advance_to_cycle(student, day=8, abilities=5.0)
    complete_assessment(student, abilities=6.0)

    rate_attempt(get_productive_attempt(diagnostic, Skill.WRITING), 9.0)

    assert load_standing(student).overall_band == 6.5
    assert student_client.get("/home").json["bands"]["overallBand"] == 6.5


def test_standings_of_a_school_take_one_query(school, student):
    complete_assessment(student)
    complete_assessment(create_student(school, "Wei Chen"))

    assert count_queries(lambda: load_standings(User.school_id == school.id)) == 1
