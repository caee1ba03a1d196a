import asyncio

import pytest
from sqlalchemy import select

from hirfa.models import Quote


@pytest.fixture
def start_blocked_hire(factory, session, wait_until_blocked, job, quote):
    """Return a function that starts hiring `quote` and returns its task in mid-transaction.

    The hire has then written the job and the hired quote. It waits to decline another quote,
    which `session` keeps locked until its rollback.
    """

    async def start_hire(api_client):
        other_quote = await factory.create_quote(job)
        await session.execute(select(Quote.id).filter_by(id=other_quote.id).with_for_update())
        hire = asyncio.create_task(
            api_client.post(f"/jobs/{job.id}/hire", json={"quoteId": quote.id}, user=job.owner)
        )
        await wait_until_blocked(1)
        return hire

    return start_hire


@pytest.fixture
def assert_job_not_hired(api_client, job, pro):
    async def assert_not_hired():
        path = f"/jobs/{job.id}"
        job_data = await api_client.get_json(path, user=job.owner)
        statuses = await api_client.get_item_values(f"{path}/quotes", "status", user=job.owner)
        assert (job_data["status"], job_data["hiredQuoteId"]) == ("open", None)
        assert statuses == ["sent", "sent"]
        assert await api_client.get_items("/notifications", user=pro) == []
        assert (await api_client.get(f"{path}/contact", user=pro)).status_code == 404

    return assert_not_hired
