"""Slugs. Each is reserved permanently, because printed links remain after a box is deleted."""

import secrets
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from unsaid.boxes.models import Box, SlugReservation
from unsaid.core.encryption import hash_token
from unsaid.core.errors import ApiError, ErrorCode

# People type a slug from a poster, so 0, 1, i, l and o are left out.
_RANDOM_SLUG_ALPHABET = "23456789abcdefghjkmnpqrstuvwxyz"
RANDOM_SLUG_LENGTH = 8


def normalize_slug(text: str) -> str:
    return text.strip().lower()


async def generate_slug(session: AsyncSession) -> str:
    """Return a random slug that was never used."""
    while True:
        slug = "".join(secrets.choice(_RANDOM_SLUG_ALPHABET) for _ in range(RANDOM_SLUG_LENGTH))
        if await session.get(SlugReservation, hash_token(slug)) is None:
            return slug


async def is_slug_available(
    session: AsyncSession, slug: str, owner_id: UUID, box_id: UUID | None
) -> bool:
    """An owner can reuse the earlier slugs of box `box_id` and those of their deleted boxes."""
    reservation = await session.get(SlugReservation, hash_token(slug))
    return reservation is None or (
        reservation.owner_id == owner_id and reservation.box_id in (None, box_id)
    )


async def reserve_slug(session: AsyncSession, box: Box) -> None:
    """Point `box.slug` at `box`, or raise slug_taken. The caller holds the owner's lock."""
    slug_hash = hash_token(box.slug)
    # Inserting before the check lets the primary key decide between two concurrent owners.
    await session.execute(
        insert(SlugReservation)
        .values(slug_hash=slug_hash, owner_id=box.owner_id)
        .on_conflict_do_nothing()
    )
    if not await is_slug_available(session, box.slug, box.owner_id, box.id):
        raise ApiError(ErrorCode.SLUG_TAKEN, "slug is reserved for another box.")
    reservation = await session.get_one(SlugReservation, slug_hash)
    reservation.box_id = box.id
