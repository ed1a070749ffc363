"""The interface through which services notify connected clients."""

from collections.abc import Sequence
from typing import Protocol
from uuid import UUID


class EventPublisher(Protocol):
    """Services call these after commit. Delivery is best effort, so no method raises."""

    async def publish_new_suggestion(self, box_id: UUID, suggestion_id: UUID) -> None: ...

    async def publish_new_message(
        self, box_id: UUID, suggestion_id: UUID, message_id: UUID
    ) -> None: ...

    async def publish_suggestion_update(
        self, box_id: UUID, suggestion_ids: Sequence[UUID], *, deleted: bool
    ) -> None:
        """Notify the owner of the box."""

    async def publish_thread_update(self, suggestion_ids: Sequence[UUID], *, deleted: bool) -> None:
        """Notify each submitter, which only a status change or a deletion may do."""

    async def publish_box_deletion(self, box_ids: Sequence[UUID]) -> None:
        """Notify the owner and every submitter who has a thread of these boxes open."""

    async def disconnect_sessions(self, session_ids: Sequence[UUID]) -> None:
        """Close the sockets that authenticated with these owner sessions."""
