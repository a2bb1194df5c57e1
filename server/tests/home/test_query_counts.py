from bandstep.scoring.criteria import Skill
from dev.factories.assessments import complete_assessment, get_productive_attempt
from dev.factories.attempts import complete_drill, rate_attempt
from dev.factories.cycles import backdate_practice
from tests.support.queries import count_read_queries

READ_PATHS = [
    "/attempts",
    "/cycles/current",
    "/drills",
    "/home",
    "/missions",
    "/progress",
    "/reports",
    "/reports/{assessment_id}",
    "/assessments/{assessment_id}",
    "/scheduled-items",
]


def complete_cycle(student, client):
    assessment = complete_assessment(student)
    rate_attempt(get_productive_attempt(assessment, Skill.WRITING), 5.5)
    for mission in client.get("/missions").json:
        complete_drill(student, mission["nextDrillId"], correct_count=5)
    backdate_practice(student, 8)
    return assessment


def count_queries_by_path(client, assessment):
    return {
        path: count_read_queries(client, path.format(assessment_id=assessment.id))
        for path in READ_PATHS
    }


def test_query_counts_do_not_depend_on_the_history(student, student_client):
    first_counts = count_queries_by_path(student_client, complete_cycle(student, student_client))

    for _ in range(3):
        assessment = complete_cycle(student, student_client)

    assert count_queries_by_path(student_client, assessment) == first_counts
