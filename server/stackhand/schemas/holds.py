from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import StringConstraints

from stackhand.schemas.base import Barcode, Identifier, Schema, StorableText
from stackhand.schemas.check_ins import Routing
from stackhand.schemas.items import Item

StaffNote = Annotated[StorableText, StringConstraints(max_length=1000)]


class HoldType(StrEnum):
    STANDARD = "standard"
    SPECIAL_REQUEST = "specialRequest"
    SCHEDULE = "schedule"
    OTHER = "other"


class HoldPlacement(Schema):
    item_barcode: Barcode
    patron_barcode: Barcode
    pickup_branch_id: Identifier
    hold_type: HoldType = HoldType.STANDARD
    external: bool = False
    staff_note: StaffNote | None = None


class Hold(Schema):
    """A hold as the library system knows it. It never identifies the patron."""

    id: str
    item_barcode: str
    pickup_branch_id: str
    destination: str
    """Name of the pickup branch."""
    hold_type: HoldType
    external: bool
    staff_note: str | None
    cancelled: bool
    item: Item


class HoldRequest(Hold):
    """A pull list row: a hold with the marks that the Stackhand server stores."""

    routing: Routing
    """`holdShelf` if the pickup branch is the item's branch, else `transit`."""
    pulled: bool
    pulled_at: datetime | None
    pulled_by_user_id: str | None
    pulled_by_name: str | None
    circulation_group_id: str | None
    circulation_group_name: str | None


class PullList(Schema):
    holds: list[HoldRequest]
    """Sorted by effective location, then call number."""


class PullListEvent(Schema):
    branch_id: str


class HoldForwarding(Schema):
    circulation_group_id: Identifier


class CirculationGroup(Schema):
    id: str
    name: str
