"""A fake of Apple's key, token and revocation endpoints, which the real `AppleClient` calls."""

import hashlib
import secrets
from datetime import timedelta
from functools import cached_property
from typing import Annotated

import jwt
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from fastapi import APIRouter, Form
from fastapi.responses import JSONResponse, Response
from jwt.algorithms import RSAAlgorithm

from unsaid.core.apple import APPLE_ISSUER, AppleClient
from unsaid.core.clock import get_current_time
from unsaid.core.config import Settings
from unsaid.core.schemas import Schema

CLIENT_KEY_ID = "DEVKEY1234"

FormField = Annotated[str, Form()]


class AppleCredentials(Schema):
    """What Apple's sign-in sheet returns to the app."""

    identity_token: str
    authorization_code: str
    nonce: str
    display_name: str


class FakeApple:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._client_key = ec.generate_private_key(ec.SECP256R1())
        self._identity_tokens_by_code: dict[str, str] = {}
        self.signing_key_id = secrets.token_hex(4)
        self.active_refresh_tokens: set[str] = set()

    @cached_property
    def _signing_key(self) -> rsa.RSAPrivateKey:
        return rsa.generate_private_key(public_exponent=65537, key_size=2048)

    @property
    def client_private_key(self) -> str:
        """The equivalent of the .p8 file from the Apple Developer portal."""
        pem = self._client_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
        return pem.decode()

    def create_client(self, base_url: str) -> AppleClient:
        return AppleClient(
            self._settings,
            base_url=base_url,
            key_id=CLIENT_KEY_ID,
            private_key=self.client_private_key,
        )

    def create_router(self) -> APIRouter:
        router = APIRouter(prefix="/auth")
        router.add_api_route("/keys", self._list_keys)
        router.add_api_route("/token", self._exchange_code, methods=["POST"])
        router.add_api_route("/revoke", self._revoke_token, methods=["POST"])
        return router

    def issue_credentials(self, **claim_overrides: object) -> AppleCredentials:
        """Sign an identity token. An override of None removes the claim."""
        nonce, code = secrets.token_urlsafe(), secrets.token_urlsafe()
        claims = {
            "iss": APPLE_ISSUER,
            "aud": self._settings.apple_bundle_id,
            "exp": get_current_time() + timedelta(minutes=10),
            "sub": "001234.5f2c9d7e.0042",
            "nonce": hashlib.sha256(nonce.encode()).hexdigest(),
            "email": "robin@privaterelay.example",
            "email_verified": True,
            **claim_overrides,
        }
        identity_token = jwt.encode(
            {name: value for name, value in claims.items() if value is not None},
            jwt.Key.load(self._signing_key, "RS256"),
            "RS256",
            headers={"kid": self.signing_key_id},
        )
        self._identity_tokens_by_code[code] = identity_token
        return AppleCredentials(
            identity_token=identity_token,
            authorization_code=code,
            nonce=nonce,
            display_name="Robin Ellis",
        )

    async def _list_keys(self) -> Response:
        key = RSAAlgorithm.to_jwk(self._signing_key.public_key(), as_dict=True)
        key |= {"kid": self.signing_key_id, "use": "sig", "alg": "RS256"}
        return JSONResponse({"keys": [key]})

    async def _exchange_code(
        self, client_id: FormField, client_secret: FormField, grant_type: FormField, code: FormField
    ) -> Response:
        if not self._is_valid_client(client_id, client_secret):
            return JSONResponse({"error": "invalid_client"}, 400)
        identity_token = self._identity_tokens_by_code.pop(code, None)
        if grant_type != "authorization_code" or identity_token is None:
            return JSONResponse({"error": "invalid_grant"}, 400)
        refresh_token = secrets.token_urlsafe()
        self.active_refresh_tokens.add(refresh_token)
        return JSONResponse({"id_token": identity_token, "refresh_token": refresh_token})

    async def _revoke_token(
        self, client_id: FormField, client_secret: FormField, token: FormField
    ) -> Response:
        if not self._is_valid_client(client_id, client_secret):
            return JSONResponse({"error": "invalid_client"}, 400)
        self.active_refresh_tokens.discard(token)
        return Response()

    def _is_valid_client(self, client_id: str, client_secret: str) -> bool:
        try:
            jwt.decode(
                client_secret,
                jwt.Key.load(self._client_key.public_key(), "ES256"),
                algorithms=["ES256"],
                issuer=self._settings.apple_team_id,
                subject=client_id,
                audience=APPLE_ISSUER,
                options={"require": ["iat", "exp", "sub"]},
            )
        except jwt.PyJWTError:
            return False
        return jwt.get_unverified_header(client_secret).get("kid") == CLIENT_KEY_ID
