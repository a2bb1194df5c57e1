import pytest

from bandstep.scoring.criteria import Skill
from dev.factories.assessments import get_productive_attempt
from dev.factories.attempts import complete_drill, rate_attempt
from dev.factories.courses import assign_task
from dev.factories.cycles import advance_to_cycle
from dev.factories.schools import create_student
from tests.support.classroom import update_record


def create_rated_mentee(mentor, name, writing_bands):
    """Create a mentee of whose bands only writing_bands can be below the target of 7.0."""
    mentee = create_student(mentor.school, name, mentor=mentor)
    assessment = advance_to_cycle(mentee, abilities=9.0)
    rate_attempt(get_productive_attempt(assessment, Skill.WRITING), writing_bands)
    return mentee


@pytest.fixture
def mentees(mentor):
    """Two mentees who share only Lexical Resource, and whose next Writing band is 7.0."""
    return [
        create_rated_mentee(mentor, "Jiho Park", [7.0, 7.0, 5.5, 7.0]),
        create_rated_mentee(mentor, "Yui Sato", [6.0, 7.0, 6.5, 7.0]),
    ]


def read_points(client):
    return client.get("/shared-weak-points").json


def test_mentor_without_scored_mentees_has_no_shared_weak_point(student, mentor_client):
    assert read_points(mentor_client) == []


def test_weak_point_names_exactly_the_mentees_who_have_it(mentor, mentees, mentor_client):
    create_rated_mentee(mentor, "Wei Chen", 7.0)

    (point,) = read_points(mentor_client)

    assert (point["criterion"], point["mustCount"]) == ("writing_lexical_resource", 1)
    assert set(point["studentIds"]) == {str(mentee.id) for mentee in mentees}


def test_most_shared_weak_point_comes_first(mentor, mentees, mentor_client):
    create_rated_mentee(mentor, "Wei Chen", [4.0, 7.0, 6.5, 7.0])

    assert [point["criterion"] for point in read_points(mentor_client)] == [
        "writing_lexical_resource",
        "writing_task_achievement",
    ]


def test_former_mentee_does_not_count(mentees, mentor_client):
    update_record(mentees[0], mentor=None)

    assert read_points(mentor_client) == []


def test_drill_trains_the_criterion_at_the_next_band(mentees, mentor_client):
    drill = read_points(mentor_client)[0]["drill"]

    assert (drill["criterion"], drill["band"]) == ("writing_lexical_resource", 7.0)


def test_drill_that_a_mentee_has_done_is_not_suggested(mentees, mentor_client):
    drill_id = read_points(mentor_client)[0]["drill"]["id"]

    complete_drill(mentees[0], drill_id)

    assert read_points(mentor_client)[0]["drill"]["id"] != drill_id


def test_drill_that_is_assigned_is_not_suggested(mentor, mentees, mentor_client):
    drill_id = read_points(mentor_client)[0]["drill"]["id"]

    assign_task(mentor, mentees, drill_id)

    assert read_points(mentor_client)[0]["drill"]["id"] != drill_id
