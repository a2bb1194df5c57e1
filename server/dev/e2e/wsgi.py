"""The API and worker under test, on a database of their own."""

import os
from pathlib import Path

from dev.app import create_dev_app
from dev.environment import build_isolated_environment
from dev.fake_ai_client import FakeAiClient

environ = build_isolated_environment(f"bandstep_e2e_{os.environ['E2E_PORT']}")
ai_client = FakeAiClient(Path(environ["STORAGE_DIRECTORY"]))
app = create_dev_app(environ, ai_client)
celery_app = app.extensions["celery"]
