from typing import Any

import typer
from psycopg.errors import UndefinedColumn, UndefinedTable
from pydantic import ValidationError
from pydantic.alias_generators import to_snake
from sqlalchemy.exc import DBAPIError
from typer.core import TyperGroup

from stackhand.errors import StackhandError
from stackhand.settings import Settings


class ErrorReportingGroup(TyperGroup):
    """Prints the errors that an operator can fix without a traceback, and exits with status 1."""

    def invoke(self, ctx: Any) -> object:  # noqa: ANN401 (Typer keeps the context's class private.)
        try:
            return super().invoke(ctx)
        except StackhandError as error:
            message = error.message
        except ValidationError as error:
            message = _describe_validation_error(error)
        except DBAPIError as error:
            message = _describe_database_error(error)
        except (FileExistsError, FileNotFoundError, PermissionError) as error:
            message = str(error)
        typer.echo(f"Error: {message}", err=True)
        raise typer.Exit(1)


def _describe_validation_error(error: ValidationError) -> str:
    messages = []
    for details in error.errors():
        message = details["msg"].removeprefix("Value error, ")
        if details["loc"]:
            name = to_snake(str(details["loc"][0]))
            is_setting = error.title == Settings.__name__
            label = f"environment variable {name.upper()}" if is_setting else name.replace("_", "-")
            message = f"{label}: {message}"
        messages.append(message)
    return "; ".join(messages)


def _describe_database_error(error: DBAPIError) -> str:
    if isinstance(error.orig, UndefinedTable | UndefinedColumn):
        return "the database schema is absent or outdated; run `stackhand migrate-database`"
    reason = str(error.orig).partition("\n")[0]
    return f"the database at DATABASE_URL failed: {reason}"
