from datetime import UTC, datetime, timedelta

import pytest

from unsaid.plans.models import Plan
from unsaid.submissions.models import Moderation, ResolutionStatus

NOW = datetime(2026, 6, 30, 20, tzinfo=UTC)


@pytest.fixture(autouse=True)
def frozen_clock(time_machine):
    time_machine.move_to(NOW)


@pytest.fixture
def owner(factory):
    return factory.create_owner(plan=Plan.PRO)


@pytest.fixture
def create_suggestion(factory, box):
    return lambda age_days=0, **columns: factory.create_suggestion(
        box, created_at=NOW - timedelta(days=age_days), **columns
    )


@pytest.fixture
def get_analytics(client, headers):
    return lambda **params: client.get("/analytics", params=params, headers=headers).json()


def test_default_range_is_the_last_30_days_in_the_owners_time_zone(client, factory):
    headers = factory.sign_in(factory.create_owner(time_zone="Asia/Tokyo"))

    analytics = client.get("/analytics", headers=headers).json()

    assert (analytics["startDate"], analytics["endDate"]) == ("2026-06-02", "2026-07-01")


def test_empty_period_has_no_response_rate(get_analytics):
    assert get_analytics()["advanced"] == {
        "repliedCount": 0,
        "responseRate": None,
        "statusCounts": {"open": 0, "planned": 0, "done": 0, "declined": 0},
        "categories": [],
        "heatmap": [[0] * 24] * 7,
        "insights": [],
    }


def test_total_includes_moderated_suggestions_and_unread_does_not(create_suggestion, get_analytics):
    create_suggestion(read=True)
    for moderation in Moderation:
        create_suggestion(moderation=moderation)

    assert get_analytics()["counts"] == {"total": 4, "previousTotal": 0, "unread": 1, "flagged": 1}


def test_previous_period_has_the_same_length(create_suggestion, get_analytics):
    for age_days in (29, 30, 59, 60):
        create_suggestion(age_days)

    counts = get_analytics()["counts"]

    assert (counts["total"], counts["previousTotal"]) == (1, 2)


def test_daily_trend_has_zero_for_an_empty_day(create_suggestion, get_analytics):
    for age_days in (0, 0, 2):
        create_suggestion(age_days)

    assert get_analytics(startDate="2026-06-28")["trend"] == [
        {"date": "2026-06-28", "count": 1},
        {"date": "2026-06-29", "count": 0},
        {"date": "2026-06-30", "count": 2},
    ]


def test_weekly_trend_starts_on_mondays_and_counts_only_the_range(create_suggestion, get_analytics):
    for age_days in (0, 1, 9, 14):
        create_suggestion(age_days)

    assert get_analytics(startDate="2026-06-17", interval="week")["trend"] == [
        {"date": "2026-06-15", "count": 1},
        {"date": "2026-06-22", "count": 0},
        {"date": "2026-06-29", "count": 2},
    ]


def test_response_rate_is_the_share_with_an_owner_message(create_suggestion, get_analytics):
    for replied in (True, False, False, False):
        create_suggestion(replied=replied)

    advanced = get_analytics()["advanced"]

    assert (advanced["repliedCount"], advanced["responseRate"]) == (1, 0.25)


def test_statuses_are_counted(create_suggestion, get_analytics):
    for status in (ResolutionStatus.OPEN, ResolutionStatus.DONE, ResolutionStatus.DONE):
        create_suggestion(resolution_status=status)

    status_counts = get_analytics()["advanced"]["statusCounts"]

    assert status_counts == {"open": 1, "planned": 0, "done": 2, "declined": 0}


def test_categories_are_sorted_by_count_and_include_uncategorized(create_suggestion, get_analytics):
    for category in (None, "Culture", "Tools", "Tools"):
        create_suggestion(category=category)

    assert get_analytics()["advanced"]["categories"] == [
        {"category": "Tools", "count": 2},
        {"category": "Culture", "count": 1},
        {"category": None, "count": 1},
    ]


def test_awaiting_reply_insight_covers_visible_suggestions(create_suggestion, get_analytics):
    create_suggestion(9)
    create_suggestion(20, awaiting_reply=False)
    create_suggestion(20, moderation=Moderation.HIDDEN)

    [insight] = get_analytics()["advanced"]["insights"]

    assert (insight["kind"], insight["count"], insight["oldestAgeDays"]) == ("awaiting_reply", 1, 9)


def test_rising_category_is_compared_with_the_previous_period(create_suggestion, get_analytics):
    for age_days in (1, 2, 3, 4, 40):
        create_suggestion(age_days, category="Workload", awaiting_reply=False)

    [insight] = get_analytics()["advanced"]["insights"]

    assert (insight["category"], insight["count"], insight["previousCount"]) == ("Workload", 4, 1)


def test_scope_is_one_box_or_all_of_the_owners(factory, owner, box, get_analytics):
    for each_box in (box, factory.create_box(owner), factory.create_box(factory.create_owner())):
        factory.create_suggestion(each_box)

    assert get_analytics(boxId=box.id)["counts"]["total"] == 1
    assert get_analytics()["counts"]["total"] == 2


def test_foreign_box_is_not_found(factory, get_analytics):
    foreign_box = factory.create_box(factory.create_owner())

    assert get_analytics(boxId=foreign_box.id)["code"] == "not_found"


def test_free_plan_gets_only_counts_and_trend(client, factory):
    free_owner = factory.create_owner(plan=Plan.FREE)
    factory.create_suggestion(factory.create_box(free_owner))

    analytics = client.get("/analytics", headers=factory.sign_in(free_owner)).json()

    assert analytics["counts"]["total"] == analytics["trend"][-1]["count"] == 1
    assert analytics["advanced"] is None


def test_range_over_ten_years_is_refused(get_analytics):
    assert list(get_analytics(startDate="2016-01-01")["fields"]) == ["startDate"]


@pytest.mark.parametrize("params", [{"endDate": "1970-01-01"}, {"startDate": "2999-12-31"}])
def test_range_at_the_date_limits_is_empty(get_analytics, params):
    assert get_analytics(**params)["counts"]["total"] == 0
