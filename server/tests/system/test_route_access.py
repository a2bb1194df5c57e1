"""Sends every route's requests as their owner, and as each kind of user who must be refused."""

import json

import pytest
from sqlalchemy import select

from bandstep.auth.models import AuthSession
from bandstep.extensions import db
from bandstep.schools.models import Role
from dev.environment import SERVER_DIRECTORY
from tests.support.classroom import update_record
from tests.system.api_request import ApiRequest, get_operation_id
from tests.system.valid_requests import (
    ANY_ROLE,
    list_collection_requests,
    list_public_requests,
    list_record_requests,
    list_valid_requests,
)

DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_bytes())

REFUSALS = {(403, "wrong_role"), (404, "not_found"), (422, "not_mentee")}
LESSON_READS = {"getLesson", "completeLesson"}
LESSON_ASSIGNMENTS = {"getLesson", "saveTask dueDate lessonId assigneeIds"}
# In these, studentId only narrows the caller's own queue.
QUEUE_FILTERS = {
    "getReviewQueue studentId",
    "getReview studentId",
    "sendReview studentId criterionBands comment annotations",
}
# Maps a fixture's name and a role to the requests on the owner's records that are not refused.
ACCEPTED_LABELS_BY_OUTSIDER = {
    ("classmate", Role.STUDENT): LESSON_READS,
    ("former_mentor", Role.MENTOR): LESSON_ASSIGNMENTS | QUEUE_FILTERS,
    ("other_school", Role.STUDENT): set(),
    ("other_school", Role.MENTOR): QUEUE_FILTERS,
}

parametrize_outsiders = pytest.mark.parametrize(
    ("fixture_name", "role"), ACCEPTED_LABELS_BY_OUTSIDER
)


def get_outcome(response):
    return response.status_code, response.json["code"] if response.status_code >= 400 else None


def find_leaked_ids(owner, api_request, response):
    """Return the names of owner's ids that response has and api_request does not."""
    response_text = response.data.decode(errors="replace")
    return owner.find_private_ids(response_text) - owner.find_private_ids(repr(api_request))


def list_guarded_requests(records):
    public_requests = list_public_requests(records)
    return [entry for entry in list_valid_requests(records) if entry not in public_requests]


def dump_user_tables():
    tables = set(db.metadata.tables) - {AuthSession.__tablename__, "content_versions"}
    return {
        name: set(map(repr, db.session.execute(select(db.metadata.tables[name])).mappings()))
        for name in tables
    }


def list_id_fields(operation):
    """Return the names of operation's query parameters and body fields that take a UUID."""
    schemas = {
        parameter["name"]: parameter["schema"] for parameter in operation.get("parameters", [])
    }
    if body := operation.get("requestBody", {}).get("content", {}).get("application/json"):
        schema_name = body["schema"]["$ref"].rpartition("/")[2]
        schemas |= DOCUMENT["components"]["schemas"][schema_name]["properties"]
    return [name for name, schema in schemas.items() if '"uuid"' in json.dumps(schema)]


def test_requests_cover_every_route_outside_the_console(app, owner):
    endpoints = {rule.endpoint for rule in app.url_map.iter_rules()}
    expected_ids = {get_operation_id(name) for name in endpoints if not name.startswith("admin.")}

    assert {entry.operation_id for entry in list_valid_requests(owner)} == expected_ids


def test_record_requests_cover_every_path_with_an_id(app, owner):
    rules = [rule for rule in app.url_map.iter_rules() if not rule.endpoint.startswith("admin.")]
    expected_ids = {get_operation_id(rule.endpoint) for rule in rules if "<uuid:" in rule.rule}

    assert (
        expected_ids - {entry.operation_id for entry in list_record_requests(owner, owner)} == set()
    )


