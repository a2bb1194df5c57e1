from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import delete

from bandstep.auth.models import AuthSession
from bandstep.auth.service import extend_session
from bandstep.extensions import db
from tests.support.clients import build_bearer_header, issue_tokens


@pytest.fixture
def tokens(student):
    return issue_tokens(student)


def get_profile(client, token):
    return client.get("/me", headers=build_bearer_header(token))


def refresh_session(client, token):
    return client.post("/auth/refresh", headers=build_bearer_header(token))


def test_malformed_token_gives_401(anonymous_client):
    assert get_profile(anonymous_client, "not-a-token").status_code == 401


def test_refresh_token_is_not_an_access_token(anonymous_client, tokens):
    assert get_profile(anonymous_client, tokens.refresh_token).status_code == 401


def test_access_token_expires_after_15_minutes(anonymous_client, tokens):
    with time_machine.travel(timedelta(minutes=16)):
        assert get_profile(anonymous_client, tokens.access_token).json["code"] == "session_expired"


def test_refresh_gives_a_working_access_token(anonymous_client, tokens):
    with time_machine.travel(timedelta(days=29)):
        access_token = refresh_session(anonymous_client, tokens.refresh_token).json["accessToken"]

        assert get_profile(anonymous_client, access_token).status_code == 200


def test_revocation_during_a_refresh_gives_401(anonymous_client, tokens, monkeypatch):
    def revoke_and_extend_session(auth_session):
        with db.engine.begin() as connection:
            connection.execute(delete(AuthSession))
        return extend_session(auth_session)

    monkeypatch.setattr("bandstep.auth.service.extend_session", revoke_and_extend_session)

    assert refresh_session(anonymous_client, tokens.refresh_token).status_code == 401


def test_refresh_can_be_repeated(anonymous_client, tokens):
    refresh_session(anonymous_client, tokens.refresh_token)

    assert refresh_session(anonymous_client, tokens.refresh_token).status_code == 200


def test_session_expires_after_30_unused_days(anonymous_client, tokens):
    with time_machine.travel(timedelta(days=31)):
        assert refresh_session(anonymous_client, tokens.refresh_token).status_code == 401


def test_sign_out_revokes_the_access_token(anonymous_client, tokens):
    anonymous_client.post("/auth/logout", headers=build_bearer_header(tokens.refresh_token))

    assert get_profile(anonymous_client, tokens.access_token).status_code == 401


def test_sign_out_keeps_other_devices_signed_in(anonymous_client, tokens, student_client):
    anonymous_client.post("/auth/logout", headers=build_bearer_header(tokens.refresh_token))

    assert student_client.get("/me").status_code == 200


def test_disabling_an_account_takes_effect_on_its_next_request(student, student_client):
    student.is_disabled = True
    db.session.commit()

    assert student_client.get("/me").json["code"] == "account_disabled"


def test_profile_keeps_a_new_language(student_client):
    student_client.put("/me", json={"uiLanguage": "ja"})

    assert student_client.get("/me").json["uiLanguage"] == "ja"


def test_student_cannot_set_their_own_target_band(student_client):
    response = student_client.put("/me", json={"targetBand": 4.0})

    assert response.json["fieldErrors"] == {"targetBand": ["Unknown field."]}
