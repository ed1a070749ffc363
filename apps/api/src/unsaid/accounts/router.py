from fastapi import APIRouter

from unsaid.accounts import service
from unsaid.accounts.schemas import Account, AccountUpdate
from unsaid.auth.dependencies import CurrentOwner
from unsaid.core.dependencies import RequestContext

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
async def get_account(context: RequestContext, owner: CurrentOwner) -> Account:
    return await service.get_account(context, owner)


@router.patch("")
async def update_account(
    context: RequestContext, owner: CurrentOwner, body: AccountUpdate
) -> Account:
    return await service.update_account(context, owner, body)


@router.delete("", status_code=204)
async def delete_account(context: RequestContext, owner: CurrentOwner) -> None:
    """Delete the account with its boxes, suggestions, sessions and API keys."""
    await service.delete_account(context, owner)
