"""The steps from a box's link to its reply code. All state travels in the form's fields."""

from enum import StrEnum, auto
from uuid import UUID, uuid4

from pydantic import BaseModel, Field

from unsaid.access.client import ClientIdentity
from unsaid.access.email_codes import request_email_code
from unsaid.access.email_verification import verify_email_code
from unsaid.access.passwords import check_password_lock, verify_password
from unsaid.access.schemas import EmailCodeRequest, EmailCodeVerification, PasswordVerification
from unsaid.boxes.models import EmailMode
from unsaid.boxes.public import get_active_box
from unsaid.boxes.schemas import PublicBox
from unsaid.core.context import Context
from unsaid.core.error_handling import to_input_error
from unsaid.core.errors import ApiError, ErrorCode
from unsaid.submissions.reply_tokens import generate_reply_token
from unsaid.submissions.schemas import SuggestionCreate
from unsaid.submissions.service import submit_suggestion


class SubmitStep(StrEnum):
    """Each value is the name of a template in templates/box."""

    PASSWORD = auto()
    LOCKED = auto()
    EMAIL = auto()
    CODE = auto()
    SUGGESTION = auto()
    SENT = auto()
    ALREADY_SENT = auto()


class SubmitAction(StrEnum):
    """The value of the button that was pressed."""

    START = auto()
    VERIFY_PASSWORD = auto()
    REQUEST_CODE = auto()
    RESEND_CODE = auto()
    CHANGE_EMAIL = auto()
    VERIFY_CODE = auto()
    SUBMIT = auto()


class SubmitForm(BaseModel):
    """The fields as typed. The API's schemas validate them, so a refusal can show them again."""

    action: SubmitAction = SubmitAction.START
    reply_token: str = Field(default_factory=generate_reply_token)
    channel_token: str | None = None
    access_token: str | None = None
    request_id: UUID = Field(default_factory=uuid4)
    attempt_id: str = ""
    password: str = ""
    email: str = ""
    code: str = ""
    category: str = ""
    body: str = ""
    display_name: str = ""


_STEPS_BY_ERROR_CODE = {
    ErrorCode.PASSWORD_REQUIRED: SubmitStep.PASSWORD,
    ErrorCode.PASSWORD_LOCKED: SubmitStep.LOCKED,
    ErrorCode.EMAIL_VERIFICATION_REQUIRED: SubmitStep.EMAIL,
    ErrorCode.DOMAIN_NOT_ALLOWED: SubmitStep.EMAIL,
    # The owner turned email verification off after the form was loaded.
    ErrorCode.CONFLICT: SubmitStep.SUGGESTION,
    ErrorCode.REPLY_TOKEN_CONFLICT: SubmitStep.ALREADY_SENT,
}
_STEPS_BY_REFUSED_ACTION = {
    SubmitAction.START: SubmitStep.PASSWORD,
    SubmitAction.VERIFY_PASSWORD: SubmitStep.PASSWORD,
    SubmitAction.REQUEST_CODE: SubmitStep.EMAIL,
    SubmitAction.RESEND_CODE: SubmitStep.CODE,
    SubmitAction.VERIFY_CODE: SubmitStep.CODE,
    SubmitAction.SUBMIT: SubmitStep.SUGGESTION,
}


def list_steps(box: PublicBox) -> list[SubmitStep]:
    """Return the numbered steps of `box`, in order."""
    steps = [SubmitStep.PASSWORD] if box.has_password else []
    if box.email_mode is not EmailMode.OFF:
        steps += [SubmitStep.EMAIL, SubmitStep.CODE]
    return [*steps, SubmitStep.SUGGESTION]


async def process_form(
    context: Context, box: PublicBox, form: SubmitForm, client: ClientIdentity
) -> tuple[SubmitStep, ApiError | None]:
    """Return the step to show, and the refusal if any. New tokens are written to `form`."""
    try:
        return await _run_action(context, box, form, client), None
    except Exception as exception:
        await context.session.rollback()
        error = to_input_error(exception)
        return _STEPS_BY_ERROR_CODE.get(error.code) or _STEPS_BY_REFUSED_ACTION[form.action], error


async def _run_action(
    context: Context, box: PublicBox, form: SubmitForm, client: ClientIdentity
) -> SubmitStep:
    match form.action:
        case SubmitAction.START:
            return await _get_first_step(context, box, client)
        case SubmitAction.VERIFY_PASSWORD:
            password = PasswordVerification.model_validate(form).password
            grant = await verify_password(context, box.slug, password, client)
            form.access_token = grant.access_token
            return _get_step_after_password(box)
        case SubmitAction.REQUEST_CODE | SubmitAction.RESEND_CODE:
            code_request = EmailCodeRequest.model_validate(form)
            attempt = await request_email_code(context, box.slug, code_request, client)
            form.attempt_id = str(attempt.attempt_id)
            return SubmitStep.CODE
        case SubmitAction.CHANGE_EMAIL:
            return _get_step_after_password(box)
        case SubmitAction.VERIFY_CODE:
            verification = EmailCodeVerification.model_validate(form)
            grant = await verify_email_code(context, box.slug, verification)
            form.access_token = grant.access_token
            return SubmitStep.SUGGESTION
        case SubmitAction.SUBMIT:
            suggestion = SuggestionCreate.model_validate(form)
            await submit_suggestion(context, box.slug, suggestion, client)
            return SubmitStep.SENT


async def _get_first_step(context: Context, box: PublicBox, client: ClientIdentity) -> SubmitStep:
    # A first visit has no cookie, and must not get the cookieless clients' lock of its IP address.
    if box.has_password and client.connection_id:
        published = await get_active_box(context, box.slug)
        await check_password_lock(context, published.box, client)
    return list_steps(box)[0]


def _get_step_after_password(box: PublicBox) -> SubmitStep:
    return SubmitStep.SUGGESTION if box.email_mode is EmailMode.OFF else SubmitStep.EMAIL
