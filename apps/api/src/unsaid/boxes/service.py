"""Creating, editing and deleting boxes, within the rules of the owner's plan."""

from typing import Any
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from unsaid.accounts.models import Owner
from unsaid.boxes import schemas
from unsaid.boxes.channels import build_default_channels
from unsaid.boxes.models import Box, BoxStatus, EmailMode
from unsaid.boxes.ownership import find_owned_box, get_box_for_update
from unsaid.boxes.passwords import hash_password
from unsaid.boxes.slugs import generate_slug, reserve_slug
from unsaid.boxes.views import get_box
from unsaid.core.clock import get_current_time
from unsaid.core.context import Context
from unsaid.core.errors import ApiError, ErrorCode
from unsaid.plans.limits import PLAN_LIMITS, require_feature
from unsaid.plans.schemas import PlanFeature
from unsaid.plans.service import count_boxes, lock_owner

_PAID_COLUMNS = {"slug": PlanFeature.CUSTOM_SLUG, "brand_color": PlanFeature.BRANDING}


async def create_box(context: Context, owner: Owner, content: schemas.BoxCreate) -> schemas.Box:
    session = context.session
    columns = await _build_columns(session, content)
    await lock_owner(session, owner.id)
    if await find_owned_box(session, owner, content.id):
        return await get_box(context, owner, content.id)

    await _check_box_limit(session, owner)
    _check_paid_columns(owner, columns)
    if "slug" not in columns:
        columns["slug"] = await generate_slug(session)
    box = Box(
        owner_id=owner.id,
        wrapped_key=context.keyring.generate_box_key(content.id),
        channels=build_default_channels(),
        **columns,
    )
    _check_allowed_domains(box)
    session.add(box)
    await reserve_slug(session, box)
    await session.commit()
    return await get_box(context, owner, box.id)


async def update_box(
    context: Context, owner: Owner, box_id: UUID, content: schemas.BoxUpdate
) -> schemas.Box:
    session = context.session
    columns = await _build_columns(session, content)
    box = await get_box_for_update(session, owner, box_id)
    # Rules apply to changes only, so that a box with paid settings is editable after a downgrade.
    changes = {name: value for name, value in columns.items() if value != getattr(box, name)}

    _check_paid_columns(owner, changes)
    if "status" in changes:
        await _check_status_change(session, owner, changes["status"])
    for name, value in changes.items():
        setattr(box, name, value)
    box.updated_at = get_current_time()
    _check_allowed_domains(box)
    if "slug" in changes:
        await reserve_slug(session, box)
    await session.commit()
    return await get_box(context, owner, box.id)


async def delete_box(context: Context, owner: Owner, box_id: UUID) -> None:
    """Delete the box with its key and, through cascading foreign keys, all of its threads."""
    await lock_owner(context.session, owner.id)
    if box := await find_owned_box(context.session, owner, box_id):
        await context.session.delete(box)
        await context.session.commit()
        await context.events.publish_box_deletion([box_id])


async def _build_columns(session: AsyncSession, content: schemas.BoxSettings) -> dict[str, Any]:
    """Map the fields that are present in `content` to column values of `Box`."""
    columns = content.model_dump()
    if "password" in columns:
        password = columns.pop("password")
        await session.commit()  # Releases the connection while Argon2 runs.
        columns["password_hash"] = await hash_password(password) if password else None
    return columns


def _check_paid_columns(owner: Owner, columns: dict[str, Any]) -> None:
    for name, feature in _PAID_COLUMNS.items():
        if columns.get(name) is not None:
            require_feature(owner.plan, feature)


def _check_allowed_domains(box: Box) -> None:
    if box.email_mode is EmailMode.DOMAINS and not box.allowed_domains:
        raise ApiError(
            ErrorCode.VALIDATION_FAILED,
            "emailMode is domains, but allowedDomains is empty.",
            fields={"allowedDomains": "List should have at least 1 domain"},
        )


async def _check_box_limit(session: AsyncSession, owner: Owner) -> None:
    max_boxes = PLAN_LIMITS[owner.plan].max_boxes
    if max_boxes is not None and await count_boxes(session, owner.id) >= max_boxes:
        raise ApiError(
            ErrorCode.BOX_LIMIT_REACHED, f"The box limit of the {owner.plan} plan is {max_boxes}."
        )


async def _check_status_change(session: AsyncSession, owner: Owner, status: BoxStatus) -> None:
    if status is BoxStatus.DRAFT:
        raise ApiError(ErrorCode.CONFLICT, "A published box cannot return to draft.")

    max_boxes = PLAN_LIMITS[owner.plan].max_boxes
    if status is BoxStatus.INACTIVE or max_boxes is None:
        return
    result = await session.scalars(
        select(func.count()).where(Box.owner_id == owner.id, Box.status == BoxStatus.ACTIVE)
    )
    if result.one() >= max_boxes:
        raise ApiError(
            ErrorCode.ACTIVE_BOX_LIMIT_REACHED,
            f"The active box limit of the {owner.plan} plan is {max_boxes}.",
        )
