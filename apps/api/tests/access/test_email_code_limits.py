import time
from datetime import timedelta
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from tests.support.servers import run_concurrently
from tests.support.smtp import simulate_mail_outage
from tests.support.submitter import Submitter, get_error
from unsaid.app import create_app
from unsaid.core.config import RateLimit, RateLimits

EMAIL = "maya@example.edu"
IP_ADDRESS_LIMIT = 10


@pytest.fixture
def settings(settings):
    rate_limits = RateLimits(email_codes_per_ip_address=RateLimit(count=IP_ADDRESS_LIMIT))
    return settings.model_copy(update={"rate_limits": rate_limits})


@pytest.fixture
def box_settings():
    return {"emailMode": "any"}


@pytest.fixture
def other_submitter(client, box):
    """Another connection from the IP address of `submitter`."""
    return Submitter(client, box["slug"])


@pytest.fixture
def third_attempt(submitter, mailer):
    return [submitter.start_email_attempt(mailer, EMAIL) for _ in range(3)][-1]


def test_a_recipient_gets_three_codes_across_boxes_and_clients(client, box, other_box, mailer):
    slugs = [box["slug"], other_box["slug"]] * 3

    run_concurrently(lambda index: Submitter(client, slugs[index]).request_email_code(EMAIL), 6)

    assert len(mailer.sent) == 3


@pytest.mark.usefixtures("third_attempt")
def test_the_fourth_request_of_one_connection_is_rate_limited(submitter):
    assert get_error(submitter.request_email_code(EMAIL.upper())) == (429, "rate_limited")


@pytest.mark.usefixtures("third_attempt")
def test_the_recipient_limit_ends_after_ten_minutes(submitter, mailer, time_machine):
    time_machine.move_to(timedelta(minutes=10))

    submitter.request_email_code(EMAIL)

    assert len(mailer.sent) == 4


@pytest.mark.parametrize("earlier_request_count", [0, 1, 3])
def test_responses_do_not_reveal_the_requests_of_another_connection(
    submitter, other_submitter, time_machine, earlier_request_count
):
    for _ in range(earlier_request_count):
        submitter.request_email_code(EMAIL)
    time_machine.move_to(round(time.time()) + 120, tick=False)

    responses = [other_submitter.request_email_code(EMAIL) for _ in range(4)]

    assert [response.status_code for response in responses] == [201, 201, 201, 429]
    assert responses[-1].headers["Retry-After"] == "600"


@pytest.mark.usefixtures("third_attempt")
def test_a_guess_does_not_reveal_that_no_code_was_sent(other_submitter, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _: 111111)
    attempt = other_submitter.request_email_code(EMAIL).json()

    response = other_submitter.verify_email_code(**attempt, code="222222")

    assert get_error(response) == (403, "wrong_email_code")


@pytest.mark.usefixtures("third_attempt")
def test_an_unsent_code_grants_no_access(other_submitter, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _: 111111)
    attempt = other_submitter.request_email_code(EMAIL).json()

    response = other_submitter.verify_email_code(**attempt, code="111111")

    assert get_error(response) == (403, "email_code_expired")


def test_an_unsent_code_does_not_cancel_the_last_one(submitter, other_submitter, third_attempt):
    other_submitter.request_email_code(EMAIL)

    assert submitter.verify_email_code(**third_attempt).status_code == 200


def test_a_request_that_sends_no_mail_is_not_answered_early(settings, services, box, mailer):
    response_seconds = 0.1
    settings = settings.model_copy(update={"email_code_response_seconds": response_seconds})

    with TestClient(create_app(settings, services)) as client:
        responses = [Submitter(client, box["slug"]).request_email_code(EMAIL) for _ in range(4)]

    assert len(mailer.sent) == 3
    assert responses[-1].elapsed >= timedelta(seconds=response_seconds)


def test_a_request_can_be_retried_after_many_failed_deliveries(submitter, mailer):
    request_id = str(uuid4())
    with simulate_mail_outage(mailer):
        for _ in range(4):
            submitter.request_email_code(EMAIL, requestId=request_id)

    submitter.request_email_code(EMAIL, requestId=request_id)

    assert len(mailer.sent) == 1


def test_an_ip_address_is_limited_across_recipients(submitter):
    emails = [f"student{index}@example.edu" for index in range(IP_ADDRESS_LIMIT + 1)]

    status_codes = [submitter.request_email_code(email).status_code for email in emails]

    assert status_codes == [201] * IP_ADDRESS_LIMIT + [429]
