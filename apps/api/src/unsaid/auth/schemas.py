from typing import Annotated

from unsaid.accounts.schemas import DisplayName, TimeZoneName
from unsaid.core.schemas import Email, Schema, Text

Credential = Annotated[str, Text(min_length=1, max_length=4096)]


class SignInLinkRequest(Schema):
    email: Email


class SignInTokenRequest(Schema):
    token: Credential
    time_zone: TimeZoneName


class AppleSignInRequest(Schema):
    identity_token: Credential
    authorization_code: Credential
    nonce: Credential
    display_name: DisplayName | None = None
    time_zone: TimeZoneName


class SignInResponse(Schema):
    session_token: str
