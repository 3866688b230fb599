"""Lookup of scanned text: first as it is, then without Codabar start and stop letters."""

import re
from collections.abc import Callable, Iterable, Mapping
from typing import TypeVar

from stackhand.errors import NotFoundError
from stackhand.schemas.base import MAX_BARCODE_LENGTH

CODABAR_PATTERN = re.compile(r"[A-Da-d](?P<data>[0-9$:/.+-]+)[A-Da-d]")

Result = TypeVar("Result")


def call_with_barcode(
    operation: Callable[[str], Result], scanned_text: str, not_found_error: type[NotFoundError]
) -> Result:
    """Call `operation` with the first form of `scanned_text` that raises no `not_found_error`."""
    try:
        return operation(scanned_text)
    except not_found_error:
        barcode = strip_codabar_letters(scanned_text)
        if barcode == scanned_text:
            raise
    return operation(barcode)


def collect_candidate_barcodes(scanned_texts: Iterable[str]) -> set[str]:
    """Return the barcodes to load in one query before `find_by_barcode` resolves each text."""
    return {
        barcode
        for text in scanned_texts
        for barcode in (text, strip_codabar_letters(text))
        if 1 <= len(barcode) <= MAX_BARCODE_LENGTH
    }


def find_by_barcode(values: Mapping[str, Result], scanned_text: str) -> Result | None:
    return values.get(scanned_text) or values.get(strip_codabar_letters(scanned_text))


def strip_codabar_letters(scanned_text: str) -> str:
    match = CODABAR_PATTERN.fullmatch(scanned_text)
    return match["data"] if match else scanned_text
