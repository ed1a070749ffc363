"""Server-rendered pages for people without the app."""

from fastapi import APIRouter
from fastapi.staticfiles import StaticFiles

from unsaid.pages import app_links_router, box_router, replies_router
from unsaid.pages.rendering import STATIC_DIRECTORY

router = APIRouter(include_in_schema=False)
router.include_router(box_router.router)
router.include_router(replies_router.router)
router.include_router(app_links_router.router)
router.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
