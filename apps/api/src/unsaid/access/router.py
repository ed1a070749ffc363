from fastapi import APIRouter

from unsaid.access import email_codes, email_verification, passwords
from unsaid.access.dependencies import CurrentClient
from unsaid.access.schemas import (
    AccessGrant,
    EmailCodeAttempt,
    EmailCodeRequest,
    EmailCodeVerification,
    PasswordVerification,
)
from unsaid.core.dependencies import RequestContext

router = APIRouter(prefix="/public/boxes/{slug}", tags=["access"])


@router.post("/password")
async def verify_box_password(
    context: RequestContext, client: CurrentClient, slug: str, body: PasswordVerification
) -> AccessGrant:
    """Exchange the password for an access token that is valid for one hour."""
    return await passwords.verify_password(context, slug, body.password, client)


@router.post("/email-codes", status_code=201)
async def request_email_code(
    context: RequestContext, client: CurrentClient, slug: str, body: EmailCodeRequest
) -> EmailCodeAttempt:
    """Send a code, which cancels the previous one. A box with a password needs `accessToken`.

    If other clients have used up the recipient's limit, the answer is the same but no mail is sent.
    """
    return await email_codes.request_email_code(context, slug, body, client)


@router.post("/email-codes/verify")
async def verify_email_code(
    context: RequestContext, slug: str, body: EmailCodeVerification
) -> AccessGrant:
    """Exchange the code for an access token that covers both gates, for one suggestion."""
    return await email_verification.verify_email_code(context, slug, body)
