"""A production process whose SMTP server is down at first."""

import socket

import pytest

from tests.support.smtp import create_tls_context, run_smtp_server
from tests.support.submitter import get_error
from unsaid.boxes.models import EmailMode

EMAIL = "maya@example.edu"
# More than either route's limit per recipient.
FAILED_REQUEST_COUNT = 6


@pytest.fixture
def refusing_socket():
    """Bound but not listening, so its port refuses connections and nothing else can take it."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket


@pytest.fixture
def smtp_port(refusing_socket):
    return refusing_socket.getsockname()[1]


@pytest.fixture
def production_environment(production_environment, smtp_port):
    return production_environment | {"SMTP_PORT": str(smtp_port)}


@pytest.mark.parametrize("path", ["/auth/link", "/public/boxes/staff/email-codes"])
def test_request_gets_a_clear_error_and_succeeds_once_smtp_is_back(
    production_server, factory, owner, refusing_socket, smtp_port, certificate_path, path
):
    factory.create_box(owner, slug="staff", email_mode=EmailMode.ANY)

    def request_mail():
        headers = {"X-Connection-Id": "one-phone"}
        return production_server.client.post(path, json={"email": EMAIL}, headers=headers)

    errors = {get_error(request_mail()) for _ in range(FAILED_REQUEST_COUNT)}
    refusing_socket.close()
    with run_smtp_server(smtp_port, tls_context=create_tls_context(certificate_path)) as server:
        request_mail().raise_for_status()

    assert errors == {(503, "mail_unavailable")}
    assert [message["To"] for message in server.messages] == [EMAIL]
