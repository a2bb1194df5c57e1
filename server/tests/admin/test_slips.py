import re
from datetime import timedelta
from unittest.mock import Mock

import pytest
import time_machine
from redis import RedisError
from sqlalchemy import select

from bandstep.admin.batches.models import Slip
from bandstep.admin.jobs import delete_expired_records
from bandstep.extensions import db, limiter
from dev.factories.schools import PASSWORD, create_class, create_student
from tests.admin.browser import read_text, sign_in_to_app
from tests.admin.database_dump import dump_rows


@pytest.fixture
def reset_password(console, student):
    return lambda: console.submit(f"/admin/accounts/{student.id}/reset-password")


@pytest.fixture
def throttled_student(school, student):
    for _ in range(10):
        sign_in_to_app(school, student.username, "wrong")
    assert sign_in_to_app(school, student.username, PASSWORD) == 429
    return student


def test_reset_replaces_the_password(console, school, reset_password):
    passwords = console.open_slips(reset_password())

    assert sign_in_to_app(school, "linh.tran", PASSWORD) == 401
    assert sign_in_to_app(school, "linh.tran", passwords["linh.tran"]) == 200


def test_reset_revokes_sessions(student_client, reset_password):
    reset_password()

    assert student_client.get("/me").status_code == 401


def test_reset_clears_the_sign_in_throttle(console, school, throttled_student, reset_password):
    passwords = console.open_slips(reset_password())

    assert sign_in_to_app(school, "linh.tran", passwords["linh.tran"]) == 200


def test_bulk_reset_clears_the_sign_in_throttle(console, school, throttled_student):
    progress_page = console.submit("/admin/accounts/reset-passwords", user_id=throttled_student.id)
    passwords = console.open_slips(console.wait_for_worker(progress_page))

    assert sign_in_to_app(school, "linh.tran", passwords["linh.tran"]) == 200


def test_reset_succeeds_when_redis_is_down(console, reset_password, monkeypatch):
    monkeypatch.setattr(limiter.limiter, "clear", Mock(side_effect=RedisError))

    assert list(console.open_slips(reset_password())) == ["linh.tran"]


def test_password_has_no_capital_and_no_lookalike_character(console, reset_password):
    password = console.open_slips(reset_password())["linh.tran"]

    assert re.fullmatch(r"[a-km-np-z]{8}[2-9]{2}", password)


def test_slips_open_only_once(console, reset_password):
    batch_page = reset_password()
    console.open_slips(batch_page)

    assert console.open_slips(batch_page) == {}
    assert db.session.scalars(select(Slip)).all() == []


def test_waiting_password_is_not_stored_in_plain_text(console, reset_password):
    batch_page = reset_password()
    dump = "".join(dump_rows())

    assert console.open_slips(batch_page)["linh.tran"] not in dump


def test_slip_of_a_replaced_password_is_not_shown(console, reset_password):
    first_page = reset_password()
    reset_password()

    assert console.open_slips(first_page) == {}


@pytest.mark.parametrize(("day_count", "expected_count"), [(6, 1), (8, 0)])
def test_unopened_slips_are_deleted_after_a_week(reset_password, day_count, expected_count):
    reset_password()

    with time_machine.travel(timedelta(days=day_count)):
        delete_expired_records()

    assert len(db.session.scalars(select(Slip)).all()) == expected_count


def test_class_slips_cover_its_enabled_students_only(console, school, mentor, student):
    disabled_student = create_student(school, "Yui Sato", is_disabled=True)
    create_student(school, "Wei Chen")
    school_class = create_class(school, [mentor, student, disabled_student])

    progress_page = console.submit(f"/admin/classes/{school_class.id}/reset-passwords")
    passwords = console.open_slips(console.wait_for_worker(progress_page))

    assert list(passwords) == ["linh.tran"]
    assert sign_in_to_app(school, "linh.tran", passwords["linh.tran"]) == 200


def test_bulk_reset_revokes_sessions_only_when_it_ends(console, student, student_client):
    progress_page = console.submit("/admin/accounts/reset-passwords", user_id=student.id)
    assert "Creating passwords 0 of 1" in read_text(progress_page)
    assert student_client.get("/me").status_code == 200

    console.wait_for_worker(progress_page)

    assert student_client.get("/me").status_code == 401
