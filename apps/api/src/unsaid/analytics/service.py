"""Analytics of every suggestion not deleted, by day and hour in the owner's time zone."""

from collections import Counter

from unsaid.accounts.models import Owner
from unsaid.analytics import queries
from unsaid.analytics.insights import InsightInput, build_insights
from unsaid.analytics.periods import get_previous_period, list_bucket_dates, resolve_period
from unsaid.analytics.queries import Totals
from unsaid.analytics.schemas import (
    AdvancedAnalytics,
    Analytics,
    AnalyticsCounts,
    AnalyticsQuery,
    CategoryCount,
    TrendPoint,
)
from unsaid.core.clock import get_current_time, to_local_time
from unsaid.core.context import Context
from unsaid.inbox.filters import Condition, authorize_scope, build_scope_condition
from unsaid.plans.limits import has_feature
from unsaid.plans.schemas import PlanFeature


async def get_analytics(context: Context, owner: Owner, query: AnalyticsQuery) -> Analytics:
    await authorize_scope(context, owner, query)
    period = resolve_period(query, to_local_time(get_current_time(), owner.time_zone).date())
    condition = build_scope_condition(owner, period)
    previous_condition = build_scope_condition(owner, get_previous_period(period))

    totals = await queries.count_totals(context, condition)
    previous_categories = await queries.count_by_category(context, previous_condition)
    date_counts = await queries.count_by_date(context, condition, owner.time_zone, query.interval)
    advanced = None
    if has_feature(owner.plan, PlanFeature.ADVANCED_ANALYTICS):
        advanced = await _get_advanced_analytics(
            context, owner, condition, totals, previous_categories
        )

    return Analytics(
        start_date=period.start_date,
        end_date=period.end_date,
        time_zone=owner.time_zone,
        interval=query.interval,
        counts=AnalyticsCounts(
            total=totals.count,
            previous_total=sum(category.count for category in previous_categories),
            unread=totals.unread_count,
            flagged=totals.flagged_count,
        ),
        trend=[
            TrendPoint(date=day, count=date_counts.get(day, 0))
            for day in list_bucket_dates(period, query.interval)
        ],
        advanced=advanced,
    )


async def _get_advanced_analytics(
    context: Context,
    owner: Owner,
    condition: Condition,
    totals: Totals,
    previous_categories: list[CategoryCount],
) -> AdvancedAnalytics:
    categories = await queries.count_by_category(context, condition)
    oldest_at = totals.oldest_awaiting_reply_at
    insight_input = InsightInput(
        category_counts=_to_counter(categories),
        previous_category_counts=_to_counter(previous_categories),
        awaiting_reply_count=totals.awaiting_reply_count,
        oldest_awaiting_reply_age_days=(get_current_time() - oldest_at).days if oldest_at else None,
        flagged_count=totals.flagged_count,
    )
    return AdvancedAnalytics(
        replied_count=totals.replied_count,
        response_rate=totals.replied_count / totals.count if totals.count else None,
        status_counts=totals.status_counts,
        categories=categories,
        heatmap=await queries.count_by_weekday_and_hour(context, condition, owner.time_zone),
        insights=build_insights(insight_input),
    )


def _to_counter(categories: list[CategoryCount]) -> Counter[str]:
    return Counter({row.category: row.count for row in categories if row.category})
