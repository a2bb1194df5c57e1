import pytest

from bandstep.extensions import db
from bandstep.scoring.criteria import Skill
from dev.factories.assessments import complete_assessment, get_productive_attempt
from dev.factories.attempts import complete_drill, rate_attempt
from dev.factories.cycles import backdate_practice
from dev.factories.schools import create_student
from tests.support.clients import create_client
from tests.support.concurrency import run_concurrently


@pytest.fixture
def essay(student):
    """The essay of a diagnostic that has no weak point until the essay is rated."""
    return get_productive_attempt(complete_assessment(student, abilities=9.0), Skill.WRITING)


def read_mission(client):
    (mission,) = client.get("/missions").json
    return mission


def list_criteria(mission):
    return [drill["weakPointTag"] for drill in mission["drills"]]


@pytest.mark.usefixtures("essay")
def test_student_without_weak_points_has_no_mission(student_client):
    assert student_client.get("/missions").json == []


def test_newly_weak_skill_gets_a_mission_half_a_band_higher(student_client, essay):
    student_client.get("/missions")

    rate_attempt(essay, 5.5)

    mission = read_mission(student_client)
    assert (mission["skill"], mission["currentBand"], mission["targetBandStep"]) == ("W", 5.5, 6.0)


@pytest.mark.usefixtures("essay")
def test_higher_target_gives_the_newly_weak_skills_missions(student, student_client):
    student.target_band = 7.5
    db.session.commit()

    assert [mission["skill"] for mission in student_client.get("/missions").json] == ["W", "S"]


def test_one_weak_criterion_gets_three_drills(student_client, essay):
    rate_attempt(essay, [7.0, 7.0, 5.5, 7.0])

    assert list_criteria(read_mission(student_client)) == ["writing_lexical_resource"] * 3


def test_drills_are_within_one_band_of_the_step(student_client, essay):
    rate_attempt(essay, 5.5)

    bands = [drill["band"] for drill in read_mission(student_client)["drills"]]

    assert [5.0 <= band <= 7.0 for band in bands] == [True] * 5


def test_criteria_that_become_musts_join_the_mission_within_five_drills(student_client, essay):
    rate_attempt(essay, [7.0, 7.0, 5.5, 7.0])
    mission_id = read_mission(student_client)["id"]

    rate_attempt(essay, 5.5)

    mission = read_mission(student_client)
    assert (mission["id"], len(mission["drills"])) == (mission_id, 5)
    assert set(list_criteria(mission)) == set(Skill.WRITING.criteria)


def test_doing_a_drill_advances_the_mission_and_keeps_its_drills(student, student_client, essay):
    rate_attempt(essay, 5.5)
    planned = read_mission(student_client)

    complete_drill(student, planned["drillIds"][0])

    mission = student_client.get(f"/missions/{planned['id']}").json
    assert (mission["completedCount"], mission["nextDrillId"]) == (1, planned["drillIds"][1])
    assert mission["drillIds"] == planned["drillIds"]


def test_next_cycles_mission_has_unseen_drills(student, student_client, essay):
    rate_attempt(essay, [7.0, 7.0, 5.5, 7.0])
    first_drill_ids = read_mission(student_client)["drillIds"]
    for drill_id in first_drill_ids:
        complete_drill(student, drill_id)
    backdate_practice(student, 8)

    complete_assessment(student)

    mission = read_mission(student_client)
    assert (mission["completedCount"], set(mission["drillIds"]) & set(first_drill_ids)) == (
        0,
        set(),
    )


def test_concurrent_reads_create_one_mission(student_client, essay):
    rate_attempt(essay, 5.5)

    missions = run_concurrently(lambda: read_mission(student_client))

    assert len({mission["id"] for mission in missions}) == 1


def test_other_student_cannot_read_a_mission(school, student_client, essay):
    rate_attempt(essay, 5.5)
    url = f"/missions/{read_mission(student_client)['id']}"

    assert create_client(create_student(school, "Wei Chen")).get(url).status_code == 404
