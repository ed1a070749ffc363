from typing import Annotated

from fastapi import APIRouter, Query

from unsaid.analytics import service
from unsaid.analytics.schemas import Analytics, AnalyticsQuery
from unsaid.auth.dependencies import CurrentOwner
from unsaid.core.dependencies import RequestContext

router = APIRouter(tags=["analytics"])


@router.get("/analytics")
async def get_analytics(
    context: RequestContext, owner: CurrentOwner, query: Annotated[AnalyticsQuery, Query()]
) -> Analytics:
    """Aggregate a date range, by default the last 30 days."""
    return await service.get_analytics(context, owner, query)
