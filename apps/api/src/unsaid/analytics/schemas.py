from datetime import date
from enum import StrEnum, auto

from pydantic import ConfigDict, Field

from unsaid.core.schemas import Schema
from unsaid.inbox.schemas import SuggestionScope


class TrendInterval(StrEnum):
    DAY = auto()
    WEEK = auto()


class AnalyticsQuery(SuggestionScope):
    interval: TrendInterval = TrendInterval.DAY


class AnalyticsCounts(Schema):
    total: int
    previous_total: int = Field(description="The total of as many days just before startDate.")
    unread: int = Field(description="Visible suggestions only.")
    flagged: int


class TrendPoint(Schema):
    """One day, or the week that starts on the Monday `date`."""

    date: date
    count: int


class StatusCounts(Schema):
    open: int
    planned: int
    done: int
    declined: int


class CategoryCount(Schema):
    category: str | None
    count: int


class InsightKind(StrEnum):
    CATEGORY_RISING = auto()
    CATEGORY_FALLING = auto()
    TOP_CATEGORY = auto()
    AWAITING_REPLY = auto()
    FLAGGED = auto()


class Insight(Schema):
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)

    kind: InsightKind
    count: int
    previous_count: int | None = Field(default=None, description="For a rise or a fall.")
    category: str | None = Field(default=None, description="For the three category kinds.")
    oldest_age_days: int | None = Field(default=None, description="For awaiting_reply.")


class AdvancedAnalytics(Schema):
    replied_count: int
    response_rate: float | None = Field(description="From 0 to 1; null with no suggestions.")
    status_counts: StatusCounts
    categories: list[CategoryCount] = Field(description="Largest first.")
    heatmap: list[list[int]] = Field(description="Counts by [weekday][hour]; Monday is 0.")
    insights: list[Insight]


class Analytics(Schema):
    start_date: date
    end_date: date
    time_zone: str
    interval: TrendInterval
    counts: AnalyticsCounts
    trend: list[TrendPoint]
    advanced: AdvancedAnalytics | None = Field(description="Null on the Free plan.")
