"""Create or drop the database that DATABASE_URL names: `python -m dev.database create|drop`."""

import os
import sys

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

CONNECT_TIMEOUT_SECONDS = 5


def create_database(connection: psycopg.Connection, name: str) -> None:
    """Create the database `name` unless it exists."""
    if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
        statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        connection.execute(statement.format(sql.Identifier(name)))


def drop_database(connection: psycopg.Connection, name: str) -> None:
    connection.execute(sql.SQL("DROP DATABASE IF EXISTS {}").format(sql.Identifier(name)))


def run_command(command: str, database_url: str) -> None:
    operation = {"create": create_database, "drop": drop_database}[command]
    try:
        name = conninfo_to_dict(database_url).get("dbname")
        if not name:
            sys.exit("DATABASE_URL names no database. Append one, such as /stackhand_dev.")
        with psycopg.connect(
            database_url,
            dbname="postgres",
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        ) as connection:
            operation(connection, str(name))
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(
            "Cannot use PostgreSQL. Start it with a role that can create databases, "
            f"or set DATABASE_URL ({reason})."
        )


if __name__ == "__main__":
    run_command(sys.argv[1], os.environ["DATABASE_URL"])
