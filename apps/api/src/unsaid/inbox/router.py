from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from unsaid.auth.dependencies import CurrentOwner
from unsaid.core.dependencies import RequestContext
from unsaid.inbox import bulk, listing, threads
from unsaid.inbox.schemas import (
    SuggestionCount,
    SuggestionFilters,
    SuggestionIds,
    SuggestionPage,
    SuggestionQuery,
    SuggestionThread,
    SuggestionUpdate,
)
from unsaid.submissions.schemas import Message, MessageCreate

router = APIRouter(prefix="/suggestions", tags=["inbox"])

SuggestionId = Annotated[UUID, Path(alias="id")]


@router.get("")
async def list_suggestions(
    context: RequestContext, owner: CurrentOwner, query: Annotated[SuggestionQuery, Query()]
) -> SuggestionPage:
    """List newest activity first. A search page can be short or empty and have a nextCursor."""
    return await listing.list_suggestions(context, owner, query)


@router.get("/count")
async def count_suggestions(
    context: RequestContext, owner: CurrentOwner, filters: Annotated[SuggestionFilters, Query()]
) -> SuggestionCount:
    """Count the suggestions that match the filters, up to 1,000."""
    return SuggestionCount(count=await listing.count_suggestions(context, owner, filters))


@router.patch("", status_code=204)
async def update_suggestions(
    context: RequestContext, owner: CurrentOwner, body: SuggestionUpdate
) -> None:
    await bulk.update_suggestions(context, owner, body)


@router.post("/delete", status_code=204)
async def delete_suggestions(
    context: RequestContext, owner: CurrentOwner, body: SuggestionIds
) -> None:
    await bulk.delete_suggestions(context, owner, body.ids)


@router.get("/{id}")
async def get_suggestion(
    context: RequestContext, owner: CurrentOwner, suggestion_id: SuggestionId
) -> SuggestionThread:
    """Return the thread without marking it read."""
    return await threads.get_thread(context, owner, suggestion_id)


@router.post("/{id}/messages", status_code=201)
async def send_reply(
    context: RequestContext, owner: CurrentOwner, suggestion_id: SuggestionId, body: MessageCreate
) -> Message:
    return await threads.send_reply(context, owner, suggestion_id, body)
