"""Where the rate limiter keeps its state: one worker's memory, or Redis for several workers."""

import bisect
import logging
import time
from collections.abc import AsyncIterator, Iterator
from contextlib import AbstractAsyncContextManager, asynccontextmanager, contextmanager
from dataclasses import dataclass
from typing import Any, Protocol

from limits import RateLimitItemPerSecond
from limits.aio.storage import RedisStorage
from limits.aio.strategies import MovingWindowRateLimiter
from limits.errors import StorageError
from redis.asyncio import BlockingConnectionPool

from unsaid.core.config import RateLimit
from unsaid.core.errors import ApiError, ErrorCode
from unsaid.core.expiring_cache import ExpiringCache
from unsaid.core.periodic import run_periodically

logger = logging.getLogger(__name__)

MAX_MEMORY_KEYS = 100_000
EXPIRY_INTERVAL_SECONDS = 60
REDIS_TIMEOUT_SECONDS = 1


class RateLimitStore(Protocol):
    def run(self) -> AbstractAsyncContextManager[None]:
        """Hold the store's background tasks and connections for the duration of the block."""

    async def acquire_slot(self, key: str, limit: RateLimit) -> float | None:
        """Take a slot in the sliding window, or return the seconds until one is free."""

    async def increment(self, key: str, amount: int, ttl_seconds: int) -> int:
        """Add `amount` to a counter and return it. `ttl_seconds` applies to a new counter."""

    async def get_ttl(self, key: str) -> float:
        """Return the seconds until a counter expires: zero or less if it does not exist."""


@dataclass(slots=True)
class _Window:
    timestamps: list[float]
    expires_at: float


@dataclass(slots=True)
class _Counter:
    value: int
    expires_at: float


class MemoryRateLimitStore:
    def __init__(self, max_keys: int = MAX_MEMORY_KEYS) -> None:
        self._windows = ExpiringCache[_Window](max_keys)
        self._counters = ExpiringCache[_Counter](max_keys)

    def run(self) -> AbstractAsyncContextManager[None]:
        # An expired entry still holds request times until it is deleted.
        return run_periodically(self._delete_expired_keys, EXPIRY_INTERVAL_SECONDS)

    async def acquire_slot(self, key: str, limit: RateLimit) -> float | None:
        now = time.time()
        window = self._windows.get_entry(key)
        timestamps = window.timestamps if window else []
        del timestamps[: bisect.bisect(timestamps, now - limit.window_seconds)]
        if len(timestamps) >= limit.count:
            return timestamps[0] + limit.window_seconds - now
        timestamps.append(now)
        self._windows.set_entry(key, _Window(timestamps, now + limit.window_seconds))
        return None

    async def increment(self, key: str, amount: int, ttl_seconds: int) -> int:
        counter = self._counters.get_entry(key) or _Counter(0, time.time() + ttl_seconds)
        counter.value += amount
        self._counters.set_entry(key, counter)
        return counter.value

    async def get_ttl(self, key: str) -> float:
        counter = self._counters.get_entry(key)
        return counter.expires_at - time.time() if counter else 0

    async def _delete_expired_keys(self) -> None:
        self._windows.delete_expired_entries()
        self._counters.delete_expired_entries()


class RedisRateLimitStore:
    """Fails closed: without Redis, a limited request gets service_unavailable."""

    def __init__(self, redis_url: str) -> None:
        self._pool = BlockingConnectionPool.from_url(
            redis_url,
            timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        )
        # `connection_pool` is a documented option that the library's annotation omits.
        options: dict[str, Any] = {"connection_pool": self._pool}
        self._storage = RedisStorage(
            f"async+{redis_url}", implementation="redispy", wrap_exceptions=True, **options
        )
        self._windows = MovingWindowRateLimiter(self._storage)
        self._has_failed = False
        self._pending_command_count = 0

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        try:
            yield
        finally:
            await self._pool.aclose()

    async def acquire_slot(self, key: str, limit: RateLimit) -> float | None:
        item = RateLimitItemPerSecond(limit.count, limit.window_seconds)
        with self._guard_command():
            if await self._windows.hit(item, key):
                return None
            window = await self._windows.get_window_stats(item, key)
        return window.reset_time - time.time()

    async def increment(self, key: str, amount: int, ttl_seconds: int) -> int:
        with self._guard_command():
            return await self._storage.incr(key, ttl_seconds, amount)

    async def get_ttl(self, key: str) -> float:
        with self._guard_command():
            return await self._storage.get_expiry(key) - time.time()

    @contextmanager
    def _guard_command(self) -> Iterator[None]:
        """A circuit breaker: after a failure, one command at a time probes Redis.

        A caller can hold a database connection, so letting every request wait for its own timeout
        would exhaust the database pool.
        """
        if self._has_failed and self._pending_command_count > 0:
            raise _build_unavailable_error()
        self._pending_command_count += 1
        try:
            yield
            self._has_failed = False
        except StorageError as error:
            self._has_failed = True
            logger.error("A Redis command failed with %s", type(error.storage_error).__name__)
            raise _build_unavailable_error() from error
        finally:
            self._pending_command_count -= 1


def _build_unavailable_error() -> ApiError:
    return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The rate limiter is unavailable.")
