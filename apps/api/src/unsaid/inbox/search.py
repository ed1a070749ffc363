"""Searches encrypted bodies by decrypting them in batches. No plaintext index exists."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select

from unsaid.core.context import Context
from unsaid.core.encryption import BoxCipher, EncryptedField
from unsaid.inbox.ciphers import load_box_ciphers
from unsaid.inbox.filters import Condition
from unsaid.inbox.matching import contains_terms
from unsaid.submissions.models import Suggestion

# A batch bounds memory and the time between two turns of the event loop.
BATCH_SIZE = 2000
MAX_BATCHES_PER_REQUEST = 5


@dataclass(frozen=True)
class SearchResult:
    suggestion_ids: list[UUID]
    # The activity sequence of the last row scanned, or None if no row remains.
    last_sequence: int | None


async def search_bodies(
    context: Context, condition: Condition, terms: list[str], limit: int
) -> SearchResult:
    """Scan newest first, until `limit` bodies match or `MAX_BATCHES_PER_REQUEST` is reached."""
    query = (
        select(
            # The ids stay bytes, because creating and hashing a UUID costs as much as decrypting.
            func.uuid_send(Suggestion.id),
            func.uuid_send(Suggestion.box_id),
            Suggestion.body_cipher,
            Suggestion.activity_sequence,
        )
        .where(condition)
        .order_by(Suggestion.activity_sequence.desc())
        .limit(BATCH_SIZE)
    )
    batch_query = query
    ciphers: dict[bytes, BoxCipher] = {}
    matching_ids: list[UUID] = []
    for _ in range(MAX_BATCHES_PER_REQUEST):
        # The connection returns plain rows, without the ORM's processing of each.
        connection = await context.session.connection()
        rows = (await connection.execute(batch_query)).all()
        ciphers |= await _load_ciphers(
            context, {box_id for _, box_id, _, _ in rows} - ciphers.keys()
        )
        # Returns the connection to the pool, so that waiting requests run between batches.
        await context.session.commit()

        for suggestion_id, box_id, ciphertext, sequence in rows:
            body = ciphers[box_id].decrypt_with_id_bytes(
                ciphertext, suggestion_id, EncryptedField.SUGGESTION_BODY
            )
            if body and contains_terms(body, terms):
                matching_ids.append(UUID(bytes=suggestion_id))
                if len(matching_ids) == limit:
                    return SearchResult(matching_ids, sequence)
        if len(rows) < BATCH_SIZE:
            return SearchResult(matching_ids, None)
        batch_query = query.where(Suggestion.activity_sequence < rows[-1].activity_sequence)
    return SearchResult(matching_ids, rows[-1].activity_sequence)


async def _load_ciphers(context: Context, box_ids: set[bytes]) -> dict[bytes, BoxCipher]:
    ciphers = await load_box_ciphers(context, {UUID(bytes=box_id) for box_id in box_ids})
    return {box_id.bytes: cipher for box_id, cipher in ciphers.items()}
