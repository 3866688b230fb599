import re

from stackhand.call_numbers.schemes import CallNumberScheme, detect_scheme, tokenize_call_number
from stackhand.call_numbers.tokens import COPY_MARKER, VOLUME_MARKER, tokenize_naturally
from stackhand.text_folding import fold_text

# At 3 bytes a character, a key, a location name and a barcode fit one B-tree entry (2,704 bytes).
MAX_SORT_KEY_LENGTH = 400

# JavaScript compares UTF-16 code units, which equal code points only up to U+FFFF.
_SUPPLEMENTARY_CHARACTER = re.compile("[\U00010000-\U0010ffff]")


def normalize_call_number(
    call_number: str,
    scheme: CallNumberScheme | None = None,
    *,
    volume: str | None = None,
    copy_number: str | None = None,
) -> str:
    """Return a key whose code point order is shelf order. A `scheme` of None is detected."""
    text = _clean_text(call_number)
    tokens = [
        *tokenize_call_number(text, scheme or detect_scheme(text)),
        *_tokenize_numbering(VOLUME_MARKER, volume),
        *_tokenize_numbering(COPY_MARKER, copy_number),
    ]
    key = _SUPPLEMENTARY_CHARACTER.sub(_escape_character, " ".join(tokens))
    return key[:MAX_SORT_KEY_LENGTH]


def _clean_text(text: str) -> str:
    return " ".join(fold_text(text).replace("'", "").split())[:MAX_SORT_KEY_LENGTH]


def _tokenize_numbering(marker: str, numbering: str | None) -> list[str]:
    """Return the tokens that `numbering` has as the labeled end of a call number."""
    tokens = tokenize_naturally(f" {_clean_text(numbering)}") if numbering else []
    return [marker, *tokens] if tokens and tokens[0] != marker else tokens


def _escape_character(match: re.Match[str]) -> str:
    return f"\ufffd{ord(match[0]):06x}"
