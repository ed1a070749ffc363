from datetime import UTC, datetime

import pytest

from unsaid.core.mail import render_mail
from unsaid.plans.schemas import Usage

SIGN_IN_URL = "https://unsaid.example/sign-in#token=abc"


@pytest.fixture(params=["text", "html"])
def render_body(request):
    """Return a function that renders one of the two bodies of a mail."""
    return lambda template_name, **values: getattr(
        render_mail(template_name, to="sam@example.edu", subject="Subject", **values), request.param
    )


def build_summary_values(level="ok"):
    resets_at = datetime(2027, 2, 1, tzinfo=UTC)
    return {
        "suggestion_count": 12,
        "follow_up_count": 1,
        "flagged_count": 0,
        "monthly_limit": 1000,
        "usage": Usage(submission_count=900, box_count=1, resets_at=resets_at, level=level),
    }


def test_sign_in_mail_has_the_link_and_its_lifetime(render_body):
    body = render_body("sign_in", url=SIGN_IN_URL, lifetime_minutes=15)

    assert SIGN_IN_URL in body
    assert "15 minutes" in body


@pytest.mark.parametrize("white_label", [False, True])
def test_code_mail_names_the_product_unless_white_label(render_body, white_label):
    body = render_body("email_code", code="481902", lifetime_minutes=10, white_label=white_label)

    assert "481902" in body
    assert ("unsaid" in body.lower()) is not white_label


def test_code_mail_has_no_link_or_remote_resource(render_body):
    body = render_body("email_code", code="481902", lifetime_minutes=10, white_label=False)

    assert "//" not in body


def test_summary_pluralizes_counts_and_omits_zero(render_body):
    body = render_body("daily_summary", **build_summary_values())

    assert "new suggestions\n" in body
    assert "new follow-up\n" in body
    assert "flagged" not in body


def test_summary_has_no_warning_at_low_usage(render_body):
    assert "limit" not in render_body("daily_summary", **build_summary_values())


@pytest.mark.parametrize(
    ("level", "expected_text"),
    [("warning", "starts again on 1 February"), ("reached", "paused until 1 February")],
)
def test_summary_warning_names_the_reset_date(render_body, level, expected_text):
    assert expected_text in render_body("daily_summary", **build_summary_values(level))
