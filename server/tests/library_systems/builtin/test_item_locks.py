from collections import Counter

import pytest
from sqlalchemy.exc import OperationalError

from stackhand.database import open_session
from stackhand.errors import ConflictError
from stackhand.library_systems.builtin.system import BuiltinLibrarySystem
from tests.factories import create_hold, create_item
from tests.support.concurrency import map_concurrently


@pytest.fixture
def run_concurrently(institution):
    """Run each (method name, *arguments) in its own transaction; return results or error codes."""

    def run_call(call):
        method_name, *arguments = call
        try:
            with open_session() as session:
                return getattr(BuiltinLibrarySystem(session, institution), method_name)(*arguments)
        except ConflictError as error:
            return error.code

    return lambda calls: map_concurrently(run_call, calls)


def test_wait_for_a_locked_item_times_out(system, institution, branch, item):
    system.check_in_item(item.barcode, str(branch.id))

    with pytest.raises(OperationalError, match="LockNotAvailable"), open_session() as session:
        BuiltinLibrarySystem(session, institution).check_in_item(item.barcode, str(branch.id))


def test_waiting_check_out_sees_the_new_borrower(branch, item, patron, run_concurrently):
    outcomes = run_concurrently(
        [("create_loan", patron.barcode, item.barcode, str(branch.id))] * 10
    )

    assert outcomes.count("item_on_loan_to_patron") == 9


def test_concurrent_check_ins_clear_status_once(session, branch, run_concurrently):
    item = create_item(session, branch, status="lost")

    results = run_concurrently([("check_in_item", item.barcode, str(branch.id))] * 10)

    assert Counter(result.cleared_status for result in results) == {"lost": 1, None: 9}


def test_hold_is_either_filled_or_cancelled(session, branch, item, patron, run_concurrently):
    hold = create_hold(session, item, patron)

    cancellation, _ = run_concurrently(
        [
            ("cancel_hold", str(hold.id)),
            ("create_loan", patron.barcode, item.barcode, str(branch.id)),
        ]
    )

    session.refresh(hold)
    assert hold.state == ("filled" if cancellation == "hold_closed" else "cancelled")
