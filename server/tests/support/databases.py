"""Creates, empties and observes the databases of a test run."""

import asyncio
import os
from contextlib import asynccontextmanager
from uuid import uuid4

from sqlalchemy import delete, update

from dev.databases import create_database, drop_database, replace_database_name
from hirfa.models import Base, Job, MaterialRequest

WAIT_TIMEOUT_SECONDS = 30
BLOCKED_COUNT_QUERY = """
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
"""


@asynccontextmanager
async def create_temporary_database():
    """Yield the address of an empty database on the PostgreSQL server of `DATABASE_URL`."""
    server_url = os.environ.get("DATABASE_URL", "postgresql:///postgres")
    url = replace_database_name(server_url, f"hirfa_test_{uuid4().hex}")
    await create_database(url)
    try:
        yield url
    finally:
        await drop_database(url)


async def wait_for_blocked_transactions(connection, transaction_count):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        blocked_count = 0
        while blocked_count < transaction_count:
            blocked_count = await connection.fetchval(BLOCKED_COUNT_QUERY)


async def delete_all_rows(session_factory):
    async with session_factory.begin() as session:
        await session.execute(update(Job).values(hired_quote_id=None))
        await session.execute(update(MaterialRequest).values(accepted_reply_id=None))
        for table in reversed(Base.metadata.sorted_tables):
            await session.execute(delete(table))
