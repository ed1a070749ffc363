from datetime import date, datetime

import pytest

from unsaid.core.clock import (
    floor_to_hour,
    format_month,
    get_canonical_time_zone,
    get_day_start,
    get_next_month_start,
    is_time_zone,
)

parse_time = datetime.fromisoformat


@pytest.mark.parametrize(
    ("timestamp", "time_zone", "expected"),
    [
        ("2027-03-01T10:59:59.999Z", "UTC", "2027-03-01T10:00Z"),
        ("2027-03-01T00:10+05:30", "Asia/Kolkata", "2027-03-01T00:00+05:30"),
        ("2027-11-07T01:30-04:00", "America/New_York", "2027-11-07T01:00-04:00"),
        ("2027-11-07T01:30-05:00", "America/New_York", "2027-11-07T01:00-05:00"),
    ],
)
def test_timestamp_is_floored_to_the_local_hour(timestamp, time_zone, expected):
    assert floor_to_hour(parse_time(timestamp), time_zone) == parse_time(expected)


def test_day_starts_at_local_midnight():
    assert get_day_start(date(2027, 3, 1), "Asia/Kolkata") == parse_time("2027-02-28T18:30Z")


def test_month_is_taken_in_utc():
    assert format_month(parse_time("2027-03-01T02:00+05:30")) == "2027-02"


@pytest.mark.parametrize(
    ("timestamp", "expected"),
    [
        ("2027-01-31T23:59Z", "2027-02-01T00:00Z"),
        ("2027-02-01T00:00Z", "2027-03-01T00:00Z"),
        ("2027-12-15T12:00Z", "2028-01-01T00:00Z"),
    ],
)
def test_next_month_starts_on_the_first_in_utc(timestamp, expected):
    assert get_next_month_start(parse_time(timestamp)) == parse_time(expected)


def test_time_zone_alias_resolves_to_its_canonical_name():
    assert get_canonical_time_zone("Asia/Calcutta") == "Asia/Kolkata"


@pytest.mark.parametrize("name", ["", "Asia", "Mars/Olympus", "../UTC"])
def test_unknown_name_is_not_a_time_zone(name):
    assert not is_time_zone(name)
