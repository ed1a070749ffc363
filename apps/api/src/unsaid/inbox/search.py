"""Searches encrypted bodies by decrypting them in batches. No plaintext index exists."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from unsaid.core.context import Context
from unsaid.core.encryption import BoxCipher, EncryptedField
from unsaid.inbox.ciphers import load_box_ciphers
from unsaid.inbox.filters import Condition
from unsaid.inbox.matching import contains_terms
from unsaid.submissions.models import Suggestion

# A batch bounds memory and the time between two turns of the event loop.
BATCH_SIZE = 1000
MAX_BATCHES_PER_REQUEST = 10


@dataclass(frozen=True)
class SearchResult:
    suggestion_ids: list[UUID]
    # The activity sequence of the last row scanned, or None if no row remains.
    last_sequence: int | None


async def search_bodies(
    context: Context, condition: Condition, terms: list[str], limit: int
) -> SearchResult:
    """Scan newest first, until `limit` bodies match or the request's batches are used up."""
    query = (
        select(
            Suggestion.id, Suggestion.box_id, Suggestion.body_cipher, Suggestion.activity_sequence
        )
        .where(condition)
        .order_by(Suggestion.activity_sequence.desc())
        .limit(BATCH_SIZE)
    )
    batch_query = query
    ciphers: dict[UUID, BoxCipher] = {}
    matching_ids: list[UUID] = []
    for _ in range(MAX_BATCHES_PER_REQUEST):
        rows = (await context.session.execute(batch_query)).all()
        box_ids = {box_id for _, box_id, _, _ in rows}
        ciphers |= await load_box_ciphers(context, box_ids - ciphers.keys())
        # Returns the connection to the pool, so that waiting requests run between batches.
        await context.session.commit()

        for suggestion_id, box_id, ciphertext, sequence in rows:
            body = ciphers[box_id].decrypt(
                ciphertext, suggestion_id, EncryptedField.SUGGESTION_BODY
            )
            if body and contains_terms(body, terms):
                matching_ids.append(suggestion_id)
                if len(matching_ids) == limit:
                    return SearchResult(matching_ids, sequence)
        if len(rows) < BATCH_SIZE:
            return SearchResult(matching_ids, None)
        batch_query = query.where(Suggestion.activity_sequence < rows[-1].activity_sequence)
    return SearchResult(matching_ids, rows[-1].activity_sequence)
