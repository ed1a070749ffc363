"""The bounds and normal form of each box setting."""

from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BeforeValidator, Field, StringConstraints

from unsaid.boxes.blocked_words import fold_text
from unsaid.boxes.domains import MAX_DOMAINS, parse_domains
from unsaid.boxes.slugs import normalize_slug
from unsaid.core.schemas import Text

MAX_CATEGORY_LENGTH = 30
MAX_PASSWORD_LENGTH = 128
# A year outside this range can overflow `datetime` when it is converted to UTC.
MIN_EXPIRY_YEAR, MAX_EXPIRY_YEAR = 1970, 9998


def _deduplicate_entries(entries: list[str]) -> list[str]:
    """Keep the first spelling of each entry, and drop entries with no visible character."""
    unique_entries: dict[str, str] = {}
    for entry in entries:
        if key := fold_text(entry):
            unique_entries.setdefault(key, entry)
    return list(unique_entries.values())


def _normalize_slug_input(value: object) -> object:
    return normalize_slug(value) if isinstance(value, str) else value


def _validate_expiry(expires_at: datetime) -> datetime:
    if not MIN_EXPIRY_YEAR <= expires_at.year <= MAX_EXPIRY_YEAR:
        raise ValueError(f"Year should be between {MIN_EXPIRY_YEAR} and {MAX_EXPIRY_YEAR}")
    return expires_at


Question = Annotated[str, Text(min_length=5, max_length=200)]
Description = Annotated[str, Text(max_length=1000)]
Category = Annotated[str, Text(max_length=MAX_CATEGORY_LENGTH)]
Categories = Annotated[list[Category], Field(max_length=10), AfterValidator(_deduplicate_entries)]
BlockedWords = Annotated[
    list[Annotated[str, Text(max_length=60)]],
    Field(max_length=200),
    AfterValidator(_deduplicate_entries),
]
Password = Annotated[str, Text(min_length=6, max_length=MAX_PASSWORD_LENGTH)]
AllowedDomains = Annotated[
    list[Annotated[str, Text(max_length=2000)]],
    Field(max_length=MAX_DOMAINS, description="Each entry is a domain or a pasted list of them."),
    AfterValidator(parse_domains),
]
MaxSubmissions = Annotated[int, Field(ge=1, le=1_000_000, strict=True)]
Expiry = Annotated[AwareDatetime, AfterValidator(_validate_expiry)]
Slug = Annotated[
    str, StringConstraints(pattern="^[a-z0-9-]{3,40}$"), BeforeValidator(_normalize_slug_input)
]
BrandColor = Annotated[
    str, StringConstraints(strip_whitespace=True, to_upper=True, pattern="^#[0-9A-Fa-f]{6}$")
]
# Longer than any real token, so that a link with trailing text still opens its box.
ChannelToken = Annotated[str, Text(max_length=200)]
