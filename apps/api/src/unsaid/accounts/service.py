"""Reading, editing and deleting an owner's account."""

import logging

from sqlalchemy import delete

from unsaid.accounts.models import Owner
from unsaid.accounts.schemas import Account, AccountUpdate
from unsaid.auth.models import OwnerSession, SignInToken
from unsaid.boxes.models import Box
from unsaid.core.context import Context
from unsaid.core.encryption import DecryptionError
from unsaid.core.errors import ApiError
from unsaid.plans.limits import PLAN_LIMITS
from unsaid.plans.service import get_usage, lock_owner

logger = logging.getLogger(__name__)


async def get_account(context: Context, owner: Owner) -> Account:
    return Account(
        id=owner.id,
        email=owner.email,
        display_name=owner.display_name,
        plan=owner.plan,
        plan_renews_at=owner.plan_renews_at,
        time_zone=owner.time_zone,
        daily_summary_enabled=owner.daily_summary_enabled,
        created_at=owner.created_at,
        support_email=context.settings.support_email,
        limits=PLAN_LIMITS[owner.plan],
        plans=list(PLAN_LIMITS.values()),
        usage=await get_usage(context.session, owner),
    )


async def update_account(context: Context, owner: Owner, changes: AccountUpdate) -> Account:
    for name, value in changes.model_dump(exclude_none=True).items():
        setattr(owner, name, value)
    await context.session.commit()
    return await get_account(context, owner)


async def delete_account(context: Context, owner: Owner) -> None:
    """Delete the owner and, through cascading foreign keys, everything that they own."""
    session = context.session
    # A sign-in locks its token before its owner. The same order here prevents a deadlock.
    await session.execute(delete(SignInToken).where(SignInToken.email == owner.email))
    await lock_owner(session, owner.id)
    session_ids = await session.scalars(
        delete(OwnerSession).where(OwnerSession.owner_id == owner.id).returning(OwnerSession.id)
    )
    # Likewise, a submission locks its box before its owner.
    box_ids = await session.scalars(delete(Box).where(Box.owner_id == owner.id).returning(Box.id))
    await session.delete(owner)
    await session.commit()

    await context.events.disconnect_sessions(session_ids.all())
    await context.events.publish_box_deletion(box_ids.all())
    await _revoke_apple_token(context, owner)


async def _revoke_apple_token(context: Context, owner: Owner) -> None:
    if owner.wrapped_apple_refresh_token is None:
        return
    try:
        refresh_token = context.keyring.unwrap_secret(owner.wrapped_apple_refresh_token, owner.id)
        await context.apple.revoke_refresh_token(refresh_token.decode())
    except (ApiError, DecryptionError):
        # An outage at Apple must not keep an owner from deleting their data.
        logger.exception("The Apple refresh token of a deleted account was not revoked")
