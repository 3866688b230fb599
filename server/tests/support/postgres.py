import os
from contextlib import contextmanager

import psycopg
from sqlalchemy import make_url
from sqlmodel import func, select

from stackhand.database import get_database_url, open_session

TERMINATION_TIMEOUT_MS = 10_000


def build_database_url(database_name):
    server_url = make_url(os.environ.get("DATABASE_URL") or "postgresql://")
    return server_url.set(database=database_name).render_as_string(hide_password=False)


def execute_as_administrator(statement, *parameters):
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(statement, parameters)


def count_rows(table):
    with open_session() as session:
        return session.exec(select(func.count()).select_from(table)).one()


def drop_database_connections():
    """Terminate every client connection to the test database."""
    execute_as_administrator(
        "SELECT pg_terminate_backend(pid, %s) FROM pg_stat_activity "
        "WHERE datname = %s AND backend_type = 'client backend'",
        TERMINATION_TIMEOUT_MS,
        get_database_url().database,
    )


@contextmanager
def simulate_database_outage():
    database_name = get_database_url().database
    execute_as_administrator(f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS false")
    try:
        drop_database_connections()
        yield
    finally:
        execute_as_administrator(f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS true")
