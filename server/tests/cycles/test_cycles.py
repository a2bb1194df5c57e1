from datetime import timedelta

import pytest
import time_machine

from bandstep.clock import get_current_time
from bandstep.scoring.criteria import Skill
from dev.factories.assessments import complete_assessment, get_productive_attempt
from dev.factories.attempts import complete_drill, rate_attempt
from dev.factories.cycles import advance_to_cycle, backdate_practice
from tests.support.clients import create_client
from tests.support.learning import get_error


def read_cycle(client):
    return client.get("/cycles/current").json


def test_new_student_is_diagnosing(student_client):
    cycle = read_cycle(student_client)

    assert (cycle["number"], cycle["state"], cycle["remeasureOpensAt"]) == (1, "diagnosing", None)


def test_scoring_the_diagnostic_starts_practice_in_the_same_cycle(student, student_client):
    cycle_id = read_cycle(student_client)["id"]

    complete_assessment(student)

    cycle = read_cycle(student_client)
    assert (cycle["id"], cycle["state"], cycle["daysUntilRemeasure"]) == (cycle_id, "practising", 7)


def test_remeasure_is_refused_on_day_3(student, student_client):
    advance_to_cycle(student, day=3)

    assert get_error(student_client.post("/assessments")) == (409, "remeasure_locked")


@pytest.mark.parametrize(
    ("reading_ability", "expected_skills"), [(5.0, ["R"]), (9.0, ["L", "R", "W", "S"])]
)
def test_remeasure_covers_the_weak_skills_or_all_four(
    student, student_client, reading_ability, expected_skills
):
    advance_to_cycle(student, day=8, abilities=dict.fromkeys(Skill, 9.0) | {"R": reading_ability})

    sections = student_client.post("/assessments").json["sections"]

    assert [section["skill"] for section in sections] == expected_skills


def test_remeasure_starts_from_the_current_band(student, student_client):
    advance_to_cycle(student, cycle_number=2, abilities=[4.0, 9.0])

    history = student_client.get("/progress").json["history"]

    assert [point["bands"]["skills"][1]["band"] for point in history] == [4.0, 6.0]


def test_forms_repeat_least_recently_seen_first_once_all_are_seen(student, student_client):
    advance_to_cycle(student, day=7)
    forms = []
    for _ in range(6):
        remeasure = complete_assessment(student, has_productive_answers=False)
        report = student_client.get(f"/reports/{remeasure.id}").json
        forms.append((remeasure.form_id, report["isFormRepeated"]))
        backdate_practice(student, 7)

    assert forms == [
        ("remeasure-1", False),
        ("remeasure-2", False),
        ("remeasure-3", False),
        ("remeasure-4", False),
        ("remeasure-1", True),
        ("remeasure-2", True),
    ]


def test_later_rating_does_not_move_the_cycle(student, student_client):
    assessment = advance_to_cycle(student, day=3)
    cycle_before_rating = read_cycle(student_client)

    rate_attempt(get_productive_attempt(assessment, Skill.WRITING), 4.0)

    assert read_cycle(student_client) == cycle_before_rating


def test_student_completes_three_cycles(student):
    stages = []

    def record_stage():
        cycle = read_cycle(create_client(student))
        stages.append((cycle["number"], cycle["state"]))

    with time_machine.travel(get_current_time()) as clock:
        complete_assessment(student, abilities=5.0)
        for ability in (6.0, 6.5, 7.5):
            for drill_id in create_client(student).get("/missions").json[0]["drillIds"]:
                complete_drill(student, drill_id)
            record_stage()
            clock.shift(timedelta(days=8))
            record_stage()
            create_client(student).post("/assessments")
            record_stage()
            complete_assessment(student, ability)
        record_stage()
        history = create_client(student).get("/progress").json["history"]

    assert stages == [
        *[(1, "practising"), (1, "remeasure_due"), (1, "remeasuring")],
        *[(2, "practising"), (2, "remeasure_due"), (2, "remeasuring")],
        *[(3, "practising"), (3, "remeasure_due"), (3, "remeasuring")],
        (4, "practising"),
    ]
    assert [point["bands"]["overallBand"] for point in history] == [5.0, 5.5, 6.0, 7.0]
