"""The API's error codes, and the exception that services raise to refuse a request."""

from enum import StrEnum, auto

from pydantic.json_schema import SkipJsonSchema

from unsaid.core.schemas import Schema


class ErrorCode(StrEnum):
    INVALID_SIGN_IN_TOKEN = auto()
    INVALID_APPLE_TOKEN = auto()
    UNAUTHORIZED = auto()
    PLAN_REQUIRED = auto()
    BOX_LIMIT_REACHED = auto()
    ACTIVE_BOX_LIMIT_REACHED = auto()
    BOX_CLOSED = auto()
    PASSWORD_REQUIRED = auto()
    EMAIL_VERIFICATION_REQUIRED = auto()
    WRONG_PASSWORD = auto()
    DOMAIN_NOT_ALLOWED = auto()
    WRONG_EMAIL_CODE = auto()
    EMAIL_CODE_EXPIRED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    CONFLICT = auto()
    SLUG_TAKEN = auto()
    CHANNEL_LIMIT_REACHED = auto()
    API_KEY_LIMIT_REACHED = auto()
    MESSAGE_LIMIT_REACHED = auto()
    REPLY_TOKEN_CONFLICT = auto()
    PAYLOAD_TOO_LARGE = auto()
    VALIDATION_FAILED = auto()
    INVALID_IMAGE = auto()
    RATE_LIMITED = auto()
    PASSWORD_LOCKED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()
    MAIL_UNAVAILABLE = auto()


_STATUS_CODES = {
    ErrorCode.INVALID_SIGN_IN_TOKEN: 400,
    ErrorCode.INVALID_APPLE_TOKEN: 400,
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.PLAN_REQUIRED: 403,
    ErrorCode.BOX_LIMIT_REACHED: 403,
    ErrorCode.ACTIVE_BOX_LIMIT_REACHED: 403,
    ErrorCode.BOX_CLOSED: 403,
    ErrorCode.PASSWORD_REQUIRED: 403,
    ErrorCode.EMAIL_VERIFICATION_REQUIRED: 403,
    ErrorCode.WRONG_PASSWORD: 403,
    ErrorCode.DOMAIN_NOT_ALLOWED: 403,
    ErrorCode.WRONG_EMAIL_CODE: 403,
    ErrorCode.EMAIL_CODE_EXPIRED: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.CONFLICT: 409,
    ErrorCode.SLUG_TAKEN: 409,
    ErrorCode.CHANNEL_LIMIT_REACHED: 409,
    ErrorCode.API_KEY_LIMIT_REACHED: 409,
    ErrorCode.MESSAGE_LIMIT_REACHED: 409,
    ErrorCode.REPLY_TOKEN_CONFLICT: 409,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.VALIDATION_FAILED: 422,
    ErrorCode.INVALID_IMAGE: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.PASSWORD_LOCKED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
    ErrorCode.MAIL_UNAVAILABLE: 503,
}


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
    fields: dict[str, str] | SkipJsonSchema[None] = None
    retry_after_seconds: int | SkipJsonSchema[None] = None
    remaining_attempts: int | SkipJsonSchema[None] = None


class ApiError(Exception):
    """A refusal. `message` and `fields` are sent to the client and must not quote its input."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        fields: dict[str, str] | None = None,
        retry_after_seconds: int | None = None,
        remaining_attempts: int | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.status_code = _STATUS_CODES[code]
        self.message = message
        self.fields = fields
        self.retry_after_seconds = retry_after_seconds
        self.remaining_attempts = remaining_attempts
