"""Sends events to rooms. An event carries ids only; clients fetch the content over HTTP."""

import asyncio
import logging
from collections.abc import Sequence
from uuid import UUID

import socketio

logger = logging.getLogger(__name__)

NAMESPACE = "/"
BULK_EMIT_TIMEOUT_SECONDS = 3


def format_box_room(box_id: UUID) -> str:
    return f"box:{box_id}"


def format_thread_room(suggestion_id: UUID) -> str:
    return f"thread:{suggestion_id}"


def format_submitters_room(box_id: UUID) -> str:
    return f"submitters:{box_id}"


def format_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


class SocketEventPublisher:
    def __init__(self, server: socketio.AsyncServer) -> None:
        self._server = server

    async def publish_new_suggestion(self, box_id: UUID, suggestion_id: UUID) -> None:
        payload = {"suggestionId": str(suggestion_id)}
        await self._server.emit("suggestion:new", payload, to=format_box_room(box_id))

    async def publish_new_message(
        self, box_id: UUID, suggestion_id: UUID, message_id: UUID
    ) -> None:
        payload = {"suggestionId": str(suggestion_id), "messageId": str(message_id)}
        rooms = [format_box_room(box_id), format_thread_room(suggestion_id)]
        await self._server.emit("message:new", payload, to=rooms)

    async def publish_suggestion_update(
        self, box_id: UUID, suggestion_ids: Sequence[UUID], *, deleted: bool
    ) -> None:
        await self._emit_update(format_box_room(box_id), suggestion_ids, deleted)

    async def publish_thread_update(self, suggestion_ids: Sequence[UUID], *, deleted: bool) -> None:
        # With Redis hung, each emit waits for its own timeout, and a bulk change has hundreds.
        try:
            async with asyncio.timeout(BULK_EMIT_TIMEOUT_SECONDS):
                for suggestion_id in suggestion_ids:
                    room = format_thread_room(suggestion_id)
                    await self._emit_update(room, [suggestion_id], deleted)
        except TimeoutError:
            logger.error("Timed out publishing %d thread updates", len(suggestion_ids))

    async def publish_box_deletion(self, box_ids: Sequence[UUID]) -> None:
        rooms = [*map(format_box_room, box_ids), *map(format_submitters_room, box_ids)]
        # An empty list of rooms would address every socket.
        if rooms:
            await self._emit_update(rooms, [], deleted=True)

    async def disconnect_sessions(self, session_ids: Sequence[UUID]) -> None:
        """Close this worker's sockets. Other workers close theirs at their next session check."""
        for session_id in session_ids:
            room = format_session_room(session_id)
            for socket_id, _ in list(self._server.manager.get_participants(NAMESPACE, room)):
                await self._server.disconnect(socket_id, ignore_queue=True)

    async def _emit_update(
        self, rooms: str | list[str], suggestion_ids: Sequence[UUID], deleted: bool
    ) -> None:
        payload = {"suggestionIds": [*map(str, suggestion_ids)], "deleted": deleted}
        await self._server.emit("suggestion:update", payload, to=rooms)
