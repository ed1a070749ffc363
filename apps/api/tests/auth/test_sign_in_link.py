import re
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import func, select

from tests.support.factories import build_bearer_headers
from tests.support.servers import run_concurrently
from unsaid.accounts.models import Owner
from unsaid.app import create_app
from unsaid.auth.models import OwnerSession, SignInToken
from unsaid.core.clock import get_current_time
from unsaid.core.config import RateLimit, RateLimits
from unsaid.core.encryption import hash_token

EMAIL = "maya@northwind.example"


def request_token(client, mailer, email=EMAIL):
    client.post("/auth/link", json={"email": email}).raise_for_status()
    return re.search(r"#token=([\w-]+)", mailer.sent[-1].text)[1]


def verify_token(client, token, time_zone="Europe/London"):
    return client.post("/auth/verify", json={"token": token, "timeZone": time_zone})


def get_account(client, sign_in_response):
    headers = build_bearer_headers(sign_in_response.json()["sessionToken"])
    return client.get("/account", headers=headers).json()


def test_first_sign_in_creates_a_free_account(client, mailer):
    token = request_token(client, mailer)

    account = get_account(client, verify_token(client, token, "Asia/Kolkata"))

    assert account["email"] == EMAIL
    assert account["plan"] == "free"
    assert account["timeZone"] == "Asia/Kolkata"


def test_both_mail_parts_carry_the_token_in_the_url_fragment(client, mailer):
    token = request_token(client, mailer)

    [mail] = mailer.sent
    assert mail.to == EMAIL
    assert f"https://unsaid.example/sign-in#token={token}" in mail.text
    assert f"https://unsaid.example/sign-in#token={token}" in mail.html


def test_email_case_and_spaces_reach_the_same_account(client, mailer, factory):
    owner = factory.create_owner(email=EMAIL)
    token = request_token(client, mailer, " Maya@Northwind.EXAMPLE\n")

    account = get_account(client, verify_token(client, token))

    assert account["id"] == str(owner.id)


def test_known_and_unknown_emails_get_the_same_response(client, owner):
    known = client.post("/auth/link", json={"email": owner.email})
    unknown = client.post("/auth/link", json={"email": EMAIL})

    assert known.status_code == unknown.status_code == 204
    assert known.headers == unknown.headers


def test_requesting_a_link_creates_no_account(client, mailer, database):
    request_token(client, mailer)

    assert database.scalar(select(func.count(Owner.id))) == 0


@pytest.mark.parametrize("email", ["", "maya", "maya@", "a@b.example\r\nBcc: c@d.example"])
def test_invalid_email_is_refused(client, mailer, email):
    response = client.post("/auth/link", json={"email": email})

    assert response.status_code == 422
    assert response.json()["fields"] == {"email": "String should be a valid email address"}
    assert not mailer.sent


def test_token_works_once(client, mailer):
    token = request_token(client, mailer)
    verify_token(client, token)

    response = verify_token(client, token)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_sign_in_token")


def test_concurrent_requests_spend_a_token_once(live_client, mailer):
    token = request_token(live_client, mailer)

    responses = run_concurrently(lambda _: verify_token(live_client, token), 8)

    assert sorted(response.status_code for response in responses) == [200] + [400] * 7


def test_concurrent_first_sign_ins_create_one_account(live_client, mailer):
    tokens = [request_token(live_client, mailer) for _ in range(4)]

    responses = run_concurrently(lambda index: verify_token(live_client, tokens[index]), 4)

    assert len({get_account(live_client, response)["id"] for response in responses}) == 1


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(14, 200), (15, 400)])
def test_token_expires_after_15_minutes(client, mailer, time_machine, age_minutes, expected_status):
    token = request_token(client, mailer)
    time_machine.move_to(get_current_time() + timedelta(minutes=age_minutes))

    assert verify_token(client, token).status_code == expected_status


def test_sign_in_token_is_stored_hashed(client, mailer, database):
    token = request_token(client, mailer)

    assert database.scalar(select(SignInToken.token_hash)) == hash_token(token)


def test_session_token_is_stored_hashed(client, mailer, database):
    session_token = verify_token(client, request_token(client, mailer)).json()["sessionToken"]

    assert database.scalar(select(OwnerSession.token_hash)) == hash_token(session_token)


def test_unknown_time_zone_keeps_the_stored_one(client, mailer, factory):
    factory.create_owner(email=EMAIL, time_zone="Europe/Paris")

    response = verify_token(client, request_token(client, mailer), "GMT+05:30")

    assert get_account(client, response)["timeZone"] == "Europe/Paris"


def test_sixth_link_for_one_recipient_is_rate_limited(client, mailer):
    for _ in range(5):
        request_token(client, mailer)

    response = client.post("/auth/link", json={"email": EMAIL.upper()})

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert response.headers["Retry-After"] == str(response.json()["retryAfterSeconds"])
    assert len(mailer.sent) == 5


def test_links_for_many_recipients_are_limited_by_ip_address(settings, services, database):
    rate_limits = RateLimits(sign_ins_per_ip_address=RateLimit(count=1))
    app = create_app(settings.model_copy(update={"rate_limits": rate_limits}), services)

    with TestClient(app) as client:
        responses = [client.post("/auth/link", json={"email": f"{name}{EMAIL}"}) for name in "ab"]

    assert [response.status_code for response in responses] == [204, 429]


def test_signing_in_after_deletion_gives_an_empty_account(client, mailer, factory, owner, headers):
    factory.create_box(owner)
    client.delete("/account", headers=headers)

    account = get_account(client, verify_token(client, request_token(client, mailer, owner.email)))

    assert account["id"] != str(owner.id)
    assert account["usage"]["boxCount"] == 0
