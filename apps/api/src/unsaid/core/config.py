"""Settings, read from environment variables with the same names in upper case."""

import re
from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    HttpUrl,
    NonNegativeFloat,
    PositiveInt,
    SecretStr,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

from unsaid.core.schemas import Email

_HEX_256_BITS = re.compile("[0-9a-fA-F]{64}")


def _validate_database_url(url: str) -> str:
    if not url.startswith("postgresql://"):
        raise ValueError("Must start with postgresql://")
    return url


def _validate_redis_url(url: str) -> str:
    if not url.startswith(("redis://", "rediss://")):
        raise ValueError("Must start with redis:// or rediss://")
    return url


def _validate_master_key(key: SecretStr) -> SecretStr:
    if not _HEX_256_BITS.fullmatch(key.get_secret_value()):
        raise ValueError("Must be 64 hexadecimal digits; run `unsaid generate-master-key`")
    return key


def _normalize_origin(value: str) -> str:
    url = HttpUrl(value)
    if url.path != "/" or url.query or url.fragment:
        raise ValueError("Must have no path, query or fragment")
    return str(url).removesuffix("/")


def _split_list(value: object) -> object:
    return value.replace(",", " ").split() if isinstance(value, str) else value


def _normalize_fingerprint(fingerprint: str) -> str:
    digits = fingerprint.replace(":", "")
    if not _HEX_256_BITS.fullmatch(digits):
        raise ValueError("Must be a SHA-256 fingerprint of 32 hexadecimal pairs")
    return bytes.fromhex(digits).hex(":").upper()


Fingerprint = Annotated[str, AfterValidator(_normalize_fingerprint)]
MasterKey = Annotated[SecretStr, AfterValidator(_validate_master_key)]


class RateLimit(BaseModel, frozen=True):
    count: PositiveInt
    window_seconds: PositiveInt = 600


class RateLimits(BaseModel, frozen=True, extra="forbid"):
    submissions_per_connection: RateLimit = RateLimit(count=5)
    submissions_per_ip_address: RateLimit = RateLimit(count=1000)
    wrong_passwords_per_connection: RateLimit = RateLimit(count=5, window_seconds=900)
    wrong_passwords_per_ip_address: RateLimit = RateLimit(count=300, window_seconds=900)
    email_codes_per_recipient: RateLimit = RateLimit(count=3)
    email_codes_per_ip_address: RateLimit = RateLimit(count=500)
    follow_ups_per_thread: RateLimit = RateLimit(count=20)
    thread_lookups_per_ip_address: RateLimit = RateLimit(count=10_000)
    sign_in_links_per_recipient: RateLimit = RateLimit(count=5)
    sign_ins_per_ip_address: RateLimit = RateLimit(count=100)


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(
        enable_decoding=False,
        env_ignore_empty=True,
        env_nested_delimiter="__",
        nested_model_default_partial_update=True,
        hide_input_in_errors=True,
        frozen=True,
    )

    database_url: Annotated[str, AfterValidator(_validate_database_url)]
    # Submissions to one box queue on its row lock, so a larger pool only adds contention.
    database_pool_size: PositiveInt = 4


class EncryptionSettings(DatabaseSettings):
    master_key: MasterKey
    previous_master_key: MasterKey | None = None


class Settings(EncryptionSettings):
    redis_url: Annotated[str, AfterValidator(_validate_redis_url)] | None = None
    public_url: Annotated[str, AfterValidator(_normalize_origin)]
    support_email: Email

    apple_team_id: str
    apple_bundle_id: str = "com.unsaid.app"
    android_package_name: str = "com.unsaid.app"
    android_certificate_fingerprints: Annotated[
        list[Fingerprint], BeforeValidator(_split_list)
    ] = []

    rate_limits: RateLimits = RateLimits()
    # Longer than an SMTP exchange, so that the duration does not show whether a code was sent.
    email_code_response_seconds: NonNegativeFloat = 2
