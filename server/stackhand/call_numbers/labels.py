"""Display text of an item's volume and copy."""

import re

# Four digits are a year, which takes no label.
_UNLABELED_NUMBER = re.compile(r"[0-9]{1,3}")


def format_volume(volume: str | None) -> str | None:
    """Return `v.2` for `2`, None for blank text, and any other `volume` trimmed."""
    return _add_label("v.", volume)


def format_copy_number(copy_number: str | None) -> str | None:
    """Return `c.2` for `2`, None for blank text, and any other `copy_number` trimmed."""
    return _add_label("c.", copy_number)


def _add_label(label: str, text: str | None) -> str | None:
    text = (text or "").strip()
    return label + text if _UNLABELED_NUMBER.fullmatch(text) else text or None
