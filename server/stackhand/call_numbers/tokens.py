"""Splits folded text into tokens whose code point order is shelf order.

In ascending order, a token is a marker, a number or a word.
"""

import re

SECTION_MARKER = "!"
COPY_MARKER = "#"
VOLUME_MARKER = "$"

WORD = r"[^\W\d_]+"
# The bound keeps the length character of `encode_number` below the letter "a".
INTEGER = r"\d{1,40}"

_MONTHS = ("jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec")
_MONTH_AFTER_YEAR = (
    rf"(?<=\b[12]\d{{3}})\W+(?P<month>{'|'.join(_MONTHS)})"
    r"(?:r?uary|ch|il|e|y|ust|t|t?ember|ober)?\b"
)
_LABEL = r"(?:(?P<volume>v|vol|volume)|(?P<copy>c|cop|copy))[.\s]*(?=\d)"

_NATURAL_TOKEN = re.compile(
    rf"""{_MONTH_AFTER_YEAR}
    | (?<=.) (?![vc][\s\d]) {_LABEL}  # "box c 3" is not a copy
    | (?P<number>{INTEGER}(?:\.\d+)?)
    | (?P<word>{WORD})""",
    re.VERBOSE,
)
_CUTTER_TOKEN = re.compile(
    rf"""{_MONTH_AFTER_YEAR}
    | (?! (?:vol|no|pt|op|bd|copy)\d | (?<=\b\d{{4}}\s)[vc]\d )  # "no5" and "1990 v2" are numbering
      (?P<cutter>[a-z]{{1,2}}\d+)
    | {_LABEL}
    | (?P<number>{INTEGER}(?:[a-z]{{1,2}}\b(?!\.\d))?)  # with the suffix of "1958b" or "15th"
    | (?P<word>{WORD})""",
    re.VERBOSE,
)
_NUMBER_PARTS = re.compile(r"0*(?P<integer>\d*)(?P<fraction>\.\d*[1-9])?[.0]*(?P<suffix>[a-z]*)")


def encode_number(number: str) -> str:
    """Return `number` without redundant zeros, after a character that encodes its magnitude."""
    integer, fraction, suffix = _NUMBER_PARTS.findall(number)[0]
    return f"{chr(ord('0') + len(integer))}{integer}{fraction}{suffix}"


def tokenize_naturally(text: str) -> list[str]:
    """Return the words of `text`, and its numbers ordered by value."""
    return [_encode_token(match) for match in _NATURAL_TOKEN.finditer(text)]


def tokenize_cutters(text: str) -> list[str]:
    """Tokenize the text after a class number, where digits that follow a letter are a decimal."""
    return [_encode_token(match) for match in _CUTTER_TOKEN.finditer(text)]


def _encode_token(token: re.Match[str]) -> str:
    match token.lastgroup:
        case "month":
            return encode_number(str(_MONTHS.index(token["month"]) + 1))
        case "cutter":
            return token["cutter"].rstrip("0")
        case "volume":
            return VOLUME_MARKER
        case "copy":
            return COPY_MARKER
        case "number":
            return encode_number(token["number"])
        case _:
            return token["word"]
