from collections.abc import Iterable, Sequence

import typer


def print_table(header: Sequence[str], rows: Iterable[Sequence[object]]) -> None:
    lines = [[_format_cell(value) for value in row] for row in (header, *rows)]
    widths = [max(len(cell) for cell in column) for column in zip(*lines, strict=True)]
    for cells in lines:
        padded_cells = (cell.ljust(width) for cell, width in zip(cells, widths, strict=True))
        typer.echo("  ".join(padded_cells).rstrip())


def _format_cell(value: object) -> str:
    """Applicants choose their own names, so control characters are escaped, not sent as is."""
    text = "-" if value is None else str(value)
    return text if text.isprintable() else repr(text)
