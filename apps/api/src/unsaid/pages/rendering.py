"""Renders a template with the headers that keep a page private."""

import hashlib
import secrets
from functools import cache
from pathlib import Path
from uuid import uuid4

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from unsaid.core.errors import ApiError
from unsaid.pages.formatting import format_age, format_reply_token, get_contrast_color
from unsaid.pages.refusals import get_notice
from unsaid.submissions.schemas import MAX_BODY_LENGTH, MAX_MESSAGE_LENGTH

STATIC_DIRECTORY = Path(__file__).parent / "static"

PRIVACY_HEADERS = {
    "Cache-Control": "no-store",
    "Cross-Origin-Opener-Policy": "same-origin",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex, nofollow",
}

# The nonce admits the one inline style, which sets a box's brand colour.
_CONTENT_SECURITY_POLICY = (
    "default-src 'none'; script-src 'self'; style-src 'self' 'nonce-{style_nonce}'; "
    "font-src 'self'; img-src 'self' data:; form-action 'self'; base-uri 'none'; "
    "frame-ancestors 'none'"
)


@cache
def _get_asset_url(file_name: str) -> str:
    """Return a URL that changes with the file's content, so that no browser keeps a stale copy."""
    digest = hashlib.sha256((STATIC_DIRECTORY / file_name).read_bytes()).hexdigest()
    return f"/static/{file_name}?v={digest[:8]}"


_templates = Environment(
    loader=PackageLoader("unsaid.pages"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
_templates.filters.update(format_age=format_age, format_reply_token=format_reply_token)
_templates.globals.update(
    generate_uuid=uuid4,
    get_asset_url=_get_asset_url,
    get_contrast_color=get_contrast_color,
    max_body_length=MAX_BODY_LENGTH,
    max_message_length=MAX_MESSAGE_LENGTH,
)


def render_page(
    template_name: str,
    *,
    error: ApiError | None = None,
    field_messages: dict[str, str] | None = None,
    show_product_name: bool = False,
    **values: object,
) -> HTMLResponse:
    """Render a page. An `error` with no `field_messages` appears as a notice above the form.

    `show_product_name` is off by default, because a page with no box may serve a white-label one.
    """
    style_nonce = secrets.token_urlsafe(16)
    common_values = {
        "error": error,
        "field_messages": field_messages or {},
        "notice": get_notice(error) if error and not field_messages else None,
        "show_product_name": show_product_name,
        "style_nonce": style_nonce,
    }
    html = _templates.get_template(template_name).render(common_values | values)
    response = HTMLResponse(html, error.status_code if error else 200, PRIVACY_HEADERS)
    policy = _CONTENT_SECURITY_POLICY.format(style_nonce=style_nonce)
    response.headers["Content-Security-Policy"] = policy
    if error and error.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    return response
