"""Sample data for development."""

from fastapi import APIRouter

from unsaid.core.context import Context

router = APIRouter()


async def seed_database(context: Context) -> None:
    """Insert the sample data unless it is already there."""
