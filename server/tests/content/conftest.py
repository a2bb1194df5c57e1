import pytest

from tests.content.banks import BankFiles


@pytest.fixture
def files(tmp_path):
    return BankFiles(tmp_path)


@pytest.fixture
def run_command(app, files):
    """Runs `flask content <name>` on the bank in files."""

    def invoke_command(name, *arguments):
        options = ["--directory", str(files.directory)]
        return app.test_cli_runner().invoke(args=["content", name, *options, *map(str, arguments)])

    return invoke_command
