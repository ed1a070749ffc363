"""The first argument of every service function."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from unsaid.core.apple import AppleClient
from unsaid.core.config import Settings
from unsaid.core.database import create_database_engine
from unsaid.core.encryption import Keyring
from unsaid.core.events import EventPublisher
from unsaid.core.mail import Mailer
from unsaid.core.rate_limit import RateLimiter
from unsaid.core.rate_limit_stores import MemoryRateLimitStore, RateLimitStore, RedisRateLimitStore

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Services:
    """The external services, which each entry point supplies."""

    mailer: Mailer
    apple: AppleClient


@dataclass(frozen=True, slots=True)
class Context:
    """One request's or job's database session, with the worker's shared resources."""

    session: AsyncSession
    settings: Settings
    keyring: Keyring
    limiter: RateLimiter
    events: EventPublisher
    mailer: Mailer
    apple: AppleClient


class Runtime:
    """Owns the resources that live as long as the worker."""

    def __init__(self, settings: Settings, services: Services, events: EventPublisher) -> None:
        self.settings = settings
        self._services = services
        self._events = events
        self._engine = create_database_engine(settings)
        self._keyring = Keyring(settings.master_key, settings.previous_master_key)
        self._rate_limit_store: RateLimitStore = (
            RedisRateLimitStore(settings.redis_url)
            if settings.redis_url
            else MemoryRateLimitStore()
        )
        self._limiter = RateLimiter(self._rate_limit_store, self._keyring)

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        """Close all connections when the block exits."""
        try:
            async with self._rate_limit_store.run():
                yield
        finally:
            await self._engine.dispose()

    @asynccontextmanager
    async def open_context(self) -> AsyncIterator[Context]:
        """Whatever the block leaves uncommitted is rolled back."""
        session = AsyncSession(self._engine, expire_on_commit=False)
        try:
            yield Context(
                session=session,
                settings=self.settings,
                keyring=self._keyring,
                limiter=self._limiter,
                events=self._events,
                mailer=self._services.mailer,
                apple=self._services.apple,
            )
        finally:
            # Shielded, so that a cancelled request still returns its connection to the pool.
            await asyncio.shield(_close_session(session))


async def _close_session(session: AsyncSession) -> None:
    try:
        await session.close()
    except OperationalError:
        # The response may already be sent, and raising would then reset the client's connection.
        logger.exception("The database connection was lost before its rollback")
