"""The meaning of the codes that a library defines in Koha. Each table is read on first use."""

from collections import Counter
from functools import cache

from stackhand.errors import BranchNotFoundError
from stackhand.library_systems.koha.client import KohaClient
from stackhand.library_systems.koha.formats import classify_item_type
from stackhand.library_systems.koha.resources import (
    KohaAuthorisedValueCategory,
    KohaBiblio,
    KohaItemType,
    KohaLibrary,
)
from stackhand.library_systems.rules import UNASSIGNED_LOCATION
from stackhand.schemas.branches import Branch
from stackhand.schemas.items import ItemFormat
from stackhand.text_folding import fold_text

_MISSING_WORDS = ("missing", "manquant", "introuvable", "vermisst", "faltante", "no localizado")


class CodeTables:
    def __init__(self, client: KohaClient) -> None:
        self._client = client
        # Not `cached_property`: in Python 3.11 all instances share its lock, so that one slow Koha
        # would block the requests of every institution.
        self._get_library_names = cache(self._fetch_library_names)
        self._get_formats = cache(self._fetch_formats)
        self._get_location_names = cache(self._fetch_location_names)
        self._get_descriptions = cache(self._fetch_descriptions)

    def list_branches(self) -> list[Branch]:
        locations = sorted(self._get_location_names().values(), key=fold_text)
        branches = [
            Branch(id=library_id, name=name, shelving_locations=locations)
            for library_id, name in self._get_library_names().items()
        ]
        return sorted(branches, key=lambda branch: fold_text(branch.name))

    def validate_branch(self, branch_id: str) -> None:
        if branch_id not in self._get_library_names():
            raise BranchNotFoundError(f"branch {branch_id!r} does not exist")

    def get_branch_name(self, branch_id: str) -> str:
        return self._get_library_names().get(branch_id, branch_id)

    def get_location_name(self, code: str | None) -> str:
        """Koha does not validate an item's `code`; one that is not defined is its own name."""
        code = code or ""
        return self._get_location_names().get(code, code)

    def find_location_code(self, name: str) -> str | None:
        """Return the code of a defined location; it is empty for the unassigned location."""
        return {name: code for code, name in self._get_location_names().items()}.get(name)

    def is_missing_status(self, lost_status: int) -> bool:
        """Koha has no missing status: it is a LOST value that only its description identifies."""
        description = self._get_descriptions().get("LOST", {}).get(str(lost_status), "")
        return fold_text(description).startswith(_MISSING_WORDS)

    def get_format(self, biblio: KohaBiblio, item_type_id: str | None) -> ItemFormat:
        if biblio.serial:
            return ItemFormat.SERIAL
        return self._get_formats().get(item_type_id, ItemFormat.OTHER)

    def list_item_type_ids(self, item_format: ItemFormat) -> list[str | None]:
        formats = self._get_formats()
        return [item_type_id for item_type_id in formats if formats[item_type_id] == item_format]

    def _fetch_library_names(self) -> dict[str, str]:
        libraries = self._client.search_rows("/libraries", KohaLibrary).rows
        return {library.library_id: library.name for library in libraries}

    def _fetch_formats(self) -> dict[str | None, ItemFormat]:
        formats: dict[str | None, ItemFormat] = {None: ItemFormat.OTHER}
        for item_type in self._client.search_rows("/item_types", KohaItemType).rows:
            formats[item_type.item_type_id] = classify_item_type(item_type)
        return formats

    def _fetch_location_names(self) -> dict[str, str]:
        """Stackhand identifies a location by name, so a shared description gets its code."""
        descriptions = {"": UNASSIGNED_LOCATION} | self._get_descriptions().get("LOC", {})
        counts = Counter(descriptions.values())
        return {
            code: f"{description} ({code})" if code and counts[description] > 1 else description
            for code, description in descriptions.items()
        }

    def _fetch_descriptions(self) -> dict[str, dict[str, str]]:
        """Descriptions by category and code.

        A category's own route would omit the values that are limited to other libraries.
        """
        categories = self._client.search_rows(
            "/authorised_value_categories",
            KohaAuthorisedValueCategory,
            {"me.category_name": ["LOC", "LOST"]},
            embed="authorised_values",
        ).rows
        return {
            category.category_name: {
                entry.value: (entry.description or "").strip() or entry.value
                for entry in category.authorised_values
            }
            for category in categories
        }
