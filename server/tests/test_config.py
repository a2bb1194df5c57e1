import socket

import pytest

from bandstep.config import ConfigurationError, load_config, read_database_url
from bandstep.database import check_database_connection
from bandstep.health import check_redis_connection

ENVIRON = {
    "DATABASE_URL": "postgresql:///bandstep",
    "REDIS_URL": "redis://localhost",
    "SECRET_KEY": "s" * 32,
    "STORAGE_DIRECTORY": "storage",
}


@pytest.fixture
def closed_port():
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


@pytest.mark.parametrize("name", ENVIRON)
def test_missing_variable_is_named(name):
    with pytest.raises(ConfigurationError, match=name):
        load_config(ENVIRON | {name: ""})


def test_short_secret_key_is_refused():
    with pytest.raises(ConfigurationError, match="SECRET_KEY needs at least 32"):
        load_config(ENVIRON | {"SECRET_KEY": "secret"})


def test_unreachable_database_gives_one_line_that_names_the_variable(closed_port):
    url = read_database_url({"DATABASE_URL": f"postgresql://127.0.0.1:{closed_port}/bandstep"})

    with pytest.raises(ConfigurationError, match=r"\ACannot connect to DATABASE_URL.*Start.*\Z"):
        check_database_connection(url)


def test_unreachable_redis_gives_one_line_that_names_the_variable(closed_port):
    with pytest.raises(ConfigurationError, match=r"\ACannot connect to REDIS_URL.*Start.*\Z"):
        check_redis_connection({"REDIS_URL": f"redis://127.0.0.1:{closed_port}"})
