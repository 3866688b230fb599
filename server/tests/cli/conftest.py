import shlex

import pytest
from typer.testing import CliRunner

from stackhand.cli import app


@pytest.fixture
def run_command(session, tmp_path, monkeypatch):
    """A function that runs a `stackhand` command line in an empty directory."""
    monkeypatch.chdir(tmp_path)

    def run_command(command_line, stdin=None):
        return CliRunner().invoke(app, shlex.split(command_line), stdin, catch_exceptions=False)

    return run_command
