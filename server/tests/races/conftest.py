"""Deterministic races on real connections."""

import asyncio

import pytest
from sqlalchemy import select

from hirfa.database import open_connection

LOCK_WAIT_TIMEOUT_SECONDS = 10
BLOCKED_COUNT_QUERY = """
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
"""


@pytest.fixture
async def wait_until_blocked(database_url):
    """Return a function that waits until `transaction_count` transactions wait for a lock."""
    connection = await open_connection(database_url)

    async def wait_for_count(transaction_count):
        async with asyncio.timeout(LOCK_WAIT_TIMEOUT_SECONDS):
            blocked_count = 0
            while blocked_count < transaction_count:
                blocked_count = await connection.fetchval(BLOCKED_COUNT_QUERY)

    yield wait_for_count
    await connection.close()


@pytest.fixture
def race_requests(session, wait_until_blocked):
    """Return a function that runs requests concurrently and returns their responses.

    It locks the row `row_id` of `model`, starts each request once the previous one is blocked,
    and then releases the row. All transactions overlap, and the first request gets the lock first.
    """

    async def run_requests(model, row_id, *requests):
        await session.execute(select(model.id).filter_by(id=row_id).with_for_update())
        tasks = []
        for request in requests:
            tasks.append(asyncio.create_task(request))
            await wait_until_blocked(len(tasks))
        await session.rollback()
        return await asyncio.gather(*tasks)

    return run_requests
