"""A real SMTP server on loopback, with a self-signed certificate."""

import email
import email.policy
import ssl
from contextlib import contextmanager
from datetime import timedelta
from ipaddress import ip_address
from unittest.mock import patch

from aiosmtpd.controller import Controller
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from tests.support.servers import find_free_port
from unsaid.core.clock import get_current_time
from unsaid.core.errors import ApiError, ErrorCode


def write_certificate(path):
    """Write a private key and its certificate for 127.0.0.1 to one PEM file."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=127.0.0.1")
    certificate = (
        x509.CertificateBuilder()
        .subject_name(name)
        .issuer_name(name)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(get_current_time() - timedelta(days=1))
        .not_valid_after(get_current_time() + timedelta(days=1))
        .add_extension(
            x509.SubjectAlternativeName([x509.IPAddress(ip_address("127.0.0.1"))]), critical=False
        )
        .sign(key, SHA256())
    )
    key_pem = key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    path.write_bytes(key_pem + certificate.public_bytes(Encoding.PEM))


def create_tls_context(certificate_path):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path)
    return context


class SmtpServer:
    """Records each message. Set `is_refusing` to answer with an error that quotes the recipient."""

    def __init__(self, port):
        self.port = port
        self.messages = []
        self.is_refusing = False

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        if self.is_refusing:
            return f"550 No mailbox for {envelope.rcpt_tos[0]}"
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"

    def get_latest_text(self):
        return self.messages[-1].get_body(["plain"]).get_content()


@contextmanager
def run_smtp_server(port=None, **controller_options):
    server = SmtpServer(port or find_free_port())
    controller = Controller(
        server, "127.0.0.1", server.port, ready_timeout=30, **controller_options
    )
    controller.start()
    try:
        yield server
    finally:
        controller.stop()


def simulate_mail_outage(mailer):
    """Make the in-memory `mailer` fail as `SmtpMailer` does, for the duration of a `with` block."""
    error = ApiError(ErrorCode.MAIL_UNAVAILABLE, "The email could not be sent.")
    return patch.object(mailer, "send", side_effect=error)
