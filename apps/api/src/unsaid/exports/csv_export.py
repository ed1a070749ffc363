"""Streams suggestions as CSV, oldest first, holding one batch in memory at a time."""

from collections.abc import AsyncIterator
from datetime import datetime
from uuid import UUID

from sqlalchemy import Row, select, tuple_

from unsaid.accounts.models import Owner
from unsaid.core.clock import to_local_time
from unsaid.core.context import Context
from unsaid.core.encryption import BoxCipher, EncryptedField
from unsaid.exports.csv_format import BYTE_ORDER_MARK, format_rows
from unsaid.inbox.ciphers import load_box_ciphers
from unsaid.inbox.filters import authorize_scope, build_scope_condition
from unsaid.inbox.schemas import SuggestionScope
from unsaid.plans.limits import require_feature
from unsaid.plans.schemas import PlanFeature
from unsaid.submissions.models import Suggestion

BATCH_SIZE = 500
HEADER = ("date", "category", "text", "starred", "replied")
UNREADABLE_BODY = "[This suggestion could not be read]"

# A follow-up changes activity_sequence, so paging on that could repeat or skip a row.
_SORT_KEY = (Suggestion.created_at, Suggestion.id)
_SELECT_ROWS = select(
    Suggestion.id,
    Suggestion.box_id,
    Suggestion.created_at,
    Suggestion.category,
    Suggestion.body_cipher,
    Suggestion.starred,
    Suggestion.replied,
).order_by(*_SORT_KEY)
_ExportRow = Row[UUID, UUID, datetime, str | None, bytes, bool, bool]


async def export_csv(context: Context, owner: Owner, scope: SuggestionScope) -> AsyncIterator[str]:
    """Return the file's chunks. A refusal is raised here, before the response has started."""
    require_feature(owner.plan, PlanFeature.EXPORT)
    await authorize_scope(context, owner, scope)
    return _generate_chunks(context, owner, scope)


async def _generate_chunks(
    context: Context, owner: Owner, scope: SuggestionScope
) -> AsyncIterator[str]:
    yield BYTE_ORDER_MARK + format_rows([HEADER])
    query = _SELECT_ROWS.where(build_scope_condition(owner, scope)).limit(BATCH_SIZE)
    batch_query = query
    while rows := (await context.session.execute(batch_query)).all():
        ciphers = await load_box_ciphers(context, {row.box_id for row in rows})
        # Returns the connection to the pool, so that a slow download does not hold it.
        await context.session.commit()
        yield format_rows(_build_cells(row, ciphers, owner.time_zone) for row in rows)
        batch_query = query.where(tuple_(*_SORT_KEY) > (rows[-1].created_at, rows[-1].id))


def _build_cells(row: _ExportRow, ciphers: dict[UUID, BoxCipher], time_zone: str) -> list[str]:
    suggestion_id, box_id, created_at, category, ciphertext, starred, replied = row
    body = ciphers[box_id].decrypt(ciphertext, suggestion_id, EncryptedField.SUGGESTION_BODY)
    return [
        to_local_time(created_at, time_zone).date().isoformat(),
        category or "",
        body or UNREADABLE_BODY,
        str(starred).lower(),
        str(replied).lower(),
    ]
