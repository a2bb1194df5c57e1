import pytest

from dev.factories.administrators import create_administrator
from tests.admin.browser import ConsoleBrowser, open_console


@pytest.fixture
def administrator(school):
    return create_administrator(school)


@pytest.fixture
def browser(app):
    """A browser that is not signed in."""
    return ConsoleBrowser()


@pytest.fixture
def console(administrator):
    """A browser that is signed in as the administrator."""
    return open_console(administrator)
