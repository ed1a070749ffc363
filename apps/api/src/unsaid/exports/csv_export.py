"""Streams suggestions as CSV, oldest first, holding one batch in memory at a time."""

from collections.abc import AsyncIterator

from sqlalchemy import select, tuple_

from unsaid.accounts.models import Owner
from unsaid.core.clock import to_local_time
from unsaid.core.context import Context
from unsaid.core.encryption import BoxCipher
from unsaid.exports.csv_format import BYTE_ORDER_MARK, format_rows
from unsaid.inbox.ciphers import load_box_ciphers
from unsaid.inbox.filters import authorize_scope, build_scope_condition
from unsaid.inbox.schemas import SuggestionScope
from unsaid.plans.limits import require_feature
from unsaid.plans.schemas import PlanFeature
from unsaid.submissions.content import decrypt_body
from unsaid.submissions.models import Suggestion

BATCH_SIZE = 500
HEADER = ("date", "category", "text", "starred", "replied")
UNREADABLE_BODY = "[This suggestion could not be read]"


async def export_csv(context: Context, owner: Owner, scope: SuggestionScope) -> AsyncIterator[str]:
    """Return the file's chunks. A refusal is raised here, before the response has started."""
    require_feature(owner.plan, PlanFeature.EXPORT)
    await authorize_scope(context, owner, scope)
    return _generate_chunks(context, owner, scope)


async def _generate_chunks(
    context: Context, owner: Owner, scope: SuggestionScope
) -> AsyncIterator[str]:
    yield BYTE_ORDER_MARK + format_rows([HEADER])
    # A follow-up changes activity_sequence, so paging on it could repeat or skip a row.
    sort_key = (Suggestion.created_at, Suggestion.id)
    condition = build_scope_condition(owner, scope)
    query = select(Suggestion).where(condition).order_by(*sort_key).limit(BATCH_SIZE)
    batch_query = query
    while rows := (await context.session.scalars(batch_query)).all():
        ciphers = await load_box_ciphers(context, {row.box_id for row in rows})
        # Returns the connection to the pool, so that a slow download does not hold it.
        await context.session.commit()
        yield format_rows(_build_row(ciphers[row.box_id], row, owner.time_zone) for row in rows)
        batch_query = query.where(tuple_(*sort_key) > (rows[-1].created_at, rows[-1].id))


def _build_row(cipher: BoxCipher, suggestion: Suggestion, time_zone: str) -> list[str]:
    return [
        to_local_time(suggestion.created_at, time_zone).date().isoformat(),
        suggestion.category or "",
        decrypt_body(cipher, suggestion) or UNREADABLE_BODY,
        str(suggestion.starred).lower(),
        str(suggestion.replied).lower(),
    ]
