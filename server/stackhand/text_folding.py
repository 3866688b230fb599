"""Case and accent folding, for text that is compared rather than displayed."""

import re
import unicodedata

_NON_ASCII_CHARACTER = re.compile(r"[^\x00-\x7f]")
# Letters that Unicode does not decompose, and the look-alikes of the apostrophe.
_REPLACEMENTS = {
    **{"æ": "ae", "œ": "oe", "ø": "o", "ł": "l", "đ": "d", "ð": "d", "þ": "th", "ı": "i"},
    **dict.fromkeys("‘’ʻʼʹʺʾʿ", "'"),
}


def fold_text(text: str) -> str:
    """Return `text` in lower case, without combining marks and with ASCII digits."""
    if text.isascii():
        return text.lower()
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    # NFC restores the Hangul syllables that NFKD split into letters.
    return unicodedata.normalize("NFC", _NON_ASCII_CHARACTER.sub(_fold_character, decomposed))


def _fold_character(match: re.Match[str]) -> str:
    character = match[0]
    if unicodedata.category(character).startswith("M"):
        return ""
    return str(int(character)) if character.isdecimal() else _REPLACEMENTS.get(character, character)
