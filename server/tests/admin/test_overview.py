from datetime import UTC, datetime, timedelta
from io import BytesIO

import pytest
import time_machine
from openpyxl import load_workbook
from sqlalchemy import update

from bandstep.admin.jobs import refresh_overviews
from bandstep.admin.overview.snapshots import load_snapshot
from bandstep.assessments.models import Assessment
from bandstep.extensions import db
from dev.factories.assessments import answer_assessment
from dev.factories.attempts import submit_essay
from dev.factories.cycles import advance_to_cycle
from dev.factories.schools import create_class, create_school, create_student
from tests.admin.browser import open_console


def create_measured_student(school, display_name, overall_bands):
    student = create_student(school, display_name)
    advance_to_cycle(student, cycle_number=len(overall_bands))
    for number, band in enumerate(overall_bands, start=1):
        statement = update(Assessment).filter_by(user_id=student.id, number=number)
        db.session.execute(statement.values(overall_band=band))
    db.session.commit()
    return student


def list_occupied_stages(school):
    return [stage for stage, count in load_snapshot(school.id).count_by_stage.items() if count]


def download_progress(console):
    return load_workbook(BytesIO(console.get("/admin/progress-export").data)).active


@pytest.mark.parametrize(
    ("day", "expected_stage"),
    [(6, "Practising"), (7, "Remeasure open"), (13, "Remeasure open"), (14, "Remeasure due")],
)
def test_stage_follows_the_day_of_the_cycle(school, student, day, expected_stage):
    advance_to_cycle(student, day=day)

    assert list_occupied_stages(school) == [expected_stage]


def test_started_diagnostic_is_still_to_do(school, student):
    answer_assessment(student)

    assert list_occupied_stages(school) == ["Diagnostic to do"]


def test_started_remeasure_is_its_own_stage(school, student):
    advance_to_cycle(student, day=15)
    answer_assessment(student)

    assert list_occupied_stages(school) == ["Remeasuring"]


def test_disabled_student_is_not_counted(school):
    submit_essay(create_student(school, is_disabled=True))

    overview = load_snapshot(school.id)

    assert (overview.student_count, overview.unpaired_count, overview.review_count) == (0, 0, 0)


def test_another_schools_student_is_not_counted(school):
    advance_to_cycle(create_student(create_school()))

    overview = load_snapshot(school.id)

    assert (overview.student_count, overview.review_count, overview.mean_band) == (0, 0, None)
    assert list_occupied_stages(school) == []


def test_waiting_reviews_include_students_with_no_mentor(administrator, school, student):
    submit_essay(student)
    submit_essay(create_student(school, "Yui Sato"))

    text = open_console(administrator).read_page("/admin/")

    assert "Waiting reviews 2 1 from students with no mentor No mentor 1" in text


def test_class_change_averages_only_students_who_have_remeasured(administrator, school, student):
    members = [
        student,
        create_measured_student(school, "Yui Sato", [5.0, 6.0, 6.5]),
        create_measured_student(school, "Wei Chen", [6.0, 5.5]),
        create_measured_student(school, "Jiho Park", [7.5]),
    ]
    create_class(school, members)

    assert "Evening 4 students 2 6.5 +0.5" in open_console(administrator).read_page("/admin/")


def test_administrators_change_is_counted_at_once(administrator, student):
    console = open_console(administrator)
    assert "Students 1 With 1 mentor" in console.read_page("/admin/")

    console.submit(f"/admin/accounts/{student.id}/disable")

    assert "Students 0 With 1 mentor" in console.read_page("/admin/")


@pytest.mark.parametrize(("age_seconds", "expected_count"), [(170, 0), (181, 1)])
def test_students_work_is_counted_within_three_minutes(
    school, student, age_seconds, expected_count
):
    with time_machine.travel(timedelta(), tick=False) as clock:
        load_snapshot(school.id)
        submit_essay(student)

        clock.shift(age_seconds)

        assert load_snapshot(school.id).review_count == expected_count


def test_periodic_job_counts_students_work(school, student):
    load_snapshot(school.id)
    submit_essay(student)

    refresh_overviews()

    assert load_snapshot(school.id).review_count == 1


def test_overview_says_when_it_was_counted_in_the_schools_time_zone(administrator, browser):
    with time_machine.travel(datetime(2027, 3, 20, 5, 5, tzinfo=UTC), tick=False) as clock:
        browser.sign_in(administrator)
        clock.shift(timedelta(minutes=2))

        assert "Counted 20 Mar 2027, 14:05" in browser.read_page("/admin/")


def test_export_has_a_students_stage_and_bands(console, school):
    create_class(school, [create_measured_student(school, "Yui Sato", [5.0, 6.0])])

    cells = [cell.value for cell in download_progress(console)[2]]

    assert cells[:10] == ["yui.sato", "Yui Sato", "Evening", None, "Practising", 2, 5, 6, 1, 7]


@pytest.mark.parametrize("name", ["=1+1", "+1", "-1", "@SUM(A1)", "#N/A"])
def test_export_keeps_a_formula_like_name_as_text(console, school, name):
    create_student(school, name, username="00123")

    cells = download_progress(console)[2][:2]

    assert [(cell.value, cell.data_type) for cell in cells] == [("00123", "s"), (name, "s")]
