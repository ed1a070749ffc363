"""The rules that sending an email code and verifying it share."""

from uuid import UUID

from unsaid.access.tokens import require_password_access
from unsaid.boxes.models import Box, EmailMode
from unsaid.boxes.public import PublishedBox, get_active_box
from unsaid.core.context import Context
from unsaid.core.encryption import KeyPurpose, Keyring
from unsaid.core.errors import ApiError, ErrorCode


async def get_verifying_box(context: Context, slug: str, access_token: str | None) -> PublishedBox:
    published = await get_active_box(context, slug)
    require_password_access(context.keyring, published.box, access_token)
    if published.box.email_mode is EmailMode.OFF:
        raise ApiError(ErrorCode.CONFLICT, "The emailMode of the box is off.")
    return published


def is_domain_allowed(box: Box, domain: str | None) -> bool:
    return box.email_mode is EmailMode.ANY or domain in box.allowed_domains


def get_stored_domain(box: Box, domain: str | None) -> str | None:
    """Keep only a domain that the owner listed: any other could identify one person."""
    return domain if box.email_mode is EmailMode.DOMAINS else None


def hash_code(keyring: Keyring, attempt_id: UUID, code: str) -> bytes:
    return keyring.compute_hmac(KeyPurpose.EMAIL_CODE, attempt_id, code)
