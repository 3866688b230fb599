from stackhand.errors import PatronNotFoundError
from stackhand.schemas.patrons import Patron
from stackhand.services.barcodes import call_with_barcode
from stackhand.services.context import StaffContext


def get_patron(context: StaffContext, scanned_text: str) -> Patron:
    return call_with_barcode(context.library_system.get_patron, scanned_text, PatronNotFoundError)
