"""Patron lookup by card number."""

from stackhand.errors import PatronNotFoundError
from stackhand.library_systems.koha.client import KohaClient
from stackhand.library_systems.koha.resources import KohaPatron
from stackhand.schemas.patrons import BlockCode, Patron

_BLOCK_REASONS = {
    BlockCode.RESTRICTED: "Account is restricted",
    BlockCode.EXPIRED: "Card has expired",
    BlockCode.CARD_LOST: "Card is reported lost",
    BlockCode.ADDRESS_UNCONFIRMED: "Address needs confirming",
}


def get_patron(client: KohaClient, barcode: str) -> Patron:
    koha_patron = fetch_patron(client, barcode)
    block_code = _get_block_code(koha_patron)
    return Patron(
        barcode=barcode,
        name=koha_patron.full_name,
        email=koha_patron.email or None,
        blocked=block_code is not None,
        block_reason=_BLOCK_REASONS[block_code] if block_code else None,
        block_code=block_code,
        loan_count=koha_patron.checkouts_count,
    )


def fetch_patron(client: KohaClient, barcode: str) -> KohaPatron:
    condition = {"me.cardnumber": barcode}
    result = client.search_rows("/patrons", KohaPatron, condition, embed="checkouts+count")
    # Koha's database ignores case, accents and trailing spaces.
    for koha_patron in result.rows:
        if koha_patron.cardnumber == barcode:
            return koha_patron
    raise PatronNotFoundError("Patron barcode not found")


def _get_block_code(koha_patron: KohaPatron) -> BlockCode | None:
    if koha_patron.restricted:
        return BlockCode.RESTRICTED
    if koha_patron.expired:
        return BlockCode.EXPIRED
    if koha_patron.patron_card_lost:
        return BlockCode.CARD_LOST
    if koha_patron.incorrect_address:
        return BlockCode.ADDRESS_UNCONFIRMED
    return None
