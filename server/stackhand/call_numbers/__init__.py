"""Shelf order of call numbers."""

from stackhand.call_numbers.labels import format_copy_number, format_volume
from stackhand.call_numbers.schemes import CallNumberScheme
from stackhand.call_numbers.sort_keys import MAX_SORT_KEY_LENGTH, normalize_call_number

__all__ = [
    "MAX_SORT_KEY_LENGTH",
    "CallNumberScheme",
    "format_copy_number",
    "format_volume",
    "normalize_call_number",
]
