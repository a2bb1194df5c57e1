"""`python -m dev.e2e.preview_server PORT DIRECTORY` serves the exported browser preview."""

import logging
import sys
from pathlib import Path

from flask import Flask
from werkzeug.exceptions import NotFound
from werkzeug.serving import make_server


def main() -> None:
    port, export_directory = sys.argv[1:]
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    app = Flask(__name__, static_folder=Path(export_directory).resolve(), static_url_path="")
    # Every other path is a deep link, which the app resolves.
    app.register_error_handler(NotFound, lambda _: app.send_static_file("index.html"))
    make_server("127.0.0.1", int(port), app, threaded=True).serve_forever()


if __name__ == "__main__":
    main()
