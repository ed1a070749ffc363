"""Builds the API's representation of boxes and their channels."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import selectinload

from unsaid.accounts.models import Owner
from unsaid.boxes import schemas
from unsaid.boxes.models import Box, ShareChannel
from unsaid.boxes.ownership import BoxNotFoundError
from unsaid.boxes.state import get_effective_state
from unsaid.core.clock import format_month, get_current_time
from unsaid.core.config import Settings
from unsaid.core.context import Context
from unsaid.plans.limits import has_feature
from unsaid.plans.models import Plan
from unsaid.plans.schemas import PlanFeature
from unsaid.plans.service import get_month_submission_count
from unsaid.submissions.models import Moderation, Suggestion
from unsaid.submissions.queries import select_capped_count

# An exact count would tell the owner which channel each new suggestion came through.
SUBMIT_COUNT_STEP = 5

_SELECT_UNREAD_COUNT = select_capped_count(
    Suggestion.box_id == Box.id, Suggestion.moderation == Moderation.VISIBLE, ~Suggestion.read
)
_SELECT_FLAGGED_COUNT = select_capped_count(
    Suggestion.box_id == Box.id, Suggestion.moderation == Moderation.FLAGGED
)
_SELECT_BOXES = (
    select(
        Box,
        _SELECT_UNREAD_COUNT.scalar_subquery(),
        _SELECT_FLAGGED_COUNT.scalar_subquery(),
    )
    .options(selectinload(Box.channels))
    .order_by(Box.created_at.desc(), Box.id)
    .execution_options(populate_existing=True)
)


async def list_boxes(context: Context, owner: Owner) -> schemas.BoxPage:
    return schemas.BoxPage(items=await _load_boxes(context, owner), next_cursor=None)


async def get_box(context: Context, owner: Owner, box_id: UUID) -> schemas.Box:
    boxes = await _load_boxes(context, owner, Box.id == box_id)
    if not boxes:
        raise BoxNotFoundError
    return boxes[0]


async def _load_boxes(
    context: Context, owner: Owner, *conditions: ColumnElement[bool]
) -> list[schemas.Box]:
    settings = context.settings
    month = format_month(get_current_time())
    usage_count = await get_month_submission_count(context.session, owner.id)
    rows = await context.session.execute(_SELECT_BOXES.where(Box.owner_id == owner.id, *conditions))
    return [
        schemas.Box(
            **to_box_form(settings, box, owner.plan).model_dump(),
            id=box.id,
            url=build_box_url(settings, box.slug),
            status=box.status,
            effective_state=get_effective_state(box, owner.plan, box.submission_count, usage_count),
            max_submissions=box.max_submissions,
            expires_at=box.expires_at,
            blocked_words=box.blocked_words,
            submission_count=box.submission_count,
            month_submission_count=box.month_submission_count if box.counted_month == month else 0,
            unread_count=unread_count,
            flagged_count=flagged_count,
            channels=[to_channel(settings, box, channel) for channel in box.channels],
            created_at=box.created_at,
            updated_at=box.updated_at,
        )
        for box, unread_count, flagged_count in rows
    ]


def build_box_url(settings: Settings, slug: str) -> str:
    return f"{settings.public_url}/b/{slug}"


def to_box_form(settings: Settings, box: Box, plan: Plan) -> schemas.BoxForm:
    # A downgrade hides the branding but keeps it stored for a later upgrade.
    is_branded = has_feature(plan, PlanFeature.BRANDING)
    logo_url = f"{settings.public_url}/public/logos/{box.logo_id}" if box.logo_id else None
    return schemas.BoxForm(
        slug=box.slug,
        question=box.question,
        description=box.description,
        categories=box.categories,
        identity_mode=box.identity_mode,
        has_password=box.password_hash is not None,
        email_mode=box.email_mode,
        allowed_domains=box.allowed_domains,
        brand_color=box.brand_color if is_branded else None,
        logo_url=logo_url if is_branded else None,
    )


def to_channel(settings: Settings, box: Box, channel: ShareChannel) -> schemas.Channel:
    return schemas.Channel(
        id=channel.id,
        kind=channel.kind,
        label=channel.label,
        token=channel.token,
        url=f"{build_box_url(settings, box.slug)}?c={channel.token}",
        open_count=channel.open_count,
        submit_count=channel.submit_count // SUBMIT_COUNT_STEP * SUBMIT_COUNT_STEP,
    )
