"""Real server processes for a test. Each listens on loopback only, and the test stops it."""

import os
import signal
import socket
import subprocess
import sys
import time
from contextlib import suppress

from flask import current_app

from dev.environment import SERVER_DIRECTORY, build_isolated_environment

LOOPBACK_ADDRESS = "127.0.0.1"
POLL_INTERVAL_SECONDS = 0.05
CELERY_COMMAND = (sys.executable, "-m", "celery", "--quiet", "--app", "wsgi:celery_app")


def wait_until(condition, timeout_seconds=90, interval_seconds=POLL_INTERVAL_SECONDS):
    """Poll condition and return its first truthy result, or raise TimeoutError."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was still false after {timeout_seconds} seconds.")
        time.sleep(interval_seconds)
    return result


def find_free_port():
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as listener:
        return listener.getsockname()[1]


def is_port_open(port):
    with socket.socket() as connection:
        return connection.connect_ex((LOOPBACK_ADDRESS, port)) == 0


def build_server_environment(redis_url, **variables):
    """Return the variables of a process that shares the test's database, storage and secret."""
    environ = build_isolated_environment(current_app.config["REDIS_KEY_PREFIX"])
    return environ | {"REDIS_URL": redis_url} | variables


class ManagedProcess:
    """A process group that runs inside a `with` block. It can be killed and started again."""

    def __init__(self, command, environ=None, port=None, **popen_options):
        self.port = port
        self._command = command
        self._popen_options = {"cwd": SERVER_DIRECTORY} | popen_options
        self._environ = _read_inherited_variables() | (environ or {})
        self._process = None

    def __enter__(self):
        try:
            self.start()
        except BaseException:
            self.kill()
            raise
        return self

    def __exit__(self, *_exception):
        self.kill()

    def start(self):
        """Start the process and, if it has a port, wait until it listens."""
        self._process = subprocess.Popen(
            self._command, env=self._environ, start_new_session=True, **self._popen_options
        )
        if self.port:
            wait_until(lambda: self._process.poll() is not None or is_port_open(self.port))
            assert self._process.poll() is None, f"{self._command} exited at start-up."

    def kill(self):
        """Send SIGKILL to the process and its children."""
        if self._process:
            with suppress(ProcessLookupError):
                os.killpg(self._process.pid, signal.SIGKILL)
            self._process.wait()
            self._process = None


class RedisProcess(ManagedProcess):
    """A redis-server without persistence, so killing it loses its data."""

    def __init__(self):
        port = find_free_port()
        options = ["--bind", LOOPBACK_ADDRESS, "--port", str(port), "--save", ""]
        super().__init__(["redis-server", *options], port=port)
        self.url = f"redis://{LOOPBACK_ADDRESS}:{port}/0"


class ApiProcess(ManagedProcess):
    """The production entry point under gunicorn."""

    def __init__(self, environ, **popen_options):
        port = find_free_port()
        arguments = ["--bind", f"{LOOPBACK_ADDRESS}:{port}", "--workers", "1", "wsgi:app"]
        command = [sys.executable, "-m", "gunicorn", *arguments]
        super().__init__(command, environ, port, **popen_options)
        self.url = f"http://{LOOPBACK_ADDRESS}:{port}"


class WorkerProcess(ManagedProcess):
    """The production entry point under a prefork Celery worker, without beat."""

    def __init__(self, environ, **popen_options):
        command = [*CELERY_COMMAND, "worker", "--concurrency=1", "--without-mingle"]
        super().__init__(command, environ, **popen_options)


class BeatProcess(ManagedProcess):
    """The production entry point under Celery beat."""

    def __init__(self, environ, schedule_path, **popen_options):
        command = [*CELERY_COMMAND, "beat", f"--schedule={schedule_path}"]
        super().__init__(command, environ, **popen_options)


def _read_inherited_variables():
    """Leave out the developer's own AI, mail and proxy settings."""
    return {
        name: value
        for name, value in os.environ.items()
        if name in ("HOME", "LANG", "PATH") or name.startswith("PG")
    }
