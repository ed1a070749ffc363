"""Inspects and disrupts the test's own database."""

import subprocess
from contextlib import contextmanager

from sqlalchemy import text

from tests.support.servers import wait_until

_OTHER_CONNECTIONS = (
    "pg_stat_activity WHERE datname = current_database() AND usename = current_user "
    "AND pid <> pg_backend_pid()"
)


def dump_database(database_url):
    return subprocess.check_output(["pg_dump", "--data-only", database_url], text=True)


def terminate_connections(database):
    """End the server's connections to the test database, and wait until they have closed."""
    terminate = text(f"SELECT pid, pg_terminate_backend(pid) FROM {_OTHER_CONNECTIONS}")
    process_ids = set(database.scalars(terminate))
    list_process_ids = text(f"SELECT pid FROM {_OTHER_CONNECTIONS}")
    wait_until(lambda: process_ids.isdisjoint(database.scalars(list_process_ids)))


def count_blocked_connections(database):
    return database.scalar(
        text(f"SELECT count(*) FROM {_OTHER_CONNECTIONS} AND wait_event_type = 'Lock'")
    )


@contextmanager
def simulate_missing_table(database, table_name):
    database.execute(text(f"ALTER TABLE {table_name} RENAME TO renamed_table"))
    try:
        yield
    finally:
        database.execute(text(f"ALTER TABLE renamed_table RENAME TO {table_name}"))


@contextmanager
def hold_locks(engine, statement):
    """Run `statement` in a transaction that stays open until the block exits."""
    with engine.connect().execution_options(isolation_level="READ COMMITTED") as connection:
        connection.execute(statement)
        yield