def test_record_requests_cover_every_id_in_a_query_or_a_body(owner, other_school):
    id_fields = {
        (operation["operationId"], field_name)
        for path_item in DOCUMENT["paths"].values()
        for method, operation in path_item.items()
        if method != "parameters"
        for field_name in list_id_fields(operation)
    }
    covered_fields = {
        (entry.operation_id, field_name)
        for entry in list_record_requests(other_school, owner)
        for field_name, value in entry.arguments.items()
        if owner.find_private_ids(repr(value)) or value == owner.lesson_id
    }

    # Scheduled items are keyed, so that route refuses every recordingId.
    assert id_fields - covered_fields == {("submitScheduledItems", "recordingId")}


@pytest.mark.parametrize("role", Role)
def test_owner_succeeds_in_every_request(owner, role):
    api_requests = [entry for entry in list_valid_requests(owner) if role in entry.roles]

    outcomes = [
        (entry.label, *get_outcome(entry.send_as(owner.get_user(role)))) for entry in api_requests
    ]

    assert [outcome for outcome in outcomes if outcome[1] not in (200, 204)] == []


def test_anonymous_user_gets_401(owner):
    outcomes = {
        entry.label: get_outcome(entry.send_as(None)) for entry in list_guarded_requests(owner)
    }

    assert outcomes == dict.fromkeys(outcomes, (401, "session_expired"))


def test_disabled_user_can_only_sign_out(owner, student):
    update_record(student, is_disabled=True)

    outcomes = {
        entry.label: get_outcome(entry.send_as(student)) for entry in list_guarded_requests(owner)
    }

    assert outcomes == dict.fromkeys(outcomes, (403, "account_disabled")) | {"signOut": (204, None)}


@parametrize_outsiders
def test_outsider_is_refused_the_owners_records(request, owner, fixture_name, role):
    caller = request.getfixturevalue(fixture_name)

    accepted_labels = {
        entry.label
        for entry in list_record_requests(caller, owner)
        if get_outcome(entry.send_as(caller.get_user(role))) not in REFUSALS
    }

    assert accepted_labels == ACCEPTED_LABELS_BY_OUTSIDER[fixture_name, role]


@parametrize_outsiders
def test_refused_requests_change_no_row(request, owner, fixture_name, role):
    caller = request.getfixturevalue(fixture_name)
    expected_rows = dump_user_tables()

    for entry in list_record_requests(caller, owner):
        if entry.label not in ACCEPTED_LABELS_BY_OUTSIDER[fixture_name, role]:
            entry.send_as(caller.get_user(role))

    assert dump_user_tables() == expected_rows


@parametrize_outsiders
def test_no_response_to_an_outsider_has_an_id_of_the_owner(request, owner, fixture_name, role):
    caller = request.getfixturevalue(fixture_name)

    leaks = [
        (entry.label, id_name)
        for entry in [*list_collection_requests(), *list_record_requests(caller, owner)]
        for id_name in find_leaked_ids(owner, entry, entry.send_as(caller.get_user(role)))
    ]

    assert leaks == []


@pytest.mark.usefixtures("classmate")
def test_collections_show_the_owner_their_own_ids(owner):
    labels_without_id = {
        entry.label
        for entry in list_collection_requests()
        if not find_leaked_ids(owner, entry, entry.send_as(owner.get_user(entry.roles[0])))
    }

    assert labels_without_id == {"listLessons", "listScheduledItems"}


def test_lesson_list_has_no_lesson_of_another_school(owner, other_school, mentor_client):
    lesson_ids = {lesson["id"] for lesson in mentor_client.get("/lessons").json}

    assert str(owner.lesson_id) in lesson_ids
    assert str(other_school.lesson_id) not in lesson_ids


@pytest.mark.usefixtures("classmate")
def test_scheduled_items_of_a_classmate_are_not_listed(student_client):
    assert student_client.get("/scheduled-items").json == {"groups": [], "dueItemCount": 0}


@pytest.mark.parametrize("token_name", ["access_token", "refresh_token"])
def test_app_token_does_not_open_the_console(student, mentor, token_name):
    api_request = ApiRequest(ANY_ROLE, "GET", "/admin/", token_name=token_name)

    locations = [api_request.send_as(user).location for user in (student, mentor)]

    assert locations == ["/admin/sign-in", "/admin/sign-in"]
