from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, ValidationInfo, field_validator

from unsaid.boxes.fields import MAX_CATEGORY_LENGTH
from unsaid.core.schemas import Page, Schema, Text
from unsaid.submissions.models import Moderation, ResolutionStatus
from unsaid.submissions.schemas import DecryptedBody, Message

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200
MAX_BULK_IDS = 500
MIN_YEAR = 1970
MAX_YEAR = 2999


def _validate_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"Year should be between {MIN_YEAR} and {MAX_YEAR}")
    return value


LocalDate = Annotated[date, AfterValidator(_validate_year)]


class SuggestionScope(Schema):
    """One box or all, between two inclusive dates in the owner's time zone."""

    box_id: UUID | None = None
    start_date: LocalDate | None = None
    end_date: LocalDate | None = None

    @field_validator("end_date")
    @classmethod
    def validate_date_order(cls, end_date: date | None, info: ValidationInfo) -> date | None:
        start_date = info.data.get("start_date")
        if start_date and end_date and end_date < start_date:
            raise ValueError("endDate should not be before startDate")
        return end_date


class SuggestionFilters(SuggestionScope):
    category: Annotated[str, Text(min_length=1, max_length=MAX_CATEGORY_LENGTH)] | None = None
    read: bool | None = None
    starred: bool | None = None
    moderation: Moderation = Moderation.VISIBLE
    resolution_status: ResolutionStatus | None = None
    replied: bool | None = None
    awaiting_reply: bool | None = None


class SuggestionQuery(SuggestionFilters):
    search: Annotated[str, Text(max_length=100)] = ""
    # An activity sequence: 18 digits always fit in a bigint.
    cursor: Annotated[str, Field(pattern=r"^[0-9]{1,18}$")] | None = None
    limit: int = Field(DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class SuggestionIds(Schema):
    ids: list[UUID] = Field(max_length=MAX_BULK_IDS)


class SuggestionUpdate(SuggestionIds):
    """An absent or null field is left unchanged."""

    read: bool | None = None
    starred: bool | None = None
    moderation: Moderation | None = None
    resolution_status: ResolutionStatus | None = None


class ExcerptSegment(Schema):
    text: str
    highlighted: bool


class Suggestion(Schema):
    id: UUID
    box_id: UUID
    body: DecryptedBody
    category: str | None
    display_name: str | None
    verified: bool
    read: bool
    starred: bool
    moderation: Moderation
    resolution_status: ResolutionStatus
    replied: bool = Field(description="The thread has at least one owner message.")
    awaiting_reply: bool = Field(description="No owner message follows the submitter's last text.")
    has_follow_up: bool = Field(description="The last message is the submitter's.")
    created_at: datetime
    last_activity_at: datetime
    activity_sequence: int
    search_excerpt: list[ExcerptSegment] | None


class SuggestionThread(Suggestion):
    messages: list[Message]
    flagged_words: list[str] = Field(description="Empty unless moderation is flagged.")


class SuggestionPage(Page[Suggestion]):
    pass


class SuggestionCount(Schema):
    count: int
