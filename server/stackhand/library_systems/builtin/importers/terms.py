"""The words that library systems use for statuses, formats and call number schemes."""

from stackhand.call_numbers import CallNumberScheme
from stackhand.library_systems.builtin.importers.labels import index_labels, normalize_label
from stackhand.schemas.items import ItemFormat, ItemStatus

_STATUSES = index_labels(
    {
        ItemStatus.AVAILABLE: ("on shelf", "checked in", "reshelving", "recently returned"),
        ItemStatus.CHECKED_OUT: ("on loan", "overdue"),
        ItemStatus.MISSING: ("claimed returned", "claimed never had"),
        # A withdrawn item is lost, because a shelf scan would make a missing item available.
        ItemStatus.LOST: (
            "long overdue",
            "lost and paid",
            "withdrawn",
            "discard",
            "discarded",
            "discard/weed",
        ),
        ItemStatus.IN_TRANSIT: ("transit",),
        ItemStatus.ON_HOLD_SHELF: ("on hold", "on holds shelf", "holds"),
        ItemStatus.IN_PROCESS: ("processing", "on order", "cataloging", "bindery"),
    }
)

_FORMATS = index_labels(
    {
        ItemFormat.BOOK: ("books", "monograph"),
        ItemFormat.SERIAL: ("serials", "journal", "jrnl", "periodical", "magazine", "news"),
        ItemFormat.VIDEO: ("dvd", "blu-ray", "vhs"),
        ItemFormat.AUDIO: ("cd", "lp", "audiobook", "music", "snd"),
        ItemFormat.SCORE: ("musical score", "msscr"),
        ItemFormat.MAP: ("atlas",),
    }
)

_SCHEMES = index_labels(
    {
        CallNumberScheme.LC: ("lcc", "lcper", "library of congress"),
        CallNumberScheme.DEWEY: ("ddc",),
        CallNumberScheme.SUDOC: ("sudocs",),
        CallNumberScheme.NLM: (),
        CallNumberScheme.LOCAL: ("alphanum", "other", "z"),
    }
)


def find_status(text: str) -> ItemStatus | None:
    return _STATUSES.get(normalize_label(text))


def find_format(text: str) -> ItemFormat | None:
    # WorldShare appends the carrier to the format: `Video_DVD`.
    return _FORMATS.get(normalize_label(text.partition("_")[0]))


def find_scheme(text: str) -> CallNumberScheme | None:
    return _SCHEMES.get(normalize_label(text))
