import pytest
from sqlalchemy import select

from tests.support.database import terminate_connections
from tests.support.submitter import get_error
from unsaid.core.errors import ApiError, ErrorCode
from unsaid.core.server import MAX_BODY_BYTES

JSON_HEADERS = {"Content-Type": "application/json"}


def test_every_error_code_has_an_error_status():
    assert all(ApiError(code, "Message.").status_code >= 400 for code in ErrorCode)


def test_unknown_path_is_not_found(client):
    response = client.get("/unknown")

    assert response.status_code == 404
    assert response.json() == {"code": "not_found", "message": "No route matches the path."}


def test_unsupported_method_names_the_allowed_ones(client):
    response = client.put("/auth/link")

    assert get_error(response) == (405, "method_not_allowed")
    assert response.headers["Allow"] == "POST"


@pytest.mark.parametrize(
    "content",
    [b"{", b"\xff\xfe\xfd", b"[]", b"[" * 100_000],
    ids=["truncated", "not UTF-8", "not an object", "deeply nested"],
)
def test_malformed_json_fails_validation(client, content):
    response = client.post("/auth/link", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "validation_failed")


def test_validation_error_names_each_field_in_camel_case(client):
    response = client.post("/auth/verify", json={})

    assert response.json()["fields"] == {"token": "Field required", "timeZone": "Field required"}


def test_validation_error_does_not_echo_the_body(client):
    response = client.post("/auth/link", json={"email": "whistleblower"})

    assert response.status_code == 422
    assert "whistleblower" not in response.text


def test_validation_error_does_not_echo_the_path(client, headers):
    response = client.delete("/api-keys/§", headers=headers)

    assert response.json()["fields"] == {"id": "Input should be a valid UUID"}


def test_oversized_body_is_refused(client):
    response = client.post("/auth/link", content=bytes(MAX_BODY_BYTES + 1), headers=JSON_HEADERS)

    assert get_error(response) == (413, "payload_too_large")


def test_oversized_chunked_body_is_refused(live_client):
    chunks = iter([bytes(MAX_BODY_BYTES), b"x"])

    response = live_client.post("/auth/link", content=chunks, headers=JSON_HEADERS)

    assert get_error(response) == (413, "payload_too_large")


def test_unhandled_exception_does_not_reach_the_client(client, mailer, monkeypatch):
    async def raise_error(mail):
        raise RuntimeError(mail.to)

    monkeypatch.setattr(mailer, "send", raise_error)

    response = client.post("/auth/link", json={"email": "maya@northwind.example"})

    assert get_error(response) == (500, "internal_error")
    assert "maya" not in response.text


def test_connection_lost_after_the_last_query_does_not_fail_the_request(call_service, database):
    async def read_then_lose_connection(context):
        value = await context.session.scalar(select(1))
        terminate_connections(database)
        return value

    assert call_service(read_then_lose_connection) == 1


def test_lost_database_connection_fails_one_request(client, database):
    client.get("/health/database")
    terminate_connections(database)

    assert get_error(client.get("/health/database")) == (503, "service_unavailable")
    assert client.get("/health/database").json() == {"status": "ok"}
