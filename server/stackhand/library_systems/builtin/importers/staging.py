"""Temporary tables that collect an import's rows, so that a few statements can apply them."""

from collections.abc import Iterable, Sequence
from typing import cast

import psycopg
from sqlalchemy import text
from sqlmodel import Session


class StagingTable:
    def __init__(self, session: Session, name: str, template_query: str) -> None:
        """Create an empty table with the columns of `template_query`. A commit drops it."""
        self._connection = session.connection()
        self._name = name
        self._connection.execute(
            text(f"CREATE TEMPORARY TABLE {name} ON COMMIT DROP AS {template_query} WITH NO DATA")
        )

    def copy_rows(self, rows: Iterable[Sequence[object]]) -> None:
        driver_connection = cast(psycopg.Connection, self._connection.connection.driver_connection)
        with (
            driver_connection.cursor() as cursor,
            cursor.copy(f"COPY {self._name} FROM STDIN") as copy,
        ):
            for row in rows:
                copy.write_row(row)
