"""A redis-server process that persists nothing and that a test can stop or suspend."""

import signal
import socket
import subprocess
from contextlib import contextmanager

from tests.support.servers import find_free_port, wait_until


class RedisServer:
    def __init__(self, working_directory):
        self._working_directory = working_directory
        self._port = find_free_port()
        self.url = f"redis://127.0.0.1:{self._port}"

    def start(self):
        self._process = subprocess.Popen(
            ["redis-server", "--bind", "127.0.0.1", "--port", str(self._port), "--save", ""],
            cwd=self._working_directory,
            stdout=subprocess.DEVNULL,
        )
        wait_until(self._is_listening)

    def stop(self):
        self._process.kill()
        self._process.wait()

    @contextmanager
    def simulate_crash(self):
        self.stop()
        yield
        self.start()

    @contextmanager
    def simulate_hang(self):
        self._process.send_signal(signal.SIGSTOP)
        yield
        self._process.send_signal(signal.SIGCONT)

    def _is_listening(self):
        with socket.socket() as probe:
            return probe.connect_ex(("127.0.0.1", self._port)) == 0
