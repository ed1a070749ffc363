from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from unsaid.auth.dependencies import CurrentOwner
from unsaid.core.dependencies import RequestContext
from unsaid.exports import csv_export, report
from unsaid.exports.schemas import Report, ReportQuery
from unsaid.inbox.schemas import SuggestionScope

router = APIRouter(prefix="/exports", tags=["exports"])


@router.get(
    "/suggestions.csv",
    # A `response_class` with a media type would also document the error responses as CSV.
    response_class=StreamingResponse,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
async def export_suggestions_csv(
    context: RequestContext, owner: CurrentOwner, scope: Annotated[SuggestionScope, Query()]
) -> StreamingResponse:
    """Stream one row per suggestion, hidden and flagged ones included."""
    return StreamingResponse(
        await csv_export.export_csv(context, owner, scope),
        media_type="text/csv",
        headers={"Content-Disposition": 'attachment; filename="suggestions.csv"'},
    )


@router.get("/report")
async def get_report(
    context: RequestContext, owner: CurrentOwner, query: Annotated[ReportQuery, Query()]
) -> Report:
    return await report.get_report(context, owner, query)
