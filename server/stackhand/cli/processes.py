"""The API and the worker are imported on use, so that the other commands start faster."""

from typing import Annotated

import typer

from stackhand import database

commands = typer.Typer()


@commands.command()
def migrate_database() -> None:
    """Create or upgrade the database schema."""
    database.migrate_database()
    typer.echo("The database schema is current.")


@commands.command()
def run_server(
    host: Annotated[str, typer.Option(help="Address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Number of server processes.")] = 1,
) -> None:
    """Serve the HTTP API."""
    from stackhand import main

    main.run_server(host, port, workers)


@commands.command()
def run_worker() -> None:
    """Run the background jobs: receipt emails, uploaded imports and purging."""
    from stackhand import worker

    worker.run_worker()
