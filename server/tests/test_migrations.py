"""The migrations run through the production entry point, on an empty database."""

import os
import subprocess
import sys
from uuid import uuid4

import pytest
from sqlalchemy import NullPool, create_engine, inspect

from bandstep.config import read_database_url
from dev.databases import create_database, drop_database
from dev.environment import SERVER_DIRECTORY, build_isolated_environment


@pytest.fixture
def migrated_environ():
    environ = build_isolated_environment(f"bandstep_test_{uuid4().hex[:12]}")
    create_database(read_database_url(environ))
    run_migration_command(environ, "upgrade")
    yield environ
    drop_database(read_database_url(environ))


def run_migration_command(environ, *arguments):
    return subprocess.run(
        [sys.executable, "-m", "flask", "--app", "wsgi", "db", *arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | environ,
        capture_output=True,
        text=True,
    )


def test_migrations_match_the_models(migrated_environ):
    result = run_migration_command(migrated_environ, "check")

    assert result.returncode == 0, result.stderr


def test_downgrade_removes_every_table(migrated_environ):
    run_migration_command(migrated_environ, "downgrade", "base")

    engine = create_engine(read_database_url(migrated_environ), poolclass=NullPool)
    assert inspect(engine).get_table_names() == ["alembic_version"]
