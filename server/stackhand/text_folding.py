"""Case and accent folding, for text that is compared rather than displayed."""

import unicodedata

# Letters that Unicode does not decompose, and the look-alikes of the apostrophe.
_REPLACEMENTS = str.maketrans(
    {"æ": "ae", "œ": "oe", "ø": "o", "ł": "l", "đ": "d", "ð": "d", "þ": "th", "ı": "i"}
    | dict.fromkeys("‘’ʻʼʹʺʾʿ", "'")
)


def fold_text(text: str) -> str:
    """Return `text` in lower case, without combining marks and with ASCII digits."""
    if text.isascii():
        return text.lower()
    decomposed = unicodedata.normalize("NFKD", text).casefold().translate(_REPLACEMENTS)
    base_characters = (
        str(int(character)) if character.isdecimal() else character
        for character in decomposed
        if not unicodedata.category(character).startswith("M")
    )
    # NFC restores the Hangul syllables that NFKD split into letters.
    return unicodedata.normalize("NFC", "".join(base_characters))
