"""Transport limits, and the uvicorn options that every entry point uses."""

from typing import Any

# A route that takes an upload overrides this with its own `max_body_size`.
MAX_BODY_BYTES = 256 * 1024
MAX_SOCKET_FRAME_BYTES = 4 * 1024

UVICORN_OPTIONS: dict[str, Any] = {
    "log_config": None,
    "access_log": False,
    "server_header": False,
    "ws_max_size": MAX_SOCKET_FRAME_BYTES,
    "timeout_graceful_shutdown": 10,
    # On a busy host, a new worker can need more than the default 5 seconds to import the app.
    "timeout_worker_healthcheck": 60,
}
