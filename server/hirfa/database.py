"""The engine, sessions and the declarative base."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from functools import partial
from uuid import UUID, uuid4

import asyncpg
from sqlalchemy import DateTime, Enum, MetaData, Numeric, Text, exc
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry

from hirfa.clock import get_current_time
from hirfa.errors import DatabaseUnavailableError

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10
# `to_json` writes timestamps in the connection's time zone.
SERVER_SETTINGS = {"timezone": "UTC"}
# "Connection exception", and the shutdown codes of "operator intervention".
CONNECTION_SQLSTATE_PREFIXES = ("08", "57P")
NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}

SessionFactory = async_sessionmaker[AsyncSession]


def build_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store the values of `enum_class` as text, so that a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={
            str: Text,
            list[str]: ARRAY(Text),
            datetime: DateTime(timezone=True),
            Decimal: Numeric(12, 4),
        },
    )


class Entity(Base):
    """A table with the two columns that lists are paged by."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, sort_order=-1)


async def open_connection(database_url: str) -> asyncpg.Connection:
    """Connect with asyncpg's own URL parser, which accepts libpq options such as `sslmode`."""
    try:
        return await asyncpg.connect(
            database_url, timeout=CONNECT_TIMEOUT_SECONDS, server_settings=SERVER_SETTINGS
        )
    except (OSError, asyncpg.PostgresError) as error:
        raise DatabaseUnavailableError from error


def create_database_engine(database_url: str, *, pool_size: int = 1) -> AsyncEngine:
    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=partial(open_connection, database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


@asynccontextmanager
async def open_session(database_url: str) -> AsyncIterator[AsyncSession]:
    """Yield a session on an engine of its own, for scripts, and commit it on success."""
    engine = create_database_engine(database_url)
    session_factory = create_session_factory(engine)
    try:
        async with session_factory() as session:
            yield session
            await session.commit()
    finally:
        await engine.dispose()


def is_connection_error(error: Exception) -> bool:
    if isinstance(error, exc.DBAPIError):
        sqlstate = getattr(error.orig, "sqlstate", None) or ""
        return error.connection_invalidated or sqlstate.startswith(CONNECTION_SQLSTATE_PREFIXES)
    return isinstance(error, DatabaseUnavailableError | exc.TimeoutError | ConnectionError)
