"""The page for a request that fails before it reaches a link page's route."""

from fastapi import Request, Response

from unsaid.core.errors import ApiError
from unsaid.pages.rendering import render_page

_PAGE_PATH_PREFIXES = ("/b/", "/replies", "/sign-in")


def render_error_page(request: Request, error: ApiError) -> Response | None:
    """Return None if `request` is not for a link page."""
    if not request.scope["path"].startswith(_PAGE_PATH_PREFIXES):
        return None
    return render_page("notice.html", error=error, unsent_text="")
