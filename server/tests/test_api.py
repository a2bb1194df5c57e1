import json
from io import BytesIO

import pytest

from bandstep.extensions import db
from dev.environment import SERVER_DIRECTORY


def test_committed_openapi_file_matches_the_schemas(app):
    output = app.test_cli_runner().invoke(args=["openapi", "print"]).output
    committed_document = json.loads((SERVER_DIRECTORY / "openapi.json").read_bytes())

    assert json.loads(output) == committed_document, "Run `npm run generate:api`."


def test_unknown_path_has_the_error_shape(anonymous_client):
    assert set(anonymous_client.get("/unknown").json) == {"code", "message", "fieldErrors"}


@pytest.mark.parametrize(
    "body",
    [
        pytest.param("{", id="incomplete"),
        pytest.param(b'"\xff"', id="not UTF-8"),
        pytest.param("[" * 100_000 + "]" * 100_000, id="deeply nested"),
        pytest.param("1" * 5000, id="integer of 5,000 digits"),
    ],
)
def test_unparsable_json_gives_400(student_client, body):
    response = student_client.put("/me", data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (400, "bad_request")


def test_json_body_over_256_kb_gives_413(student_client):
    response = student_client.put("/me", json={"uiLanguage": "x" * 256 * 1024})

    assert response.status_code == 413
    assert response.json["message"] == "The request body exceeds 262144 bytes."


def test_empty_json_body_counts_as_no_fields(student_client):
    assert student_client.put("/me", content_type="application/json").status_code == 200


def test_no_database_connection_is_held_while_a_json_body_arrives(student_client):
    connection_counts = []

    class ObservedStream(BytesIO):
        def readinto(self, buffer):
            connection_counts.append(db.engine.pool.checkedout())
            return super().readinto(buffer)

    student_client.put("/me", input_stream=ObservedStream(b"{}"), content_type="application/json")

    assert connection_counts == [0]
