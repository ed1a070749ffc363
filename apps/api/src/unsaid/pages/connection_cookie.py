"""The only cookie: a random id that gives each browser its own rate limit for one box."""

import re
import secrets

from fastapi import Request, Response

from unsaid.core.config import Settings

_COOKIE_NAME = "connection_id"
_LIFETIME_SECONDS = 3600
_CONNECTION_ID = re.compile("[0-9a-f]{32}")


def get_connection_id(request: Request) -> str | None:
    connection_id = request.cookies.get(_COOKIE_NAME, "")
    return connection_id if _CONNECTION_ID.fullmatch(connection_id) else None


def set_connection_cookie(
    request: Request, response: Response, settings: Settings, slug: str
) -> None:
    """Create or extend the cookie, so that it outlasts a password lock that starts now."""
    response.set_cookie(
        _COOKIE_NAME,
        get_connection_id(request) or secrets.token_hex(16),
        max_age=_LIFETIME_SECONDS,
        path=f"/b/{slug}",
        secure=settings.public_url.startswith("https://"),
        httponly=True,
        samesite="lax",
    )
