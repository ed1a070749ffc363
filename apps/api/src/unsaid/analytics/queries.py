"""SQL aggregates over the suggestions that match a condition."""

from dataclasses import dataclass
from datetime import date, datetime

from sqlalchemy import Date, Integer, Subquery, cast, extract, func, select

from unsaid.analytics.schemas import CategoryCount, StatusCounts, TrendInterval
from unsaid.core.clock import get_canonical_time_zone
from unsaid.core.context import Context
from unsaid.inbox.filters import Condition
from unsaid.submissions.models import Moderation, ResolutionStatus, Suggestion

DAYS_PER_WEEK = 7
HOURS_PER_DAY = 24


@dataclass(frozen=True)
class Totals:
    count: int
    unread_count: int
    flagged_count: int
    replied_count: int
    awaiting_reply_count: int
    oldest_awaiting_reply_at: datetime | None
    status_counts: StatusCounts


async def count_totals(context: Context, condition: Condition) -> Totals:
    is_visible = Suggestion.moderation == Moderation.VISIBLE
    is_awaiting_reply = is_visible & Suggestion.awaiting_reply
    query = select(
        func.count().label("total"),
        func.count().filter(is_visible & ~Suggestion.read).label("unread"),
        func.count().filter(Suggestion.moderation == Moderation.FLAGGED).label("flagged"),
        func.count().filter(Suggestion.replied).label("replied"),
        func.count().filter(is_awaiting_reply).label("awaiting_reply"),
        func.min(Suggestion.last_activity_at).filter(is_awaiting_reply).label("oldest_at"),
        *(
            func.count().filter(Suggestion.resolution_status == status).label(status.value)
            for status in ResolutionStatus
        ),
    ).where(condition)
    row = (await context.session.execute(query)).one()
    return Totals(
        count=row.total,
        unread_count=row.unread,
        flagged_count=row.flagged,
        replied_count=row.replied,
        awaiting_reply_count=row.awaiting_reply,
        oldest_awaiting_reply_at=row.oldest_at,
        status_counts=StatusCounts.model_validate(row),
    )


async def count_by_category(context: Context, condition: Condition) -> list[CategoryCount]:
    rows = await context.session.execute(
        select(Suggestion.category, func.count())
        .where(condition)
        .group_by(Suggestion.category)
        .order_by(func.count().desc(), Suggestion.category)
    )
    return [CategoryCount(category=category, count=count) for category, count in rows]


async def count_by_date(
    context: Context, condition: Condition, time_zone: str, interval: TrendInterval
) -> dict[date, int]:
    hours = _select_hourly_counts(condition, time_zone)
    bucket_date = cast(func.date_trunc(interval.value, hours.c.local_time), Date)
    rows = await context.session.execute(
        select(bucket_date, func.sum(hours.c.row_count)).group_by(bucket_date)
    )
    return {day: int(count) for day, count in rows}


async def count_by_weekday_and_hour(
    context: Context, condition: Condition, time_zone: str
) -> list[list[int]]:
    hours = _select_hourly_counts(condition, time_zone)
    weekday_column = cast(extract("isodow", hours.c.local_time), Integer)
    hour_column = cast(extract("hour", hours.c.local_time), Integer)
    query = select(weekday_column, hour_column, func.sum(hours.c.row_count))
    rows = await context.session.execute(query.group_by(weekday_column, hour_column))
    heatmap = [[0] * HOURS_PER_DAY for _ in range(DAYS_PER_WEEK)]
    for iso_weekday, hour, count in rows:
        heatmap[iso_weekday - 1][hour] = int(count)
    return heatmap


def _select_hourly_counts(condition: Condition, time_zone: str) -> Subquery:
    # created_at is a whole hour, so grouping on it first converts each hour once, not each row.
    local_time = func.timezone(get_canonical_time_zone(time_zone), Suggestion.created_at)
    return (
        select(local_time.label("local_time"), func.count().label("row_count"))
        .where(condition)
        .group_by(Suggestion.created_at)
        .subquery()
    )
