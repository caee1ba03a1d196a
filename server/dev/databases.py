"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import asyncio

import asyncpg
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

from dev.settings import SERVER_DIRECTORY
from hirfa.database import CONNECT_TIMEOUT_SECONDS

MAINTENANCE_DATABASE_NAME = "postgres"


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def quote_database_name(database_url: str) -> str:
    escaped_name = str(make_url(database_url).database).replace('"', '""')
    return f'"{escaped_name}"'


async def execute_statement(database_url: str, statement: str) -> None:
    connection = await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


async def create_database(database_url: str) -> None:
    """Create the database of `database_url` if it is missing."""
    try:
        await execute_statement(database_url, "SELECT 1")
    except asyncpg.InvalidCatalogNameError:
        await execute_statement(
            replace_database_name(database_url, MAINTENANCE_DATABASE_NAME),
            f"CREATE DATABASE {quote_database_name(database_url)} ENCODING UTF8 TEMPLATE template0",
        )


async def drop_database(database_url: str) -> None:
    await execute_statement(
        replace_database_name(database_url, MAINTENANCE_DATABASE_NAME),
        f"DROP DATABASE IF EXISTS {quote_database_name(database_url)} WITH (FORCE)",
    )


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


async def migrate_database(database_url: str) -> None:
    # migrations/env.py starts an event loop of its own, so it needs another thread.
    await asyncio.to_thread(command.upgrade, build_alembic_config(database_url), "head")
