"""The grammar of each call number scheme. Every function takes folded text."""

import re
from enum import StrEnum

from stackhand.call_numbers.tokens import (
    INTEGER,
    SECTION_MARKER,
    WORD,
    encode_number,
    tokenize_cutters,
    tokenize_naturally,
)


class CallNumberScheme(StrEnum):
    LC = "lc"
    DEWEY = "dewey"
    SUDOC = "sudoc"
    NLM = "nlm"
    LOCAL = "local"


_PREFIX = rf"\W*(?P<prefix>(?:{WORD}\W+)*?)"
_LC = re.compile(
    rf"{_PREFIX}(?P<letters>[a-z]{{1,3}}) ?(?P<number>\d{{1,4}}(?!\d)(?:\.\d+)?)(?P<rest>.*)"
)
# A slash in a Dewey number is a segmentation mark: 641.5/945 is 641.5945.
_DEWEY = re.compile(rf"{_PREFIX}(?P<number>\d{{1,3}}(?!\d)(?:/?\.\d[\d/]*)?)(?P<rest>.*)")
_SUDOC = re.compile(rf"{_PREFIX}(?P<rest>[a-z]{{1,4}} ?\d.*)")
_SUDOC_TOKEN = re.compile(rf"{WORD}|{INTEGER}|:")

# Stricter than the grammars above, so that "DVD 204" and "FIC ADA 2" are detected as local.
_SIGNATURES = {
    CallNumberScheme.SUDOC: re.compile(
        rf"{_PREFIX}(?:[a-z]{{1,4}} ?\d+ ?\. ?\d+(?: ?/[\w/ -]+)?|[xy] ?\d[\w./ -]+) ?:"
    ),
    CallNumberScheme.LC: re.compile(rf"{_PREFIX}(?:daw|djk|k[a-z]{{2}}|[a-z]{{1,2}}) ?\d"),
    CallNumberScheme.DEWEY: re.compile(rf"\W*\d{{3}}(?!\d)|{_PREFIX}\d{{3}}(?:/?\.\d| \.?[a-z])"),
}


def detect_scheme(text: str) -> CallNumberScheme:
    """Return the scheme that `text` resembles. NLM is reported as LC, whose order it shares."""
    matches = (scheme for scheme, signature in _SIGNATURES.items() if signature.match(text))
    return next(matches, CallNumberScheme.LOCAL)


def tokenize_call_number(text: str, scheme: CallNumberScheme) -> list[str]:
    """Return the tokens of `text` in `scheme`, or its local tokens if it does not parse."""
    if scheme in (CallNumberScheme.LC, CallNumberScheme.NLM) and (parts := _LC.match(text)):
        class_number = encode_number(parts["number"])
        tokens = [parts["letters"], class_number, *tokenize_cutters(parts["rest"])]
    elif scheme == CallNumberScheme.DEWEY and (parts := _DEWEY.match(text)):
        class_number = encode_number(parts["number"].replace("/", ""))
        tokens = [class_number, *tokenize_cutters(parts["rest"])]
    elif scheme == CallNumberScheme.SUDOC and (parts := _SUDOC.match(text)):
        tokens = [_encode_sudoc_token(token) for token in _SUDOC_TOKEN.findall(parts["rest"])]
    else:
        return tokenize_naturally(text)
    # The marker puts the main sequence before every prefix, so that no prefix splits it.
    return (tokenize_naturally(parts["prefix"]) or [SECTION_MARKER]) + tokens


def _encode_sudoc_token(token: str) -> str:
    """SuDoc has no decimals, files letters before numbers, and ends the class stem at a colon."""
    if token == ":":
        return SECTION_MARKER
    return f"~{encode_number(token)}" if token.isdecimal() else token
