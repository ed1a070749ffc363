from pydantic import Field

from unsaid.inbox.schemas import SuggestionQuery

# The largest integer that every JSON parser keeps exact.
MAX_SEQUENCE = 2**53 - 1


class PollingQuery(SuggestionQuery):
    after_sequence: int | None = Field(
        default=None,
        ge=0,
        le=MAX_SEQUENCE,
        description="Only suggestions with a higher activitySequence.",
    )
