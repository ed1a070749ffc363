"""Background tasks that repeat while the server runs."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager

logger = logging.getLogger(__name__)


@asynccontextmanager
async def run_periodically(
    job: Callable[[], Awaitable[None]], interval_seconds: float
) -> AsyncIterator[None]:
    """Call `job` after every `interval_seconds` until the block exits. A failure is logged."""

    async def repeat_job() -> None:
        while True:
            await asyncio.sleep(interval_seconds)
            try:
                await job()
            except Exception:
                logger.exception("A periodic job failed")

    task = asyncio.create_task(repeat_job())
    try:
        yield
    finally:
        task.cancel()
        await asyncio.wait([task])
