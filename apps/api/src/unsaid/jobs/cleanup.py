from sqlalchemy import delete, func, select

from unsaid.access.models import SpentAccessToken, VerificationAttempt, VerificationReceipt
from unsaid.auth.models import OwnerSession, SignInToken
from unsaid.core.clock import get_current_time
from unsaid.core.context import Context

CLEANUP_LOCK_ID = 1
EXPIRING_MODELS = (
    VerificationAttempt,
    VerificationReceipt,
    SpentAccessToken,
    SignInToken,
    OwnerSession,
)


async def delete_expired_rows(context: Context) -> None:
    """Delete expired credentials, unless another worker is already doing so."""
    if not await context.session.scalar(select(func.pg_try_advisory_xact_lock(CLEANUP_LOCK_ID))):
        return
    for model in EXPIRING_MODELS:
        await context.session.execute(delete(model).where(model.expires_at <= get_current_time()))
    await context.session.commit()
