"""The declarative base of all models, and the engine."""

from datetime import datetime
from enum import StrEnum
from typing import Any

from psycopg import AsyncConnection, AsyncCursor
from psycopg.pq import Format
from sqlalchemy import ARRAY, DateTime, Enum, MetaData, Text
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, registry

from unsaid.core.config import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10
# There is no statement timeout, because deleting an account of any size must be able to finish.
LOCK_TIMEOUT_SECONDS = 10
NETWORK_TIMEOUT_SECONDS = 10


def _list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Model(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
            }
        ),
        type_annotation_map={
            str: Text,
            list[str]: ARRAY(Text),
            datetime: DateTime(timezone=True),
            # Stored as text, so that a new member needs no migration.
            StrEnum: Enum(StrEnum, native_enum=False, length=20, values_callable=_list_enum_values),
        },
    )


class _BinaryCursor(AsyncCursor[Any]):
    """Receives binary results. As text, ciphertext is hex, which is most of the cost of a scan."""

    def __init__(self, connection: AsyncConnection[Any], **options: Any) -> None:  # noqa: ANN401
        super().__init__(connection, **options)
        self.format = Format.BINARY


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        settings.database_url,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
        connect_args={
            "cursor_factory": _BinaryCursor,
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            # Keepalives end a query whose database host has become unreachable.
            "keepalives_idle": NETWORK_TIMEOUT_SECONDS // 2,
            "keepalives_interval": 1,
            "tcp_user_timeout": NETWORK_TIMEOUT_SECONDS * 1000,
            "options": f"-c timezone=UTC -c lock_timeout={LOCK_TIMEOUT_SECONDS}s",
        },
    )
