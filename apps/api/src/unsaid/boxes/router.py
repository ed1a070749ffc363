from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, UploadFile

from unsaid.auth.dependencies import CurrentOwner
from unsaid.boxes import channels, logos, service, slugs, views
from unsaid.boxes.fields import Slug
from unsaid.boxes.schemas import (
    Box,
    BoxCreate,
    BoxPage,
    BoxUpdate,
    Channel,
    ChannelCreate,
    ChannelPage,
    SlugAvailability,
)
from unsaid.core.dependencies import RequestContext

# A 10 MiB file and its multipart framing.
MAX_LOGO_BODY_BYTES = 10 * 1024 * 1024 + 1024

router = APIRouter(tags=["boxes"])

BoxId = Annotated[UUID, Path(alias="id")]
ChannelId = Annotated[UUID, Path(alias="channelId")]


@router.get("/boxes")
async def list_boxes(context: RequestContext, owner: CurrentOwner) -> BoxPage:
    """List all of the owner's boxes, newest first."""
    return await views.list_boxes(context, owner)


@router.post("/boxes", status_code=201)
async def create_box(context: RequestContext, owner: CurrentOwner, body: BoxCreate) -> Box:
    return await service.create_box(context, owner, body)


@router.get("/boxes/{id}")
async def get_box(context: RequestContext, owner: CurrentOwner, box_id: BoxId) -> Box:
    return await views.get_box(context, owner, box_id)


@router.patch("/boxes/{id}")
async def update_box(
    context: RequestContext, owner: CurrentOwner, box_id: BoxId, body: BoxUpdate
) -> Box:
    return await service.update_box(context, owner, box_id, body)


@router.delete("/boxes/{id}", status_code=204)
async def delete_box(context: RequestContext, owner: CurrentOwner, box_id: BoxId) -> None:
    """Delete the box with its suggestions and messages."""
    await service.delete_box(context, owner, box_id)


@router.get("/slugs/{slug}")
async def get_slug_availability(
    context: RequestContext,
    owner: CurrentOwner,
    slug: Slug,
    box_id: Annotated[UUID | None, Query(alias="boxId")] = None,
) -> SlugAvailability:
    """Check whether the box `boxId`, or a new box, can take the slug."""
    available = await slugs.is_slug_available(context.session, slug, owner.id, box_id)
    return SlugAvailability(available=available)


@router.get("/boxes/{id}/channels")
async def list_channels(context: RequestContext, owner: CurrentOwner, box_id: BoxId) -> ChannelPage:
    return await channels.list_channels(context, owner, box_id)


@router.post("/boxes/{id}/channels", status_code=201)
async def create_channel(
    context: RequestContext, owner: CurrentOwner, box_id: BoxId, body: ChannelCreate
) -> Channel:
    return await channels.create_channel(context, owner, box_id, body)


@router.delete("/boxes/{id}/channels/{channelId}", status_code=204)
async def delete_channel(
    context: RequestContext, owner: CurrentOwner, box_id: BoxId, channel_id: ChannelId
) -> None:
    """Delete a custom channel. Its link still opens the box."""
    await channels.delete_channel(context, owner, box_id, channel_id)


@router.put("/boxes/{id}/logo", max_body_size=MAX_LOGO_BODY_BYTES)
async def upload_logo(
    context: RequestContext, owner: CurrentOwner, box_id: BoxId, file: UploadFile
) -> Box:
    """Set the logo from a JPEG, PNG, WebP, GIF or AVIF file of at most 10 MiB."""
    return await logos.upload_logo(context, owner, box_id, file.file)


@router.delete("/boxes/{id}/logo", status_code=204)
async def delete_logo(context: RequestContext, owner: CurrentOwner, box_id: BoxId) -> None:
    await logos.delete_logo(context, owner, box_id)
