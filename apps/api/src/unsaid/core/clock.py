"""The current time, UTC months, and hours and days in an IANA time zone."""

from datetime import UTC, date, datetime, time, timedelta
from functools import cache
from importlib import resources
from zoneinfo import ZoneInfo


def get_current_time() -> datetime:
    return datetime.now(UTC)


def format_month(timestamp: datetime) -> str:
    """Return the UTC month of `timestamp` as YYYY-MM."""
    return timestamp.astimezone(UTC).strftime("%Y-%m")


def get_next_month_start(timestamp: datetime) -> datetime:
    next_month = timestamp.astimezone(UTC).replace(day=1) + timedelta(days=31)
    return datetime(next_month.year, next_month.month, 1, tzinfo=UTC)


def to_local_time(timestamp: datetime, time_zone: str) -> datetime:
    return timestamp.astimezone(ZoneInfo(time_zone))


def floor_to_hour(timestamp: datetime, time_zone: str) -> datetime:
    """Floor in `time_zone`: a UTC floor gives the wrong local hour at a half-hour offset."""
    local_time = to_local_time(timestamp, time_zone)
    return local_time.replace(minute=0, second=0, microsecond=0).astimezone(UTC)


def get_day_start(day: date, time_zone: str) -> datetime:
    return datetime.combine(day, time.min, ZoneInfo(time_zone)).astimezone(UTC)


def is_time_zone(name: str) -> bool:
    return name in _load_canonical_time_zones()


def get_canonical_time_zone(time_zone: str) -> str:
    """Return the name to use in SQL.

    Phones report aliases such as Asia/Calcutta, which some PostgreSQL installations lack.
    """
    return _load_canonical_time_zones()[time_zone]


@cache
def _load_canonical_time_zones() -> dict[str, str]:
    source = resources.files("tzdata.zoneinfo").joinpath("tzdata.zi").read_text(encoding="utf-8")
    canonical_names = {}
    for line in source.splitlines():
        match line.split():
            case ["Z", name, *_]:
                canonical_names[name] = name
            case ["L", name, alias]:
                canonical_names[alias] = name
    return canonical_names
