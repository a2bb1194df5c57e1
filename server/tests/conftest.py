"""Fixtures for every test: the application on a database of its own, users and their clients."""

import shutil
from uuid import uuid4

import pytest
from hypothesis import settings
from redis import Redis
from sqlalchemy import delete

from bandstep.app import create_app
from bandstep.config import load_config
from bandstep.content.loader import load_content
from bandstep.extensions import db
from bandstep.schools.models import School
from dev.app import FAST_BCRYPT_ROUNDS
from dev.databases import create_database, drop_database
from dev.environment import build_isolated_environment
from dev.factories.schools import create_mentor, create_school, create_student
from tests.support.clients import IsolatedClient, create_client
from tests.support.feedback import HookedAiClient

settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def session_app():
    config = load_config(build_isolated_environment(f"bandstep_test_{uuid4().hex[:12]}"))
    # Flask-SocketIO's test client does not work with a message queue.
    config |= {"BCRYPT_ROUNDS": FAST_BCRYPT_ROUNDS, "SOCKETIO_MESSAGE_QUEUE": None, "TESTING": True}
    create_database(config["SQLALCHEMY_DATABASE_URI"])
    try:
        app = create_app(config, ai_client=None)
        with app.app_context():
            db.create_all()
            load_content()
            db.session.commit()
        yield app
    finally:
        drop_database(config["SQLALCHEMY_DATABASE_URI"])
        shutil.rmtree(config["STORAGE_DIRECTORY"], ignore_errors=True)
        with Redis.from_url(config["REDIS_URL"]) as redis:
            for key in redis.scan_iter(f"*{config['REDIS_KEY_PREFIX']}*"):
                redis.delete(key)


@pytest.fixture
def app(session_app):
    """The application, with its context pushed. Every record but the question bank is deleted."""
    with session_app.app_context():
        yield session_app
        db.session.rollback()
        db.session.execute(delete(School))
        db.session.commit()


@pytest.fixture
def school(app):
    return create_school()


@pytest.fixture
def mentor(school):
    return create_mentor(school)


@pytest.fixture
def student(school, mentor):
    return create_student(school, mentor=mentor)


@pytest.fixture
def classmate(school, mentor):
    return create_student(school, "Jiho Park", mentor=mentor)


@pytest.fixture
def anonymous_client(app):
    return IsolatedClient(app)


@pytest.fixture
def student_client(student):
    return create_client(student)


@pytest.fixture
def mentor_client(mentor):
    return create_client(mentor)


@pytest.fixture
def ai_client(app, tmp_path, monkeypatch):
    """Give the application a fake AiClient. Without this fixture it has none."""
    client = HookedAiClient(tmp_path)
    monkeypatch.setitem(app.extensions, "ai_client", client)
    return client
