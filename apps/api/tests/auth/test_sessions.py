from datetime import timedelta

import pytest

from unsaid.core.clock import get_current_time


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer unknown", "Basic bWF5YQ=="])
def test_request_without_a_session_is_unauthorized(client, authorization):
    response = client.get("/account", headers={"Authorization": authorization})

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")
    assert response.headers["WWW-Authenticate"] == "Bearer"


def test_signing_out_ends_only_that_session(client, factory, owner, headers):
    other_phone_headers = factory.sign_in(owner)

    response = client.delete("/auth/session", headers=headers)

    assert response.status_code == 204
    assert client.get("/account", headers=headers).status_code == 401
    assert client.get("/account", headers=other_phone_headers).status_code == 200


def test_session_expires_after_90_unused_days(client, headers, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=90))

    assert client.get("/account", headers=headers).status_code == 401


def test_using_a_session_extends_it(client, headers, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=89))
    client.get("/account", headers=headers)
    time_machine.shift(timedelta(days=89))

    assert client.get("/account", headers=headers).status_code == 200
