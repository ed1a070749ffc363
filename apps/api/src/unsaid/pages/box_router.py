"""The pages at /b/{slug}. Each step posts to that URL, so the address bar stays shareable."""

from typing import Annotated

from fastapi import APIRouter, Form, Query, Request, Response
from fastapi.datastructures import URL
from fastapi.responses import RedirectResponse
from pydantic import ValidationError

from unsaid.access.client import ClientIdentity
from unsaid.boxes.public import (
    PublishedBox,
    count_open,
    get_active_box,
    get_published_box,
    to_public_box,
)
from unsaid.boxes.schemas import BoxOpen
from unsaid.core.context import Context
from unsaid.core.dependencies import IpAddress, RequestContext
from unsaid.core.error_handling import to_api_error
from unsaid.pages.connection_cookie import get_connection_id, set_connection_cookie
from unsaid.pages.link_previews import is_link_preview
from unsaid.pages.refusals import SUBMIT_VALIDATION_MESSAGES, get_field_messages
from unsaid.pages.rendering import PRIVACY_HEADERS, render_page
from unsaid.pages.submit_flow import SubmitForm, SubmitStep, list_steps, process_form

router = APIRouter()


@router.api_route("/b/{slug}", methods=["GET", "HEAD"])
async def show_box_page(
    request: Request,
    context: RequestContext,
    ip_address: IpAddress,
    slug: str,
    channel_token: Annotated[str | None, Query(alias="c")] = None,
) -> Response:
    form = SubmitForm(channel_token=_parse_channel_token(channel_token))
    published = await get_active_box(context, slug)
    if published.box.slug != slug:
        return _redirect_to_slug(request, published.box.slug)
    if form.channel_token and not is_link_preview(request):
        await count_open(context, published.box, form.channel_token)
    return await _render_next_step(request, context, ip_address, published, form)


@router.post("/b/{slug}")
async def submit_box_form(
    request: Request,
    context: RequestContext,
    ip_address: IpAddress,
    slug: str,
    form: Annotated[SubmitForm, Form()],
) -> Response:
    try:
        # Not `get_active_box`: a replay must show the reply code even if it filled the box.
        published = await get_published_box(context, slug)
        return await _render_next_step(request, context, ip_address, published, form)
    except Exception as exception:
        return render_page("notice.html", error=to_api_error(exception), unsent_text=form.body)


async def _render_next_step(
    request: Request, context: Context, ip_address: str, published: PublishedBox, form: SubmitForm
) -> Response:
    box = to_public_box(context.settings, published)
    client = ClientIdentity(ip_address, get_connection_id(request))
    step, error = await process_form(context, box, form, client)
    if step not in (SubmitStep.SENT, SubmitStep.ALREADY_SENT):
        await get_active_box(context, box.slug)  # A closed box must not show its question.

    response = render_page(
        f"box/{step}.html",
        error=error,
        field_messages=get_field_messages(error, SUBMIT_VALIDATION_MESSAGES) if error else None,
        show_product_name=not box.white_label,
        public_url=context.settings.public_url,
        box=box,
        form=form,
        step=step,
        steps=list_steps(box),
    )
    set_connection_cookie(request, response, context.settings, box.slug)
    return response


def _parse_channel_token(text: str | None) -> str | None:
    """Return None for a malformed token, because a truncated link must still open its box."""
    try:
        return BoxOpen(channel_token=text).channel_token
    except ValidationError:
        return None


def _redirect_to_slug(request: Request, slug: str) -> Response:
    """The connection cookie is scoped to the path of the current slug, in lower case."""
    url = URL(f"/b/{slug}").replace(query=request.url.query)
    return RedirectResponse(url, headers=PRIVACY_HEADERS)
