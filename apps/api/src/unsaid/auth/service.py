"""Signing in by email link or with Apple. The first sign-in creates the account."""

from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from unsaid.accounts.models import Owner
from unsaid.auth.models import SignInToken
from unsaid.auth.schemas import AppleSignInRequest, SignInResponse, SignInTokenRequest
from unsaid.auth.sessions import add_session
from unsaid.core.apple import AppleIdentity
from unsaid.core.clock import get_current_time, is_time_zone
from unsaid.core.context import Context
from unsaid.core.encryption import generate_token, hash_token
from unsaid.core.errors import ApiError, ErrorCode
from unsaid.core.mail import render_mail

SIGN_IN_TOKEN_LIFETIME_MINUTES = 15


async def send_sign_in_link(context: Context, email: str, ip_address: str) -> None:
    """Reads no owner row, so the response cannot reveal whether `email` has an account."""
    await _count_sign_in(context, ip_address)
    limit = context.settings.rate_limits.sign_in_links_per_recipient
    async with context.limiter.reserve_request(limit, "sign_in_link", email):
        mail = render_mail(
            "sign_in",
            to=email,
            subject="Sign in to Unsaid",
            url=await create_sign_in_url(context, email),
            lifetime_minutes=SIGN_IN_TOKEN_LIFETIME_MINUTES,
        )
        await context.mailer.send(mail)


async def create_sign_in_url(context: Context, email: str) -> str:
    token = generate_token()
    expires_at = get_current_time() + timedelta(minutes=SIGN_IN_TOKEN_LIFETIME_MINUTES)
    context.session.add(
        SignInToken(token_hash=hash_token(token), email=email, expires_at=expires_at)
    )
    await context.session.commit()
    # Browsers do not send the fragment, so the token reaches no proxy or log.
    return f"{context.settings.public_url}/sign-in#token={token}"


async def sign_in_with_token(context: Context, request: SignInTokenRequest) -> SignInResponse:
    email = await context.session.scalar(
        delete(SignInToken)
        .where(
            SignInToken.token_hash == hash_token(request.token),
            SignInToken.expires_at > get_current_time(),
        )
        .returning(SignInToken.email)
    )
    if email is None:
        raise ApiError(ErrorCode.INVALID_SIGN_IN_TOKEN, "token is unknown, expired or spent.")
    owner = await _get_or_create_owner(context, email=email)
    return await _complete_sign_in(context, owner, request.time_zone)


async def sign_in_with_apple(
    context: Context, request: AppleSignInRequest, ip_address: str
) -> SignInResponse:
    await _count_sign_in(context, ip_address)
    identity = await context.apple.verify_credentials(
        request.identity_token, request.authorization_code, request.nonce
    )
    owner = await _resolve_apple_owner(context, identity)
    owner.apple_subject = identity.subject
    owner.wrapped_apple_refresh_token = context.keyring.wrap_secret(
        identity.refresh_token.encode(), owner.id
    )
    if request.display_name and not owner.display_name:
        owner.display_name = request.display_name
    return await _complete_sign_in(context, owner, request.time_zone)


async def _count_sign_in(context: Context, ip_address: str) -> None:
    await context.limiter.count_request(
        context.settings.rate_limits.sign_ins_per_ip_address, "sign_in", ip_address
    )


async def _resolve_apple_owner(context: Context, identity: AppleIdentity) -> Owner:
    owner = await context.session.scalar(select(Owner).filter_by(apple_subject=identity.subject))
    if owner is not None:
        return owner
    if identity.verified_email is not None:
        owner = await _get_or_create_owner(context, email=identity.verified_email)
        # A second Apple ID with the same email must not displace the first.
        if owner.apple_subject in (None, identity.subject):
            return owner
    return await _get_or_create_owner(context, apple_subject=identity.subject)


async def _get_or_create_owner(context: Context, **unique_column: str) -> Owner:
    await context.session.execute(insert(Owner).values(unique_column).on_conflict_do_nothing())
    owners = await context.session.scalars(select(Owner).filter_by(**unique_column))
    return owners.one()


async def _complete_sign_in(context: Context, owner: Owner, time_zone: str) -> SignInResponse:
    # A phone can report a zone that is newer than the server's data. That must not block sign-in.
    if is_time_zone(time_zone):
        owner.time_zone = time_zone
    session_token = add_session(context, owner)
    await context.session.commit()
    return SignInResponse(session_token=session_token)
