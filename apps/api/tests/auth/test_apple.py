import jwt
import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient
from sqlalchemy import select

from dev.apple import FakeApple
from tests.support.factories import build_bearer_headers
from tests.support.servers import serve_app
from unsaid.accounts.models import Owner
from unsaid.app import create_app
from unsaid.core.context import Services


@pytest.fixture(autouse=True)
def reset_refresh_tokens(apple):
    apple.active_refresh_tokens.clear()


@pytest.fixture
def client_during_outage(settings, mailer, apple, database):
    """A client of an application for which each of Apple's endpoints fails."""
    with serve_app(FastAPI()) as failing_url:
        services = Services(mailer=mailer, apple=apple.create_client(failing_url))
        with TestClient(create_app(settings, services)) as client:
            yield client


def sign_in(client, credentials, **overrides):
    body = {**credentials.model_dump(by_alias=True), "timeZone": "UTC", **overrides}
    return client.post("/auth/apple", json=body)


def get_headers(sign_in_response):
    return build_bearer_headers(sign_in_response.json()["sessionToken"])


def get_account(client, sign_in_response):
    return client.get("/account", headers=get_headers(sign_in_response)).json()


def assert_refused(response):
    assert (response.status_code, response.json()["code"]) == (400, "invalid_apple_token")


def test_first_sign_in_creates_an_account(client, apple):
    credentials = apple.issue_credentials(email="Robin@iCloud.example")

    account = get_account(client, sign_in(client, credentials, displayName="Robin"))

    assert (account["email"], account["displayName"]) == ("robin@icloud.example", "Robin")


def test_subject_identifies_the_account_when_the_email_is_absent(client, apple, factory):
    owner = factory.create_owner(apple_subject="001")

    response = sign_in(client, apple.issue_credentials(sub="001", email=None))

    assert get_account(client, response)["id"] == str(owner.id)


def test_sign_in_keeps_an_edited_display_name(client, apple, factory):
    factory.create_owner(apple_subject="001", display_name="People team")

    response = sign_in(client, apple.issue_credentials(sub="001"), displayName="Robin")

    assert get_account(client, response)["displayName"] == "People team"


@pytest.mark.parametrize("email_verified", [True, "true"])
def test_verified_email_links_to_the_existing_account(client, apple, owner, email_verified):
    credentials = apple.issue_credentials(email=owner.email, email_verified=email_verified)

    assert get_account(client, sign_in(client, credentials))["id"] == str(owner.id)


@pytest.mark.parametrize("email_verified", [False, "false", None])
def test_unverified_email_is_neither_linked_nor_stored(client, apple, owner, email_verified):
    credentials = apple.issue_credentials(email=owner.email, email_verified=email_verified)

    account = get_account(client, sign_in(client, credentials))

    assert account["id"] != str(owner.id)
    assert account["email"] is None


def test_second_apple_id_with_the_same_email_gets_its_own_account(client, apple, factory):
    owner = factory.create_owner(apple_subject="001")

    response = sign_in(client, apple.issue_credentials(sub="002", email=owner.email))

    assert get_account(client, response)["id"] != str(owner.id)


@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://issuer.example"},
        {"aud": "com.other.app"},
        {"exp": 1},
        {"exp": None},
        {"sub": None},
        {"nonce": "other"},
        {"nonce": None},
    ],
    ids=str,
)
def test_token_with_an_invalid_claim_is_refused(client, apple, claims):
    assert_refused(sign_in(client, apple.issue_credentials(**claims)))


def test_token_signed_with_another_key_is_refused(client, apple, settings):
    other_issuer = FakeApple(settings)
    other_issuer.signing_key_id = apple.signing_key_id
    valid_code = apple.issue_credentials().authorization_code

    assert_refused(sign_in(client, other_issuer.issue_credentials(), authorizationCode=valid_code))


@pytest.mark.parametrize(
    ("algorithm", "key"), [("none", None), ("HS256", jwt.Key.load("k" * 32, "HS256"))]
)
def test_token_with_another_algorithm_is_refused(client, apple, algorithm, key):
    credentials = apple.issue_credentials()
    claims = jwt.decode(credentials.identity_token, options={"verify_signature": False})
    token = jwt.encode(claims, key, algorithm, headers={"kid": apple.signing_key_id})

    assert_refused(sign_in(client, credentials, identityToken=token))


def test_malformed_token_is_refused(client, apple):
    assert_refused(sign_in(client, apple.issue_credentials(), identityToken="not.a.jwt"))


def test_replayed_credentials_are_refused(client, apple):
    credentials = apple.issue_credentials()
    sign_in(client, credentials)

    assert_refused(sign_in(client, credentials))


def test_authorization_code_of_another_user_is_refused(client, apple):
    other_code = apple.issue_credentials(sub="002").authorization_code

    response = sign_in(client, apple.issue_credentials(sub="001"), authorizationCode=other_code)

    assert_refused(response)


def test_refresh_token_is_stored_encrypted(client, apple, database):
    sign_in(client, apple.issue_credentials())

    [refresh_token] = apple.active_refresh_tokens
    assert refresh_token.encode() not in database.scalar(select(Owner.wrapped_apple_refresh_token))


def test_deleting_the_account_revokes_the_refresh_token(client, apple):
    headers = get_headers(sign_in(client, apple.issue_credentials()))

    client.delete("/account", headers=headers)

    assert apple.active_refresh_tokens == set()


def test_sign_in_during_an_apple_outage_can_be_retried(client_during_outage, apple):
    response = sign_in(client_during_outage, apple.issue_credentials())

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_account_is_deleted_during_an_apple_outage(client, client_during_outage, apple, database):
    headers = get_headers(sign_in(client, apple.issue_credentials()))

    response = client_during_outage.delete("/account", headers=headers)

    assert response.status_code == 204
    assert database.scalar(select(Owner)) is None
