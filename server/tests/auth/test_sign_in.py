import pytest

from bandstep.auth.passwords import hash_password, verify_password
from dev.factories.schools import create_school, create_student, get_credentials


def sign_in(client, user, **overrides):
    return client.post("/auth/login", json=get_credentials(user) | overrides)


def fail_sign_in(client, user, count):
    for _ in range(count):
        sign_in(client, user, password="wrong")


def test_valid_credentials_return_the_user(anonymous_client, student):
    response = sign_in(anonymous_client, student)

    assert response.json["user"]["displayName"] == "Linh Tran"


def test_school_code_and_username_ignore_case_and_outer_spaces(anonymous_client):
    student = create_student(create_school(code="HARBOUR"))

    response = sign_in(anonymous_client, student, schoolCode=" harbour ", username=" LINH.Tran ")

    assert response.status_code == 200


@pytest.mark.parametrize("field_name", ["schoolCode", "username", "password"])
def test_any_wrong_credential_gives_the_same_401(anonymous_client, student, field_name):
    response = sign_in(anonymous_client, student, **{field_name: "wrong"})

    assert response.status_code == 401
    assert response.json == {
        "code": "invalid_credentials",
        "message": "schoolCode, username or password is wrong.",
        "fieldErrors": {},
    }


def test_disabled_account_cannot_sign_in(anonymous_client, school):
    response = sign_in(anonymous_client, create_student(school, is_disabled=True))

    assert response.json["code"] == "account_disabled"


def test_wrong_password_does_not_reveal_that_an_account_is_disabled(anonymous_client, school):
    student = create_student(school, is_disabled=True)

    assert sign_in(anonymous_client, student, password="x").json["code"] == "invalid_credentials"


@pytest.mark.parametrize("password", ["a\x00b", "\ud800", "x" * 121, 5])
def test_unusable_password_names_the_field(anonymous_client, student, password):
    response = sign_in(anonymous_client, student, password=password)

    assert response.status_code == 422
    assert list(response.json["fieldErrors"]) == ["password"]


def test_password_that_normalisation_lengthens_is_refused_as_wrong(anonymous_client, student):
    assert sign_in(anonymous_client, student, password="\ufdfa" * 120).status_code == 401


def test_password_bytes_after_the_72nd_matter(app):
    assert not verify_password("가" * 25 + "b", hash_password("가" * 25 + "a"))


def test_ten_failures_throttle_the_account(anonymous_client, student):
    fail_sign_in(anonymous_client, student, count=10)

    assert sign_in(anonymous_client, student, username="LINH.TRAN ").json["code"] == "rate_limited"


def test_oversized_request_does_not_lift_the_throttle(anonymous_client, student):
    fail_sign_in(anonymous_client, student, count=10)

    statuses = [
        sign_in(anonymous_client, student, password=password).status_code
        for password in ["x" * 256 * 1024, "wrong"] * 2
    ]

    assert statuses == [413, 429, 413, 429]


def test_throttled_account_does_not_block_a_classmate(anonymous_client, school, student):
    fail_sign_in(anonymous_client, student, count=11)

    assert sign_in(anonymous_client, create_student(school, "Yui Sato")).status_code == 200


def test_success_resets_the_failure_count(anonymous_client, student):
    fail_sign_in(anonymous_client, student, count=9)
    sign_in(anonymous_client, student)
    fail_sign_in(anonymous_client, student, count=9)

    assert sign_in(anonymous_client, student).status_code == 200


def test_first_sign_in_saves_the_language(anonymous_client, student):
    assert sign_in(anonymous_client, student, uiLanguage="vi").json["user"]["uiLanguage"] == "vi"


def test_later_sign_in_keeps_the_profile_language(anonymous_client, student):
    sign_in(anonymous_client, student, uiLanguage="vi")

    assert sign_in(anonymous_client, student, uiLanguage="ko").json["user"]["uiLanguage"] == "vi"
