from dev.factories.attempts import (
    ESSAY_DRILL_ID,
    KEYED_DRILL_ID,
    RECORDING_DRILL_ID,
    complete_drill,
)
from dev.factories.courses import assign_task
from dev.factories.cycles import advance_to_cycle


def test_task_due_today_comes_before_a_due_remeasure(mentor, student, student_client):
    advance_to_cycle(student, day=14)
    assign_task(mentor, [student], due_in_days=0)

    assert student_client.get("/home").json["nextAction"]["kind"] == "task"


def test_task_with_the_earliest_due_date_comes_first(mentor, student, student_client):
    assign_task(mentor, [student], KEYED_DRILL_ID, due_in_days=0)
    assign_task(mentor, [student], ESSAY_DRILL_ID, due_in_days=-2)

    assert student_client.get("/home").json["nextAction"]["task"]["drillId"] == ESSAY_DRILL_ID


def test_finished_task_is_not_the_next_action(mentor, student, student_client):
    assign_task(mentor, [student], KEYED_DRILL_ID, due_in_days=0)

    complete_drill(student, KEYED_DRILL_ID)

    assert student_client.get("/home").json["nextAction"]["kind"] == "diagnostic"


def test_home_lists_the_open_tasks_by_due_date(mentor, student, student_client):
    assign_task(mentor, [student], ESSAY_DRILL_ID, due_in_days=5)
    assign_task(mentor, [student], RECORDING_DRILL_ID, due_in_days=2)
    assign_task(mentor, [student], KEYED_DRILL_ID, due_in_days=1)
    complete_drill(student, KEYED_DRILL_ID)

    tasks = student_client.get("/home").json["tasks"]

    assert [task["drillId"] for task in tasks] == [RECORDING_DRILL_ID, ESSAY_DRILL_ID]
