from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field


@dataclass(frozen=True, slots=True)
class SourceRow:
    row_number: int
    values: Mapping[str, str] = field(default_factory=dict)
    """Text by column name. A column that the file lacks is absent, not empty."""
    error: str | None = None
    """The reason that the reader could not produce `values`."""
    warnings: tuple[str, ...] = ()
    """The reasons that `values` lacks optional columns which the file has."""

    @property
    def barcode(self) -> str:
        return self.values["barcode"]


@dataclass(frozen=True)
class Source:
    rows: Iterable[SourceRow]
    ignored_columns: list[str] = field(default_factory=list)
