import asyncio

import pytest

from unsaid.core.periodic import run_periodically


@pytest.mark.anyio
async def test_job_runs_again_after_a_failure(caplog):
    runs = asyncio.Queue()

    async def run_failing_job():
        runs.put_nowait(None)
        raise RuntimeError

    async with asyncio.timeout(30), run_periodically(run_failing_job, interval_seconds=0):
        await runs.get()
        await runs.get()

    assert caplog.messages[:2] == ["A periodic job failed"] * 2
