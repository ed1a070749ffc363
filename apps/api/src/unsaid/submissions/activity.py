"""Activity sequences that a poller can use as a checkpoint.

Transactions can commit out of sequence order. A poller that saw 11 while 10 was uncommitted would
never ask for 10, so writers share a per-owner advisory lock for which the poller waits.
"""

from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, ScalarSelect, func, select

from unsaid.core.context import Context
from unsaid.submissions.models import ACTIVITY_SEQUENCE


def select_next_sequence(owner_id: UUID | BindParameter[UUID]) -> ScalarSelect[int]:
    """Return the SQL value for `Suggestion.activity_sequence`. It holds the lock until commit."""
    lock = func.pg_advisory_xact_lock_shared(_build_lock_key(owner_id))
    return select(ACTIVITY_SEQUENCE.next_value()).select_from(lock).scalar_subquery()


async def wait_for_watermark(context: Context, owner_id: UUID) -> int:
    """Return a sequence below which all of the owner's activity is committed or rolled back."""
    lock = func.pg_advisory_xact_lock(_build_lock_key(owner_id))
    result = await context.session.execute(select(ACTIVITY_SEQUENCE.next_value()).select_from(lock))
    await context.session.commit()
    return result.scalar_one()


def _build_lock_key(owner_id: UUID | BindParameter[UUID]) -> ColumnElement[int]:
    return func.uuid_hash_extended(owner_id, 0)
