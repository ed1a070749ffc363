"""Loading a box on behalf of an owner. Another owner's box is always not_found."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from unsaid.accounts.models import Owner
from unsaid.boxes.models import Box
from unsaid.core.errors import ApiError, ErrorCode
from unsaid.plans.service import lock_owner


class BoxNotFoundError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.NOT_FOUND, "The box does not exist.")


async def find_owned_box(session: AsyncSession, owner: Owner, box_id: UUID) -> Box | None:
    """Return None only if no box has `box_id`."""
    box = await session.get(Box, box_id)
    if box is not None and box.owner_id != owner.id:
        raise BoxNotFoundError
    return box


async def get_owned_box(session: AsyncSession, owner: Owner, box_id: UUID) -> Box:
    box = await find_owned_box(session, owner, box_id)
    if box is None:
        raise BoxNotFoundError
    return box


async def get_box_for_update(session: AsyncSession, owner: Owner, box_id: UUID) -> Box:
    """Serialize an owner's writes on the owner's row, which submissions do not wait for."""
    await lock_owner(session, owner.id)
    return await get_owned_box(session, owner, box_id)
