import pytest
from pydantic import ValidationError

from unsaid.boxes.schemas import BoxUpdate
from unsaid.core.error_handling import get_field_errors


@pytest.mark.parametrize(
    ("name", "value", "expected"),
    [
        ("question", " " + "😀" * 200 + "\n", "😀" * 200),
        ("categories", [" Food ", "FOOD", "", "Talks"], ["Food", "Talks"]),
        ("blockedWords", ["Idiot", "idiot ", "\u200b"], ["Idiot"]),
        ("allowedDomains", ["@Example.edu ", "example.edu"], ["example.edu"]),
        ("allowedDomains", ["a.edu, @b.edu;c.edu\r\nd.edu"], ["a.edu", "b.edu", "c.edu", "d.edu"]),
        ("allowedDomains", ["MÜNCHEN.example", "xn--mnchen-3ya.example"], ["münchen.example"]),
        ("slug", " Team-2027 ", "team-2027"),
        ("brandColor", "#15604d", "#15604D"),
    ],
)
def test_typed_input_is_normalized(name, value, expected):
    assert BoxUpdate.model_validate({name: value}).model_dump(by_alias=True) == {name: expected}


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("question", " Why? "),
        ("question", "x" * 201),
        ("question", None),
        ("description", "x" * 1001),
        ("description", "a\0b"),
        ("categories", list("abcdefghijk")),
        ("categories", ["x" * 31]),
        ("password", "12345"),
        ("password", "x" * 129),
        ("allowedDomains", ["example"]),
        ("allowedDomains", ["*.example.edu"]),
        ("allowedDomains", ["maya@example.edu"]),
        ("allowedDomains", [" ".join(f"d{index}.edu" for index in range(51))]),
        ("maxSubmissions", 0),
        ("maxSubmissions", 1_000_001),
        ("expiresAt", "2099-01-01T00:00:00"),
        ("expiresAt", "9999-12-31T23:59:59-12:00"),
        ("slug", "ab"),
        ("slug", "x" * 41),
        ("slug", "my_box"),
        ("brandColor", "red; background: none"),
        ("blockedWords", ["x" * 61]),
        ("blockedWords", ["x"] * 201),
    ],
)
def test_an_invalid_value_is_reported_under_its_field(name, value):
    with pytest.raises(ValidationError) as error:
        BoxUpdate.model_validate({name: value})

    assert get_field_errors(error.value.errors()).keys() == {name}
