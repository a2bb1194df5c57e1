"""Progress, failure and recovery of the work that a worker does."""

import pytest
import time_machine
from sqlalchemy import func, select

from bandstep.admin.batches.models import BatchStatus
from bandstep.admin.batches.runner import run_next_step
from bandstep.admin.jobs import advance_batch, recover_batches
from bandstep.extensions import db
from bandstep.schools.models import User
from dev.factories.rosters import build_roster_csv, run_batch, start_hashing
from dev.factories.schools import create_student
from tests.support.concurrency import run_concurrently


@pytest.fixture
def batch(administrator):
    return start_hashing(administrator, build_roster_csv(30))


def count_users():
    return db.session.scalar(select(func.count(User.id)))


def test_progress_shows_before_any_account_exists(console, batch):
    assert "Creating passwords 24 of 30" in console.read_page(f"/admin/batches/{batch.id}")
    assert count_users() == 0


def test_step_that_never_commits_runs_again(batch):
    run_next_step(batch.id)
    db.session.rollback()

    run_batch(batch)

    assert count_users() == 30


def test_repeated_jobs_import_once(batch):
    run_concurrently(lambda: [advance_batch(str(batch.id)) for _ in range(4)])

    db.session.refresh(batch)
    assert (batch.status, count_users()) == (BatchStatus.DONE, 30)


@pytest.mark.parametrize(("idle_seconds", "expected_count"), [(0, 0), (60, 1)])
def test_recovery_enqueues_a_stalled_batch(batch, monkeypatch, idle_seconds, expected_count):
    published_arguments = []
    monkeypatch.setattr(
        advance_batch,
        "apply_async",
        lambda arguments, priority: published_arguments.append(arguments),
    )

    with time_machine.travel(batch.updated_at.timestamp() + idle_seconds):
        recover_batches()

    assert published_arguments == [(str(batch.id),)] * expected_count


def test_error_while_saving_leaves_no_account(console, batch, monkeypatch):
    def raise_error(_memberships):
        raise RuntimeError("insert_memberships failed.")

    monkeypatch.setattr("bandstep.admin.roster.persistence.insert_memberships", raise_error)

    run_batch(batch)

    assert "Nothing was changed" in console.read_page(f"/admin/batches/{batch.id}")
    assert count_users() == 0


def test_account_created_during_hashing_returns_the_import_to_its_preview(school, batch):
    create_student(school, username="00001")

    run_batch(batch)

    assert (batch.status, count_users()) == (BatchStatus.PREVIEW, 1)
