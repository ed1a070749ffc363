"""The base model and the field types that all request and response schemas share."""

import re
from dataclasses import dataclass
from typing import Annotated, Generic, TypeVar

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, BaseModel, ConfigDict, Field, GetCoreSchemaHandler
from pydantic.alias_generators import to_camel
from pydantic_core import CoreSchema, core_schema

# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
_UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")

# A MIME encoded word or a source route can deliver mail to another address than the one checked.
_ADDRESS_REWRITE_SYNTAX = re.compile(r"=\?|[%!]")

# The set that JavaScript's trim() removes, so that the app and the server agree on a length.
_WHITESPACE = (
    "\t\n\v\f\r \xa0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)

ItemT = TypeVar("ItemT")


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        hide_input_in_errors=True,
    )


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def _normalize_text(value: object) -> object:
    if not isinstance(value, str):
        return value
    if _UNSTORABLE_CHARACTER.search(value):
        raise ValueError("String should contain no NUL character or lone surrogate")
    return value.replace("\r\n", "\n").strip(_WHITESPACE)


@dataclass(frozen=True, kw_only=True)
class Text:
    """Annotates a `str` that is trimmed, has CRLF read as LF and is measured in code points."""

    min_length: int = 0
    max_length: int

    def __get_pydantic_core_schema__(
        self, source_type: type, handler: GetCoreSchemaHandler
    ) -> CoreSchema:
        return core_schema.no_info_before_validator_function(
            _normalize_text,
            core_schema.str_schema(min_length=self.min_length, max_length=self.max_length),
        )


def normalize_email(email: str) -> str:
    """Return `email` in lower case, with its domain in ASCII (IDNA) form."""
    try:
        parsed = validate_email(email, allow_smtputf8=False, check_deliverability=False)
    except EmailNotValidError:
        # The library's message quotes parts of the input.
        raise ValueError("String should be a valid email address") from None
    if _ADDRESS_REWRITE_SYNTAX.search(parsed.local_part):
        raise ValueError("String should contain no encoded word or source route")
    return f"{parsed.local_part}@{parsed.ascii_domain}".lower()


Email = Annotated[
    str,
    Text(max_length=254),
    AfterValidator(normalize_email),
    Field(json_schema_extra={"format": "email"}),
]
