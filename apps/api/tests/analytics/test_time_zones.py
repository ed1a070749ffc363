"""Every view of a suggestion agrees on its local day and hour."""

import csv
from datetime import date, datetime, timedelta

import pytest

from unsaid.plans.models import Plan
from unsaid.submissions.reply_tokens import generate_reply_token


def find_heatmap_cells(analytics):
    return [
        (weekday, hour)
        for weekday, counts in enumerate(analytics["advanced"]["heatmap"])
        for hour, count in enumerate(counts)
        if count
    ]


def list_dates_by_view(client, headers, days):
    def get_response(path, start_date=days[0], end_date=days[-1]):
        params = {"startDate": start_date, "endDate": end_date}
        return client.get(path, params=params, headers=headers)

    def list_csv_dates(day):
        lines = get_response("/exports/suggestions.csv", day, day).text.splitlines()
        return [row[0] for row in csv.reader(lines[1:])]

    trend = get_response("/analytics").json()["trend"]
    return {
        "inbox": [day for day in days if get_response("/suggestions", day, day).json()["items"]],
        "trend": [point["date"] for point in trend if point["count"]],
        "csv": [row_date for day in days for row_date in list_csv_dates(day)],
        "report": [row["date"] for row in get_response("/exports/report").json()["suggestions"]],
    }


@pytest.mark.parametrize(
    ("time_zone", "submitted_at", "local_date", "local_hour"),
    [
        # Either side of midnight at a half-hour offset, and the alias that phones report.
        ("Asia/Kolkata", "2026-03-10T18:29Z", "2026-03-10", 23),
        ("Asia/Kolkata", "2026-03-10T18:31Z", "2026-03-11", 0),
        ("Asia/Calcutta", "2026-03-10T18:31Z", "2026-03-11", 0),
        # A 23-hour day: after the skipped hour, and the first hour of the next day.
        ("America/New_York", "2026-03-08T07:10Z", "2026-03-08", 3),
        ("America/New_York", "2026-03-09T04:10Z", "2026-03-09", 0),
        # A 25-hour day: both occurrences of the repeated hour, and the last hour.
        ("America/New_York", "2026-11-01T05:30Z", "2026-11-01", 1),
        ("America/New_York", "2026-11-01T06:30Z", "2026-11-01", 1),
        ("America/New_York", "2026-11-02T04:30Z", "2026-11-01", 23),
        # A day that has no midnight.
        ("America/Santiago", "2026-09-06T04:10Z", "2026-09-06", 1),
    ],
)
def test_inbox_trend_heatmap_and_exports_agree(
    client, factory, time_machine, time_zone, submitted_at, local_date, local_hour
):
    time_machine.move_to(datetime.fromisoformat(submitted_at))
    owner = factory.create_owner(plan=Plan.PRO, time_zone=time_zone)
    headers = factory.sign_in(owner)
    day = date.fromisoformat(local_date)
    days = [str(day + timedelta(days=offset)) for offset in (-1, 0, 1)]

    client.post(
        f"/public/boxes/{factory.create_box(owner).slug}/suggestions",
        json={"replyToken": generate_reply_token(), "body": "Fewer meetings, please."},
    )

    assert list_dates_by_view(client, headers, days) == {
        view: [local_date] for view in ("inbox", "trend", "csv", "report")
    }
    analytics = client.get("/analytics", headers=headers).json()
    assert find_heatmap_cells(analytics) == [(day.weekday(), local_hour)]
