"""Moves stored secrets to a new master key. Suggestions keep their box key and are not touched."""

from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from unsaid.accounts.models import Owner
from unsaid.boxes.models import Box
from unsaid.core.encryption import DecryptionError, Keyring

KEY_CHECK_SAMPLE_SIZE = 10


@dataclass
class RotationResult:
    rewrapped_count: int = 0
    unreadable_row_ids: list[UUID] = field(default_factory=list)


async def rewrap_secrets(session: AsyncSession, keyring: Keyring) -> RotationResult:
    """Wrap every secret with the current master key. Safe to repeat, and to run while serving."""
    result = RotationResult()
    for column in (Box.wrapped_key, Owner.wrapped_apple_refresh_token):
        model = column.class_
        rows = await session.execute(select(model.id, column).where(column.is_not(None)))
        for row_id, wrapped_secret in rows:
            try:
                secret = keyring.unwrap_secret(wrapped_secret, row_id)
            except DecryptionError:
                result.unreadable_row_ids.append(row_id)
                continue
            # Comparing the old value keeps a secret that a concurrent sign-in has replaced.
            await session.execute(
                update(model)
                .where(model.id == row_id, column == wrapped_secret)
                .values({column: keyring.wrap_secret(secret, row_id)})
            )
            await session.commit()
            result.rewrapped_count += 1
    return result


async def is_keyring_usable(session: AsyncSession, keyring: Keyring) -> bool:
    """Return False if `keyring` unwraps no sampled box key. One corrupt row is tolerated."""
    boxes = (
        await session.scalars(select(Box).order_by(Box.created_at).limit(KEY_CHECK_SAMPLE_SIZE))
    ).all()
    return not boxes or any(_can_unwrap_key(keyring, box) for box in boxes)


def _can_unwrap_key(keyring: Keyring, box: Box) -> bool:
    try:
        keyring.unwrap_secret(box.wrapped_key, box.id)
    except DecryptionError:
        return False
    return True
