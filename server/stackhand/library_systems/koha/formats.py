"""Stackhand's formats for Koha's item types, which each library defines."""

import re

from stackhand.library_systems.koha.resources import KohaItemType
from stackhand.schemas.items import ItemFormat
from stackhand.text_folding import fold_text

_FORMATS_BY_SIP_MEDIA_TYPE = {
    "000": ItemFormat.OTHER,
    "001": ItemFormat.BOOK,
    "002": ItemFormat.SERIAL,
    "003": ItemFormat.SERIAL,
    "004": ItemFormat.AUDIO,
    "005": ItemFormat.VIDEO,
}
# Starts of words in the app's four languages. The first match applies: "Book on CD" is audio.
_DESCRIPTION_PATTERNS = {
    ItemFormat.SERIAL: r"continuing|serial|periodi|magazin|journal|newspaper|revue|revista|zeit",
    ItemFormat.VIDEO: r"video|visual|audiovisu|dvd|blu-?ray|film|movie|pelicula",
    ItemFormat.SCORE: r"score|sheet music|printed music|partit|noten",
    ItemFormat.AUDIO: r"audio|sound|musi|cds?\b(?!-rom)|vinyl|horbuch",
    ItemFormat.MAP: r"map|carte|karte|landkarte",
    ItemFormat.BOOK: r"book|reference|monogra|fiction|nonfiction|paperback|livre|buch|libro",
}


def classify_item_type(item_type: KohaItemType) -> ItemFormat:
    """Return the format of the SIP media type, or else the format that the description names."""
    if item_type.sip_media_type in _FORMATS_BY_SIP_MEDIA_TYPE:
        return _FORMATS_BY_SIP_MEDIA_TYPE[item_type.sip_media_type]
    description = fold_text(item_type.description or "")
    for item_format, pattern in _DESCRIPTION_PATTERNS.items():
        if re.search(rf"\b(?:{pattern})", description):
            return item_format
    return ItemFormat.OTHER
