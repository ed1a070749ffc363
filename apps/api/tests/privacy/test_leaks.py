"""Searches the log and the database of a production process for traces of a submitter."""

import hashlib
import re
from datetime import datetime

import httpx2
import pytest

from tests.privacy.traffic import BODY, DISPLAY_NAME, FOLLOW_UP, PASSWORD, SubmitterTraffic
from tests.support.database import dump_database, simulate_missing_table, terminate_connections
from tests.support.factories import build_bearer_headers
from tests.support.routes import INTEGRATOR_ROUTES, OWNER_ROUTES, PUBLIC_ROUTES
from tests.support.sockets import SocketClient, open_websocket
from unsaid.core.clock import floor_to_hour
from unsaid.core.server import MAX_BODY_BYTES
from unsaid.plans.models import Plan

TIMESTAMP = re.compile(r"\d{4}-\d\d-\d\d[T ]\d\d:\d\d:\d\d[.\d]*(?:Z|[+-][:\d]+)")


@pytest.fixture
def production_environment(production_environment):
    """Resent requests must reach the SMTP server instead of the rate limit."""
    return production_environment | {"RATE_LIMITS__EMAIL_CODES_PER_RECIPIENT__COUNT": "100"}


@pytest.fixture
def owner(factory):
    return factory.create_owner(plan=Plan.ENTERPRISE, time_zone="Asia/Kolkata")


@pytest.fixture
def box(client, headers):
    box_settings = {
        "question": "What should we change?",
        "status": "active",
        "identityMode": "optional_name",
        "password": PASSWORD,
        "emailMode": "domains",
        "allowedDomains": ["example.edu"],
    }
    return client.post("/boxes", json=box_settings, headers=headers).raise_for_status().json()


@pytest.fixture
def traffic(production_server, smtp_server, box):
    return SubmitterTraffic(production_server, smtp_server, box)


@pytest.fixture
def read_owner_data(production_server, factory, owner, headers, box):
    """Return a function that joins the owner's socket events and every GET route's response."""
    key_headers = build_bearer_headers(factory.create_api_key(owner))
    paths = [path for method, path in OWNER_ROUTES + INTEGRATOR_ROUTES if method == "GET"]

    def read_responses():
        suggestions = client.get("/suggestions", headers=headers).json()["items"]
        texts = [str(socket.list_events())]
        for path in paths:
            for resource in suggestions if "/suggestions/{id}" in path else [box]:
                credentials = key_headers if path.startswith("/v1/") else headers
                response = client.get(path.format(**resource), headers=credentials)
                texts.append(response.raise_for_status().text)
        return "\n".join(texts)

    with (
        httpx2.Client(base_url=production_server.url, timeout=30, trust_env=False) as client,
        open_websocket(production_server.url) as connection,
    ):
        socket = SocketClient(connection, {"sessionToken": factory.create_session_token(owner)})
        assert socket.emit("box:join", {"boxId": box["id"]}) == {"ok": True}
        yield read_responses


def find_values(values, text):
    """Return the `values` that occur in `text`, as text or as the hexadecimal of a bytea column."""
    text = text.lower()
    return {value for value in values if value.lower() in text or value.encode().hex() in text}


def find_unsalted_hashes(values, text):
    return {value for value in values if hashlib.sha256(value.encode()).hexdigest() in text}


def find_timestamps(text):
    return {datetime.fromisoformat(match) for match in TIMESTAMP.findall(text)}


def resend_with_failures(traffic, database, smtp_server):
    """Resend every request under each kind of failure, and return the status codes."""
    requests = list(traffic.requests)
    status_codes = set()
    for request in requests:
        if request.content:
            invalid_content = re.sub(rb"(?i)distinctive", rb"\g<0>" * 500, request.content)
            oversized_content = request.content + bytes(MAX_BODY_BYTES)
            for content in (request.content[:-1], invalid_content, oversized_content):
                status_codes.add(traffic.resend_request(request, content))

    with simulate_missing_table(database, "boxes"):
        status_codes |= {traffic.resend_request(request) for request in requests}
        assert traffic.send_socket_packets() == {"ok": False, "code": "internal_error"}

    for request in requests:
        traffic.resend_request(requests[0])  # Opens a connection to terminate.
        terminate_connections(database)
        status_codes.add(traffic.resend_request(request))

    smtp_server.is_refusing = True
    for request_code in (traffic.submit_from_app, traffic.submit_from_pages):
        with pytest.raises(httpx2.HTTPStatusError, match="503"):
            request_code()
    return status_codes


def test_log_and_dump_hold_nothing_that_identifies_the_submitter(
    traffic, production_server, smtp_server, database, database_url
):
    traffic.submit_from_app()
    traffic.submit_from_pages()
    traffic.call_remaining_routes()
    assert traffic.send_socket_packets() == {"ok": True}
    dump = dump_database(database_url)
    traffic.withdraw_suggestion()
    status_codes = resend_with_failures(traffic, database, smtp_server)
    dump += dump_database(database_url)
    production_server.stop()
    log = production_server.read_log()

    # The search is valid only if the traffic reached every route and failure.
    assert all(any(map(route.matches_request, traffic.requests)) for route in PUBLIC_ROUTES)
    assert status_codes >= {413, 422, 500, 503}
    assert all(name in log for name in ("UndefinedTable", "OperationalError", "SMTPDataError"))
    assert find_values(traffic.identifying_values, log) == set()
    assert find_values(traffic.identifying_values, dump) == set()


def test_pending_email_code_leaves_no_address_or_unsalted_hash_in_the_dump(traffic, database_url):
    attempt = traffic.request_email_code()

    dump = dump_database(database_url)

    assert attempt["attemptId"] in dump
    assert find_values(traffic.identifying_values, dump) == set()
    assert find_unsalted_hashes(traffic.identifying_values, dump) == set()


def test_owner_receives_only_the_text_and_the_optional_name(traffic, read_owner_data):
    traffic.submit_from_app()
    traffic.submit_from_pages()

    values = find_values(traffic.identifying_values, read_owner_data())

    assert values == {BODY, FOLLOW_UP, DISPLAY_NAME, "distinctive"}


def test_submitting_adds_only_whole_hours_to_the_dump_and_the_owners_data(
    traffic, read_owner_data, database_url, owner
):
    earlier_timestamps = find_timestamps(read_owner_data() + dump_database(database_url))

    traffic.submit_from_app()
    traffic.submit_from_pages()

    timestamps = find_timestamps(read_owner_data() + dump_database(database_url))
    new_timestamps = timestamps - earlier_timestamps
    assert new_timestamps
    for timestamp in new_timestamps:
        assert timestamp == floor_to_hour(timestamp, owner.time_zone)
