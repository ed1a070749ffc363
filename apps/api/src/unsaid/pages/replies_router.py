"""The pages at /replies. They use POST throughout, so a reply token never appears in a URL."""

from enum import StrEnum, auto
from typing import Annotated

from fastapi import APIRouter, Form, Response
from pydantic import BaseModel

from unsaid.core.context import Context
from unsaid.core.dependencies import IpAddress, RequestContext
from unsaid.core.error_handling import to_api_error, to_input_error
from unsaid.core.errors import ApiError, ErrorCode
from unsaid.pages.refusals import (
    FOLLOW_UP_VALIDATION_MESSAGES,
    Notice,
    get_field_messages,
)
from unsaid.pages.rendering import render_page
from unsaid.submissions import threads
from unsaid.submissions.schemas import MessageCreate

router = APIRouter()

_UNKNOWN_CODE_MESSAGE = "Nothing matches this code. It has a typo, or its suggestion was deleted."
_WITHDRAWN_NOTICE = Notice(
    "Your suggestion is withdrawn", "It has been deleted, together with its replies."
)


class ThreadAction(StrEnum):
    """The value of the button that was pressed."""

    OPEN = auto()
    FOLLOW_UP = auto()
    WITHDRAW = auto()


class ThreadForm(BaseModel):
    action: ThreadAction = ThreadAction.OPEN
    reply_token: str = ""
    message_id: str = ""
    body: str = ""


@router.get("/replies")
async def show_lookup_page() -> Response:
    return render_page("replies/lookup.html", form=ThreadForm())


@router.post("/replies")
async def submit_thread_form(
    context: RequestContext, ip_address: IpAddress, form: Annotated[ThreadForm, Form()]
) -> Response:
    try:
        if form.action is ThreadAction.WITHDRAW:
            await threads.withdraw_suggestion(context, form.reply_token, ip_address)
            return render_page("notice.html", notice=_WITHDRAWN_NOTICE, unsent_text="")
        return await _render_thread(context, form, ip_address)
    except Exception as exception:
        return _render_lookup_error(form, to_api_error(exception))


async def _render_thread(context: Context, form: ThreadForm, ip_address: str) -> Response:
    error = None
    if form.action is ThreadAction.FOLLOW_UP:
        error = await _send_follow_up(context, form, ip_address)
    thread = await threads.get_thread(context, form.reply_token, ip_address)
    return render_page(
        "replies/thread.html",
        error=error,
        field_messages=get_field_messages(error, FOLLOW_UP_VALIDATION_MESSAGES) if error else None,
        show_product_name=not thread.white_label,
        thread=thread,
        form=form,
    )


async def _send_follow_up(context: Context, form: ThreadForm, ip_address: str) -> ApiError | None:
    """Send and clear `form.body`, or keep it and return the refusal."""
    try:
        message = MessageCreate.model_validate({"id": form.message_id, "body": form.body})
        await threads.send_follow_up(context, form.reply_token, message, ip_address)
    except Exception as exception:
        await context.session.rollback()
        return to_input_error(exception)
    form.body = ""
    return None


def _render_lookup_error(form: ThreadForm, error: ApiError) -> Response:
    is_unknown_code = error.code is ErrorCode.NOT_FOUND
    field_messages = {"reply_token": _UNKNOWN_CODE_MESSAGE} if is_unknown_code else None
    return render_page("replies/lookup.html", error=error, field_messages=field_messages, form=form)
