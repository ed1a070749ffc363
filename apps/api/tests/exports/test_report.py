from datetime import UTC, datetime

import pytest

from unsaid.exports import report
from unsaid.submissions.models import Moderation


@pytest.fixture
def create_suggestion(factory, box):
    return lambda body, day=10, **columns: factory.create_suggestion(
        box, body, created_at=datetime(2026, 3, day, 9, tzinfo=UTC), **columns
    )


@pytest.fixture
def get_report(client, headers):
    dates = {"startDate": "2026-03-10", "endDate": "2026-03-20"}
    return lambda **params: client.get(
        "/exports/report", params=dates | params, headers=headers
    ).json()


def test_listed_suggestion_has_no_name_or_hour(create_suggestion, get_report):
    create_suggestion("Fewer meetings", display_name="Sam", category="Meetings", replied=True)

    assert get_report()["suggestions"] == [
        {
            "date": "2026-03-10",
            "category": "Meetings",
            "body": "Fewer meetings",
            "resolutionStatus": "open",
            "replied": True,
        }
    ]


def test_hidden_and_flagged_suggestions_are_counted_but_not_listed(create_suggestion, get_report):
    for moderation in Moderation:
        create_suggestion(moderation, moderation=moderation)

    result = get_report()

    assert [suggestion["body"] for suggestion in result["suggestions"]] == ["visible"]
    assert (result["analytics"]["counts"]["total"], result["omittedCount"]) == (3, 2)


def test_summary_alone_lists_no_suggestions(create_suggestion, get_report):
    create_suggestion("Fewer meetings")

    result = get_report(includeSuggestions=False)

    assert (result["analytics"]["counts"]["total"], result["suggestions"]) == (1, [])


def test_only_the_newest_suggestions_of_the_range_are_listed(
    create_suggestion, get_report, monkeypatch
):
    monkeypatch.setattr(report, "MAX_REPORT_SUGGESTIONS", 2)
    for day in (10, 11, 12, 21):
        create_suggestion(f"day {day}", day)

    result = get_report()

    assert [suggestion["body"] for suggestion in result["suggestions"]] == ["day 12", "day 11"]
    assert result["omittedCount"] == 1
