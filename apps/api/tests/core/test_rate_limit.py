"""The limiter's rules, which hold for both stores."""

import asyncio

import pytest

from dev.config import DEV_MASTER_KEY
from unsaid.core.config import RateLimit
from unsaid.core.encryption import Keyring
from unsaid.core.errors import ApiError, ErrorCode
from unsaid.core.rate_limit import RateLimiter
from unsaid.core.rate_limit_stores import MemoryRateLimitStore, RedisRateLimitStore

pytestmark = pytest.mark.anyio

LIMIT = RateLimit(count=3, window_seconds=900)


@pytest.fixture(params=["memory", pytest.param("redis", marks=pytest.mark.redis)])
def store(request):
    if request.param == "redis":
        return RedisRateLimitStore(request.getfixturevalue("redis_server").url)
    return MemoryRateLimitStore()


@pytest.fixture
async def limiter(store):
    async with store.run():
        yield RateLimiter(store, Keyring(DEV_MASTER_KEY))


async def send_request(limiter, caller="a"):
    """Return the error, or None if the request is admitted."""
    try:
        await limiter.count_request(LIMIT, "submit", caller)
    except ApiError as error:
        return error
    return None


async def send_password(limiter, *, is_correct, checked_attempts=None):
    """Return the error, or None if the password is accepted."""
    try:
        async with limiter.count_password_attempt(LIMIT, "password") as remaining_attempts:
            if checked_attempts is not None:
                checked_attempts.append(remaining_attempts)
            # Yields to the other attempts, as hashing in a thread does.
            await asyncio.sleep(0)
            if not is_correct:
                raise ApiError(ErrorCode.WRONG_PASSWORD, "", remaining_attempts=remaining_attempts)
    except ApiError as error:
        return error
    return None


async def test_request_past_the_limit_gets_a_retry_delay(limiter):
    *admitted, refused = [await send_request(limiter) for _ in range(4)]

    assert admitted == [None] * 3
    assert refused.code is ErrorCode.RATE_LIMITED
    assert 800 < refused.retry_after_seconds <= 900


async def test_callers_have_separate_windows(limiter):
    for _ in range(3):
        await send_request(limiter, "a")

    assert await send_request(limiter, "b") is None


async def test_concurrent_requests_cannot_exceed_the_limit(limiter):
    results = await asyncio.gather(*(send_request(limiter) for _ in range(20)))

    assert results.count(None) == 3


async def test_failed_and_refused_reservations_are_refunded(limiter):
    async def reserve_request(should_fail):
        async with limiter.reserve_request(LIMIT, "mail"):
            await asyncio.sleep(0)
            if should_fail:
                raise ConnectionError

    await asyncio.gather(*(reserve_request(True) for _ in range(5)), return_exceptions=True)

    requests = (reserve_request(False) for _ in range(5))
    assert (await asyncio.gather(*requests, return_exceptions=True)).count(None) == 3


async def test_last_wrong_password_starts_the_lock(limiter):
    first, second, third = [await send_password(limiter, is_correct=False) for _ in range(3)]

    assert (first.remaining_attempts, second.remaining_attempts) == (2, 1)
    assert (third.code, third.retry_after_seconds) == (ErrorCode.PASSWORD_LOCKED, 900)


async def test_lock_refuses_the_correct_password(limiter):
    for _ in range(3):
        await send_password(limiter, is_correct=False)

    error = await send_password(limiter, is_correct=True)

    assert error.code is ErrorCode.PASSWORD_LOCKED


async def test_correct_passwords_neither_count_nor_reset_the_failures(limiter):
    await send_password(limiter, is_correct=False)
    for _ in range(5):
        await send_password(limiter, is_correct=True)

    error = await send_password(limiter, is_correct=False)

    assert error.remaining_attempts == 1


async def test_concurrent_guesses_cannot_exceed_the_limit(limiter):
    attempts = []

    await asyncio.gather(
        *(send_password(limiter, is_correct=False, checked_attempts=attempts) for _ in range(20))
    )

    assert len(attempts) == 3


async def test_concurrent_correct_passwords_are_never_reported_as_a_lock(limiter):
    results = await asyncio.gather(*(send_password(limiter, is_correct=True) for _ in range(20)))

    assert ErrorCode.PASSWORD_LOCKED not in {error.code for error in results if error}
    assert await send_password(limiter, is_correct=True) is None


async def test_failure_that_locks_a_nested_guard_counts_for_the_outer_one(limiter):
    with pytest.raises(ApiError):
        async with (
            limiter.count_password_attempt(LIMIT, "password"),
            limiter.count_password_attempt(RateLimit(count=1), "connection"),
        ):
            raise ApiError(ErrorCode.WRONG_PASSWORD, "")

    error = await send_password(limiter, is_correct=False)

    assert error.remaining_attempts == 1


@pytest.mark.parametrize("store", ["memory"], indirect=True)
@pytest.mark.parametrize(("elapsed_seconds", "is_locked"), [(899, True), (900, False)])
async def test_lock_lasts_a_full_window_from_the_last_failure(
    limiter, time_machine, elapsed_seconds, is_locked
):
    for timestamp in (0, 300, 600):
        time_machine.move_to(timestamp, tick=False)
        await send_password(limiter, is_correct=False)
    time_machine.shift(elapsed_seconds)

    error = await send_password(limiter, is_correct=True)

    assert (error is not None) == is_locked
