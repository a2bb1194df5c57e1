"""A PostgreSQL cluster of a test's own, which it may kill."""

import os
import shutil
import signal
import subprocess
from contextlib import contextmanager, suppress
from pathlib import Path
from tempfile import TemporaryDirectory

import psutil

from dev.processes import LOOPBACK_ADDRESS, ManagedProcess, find_free_port, wait_until

ROLE_NAME = "bandstep"
ROLE_PASSWORD = "password-of-the-database-role"
# PostgreSQL refuses to run as root.
SYSTEM_USER = "nobody" if os.geteuid() == 0 else None


class PostgresProcess(ManagedProcess):
    def __init__(self, data_directory):
        port = find_free_port()
        options = ["-D", data_directory, "-h", LOOPBACK_ADDRESS, "-p", str(port), "-k", ""]
        command = [_find_program("postgres"), *options]
        super().__init__(command, port=port, cwd=data_directory, user=SYSTEM_USER)
        self.url = f"postgresql://{ROLE_NAME}:{ROLE_PASSWORD}@{LOOPBACK_ADDRESS}:{port}/postgres"

    def __exit__(self, *exception):
        """Shut down with SIGQUIT first, because SIGKILL leaves the shared memory allocated."""
        if self._process:
            self._process.send_signal(signal.SIGQUIT)
            self._process.wait()
        super().__exit__(*exception)

    def start(self):
        """Start the server, and wait until its crash recovery has ended."""
        super().start()
        command = [_find_program("pg_isready"), "--quiet", "--dbname", self.url]
        wait_until(lambda: subprocess.run(command).returncode == 0)

    def kill(self):
        """Each backend leads its own process group, so each gets its own SIGKILL."""
        backends = self._suspend_postmaster()
        for backend in backends:
            with suppress(psutil.NoSuchProcess):
                backend.kill()
        super().kill()
        wait_until(lambda: all(map(_has_exited, backends)))

    def _suspend_postmaster(self):
        """Stop the postmaster from forking, and return its children."""
        if self._process is None or self._process.poll() is not None:
            return []
        self._process.send_signal(signal.SIGSTOP)
        return psutil.Process(self._process.pid).children()


@contextmanager
def run_postgres():
    """Yield the running server of a new cluster, which is deleted afterwards."""
    # pytest's temporary directories are closed to other users.
    with TemporaryDirectory(prefix="bandstep-postgres-") as directory:
        if SYSTEM_USER:
            shutil.chown(directory, SYSTEM_USER)
        Path(directory, "password").write_text(ROLE_PASSWORD)
        options = ["--auth=scram-sha-256", "--pwfile=password", f"--username={ROLE_NAME}"]
        command = [_find_program("initdb"), "--encoding=UTF8", "--no-locale", "--no-sync", *options]
        subprocess.run([*command, "data"], check=True, cwd=directory, user=SYSTEM_USER)
        with PostgresProcess(Path(directory, "data")) as postgres:
            yield postgres


def _find_program(name):
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip(), name)


def _has_exited(process):
    try:
        return process.status() == psutil.STATUS_ZOMBIE
    except psutil.NoSuchProcess:
        return True
