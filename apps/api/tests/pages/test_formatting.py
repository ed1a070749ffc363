from datetime import timedelta

import pytest

from unsaid.core.clock import get_current_time
from unsaid.pages.formatting import format_age, format_reply_token, get_contrast_color


def test_reply_token_is_split_into_five_groups():
    assert format_reply_token("7K2M9XQ4TB0HV6RD8WN3FJ5CZA") == "7K2M9 XQ4TB 0HV6R D8WN3 FJ5CZA"


@pytest.mark.parametrize(
    ("age", "expected"),
    [
        (timedelta(minutes=30), "in the last hour"),
        (timedelta(hours=1), "about 1 hour ago"),
        (timedelta(hours=23), "about 23 hours ago"),
        (timedelta(days=1), "1 day ago"),
        (timedelta(days=40), "40 days ago"),
    ],
)
def test_age_uses_the_largest_whole_unit(age, expected):
    assert format_age(get_current_time() - age) == expected


@pytest.mark.parametrize(
    ("background_color", "expected"),
    [
        ("#2F5FD0", "#FFFFFF"),
        ("#F4C84A", "#000000"),
        ("#757575", "#FFFFFF"),
        ("#777777", "#000000"),
    ],
)
def test_text_color_has_the_higher_contrast(background_color, expected):
    assert get_contrast_color(background_color) == expected
