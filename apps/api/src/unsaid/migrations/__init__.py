"""Alembic migrations. They ship in the wheel, so they run without alembic.ini."""

from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import NullPool, create_engine


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "unsaid:migrations")
    return config


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


def is_database_migrated(database_url: str) -> bool:
    head = ScriptDirectory.from_config(build_alembic_config(database_url)).get_current_head()
    with create_engine(database_url, poolclass=NullPool).connect() as connection:
        return MigrationContext.configure(connection).get_current_revision() == head
