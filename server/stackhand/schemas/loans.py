from datetime import datetime

from stackhand.schemas.base import Barcode, Identifier, Schema
from stackhand.schemas.items import Item


class LoanRequest(Schema):
    patron_barcode: Barcode
    item_barcode: Barcode
    branch_id: Identifier


class Loan(Schema):
    item_barcode: str
    patron_barcode: str
    due_at: datetime
    created_at: datetime
    item: Item
