from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.support.concurrency import TIMEOUT_SECONDS
from tests.support.processes import find_free_port

ACCEPTED = "250 OK"


class SmtpServer:
    """Collects messages. It can restart on the same port."""

    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        self.recipient_reply = ACCEPTED
        self._controller = None

    def start(self):
        self._controller = Controller(self, "127.0.0.1", self.port, ready_timeout=TIMEOUT_SECONDS)
        self._controller.start()

    def stop(self):
        if self._controller:
            self._controller.stop()
            self._controller = None

    # aiosmtpd prescribes the names of these two hooks.
    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return ACCEPTED
