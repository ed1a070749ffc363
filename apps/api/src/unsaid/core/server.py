"""Transport limits, and the uvicorn options that every entry point uses."""

from typing import Any

from uvicorn.protocols.http.httptools_impl import HttpToolsProtocol

# A route that takes an upload overrides this with its own `max_body_size`.
MAX_BODY_BYTES = 256 * 1024
MAX_REQUEST_HEAD_BYTES = 64 * 1024
MAX_SOCKET_FRAME_BYTES = 4 * 1024


class BoundedHttpProtocol(HttpToolsProtocol):
    """Refuses an endless URL or header, which the httptools parser would buffer without limit."""

    _unparsed_byte_count = 0

    def data_received(self, data: bytes | memoryview) -> None:
        self._unparsed_byte_count += len(data)
        super().data_received(data)
        if self._unparsed_byte_count > MAX_REQUEST_HEAD_BYTES:
            self.transport.close()

    def on_headers_complete(self) -> None:
        self._unparsed_byte_count = 0
        super().on_headers_complete()

    def on_body(self, body: bytes) -> None:
        self._unparsed_byte_count = 0
        super().on_body(body)


UVICORN_OPTIONS: dict[str, Any] = {
    "http": BoundedHttpProtocol,
    "log_config": None,
    "access_log": False,
    "server_header": False,
    "ws_max_size": MAX_SOCKET_FRAME_BYTES,
    "timeout_graceful_shutdown": 10,
    # On a busy host, a new worker can need more than the default 5 seconds to import the app.
    "timeout_worker_healthcheck": 60,
}
