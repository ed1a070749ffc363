"""Signed access tokens, which prove at submit time that a box's gates were passed.

Any valid token covers the password, because the email routes require the password's token.
A token with a `jti` claim also covers email verification, for one suggestion.
"""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

import jwt
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from unsaid.access.models import SpentAccessToken, VerificationReceipt
from unsaid.boxes.models import Box, EmailMode
from unsaid.core.clock import get_current_time
from unsaid.core.encryption import KeyPurpose, Keyring
from unsaid.core.errors import ApiError, ErrorCode

ACCESS_TOKEN_LIFETIME = timedelta(hours=1)

_ALGORITHM = "HS256"


@dataclass(frozen=True, slots=True)
class EmailClaims:
    jti: UUID
    domain: str | None


def create_access_token(keyring: Keyring, box: Box, email_claims: EmailClaims | None = None) -> str:
    claims: dict[str, Any] = {
        "aud": _compute_audience(keyring, box),
        "exp": get_current_time() + ACCESS_TOKEN_LIFETIME,
    }
    if email_claims:
        claims |= {"jti": str(email_claims.jti), "domain": email_claims.domain}
    return jwt.encode(claims, _get_signing_key(keyring), _ALGORITHM)


def require_password_access(keyring: Keyring, box: Box, access_token: str | None) -> None:
    if box.password_hash is not None and not _decode_claims(keyring, box, access_token):
        raise ApiError(ErrorCode.PASSWORD_REQUIRED, "accessToken does not cover the password.")


def verify_access_token(keyring: Keyring, box: Box, access_token: str | None) -> EmailClaims | None:
    """Raise the error of the first gate that `access_token` does not cover.

    If the box verifies email, return the claims to pass to `spend_access_token`.
    """
    require_password_access(keyring, box, access_token)
    if box.email_mode is EmailMode.OFF:
        return None
    claims = _decode_claims(keyring, box, access_token)
    if "jti" not in claims:
        raise ApiError(
            ErrorCode.EMAIL_VERIFICATION_REQUIRED, "accessToken does not cover email verification."
        )
    return EmailClaims(UUID(claims["jti"]), claims["domain"])


def get_latest_token_expiry(hour_start: datetime) -> datetime:
    """Return the time by which every token issued in the hour from `hour_start` has expired."""
    return hour_start + timedelta(hours=1) + ACCESS_TOKEN_LIFETIME


async def spend_access_token(session: AsyncSession, jti: UUID, hour_start: datetime) -> None:
    """Record `jti` until its tokens have expired, and prevent new tokens for it."""
    await session.execute(delete(VerificationReceipt).filter_by(jti=jti))
    inserted_jti = await session.scalar(
        insert(SpentAccessToken)
        .values(jti=jti, expires_at=get_latest_token_expiry(hour_start))
        .on_conflict_do_nothing()
        .returning(SpentAccessToken.jti)
    )
    if inserted_jti is None:
        raise ApiError(ErrorCode.EMAIL_VERIFICATION_REQUIRED, "accessToken was already used.")


def _decode_claims(keyring: Keyring, box: Box, access_token: str | None) -> dict[str, Any]:
    """Return no claims if `access_token` is missing, forged, expired or for other settings."""
    try:
        return jwt.decode(
            access_token or "",
            _get_signing_key(keyring),
            algorithms=[_ALGORITHM],
            audience=_compute_audience(keyring, box),
        )
    except jwt.InvalidTokenError:
        return {}


def _get_signing_key(keyring: Keyring) -> jwt.Key:
    return jwt.Key.from_secret(keyring.get_key(KeyPurpose.ACCESS_TOKEN), _ALGORITHM)


def _compute_audience(keyring: Keyring, box: Box) -> str:
    """Bind a token to the box and its current gate settings, without disclosing them."""
    settings = (box.password_hash or "", box.email_mode, *sorted(box.allowed_domains))
    return keyring.compute_hmac(KeyPurpose.ACCESS_TOKEN, box.id, *settings).hex()
