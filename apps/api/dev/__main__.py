"""The development server: `python -m dev`."""

import asyncio
import sys
from typing import Annotated

import typer
import uvicorn
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError

from dev.app import create_dev_app
from dev.config import DevEnvironment
from dev.database import create_database, drop_database
from dev.seed import seed_database
from unsaid.core.context import Runtime
from unsaid.core.logging import configure_logging
from unsaid.core.server import UVICORN_OPTIONS
from unsaid.migrations import migrate_database


def prepare_database(database_url: str, *, reset: bool) -> None:
    try:
        if reset:
            drop_database(database_url)
        create_database(database_url)
    except DBAPIError as error:
        reason = str(error.orig).splitlines()[0].rpartition(": ")[2].strip()
        sys.exit(
            f"Cannot use {make_url(database_url)} ({reason}). Start PostgreSQL, or set "
            "DATABASE_URL=postgresql://user:password@host/name for a role with CREATEDB."
        )
    migrate_database(database_url)


async def run_seed(runtime: Runtime) -> None:
    async with runtime.run(), runtime.open_context() as context:
        await seed_database(context)


def main(
    reset: Annotated[bool, typer.Option("--reset", help="Drop the database first.")] = False,
    serve: Annotated[bool, typer.Option(help="Serve after preparing the database.")] = True,
) -> None:
    configure_logging()
    environment = DevEnvironment()
    app = create_dev_app(environment)
    prepare_database(environment.database_url, reset=reset)
    asyncio.run(run_seed(app.state.runtime))
    if not serve:
        return

    typer.echo(f"API:     {environment.api_url}\nPreview: {environment.preview_urls[0]}")
    uvicorn.run(app, host=environment.api_host, port=environment.api_port, **UVICORN_OPTIONS)


if __name__ == "__main__":
    typer.run(main)
