"""`python -m dev.e2e.scenario_server PORT` resets the test database, then serves scenarios.

`POST /<module>/<function>` calls that function in dev.e2e.scenarios with the JSON body as keyword
arguments. The server is a process of its own with one thread, so a scenario may move the clock.
"""

import logging
import shutil
import sys
from importlib import import_module

from flask import Flask, Response, jsonify, request
from werkzeug.serving import make_server

from dev.databases import drop_database
from dev.e2e.wsgi import app as api_app
from dev.prepare import prepare_database

app = Flask(__name__)


@app.post("/<module_name>/<function_name>")
def run_scenario(module_name: str, function_name: str) -> Response:
    scenario = getattr(import_module(f"dev.e2e.scenarios.{module_name}"), function_name)
    arguments = request.get_json()
    with api_app.app_context():
        result = scenario(**arguments)
    return jsonify(result)


def main() -> None:
    drop_database(api_app.config["SQLALCHEMY_DATABASE_URI"])
    shutil.rmtree(api_app.config["STORAGE_DIRECTORY"], ignore_errors=True)
    prepare_database(api_app)
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    make_server("127.0.0.1", int(sys.argv[1]), app).serve_forever()


if __name__ == "__main__":
    main()
