"""Monthly usage and plan changes."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from unsaid.accounts.models import Owner
from unsaid.boxes.models import Box, BoxStatus
from unsaid.core.clock import format_month, get_current_time, get_next_month_start
from unsaid.core.errors import ApiError, ErrorCode
from unsaid.plans.limits import PLAN_LIMITS, get_usage_level
from unsaid.plans.models import Plan, UsageMonth
from unsaid.plans.schemas import Usage


async def lock_owner(session: AsyncSession, owner_id: UUID) -> Owner:
    """Reload and lock the owner until commit, to serialize changes that a plan limit covers."""
    # FOR NO KEY UPDATE does not block the foreign key checks of concurrent submissions.
    owner = await session.get(
        Owner, owner_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if owner is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The account was deleted.")
    return owner


async def count_boxes(session: AsyncSession, owner_id: UUID) -> int:
    result = await session.scalars(select(func.count()).where(Box.owner_id == owner_id))
    return result.one()


async def get_month_submission_count(session: AsyncSession, owner_id: UUID) -> int:
    submission_count = await session.scalar(
        select(UsageMonth.submission_count).where(
            UsageMonth.owner_id == owner_id, UsageMonth.month == format_month(get_current_time())
        )
    )
    return submission_count or 0


async def get_usage(session: AsyncSession, owner: Owner) -> Usage:
    submission_count = await get_month_submission_count(session, owner.id)
    return Usage(
        submission_count=submission_count,
        box_count=await count_boxes(session, owner.id),
        resets_at=get_next_month_start(get_current_time()),
        level=get_usage_level(owner.plan, submission_count),
    )


async def set_plan(
    session: AsyncSession, owner_id: UUID, plan: Plan, renews_at: datetime | None
) -> None:
    owner = await lock_owner(session, owner_id)
    max_boxes = PLAN_LIMITS[plan].max_boxes
    if plan is not owner.plan and max_boxes is not None:
        await _deactivate_excess_boxes(session, owner_id, max_boxes)
    owner.plan = plan
    owner.plan_renews_at = None if plan is Plan.FREE else renews_at
    await session.commit()


async def _deactivate_excess_boxes(session: AsyncSession, owner_id: UUID, max_boxes: int) -> None:
    """Deactivate all but the oldest `max_boxes` boxes. Drafts stay unpublished."""
    excess_box_ids = (
        select(Box.id)
        .where(Box.owner_id == owner_id)
        .order_by(Box.created_at, Box.id)
        .offset(max_boxes)
    )
    await session.execute(
        update(Box)
        .where(Box.id.in_(excess_box_ids), Box.status == BoxStatus.ACTIVE)
        .values(status=BoxStatus.INACTIVE, updated_at=get_current_time())
    )
