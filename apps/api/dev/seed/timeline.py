"""Repeatable timestamps that cluster in the working hours of weekdays."""

from datetime import datetime, timedelta
from random import Random

from dev.seed.samples import SampleBox, SampleSuggestion
from unsaid.core.clock import floor_to_hour, to_local_time

TIME_ZONE = "Europe/London"
MAX_THREAD_DURATION = timedelta(days=4)

# Relative frequencies, from midnight and from Monday. None is 0, so any interval can be sampled.
HOUR_WEIGHTS = (1, 1, 1, 1, 1, 1, 2, 6, 20, 50, 55, 40, 70, 99, 80, 40, 50, 30, 9, 6, 6, 7, 3, 1)
WEEKDAY_WEIGHTS = (16, 22, 18, 17, 14, 2, 2)


def choose_submission_hours(box: SampleBox, now: datetime) -> list[datetime]:
    """Return one hour for each suggestion of `box`, oldest first."""
    start = now - timedelta(days=box.age_days, hours=-1)
    if box.current_month_only:
        start = now.replace(day=1, hour=0)
    end = now - timedelta(days=box.closed_days_ago)
    return _choose_hours(Random(box.slug), start, end, len(box.suggestions))


def choose_message_times(
    suggestion: SampleSuggestion, created_at: datetime, now: datetime
) -> list[datetime]:
    """Return one exact time for each message of `suggestion`, oldest first."""
    random = Random(suggestion.body)
    end = min(now, created_at + MAX_THREAD_DURATION)
    hours = _choose_hours(random, created_at, end, len(suggestion.messages))
    return sorted(min(now, hour + timedelta(minutes=random.randrange(60))) for hour in hours)


def _choose_hours(random: Random, start: datetime, end: datetime, count: int) -> list[datetime]:
    first_hour = floor_to_hour(start, TIME_ZONE)
    hour_count = (end - first_hour) // timedelta(hours=1) + 1
    hours = [first_hour + timedelta(hours=index) for index in range(hour_count)]
    # Activity doubles over the interval, so that the trend rises.
    weights = [_get_weight(hour) * (hour_count + index) for index, hour in enumerate(hours)]
    return sorted(random.choices(hours, weights, k=count))


def _get_weight(hour: datetime) -> int:
    local_time = to_local_time(hour, TIME_ZONE)
    return HOUR_WEIGHTS[local_time.hour] * WEEKDAY_WEIGHTS[local_time.weekday()]
