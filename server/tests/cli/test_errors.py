import os
import subprocess
from pathlib import Path

import pytest

from tests.support.postgres import build_database_url
from tests.support.processes import STACKHAND_COMMAND


@pytest.mark.parametrize(
    ("command_line", "expected_message"),
    [
        ("activate-institution elm", "institution 'elm' does not exist"),
        ("create-institution elm --name Elm --time-zone Mars", "time-zone: expected an IANA"),
        ("import-items oak items.csv --encoding zlib", "encoding: 'zlib' is not a text encoding"),
        ("import-items oak items.csv", "institution 'oak' manages its staff accounts, items"),
        ("disable-staff-account oak ada", "institution 'oak' manages its staff accounts, items"),
    ],
)
def test_invalid_argument_is_one_error_line(run_command, command_line, expected_message):
    Path("items.csv").touch()
    run_command(
        "create-institution oak --name Oak --time-zone UTC "
        "--system koha --system-base-url https://koha.example.org"
    )

    result = run_command(command_line)

    [line] = result.stderr.splitlines()
    assert result.exit_code == 1
    assert line.startswith(f"Error: {expected_message}")


@pytest.mark.usefixtures("database_url")
@pytest.mark.parametrize(
    ("variables", "expected_message"),
    [
        ({"SECRET_KEY": ""}, "environment variable SECRET_KEY: Field required"),
        ({"DATABASE_URL": build_database_url("postgres")}, "run `stackhand migrate-database`"),
        ({"DATABASE_URL": build_database_url("stackhand_absent")}, "DATABASE_URL failed"),
    ],
)
def test_unusable_setting_is_one_error_line(variables, expected_message):
    result = subprocess.run(
        [STACKHAND_COMMAND, "list-institutions"],
        env=os.environ | variables,
        capture_output=True,
        text=True,
    )

    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    assert expected_message in line
