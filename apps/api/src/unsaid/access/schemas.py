from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field

from unsaid.boxes.fields import MAX_PASSWORD_LENGTH
from unsaid.core.schemas import Email, Schema, Text

EMAIL_CODE_LENGTH = 6

AccessToken = Annotated[str, Text(max_length=4096)]


def _parse_email_code(text: str) -> str:
    """Return the digits of `text` in ASCII, whichever keyboard typed them."""
    code = "".join(str(int(character)) for character in text if character.isdecimal())
    if len(code) != EMAIL_CODE_LENGTH:
        raise ValueError(f"String should have {EMAIL_CODE_LENGTH} digits")
    return code


class PasswordVerification(Schema):
    password: Annotated[str, Text(min_length=1, max_length=MAX_PASSWORD_LENGTH)]


class EmailCodeRequest(Schema):
    request_id: UUID = Field(default_factory=uuid4, description="Makes the request safe to replay.")
    email: Email
    access_token: AccessToken | None = None


class EmailCodeAttempt(Schema):
    attempt_id: UUID


class EmailCodeVerification(Schema):
    attempt_id: UUID
    code: Annotated[str, Text(max_length=100), AfterValidator(_parse_email_code)]
    access_token: AccessToken | None = None


class AccessGrant(Schema):
    access_token: str
