"""Matching of column names and values that people spell in several ways."""

import re
from collections.abc import Mapping
from typing import TypeVar

NameT = TypeVar("NameT", bound=str)

_SEPARATOR = re.compile(r"[\W_]")


def normalize_label(label: str) -> str:
    """Return `label` without case, spaces and punctuation: `Call No.` becomes `callno`."""
    return _SEPARATOR.sub("", label).casefold()


def index_labels(aliases_by_name: Mapping[NameT, tuple[str, ...]]) -> dict[str, NameT]:
    """Return each name by its own normalized label, and by that of each alias."""
    return {
        normalize_label(label): name
        for name, aliases in aliases_by_name.items()
        for label in (str(name), *aliases)
    }
