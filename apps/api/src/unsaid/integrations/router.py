"""The read-only API for Enterprise integrations. It returns what the owner's app receives."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from unsaid.analytics.schemas import Analytics, AnalyticsQuery
from unsaid.analytics.service import get_analytics
from unsaid.api_keys.dependencies import ApiKeyOwner
from unsaid.boxes.schemas import BoxPage
from unsaid.boxes.views import list_boxes
from unsaid.core.dependencies import RequestContext
from unsaid.inbox.schemas import SuggestionPage, SuggestionThread
from unsaid.inbox.threads import get_thread
from unsaid.integrations.schemas import PollingQuery
from unsaid.integrations.service import poll_suggestions

router = APIRouter(prefix="/v1", tags=["integrations"])


@router.get("/boxes")
async def list_boxes_v1(context: RequestContext, owner: ApiKeyOwner) -> BoxPage:
    return await list_boxes(context, owner)


@router.get("/suggestions")
async def list_suggestions_v1(
    context: RequestContext, owner: ApiKeyOwner, query: Annotated[PollingQuery, Query()]
) -> SuggestionPage:
    """To poll, pass the highest activitySequence received so far as afterSequence."""
    return await poll_suggestions(context, owner, query)


@router.get("/suggestions/{id}")
async def get_suggestion_v1(
    context: RequestContext, owner: ApiKeyOwner, suggestion_id: Annotated[UUID, Path(alias="id")]
) -> SuggestionThread:
    return await get_thread(context, owner, suggestion_id)


@router.get("/analytics")
async def get_analytics_v1(
    context: RequestContext, owner: ApiKeyOwner, query: Annotated[AnalyticsQuery, Query()]
) -> Analytics:
    return await get_analytics(context, owner, query)
