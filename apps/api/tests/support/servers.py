"""Helpers for tests that need a real socket."""

import socket
import threading
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import uvicorn

from unsaid.core.server import UVICORN_OPTIONS

POLL_INTERVAL_SECONDS = 0.01


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def wait_until(predicate, timeout_seconds=30):
    """Poll `predicate` and return its first truthy result."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := predicate()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"predicate was still false after {timeout_seconds} seconds")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


def run_concurrently(function, call_count):
    """Call `function(index)` from `call_count` threads at once and return the results."""
    barrier = threading.Barrier(call_count)

    def call_function(index):
        barrier.wait()
        return function(index)

    with ThreadPoolExecutor(call_count) as executor:
        return list(executor.map(call_function, range(call_count)))


@contextmanager
def serve_app(app):
    """Serve `app` from a thread on a free loopback port, and yield its URL."""
    server = uvicorn.Server(uvicorn.Config(app, **UVICORN_OPTIONS))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        thread = threading.Thread(target=server.run, args=([listener],), daemon=True)
        thread.start()
        try:
            wait_until(lambda: server.started)
            yield url
        finally:
            server.should_exit = True
            thread.join()
