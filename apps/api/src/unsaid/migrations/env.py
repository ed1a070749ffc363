import os
from importlib import import_module

from alembic import context
from sqlalchemy import NullPool, create_engine

from unsaid.core.database import Model

# Importing a models module registers its tables in Model.metadata.
for package in ("access", "accounts", "api_keys", "auth", "boxes", "plans", "submissions"):
    import_module(f"unsaid.{package}.models")

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Model.metadata)
    with context.begin_transaction():
        context.run_migrations()
