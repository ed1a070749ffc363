"""Formatting helpers for the templates."""

from datetime import datetime, timedelta

from unsaid.core.clock import get_current_time

# Black and white text have equal WCAG contrast on a background of this relative luminance.
_EQUAL_CONTRAST_LUMINANCE = 0.179


def format_count(count: int, singular: str, plural: str) -> str:
    return f"{count} {singular if count == 1 else plural}"


def format_reply_token(reply_token: str) -> str:
    """Return four groups of five characters and one of six, as the app shows it."""
    groups = [reply_token[index : index + 5] for index in range(0, 20, 5)]
    return " ".join([*groups, reply_token[20:]])


def format_age(timestamp: datetime) -> str:
    """Return a relative time, because the server does not know the reader's time zone."""
    age = get_current_time() - timestamp
    if age < timedelta(hours=1):
        return "in the last hour"
    if age < timedelta(days=1):
        return f"about {format_count(age // timedelta(hours=1), 'hour', 'hours')} ago"
    return f"{format_count(age.days, 'day', 'days')} ago"


def get_contrast_color(background_color: str) -> str:
    """Return black or white, whichever has more contrast on `background_color` (#RRGGBB)."""
    red, green, blue = map(_linearize_channel, bytes.fromhex(background_color.removeprefix("#")))
    luminance = 0.2126 * red + 0.7152 * green + 0.0722 * blue
    return "#000000" if luminance > _EQUAL_CONTRAST_LUMINANCE else "#FFFFFF"


def _linearize_channel(channel: int) -> float:
    value = channel / 255
    return value / 12.92 if value <= 0.04045 else float(((value + 0.055) / 1.055) ** 2.4)
