import pytest

from dev.factories.chat import get_channel
from tests.support.clients import connect_socket


@pytest.fixture
def channel(student):
    return get_channel(student)


@pytest.fixture
def student_socket(student):
    return connect_socket(student)


@pytest.fixture
def mentor_socket(mentor):
    return connect_socket(mentor)
