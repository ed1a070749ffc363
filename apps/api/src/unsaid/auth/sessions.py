"""Owner sessions. A session expires once it has gone unused for `SESSION_LIFETIME`."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from unsaid.accounts.models import Owner
from unsaid.auth.models import OwnerSession
from unsaid.core.clock import get_current_time
from unsaid.core.context import Context
from unsaid.core.encryption import generate_token, hash_token
from unsaid.core.errors import ApiError, ErrorCode

SESSION_LIFETIME = timedelta(days=90)
RENEWAL_INTERVAL = timedelta(days=1)


def add_session(context: Context, owner: Owner) -> str:
    """Add a session to the current transaction and return its token."""
    session_token = generate_token()
    context.session.add(
        OwnerSession(
            owner_id=owner.id,
            token_hash=hash_token(session_token),
            expires_at=get_current_time() + SESSION_LIFETIME,
        )
    )
    return session_token


async def authenticate_session(context: Context, session_token: str) -> OwnerSession:
    now = get_current_time()
    owner_session = await context.session.scalar(
        select(OwnerSession).where(
            OwnerSession.token_hash == hash_token(session_token), OwnerSession.expires_at > now
        )
    )
    if owner_session is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The session token is invalid or expired.")
    if owner_session.expires_at < now + SESSION_LIFETIME - RENEWAL_INTERVAL:
        owner_session.expires_at = now + SESSION_LIFETIME
        await context.session.commit()
    return owner_session


async def filter_active_session_ids(context: Context, session_ids: Collection[UUID]) -> set[UUID]:
    return set(
        await context.session.scalars(
            select(OwnerSession.id).where(
                OwnerSession.id.in_(session_ids), OwnerSession.expires_at > get_current_time()
            )
        )
    )


async def delete_session(context: Context, session_id: UUID) -> None:
    await context.session.execute(delete(OwnerSession).where(OwnerSession.id == session_id))
    await context.session.commit()
    await context.events.disconnect_sessions([session_id])
