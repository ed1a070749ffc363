"""Inserts the sample owners with their boxes and threads."""

from collections import Counter
from datetime import datetime, timedelta

from sqlalchemy import select

from dev.seed.boxes import build_box, build_channels
from dev.seed.samples import SampleBox, SampleOwner, load_sample_boxes, load_sample_owners
from dev.seed.threads import Thread, build_threads
from dev.seed.timeline import TIME_ZONE
from unsaid.accounts.models import Owner
from unsaid.boxes.models import SlugReservation
from unsaid.core.clock import format_month, get_current_time
from unsaid.core.context import Context
from unsaid.core.encryption import hash_token
from unsaid.plans.models import Plan, UsageMonth

ACCOUNT_AGE = timedelta(days=65)
BILLING_PERIOD = timedelta(days=365)


async def seed_database(context: Context) -> None:
    """Insert each sample owner that is missing. Existing owners keep their data."""
    now = get_current_time()
    for sample in load_sample_owners():
        if not await context.session.scalar(select(Owner.id).where(Owner.email == sample.email)):
            await _insert_owner(context, sample, now)
    await context.session.commit()


async def _insert_owner(context: Context, sample: SampleOwner, now: datetime) -> None:
    created_at = now - ACCOUNT_AGE
    owner = Owner(
        email=sample.email,
        display_name=sample.display_name,
        time_zone=TIME_ZONE,
        plan=sample.plan,
        plan_renews_at=None if sample.plan is Plan.FREE else created_at + BILLING_PERIOD,
        created_at=created_at,
    )
    context.session.add(owner)
    await context.session.flush()

    threads = []
    for sample_box in load_sample_boxes(sample):
        threads += await _insert_box(context, owner, sample_box, now)
    await _insert_threads(context, threads)
    context.session.add_all(
        UsageMonth(owner_id=owner.id, month=month, submission_count=count)
        for month, count in _count_by_month(threads).items()
    )


async def _insert_box(
    context: Context, owner: Owner, sample: SampleBox, now: datetime
) -> list[Thread]:
    """Insert the box, and return its threads for the caller to insert."""
    box = await build_box(context.keyring, owner.id, sample, now)
    threads = build_threads(context.keyring, box, sample, now)
    box.submission_count = len(threads)
    box.counted_month = format_month(now)
    box.month_submission_count = _count_by_month(threads)[format_month(now)]
    context.session.add(box)
    await context.session.flush()

    context.session.add_all(build_channels(box))
    # The reservation still exists if this sample owner was deleted earlier.
    await context.session.merge(
        SlugReservation(slug_hash=hash_token(box.slug), owner_id=owner.id, box_id=box.id)
    )
    return threads


async def _insert_threads(context: Context, threads: list[Thread]) -> None:
    # The insertion order sets activity_sequence, which orders the inbox across boxes.
    suggestions = [thread.suggestion for thread in threads]
    context.session.add_all(sorted(suggestions, key=lambda row: row.last_activity_at))
    await context.session.flush()
    context.session.add_all(message for thread in threads for message in thread.messages)


def _count_by_month(threads: list[Thread]) -> Counter[str]:
    return Counter(format_month(thread.suggestion.created_at) for thread in threads)
