import os
import secrets

import psycopg
import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url

from stackhand.database import create_session, get_engine, migrate_database
from stackhand.main import create_app
from stackhand.migrations.metadata import load_table_metadata
from stackhand.schemas.institutions import InstitutionCreation
from stackhand.services.institutions import activate_institution, create_institution
from stackhand.settings import get_settings


def build_database_url(database_name):
    server_url = make_url(os.environ.get("DATABASE_URL") or "postgresql://")
    return server_url.set(database=database_name).render_as_string(hide_password=False)


def execute_as_administrator(statement):
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(statement)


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
