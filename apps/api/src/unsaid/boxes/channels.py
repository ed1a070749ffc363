"""Share channels: one link for each way of sharing a box, with its own counters."""

import secrets
from uuid import UUID

from sqlalchemy import func, select

from unsaid.accounts.models import Owner
from unsaid.boxes import schemas
from unsaid.boxes.models import ChannelKind, ShareChannel
from unsaid.boxes.ownership import find_owned_box, get_box_for_update
from unsaid.boxes.views import get_box, to_channel
from unsaid.core.context import Context
from unsaid.core.errors import ApiError, ErrorCode
from unsaid.plans.service import lock_owner

MAX_CHANNELS = 10

_DEFAULT_LABELS = {
    ChannelKind.QR_CODE: "QR code",
    ChannelKind.WHATSAPP: "WhatsApp",
    ChannelKind.EMAIL: "Email",
    ChannelKind.COPIED_LINK: "Copied link",
}


def build_default_channels() -> list[ShareChannel]:
    return [
        ShareChannel(kind=kind, label=label, token=_generate_channel_token())
        for kind, label in _DEFAULT_LABELS.items()
    ]


async def list_channels(context: Context, owner: Owner, box_id: UUID) -> schemas.ChannelPage:
    box = await get_box(context, owner, box_id)
    return schemas.ChannelPage(items=box.channels, next_cursor=None)


async def create_channel(
    context: Context, owner: Owner, box_id: UUID, content: schemas.ChannelCreate
) -> schemas.Channel:
    session = context.session
    box = await get_box_for_update(session, owner, box_id)
    if original := await session.get(ShareChannel, content.id):
        if original.box_id != box.id:
            raise ApiError(ErrorCode.CONFLICT, "id belongs to a channel of another box.")
        return to_channel(context.settings, box, original)

    result = await session.scalars(select(func.count()).where(ShareChannel.box_id == box.id))
    if result.one() >= MAX_CHANNELS:
        raise ApiError(ErrorCode.CHANNEL_LIMIT_REACHED, f"The limit is {MAX_CHANNELS} channels.")

    channel = ShareChannel(
        id=content.id,
        box_id=box.id,
        kind=ChannelKind.CUSTOM,
        label=content.label,
        token=_generate_channel_token(),
    )
    session.add(channel)
    await session.commit()
    return to_channel(context.settings, box, channel)


async def delete_channel(context: Context, owner: Owner, box_id: UUID, channel_id: UUID) -> None:
    session = context.session
    await lock_owner(session, owner.id)
    box = await find_owned_box(session, owner, box_id)
    channel = await session.get(ShareChannel, channel_id)
    if box is None or channel is None:
        return
    if channel.box_id != box.id:
        raise ApiError(ErrorCode.NOT_FOUND, "The box has no channel with this id.")
    if channel.kind is not ChannelKind.CUSTOM:
        raise ApiError(ErrorCode.CONFLICT, "Only a custom channel can be deleted.")
    await session.delete(channel)
    await session.commit()


def _generate_channel_token() -> str:
    # Short, to limit QR code density. A token is not secret and is unique only within its box.
    return secrets.token_hex(4)
