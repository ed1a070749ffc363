from datetime import date

from pydantic import Field

from unsaid.analytics.schemas import Analytics, AnalyticsQuery
from unsaid.core.schemas import Schema
from unsaid.submissions.models import ResolutionStatus


class ReportQuery(AnalyticsQuery):
    include_suggestions: bool = True


class ReportSuggestion(Schema):
    date: date
    category: str | None
    body: str | None
    resolution_status: ResolutionStatus
    replied: bool


class Report(Schema):
    analytics: Analytics
    suggestions: list[ReportSuggestion] = Field(description="The newest 1,000 that are visible.")
    omitted_count: int = Field(description="Suggestions that are counted but not listed.")
