import sys
from pathlib import Path
from typing import Annotated

import typer

from stackhand.cli.parameters import InstitutionId
from stackhand.database import open_session
from stackhand.library_systems.builtin.importers.files import import_file, measure_file
from stackhand.schemas.imports import ImportKind, ImportOptions, ImportSummary, MarcProfileName
from stackhand.services.builtin_institutions import get_builtin_institution

commands = typer.Typer()

InputFile = Annotated[Path, typer.Argument(exists=True, dir_okay=False)]
Encoding = Annotated[
    str | None, typer.Option(help="The encoding of the file: cp1252, cp1250, marc-8, ...")
]


@commands.command()
def import_items(
    institution_id: InstitutionId,
    file: InputFile,
    default_branch: Annotated[
        str | None, typer.Option(help="Branch of the new items that name none.")
    ] = None,
    encoding: Encoding = None,
    marc_profile: Annotated[
        MarcProfileName | None, typer.Option(help="The system that exported the MARC file.")
    ] = None,
    marc_item_field: Annotated[
        str | None, typer.Option(metavar="TAG", help="The MARC field that holds one item.")
    ] = None,
    marc_subfield: Annotated[
        list[str] | None,
        typer.Option(metavar="COLUMN=CODES", help="Such as barcode=p. Repeat for each column."),
    ] = None,
) -> None:
    """Create and update items from a CSV, TSV, XLSX, WorldShare, MARC 21 or MARCXML file."""
    options = ImportOptions(
        kind=ImportKind.ITEMS,
        default_branch=default_branch,
        encoding=encoding,
        marc_profile=marc_profile,
        marc_item_field=marc_item_field,
        marc_subfield=marc_subfield or [],
    )
    _print_summary(_import_with_progress(institution_id, file, options))


@commands.command()
def import_patrons(
    institution_id: InstitutionId, file: InputFile, encoding: Encoding = None
) -> None:
    """Create and update patrons from a CSV, TSV or XLSX file."""
    options = ImportOptions(kind=ImportKind.PATRONS, encoding=encoding)
    _print_summary(_import_with_progress(institution_id, file, options))


def _import_with_progress(institution_id: str, path: Path, options: ImportOptions) -> ImportSummary:
    with open_session() as session, path.open("rb") as file:
        institution = get_builtin_institution(session, institution_id)
        with typer.progressbar(
            length=measure_file(file),
            label="Importing",
            file=sys.stderr,
            hidden=not sys.stderr.isatty(),
        ) as progress_bar:
            return import_file(
                session,
                institution.id,
                file,
                options,
                lambda byte_count: progress_bar.update(byte_count - progress_bar.pos),
            )


def _print_summary(summary: ImportSummary) -> None:
    for row in summary.skipped_rows:
        typer.echo(f"Skipped row {row.row_number}: {row.reason}")
    for warning in summary.warnings:
        typer.echo(f"Ignored part of row {warning.row_number}: {warning.reason}")
    if summary.ignored_columns:
        typer.echo(f"Ignored columns: {', '.join(map(repr, summary.ignored_columns))}")
    typer.echo(
        f"{summary.created_count} created, {summary.updated_count} updated, "
        f"{summary.unchanged_count} unchanged, {summary.skipped_count} skipped"
    )
