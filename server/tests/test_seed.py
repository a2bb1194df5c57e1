from unittest.mock import Mock

import pytest
from sqlalchemy import select

from bandstep.extensions import db
from bandstep.schools.models import School, User
from dev import seed
from tests.support.clients import create_client


def fetch_json(username, path):
    user = db.session.scalars(select(User).filter_by(username=username)).one()
    return create_client(user).get(path).json


def get_cycle_position(username):
    cycle = fetch_json(username, "/cycles/current")
    return cycle["number"], cycle["state"]


def list_school_codes():
    return db.session.scalars(select(School.code)).all()


def test_documented_logins_are_in_their_documented_states(app):
    seed.seed_school()

    assert get_cycle_position("mateo.garcia") == (1, "diagnosing")
    assert get_cycle_position("linh.tran") == (2, "practising")
    assert get_cycle_position("yui.sato") == (1, "remeasure_due")
    assert get_cycle_position("wei.chen") == (5, "practising")
    assert len(fetch_json("linh.tran", "/tasks")) == 3
    assert fetch_json("linh.tran", "/chat/channels")[0]["unreadCount"] == 1
    assert fetch_json("omar.haddad", "/me")["mentor"] is None
    assert len(fetch_json("emma.walsh", "/chat/channels")) == 12
    assert fetch_json("emma.walsh", "/review-queue")["waitingCount"] == 7


def test_interrupted_seed_is_replaced_once(app, monkeypatch):
    for step_name in ("seed_users", "seed_feedback", "seed_classes"):
        monkeypatch.setattr(seed, step_name, Mock())
    monkeypatch.setattr(seed, "seed_conversations", Mock(side_effect=[KeyboardInterrupt, None]))
    with pytest.raises(KeyboardInterrupt):
        seed.seed_school()
    interrupted_codes = list_school_codes()

    seed.seed_school()
    seed.seed_school()

    assert (interrupted_codes, list_school_codes()) == (["HARBOUR-UNFINISHED"], ["HARBOUR"])
