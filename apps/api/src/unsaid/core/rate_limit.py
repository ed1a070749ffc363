"""Rate limits and the lockout after wrong passwords."""

import math
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from unsaid.core.config import RateLimit
from unsaid.core.encryption import KeyPurpose, Keyring
from unsaid.core.errors import ApiError, ErrorCode
from unsaid.core.rate_limit_stores import RateLimitStore


class RateLimitError(ApiError):
    def __init__(self, limit: RateLimit, retry_after_seconds: float) -> None:
        super().__init__(
            ErrorCode.RATE_LIMITED,
            f"The limit is {limit.count} requests per {limit.window_seconds} seconds.",
            retry_after_seconds=_round_up_delay(retry_after_seconds),
        )


class RateLimiter:
    """`key_parts` name the action and the caller. The store receives only their HMAC."""

    def __init__(self, store: RateLimitStore, keyring: Keyring) -> None:
        self._store = store
        self._keyring = keyring

    async def count_request(self, limit: RateLimit, *key_parts: str | UUID) -> None:
        """Count one request, or raise rate_limited if the sliding window is full."""
        key = self._build_key("window", key_parts)
        retry_after_seconds = await self._store.acquire_slot(key, limit)
        if retry_after_seconds is not None:
            raise RateLimitError(limit, retry_after_seconds)

    @asynccontextmanager
    async def reserve_request(
        self, limit: RateLimit, *key_parts: str | UUID
    ) -> AsyncIterator[None]:
        """Like `count_request` with a fixed window, but refund the request if the block raises."""
        key = self._build_key("reservations", key_parts)
        request_count = await self._store.increment(key, 1, limit.window_seconds)
        try:
            if request_count > limit.count:
                raise RateLimitError(limit, await self._store.get_ttl(key))
            yield
        except Exception:
            await self._store.increment(key, -1, limit.window_seconds)
            raise

    async def check_password_lock(self, *key_parts: str | UUID) -> None:
        """Raise password_locked during a lock, without counting an attempt."""
        lock_seconds = await self._store.get_ttl(self._build_key("lock", key_parts))
        if lock_seconds > 0:
            raise _build_lock_error(lock_seconds)

    @asynccontextmanager
    async def count_password_attempt(
        self, limit: RateLimit, *key_parts: str | UUID
    ) -> AsyncIterator[int]:
        """Guard a block that raises wrong_password, and yield the attempts left if it does.

        Failure number `limit.count` raises password_locked instead, as does every attempt for the
        next `limit.window_seconds`. An attempt is counted before the block runs and refunded
        unless it fails, so concurrent guesses cannot exceed the limit.
        """
        await self.check_password_lock(*key_parts)
        counter_key = self._build_key("attempts", key_parts)
        attempt_count = await self._store.increment(counter_key, 1, limit.window_seconds)
        has_failed = False
        try:
            if attempt_count > limit.count:
                # Not a lock: the attempts that are still in flight may all be correct.
                raise ApiError(
                    ErrorCode.RATE_LIMITED, "Too many concurrent attempts.", retry_after_seconds=1
                )
            yield limit.count - attempt_count
        except ApiError as error:
            has_failed = _is_wrong_password(error)
            if has_failed and attempt_count == limit.count:
                lock_key = self._build_key("lock", key_parts)
                await self._store.increment(lock_key, 1, limit.window_seconds)
                raise _build_lock_error(limit.window_seconds) from error
            raise
        finally:
            if not has_failed:
                await self._store.increment(counter_key, -1, limit.window_seconds)

    def _build_key(self, namespace: str, key_parts: tuple[str | UUID, ...]) -> str:
        return self._keyring.compute_hmac(KeyPurpose.RATE_LIMIT, namespace, *key_parts)[:16].hex()


def _is_wrong_password(error: BaseException | None) -> bool:
    """Also true for the password_locked that a nested guard raises from its last failure."""
    return isinstance(error, ApiError) and (
        error.code is ErrorCode.WRONG_PASSWORD or _is_wrong_password(error.__cause__)
    )


def _build_lock_error(remaining_seconds: float) -> ApiError:
    return ApiError(
        ErrorCode.PASSWORD_LOCKED,
        "Too many wrong passwords.",
        retry_after_seconds=_round_up_delay(remaining_seconds),
    )


def _round_up_delay(seconds: float) -> int:
    return max(1, math.ceil(seconds))
