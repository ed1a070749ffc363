"""Sending an email code. The email address is used for one mail and is never stored.

Anyone can request a code for a colleague's address, so neither the response nor its duration may
depend on other people's requests for that address.
"""

import asyncio
import secrets
import time
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert

from unsaid.access.client import ClientIdentity
from unsaid.access.email_rules import (
    get_stored_domain,
    get_verifying_box,
    hash_code,
    is_domain_allowed,
)
from unsaid.access.models import VerificationAttempt
from unsaid.access.schemas import EMAIL_CODE_LENGTH, EmailCodeAttempt, EmailCodeRequest
from unsaid.boxes.domains import normalize_domain
from unsaid.boxes.models import Box
from unsaid.core.clock import get_current_time
from unsaid.core.context import Context
from unsaid.core.encryption import KeyPurpose
from unsaid.core.errors import ApiError, ErrorCode
from unsaid.core.mail import Mail, render_mail
from unsaid.core.rate_limit import RateLimitError
from unsaid.plans.limits import has_feature
from unsaid.plans.models import Plan
from unsaid.plans.schemas import PlanFeature

CODE_LIFETIME_MINUTES = 10


async def request_email_code(
    context: Context, slug: str, content: EmailCodeRequest, client: ClientIdentity
) -> EmailCodeAttempt:
    """Send a code. A replay of `content` returns the first attempt and sends nothing."""
    published = await get_verifying_box(context, slug, content.access_token)
    box = published.box
    domain = normalize_domain(content.email.rpartition("@")[2])
    if not is_domain_allowed(box, domain):
        raise ApiError(ErrorCode.DOMAIN_NOT_ALLOWED, "The domain of email is not allowed.")
    await context.limiter.count_request(
        context.settings.rate_limits.email_codes_per_ip_address, "email_code_ip", client.ip_address
    )

    earliest_response_time = time.monotonic() + context.settings.email_code_response_seconds
    attempt_id = _derive_attempt_id(context, box, content)
    code = str(secrets.randbelow(10**EMAIL_CODE_LENGTH)).zfill(EMAIL_CODE_LENGTH)
    if await _insert_attempt(context, box, attempt_id, domain, code):
        mail = _render_code_mail(content.email, code, published.plan)
        # Not the IP address, which a submitter can share with the owner.
        requester_id = client.connection_id or content.request_id
        if await _send_code(context, attempt_id, mail, requester_id):
            await _activate_attempt(context, box, attempt_id, content.email)
    await asyncio.sleep(earliest_response_time - time.monotonic())
    return EmailCodeAttempt(attempt_id=attempt_id)


def _derive_attempt_id(context: Context, box: Box, content: EmailCodeRequest) -> UUID:
    digest = context.keyring.compute_hmac(
        KeyPurpose.EMAIL_HASH, box.id, content.email, content.request_id
    )
    return UUID(bytes=digest[:16], version=4)


async def _insert_attempt(
    context: Context, box: Box, attempt_id: UUID, domain: str, code: str
) -> bool:
    """Return False if the attempt exists. The commit releases the connection before SMTP."""
    inserted_id = await context.session.scalar(
        insert(VerificationAttempt)
        .values(
            id=attempt_id,
            box_id=box.id,
            code_hash=hash_code(context.keyring, attempt_id, code),
            domain=get_stored_domain(box, domain),
            expires_at=get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        )
        .on_conflict_do_nothing()
        .returning(VerificationAttempt.id)
    )
    await context.session.commit()
    return inserted_id is not None


def _render_code_mail(email: str, code: str, plan: Plan) -> Mail:
    """The mail does not name the box, because a mail administrator can read it."""
    return render_mail(
        "email_code",
        to=email,
        subject="Your verification code",
        code=code,
        lifetime_minutes=CODE_LIFETIME_MINUTES,
        white_label=has_feature(plan, PlanFeature.WHITE_LABEL),
    )


async def _send_code(
    context: Context, attempt_id: UUID, mail: Mail, requester_id: str | UUID
) -> bool:
    """Return whether `mail` was sent. Only the requester's own requests raise rate_limited."""
    limit = context.settings.rate_limits.email_codes_per_recipient
    try:
        async with context.limiter.reserve_request(limit, "email_code", mail.to, requester_id):
            return await _send_within_recipient_limit(context, mail)
    except ApiError:
        # Otherwise a retry would be treated as a replay.
        await context.session.execute(delete(VerificationAttempt).filter_by(id=attempt_id))
        await context.session.commit()
        raise


async def _send_within_recipient_limit(context: Context, mail: Mail) -> bool:
    limit = context.settings.rate_limits.email_codes_per_recipient
    try:
        async with context.limiter.reserve_request(limit, "email_code", mail.to):
            await context.mailer.send(mail)
    except RateLimitError:
        return False
    return True


async def _activate_attempt(context: Context, box: Box, attempt_id: UUID, email: str) -> None:
    """Make the attempt's code valid, and cancel the earlier codes for `email` in `box`."""
    email_hash = context.keyring.compute_hmac(KeyPurpose.EMAIL_HASH, box.id, email)
    statement = update(VerificationAttempt).filter_by(box_id=box.id)
    await context.session.execute(
        statement.filter_by(email_hash=email_hash).values(email_hash=None)
    )
    await context.session.execute(statement.filter_by(id=attempt_id).values(email_hash=email_hash))
    await context.session.commit()
