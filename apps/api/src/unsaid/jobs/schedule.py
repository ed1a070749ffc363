"""Every worker runs the jobs. Each job coordinates with other workers through PostgreSQL locks."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from functools import partial

from unsaid.core.context import Context, Runtime
from unsaid.core.periodic import run_periodically
from unsaid.jobs.cleanup import delete_expired_rows
from unsaid.jobs.daily_summary import send_daily_summaries

JOB_INTERVAL_SECONDS = 60


@asynccontextmanager
async def run_jobs(runtime: Runtime) -> AsyncIterator[None]:
    async def run_job(job: Callable[[Context], Awaitable[None]]) -> None:
        async with runtime.open_context() as context:
            await job(context)

    async with (
        run_periodically(partial(run_job, delete_expired_rows), JOB_INTERVAL_SECONDS),
        run_periodically(partial(run_job, send_daily_summaries), JOB_INTERVAL_SECONDS),
    ):
        yield
