"""Real server processes for tests and benchmarks. Each listens on loopback only."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from pathlib import Path
from typing import Any, Self, TypeVar

from flask import current_app

from dev.environment import SERVER_DIRECTORY, build_isolated_environment

LOOPBACK_ADDRESS = "127.0.0.1"
POLL_INTERVAL_SECONDS = 0.05
CELERY_COMMAND = (sys.executable, "-m", "celery", "--quiet", "--app", "wsgi:celery_app")

ResultT = TypeVar("ResultT")


def wait_until(
    condition: Callable[[], ResultT],
    timeout_seconds: float = 90,
    interval_seconds: float = POLL_INTERVAL_SECONDS,
) -> ResultT:
    """Poll condition and return its first truthy result, or raise TimeoutError."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was still false after {timeout_seconds} seconds.")
        time.sleep(interval_seconds)
    return result


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as listener:
        return int(listener.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex((LOOPBACK_ADDRESS, port)) == 0


def build_server_environment(redis_url: str, **variables: str) -> dict[str, str]:
    """Return the variables of a process that shares current_app's database, storage and secret."""
    environ = build_isolated_environment(current_app.config["REDIS_KEY_PREFIX"])
    return environ | {"REDIS_URL": redis_url} | variables


class ManagedProcess:
    """A process group that runs inside a `with` block. It can be killed and started again."""

    def __init__(
        self,
        command: Sequence[str | Path],
        environ: Mapping[str, str] | None = None,
        port: int | None = None,
        **popen_options: Any,
    ) -> None:
        self.port = port
        self._command = command
        self._popen_options: dict[str, Any] = {"cwd": SERVER_DIRECTORY} | popen_options
        self._environ = {**_read_inherited_variables(), **(environ or {})}
        self._process: subprocess.Popen[bytes] | None = None

    def __enter__(self) -> Self:
        try:
            self.start()
        except BaseException:
            self.kill()
            raise
        return self

    def __exit__(self, *_exception: object) -> None:
        self.kill()

    @property
    def pid(self) -> int | None:
        return self._process.pid if self._process else None

    def start(self) -> None:
        """Start the process and, if it has a port, wait until it listens."""
        self._process = process = subprocess.Popen(
            self._command, env=self._environ, start_new_session=True, **self._popen_options
        )
        if port := self.port:
            wait_until(lambda: process.poll() is not None or is_port_open(port))
            if process.poll() is not None:
                raise RuntimeError(f"{self._command} exited at start-up.")

    def kill(self) -> None:
        """Send SIGKILL to the process and its children."""
        if self._process:
            with suppress(ProcessLookupError):
                os.killpg(self._process.pid, signal.SIGKILL)
            self._process.wait()
            self._process = None


class RedisProcess(ManagedProcess):
    """A redis-server without persistence, so killing it loses its data."""

    def __init__(self, **popen_options: Any) -> None:
        port = find_free_port()
        options = ["--bind", LOOPBACK_ADDRESS, "--port", str(port), "--save", ""]
        super().__init__(["redis-server", *options], port=port, **popen_options)
        self.url = f"redis://{LOOPBACK_ADDRESS}:{port}/0"


class ApiProcess(ManagedProcess):
    """One gunicorn worker. By default it serves the production entry point."""

    def __init__(
        self, environ: Mapping[str, str], entry_point: str = "wsgi:app", **popen_options: Any
    ) -> None:
        port = find_free_port()
        arguments = ["--bind", f"{LOOPBACK_ADDRESS}:{port}", "--workers", "1", entry_point]
        command = [sys.executable, "-m", "gunicorn", *arguments]
        super().__init__(command, environ, port, **popen_options)
        self.url = f"http://{LOOPBACK_ADDRESS}:{port}"


class WorkerProcess(ManagedProcess):
    """The production entry point under a prefork Celery worker, without beat."""

    def __init__(self, environ: Mapping[str, str], **popen_options: Any) -> None:
        command = [*CELERY_COMMAND, "worker", "--concurrency=1", "--without-mingle"]
        super().__init__(command, environ, **popen_options)


class BeatProcess(ManagedProcess):
    """The production entry point under Celery beat."""

    def __init__(
        self, environ: Mapping[str, str], schedule_path: Path, **popen_options: Any
    ) -> None:
        command = [*CELERY_COMMAND, "beat", f"--schedule={schedule_path}"]
        super().__init__(command, environ, **popen_options)


def _read_inherited_variables() -> dict[str, str]:
    """Leave out the developer's own AI, mail and proxy settings."""
    return {
        name: value
        for name, value in os.environ.items()
        if name in ("HOME", "LANG", "PATH") or name.startswith("PG")
    }
