from typing import Annotated

import pytest
from pydantic import TypeAdapter, ValidationError

from unsaid.core.schemas import Email, Text

short_text = TypeAdapter(Annotated[str, Text(min_length=1, max_length=3)])


@pytest.mark.parametrize(
    ("value", "expected"),
    [("\ufeff abc\u3000\n", "abc"), ("a\r\nb", "a\nb"), ("😀😀😀", "😀😀😀")],
    ids=["trimmed", "CRLF", "code points"],
)
def test_text_is_normalized_before_it_is_measured(value, expected):
    assert short_text.validate_python(value) == expected


@pytest.mark.parametrize(
    "value",
    ["   ", "abcd", "a\x00", "a\ud800", 1],
    ids=["blank", "too long", "NUL", "lone surrogate", "number"],
)
def test_invalid_text_is_refused(value):
    with pytest.raises(ValidationError):
        short_text.validate_python(value)


def test_email_domain_is_converted_to_ascii():
    assert TypeAdapter(Email).validate_python("Jo@Bücher.example") == "jo@xn--bcher-kva.example"
