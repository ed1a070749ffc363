"""The keys that integrators use to read an owner's data."""

from uuid import UUID

from sqlalchemy import func, select

from unsaid.accounts.models import Owner
from unsaid.api_keys import schemas
from unsaid.api_keys.models import ApiKey
from unsaid.core.clock import get_current_time
from unsaid.core.context import Context
from unsaid.core.encryption import generate_token, hash_token
from unsaid.core.errors import ApiError, ErrorCode
from unsaid.plans.limits import require_feature
from unsaid.plans.schemas import PlanFeature
from unsaid.plans.service import lock_owner

# Lets people and secret scanners recognize a leaked key.
KEY_PREFIX = "unsaid_"
MAX_ACTIVE_KEYS = 10
MAX_LISTED_KEYS = 50


async def list_api_keys(context: Context, owner: Owner) -> schemas.ApiKeyPage:
    api_keys = await context.session.scalars(
        select(ApiKey)
        .where(ApiKey.owner_id == owner.id)
        .order_by(ApiKey.revoked_at.desc().nulls_first(), ApiKey.created_at.desc())
        .limit(MAX_LISTED_KEYS)
    )
    items = [schemas.ApiKey.model_validate(api_key) for api_key in api_keys]
    return schemas.ApiKeyPage(items=items, next_cursor=None)


async def create_api_key(context: Context, owner: Owner, label: str) -> schemas.CreatedApiKey:
    await lock_owner(context.session, owner.id)
    require_feature(owner.plan, PlanFeature.API_ACCESS)
    if await _count_active_keys(context, owner) >= MAX_ACTIVE_KEYS:
        raise ApiError(
            ErrorCode.API_KEY_LIMIT_REACHED, f"The limit is {MAX_ACTIVE_KEYS} active API keys."
        )

    key = KEY_PREFIX + generate_token()
    api_key = ApiKey(owner_id=owner.id, key_hash=hash_token(key), label=label)
    context.session.add(api_key)
    await context.session.commit()
    return schemas.CreatedApiKey(
        id=api_key.id, label=label, created_at=api_key.created_at, revoked_at=None, key=key
    )


async def revoke_api_key(context: Context, owner: Owner, api_key_id: UUID) -> None:
    api_key = await context.session.get(ApiKey, api_key_id)
    if api_key is None or api_key.owner_id != owner.id:
        raise ApiError(ErrorCode.NOT_FOUND, "The API key does not exist.")
    if api_key.revoked_at is None:
        api_key.revoked_at = get_current_time()
        await context.session.commit()


async def authenticate_api_key(context: Context, key: str) -> Owner:
    owner = await context.session.scalar(
        select(Owner)
        .join(ApiKey)
        .where(ApiKey.key_hash == hash_token(key), ApiKey.revoked_at.is_(None))
    )
    if owner is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The API key is invalid or revoked.")
    require_feature(owner.plan, PlanFeature.API_ACCESS)
    return owner


async def _count_active_keys(context: Context, owner: Owner) -> int:
    result = await context.session.scalars(
        select(func.count()).where(ApiKey.owner_id == owner.id, ApiKey.revoked_at.is_(None))
    )
    return result.one()
