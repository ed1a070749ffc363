from collections import Counter

import pytest

from unsaid.analytics.insights import InsightInput, build_insights
from unsaid.analytics.schemas import Insight, InsightKind


def create_input(current=(), previous=(), awaiting_count=0, age_days=None, flagged_count=0):
    return InsightInput(
        category_counts=Counter(current),
        previous_category_counts=Counter(previous),
        awaiting_reply_count=awaiting_count,
        oldest_awaiting_reply_age_days=age_days,
        flagged_count=flagged_count,
    )


def test_empty_period_has_no_insights():
    assert build_insights(create_input()) == []


def test_only_the_largest_rise_is_reported():
    totals = create_input({"Workload": 41, "Tools": 9}, {"Workload": 22, "Tools": 2})

    assert build_insights(totals) == [
        Insight(kind=InsightKind.CATEGORY_RISING, category="Workload", count=41, previous_count=22)
    ]


def test_category_that_disappears_is_falling():
    assert build_insights(create_input({}, {"Tools": 6})) == [
        Insight(kind=InsightKind.CATEGORY_FALLING, category="Tools", count=0, previous_count=6)
    ]


@pytest.mark.parametrize(("count", "previous_count"), [(3, 1), (1, 3), (110, 100), (90, 100)])
def test_insignificant_change_is_not_reported(count, previous_count):
    assert build_insights(create_input({"Tools": count}, {"Tools": previous_count})) == []


def test_first_period_reports_the_top_category_instead_of_a_rise():
    assert build_insights(create_input({"Tools": 8, "Culture": 2})) == [
        Insight(kind=InsightKind.TOP_CATEGORY, category="Tools", count=8)
    ]


@pytest.mark.parametrize(
    "counts", [{"Tools": 8}, {"Tools": 8, "Culture": 8}, {"Tools": 2, "Culture": 1}]
)
def test_sole_tied_or_small_category_is_not_top(counts):
    assert build_insights(create_input(counts)) == []


def test_awaiting_reply_insight_has_the_oldest_age():
    assert build_insights(create_input(awaiting_count=12, age_days=9)) == [
        Insight(kind=InsightKind.AWAITING_REPLY, count=12, oldest_age_days=9)
    ]


def test_flagged_suggestions_are_reported():
    assert build_insights(create_input(flagged_count=2)) == [
        Insight(kind=InsightKind.FLAGGED, count=2)
    ]
