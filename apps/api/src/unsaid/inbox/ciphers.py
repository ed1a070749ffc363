from uuid import UUID

from sqlalchemy import select

from unsaid.boxes.models import Box
from unsaid.core.context import Context
from unsaid.core.encryption import BoxCipher


async def load_box_ciphers(context: Context, box_ids: set[UUID]) -> dict[UUID, BoxCipher]:
    """Return a cipher for each of `box_ids`. That of a box just deleted decrypts nothing."""
    if not box_ids:
        return {}
    rows = await context.session.execute(select(Box.id, Box.wrapped_key).where(Box.id.in_(box_ids)))
    ciphers = dict.fromkeys(box_ids, BoxCipher(None))
    for box_id, wrapped_key in rows:
        ciphers[box_id] = context.keyring.get_box_cipher(box_id, wrapped_key)
    return ciphers
