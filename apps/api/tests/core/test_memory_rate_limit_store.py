import cProfile
import pstats
import tracemalloc

import pytest

from unsaid.core.config import RateLimit
from unsaid.core.rate_limit_stores import MemoryRateLimitStore

pytestmark = pytest.mark.anyio

LIMIT = RateLimit(count=2, window_seconds=600)


async def add_keys(store, indexes):
    for index in indexes:
        await store.acquire_slot(f"connection-{index}", LIMIT)


async def count_calls_for_new_keys(stored_key_count):
    store = MemoryRateLimitStore()
    await add_keys(store, range(stored_key_count))
    with cProfile.Profile() as profile:
        await add_keys(store, range(stored_key_count, stored_key_count + 1000))
    return pstats.Stats(profile).total_calls


async def test_window_slides(time_machine):
    store = MemoryRateLimitStore()

    results = []
    for timestamp in (0, 400, 599, 600, 601):
        time_machine.move_to(timestamp, tick=False)
        results.append(await store.acquire_slot("key", LIMIT))

    assert results == [None, None, 1, None, 399]


async def test_memory_stays_flat_beyond_max_keys():
    store = MemoryRateLimitStore(max_keys=500)
    tracemalloc.start()
    try:
        await add_keys(store, range(500))
        full_size, _ = tracemalloc.get_traced_memory()
        await add_keys(store, range(500, 10_000))
        final_size, _ = tracemalloc.get_traced_memory()
    finally:
        tracemalloc.stop()

    assert final_size < 3 * full_size


async def test_many_new_keys_do_not_evict_an_active_one():
    store = MemoryRateLimitStore(max_keys=10)

    results = []
    for index in range(100):
        results.append(await store.acquire_slot("ip-address", LIMIT))
        await add_keys(store, [index])

    assert results.count(None) == LIMIT.count


async def test_request_does_the_same_work_after_100_000_keys_as_after_100():
    assert await count_calls_for_new_keys(100_000) <= 1.1 * await count_calls_for_new_keys(100)
