"""Runs the `unsaid` command as a real process."""

import os
import re
import subprocess
import sys
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx2

from tests.support.factories import build_bearer_headers
from tests.support.servers import find_free_port, wait_until

UNSAID_COMMAND = (sys.executable, "-m", "unsaid")
PROCESS_TIMEOUT_SECONDS = 60


def run_unsaid(environment, *arguments, command=UNSAID_COMMAND):
    subprocess.run(
        [*command, *arguments],
        env=_add_libpq_variables(environment),
        check=True,
        timeout=PROCESS_TIMEOUT_SECONDS,
    )


@dataclass(frozen=True)
class ServerProcess:
    process: subprocess.Popen
    url: str
    client: httpx2.Client
    log_path: Path

    def read_log(self):
        return self.log_path.read_text()

    def stop(self):
        """Shut down gracefully, so that the log is complete."""
        self.process.terminate()
        self.process.wait(PROCESS_TIMEOUT_SECONDS)

    def is_ready(self):
        assert self.process.poll() is None, self.read_log()
        try:
            return self.client.get("/health").is_success
        except httpx2.ConnectError:
            return False


@contextmanager
def run_server_process(environment, log_path, *, workers=1, port=None, command=UNSAID_COMMAND):
    """Run `unsaid serve` on loopback, with its stdout and stderr appended to `log_path`."""
    port = port or find_free_port()
    url = f"http://127.0.0.1:{port}"
    with (
        log_path.open("a") as log_file,
        subprocess.Popen(
            [*command, "serve", f"--port={port}", f"--workers={workers}"],
            env=_add_libpq_variables(environment),
            cwd=log_path.parent,
            stdout=log_file,
            stderr=log_file,
        ) as process,
        httpx2.Client(base_url=url, timeout=PROCESS_TIMEOUT_SECONDS, trust_env=False) as client,
    ):
        server = ServerProcess(process, url, client, log_path)
        try:
            wait_until(server.is_ready, PROCESS_TIMEOUT_SECONDS)
            yield server
        finally:
            process.terminate()


def sign_in_by_email(client, smtp_server, email):
    """Follow the emailed link and return the request headers of the new session."""
    client.post("/auth/link", json={"email": email}).raise_for_status()
    token = re.search(r"#token=([\w-]+)", smtp_server.get_latest_text())[1]
    response = client.post("/auth/verify", json={"token": token, "timeZone": "UTC"})
    return build_bearer_headers(response.json()["sessionToken"])


def _add_libpq_variables(environment):
    """Inherit only PGHOST and the like, so that the developer's own settings cannot interfere."""
    return {
        name: value for name, value in os.environ.items() if name.startswith("PG")
    } | environment
