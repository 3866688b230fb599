import socket
import subprocess
import sys
from dataclasses import dataclass
from pathlib import Path

import httpx

from tests.support.concurrency import TIMEOUT_SECONDS, wait_until

STACKHAND_COMMAND = Path(sys.executable).with_name("stackhand")


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        return server_socket.getsockname()[1]


@dataclass
class Process:
    popen: subprocess.Popen
    log_path: Path
    url: str | None = None

    def create_client(self, headers=None):
        return httpx.Client(
            base_url=self.url, headers=headers, timeout=TIMEOUT_SECONDS, trust_env=False
        )

    def read_log(self):
        return self.log_path.read_text()

    def kill(self):
        self.popen.kill()
        self.popen.wait()


class ProcessGroup:
    def __init__(self, log_directory):
        self._log_directory = log_directory
        self._processes = []

    def start_server(self):
        port = find_free_port()
        server = self._start_command(["run-server", f"--port={port}"], "Uvicorn running")
        server.url = f"http://127.0.0.1:{port}"
        return server

    def start_worker(self):
        return self._start_command(["run-worker"], "worker is ready")

    def kill_all(self):
        for process in self._processes:
            process.kill()

    def _start_command(self, arguments, ready_message):
        log_path = self._log_directory / f"process-{len(self._processes)}.log"
        with log_path.open("w") as log:
            popen = subprocess.Popen([STACKHAND_COMMAND, *arguments], stdout=log, stderr=log)
        process = Process(popen, log_path)
        self._processes.append(process)
        wait_until(lambda: ready_message in process.read_log() or popen.poll() is not None)
        assert popen.poll() is None, process.read_log()
        return process
