"""The rules that turn a period's totals into insight cards."""

from collections import Counter
from dataclasses import dataclass

from unsaid.analytics.schemas import Insight, InsightKind

# A change must reach both thresholds: neither 1 to 2 nor 100 to 104 is significant.
MIN_CHANGE_COUNT = 3
MIN_CHANGE_RATIO = 0.25
MIN_TOP_CATEGORY_COUNT = 3


@dataclass(frozen=True)
class InsightInput:
    category_counts: Counter[str]
    previous_category_counts: Counter[str]
    awaiting_reply_count: int
    oldest_awaiting_reply_age_days: int | None
    flagged_count: int


def build_insights(totals: InsightInput) -> list[Insight]:
    insights = _find_category_changes(totals.category_counts, totals.previous_category_counts)
    top_category = _find_top_category(totals.category_counts)
    if top_category and all(insight.category != top_category.category for insight in insights):
        insights.append(top_category)
    if totals.awaiting_reply_count:
        insights.append(
            Insight(
                kind=InsightKind.AWAITING_REPLY,
                count=totals.awaiting_reply_count,
                oldest_age_days=totals.oldest_awaiting_reply_age_days,
            )
        )
    if totals.flagged_count:
        insights.append(Insight(kind=InsightKind.FLAGGED, count=totals.flagged_count))
    return insights


def _find_category_changes(counts: Counter[str], previous_counts: Counter[str]) -> list[Insight]:
    """Return the largest significant rise and fall. A first period has no baseline, so neither."""
    if not previous_counts:
        return []
    changes_by_kind = {
        InsightKind.CATEGORY_RISING: counts - previous_counts,
        InsightKind.CATEGORY_FALLING: previous_counts - counts,
    }
    return [
        Insight(
            kind=kind,
            category=category,
            count=counts[category],
            previous_count=previous_counts[category],
        )
        for kind, changes in changes_by_kind.items()
        if (category := _find_most_changed_category(changes, previous_counts))
    ]


def _find_most_changed_category(changes: Counter[str], previous_counts: Counter[str]) -> str | None:
    for category, change in changes.most_common():
        if change >= max(MIN_CHANGE_COUNT, MIN_CHANGE_RATIO * previous_counts[category]):
            return category
    return None


def _find_top_category(counts: Counter[str]) -> Insight | None:
    if len(counts) < 2:
        return None
    (category, count), (_, second_count) = counts.most_common(2)
    if count < MIN_TOP_CATEGORY_COUNT or count == second_count:
        return None
    return Insight(kind=InsightKind.TOP_CATEGORY, category=category, count=count)
