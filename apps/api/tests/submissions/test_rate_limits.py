from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.submitter import Submitter, get_error
from unsaid.core.config import RateLimit, RateLimits

IP_ADDRESS_LIMIT = 8


@pytest.fixture
def settings(settings):
    rate_limits = RateLimits(
        submissions_per_ip_address=RateLimit(count=IP_ADDRESS_LIMIT),
        thread_lookups_per_ip_address=RateLimit(count=IP_ADDRESS_LIMIT),
        follow_ups_per_thread=RateLimit(count=1),
    )
    return settings.model_copy(update={"rate_limits": rate_limits})


def submit_suggestions(submitter, request_count, **fields):
    return [submitter.submit_suggestion(**fields).status_code for _ in range(request_count)]


def test_the_sixth_submission_of_a_connection_is_refused(submitter):
    assert submit_suggestions(submitter, 6) == [201] * 5 + [429]


@pytest.mark.parametrize(("minutes", "expected"), [(9, 429), (11, 201)])
def test_the_window_is_ten_minutes(submitter, time_machine, minutes, expected):
    submit_suggestions(submitter, 5)

    time_machine.move_to(timedelta(minutes=minutes))

    assert submitter.submit_suggestion().status_code == expected


def test_each_box_has_its_own_limit(client, submitter, factory, owner):
    other_box_submitter = Submitter(client, factory.create_box(owner).slug)
    other_box_submitter.headers = submitter.headers

    submit_suggestions(submitter, 5)

    assert submit_suggestions(other_box_submitter, 5) == [201] * 5


def test_clients_without_a_connection_id_share_one_limit_per_ip_address(live_client, box):
    first = Submitter(live_client, box.slug, "192.0.2.1")
    second = Submitter(live_client, box.slug, "192.0.2.2")
    del first.headers["X-Connection-Id"], second.headers["X-Connection-Id"]

    assert submit_suggestions(first, 6) == [201] * 5 + [429]
    assert second.submit_suggestion().status_code == 201


def test_new_connection_ids_stop_at_the_limit_of_their_ip_address(live_client, box):
    ip_addresses = ["192.0.2.1"] * (IP_ADDRESS_LIMIT + 1) + ["192.0.2.2"]

    status_codes = [
        Submitter(live_client, box.slug, ip_address).submit_suggestion().status_code
        for ip_address in ip_addresses
    ]

    assert status_codes == [201] * IP_ADDRESS_LIMIT + [429, 201]


def test_a_refused_connection_does_not_exhaust_its_ip_address(client, box, submitter):
    submit_suggestions(submitter, IP_ADDRESS_LIMIT + 1)

    assert Submitter(client, box.slug).submit_suggestion().status_code == 201


def test_replays_are_not_counted(submitter, reply_token):
    assert submit_suggestions(submitter, 6, replyToken=reply_token) == [201] * 6
    assert submit_suggestions(submitter, 5) == [201] * 4 + [429]


def test_follow_ups_are_limited_but_their_replays_are_not(
    client, submitter, reply_token, thread_headers
):
    submitter.submit_suggestion(replyToken=reply_token)
    first, second = ({"id": str(uuid4()), "body": "Any news?"} for _ in range(2))

    status_codes = [
        client.post("/public/thread/messages", json=message, headers=thread_headers).status_code
        for message in (first, second, first)
    ]

    assert status_codes == [201, 429, 201]
    assert len(client.get("/public/thread", headers=thread_headers).json()["messages"]) == 1


def test_reply_token_lookups_are_limited(client, thread_headers):
    for _ in range(IP_ADDRESS_LIMIT):
        client.get("/public/thread", headers=thread_headers)

    assert get_error(client.get("/public/thread", headers=thread_headers)) == (429, "rate_limited")
