"""Deterministic races on real connections."""

import asyncio

import pytest
from sqlalchemy import select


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
