from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, inspect

from unsaid.core.database import Model
from unsaid.migrations import build_alembic_config, migrate_database


def test_migrations_match_the_models(engine):
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Model.metadata) == []


def test_downgrade_removes_every_table(empty_database_url):
    migrate_database(empty_database_url)

    command.downgrade(build_alembic_config(empty_database_url), "base")

    engine = create_engine(empty_database_url, poolclass=NullPool)
    assert inspect(engine).get_table_names() == ["alembic_version"]
