"""Fixtures that run the real application on a PostgreSQL database of its own."""

import httpx2
import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient
from sqlalchemy import create_engine
from sqlalchemy.orm import Session

from dev.apple import FakeApple
from dev.config import DevEnvironment, build_dev_settings
from dev.database import create_database, derive_database_url, drop_database
from dev.mailbox import InMemoryMailer
from tests.support.factories import Factory
from tests.support.servers import serve_app
from unsaid.app import create_app
from unsaid.core.context import Services
from unsaid.core.database import Model
from unsaid.core.encryption import Keyring
from unsaid.migrations import migrate_database

PUBLIC_URL = "https://unsaid.example"


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="session")
def database_url(worker_id):
    url = derive_database_url(DevEnvironment().database_url, f"test_{worker_id}")
    drop_database(url)
    create_database(url)
    migrate_database(url)
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_engine(database_url, isolation_level="AUTOCOMMIT", pool_pre_ping=True)
    yield engine
    engine.dispose()


@pytest.fixture
def database(engine):
    """A synchronous, autocommitting session on a database that starts empty."""
    with Session(engine, expire_on_commit=False) as session:
        for table in reversed(Model.metadata.sorted_tables):
            session.execute(table.delete())
        yield session


@pytest.fixture
def settings(database_url):
    return build_dev_settings(database_url, PUBLIC_URL)


@pytest.fixture
def keyring(settings):
    return Keyring(settings.master_key)


@pytest.fixture
def factory(database, keyring):
    return Factory(database, keyring)


@pytest.fixture
def mailer():
    return InMemoryMailer()


@pytest.fixture(scope="session")
def apple(database_url):
    return FakeApple(build_dev_settings(database_url, PUBLIC_URL))


@pytest.fixture(scope="session")
def apple_url(apple):
    apple_app = FastAPI()
    apple_app.include_router(apple.create_router())
    with serve_app(apple_app) as url:
        yield url


@pytest.fixture
def services(mailer, apple, apple_url):
    return Services(mailer=mailer, apple=apple.create_client(apple_url))


@pytest.fixture
def app(settings, services, database):
    return create_app(settings, services)


@pytest.fixture
def client(app):
    with TestClient(app, base_url=PUBLIC_URL) as client:
        yield client


@pytest.fixture
def call_service(app, client):
    """Return a function that runs `await service(context, *arguments)` in the application."""

    async def call_in_context(service, *arguments):
        async with app.state.runtime.open_context() as context:
            return await service(context, *arguments)

    return lambda service, *arguments: client.portal.call(call_in_context, service, *arguments)


@pytest.fixture
def live_url(settings, services, database):
    """The URL of a second instance, on a real port. It shares no limiter or sockets with `app`."""
    with serve_app(create_app(settings, services)) as url:
        yield url


@pytest.fixture
def live_client(live_url):
    with httpx2.Client(base_url=live_url, timeout=30, trust_env=False) as client:
        yield client


@pytest.fixture
def owner(factory):
    return factory.create_owner()


@pytest.fixture
def headers(factory, owner):
    return factory.sign_in(owner)
