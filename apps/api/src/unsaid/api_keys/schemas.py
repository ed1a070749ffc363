from datetime import datetime
from typing import Annotated
from uuid import UUID

from unsaid.core.schemas import Page, Schema, Text


class ApiKeyCreate(Schema):
    label: Annotated[str, Text(min_length=1, max_length=60)]


class ApiKey(Schema):
    id: UUID
    label: str
    created_at: datetime
    revoked_at: datetime | None


class CreatedApiKey(ApiKey):
    """The only response that holds the key. The server stores its hash."""

    key: str


class ApiKeyPage(Page[ApiKey]):
    pass
