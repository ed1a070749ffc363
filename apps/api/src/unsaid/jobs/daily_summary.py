"""The daily email that counts what is new in an owner's inbox. It holds no suggestion text."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import func, or_, select, update

from unsaid.accounts.models import Owner
from unsaid.core.clock import get_current_time, to_local_time
from unsaid.core.context import Context
from unsaid.core.mail import Mail, render_mail
from unsaid.plans.limits import PLAN_LIMITS
from unsaid.plans.service import get_usage
from unsaid.submissions.models import Moderation, Suggestion

SUMMARY_LOCAL_HOUR = 8


@dataclass(frozen=True)
class NewActivity:
    """The unread threads that no summary has reported."""

    suggestion_count: int
    follow_up_count: int
    flagged_count: int
    latest_sequence: int | None


async def send_daily_summaries(context: Context) -> None:
    """Send each summary that is due.

    A failed send ends the run. The next run continues with the remaining owners, and the unsent
    counts go into that owner's next summary.
    """
    while owner := await _lock_next_owner(context):
        is_due = owner.next_summary_at is not None
        # Committed before sending, so that neither another worker nor a crash repeats the email.
        owner.next_summary_at = _get_next_summary_time(owner.time_zone)
        await context.session.commit()
        if is_due and owner.daily_summary_enabled and owner.email:
            await _send_summary(context, owner, owner.email)


async def _lock_next_owner(context: Context) -> Owner | None:
    owners = await context.session.scalars(
        select(Owner)
        .where(or_(Owner.next_summary_at.is_(None), Owner.next_summary_at <= get_current_time()))
        .limit(1)
        .with_for_update(key_share=True, skip_locked=True)
    )
    return owners.first()


def _get_next_summary_time(time_zone: str) -> datetime:
    now = to_local_time(get_current_time(), time_zone)
    summary_time = now.replace(hour=SUMMARY_LOCAL_HOUR, minute=0, second=0, microsecond=0)
    return summary_time if summary_time > now else summary_time + timedelta(days=1)


async def _send_summary(context: Context, owner: Owner, email: str) -> None:
    activity = await _get_new_activity(context, owner)
    if activity.latest_sequence is None:
        return
    mail = await _render_summary(context, owner, email, activity)
    # Releases the database connection for the duration of the SMTP exchange.
    await context.session.commit()
    await context.mailer.send(mail)
    await context.session.execute(
        update(Owner).filter_by(id=owner.id).values(summarized_sequence=activity.latest_sequence)
    )
    await context.session.commit()


async def _get_new_activity(context: Context, owner: Owner) -> NewActivity:
    is_visible = Suggestion.moderation == Moderation.VISIBLE
    is_flagged = Suggestion.moderation == Moderation.FLAGGED
    result = await context.session.execute(
        select(
            func.count().filter(is_visible, ~Suggestion.has_follow_up),
            func.count().filter(is_visible, Suggestion.has_follow_up),
            func.count().filter(is_flagged),
            func.max(Suggestion.activity_sequence),
        ).where(
            Suggestion.owner_id == owner.id,
            Suggestion.activity_sequence > owner.summarized_sequence,
            ~Suggestion.read,
            is_visible | is_flagged,
        )
    )
    return NewActivity(*result.one())


async def _render_summary(
    context: Context, owner: Owner, email: str, activity: NewActivity
) -> Mail:
    return render_mail(
        "daily_summary",
        to=email,
        subject="New in your Unsaid inbox",
        suggestion_count=activity.suggestion_count,
        follow_up_count=activity.follow_up_count,
        flagged_count=activity.flagged_count,
        usage=await get_usage(context.session, owner),
        monthly_limit=PLAN_LIMITS[owner.plan].monthly_submissions,
    )
