"""The email gate. An email address is used to send one code and is never stored."""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert

from unsaid.access.models import VerificationAttempt
from unsaid.access.schemas import (
    EMAIL_CODE_LENGTH,
    AccessGrant,
    EmailCodeAttempt,
    EmailCodeRequest,
    EmailCodeVerification,
)
from unsaid.access.tokens import EmailClaims, create_access_token, require_password_access
from unsaid.boxes.domains import normalize_domain
from unsaid.boxes.models import Box, EmailMode
from unsaid.boxes.public import PublishedBox, get_active_box
from unsaid.core.clock import get_current_time
from unsaid.core.context import Context
from unsaid.core.encryption import KeyPurpose
from unsaid.core.errors import ApiError, ErrorCode
from unsaid.core.mail import Mail, render_mail
from unsaid.plans.limits import has_feature
from unsaid.plans.models import Plan
from unsaid.plans.schemas import PlanFeature

CODE_LIFETIME_MINUTES = 10
MAX_FAILURES = 3


async def request_email_code(
    context: Context, slug: str, content: EmailCodeRequest, ip_address: str
) -> EmailCodeAttempt:
    published = await _get_verifying_box(context, slug, content.access_token)
    box = published.box
    domain = normalize_domain(content.email.rpartition("@")[2])
    if not _is_domain_allowed(box, domain):
        raise ApiError(ErrorCode.DOMAIN_NOT_ALLOWED, "The domain of email is not allowed.")
    await context.session.commit()  # Releases the connection during the SMTP exchange.

    limiter, limits = context.limiter, context.settings.rate_limits
    await limiter.count_request(limits.email_codes_per_ip_address, "email_code_ip", ip_address)
    await limiter.count_request(limits.email_codes_per_recipient, "email_code", content.email)
    code = str(secrets.randbelow(10**EMAIL_CODE_LENGTH)).zfill(EMAIL_CODE_LENGTH)
    # Sending comes first, so that a failed delivery does not cancel the previous code.
    await context.mailer.send(_render_code_mail(content.email, code, published.plan))
    attempt_id = await _save_attempt(context, box, content.email, domain, code)
    return EmailCodeAttempt(attempt_id=attempt_id)


async def verify_email_code(
    context: Context, slug: str, content: EmailCodeVerification
) -> AccessGrant:
    box = (await _get_verifying_box(context, slug, content.access_token)).box
    attempt = await _lock_valid_attempt(context, box, content.attempt_id)
    if attempt is None:
        raise ApiError(ErrorCode.EMAIL_CODE_EXPIRED, "attemptId is expired, cancelled or used.")

    is_correct = hmac.compare_digest(
        attempt.code_hash, _hash_code(context, attempt.id, content.code)
    )
    if not is_correct:
        attempt.failure_count += 1
    if is_correct or attempt.failure_count >= MAX_FAILURES:
        await context.session.delete(attempt)
    await context.session.commit()

    if not is_correct:
        raise ApiError(
            ErrorCode.WRONG_EMAIL_CODE,
            "code is incorrect.",
            remaining_attempts=MAX_FAILURES - attempt.failure_count,
        )
    email_claims = EmailClaims(jti=uuid4(), domain=_get_stored_domain(box, attempt.domain))
    return AccessGrant(access_token=create_access_token(context.keyring, box, email_claims))


async def _get_verifying_box(context: Context, slug: str, access_token: str | None) -> PublishedBox:
    published = await get_active_box(context, slug)
    require_password_access(context.keyring, published.box, access_token)
    if published.box.email_mode is EmailMode.OFF:
        raise ApiError(ErrorCode.CONFLICT, "The emailMode of the box is off.")
    return published


def _is_domain_allowed(box: Box, domain: str | None) -> bool:
    return box.email_mode is EmailMode.ANY or domain in box.allowed_domains


def _get_stored_domain(box: Box, domain: str | None) -> str | None:
    """Keep only a domain that the owner listed: any other could identify one person."""
    return domain if box.email_mode is EmailMode.DOMAINS else None


def _hash_code(context: Context, attempt_id: UUID, code: str) -> bytes:
    return context.keyring.compute_hmac(KeyPurpose.EMAIL_CODE, attempt_id, code)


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


async def _save_attempt(context: Context, box: Box, email: str, domain: str, code: str) -> UUID:
    """Replace any earlier attempt for `email` in `box`, and return the new attempt's id."""
    attempt_id = uuid4()
    email_hash = context.keyring.compute_hmac(KeyPurpose.EMAIL_HASH, box.id, email)
    columns = {
        "id": attempt_id,
        "code_hash": _hash_code(context, attempt_id, code),
        "domain": _get_stored_domain(box, domain),
        "failure_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await context.session.execute(
        insert(VerificationAttempt)
        .values(box_id=box.id, email_hash=email_hash, **columns)
        .on_conflict_do_update(index_elements=["box_id", "email_hash"], set_=columns)
    )
    await context.session.commit()
    return attempt_id


async def _lock_valid_attempt(
    context: Context, box: Box, attempt_id: UUID
) -> VerificationAttempt | None:
    """The row lock keeps concurrent guesses within MAX_FAILURES. A stale attempt is deleted."""
    attempt = await context.session.get(VerificationAttempt, attempt_id, with_for_update=True)
    if attempt is None or attempt.box_id != box.id:
        return None
    # The owner may have changed the allowed domains since the code was sent.
    if get_current_time() >= attempt.expires_at or not _is_domain_allowed(box, attempt.domain):
        await context.session.delete(attempt)
        await context.session.commit()
        return None
    return attempt
