import pytest

from bandstep.extensions import db
from bandstep.scoring.criteria import Skill
from dev.factories.assessments import complete_assessment, get_productive_attempt
from dev.factories.attempts import complete_drill, rate_attempt, submit_keyed_drill
from dev.factories.cycles import advance_to_cycle, backdate_practice


def read_action(client):
    return client.get("/home").json["nextAction"]


def start_practice(student, writing_bands, day=0):
    """Score a diagnostic in which only writing_bands can be below the target of 7.0."""
    assessment = advance_to_cycle(student, day=day, abilities=9.0)
    rate_attempt(get_productive_attempt(assessment, Skill.WRITING), writing_bands)


def follow_drill_action(student, action):
    drill_id = action["drill"]["id"] if action["drill"] else action["mission"]["nextDrillId"]
    complete_drill(student, drill_id)
    return drill_id


def test_new_student_starts_the_diagnostic(student_client):
    home = student_client.get("/home").json

    assert (home["nextAction"]["kind"], home["nextAction"]["assessmentId"]) == ("diagnostic", None)
    assert home["bands"] is None


def test_unfinished_diagnostic_is_resumed(student_client):
    assessment_id = student_client.post("/assessments").json["id"]

    assert read_action(student_client)["assessmentId"] == assessment_id


@pytest.mark.parametrize(("day", "expected_kind"), [(13, "drill"), (14, "remeasure")])
def test_remeasure_comes_before_must_drills_only_when_marked_due(
    student, student_client, day, expected_kind
):
    start_practice(student, 5.5, day)

    assert read_action(student_client)["kind"] == expected_kind


def test_started_remeasure_comes_before_must_drills(student, student_client):
    start_practice(student, 5.5, day=8)
    assessment_id = student_client.post("/assessments").json["id"]

    action = read_action(student_client)

    assert (action["kind"], action["assessmentId"]) == ("remeasure", assessment_id)


def test_must_drill_is_the_missions_drill(student, student_client):
    start_practice(student, [6.0, 7.0, 5.5, 7.0])

    (mission,) = student_client.get("/missions").json

    assert read_action(student_client)["drill"]["id"] == mission["drillIds"][0]


def test_each_must_gets_two_drills_in_priority_order(student, student_client):
    start_practice(student, [6.0, 7.0, 5.5, 7.0])
    criteria = []
    for _ in range(4):
        action = read_action(student_client)
        criteria.append(action["drill"]["weakPointTag"])
        follow_drill_action(student, action)

    assert criteria == ["writing_lexical_resource"] * 2 + ["writing_task_achievement"] * 2


def test_unfinished_mission_comes_before_the_open_remeasure(student, student_client):
    start_practice(student, 6.5, day=8)

    assert read_action(student_client)["kind"] == "mission"


@pytest.mark.parametrize(("day", "expected_kind"), [(1, "scheduled_items"), (7, "remeasure")])
def test_open_remeasure_comes_before_scheduled_items(student, student_client, day, expected_kind):
    start_practice(student, 7.0)
    submit_keyed_drill(student, correct_count=7)

    backdate_practice(student, day)

    assert read_action(student_client)["kind"] == expected_kind


def test_student_with_nothing_else_to_do_drills_the_lowest_criterion(student, student_client):
    start_practice(student, [7.0, 6.5, 7.0, 7.0])
    student.target_band = 6.0
    db.session.commit()

    assert read_action(student_client)["drill"]["weakPointTag"] == "writing_coherence_and_cohesion"


@pytest.mark.parametrize("drills_per_day", [1, 2])
def test_four_weeks_of_next_actions_meet_no_drill_or_form_twice(
    student, student_client, drills_per_day
):
    drill_ids, form_ids = [], [complete_assessment(student, abilities=5.5).form_id]

    while len(form_ids) < 3:
        action = read_action(student_client)
        if action["kind"] == "remeasure":
            form_ids.append(complete_assessment(student, abilities=5.5).form_id)
        else:
            drill_ids.append(follow_drill_action(student, action))
            if len(drill_ids) % drills_per_day == 0:
                backdate_practice(student, 1)

    assert len(drill_ids) == len(set(drill_ids)) == 28 * drills_per_day
    assert form_ids == ["diagnostic", "remeasure-1", "remeasure-2"]
