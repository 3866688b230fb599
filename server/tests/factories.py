"""Rows of the built-in library system. Each factory commits, and returns the row."""

import secrets
from datetime import UTC, datetime, timedelta
from itertools import count

from stackhand.library_systems.builtin.accounts import Role, create_account
from stackhand.library_systems.builtin.derived_columns import (
    RecordDescription,
    build_call_number_columns,
    build_search_columns,
    compute_record_id,
)
from stackhand.library_systems.builtin.tables import (
    BranchRow,
    CatalogRecordRow,
    HoldRow,
    HoldState,
    ItemRow,
    LoanRow,
    PatronRow,
    ShelvingLocationRow,
)
from stackhand.schemas.items import ItemStatus

STAFF_PASSWORD = secrets.token_urlsafe()

_sequence = count(1)


def insert_row(session, row):
    session.add(row)
    session.commit()
    return row


def create_branch(session, institution, name=None, locations=("Stacks",)):
    name = name or f"Branch {next(_sequence)}"
    branch = insert_row(session, BranchRow(institution_id=institution.id, name=name))
    for location in locations:
        insert_row(session, ShelvingLocationRow(branch_id=branch.id, name=location))
    return branch


def create_item(
    session,
    branch,
    *,
    barcode=None,
    title=None,
    call_number="QA76 .A1",
    call_number_scheme=None,
    volume=None,
    copy_number=None,
    permanent_location="Stacks",
    temporary_location=None,
    status=ItemStatus.AVAILABLE,
    **description_fields,
):
    """Also create the item's locations and catalog record, unless they exist.

    `description_fields` are those of `RecordDescription`.
    """
    number = next(_sequence)
    description = RecordDescription(title=title or f"Title {number}", **description_fields)
    record = CatalogRecordRow(
        id=compute_record_id(branch.institution_id, description),
        institution_id=branch.institution_id,
        **description._asdict(),
        **build_search_columns(description)._asdict(),
    )
    session.merge(record)
    for location in {permanent_location, temporary_location} - {None}:
        session.merge(ShelvingLocationRow(branch_id=branch.id, name=location))
    session.flush()
    item = ItemRow(
        institution_id=branch.institution_id,
        barcode=barcode or f"3{number:013}",
        catalog_record_id=record.id,
        title=record.title,
        author=record.author,
        format=record.format,
        branch_id=branch.id,
        permanent_location=permanent_location,
        temporary_location=temporary_location,
        status=status,
        **build_call_number_columns(call_number, call_number_scheme, volume, copy_number)._asdict(),
    )
    return insert_row(session, item)


def create_patron(session, institution, **fields):
    defaults = {"barcode": f"2{next(_sequence):013}", "name": "Ada Okafor"}
    return insert_row(session, PatronRow(institution_id=institution.id, **defaults | fields))


def create_hold(session, item, patron, pickup_branch=None, **fields):
    """`pickup_branch` defaults to the item's branch. The item's status does not change."""
    hold = HoldRow(
        institution_id=item.institution_id,
        item_id=item.id,
        patron_id=patron.id,
        pickup_branch_id=pickup_branch.id if pickup_branch else item.branch_id,
        **fields,
    )
    session.refresh(item)
    item.has_open_hold |= hold.state == HoldState.OPEN
    return insert_row(session, hold)


def create_loan(session, item, patron, due_at=None):
    """Also set the item's status to checked out."""
    created_at = datetime.now(UTC)
    session.refresh(item)
    item.status = ItemStatus.CHECKED_OUT
    loan = LoanRow(
        item_id=item.id,
        patron_id=patron.id,
        branch_id=item.branch_id,
        created_at=created_at,
        due_at=due_at or created_at + timedelta(days=14),
    )
    return insert_row(session, loan)


def create_staff_account(
    session,
    institution,
    *,
    username=None,
    password=STAFF_PASSWORD,
    roles=(Role.ADMINISTRATOR,),
    display_name=None,
    branch=None,
):
    username = username or f"staff{next(_sequence)}"
    branch_id = branch.id if branch else None
    account = create_account(
        session, institution.id, username, password, roles, display_name, branch_id
    )
    session.commit()
    return account
