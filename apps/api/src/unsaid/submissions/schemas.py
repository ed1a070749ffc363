from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import UUID4, AfterValidator, Field

from unsaid.access.schemas import AccessToken
from unsaid.boxes.fields import Category, ChannelToken
from unsaid.core.schemas import Schema, Text
from unsaid.submissions.models import MessageAuthor, ResolutionStatus
from unsaid.submissions.reply_tokens import REPLY_TOKEN_LENGTH, parse_reply_token

MIN_BODY_LENGTH = 10
MAX_BODY_LENGTH = 2000
MAX_DISPLAY_NAME_LENGTH = 60
MAX_MESSAGE_LENGTH = 2000


def _validate_reply_token(text: str) -> str:
    reply_token = parse_reply_token(text)
    if reply_token is None:
        raise ValueError(f"String should have {REPLY_TOKEN_LENGTH} Crockford base32 characters")
    return reply_token


def _convert_blank_to_none(text: str | None) -> str | None:
    return text or None


DisplayName = Annotated[str, Text(max_length=MAX_DISPLAY_NAME_LENGTH)]
ReplyToken = Annotated[str, Text(max_length=100), AfterValidator(_validate_reply_token)]
DecryptedBody = Annotated[str | None, Field(description="Null if it cannot be decrypted.")]


class SuggestionCreate(Schema):
    reply_token: ReplyToken = Field(
        description="26 random Crockford base32 characters. Also the idempotency key."
    )
    body: Annotated[str, Text(min_length=MIN_BODY_LENGTH, max_length=MAX_BODY_LENGTH)]
    category: Annotated[Category | None, AfterValidator(_convert_blank_to_none)] = None
    display_name: Annotated[DisplayName | None, AfterValidator(_convert_blank_to_none)] = None
    access_token: AccessToken | None = None
    channel_token: ChannelToken | None = None


class SuggestionReceipt(Schema):
    suggestion_id: UUID


class MessageCreate(Schema):
    # Other UUID versions embed the exact time, and version 1 a MAC address.
    id: UUID4 = Field(description="Makes the request safe to replay.")
    body: Annotated[str, Text(min_length=1, max_length=MAX_MESSAGE_LENGTH)]


class Message(Schema):
    id: UUID
    author: MessageAuthor
    body: DecryptedBody
    created_at: datetime = Field(description="Floored to the hour for a submitter's message.")


class PublicThread(Schema):
    suggestion_id: UUID
    box_slug: str
    question: str
    white_label: bool
    body: DecryptedBody
    category: str | None
    display_name: str | None
    resolution_status: ResolutionStatus
    created_at: datetime
    messages: list[Message]
