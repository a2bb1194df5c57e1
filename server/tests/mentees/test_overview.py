from datetime import timedelta

import pytest

from bandstep.clock import get_current_time
from dev.factories.attempts import KEYED_DRILL_ID, complete_drill
from dev.factories.courses import assign_task, complete_lesson
from dev.factories.cycles import advance_to_cycle
from dev.factories.schools import create_mentor, create_student
from tests.support.classroom import update_record


def read_mentee(client):
    (mentee,) = client.get("/mentees").json
    return mentee


def list_names(client):
    return [mentee["displayName"] for mentee in client.get("/mentees").json]


def test_list_has_only_the_mentors_enabled_mentees(school, mentor, student, mentor_client):
    create_student(school, "Yui Sato", mentor=create_mentor(school, "Tom Reed"))
    create_student(school, "Wei Chen", mentor=mentor, is_disabled=True)

    assert list_names(mentor_client) == ["Linh Tran"]


def test_student_cannot_list_mentees(student_client):
    assert student_client.get("/mentees").status_code == 403


def test_mentee_shows_cycle_stage_band_and_change(student, mentor_client):
    advance_to_cycle(student, cycle_number=2, day=3, abilities=[5.0, 6.5])

    mentee = read_mentee(mentor_client)

    assert (mentee["state"], mentee["day"]) == ("practising", 3)
    assert (mentee["overallBand"], mentee["bandChange"]) == (6.0, 1.0)


def test_new_student_needs_a_diagnostic(student, mentor_client):
    assert read_mentee(mentor_client)["attentionReasons"] == ["no_diagnostic"]


def test_student_who_never_started_is_inactive_since_their_account_was_created(
    student, mentor_client
):
    update_record(student, created_at=get_current_time() - timedelta(days=6))

    assert read_mentee(mentor_client)["inactiveDayCount"] == 6


@pytest.mark.parametrize(("day", "expected_reasons"), [(4, []), (5, ["inactive"])])
def test_mentee_is_inactive_after_five_days(student, mentor_client, day, expected_reasons):
    advance_to_cycle(student, day=day)

    assert read_mentee(mentor_client)["attentionReasons"] == expected_reasons


def test_finishing_a_lesson_counts_as_activity(student, mentor_client):
    advance_to_cycle(student, day=6)

    complete_lesson(student)

    assert read_mentee(mentor_client)["attentionReasons"] == []


@pytest.mark.parametrize(("day", "expected_reasons"), [(13, []), (14, ["remeasure_due"])])
def test_remeasure_needs_attention_once_marked_due(student, mentor_client, day, expected_reasons):
    advance_to_cycle(student, day=day)
    complete_drill(student, KEYED_DRILL_ID)

    assert read_mentee(mentor_client)["attentionReasons"] == expected_reasons


def test_overdue_task_needs_attention_until_it_is_done(mentor, student, mentor_client):
    advance_to_cycle(student)
    assign_task(mentor, [student], KEYED_DRILL_ID, due_in_days=-1)
    assert read_mentee(mentor_client)["attentionReasons"] == ["overdue_task"]

    complete_drill(student, KEYED_DRILL_ID)

    assert read_mentee(mentor_client)["attentionReasons"] == []


def test_list_is_ordered_by_urgency_then_name(school, mentor, student, mentor_client):
    advance_to_cycle(create_student(school, "Aiko Mori", mentor=mentor))
    create_student(school, "Álvaro Ruiz", mentor=mentor)
    assign_task(mentor, [create_student(school, "Yui Sato", mentor=mentor)], due_in_days=-1)

    assert list_names(mentor_client) == ["Yui Sato", "Álvaro Ruiz", "Linh Tran", "Aiko Mori"]


def test_search_name_has_no_accents(school, mentor, mentor_client):
    create_student(school, "Nguyễn Đức", mentor=mentor)

    assert read_mentee(mentor_client)["searchName"] == "nguyen duc"
