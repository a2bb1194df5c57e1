"""The API and worker under test, on a database of their own."""

import os

from dev.app import create_dev_app
from dev.environment import build_isolated_environment

environ = build_isolated_environment(f"bandstep_e2e_{os.environ['E2E_PORT']}")
app = create_dev_app(environ, ai_client=None)
celery_app = app.extensions["celery"]
