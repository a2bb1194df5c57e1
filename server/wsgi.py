"""The production entry point, for gunicorn, Celery and the flask command."""

import os
import sys

from bandstep.ai.settings import build_ai_client
from bandstep.app import create_app
from bandstep.config import ConfigurationError, load_config
from bandstep.database import check_database_connection
from bandstep.health import check_redis_connection

try:
    config = load_config(os.environ)
    check_database_connection(config["SQLALCHEMY_DATABASE_URI"])
    app = create_app(config, build_ai_client(os.environ))
except ConfigurationError as error:
    sys.exit(str(error))

# Answers and messages are saved without Redis, so its absence does not stop the server.
try:
    check_redis_connection(config)
except ConfigurationError as error:
    app.logger.error("%s", error)

celery_app = app.extensions["celery"]
