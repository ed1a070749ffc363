"""A client for the Sign in with Apple REST API."""

import asyncio
import hashlib
import logging
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

import httpx2
import jwt

from unsaid.core.clock import get_current_time
from unsaid.core.config import Settings
from unsaid.core.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

APPLE_ISSUER = "https://appleid.apple.com"
TIMEOUT_SECONDS = 5
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)
CLOCK_SKEW = timedelta(seconds=30)


@dataclass(frozen=True)
class AppleIdentity:
    subject: str
    verified_email: str | None
    refresh_token: str


class AppleClient:
    def __init__(self, settings: Settings, *, base_url: str, key_id: str, private_key: str) -> None:
        self._team_id = settings.apple_team_id
        self._client_id = settings.apple_bundle_id
        self._base_url = base_url
        self._key_id = key_id
        self._private_key = jwt.Key.load(private_key, "ES256")
        self._jwks_client = jwt.PyJWKClient(f"{base_url}/auth/keys", timeout=TIMEOUT_SECONDS)

    async def verify_credentials(
        self, identity_token: str, authorization_code: str, nonce: str
    ) -> AppleIdentity:
        claims = await self._decode_identity_token(identity_token)
        # The app's sign-in library sends Apple the hex SHA-256 of the nonce.
        if claims.get("nonce") != hashlib.sha256(nonce.encode()).hexdigest():
            raise ApiError(ErrorCode.INVALID_APPLE_TOKEN, "nonce does not match identityToken.")

        # Apple sends email_verified as a boolean or as a string.
        is_verified = claims.get("email_verified") in (True, "true")
        email = claims.get("email")
        return AppleIdentity(
            subject=claims["sub"],
            verified_email=email.lower() if email and is_verified else None,
            refresh_token=await self._exchange_code(authorization_code, claims["sub"]),
        )

    async def revoke_refresh_token(self, refresh_token: str) -> None:
        await self._post_form("/auth/revoke", token=refresh_token, token_type_hint="refresh_token")

    async def _exchange_code(self, authorization_code: str, subject: str) -> str:
        """Return the refresh token. Apple accepts a code once, which also prevents a replay."""
        response = await self._post_form(
            "/auth/token", grant_type="authorization_code", code=authorization_code
        )
        tokens: dict[str, str] = response.json()
        claims = await self._decode_identity_token(tokens["id_token"])
        if claims["sub"] != subject:
            raise ApiError(
                ErrorCode.INVALID_APPLE_TOKEN, "authorizationCode does not match identityToken."
            )
        return tokens["refresh_token"]

    async def _decode_identity_token(self, token: str) -> dict[str, Any]:
        try:
            # PyJWKClient blocks while it fetches the keys.
            signing_key = await asyncio.to_thread(self._jwks_client.get_signing_key_from_jwt, token)
            return jwt.decode(
                token,
                signing_key,
                algorithms=["RS256"],
                issuer=APPLE_ISSUER,
                audience=self._client_id,
                leeway=CLOCK_SKEW,
                options={"require": ["exp", "sub"]},
            )
        except jwt.PyJWKClientConnectionError as error:
            raise _report_outage("/auth/keys", type(error).__name__) from error
        except jwt.PyJWTError as error:
            raise ApiError(ErrorCode.INVALID_APPLE_TOKEN, "identityToken is invalid.") from error

    async def _post_form(self, path: str, **fields: str) -> httpx2.Response:
        fields |= {"client_id": self._client_id, "client_secret": self._create_client_secret()}
        try:
            async with httpx2.AsyncClient(timeout=TIMEOUT_SECONDS) as client:
                response = await client.post(self._base_url + path, data=fields)
        except httpx2.HTTPError as error:
            raise _report_outage(path, type(error).__name__) from error
        if response.is_success:
            return response
        if "invalid_grant" in response.text:
            raise ApiError(ErrorCode.INVALID_APPLE_TOKEN, "Apple refused the grant.")
        raise _report_outage(path, f"status {response.status_code}")

    def _create_client_secret(self) -> str:
        now = get_current_time()
        claims = {
            "iss": self._team_id,
            "sub": self._client_id,
            "aud": APPLE_ISSUER,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        return jwt.encode(claims, self._private_key, "ES256", headers={"kid": self._key_id})


def _report_outage(path: str, reason: str) -> ApiError:
    logger.error("The request to Apple's %s failed with %s", path, reason)
    return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "Sign in with Apple is unavailable.")
