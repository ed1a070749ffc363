"""The data of the PDF report. It is passed on, so it has no names, hours or moderated text."""

from sqlalchemy import select

from unsaid.accounts.models import Owner
from unsaid.analytics.periods import Period
from unsaid.analytics.service import get_analytics
from unsaid.core.clock import to_local_time
from unsaid.core.context import Context
from unsaid.exports.schemas import Report, ReportQuery, ReportSuggestion
from unsaid.inbox.ciphers import load_box_ciphers
from unsaid.inbox.filters import build_scope_condition
from unsaid.plans.limits import require_feature
from unsaid.plans.schemas import PlanFeature
from unsaid.submissions.content import decrypt_body
from unsaid.submissions.models import Moderation, Suggestion

MAX_REPORT_SUGGESTIONS = 1000


async def get_report(context: Context, owner: Owner, query: ReportQuery) -> Report:
    require_feature(owner.plan, PlanFeature.EXPORT)
    analytics = await get_analytics(context, owner, query)
    suggestions = []
    if query.include_suggestions:
        period = Period(
            box_id=query.box_id, start_date=analytics.start_date, end_date=analytics.end_date
        )
        suggestions = await _list_visible_suggestions(context, owner, period)
    # A suggestion can arrive between the two queries.
    omitted_count = max(0, analytics.counts.total - len(suggestions))
    return Report(analytics=analytics, suggestions=suggestions, omitted_count=omitted_count)


async def _list_visible_suggestions(
    context: Context, owner: Owner, period: Period
) -> list[ReportSuggestion]:
    query = (
        select(Suggestion)
        .where(build_scope_condition(owner, period), Suggestion.moderation == Moderation.VISIBLE)
        .order_by(Suggestion.created_at.desc(), Suggestion.id.desc())
        .limit(MAX_REPORT_SUGGESTIONS)
    )
    rows = (await context.session.scalars(query)).all()
    ciphers = await load_box_ciphers(context, {row.box_id for row in rows})
    return [
        ReportSuggestion(
            date=to_local_time(row.created_at, owner.time_zone).date(),
            category=row.category,
            body=decrypt_body(ciphers[row.box_id], row),
            resolution_status=row.resolution_status,
            replied=row.replied,
        )
        for row in rows
    ]
