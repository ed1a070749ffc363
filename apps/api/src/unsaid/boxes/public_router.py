from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response

from unsaid.boxes import logos, public
from unsaid.boxes.logo_encoding import LOGO_MEDIA_TYPE
from unsaid.boxes.schemas import BoxOpen, PublicBox
from unsaid.core.dependencies import RequestContext

router = APIRouter(prefix="/public", tags=["public-boxes"])


@router.get("/boxes/{slug}")
async def get_public_box(context: RequestContext, slug: str) -> PublicBox:
    """Get the submit form's settings without counting an open."""
    return await public.open_box(context, slug)


@router.post("/boxes/{slug}/opens")
async def open_box(context: RequestContext, slug: str, body: BoxOpen) -> PublicBox:
    """Get the submit form's settings, and count an open for the link's channel."""
    return await public.open_box(context, slug, body.channel_token)


@router.get(
    "/logos/{id}", response_class=Response, responses={200: {"content": {LOGO_MEDIA_TYPE: {}}}}
)
async def get_logo(context: RequestContext, logo_id: Annotated[UUID, Path(alias="id")]) -> Response:
    return Response(
        await logos.get_logo(context, logo_id),
        media_type=LOGO_MEDIA_TYPE,
        headers={"Cache-Control": "public, max-age=86400, immutable"},
    )
