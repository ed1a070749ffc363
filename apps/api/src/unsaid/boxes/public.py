"""A box as submitters reach it: by any slug that it has ever had."""

from dataclasses import dataclass

from sqlalchemy import and_, bindparam, func, select, update

from unsaid.accounts.models import Owner
from unsaid.boxes.models import Box, BoxStatus, EmailMode, ShareChannel, SlugReservation
from unsaid.boxes.ownership import BoxNotFoundError
from unsaid.boxes.schemas import PublicBox
from unsaid.boxes.slugs import normalize_slug
from unsaid.boxes.state import EffectiveState, get_effective_state
from unsaid.boxes.views import to_box_form
from unsaid.core.clock import format_month, get_current_time
from unsaid.core.config import Settings
from unsaid.core.context import Context
from unsaid.core.encryption import hash_token
from unsaid.core.errors import ApiError, ErrorCode
from unsaid.plans.limits import has_feature
from unsaid.plans.models import Plan, UsageMonth
from unsaid.plans.schemas import PlanFeature

# Built once, because every submission runs it.
_SELECT_PUBLISHED_BOX = (
    select(Box, Owner.plan, Owner.time_zone, func.coalesce(UsageMonth.submission_count, 0))
    .join_from(SlugReservation, Box)
    .join(Owner, Owner.id == Box.owner_id)
    .outerjoin(
        UsageMonth, and_(UsageMonth.owner_id == Owner.id, UsageMonth.month == bindparam("month"))
    )
    .where(SlugReservation.slug_hash == bindparam("slug_hash"), Box.status != BoxStatus.DRAFT)
)


@dataclass(frozen=True, slots=True)
class PublishedBox:
    """A box with the plan, time zone and monthly submission count of its owner."""

    box: Box
    plan: Plan
    time_zone: str
    usage_count: int


async def get_published_box(context: Context, slug: str) -> PublishedBox:
    """Return the box even if it is closed. A draft is not_found."""
    result = await context.session.execute(
        _SELECT_PUBLISHED_BOX,
        {"slug_hash": hash_token(normalize_slug(slug)), "month": format_month(get_current_time())},
    )
    row = result.one_or_none()
    if row is None:
        raise BoxNotFoundError
    return PublishedBox(*row)


async def get_active_box(context: Context, slug: str) -> PublishedBox:
    published = await get_published_box(context, slug)
    require_active_state(published, published.box.submission_count, published.usage_count)
    return published


def require_active_state(published: PublishedBox, submission_count: int, usage_count: int) -> None:
    state = get_effective_state(published.box, published.plan, submission_count, usage_count)
    if state is not EffectiveState.ACTIVE:
        # One answer for every cause, which would reveal the owner's settings or plan.
        raise ApiError(ErrorCode.BOX_CLOSED, "This box is not accepting suggestions.")


async def open_box(context: Context, slug: str, channel_token: str | None = None) -> PublicBox:
    """Return the submit form's settings, and count an open if `channel_token` is given."""
    published = await get_active_box(context, slug)
    if channel_token:
        await count_open(context, published.box, channel_token)
    return to_public_box(context.settings, published)


async def count_open(context: Context, box: Box, channel_token: str) -> None:
    """An unknown `channel_token` counts nothing: the link of a deleted channel still works."""
    await context.session.execute(
        update(ShareChannel)
        .where(ShareChannel.box_id == box.id, ShareChannel.token == channel_token)
        .values(open_count=ShareChannel.open_count + 1)
    )
    await context.session.commit()


def to_public_box(settings: Settings, published: PublishedBox) -> PublicBox:
    form = to_box_form(settings, published.box, published.plan)
    if form.email_mode is not EmailMode.DOMAINS:
        form.allowed_domains = []
    white_label = has_feature(published.plan, PlanFeature.WHITE_LABEL)
    return PublicBox(**form.model_dump(), white_label=white_label)
