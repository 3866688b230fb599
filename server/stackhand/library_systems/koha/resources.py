"""The fields of Koha's JSON resources that Stackhand reads, under Koha's names."""

from datetime import date
from enum import StrEnum

from pydantic import AwareDatetime, BaseModel, Field, JsonValue


class KohaRefusal(BaseModel):
    error_code: str | None = None
    required_permissions: JsonValue = None
    blockers: dict[str, JsonValue] = {}
    confirms: dict[str, JsonValue] = {}

    @property
    def reasons(self) -> set[str]:
        """Only the keys: the values can name another patron."""
        return self.blockers.keys() | self.confirms.keys()


class KohaLibrary(BaseModel):
    library_id: str
    name: str


class KohaAuthorisedValue(BaseModel):
    value: str
    description: str | None


class KohaAuthorisedValueCategory(BaseModel):
    category_name: str
    authorised_values: list[KohaAuthorisedValue]


class KohaItemType(BaseModel):
    item_type_id: str
    description: str | None
    sip_media_type: str | None


class KohaBiblio(BaseModel):
    biblio_id: int
    title: str | None
    subtitle: str | None
    author: str | None
    serial: bool | None
    item_type: str | None
    isbn: str | None
    publisher: str | None
    copyright_date: int | None
    publication_year: str | None


class KohaItemReference(BaseModel):
    item_id: int


class KohaItem(KohaItemReference):
    biblio: KohaBiblio
    external_id: str
    """The barcode."""
    callnumber: str | None
    call_number_sort: str | None
    serial_issue_number: str | None
    copy_number: str | None
    effective_item_type_id: str | None
    holding_library_id: str | None
    location: str | None
    permanent_location: str | None
    checked_out_date: date | None
    """The due date of the open loan."""
    lost_status: int
    not_for_loan_status: int
    withdrawn: int


class KohaHoldStatus(StrEnum):
    WAITING = "W"
    IN_TRANSIT = "T"
    PROCESSING = "P"


class KohaHold(BaseModel):
    pickup_library_id: str
    status: KohaHoldStatus | None
    """None until a check-in traps the hold."""

    def is_waiting_at(self, library_id: str) -> bool:
        return self.status == KohaHoldStatus.WAITING and self.pickup_library_id == library_id


class KohaRecall(BaseModel):
    pickup_library_id: str


class KohaTransfer(BaseModel):
    from_library_id: str
    to_library_id: str
    sent_date: AwareDatetime | None


class KohaCheckout(BaseModel):
    item_id: int | None
    patron_id: int
    checkout_date: AwareDatetime
    due_date: AwareDatetime


class KohaItemCirculation(BaseModel):
    checkout: KohaCheckout | None
    transfer: KohaTransfer | None
    first_hold: KohaHold | None


class KohaCheckinMessage(BaseModel):
    message: str
    payload: dict[str, JsonValue] = {}


class KohaCheckin(BaseModel):
    checkin_id: int
    item: KohaItem
    hold: KohaHold | None = None
    recall: KohaRecall | None = None
    transfer: KohaTransfer | None = None
    messages: list[KohaCheckinMessage] = []
    action_tokens: dict[str, str]


class KohaPatron(BaseModel):
    patron_id: int
    cardnumber: str | None
    preferred_name: str | None
    firstname: str | None
    surname: str | None
    email: str | None
    restricted: bool | None
    expired: bool | None
    patron_card_lost: bool | None
    incorrect_address: bool | None
    checkouts_count: int = 0

    @property
    def full_name(self) -> str:
        return " ".join(filter(None, [self.preferred_name or self.firstname, self.surname]))


class KohaQueueEntry(KohaItemReference):
    """A row of the holds queue: the item that Koha proposes for a pending hold."""

    biblio_id: int
    patron_id: int
    hold_date: date
    holding_library_id: str
    pickup_library_id: str
    item_level: bool
    notes: str | None


class KohaPatronHold(BaseModel):
    """A hold as `svc/holds` reports it."""

    biblionumber: int
    itemnumber: int | None = None
    found: KohaHoldStatus | None
    suspend: bool


class KohaPatronHolds(BaseModel):
    holds: list[KohaPatronHold] = Field(alias="aaData")
