from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from unsaid.api_keys import service
from unsaid.api_keys.schemas import ApiKeyCreate, ApiKeyPage, CreatedApiKey
from unsaid.auth.dependencies import CurrentOwner
from unsaid.core.dependencies import RequestContext

router = APIRouter(prefix="/api-keys", tags=["api-keys"])


@router.get("")
async def list_api_keys(context: RequestContext, owner: CurrentOwner) -> ApiKeyPage:
    """List all active keys, then the most recently revoked ones."""
    return await service.list_api_keys(context, owner)


@router.post("", status_code=201)
async def create_api_key(
    context: RequestContext, owner: CurrentOwner, body: ApiKeyCreate
) -> CreatedApiKey:
    return await service.create_api_key(context, owner, body.label)


@router.delete("/{id}", status_code=204)
async def revoke_api_key(
    context: RequestContext, owner: CurrentOwner, api_key_id: Annotated[UUID, Path(alias="id")]
) -> None:
    await service.revoke_api_key(context, owner, api_key_id)
