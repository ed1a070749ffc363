"""Translates an API error into the words that a page shows."""

import math
from dataclasses import dataclass

from pydantic.alias_generators import to_snake

from unsaid.core.errors import ApiError, ErrorCode
from unsaid.pages.formatting import format_count
from unsaid.submissions.schemas import (
    MAX_BODY_LENGTH,
    MAX_DISPLAY_NAME_LENGTH,
    MAX_MESSAGE_LENGTH,
    MIN_BODY_LENGTH,
)


@dataclass(frozen=True)
class Notice:
    title: str
    detail: str


SUBMIT_VALIDATION_MESSAGES = {
    "password": "Enter the password for this box.",
    "email": "Enter a full email address, like sam@example.com.",
    "code": "Enter the 6 digits from the email.",
    "category": "That category has been removed. Check the form and send it again.",
    "body": f"Write between {MIN_BODY_LENGTH} and {MAX_BODY_LENGTH:,} characters.",
    "display_name": f"Use at most {MAX_DISPLAY_NAME_LENGTH} characters.",
}
FOLLOW_UP_VALIDATION_MESSAGES = {
    "body": f"Write a message of up to {MAX_MESSAGE_LENGTH:,} characters.",
}

_GATE_DETAIL = "Your earlier check is no longer valid. Anything you wrote is still here."
_SERVER_ERROR_NOTICE = Notice("Something went wrong on our side", "Please try again in a moment.")
_NOTICES = {
    ErrorCode.BOX_CLOSED: Notice(
        "This box is not accepting suggestions",
        "If you already sent one, you can still read its replies.",
    ),
    ErrorCode.NOT_FOUND: Notice(
        "We can’t find that box", "Check the link for typos, or ask whoever shared it."
    ),
    ErrorCode.PASSWORD_REQUIRED: Notice("The password is needed again", _GATE_DETAIL),
    ErrorCode.EMAIL_VERIFICATION_REQUIRED: Notice("A new code is needed", _GATE_DETAIL),
    ErrorCode.MAIL_UNAVAILABLE: Notice(
        "We couldn’t send the code", "Please try again in a moment."
    ),
    ErrorCode.CONFLICT: Notice(
        "This page was out of date", "Your text has not been sent. Check it and send it now."
    ),
    ErrorCode.PAYLOAD_TOO_LARGE: Notice(
        "That was too long to send",
        f"Nothing was sent. Go back and keep it to {MAX_BODY_LENGTH:,} characters.",
    ),
    ErrorCode.VALIDATION_FAILED: Notice(
        "We couldn’t read that form", "Nothing was sent. Open the link again to start over."
    ),
    ErrorCode.MESSAGE_LIMIT_REACHED: Notice(
        "This conversation is full", "You can still read replies, or send a new suggestion."
    ),
}


def get_notice(error: ApiError) -> Notice:
    if error.retry_after_seconds is None:
        return _NOTICES.get(error.code, _SERVER_ERROR_NOTICE)
    delay = format_count(math.ceil(error.retry_after_seconds / 60), "minute", "minutes")
    return Notice("Try again later", f"A lot was sent in a short time. Wait about {delay}.")


def get_field_messages(error: ApiError, validation_messages: dict[str, str]) -> dict[str, str]:
    """Map form field names to messages. The result is empty if `error` concerns no field."""
    match error.code, error.remaining_attempts:
        case ErrorCode.WRONG_PASSWORD, int(count):
            return {"password": f"That password isn’t right. {_format_attempts(count)}"}
        case ErrorCode.WRONG_EMAIL_CODE, 0:
            return {"code": "That code isn’t right, and no tries are left. Send a new code."}
        case ErrorCode.WRONG_EMAIL_CODE, int(count):
            return {"code": f"That code isn’t right. {_format_attempts(count)}"}
        case ErrorCode.EMAIL_CODE_EXPIRED, _:
            return {"code": "That code no longer works. Send a new code."}
        case ErrorCode.DOMAIN_NOT_ALLOWED, _:
            return {"email": "This box does not accept that address. No code was sent."}
        case _:
            names = {to_snake(name) for name in error.fields or {}}
            return {name: text for name, text in validation_messages.items() if name in names}


def _format_attempts(count: int) -> str:
    return f"{format_count(count, 'try', 'tries')} left."
