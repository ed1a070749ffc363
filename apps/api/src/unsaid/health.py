from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from unsaid.core.dependencies import RequestContext
from unsaid.core.schemas import Schema

router = APIRouter(prefix="/health", tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.head("", include_in_schema=False)
@router.get("")
async def get_health() -> Health:
    """Report that the process is up. The app polls this to detect that it is online."""
    return Health(status="ok")


@router.get("/database")
async def get_database_health(context: RequestContext) -> Health:
    """Report that the database answers, or fail with service_unavailable."""
    await context.session.execute(select(1))
    return Health(status="ok")
