from fastapi import APIRouter

from unsaid.auth import service, sessions
from unsaid.auth.dependencies import CurrentSession
from unsaid.auth.schemas import (
    AppleSignInRequest,
    SignInLinkRequest,
    SignInResponse,
    SignInTokenRequest,
)
from unsaid.core.dependencies import IpAddress, RequestContext

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/link", status_code=204)
async def request_sign_in_link(
    context: RequestContext, ip_address: IpAddress, body: SignInLinkRequest
) -> None:
    """Email a single-use sign-in link that is valid for 15 minutes."""
    await service.send_sign_in_link(context, body.email, ip_address)


@router.post("/verify")
async def verify_sign_in_token(context: RequestContext, body: SignInTokenRequest) -> SignInResponse:
    return await service.sign_in_with_token(context, body)


@router.post("/apple")
async def sign_in_with_apple(
    context: RequestContext, ip_address: IpAddress, body: AppleSignInRequest
) -> SignInResponse:
    return await service.sign_in_with_apple(context, body, ip_address)


@router.delete("/session", status_code=204)
async def delete_session(context: RequestContext, owner_session: CurrentSession) -> None:
    await sessions.delete_session(context, owner_session.id)
