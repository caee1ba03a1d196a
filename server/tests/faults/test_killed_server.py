import signal

import httpx
import pytest

from tests.support.api_client import ApiClient
from tests.support.factory import Factory
from tests.support.server_process import run_server_process

pytestmark = pytest.mark.usefixtures("production_environment")


async def test_interrupted_hire_changes_nothing_and_can_be_repeated(
    factory, session, start_blocked_hire, assert_job_not_hired, job, quote
):
    async with run_server_process() as server, ApiClient.connect(server.address) as server_client:
        hire = await start_blocked_hire(server_client)
        await server.stop_with_signal(signal.SIGKILL)
        with pytest.raises(httpx.TransportError):
            await hire
    await session.rollback()

    await assert_job_not_hired()
    await factory.hire_quote(job, quote)


async def test_acknowledged_hire_is_not_lost(app, api_client, job, quote):
    async with run_server_process() as server, ApiClient.connect(server.address) as server_client:
        await Factory(app, server_client).hire_quote(job, quote)
        await server.stop_with_signal(signal.SIGKILL)

    event_types = await api_client.get_item_values("/notifications", "type", user=quote.owner)
    assert await api_client.get_item_values("/jobs", "hiredQuoteId", user=job.owner) == [quote.id]
    assert event_types == ["job.hired"]
