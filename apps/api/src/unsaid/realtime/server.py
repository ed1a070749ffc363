"""The Socket.IO server."""

import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import socketio
from starlette.types import ASGIApp

from unsaid.core.config import Settings
from unsaid.core.context import Runtime
from unsaid.core.periodic import run_periodically
from unsaid.core.rate_limit_stores import REDIS_TIMEOUT_SECONDS
from unsaid.core.server import MAX_SOCKET_FRAME_BYTES
from unsaid.realtime.handlers import SocketHandlers
from unsaid.realtime.publisher import SocketEventPublisher

SESSION_CHECK_INTERVAL_SECONDS = 60


class RealtimeServer:
    def __init__(self, settings: Settings) -> None:
        self._server = socketio.AsyncServer(
            async_mode="asgi",
            client_manager=_create_client_manager(settings.redis_url),
            # Long polling would need sticky sessions across workers.
            transports=["websocket"],
            # One event at a time per socket, so that a client cannot queue unbounded work.
            async_handlers=False,
            max_http_buffer_size=MAX_SOCKET_FRAME_BYTES,
            # No cookie authenticates a socket, so a page on another origin gains nothing.
            cors_allowed_origins="*",
            cors_credentials=False,
            # The default loggers add handlers of their own, which skip the redacting formatter.
            logger=logging.getLogger("socketio.server"),
            engineio_logger=logging.getLogger("engineio.server"),
        )
        self.events = SocketEventPublisher(self._server)

    def wrap_app(self, app: ASGIApp) -> ASGIApp:
        wrapped_app: ASGIApp = socketio.ASGIApp(self._server, other_asgi_app=app)
        return wrapped_app

    @asynccontextmanager
    async def run(self, runtime: Runtime) -> AsyncIterator[None]:
        handlers = SocketHandlers(self._server, runtime)
        self._server.on("connect", handlers.handle_connect)
        self._server.on("disconnect", handlers.handle_disconnect)
        self._server.on("box:join", handlers.join_box)
        self._server.on("thread:join", handlers.join_thread)
        async with run_periodically(
            handlers.disconnect_revoked_sessions, SESSION_CHECK_INTERVAL_SECONDS
        ):
            yield
        await self._server.shutdown()


def _create_client_manager(redis_url: str | None) -> socketio.AsyncManager:
    if redis_url is None:
        return socketio.AsyncManager()
    return socketio.AsyncRedisManager(
        redis_url,
        redis_options={
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
    )
