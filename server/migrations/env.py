"""Runs migrations on `DATABASE_URL`, or on the `database_url` attribute of the Alembic config."""

import asyncio

from alembic import context
from sqlalchemy import Connection

from hirfa.config import DatabaseSettings
from hirfa.database import open_session
from hirfa.models import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()


async def main() -> None:
    database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    async with open_session(database_url) as session:
        connection = await session.connection()
        await connection.run_sync(run_migrations)


asyncio.run(main())
