import asyncio

import pytest
from alembic import command

from dev.databases import build_alembic_config, migrate_database
from hirfa.database import open_connection, open_session
from hirfa.models import Base
from tests.support.databases import create_temporary_database

# `alembic check` compares neither check constraints nor the predicates of partial indexes.
SCHEMA_QUERY = """
    SELECT concat_ws(' ', table_name, column_name, udt_name, character_maximum_length,
                     numeric_precision, numeric_scale, is_nullable, column_default)
    FROM information_schema.columns WHERE table_schema = 'public'
    UNION ALL
    SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
    UNION ALL
    SELECT concat_ws(' ', conname, pg_get_constraintdef(oid))
    FROM pg_constraint WHERE connamespace = 'public'::regnamespace
"""


@pytest.fixture
async def new_database_url():
    async with create_temporary_database() as url:
        yield url


async def list_definitions(database_url):
    connection = await open_connection(database_url)
    rows = await connection.fetch(SCHEMA_QUERY)
    await connection.close()
    return {definition for (definition,) in rows if "alembic_version" not in definition}


async def test_migrations_build_the_schema_of_the_models(database_url, new_database_url):
    async with open_session(new_database_url) as session:
        connection = await session.connection()
        await connection.run_sync(Base.metadata.create_all)

    assert await list_definitions(database_url) == await list_definitions(new_database_url)


async def test_downgrade_removes_the_schema(new_database_url):
    await migrate_database(new_database_url)

    await asyncio.to_thread(command.downgrade, build_alembic_config(new_database_url), "base")

    assert await list_definitions(new_database_url) == set()
