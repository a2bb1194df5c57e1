from datetime import UTC, datetime

import pytest
import time_machine
from sqlalchemy import select

from bandstep.clock import get_current_time
from bandstep.consents import service
from bandstep.consents.models import ConsentChange, ConsentKind
from bandstep.consents.service import is_analysis_allowed
from bandstep.extensions import db
from bandstep.scoring.criteria import Skill
from dev.factories.consents import grant_consent, withdraw_consent
from tests.support.clients import create_client

GRANT = {"granted": True, "textVersion": "1"}


def read_history():
    changes = db.session.scalars(select(ConsentChange).order_by(ConsentChange.id))
    return [(change.granted, change.text_version) for change in changes]


def get_states(client):
    return {consent["kind"]: consent["granted"] for consent in client.get("/consents").json}


def test_consent_is_off_and_undated_until_the_student_decides(student_client):
    consents = student_client.get("/consents").json

    assert [(each["granted"], each["changedAt"]) for each in consents] == [(False, None)] * 2


def test_the_two_kinds_are_granted_separately(student_client):
    student_client.put("/consents/writing_ai", json=GRANT)

    assert get_states(student_client) == {"writing_ai": True, "speaking_ai": False}


def test_withdrawal_is_recorded_with_its_date(student):
    grant_consent(student)

    with time_machine.travel(datetime(2040, 1, 8, 9, tzinfo=UTC), tick=False):
        consent = create_client(student).put("/consents/writing_ai", json={"granted": False}).json

    assert (consent["granted"], consent["changedAt"]) == (False, "2040-01-08T09:00:00+00:00")


def test_every_change_is_kept(student_client):
    for granted in (True, False, True):
        student_client.put("/consents/writing_ai", json=GRANT | {"granted": granted})

    assert read_history() == [(True, "1"), (False, "1"), (True, "1")]


def test_repeated_grant_is_not_a_change(student_client):
    student_client.put("/consents/writing_ai", json=GRANT)
    student_client.put("/consents/writing_ai", json=GRANT)

    assert read_history() == [(True, "1")]


def test_declining_the_first_offer_is_recorded(student_client):
    student_client.put("/consents/writing_ai", json={"granted": False})

    assert read_history() == [(False, "1")]


@pytest.mark.parametrize("body", [{"granted": True}, {"granted": True, "textVersion": "0"}])
def test_grant_without_the_current_text_version_is_refused(student_client, body):
    response = student_client.put("/consents/writing_ai", json=body)

    assert (response.status_code, response.json["code"]) == (409, "consent_text_outdated")


def test_withdrawal_with_an_old_text_version_is_accepted(student, student_client):
    grant_consent(student)

    student_client.put("/consents/writing_ai", json={"granted": False, "textVersion": "0"})

    assert get_states(student_client) == {"writing_ai": False, "speaking_ai": True}


def test_new_text_version_ends_earlier_grants(student, student_client, monkeypatch):
    grant_consent(student)

    monkeypatch.setattr(service, "CURRENT_TEXT_VERSION", "2")

    assert get_states(student_client) == {"writing_ai": False, "speaking_ai": False}
    assert not is_analysis_allowed(student.id, Skill.WRITING, get_current_time())


def test_unknown_kind_is_named_in_the_error(student_client):
    response = student_client.put("/consents/reading_ai", json=GRANT)

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["kind"])


def test_mentor_cannot_grant_consent(mentor_client):
    assert mentor_client.put("/consents/writing_ai", json=GRANT).status_code == 403


def test_guard_allows_only_the_consented_skill(student):
    grant_consent(student, [ConsentKind.WRITING_AI])

    assert is_analysis_allowed(student.id, Skill.WRITING, get_current_time())
    assert not is_analysis_allowed(student.id, Skill.SPEAKING, get_current_time())


def test_guard_refuses_work_that_predates_the_grant(student):
    submitted_at = get_current_time()

    grant_consent(student)

    assert not is_analysis_allowed(student.id, Skill.WRITING, submitted_at)


def test_guard_refuses_after_an_interruption_of_consent(student):
    grant_consent(student)
    submitted_at = get_current_time()

    withdraw_consent(student)
    grant_consent(student)

    assert not is_analysis_allowed(student.id, Skill.WRITING, submitted_at)
