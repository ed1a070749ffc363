"""Exchanging an email code for an access token."""

import hmac

from sqlalchemy import select

from unsaid.access.email_rules import (
    get_stored_domain,
    get_verifying_box,
    hash_code,
    is_domain_allowed,
)
from unsaid.access.models import VerificationAttempt, VerificationReceipt
from unsaid.access.schemas import AccessGrant, EmailCodeVerification
from unsaid.access.tokens import EmailClaims, create_access_token, get_latest_token_expiry
from unsaid.core.clock import floor_to_hour, get_current_time
from unsaid.core.context import Context
from unsaid.core.errors import ApiError, ErrorCode

MAX_FAILURES = 3


async def verify_email_code(
    context: Context, slug: str, content: EmailCodeVerification
) -> AccessGrant:
    """A replay of the correct code succeeds too, but all of its tokens admit one suggestion."""
    session = context.session
    published = await get_verifying_box(context, slug, content.access_token)
    box = published.box
    code_hash = hash_code(context.keyring, content.attempt_id, content.code)

    # The row lock keeps concurrent guesses within MAX_FAILURES.
    attempt = await session.get(VerificationAttempt, content.attempt_id, with_for_update=True)
    if attempt and attempt.box_id == box.id:
        await _complete_attempt(context, attempt, code_hash, published.time_zone)

    receipt = await session.scalar(
        select(VerificationReceipt)
        .filter_by(box_id=box.id, code_hash=code_hash)
        .where(VerificationReceipt.expires_at > get_current_time())
    )
    # The owner may have changed the allowed domains since the code was sent.
    if receipt is None or not is_domain_allowed(box, receipt.domain):
        raise ApiError(ErrorCode.EMAIL_CODE_EXPIRED, "attemptId is expired, cancelled or used.")
    email_claims = EmailClaims(receipt.jti, get_stored_domain(box, receipt.domain))
    return AccessGrant(access_token=create_access_token(context.keyring, box, email_claims))


async def _complete_attempt(
    context: Context, attempt: VerificationAttempt, code_hash: bytes, time_zone: str
) -> None:
    """Delete `attempt`, leaving a receipt if it is still valid, or raise wrong_email_code."""
    now = get_current_time()
    if now < attempt.expires_at:
        # A cancelled attempt must fail like any other, or it would reveal the newer request.
        if not hmac.compare_digest(attempt.code_hash, code_hash):
            remaining_attempts = await _record_failure(context, attempt)
            raise ApiError(
                ErrorCode.WRONG_EMAIL_CODE,
                "code is incorrect.",
                remaining_attempts=remaining_attempts,
            )
        if attempt.email_hash is not None:
            receipt = VerificationReceipt(
                box_id=attempt.box_id,
                code_hash=code_hash,
                domain=attempt.domain,
                expires_at=get_latest_token_expiry(floor_to_hour(now, time_zone)),
            )
            context.session.add(receipt)
    await context.session.delete(attempt)
    await context.session.commit()


async def _record_failure(context: Context, attempt: VerificationAttempt) -> int:
    """Commit one failed try and return the number that remain."""
    attempt.failure_count += 1
    if attempt.failure_count >= MAX_FAILURES:
        await context.session.delete(attempt)
    await context.session.commit()
    return MAX_FAILURES - attempt.failure_count
