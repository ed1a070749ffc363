"""The password gate."""

from unsaid.access.client import ClientIdentity
from unsaid.access.schemas import AccessGrant
from unsaid.access.tokens import create_access_token
from unsaid.boxes.models import Box
from unsaid.boxes.passwords import is_password_correct
from unsaid.boxes.public import get_active_box
from unsaid.core.context import Context
from unsaid.core.errors import ApiError, ErrorCode

_IP_ADDRESS_SCOPE = "password_ip"
_CONNECTION_SCOPE = "password"


async def check_password_lock(context: Context, box: Box, client: ClientIdentity) -> None:
    """Raise password_locked if `client` is locked out of `box`, without counting an attempt."""
    await context.limiter.check_password_lock(_IP_ADDRESS_SCOPE, box.id, client.ip_address)
    await context.limiter.check_password_lock(_CONNECTION_SCOPE, box.id, client.connection_key)


async def verify_password(
    context: Context, slug: str, password: str, client: ClientIdentity
) -> AccessGrant:
    """Wrong passwords lock the connection, then the IP address, but never the whole box."""
    box = (await get_active_box(context, slug)).box
    await context.session.commit()  # Releases the connection while Argon2 runs.

    limiter, limits = context.limiter, context.settings.rate_limits
    async with (
        limiter.count_password_attempt(
            limits.wrong_passwords_per_ip_address, _IP_ADDRESS_SCOPE, box.id, client.ip_address
        ),
        limiter.count_password_attempt(
            limits.wrong_passwords_per_connection, _CONNECTION_SCOPE, box.id, client.connection_key
        ) as remaining_attempts,
    ):
        # The owner may have removed the password since the form was loaded.
        if box.password_hash and not await is_password_correct(password, box.password_hash):
            raise ApiError(
                ErrorCode.WRONG_PASSWORD,
                "password is incorrect.",
                remaining_attempts=remaining_attempts,
            )
    return AccessGrant(access_token=create_access_token(context.keyring, box))
