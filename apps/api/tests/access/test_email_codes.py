from collections import Counter
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import select

from tests.support.servers import run_concurrently
from tests.support.submitter import Submitter, get_error
from unsaid.access.models import VerificationAttempt
from unsaid.boxes.models import EmailMode
from unsaid.core.config import RateLimit, RateLimits
from unsaid.core.errors import ApiError, ErrorCode
from unsaid.plans.models import Plan
from unsaid.submissions.models import Suggestion

EMAIL = "maya@example.edu"
IP_ADDRESS_LIMIT = 6


@pytest.fixture
def settings(settings):
    rate_limits = RateLimits(email_codes_per_ip_address=RateLimit(count=IP_ADDRESS_LIMIT))
    return settings.model_copy(update={"rate_limits": rate_limits})


@pytest.fixture
def box_settings():
    return {"emailMode": "domains", "allowedDomains": ["example.edu", "münchen.example"]}


@pytest.fixture
def attempt(submitter, mailer):
    return submitter.start_email_attempt(mailer, EMAIL)


@pytest.fixture
def wrong_attempt(attempt):
    return attempt | {"code": f"{(int(attempt['code']) + 1) % 10**6:06}"}


@pytest.mark.parametrize(
    "domain", ["other.edu", "notexample.edu", "mail.example.edu", "example.edu.other.edu"]
)
def test_another_domain_is_refused_before_any_mail(submitter, mailer, domain):
    response = submitter.request_email_code(f"maya@{domain}")

    assert get_error(response) == (403, "domain_not_allowed")
    assert not mailer.sent


@pytest.mark.parametrize(
    ("email_mode", "email", "expected_domain"),
    [
        ("domains", " Maya@EXAMPLE.edu ", "example.edu"),
        ("domains", "maya@München.example", "münchen.example"),
        ("any", "maya@personal.example", None),
    ],
)
def test_a_suggestion_keeps_the_domain_only_in_domain_mode(
    submitter, mailer, update_box, database, email_mode, email, expected_domain
):
    update_box(emailMode=email_mode)

    submitter.submit_suggestion(accessToken=submitter.get_email_token(mailer, email))

    suggestion = database.scalars(select(Suggestion)).one()
    assert (suggestion.verified, suggestion.verified_domain) == (True, expected_domain)


def test_a_box_without_the_gate_sends_no_mail(submitter, mailer, update_box):
    update_box(emailMode="off")

    assert get_error(submitter.request_email_code(EMAIL)) == (409, "conflict")
    assert not mailer.sent


def test_the_mail_does_not_name_the_box(box, attempt, mailer):
    [mail] = mailer.sent

    assert mail.to == EMAIL
    assert not any(box[name] in repr(mail) for name in ("id", "slug", "question"))


@pytest.mark.parametrize(("plan", "expected"), [(Plan.PRO, True), (Plan.ENTERPRISE, False)])
def test_white_label_removes_our_name_from_the_mail(client, factory, mailer, plan, expected):
    box = factory.create_box(factory.create_owner(plan=plan), email_mode=EmailMode.ANY)

    Submitter(client, box.slug).request_email_code(EMAIL)

    assert ("Unsaid" in repr(mailer.sent[-1])) is expected


def test_an_attempt_holds_neither_the_email_nor_the_code(submitter, mailer, update_box, database):
    update_box(emailMode="any")

    attempt = submitter.start_email_attempt(mailer, EMAIL)

    row = database.execute(select(VerificationAttempt.__table__)).one()
    assert "example.edu" not in repr(tuple(row))
    assert attempt["code"].encode() not in row.code_hash


def test_one_email_has_a_different_hash_in_each_box(client, attempt, other_box, database):
    Submitter(client, other_box["slug"]).request_email_code(EMAIL)

    assert len(set(database.scalars(select(VerificationAttempt.email_hash)))) == 2


def test_a_pasted_code_ignores_separators(submitter, attempt):
    code = f" {attempt['code'][:3]} - {attempt['code'][3:]}\n"

    assert submitter.verify_email_code(**attempt | {"code": code}).status_code == 200


def test_an_incomplete_code_is_a_validation_error(submitter, attempt):
    response = submitter.verify_email_code(**attempt | {"code": "12345"})

    assert response.json()["fields"].keys() == {"code"}


def test_a_code_works_once_and_its_attempt_is_deleted(submitter, attempt, database):
    errors = run_concurrently(lambda _: get_error(submitter.verify_email_code(**attempt)), 4)

    assert Counter(errors) == {(200, None): 1, (403, "email_code_expired"): 3}
    assert database.scalar(select(VerificationAttempt)) is None


@pytest.mark.parametrize(
    ("minutes", "expected"), [(9, (200, None)), (10, (403, "email_code_expired"))]
)
def test_a_code_expires_after_ten_minutes(
    submitter, attempt, database, time_machine, minutes, expected
):
    time_machine.move_to(timedelta(minutes=minutes))

    assert get_error(submitter.verify_email_code(**attempt)) == expected
    assert database.scalar(select(VerificationAttempt)) is None


def test_the_third_try_can_succeed(submitter, attempt, wrong_attempt):
    failures = [submitter.verify_email_code(**wrong_attempt) for _ in range(2)]

    assert [failure.json()["remainingAttempts"] for failure in failures] == [2, 1]
    assert submitter.verify_email_code(**attempt).status_code == 200


def test_concurrent_guesses_get_three_tries(submitter, attempt, wrong_attempt):
    errors = run_concurrently(lambda _: get_error(submitter.verify_email_code(**wrong_attempt)), 10)

    assert Counter(errors) == {(403, "wrong_email_code"): 3, (403, "email_code_expired"): 7}
    assert get_error(submitter.verify_email_code(**attempt)) == (403, "email_code_expired")


def test_a_new_code_cancels_the_old_one(submitter, attempt, mailer):
    new_attempt = submitter.start_email_attempt(mailer, EMAIL.upper())

    assert get_error(submitter.verify_email_code(**attempt)) == (403, "email_code_expired")
    assert submitter.verify_email_code(**new_attempt).status_code == 200


def test_a_failed_delivery_keeps_the_old_code(submitter, attempt, mailer, monkeypatch):
    error = ApiError(ErrorCode.MAIL_UNAVAILABLE, "The email could not be sent.")
    monkeypatch.setattr(mailer, "send", AsyncMock(side_effect=error))

    assert get_error(submitter.request_email_code(EMAIL)) == (503, "mail_unavailable")
    assert submitter.verify_email_code(**attempt).status_code == 200


def test_a_code_does_not_work_in_another_box(client, attempt, other_box):
    response = Submitter(client, other_box["slug"]).verify_email_code(**attempt)

    assert get_error(response) == (403, "email_code_expired")


def test_removing_a_domain_cancels_its_codes(submitter, attempt, update_box):
    update_box(allowedDomains=["other.edu"])

    assert get_error(submitter.verify_email_code(**attempt)) == (403, "email_code_expired")


def test_a_recipient_gets_three_codes_across_boxes(client, submitter, other_box, mailer):
    for _ in range(3):
        submitter.request_email_code(EMAIL)

    response = Submitter(client, other_box["slug"]).request_email_code(EMAIL.upper())

    assert get_error(response) == (429, "rate_limited")
    assert len(mailer.sent) == 3


def test_an_ip_address_is_limited_across_recipients(submitter):
    emails = [f"student{index}@example.edu" for index in range(IP_ADDRESS_LIMIT + 1)]

    status_codes = [submitter.request_email_code(email).status_code for email in emails]

    assert status_codes == [201] * IP_ADDRESS_LIMIT + [429]
