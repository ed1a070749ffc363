"""The settings and safety rules that apply only in production."""

from email.utils import parseaddr
from ipaddress import ip_network

from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePrivateKey
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import Field, PositiveFloat, SecretStr, field_validator

from unsaid.core.apple import APPLE_ISSUER
from unsaid.core.config import Settings
from unsaid.core.mail import SmtpSecurity
from unsaid.core.schemas import normalize_email

# 32 random bytes have about 30 distinct values. Far fewer indicates a typed placeholder.
MIN_DISTINCT_KEY_BYTES = 16


class ProductionSettings(Settings):
    forwarded_allow_ips: str = "127.0.0.1,::1"

    mail_from: str
    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: SmtpSecurity = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_timeout_seconds: PositiveFloat = 10

    apple_url: str = APPLE_ISSUER
    apple_key_id: str
    apple_private_key: SecretStr

    @field_validator("master_key")
    @classmethod
    def _require_random_key(cls, key: SecretStr) -> SecretStr:
        if len(set(bytes.fromhex(key.get_secret_value()))) < MIN_DISTINCT_KEY_BYTES:
            raise ValueError("Must be random; run `unsaid generate-master-key`")
        return key

    @field_validator("public_url", "apple_url")
    @classmethod
    def _require_https(cls, url: str) -> str:
        if not url.startswith("https://"):
            raise ValueError("Must start with https://")
        return url

    @field_validator("forwarded_allow_ips")
    @classmethod
    def _require_explicit_proxies(cls, networks: str) -> str:
        for network in networks.replace(" ", "").split(","):
            if network == "*" or ip_network(network).prefixlen == 0:
                raise ValueError("Must list only the proxies, or clients can forge an IP address")
        return networks

    @field_validator("mail_from")
    @classmethod
    def _require_sender_email(cls, sender: str) -> str:
        normalize_email(parseaddr(sender)[1])
        return sender

    @field_validator("apple_private_key")
    @classmethod
    def _require_elliptic_curve_key(cls, pem: SecretStr) -> SecretStr:
        try:
            key = load_pem_private_key(pem.get_secret_value().encode(), password=None)
        except (TypeError, ValueError):
            raise ValueError("Must be the PEM text of the .p8 file") from None
        if not isinstance(key, EllipticCurvePrivateKey):
            raise ValueError("Must be an elliptic curve key")
        return pem
