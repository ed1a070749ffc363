import socket

import pytest
from aiosmtpd.smtp import AuthResult

from tests.support.smtp import create_tls_context, run_smtp_server
from unsaid.core.errors import ApiError, ErrorCode
from unsaid.core.mail import Mail, SmtpMailer

pytestmark = pytest.mark.anyio

MAIL = Mail(to="maya@northwind.example", subject="Café", text="Plain ü", html="<p>Rich ü</p>")


@pytest.fixture(autouse=True)
def trust_certificate(monkeypatch, certificate_path):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))


def create_mailer(port, **overrides):
    defaults = {"security": "starttls", "username": None, "password": None, "timeout_seconds": 30}
    return SmtpMailer(
        host="127.0.0.1", port=port, sender="no-reply@unsaid.example", **defaults | overrides
    )


async def assert_send_fails(mailer):
    with pytest.raises(ApiError) as raised:
        await mailer.send(MAIL)
    assert raised.value.code is ErrorCode.MAIL_UNAVAILABLE


async def test_mail_arrives_over_starttls_with_text_and_html(smtp_server):
    await create_mailer(smtp_server.port).send(MAIL)

    [message] = smtp_server.messages
    assert (message["To"], message["Subject"]) == (MAIL.to, MAIL.subject)
    assert message.get_body(["plain"]).get_content().strip() == MAIL.text
    assert message.get_body(["html"]).get_content().strip() == MAIL.html


async def test_mail_arrives_over_implicit_tls(certificate_path):
    with run_smtp_server(ssl_context=create_tls_context(certificate_path)) as server:
        await create_mailer(server.port, security="tls").send(MAIL)

    assert len(server.messages) == 1


async def test_mailer_authenticates_with_its_credentials(certificate_path):
    def check_credentials(server, session, envelope, mechanism, credentials):
        return AuthResult(success=credentials == (b"unsaid", b"secret"), handled=False)

    with run_smtp_server(
        tls_context=create_tls_context(certificate_path),
        authenticator=check_credentials,
        auth_required=True,
    ) as server:
        await create_mailer(server.port, username="unsaid", password="secret").send(MAIL)

    assert len(server.messages) == 1


async def test_server_without_tls_receives_nothing():
    with run_smtp_server() as server:
        await assert_send_fails(create_mailer(server.port))

    assert server.messages == []


async def test_server_with_an_untrusted_certificate_receives_nothing(smtp_server, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    await assert_send_fails(create_mailer(smtp_server.port))

    assert smtp_server.messages == []


async def test_unresponsive_server_times_out():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        await assert_send_fails(create_mailer(listener.getsockname()[1], timeout_seconds=0.05))


async def test_refusal_is_logged_without_the_recipient(smtp_server, caplog):
    smtp_server.is_refusing = True

    await assert_send_fails(create_mailer(smtp_server.port))

    assert "SMTPDataError" in caplog.text
    assert MAIL.to not in caplog.text
