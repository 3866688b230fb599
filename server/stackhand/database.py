"""The connection pool, database sessions and schema migration."""

from collections.abc import Iterator
from contextlib import contextmanager
from functools import cache

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, Engine, make_url
from sqlmodel import Session, create_engine

from stackhand.settings import get_settings

# These timeouts are below the app's 15 seconds, so that the app receives the 503.
POOL_TIMEOUT_SECONDS = 10
CONNECTION_OPTIONS = {
    "connect_timeout": 5,
    # Detect a database host that disappears without closing its connections.
    "keepalives_idle": 10,
    "keepalives_interval": 2,
    "keepalives_count": 2,
}


def get_database_url() -> URL:
    return make_url(get_settings().database_url).set(drivername="postgresql+psycopg")


@cache
def get_engine() -> Engine:
    return create_engine(
        get_database_url(),
        connect_args=CONNECTION_OPTIONS,
        hide_parameters=True,
        max_overflow=0,
        pool_pre_ping=True,
        pool_size=get_settings().database_pool_size,
        pool_timeout=POOL_TIMEOUT_SECONDS,
    )


def create_session() -> Session:
    """Return a session whose rows stay readable after a commit, without another query."""
    return Session(get_engine(), expire_on_commit=False)


@contextmanager
def open_session() -> Iterator[Session]:
    """Yield a session that commits at the end of the block, or rolls back if the block raises."""
    with create_session() as session:
        yield session
        session.commit()


def migrate_database() -> None:
    """Apply all pending migrations."""
    config = Config()
    config.set_main_option("script_location", "stackhand:migrations")
    command.upgrade(config, "head")
