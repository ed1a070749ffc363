"""The operator's `unsaid` command."""

import asyncio
import secrets
import sys
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from typing import Annotated, TypeVar

import typer
import uvicorn
from sqlalchemy import Text, cast, or_, select
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from unsaid.accounts.models import Owner
from unsaid.core.config import DatabaseSettings, EncryptionSettings
from unsaid.core.database import create_database_engine
from unsaid.core.encryption import KEY_SIZE, Keyring
from unsaid.core.production_config import ProductionSettings
from unsaid.core.server import UVICORN_OPTIONS
from unsaid.key_rotation import is_keyring_usable, rewrap_secrets
from unsaid.main import load_settings
from unsaid.migrations import is_database_migrated, migrate_database
from unsaid.plans import service as plan_service
from unsaid.plans.models import Plan

ResultT = TypeVar("ResultT")

app = typer.Typer(
    help="Operate an Unsaid server. Settings are read from environment variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


@app.command("migrate")
def run_migrations() -> None:
    """Bring the database schema up to date."""
    with _exit_on_database_error():
        migrate_database(load_settings(DatabaseSettings).database_url)
    typer.echo("The database schema is up to date.")


@app.command("serve")
def run_server(
    host: Annotated[str, typer.Option(help="The interface to bind.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="More than 1 requires REDIS_URL.")] = 1,
) -> None:
    """Serve the API, the realtime events and the link pages."""
    settings = load_settings(ProductionSettings)
    if workers > 1 and settings.redis_url is None:
        sys.exit(f"--workers {workers} requires REDIS_URL, to share rate limits and events.")
    keyring = Keyring(settings.master_key, settings.previous_master_key)
    if not _run_in_session(settings, lambda session: is_keyring_usable(session, keyring)):
        sys.exit("MASTER_KEY does not match this database. To rotate, set PREVIOUS_MASTER_KEY too.")

    typer.echo(f"Starting on http://{host}:{port}")
    uvicorn.run(
        "unsaid.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        forwarded_allow_ips=settings.forwarded_allow_ips,
        **UVICORN_OPTIONS,
    )


@app.command()
def set_plan(
    account: Annotated[str, typer.Argument(help="The owner's email address or account id.")],
    plan: Annotated[Plan, typer.Argument(case_sensitive=False)],
    renews_on: Annotated[
        datetime | None, typer.Option(formats=["%Y-%m-%d"], help="The date that Plans shows.")
    ] = None,
) -> None:
    """Change an owner's plan. A downgrade to free deactivates every box but the oldest."""
    identifier = account.strip().lower()
    # Noon in UTC falls on the same date in nearly every time zone.
    renews_at = renews_on.replace(hour=12, tzinfo=UTC) if renews_on else None

    async def update_plan(session: AsyncSession) -> None:
        owner_id = await session.scalar(
            select(Owner.id).where(
                or_(Owner.email == identifier, cast(Owner.id, Text) == identifier)
            )
        )
        if owner_id is None:
            sys.exit(f"No account has the email address or id {identifier}.")
        await plan_service.set_plan(session, owner_id, plan, renews_at)

    _run_in_session(load_settings(DatabaseSettings), update_plan)
    typer.echo(f"{identifier} is on the {plan} plan.")


@app.command()
def generate_master_key() -> None:
    """Print a new random value for MASTER_KEY."""
    typer.echo(secrets.token_hex(KEY_SIZE))


@app.command()
def rotate_master_key() -> None:
    """Rewrap the stored keys from PREVIOUS_MASTER_KEY to MASTER_KEY."""
    settings = load_settings(EncryptionSettings)
    if settings.previous_master_key in (None, settings.master_key):
        sys.exit("Set PREVIOUS_MASTER_KEY to the old key and MASTER_KEY to the new one.")
    keyring = Keyring(settings.master_key, settings.previous_master_key)

    result = _run_in_session(settings, lambda session: rewrap_secrets(session, keyring))
    typer.echo(f"Keys rewrapped: {result.rewrapped_count}")
    if result.unreadable_row_ids:
        row_ids = ", ".join(str(row_id) for row_id in result.unreadable_row_ids)
        sys.exit(f"Neither master key unwraps these rows, which are unchanged: {row_ids}")


def _run_in_session(
    settings: DatabaseSettings, operation: Callable[[AsyncSession], Awaitable[ResultT]]
) -> ResultT:
    async def run_operation() -> ResultT:
        engine = create_database_engine(settings)
        try:
            async with AsyncSession(engine) as session:
                return await operation(session)
        finally:
            await engine.dispose()

    with _exit_on_database_error():
        if not is_database_migrated(settings.database_url):
            sys.exit("The database schema does not match this release. Run `unsaid migrate`.")
        return asyncio.run(run_operation())


@contextmanager
def _exit_on_database_error() -> Iterator[None]:
    try:
        yield
    except DBAPIError as error:
        sys.exit(f"Cannot use the database at DATABASE_URL: {str(error.orig).splitlines()[0]}")
