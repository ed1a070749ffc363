"""Creates and drops the databases of development, tests and benchmarks."""

from psycopg import sql
from sqlalchemy import Connection, NullPool, create_engine, make_url, text


def derive_database_url(database_url: str, suffix: str) -> str:
    url = make_url(database_url)
    return url.set(database=f"{url.database}_{suffix}").render_as_string(hide_password=False)


def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    with _connect_to_server(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": make_url(database_url).database}):
            connection.exec_driver_sql(
                f"CREATE DATABASE {_quote_name(database_url)} ENCODING 'UTF8' TEMPLATE template0"
            )


def drop_database(database_url: str) -> None:
    with _connect_to_server(database_url) as connection:
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {_quote_name(database_url)} (FORCE)")


def _connect_to_server(database_url: str) -> Connection:
    url = make_url(database_url).set(database="postgres")
    engine = create_engine(
        url, poolclass=NullPool, isolation_level="AUTOCOMMIT", connect_args={"connect_timeout": 5}
    )
    return engine.connect()


def _quote_name(database_url: str) -> str:
    return sql.Identifier(make_url(database_url).database or "").as_string()
