from datetime import timedelta

import pytest
from sqlalchemy import select

from tests.support.submitter import Submitter, get_error
from unsaid.access.client import ClientIdentity
from unsaid.access.passwords import check_password_lock
from unsaid.boxes.models import Box
from unsaid.core.config import RateLimit, RateLimits
from unsaid.core.errors import ApiError

PASSWORD = "café au lait"
IP_ADDRESS_LIMIT = 8


@pytest.fixture
def settings(settings):
    limit = RateLimit(count=IP_ADDRESS_LIMIT, window_seconds=900)
    rate_limits = RateLimits(wrong_passwords_per_ip_address=limit)
    return settings.model_copy(update={"rate_limits": rate_limits})


@pytest.fixture
def box_settings():
    return {"password": PASSWORD}


def send_wrong_passwords(submitter, attempt_count):
    return [submitter.verify_password("wrong") for _ in range(attempt_count)]


def test_a_password_ignores_surrounding_spaces_and_unicode_form(submitter):
    assert submitter.verify_password(" cafe\u0301 au lait ").status_code == 200


def test_a_password_is_case_sensitive(submitter):
    assert get_error(submitter.verify_password(PASSWORD.upper())) == (403, "wrong_password")


def test_the_fifth_wrong_password_locks_for_fifteen_minutes(submitter):
    *failures, lock = send_wrong_passwords(submitter, 5)

    assert [failure.json()["remainingAttempts"] for failure in failures] == [4, 3, 2, 1]
    assert get_error(lock) == (429, "password_locked")
    assert lock.json()["retryAfterSeconds"] == 900


@pytest.mark.parametrize(("minutes", "expected"), [(14, 429), (16, 200)])
def test_the_correct_password_is_refused_until_the_lock_expires(
    submitter, time_machine, minutes, expected
):
    send_wrong_passwords(submitter, 5)

    time_machine.move_to(timedelta(minutes=minutes))

    assert submitter.verify_password(PASSWORD).status_code == expected


def test_a_locked_connection_does_not_lock_others_on_its_ip_address(client, box, submitter):
    send_wrong_passwords(submitter, IP_ADDRESS_LIMIT + 1)

    assert Submitter(client, box["slug"]).verify_password(PASSWORD).status_code == 200


def test_new_connection_ids_lock_their_ip_address_but_not_the_box(live_client, box):
    for _ in range(IP_ADDRESS_LIMIT):
        Submitter(live_client, box["slug"], "192.0.2.1").verify_password("wrong")

    same_address = Submitter(live_client, box["slug"], "192.0.2.1").verify_password(PASSWORD)
    other_address = Submitter(live_client, box["slug"], "192.0.2.2").verify_password(PASSWORD)

    assert get_error(same_address) == (429, "password_locked")
    assert other_address.status_code == 200


def test_the_lock_can_be_read_without_a_password(submitter, call_service, database):
    send_wrong_passwords(submitter, 5)
    identity = ClientIdentity("192.0.2.2", submitter.headers["X-Connection-Id"])

    with pytest.raises(ApiError) as error:
        call_service(check_password_lock, database.scalar(select(Box)), identity)

    assert error.value.code == "password_locked"


def test_correct_passwords_never_lock(submitter):
    responses = [submitter.verify_password(PASSWORD) for _ in range(IP_ADDRESS_LIMIT + 1)]

    assert {response.status_code for response in responses} == {200}


def test_a_form_loaded_before_the_password_was_removed_can_continue(submitter, update_box):
    update_box(password=None)

    access_token = submitter.get_password_token("anything")

    assert submitter.submit_suggestion(accessToken=access_token).status_code == 201
