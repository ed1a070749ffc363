import pytest
from sqlalchemy import select

from tests.support.factories import build_bearer_headers
from tests.support.servers import run_concurrently
from unsaid.api_keys.models import ApiKey
from unsaid.api_keys.service import MAX_ACTIVE_KEYS
from unsaid.core.clock import get_current_time
from unsaid.core.encryption import hash_token
from unsaid.plans.models import Plan


@pytest.fixture
def owner(factory):
    return factory.create_owner(plan=Plan.ENTERPRISE)


def create_key(client, headers, label="Dashboard"):
    return client.post("/api-keys", json={"label": label}, headers=headers)


def list_keys(client, headers):
    return client.get("/api-keys", headers=headers).json()["items"]


def call_api(client, key):
    return client.get("/v1/boxes", headers=build_bearer_headers(key))


def test_new_key_reads_the_api(client, headers):
    response = create_key(client, headers)

    assert response.status_code == 201
    assert call_api(client, response.json()["key"]).status_code == 200


def test_key_is_shown_once(client, headers):
    created = create_key(client, headers).json()

    del created["key"]
    assert list_keys(client, headers) == [created]


def test_key_is_stored_hashed(client, database, headers):
    key = create_key(client, headers).json()["key"]

    assert database.scalar(select(ApiKey.key_hash)) == hash_token(key)


def test_list_holds_the_owners_keys_with_active_ones_first(client, factory, owner, headers):
    factory.create_api_key(owner, label="Active")
    factory.create_api_key(owner, label="Revoked", revoked_at=get_current_time())
    factory.create_api_key(factory.create_owner(), label="Foreign")

    assert [key["label"] for key in list_keys(client, headers)] == ["Active", "Revoked"]


@pytest.mark.parametrize("label", [" ", "x" * 61])
def test_invalid_label_is_refused(client, headers, label):
    assert create_key(client, headers, label).status_code == 422


@pytest.mark.parametrize("plan", [Plan.FREE, Plan.PRO])
def test_lower_plan_cannot_create_a_key(client, factory, plan):
    response = create_key(client, factory.sign_in(factory.create_owner(plan=plan)))

    assert (response.status_code, response.json()["code"]) == (403, "plan_required")


def test_key_is_refused_after_a_downgrade(client, factory):
    response = call_api(client, factory.create_api_key(factory.create_owner(plan=Plan.PRO)))

    assert (response.status_code, response.json()["code"]) == (403, "plan_required")


def test_revoked_key_is_unauthorized(client, headers):
    created = create_key(client, headers).json()

    client.delete(f"/api-keys/{created['id']}", headers=headers)

    assert call_api(client, created["key"]).status_code == 401


def test_revoking_twice_changes_nothing(client, headers):
    path = f"/api-keys/{create_key(client, headers).json()['id']}"
    client.delete(path, headers=headers)
    expected_keys = list_keys(client, headers)

    response = client.delete(path, headers=headers)

    assert response.status_code == 204
    assert list_keys(client, headers) == expected_keys


def test_another_owner_cannot_revoke_a_key(client, factory, headers):
    created = create_key(client, headers).json()
    other_headers = factory.sign_in(factory.create_owner(plan=Plan.ENTERPRISE))

    response = client.delete(f"/api-keys/{created['id']}", headers=other_headers)

    assert response.status_code == 404
    assert call_api(client, created["key"]).status_code == 200


def test_concurrent_creates_stop_at_the_limit(live_client, headers):
    responses = run_concurrently(lambda _: create_key(live_client, headers), MAX_ACTIVE_KEYS + 2)

    error_codes = [response.json()["code"] for response in responses if response.is_error]
    assert error_codes == ["api_key_limit_reached"] * 2


def test_revoked_keys_do_not_count_toward_the_limit(client, factory, owner, headers):
    for _ in range(MAX_ACTIVE_KEYS):
        factory.create_api_key(owner, revoked_at=get_current_time())

    assert create_key(client, headers).status_code == 201
