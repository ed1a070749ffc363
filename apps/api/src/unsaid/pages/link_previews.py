"""Recognizes the requests that messaging apps and browsers make before anyone opens a link."""

import re

from fastapi import Request

# iMessage sends facebookexternalhit, Signal sends WhatsApp, and Teams sends SkypeUriPreview.
# Cubot is a phone maker.
_PREVIEW_USER_AGENT = re.compile(
    r"^WhatsApp|facebookexternalhit|preview|(?<!cu)bot\b|crawler|spider|Mastodon/|Cardyb",
    re.IGNORECASE,
)


def is_link_preview(request: Request) -> bool:
    return (
        request.method == "HEAD"
        or "prefetch" in request.headers.get("Sec-Purpose", "")
        or _PREVIEW_USER_AGENT.search(request.headers.get("User-Agent", "")) is not None
    )
