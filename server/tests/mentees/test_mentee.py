from datetime import date

import pytest
import time_machine

from bandstep.scoring.criteria import Skill
from dev.factories.assessments import get_productive_attempt
from dev.factories.attempts import rate_attempt
from dev.factories.cycles import advance_to_cycle
from dev.factories.schools import create_class
from tests.support.classroom import update_record
from tests.support.clients import create_client


def test_new_mentee_has_classes_and_no_bands(school, student, mentor_client):
    create_class(school, [student])

    mentee = mentor_client.get(f"/mentees/{student.id}").json

    assert (mentee["classNames"], mentee["bands"], mentee["weakPoints"]) == (["Evening"], None, [])


def test_new_target_recomputes_the_weak_points(student, mentor_client):
    assessment = advance_to_cycle(student, abilities=9.0)
    rate_attempt(get_productive_attempt(assessment, Skill.WRITING), [6.0, 6.0, 5.5, 6.0])

    mentee = mentor_client.patch(f"/mentees/{student.id}", json={"targetBand": 6.0}).json

    assert mentee["weakPoints"] == [
        {"criterion": "writing_lexical_resource", "band": 5.5, "gap": 0.5, "must": False}
    ]


def test_test_date_reaches_the_students_profile(mentor, student):
    with time_machine.travel("2027-03-01T00:00:00+00:00"):
        create_client(mentor).patch(f"/mentees/{student.id}", json={"testDate": "2027-05-08"})
        profile = create_client(student).get("/me").json

    assert (profile["testDate"], profile["targetBand"]) == ("2027-05-08", 7.0)


@pytest.mark.parametrize(
    ("body", "expected_date"), [({"targetBand": 8.0}, "2020-05-08"), ({"testDate": None}, None)]
)
def test_test_date_is_cleared_only_by_null(student, mentor_client, body, expected_date):
    update_record(student, test_date=date(2020, 5, 8))

    mentee = mentor_client.patch(f"/mentees/{student.id}", json=body).json

    assert mentee["testDate"] == expected_date


@pytest.mark.parametrize(
    "body", [{"targetBand": 3.5}, {"targetBand": 6.25}, {"testDate": "2020-01-01"}]
)
def test_invalid_value_is_refused_by_field(student, mentor_client, body):
    response = mentor_client.patch(f"/mentees/{student.id}", json=body)

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, list(body))


def test_former_mentor_cannot_read_or_change_the_student(student, mentor_client):
    update_record(student, mentor=None)

    assert mentor_client.get(f"/mentees/{student.id}").status_code == 404
    assert mentor_client.patch(f"/mentees/{student.id}", json={"targetBand": 8}).status_code == 404
