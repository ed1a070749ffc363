"""The date range of an analytics request, and the range that it is compared with."""

from datetime import date, timedelta

from unsaid.analytics.schemas import TrendInterval
from unsaid.core.errors import ApiError, ErrorCode
from unsaid.inbox.schemas import SuggestionScope

DEFAULT_DAY_COUNT = 30
MAX_DAY_COUNT = 3660


class Period(SuggestionScope):
    """A scope that has both dates."""

    start_date: date
    end_date: date

    @property
    def day_count(self) -> int:
        return (self.end_date - self.start_date).days + 1


def resolve_period(scope: SuggestionScope, today: date) -> Period:
    end_date = scope.end_date or max(today, scope.start_date or today)
    start_date = scope.start_date or end_date - timedelta(days=DEFAULT_DAY_COUNT - 1)
    period = Period(box_id=scope.box_id, start_date=start_date, end_date=end_date)
    if period.day_count > MAX_DAY_COUNT:
        raise ApiError(
            ErrorCode.VALIDATION_FAILED,
            "The date range is too long.",
            fields={"startDate": f"The range should have at most {MAX_DAY_COUNT} days"},
        )
    return period


def get_previous_period(period: Period) -> Period:
    offset = timedelta(days=period.day_count)
    return Period(
        box_id=period.box_id,
        start_date=period.start_date - offset,
        end_date=period.end_date - offset,
    )


def list_bucket_dates(period: Period, interval: TrendInterval) -> list[date]:
    """Return each day of `period`, or the Monday of each week that it overlaps."""
    days = [period.start_date + timedelta(days=offset) for offset in range(period.day_count)]
    if interval is TrendInterval.DAY:
        return days
    return sorted({day - timedelta(days=day.weekday()) for day in days})
