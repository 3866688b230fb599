"""Expands the files in data/ and samples.json to library descriptions."""

import json
import re
import tomllib
import zlib
from collections.abc import Iterator
from pathlib import Path
from typing import Any

from dev.seed.descriptions import ItemDescription, LibraryDescription

SEED_DIRECTORY = Path(__file__).parent
DATA_DIRECTORY = SEED_DIRECTORY / "data"
BARCODE_PREFIX = "31924"

# A line of a shelf's `titles`: CALL NUMBER|TITLE|AUTHOR, then optionally |N copies or |N volumes.
TITLE_LINE = re.compile(
    r"(?P<call_number>[^|]+?(?: (?P<year>(?:19|20)\d\d))?)\|(?P<title>[^|]+)\|(?P<author>[^|]*)"
    r"(?:\|(?P<item_count>\d+) (?P<unit>copies|volumes))?"
)

Table = dict[str, Any]


def load_demo_libraries() -> list[LibraryDescription]:
    institutions = _read_toml(DATA_DIRECTORY / "institutions.toml")["institutions"]
    logins = json.loads((SEED_DIRECTORY / "samples.json").read_bytes())["logins"]
    shelf_paths = sorted((DATA_DIRECTORY / "shelves").glob("*.toml"))
    shelves = [shelf for path in shelf_paths for shelf in _read_toml(path)["shelves"]]
    return [_build_library(institution, shelves, logins) for institution in institutions]


def _read_toml(path: Path) -> Table:
    return tomllib.loads(path.read_text(encoding="utf-8"))


def _build_library(table: Table, shelves: list[Table], logins: list[Table]) -> LibraryDescription:
    own_shelves = [shelf for shelf in shelves if shelf["institution_id"] == table["id"]]
    items = [item for shelf in own_shelves for item in _expand_shelf(shelf)]
    patron_barcodes = {patron["name"]: patron["barcode"] for patron in table.get("patrons", [])}

    for reference, overrides in table.pop("item_overrides", {}).items():
        for name, value in overrides.items():
            setattr(_get_item(items, reference), name, value)

    loans = [
        {"item_barcode": _get_item(items, reference).barcode, "patron_barcode": barcode}
        for name, barcode in patron_barcodes.items()
        for reference in table.get("loans", {}).get(name, [])
    ]
    for hold in table.get("holds", []):
        item = _get_item(items, hold.pop("item"))
        hold.update(item_barcode=item.barcode, patron_barcode=patron_barcodes[hold.pop("patron")])
        hold.setdefault("pickup_branch", item.branch)

    # An account without a home branch has the first branch, which is that of the first shelf.
    staff = [
        {name: login[name] for name in ("username", "password", "displayName", "roles")}
        for login in logins
        if login["institutionId"] == table["id"]
    ]
    return LibraryDescription(**table | {"staff": staff, "items": items, "loans": loans})


def _expand_shelf(shelf: Table) -> Iterator[ItemDescription]:
    for line in shelf["titles"].splitlines():
        match = TITLE_LINE.fullmatch(line)
        if match is None:
            raise ValueError(f"line {line!r} is not CALL NUMBER|TITLE|AUTHOR")
        for number in range(1, int(match["item_count"] or 1) + 1):
            # A checksum keeps the barcodes in samples.json valid when other lines change.
            checksum = zlib.crc32(f"{shelf['branch']}|{match['title']}|{number}".encode())
            yield ItemDescription(
                barcode=f"{BARCODE_PREFIX}{checksum % 10**9:09}",
                title=match["title"],
                author=match["author"],
                call_number=match["call_number"],
                call_number_scheme=shelf.get("call_number_scheme"),
                publication_year=match["year"],
                volume=str(number) if match["unit"] == "volumes" else None,
                copy_number=str(number) if match["unit"] == "copies" and number > 1 else None,
                branch=shelf["branch"],
                location=shelf["location"],
                format=shelf.get("format"),
            )


def _get_item(items: list[ItemDescription], reference: str) -> ItemDescription:
    """Return the first item that `reference` names: `Hamlet`, `Hamlet c.2` or `Nature v.7`."""
    for item in items:
        title = item.title
        if reference in (title, f"{title} c.{item.copy_number}", f"{title} v.{item.volume}"):
            return item
    raise ValueError(f"no shelf has the item {reference!r}")
