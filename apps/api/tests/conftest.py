"""Fixtures that run the real application on a PostgreSQL database of its own."""

import secrets

import httpx2
import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient
from pydantic import SecretStr
from sqlalchemy import create_engine
from sqlalchemy.orm import Session

from dev.apple import CLIENT_KEY_ID, FakeApple
from dev.config import DevEnvironment, build_dev_settings
from dev.database import create_database, derive_database_url, drop_database
from dev.mailbox import InMemoryMailer
from tests.support.factories import Factory
from tests.support.production import run_server_process
from tests.support.redis import RedisServer
from tests.support.servers import serve_app
from tests.support.smtp import create_tls_context, run_smtp_server, write_certificate
from unsaid.app import create_app
from unsaid.core.context import Services
from unsaid.core.database import Model
from unsaid.core.encryption import KEY_SIZE, Keyring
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


@pytest.fixture
def empty_database_url(database_url):
    """A second database, with no schema."""
    url = derive_database_url(database_url, "empty")
    drop_database(url)
    create_database(url)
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
    # A random key lets the production entry point read the rows that `factory` inserts.
    master_key = SecretStr(secrets.token_hex(KEY_SIZE))
    return build_dev_settings(database_url, PUBLIC_URL).model_copy(
        update={"master_key": master_key}
    )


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


@pytest.fixture
def box(factory, owner):
    return factory.create_box(owner)


@pytest.fixture(scope="session")
def certificate_path(tmp_path_factory):
    path = tmp_path_factory.mktemp("tls") / "loopback.pem"
    write_certificate(path)
    return path


@pytest.fixture
def smtp_server(certificate_path):
    tls_context = create_tls_context(certificate_path)
    with run_smtp_server(tls_context=tls_context, require_starttls=True) as server:
        yield server


@pytest.fixture
def redis_server(tmp_path):
    """Only for tests that are marked `redis`."""
    server = RedisServer(tmp_path)
    server.start()
    yield server
    server.stop()


@pytest.fixture
def production_environment(settings, database, smtp_server, certificate_path, apple, apple_url):
    """A complete environment for `unsaid serve`, in which every service is on loopback."""
    return {
        "DATABASE_URL": settings.database_url,
        "MASTER_KEY": settings.master_key.get_secret_value(),
        "PUBLIC_URL": settings.public_url,
        "SUPPORT_EMAIL": settings.support_email,
        "MAIL_FROM": "no-reply@unsaid.example",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_server.port),
        "EMAIL_CODE_RESPONSE_SECONDS": "0",
        "SSL_CERT_FILE": str(certificate_path),
        # The fake does not speak TLS, so Apple sign-in answers service_unavailable.
        "APPLE_URL": apple_url.replace("http:", "https:"),
        "APPLE_TEAM_ID": settings.apple_team_id,
        "APPLE_KEY_ID": CLIENT_KEY_ID,
        "APPLE_PRIVATE_KEY": apple.client_private_key,
    }


@pytest.fixture
def production_server(production_environment, tmp_path):
    with run_server_process(production_environment, tmp_path / "server.log") as server:
        yield server
