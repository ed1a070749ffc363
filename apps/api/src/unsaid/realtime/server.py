"""The Socket.IO server."""

from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from uuid import UUID

from starlette.types import ASGIApp

from unsaid.core.config import Settings
from unsaid.core.context import Runtime


class SocketEventPublisher:
    async def publish_new_suggestion(self, box_id: UUID, suggestion_id: UUID) -> None: ...

    async def publish_new_message(
        self, box_id: UUID, suggestion_id: UUID, message_id: UUID
    ) -> None: ...

    async def publish_suggestion_update(
        self, box_id: UUID, suggestion_ids: Sequence[UUID], *, deleted: bool
    ) -> None: ...

    async def publish_thread_update(
        self, suggestion_ids: Sequence[UUID], *, deleted: bool
    ) -> None: ...

    async def disconnect_sessions(self, session_ids: Sequence[UUID]) -> None: ...


class RealtimeServer:
    def __init__(self, settings: Settings) -> None:
        self.events = SocketEventPublisher()

    def wrap_app(self, app: ASGIApp) -> ASGIApp:
        return app

    @asynccontextmanager
    async def run(self, runtime: Runtime) -> AsyncIterator[None]:
        yield
