"""Phones upload scans to two server processes while faults occur."""

from concurrent.futures import ThreadPoolExecutor
from functools import partial
from itertools import cycle
from threading import Event

import httpx

from tests.factories import create_item
from tests.support.api_requests import build_scan, list_scans, start_work_session, submit_scans
from tests.support.concurrency import wait_until
from tests.support.postgres import drop_database_connections

PHONE_COUNT = 20
MAX_SCANS_PER_PHONE = 1000


class Phone:
    """Uploads one scan after another, and repeats each until a server acknowledges it."""

    def __init__(self, clients, session_path):
        self._clients = cycle(clients)
        self.session_path = session_path
        self.acknowledged_entries = []

    def upload_scans(self, barcode, stop_event):
        while not stop_event.is_set() and len(self.acknowledged_entries) < MAX_SCANS_PER_PHONE:
            wait_until(partial(self._attempt_upload, build_scan(barcode)))

    def _attempt_upload(self, scan):
        try:
            entries = submit_scans(next(self._clients), self.session_path, [scan])
        except httpx.HTTPError:
            return False
        self.acknowledged_entries += entries
        return True


def wait_for_progress(phones):
    counts = {phone: len(phone.acknowledged_entries) for phone in phones}
    wait_until(lambda: all(len(phone.acknowledged_entries) > counts[phone] for phone in phones))


def test_no_scan_is_lost_or_doubled_by_a_killed_process_and_dropped_connections(
    processes, session, staff_client, branch
):
    barcode = create_item(session, branch).barcode
    servers = [processes.start_server() for _ in range(2)]
    clients = [server.create_client(dict(staff_client.headers)) for server in servers]
    phones = [Phone(clients, start_work_session(staff_client, branch)) for _ in range(PHONE_COUNT)]
    stop_event = Event()

    with ThreadPoolExecutor(PHONE_COUNT) as executor:
        uploads = [executor.submit(phone.upload_scans, barcode, stop_event) for phone in phones]
        wait_for_progress(phones)
        servers[0].kill()
        drop_database_connections()
        wait_for_progress(phones)
        stop_event.set()

    assert [upload.exception() for upload in uploads] == [None] * PHONE_COUNT
    for phone in phones:
        assert list_scans(staff_client, phone.session_path) == phone.acknowledged_entries
