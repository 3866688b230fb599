"""Normalization that catalog search applies to both stored text and queries."""

import re

from stackhand.text_folding import fold_text

MAX_PREFIX_LENGTH = 12
# At 4 bytes a character, an indexed value stays within a B-tree entry (2,704 bytes).
MAX_INDEXED_LENGTH = 400

_CJK = "\u3041-\u30fa\u30fc-\u30ff\u3400-\u9fff\uac00-\ud7a3\U00020000-\U000323af"
# CJK text has no spaces, so each character starts a token that includes the next character.
_TOKEN = re.compile(rf"([^\W_{_CJK}]+)|(?=([{_CJK}]{{1,2}})).")
_CALL_NUMBER_SEPARATOR = re.compile(r"(?!(?<=\d)\.\d)[\W_]")
_ISBN = re.compile(r"\b(?:97[89]\d{10}|\d{9}[\dx])\b")


def tokenize_text(text: str) -> list[str]:
    """Return the words and CJK bigrams of `text`, without case, accents or punctuation."""
    return [word or bigram for word, bigram in _TOKEN.findall(fold_text(text))]


def normalize_title(title: str) -> str:
    return " ".join(tokenize_text(title))[:MAX_INDEXED_LENGTH]


def list_token_prefixes(text: str) -> set[str]:
    """Return the prefixes of every token. "O'Brien" has those of "o", "brien" and "obrien"."""
    text = fold_text(text)
    if "'" in text:
        text += " " + text.replace("'", "")
    return {
        token[:length]
        for token in tokenize_text(text)
        for length in range(1, min(len(token), MAX_PREFIX_LENGTH) + 1)
    }


def compact_call_number(call_number: str) -> str:
    """Return the letters, digits and decimal points of `call_number`."""
    return _CALL_NUMBER_SEPARATOR.sub("", fold_text(call_number))[:MAX_INDEXED_LENGTH]


def extract_isbn_terms(text: str) -> list[str]:
    """Return a search term for each ISBN in `text`, equal for its 10- and 13-digit forms."""
    isbns = _ISBN.findall(fold_text(text).replace("-", ""))
    # The two forms differ in the prefix 978 and in the check digit.
    return [f"isbn:{'978' if len(isbn) == 10 else ''}{isbn[:-1]}" for isbn in isbns]


def build_format_term(item_format: str) -> str:
    return f"format:{item_format}"


def list_query_terms(query: str) -> list[str]:
    """Return the search terms that a record must have: those of an ISBN, else of every token."""
    isbn_terms = extract_isbn_terms(query) or extract_isbn_terms(query.replace(" ", ""))
    return isbn_terms or sorted({token[:MAX_PREFIX_LENGTH] for token in tokenize_text(query)})
