from datetime import UTC, datetime, timedelta
from unittest.mock import patch

import pytest

from tests.support.servers import run_concurrently
from unsaid.accounts.models import Owner
from unsaid.core.errors import ApiError, ErrorCode
from unsaid.jobs import daily_summary
from unsaid.jobs.daily_summary import send_daily_summaries
from unsaid.submissions.models import Moderation

DUE_AT = datetime(2027, 3, 27, 8, tzinfo=UTC)


@pytest.fixture(autouse=True)
def move_to_due_time(time_machine):
    time_machine.move_to(DUE_AT)


@pytest.fixture
def owner(factory):
    return factory.create_owner(next_summary_at=DUE_AT)


@pytest.fixture
def box(factory, owner):
    return factory.create_box(owner, question="How is the canteen?")


def test_summary_counts_suggestions_follow_ups_and_flagged_threads(call_service, factory, box):
    for columns in [{}] * 3 + [{"has_follow_up": True}] * 2 + [{"moderation": Moderation.FLAGGED}]:
        factory.create_suggestion(box, **columns)

    with patch.object(daily_summary, "render_mail", wraps=daily_summary.render_mail) as render_mail:
        call_service(send_daily_summaries)

    expected_counts = {"suggestion_count": 3, "follow_up_count": 2, "flagged_count": 1}
    assert render_mail.call_args.kwargs.items() >= expected_counts.items()


def test_summary_holds_no_text_of_a_box_or_suggestion(call_service, factory, mailer, owner, box):
    factory.create_suggestion(box, "The canteen is too loud.")

    call_service(send_daily_summaries)

    [mail] = mailer.sent
    assert mail.to == owner.email
    assert "canteen" not in mail.subject + mail.text + mail.html


def test_summary_warns_near_the_monthly_limit(call_service, factory, mailer, owner, box):
    factory.create_suggestion(box)
    factory.create_usage(owner, 43)

    call_service(send_daily_summaries)

    assert "43 of" in mailer.sent[0].text


def test_read_and_hidden_threads_are_not_new(call_service, factory, mailer, box):
    factory.create_suggestion(box, read=True)
    factory.create_suggestion(box, moderation=Moderation.HIDDEN)

    call_service(send_daily_summaries)

    assert not mailer.sent


def test_suggestion_is_reported_once(call_service, factory, mailer, box, time_machine):
    factory.create_suggestion(box)
    call_service(send_daily_summaries)
    time_machine.shift(timedelta(days=1))

    call_service(send_daily_summaries)

    assert len(mailer.sent) == 1


@pytest.mark.parametrize(("elapsed_hours", "expected_mail_count"), [(23, 1), (24, 2)])
def test_later_suggestion_is_reported_in_the_next_summary(
    call_service, factory, mailer, box, time_machine, elapsed_hours, expected_mail_count
):
    factory.create_suggestion(box)
    call_service(send_daily_summaries)
    factory.create_suggestion(box)
    time_machine.shift(timedelta(hours=elapsed_hours))

    call_service(send_daily_summaries)

    assert len(mailer.sent) == expected_mail_count


@pytest.mark.parametrize(
    "columns",
    [{"daily_summary_enabled": False}, {"email": None}, {"next_summary_at": None}],
    ids=str,
)
def test_ineligible_owner_gets_no_summary(call_service, factory, mailer, columns):
    owner = factory.create_owner(**{"next_summary_at": DUE_AT, **columns})
    factory.create_suggestion(factory.create_box(owner))

    call_service(send_daily_summaries)

    assert not mailer.sent


@pytest.mark.parametrize(
    ("time_zone", "expected"),
    [("Asia/Kolkata", "2027-03-28T08:00+05:30"), ("Europe/London", "2027-03-28T08:00+01:00")],
    ids=["half-hour offset", "daylight saving starts overnight"],
)
def test_summary_is_scheduled_for_8_in_local_time(
    call_service, database, factory, time_zone, expected
):
    owner = factory.create_owner(time_zone=time_zone)

    call_service(send_daily_summaries)

    assert database.get(Owner, owner.id).next_summary_at == datetime.fromisoformat(expected)


def test_concurrent_workers_send_each_summary_once(call_service, factory, mailer):
    owners = [factory.create_owner(next_summary_at=DUE_AT) for _ in range(6)]
    for owner in owners:
        factory.create_suggestion(factory.create_box(owner))

    run_concurrently(lambda _: call_service(send_daily_summaries), 3)

    assert sorted(mail.to for mail in mailer.sent) == sorted(owner.email for owner in owners)


def test_failed_summary_carries_over_to_the_next_day(
    call_service, factory, mailer, box, time_machine
):
    factory.create_suggestion(box)
    error = ApiError(ErrorCode.MAIL_UNAVAILABLE, "The email could not be sent.")
    with patch.object(mailer, "send", side_effect=error), pytest.raises(ApiError):
        call_service(send_daily_summaries)
    time_machine.shift(timedelta(days=1))

    call_service(send_daily_summaries)

    assert len(mailer.sent) == 1
