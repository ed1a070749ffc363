from typing import Annotated

from fastapi import APIRouter, Header

from unsaid.access.dependencies import CurrentClient
from unsaid.core.dependencies import IpAddress, RequestContext
from unsaid.submissions import service, threads
from unsaid.submissions.schemas import (
    Message,
    MessageCreate,
    PublicThread,
    SuggestionCreate,
    SuggestionReceipt,
)

router = APIRouter(prefix="/public", tags=["submissions"])

ReplyTokenHeader = Annotated[str, Header(alias="X-Reply-Token")]


@router.post("/boxes/{slug}/suggestions", status_code=201)
async def submit_suggestion(
    context: RequestContext, client: CurrentClient, slug: str, body: SuggestionCreate
) -> SuggestionReceipt:
    """Send a suggestion. Resending the same `replyToken` and text returns the first result."""
    return await service.submit_suggestion(context, slug, body, client)


@router.get("/thread")
async def get_public_thread(
    context: RequestContext, ip_address: IpAddress, reply_token: ReplyTokenHeader
) -> PublicThread:
    return await threads.get_thread(context, reply_token, ip_address)


@router.delete("/thread", status_code=204)
async def withdraw_suggestion(
    context: RequestContext, ip_address: IpAddress, reply_token: ReplyTokenHeader
) -> None:
    """Delete the suggestion with its messages."""
    await threads.withdraw_suggestion(context, reply_token, ip_address)


@router.post("/thread/messages", status_code=201)
async def send_follow_up(
    context: RequestContext,
    ip_address: IpAddress,
    reply_token: ReplyTokenHeader,
    body: MessageCreate,
) -> Message:
    return await threads.send_follow_up(context, reply_token, body, ip_address)
