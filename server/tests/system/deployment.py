"""Every process of a deployment on loopback, with a stand-in model server."""

from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from unittest.mock import patch

from pytest_httpserver import HTTPServer
from redis import Redis
from sqlalchemy import NullPool, create_engine

from bandstep.config import read_database_url
from bandstep.content.loader import load_content
from bandstep.extensions import db
from bandstep.scoring.criteria import Criterion
from dev.processes import (
    LOOPBACK_ADDRESS,
    ApiProcess,
    BeatProcess,
    RedisProcess,
    WorkerProcess,
    build_server_environment,
    wait_until,
)
from tests.support.model_replies import build_completion
from tests.system.postgres import PostgresProcess, run_postgres

AI_API_KEY = "key-of-the-model-server"
COMPLETION_PATH = "/v1/chat/completions"
TRANSCRIPT = "My grandmother taught me to cook."
VERBOSE_LOG_VARIABLES = {
    "CELERY_BEAT_LOGLEVEL": "DEBUG",
    "CELERY_WORKER_LOGLEVEL": "DEBUG",
    "GUNICORN_CMD_ARGS": "--access-logfile=- --log-level=debug",
}


@dataclass(frozen=True)
class Deployment:
    """log_path has the output of the API, the worker and beat."""

    postgres: PostgresProcess
    redis: RedisProcess
    model_server: HTTPServer
    api: ApiProcess
    worker: WorkerProcess
    log_path: Path

    def wait_for_worker(self):
        """Wait until the worker reads from the queue."""
        with Redis.from_url(self.redis.url) as redis:
            wait_until(lambda: any(client["cmd"] == "brpop" for client in redis.client_list()))


@contextmanager
def run_deployment(output_directory):
    """Yield a running Deployment. Meanwhile db.session, and so every factory, uses its database."""
    log_path = output_directory / "server.log"
    with (
        run_postgres() as postgres,
        _use_database(postgres.url),
        RedisProcess() as redis,
        _run_model_server() as model_server,
        log_path.open("ab") as log_file,
    ):
        environ = _build_environment(postgres, redis, model_server)
        output = {"stdout": log_file, "stderr": log_file}
        with (
            WorkerProcess(environ, **output) as worker,
            BeatProcess(environ, output_directory / "beat-schedule", **output),
            ApiProcess(environ, **output) as api,
        ):
            yield Deployment(postgres, redis, model_server, api, worker, log_path)


@contextmanager
def _use_database(url):
    engine = create_engine(read_database_url({"DATABASE_URL": url}), poolclass=NullPool)
    with patch.dict(db.engines, {None: engine}):
        try:
            db.create_all()
            load_content()
            db.session.commit()
            yield
        finally:
            # A rollback would fail on a connection to a killed server.
            db.session().invalidate()


@contextmanager
def _run_model_server():
    completion = build_completion(bands=dict.fromkeys(Criterion, 6))
    with HTTPServer(LOOPBACK_ADDRESS, threaded=True) as server:
        server.expect_request(COMPLETION_PATH).respond_with_data(completion)
        server.expect_request("/v1/audio/transcriptions").respond_with_json({"text": TRANSCRIPT})
        yield server


def _build_environment(postgres, redis, model_server):
    return build_server_environment(
        redis.url,
        DATABASE_URL=postgres.url,
        AI_BASE_URL=model_server.url_for("/v1"),
        AI_API_KEY=AI_API_KEY,
        AI_FEEDBACK_MODEL="chat-model",
        AI_TRANSCRIPTION_MODEL="speech-model",
        **VERBOSE_LOG_VARIABLES,
    )
