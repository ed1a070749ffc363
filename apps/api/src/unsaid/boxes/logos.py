"""Storing and serving logos. We host them so that a submitter contacts no third party."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from typing import BinaryIO
from uuid import UUID, uuid4

from sqlalchemy import select

from unsaid.accounts.models import Owner
from unsaid.boxes import schemas
from unsaid.boxes.logo_encoding import encode_logo
from unsaid.boxes.models import Box
from unsaid.boxes.ownership import find_owned_box, get_owned_box
from unsaid.boxes.views import get_box
from unsaid.core.clock import get_current_time
from unsaid.core.context import Context
from unsaid.core.errors import ApiError, ErrorCode
from unsaid.plans.limits import has_feature, require_feature
from unsaid.plans.schemas import PlanFeature

# One thread, so that only one decoded image is in memory at a time.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="logo")


async def upload_logo(context: Context, owner: Owner, box_id: UUID, file: BinaryIO) -> schemas.Box:
    box = await get_owned_box(context.session, owner, box_id)
    require_feature(owner.plan, PlanFeature.BRANDING)
    await context.session.commit()  # Releases the connection while Pillow runs.
    content = await asyncio.get_running_loop().run_in_executor(_executor, encode_logo, file)
    await _save_logo(context, box, content)
    return await get_box(context, owner, box_id)


async def delete_logo(context: Context, owner: Owner, box_id: UUID) -> None:
    if box := await find_owned_box(context.session, owner, box_id):
        await _save_logo(context, box, None)


async def get_logo(context: Context, logo_id: UUID) -> bytes:
    result = await context.session.execute(
        select(Box.logo_content, Owner.plan).join(Owner).where(Box.logo_id == logo_id)
    )
    row = result.one_or_none()
    if row is None or not has_feature(row.plan, PlanFeature.BRANDING):
        raise ApiError(ErrorCode.NOT_FOUND, "The logo does not exist.")
    return bytes(row.logo_content)


async def _save_logo(context: Context, box: Box, content: bytes | None) -> None:
    box.logo_id = uuid4() if content else None
    box.logo_content = content
    box.updated_at = get_current_time()
    await context.session.commit()
