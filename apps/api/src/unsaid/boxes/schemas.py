from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import MISSING, Field

from unsaid.boxes import fields
from unsaid.boxes.models import BoxStatus, ChannelKind, EmailMode, IdentityMode
from unsaid.boxes.state import EffectiveState
from unsaid.core.schemas import Page, Schema, Text


class BoxSettings(Schema):
    """The fields that are optional both on creation and in an update."""

    description: fields.Description | MISSING = MISSING
    categories: fields.Categories | MISSING = MISSING
    status: BoxStatus | MISSING = MISSING
    identity_mode: IdentityMode | MISSING = MISSING
    password: fields.Password | MISSING | None = MISSING
    email_mode: EmailMode | MISSING = MISSING
    allowed_domains: fields.AllowedDomains | MISSING = MISSING
    max_submissions: fields.MaxSubmissions | MISSING | None = MISSING
    expires_at: fields.Expiry | MISSING | None = MISSING
    slug: fields.Slug | MISSING = MISSING
    brand_color: fields.BrandColor | MISSING | None = MISSING
    blocked_words: fields.BlockedWords | MISSING = MISSING


class BoxCreate(BoxSettings):
    """By default a box is an anonymous draft with a random slug, no gate and no limit."""

    id: UUID = Field(default_factory=uuid4, description="Makes the request safe to replay.")
    question: fields.Question


class BoxUpdate(BoxSettings):
    """An absent field is unchanged, and null clears a field."""

    question: fields.Question | MISSING = MISSING


class ChannelCreate(Schema):
    id: UUID = Field(default_factory=uuid4, description="Makes the request safe to replay.")
    label: Annotated[str, Text(min_length=1, max_length=30)]


class Channel(Schema):
    id: UUID
    kind: ChannelKind
    label: str
    token: str
    url: str
    open_count: int
    submit_count: int = Field(description="Floored to a multiple of 5.")


class ChannelPage(Page[Channel]):
    pass


class BoxForm(Schema):
    """The fields that the submit form shows, and so the only ones that are public."""

    slug: str
    question: str
    description: str
    categories: list[str]
    identity_mode: IdentityMode
    has_password: bool
    email_mode: EmailMode
    allowed_domains: list[str]
    brand_color: str | None
    logo_url: str | None


class PublicBox(BoxForm):
    white_label: bool


class Box(BoxForm):
    id: UUID
    url: str
    status: BoxStatus
    effective_state: EffectiveState
    max_submissions: int | None
    expires_at: datetime | None
    blocked_words: list[str]
    submission_count: int
    month_submission_count: int
    unread_count: int = Field(description="Visible suggestions only. Stops at 1000.")
    flagged_count: int = Field(description="Stops at 1000.")
    channels: list[Channel]
    created_at: datetime
    updated_at: datetime


class BoxPage(Page[Box]):
    pass


class SlugAvailability(Schema):
    available: bool


class BoxOpen(Schema):
    channel_token: fields.ChannelToken | None = None
