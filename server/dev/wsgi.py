"""The development entry point, for gunicorn, Celery and the flask command."""

from dev.app import create_dev_app
from dev.environment import read_dev_environment
from dev.sample_ai_client import SampleAiClient

app = create_dev_app(read_dev_environment(), SampleAiClient())
celery_app = app.extensions["celery"]
