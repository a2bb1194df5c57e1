"""Schemathesis generates valid and invalid requests from openapi.json, for a student and a mentor.

FUZZ_EXAMPLE_COUNT sets the number of requests per operation and role.
"""

import json
import os
from collections import defaultdict
from contextvars import Context

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis.checks import (
    content_type_conformance,
    not_a_server_error,
    response_schema_conformance,
)

from bandstep.schools.models import Role
from dev.environment import SERVER_DIRECTORY
from tests.support.clients import build_bearer_header, issue_tokens
from tests.system.valid_requests import list_valid_requests

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "20"))
CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]

SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
# Otherwise most invalid requests would only lack the token.
SCHEMA.config.generation.update(with_security_parameters=False)
OPERATIONS = {
    result.ok().definition.raw["operationId"]: result.ok() for result in SCHEMA.get_all_operations()
}

IS_VALID_VALUE_USED = st.sampled_from([True, True, True, False])


def draw_valid_values(draw, values):
    """Return most of values, in their JSON form."""
    json_values = json.loads(json.dumps(values, default=str))
    return {name: value for name, value in json_values.items() if draw(IS_VALID_VALUE_USED)}


def draw_case(draw, operation, valid_requests):
    """A generated id names no record, so a case takes most of its values from a valid request."""
    case = draw(st.one_of(map(operation.as_strategy, schemathesis.GenerationMode)))
    valid_request = draw(st.sampled_from(valid_requests))
    case.path_parameters |= draw_valid_values(draw, valid_request.path_parameters)
    case.query |= draw_valid_values(draw, valid_request.query)
    if isinstance(case.body, dict) and valid_request.body:
        case.body |= draw_valid_values(draw, valid_request.body)
    return case


def check_operation(app, user, operation, valid_requests):
    headers = build_bearer_header(getattr(issue_tokens(user), valid_requests[0].token_name))

    # A request changes the records, so a failing one would not fail again during shrinking.
    @settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(st.data())
    def check_case(data):
        case = draw_case(data.draw, operation, valid_requests)
        response = Context().run(case.call, app=app, headers=headers)
        case.validate_response(response, checks=CHECKS)

    check_case()


@pytest.mark.parametrize("role", Role)
def test_no_response_is_a_server_error_or_differs_from_its_schema(app, owner, role, subtests):
    requests_by_operation_id = defaultdict(list)
    for valid_request in list_valid_requests(owner):
        if role in valid_request.roles:
            requests_by_operation_id[valid_request.operation_id].append(valid_request)

    for operation_id, valid_requests in requests_by_operation_id.items():
        with subtests.test(operation_id):
            check_operation(app, owner.get_user(role), OPERATIONS[operation_id], valid_requests)
