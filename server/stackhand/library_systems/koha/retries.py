"""Comparing Koha's state with an earlier time on this server's clock."""

from datetime import timedelta

from stackhand.library_systems.base import InterruptedWrite
from stackhand.library_systems.koha.resources import KohaCheckout
from stackhand.schemas.items import ItemStatus

MAX_CLOCK_SKEW = timedelta(minutes=5)

_STATUSES_WITH_POSSIBLE_LOAN = {ItemStatus.CHECKED_OUT, ItemStatus.LOST, ItemStatus.MISSING}


def is_new_checkout(checkout: KohaCheckout, interrupted_write: InterruptedWrite) -> bool:
    """Return whether `checkout` was created after `interrupted_write` started.

    In doubt it is new, which changes nothing in Koha: a retried check-in leaves that loan open,
    and a retried check-out reports it.
    """
    return (
        interrupted_write.prior_item_status not in _STATUSES_WITH_POSSIBLE_LOAN
        or checkout.checkout_date >= interrupted_write.started_at - MAX_CLOCK_SKEW
    )
