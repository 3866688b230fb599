"""Koha 26.11 response bodies, reduced to the fields that Stackhand reads."""

BARCODE = "30000001"
CARD_NUMBER = "20000001"
PATRON_ID = 201
CHECKOUT_DATE = "2027-01-09T15:07:05-05:00"

LIBRARIES = [{"library_id": "MPL", "name": "Midway"}, {"library_id": "CPL", "name": "Centerville"}]
LOCATIONS = {"GEN": "General stacks", "FIC": "Fiction", "DISPLAY": "On display"}
LOST, MISSING = 1, 4
LOST_VALUES = {str(LOST): "Lost", str(MISSING): "Missing"}


def build_category(name, descriptions):
    values = [{"value": code, "description": text} for code, text in descriptions.items()]
    return {"category_name": name, "authorised_values": values}


def build_item_type(item_type_id, description, sip_media_type=None):
    return {
        "item_type_id": item_type_id,
        "description": description,
        "sip_media_type": sip_media_type,
    }


def build_biblio(biblio_id=7, **fields):
    return {
        "biblio_id": biblio_id,
        "title": "Tide pools /",
        "subtitle": None,
        "author": "Okafor, Ada,",
        "serial": False,
        "item_type": "BK",
        "isbn": None,
        "publisher": None,
        "copyright_date": 2019,
        "publication_year": None,
    } | fields


def build_item(item_id=1, **fields):
    return {
        "item_id": item_id,
        "biblio": build_biblio(),
        "external_id": str(30000000 + item_id),
        "callnumber": "QH541.5 .O33 2019",
        "call_number_sort": "QH05415 O33  02019",
        "serial_issue_number": None,
        "copy_number": None,
        "effective_item_type_id": "BK",
        "holding_library_id": "CPL",
        "location": "GEN",
        "permanent_location": "GEN",
        "checked_out_date": None,
        "lost_status": 0,
        "not_for_loan_status": 0,
        "withdrawn": 0,
    } | fields


def build_items(item_count):
    return [build_item(item_id) for item_id in range(1, item_count + 1)]


def build_hold(pickup_library_id="CPL", status=None):
    return {"pickup_library_id": pickup_library_id, "status": status}


def build_transfer(to_library_id="MPL", is_sent=True):
    sent_date = CHECKOUT_DATE if is_sent else None
    return {"from_library_id": "CPL", "to_library_id": to_library_id, "sent_date": sent_date}


def build_checkout(**fields):
    return {
        "item_id": 1,
        "patron_id": PATRON_ID,
        "checkout_date": CHECKOUT_DATE,
        "due_date": "2027-01-30T23:59:00-05:00",
    } | fields


def build_checkin(**fields):
    actions = [
        "hold_confirmation",
        "recall_confirmation",
        "transfer_cancellation",
        "transfer_confirmation",
    ]
    action_tokens = {action: f"{action}-token" for action in actions}
    return {"checkin_id": 5, "item": build_item(), "action_tokens": action_tokens} | fields


def build_patron(**fields):
    return {
        "patron_id": PATRON_ID,
        "cardnumber": CARD_NUMBER,
        "preferred_name": None,
        "firstname": "Inés",
        "surname": "Varga",
        "email": "ines@example.org",
        "restricted": False,
        "expired": False,
        "patron_card_lost": False,
        "incorrect_address": False,
        "checkouts_count": 2,
    } | fields


def build_queue_entry(**fields):
    return {
        "item_id": 1,
        "biblio_id": 7,
        "patron_id": PATRON_ID,
        "hold_date": "2027-01-08",
        "holding_library_id": "CPL",
        "pickup_library_id": "MPL",
        "item_level": False,
        "notes": None,
    } | fields


def build_patron_hold(**fields):
    return {"biblionumber": 7, "found": None, "suspend": 0} | fields


def build_form_page(*input_names):
    inputs = "".join(f'<input name="{name}" />' for name in input_names)
    return f'<meta name="csrf-token" content="anonymous-csrf-token" />{inputs}'


LOGIN_PAGE = build_form_page("login_op", "koha_login_context", "login_userid", "login_password")


def build_staff_page(username="desk", version="26.11.00"):
    return f"""
        <meta name="csrf-token" content="csrf-token-of-{username}" />
        <meta name="generator" content="Koha {version}" />
        <span class="loggedinusername" data-loggedinusername="{username}"></span>
        <span class="logged-in-branch-code" data-logged-in-branch-code="CPL"></span>
    """
