import json

from dev.environment import SERVER_DIRECTORY


def test_committed_openapi_file_matches_the_schemas(app):
    output = app.test_cli_runner().invoke(args=["openapi", "print"]).output
    committed_document = json.loads((SERVER_DIRECTORY / "openapi.json").read_bytes())

    assert json.loads(output) == committed_document, "Run `npm run generate:api`."


def test_unknown_path_has_the_error_shape(anonymous_client):
    assert set(anonymous_client.get("/unknown").json) == {"code", "message", "fieldErrors"}


def test_malformed_json_gives_400(student_client):
    response = student_client.put("/me", data="{", content_type="application/json")

    assert (response.status_code, response.json["code"]) == (400, "bad_request")


def test_json_body_over_256_kb_gives_413(student_client):
    response = student_client.put("/me", json={"uiLanguage": "x" * 256 * 1024})

    assert response.status_code == 413
    assert response.json["message"] == "The request body exceeds 262144 bytes."
