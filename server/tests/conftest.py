import secrets
from datetime import UTC, datetime

import pytest
from fastapi.testclient import TestClient

from stackhand.database import create_session, get_engine, migrate_database
from stackhand.library_systems.builtin.accounts import Role
from stackhand.main import create_app
from stackhand.migrations.metadata import load_table_metadata
from stackhand.schemas.institutions import InstitutionCreation
from stackhand.services.institutions import activate_institution, create_institution
from stackhand.settings import get_settings
from tests.factories import (
    create_branch,
    create_item,
    create_loan,
    create_patron,
    create_staff_account,
)
from tests.support.api_requests import post_receipt, post_sign_in
from tests.support.postgres import build_database_url, execute_as_administrator
from tests.support.processes import ProcessGroup
from tests.support.smtp import SmtpServer


@pytest.fixture(scope="session")
def database_url():
    """Create and migrate a database for this pytest process, and point the settings at it."""
    database_name = f"stackhand_test_{secrets.token_hex(6)}"
    execute_as_administrator(f"CREATE DATABASE {database_name} TEMPLATE template0 ENCODING 'UTF8'")
    try:
        with pytest.MonkeyPatch.context() as environment:
            environment.setenv("DATABASE_URL", build_database_url(database_name))
            environment.setenv("SECRET_KEY", secrets.token_urlsafe(32))
            environment.delenv("BROKER_URL", raising=False)
            environment.delenv("SMTP_HOST", raising=False)
            get_settings.cache_clear()
            migrate_database()
            yield get_settings().database_url
            get_engine().dispose()
    finally:
        execute_as_administrator(f"DROP DATABASE {database_name} WITH (FORCE)")


@pytest.fixture(scope="session")
def delete_all_rows_sql():
    tables = reversed(load_table_metadata().sorted_tables)
    return ";".join(f'DELETE FROM "{table.name}"' for table in tables)


@pytest.fixture
def session(database_url, delete_all_rows_sql):
    """A session on empty tables. The server under test sees only what this session commits."""
    with create_session() as session:
        yield session
    with get_engine().begin() as connection:
        connection.exec_driver_sql(delete_all_rows_sql)


def create_activated_institution(session, institution_id, name):
    creation = InstitutionCreation(id=institution_id, name=name, time_zone="America/New_York")
    return activate_institution(session, create_institution(session, creation).id)


@pytest.fixture
def institution(session):
    """An activated institution with the built-in library system."""
    return create_activated_institution(session, "riverside", "Riverside Library")


@pytest.fixture
def other_institution(session):
    return create_activated_institution(session, "hillcrest", "Hillcrest Library")


@pytest.fixture(scope="session")
def app(database_url):
    return create_app()


@pytest.fixture
def client(app, session):
    """An HTTP client without a token."""
    with TestClient(app) as client:
        yield client


@pytest.fixture
def create_client(app, client):
    """Return a function that creates another client of the running application."""

    def create_client(**options):
        other_client = TestClient(app, **options)
        other_client.portal = client.portal
        return other_client

    return create_client


@pytest.fixture
def sign_in(client, create_client, session, institution):
    """Return a function that creates a staff account and returns a client with its token."""

    def sign_in(*roles, institution=institution, **account_fields):
        account = create_staff_account(session, institution, roles=roles, **account_fields)
        token = post_sign_in(client, account).raise_for_status().json()["token"]
        return create_client(headers={"Authorization": f"Bearer {token}"})

    return sign_in


@pytest.fixture
def staff_client(sign_in):
    """A client whose user has every permission."""
    return sign_in(Role.ADMINISTRATOR, display_name="Maya Chen")


@pytest.fixture
def branch(session, institution):
    return create_branch(session, institution, "Main Library", ("Stacks", "Reserves"))


@pytest.fixture
def advance_clock(time_machine):
    return lambda duration: time_machine.move_to(datetime.now(UTC) + duration)


@pytest.fixture
def processes(session, tmp_path):
    """Starts `stackhand` processes on the test database, and kills them after the test."""
    group = ProcessGroup(tmp_path)
    yield group
    group.kill_all()


@pytest.fixture(scope="module")
def server(database_url, tmp_path_factory):
    """A separate server process, shared by the tests of a module."""
    processes = ProcessGroup(tmp_path_factory.mktemp("server"))
    yield processes.start_server()
    processes.kill_all()


@pytest.fixture
def smtp_server(database_url, monkeypatch):
    """A running SMTP server on the loopback interface, named in the settings."""
    server = SmtpServer()
    monkeypatch.setenv("SMTP_HOST", "127.0.0.1")
    monkeypatch.setenv("SMTP_PORT", str(server.port))
    monkeypatch.setenv("SMTP_SECURITY", "none")
    monkeypatch.setenv("SMTP_FROM", "receipts@example.org")
    get_settings.cache_clear()
    server.start()
    yield server
    server.stop()
    get_settings.cache_clear()


@pytest.fixture
def receipt_path(session, staff_client, institution, branch, smtp_server):
    """The URL path of a receipt for "Beloved", whose patron has ada@example.org on file."""
    item = create_item(session, branch, title="Beloved")
    patron = create_patron(session, institution, email="ada@example.org")
    create_loan(session, item, patron)
    return f"/receipts/{post_receipt(staff_client, [item], patron).json()['id']}"
