import asyncio
from functools import partial

import pytest
from sqlalchemy import func, select, update

from hirfa.jobs.lifecycle import expire_jobs, hire_quote
from hirfa.models import Job
from tests.support.api_client import parse_error
from tests.support.bodies import build_quote_body


def post_hire(api_client, job, quote):
    return api_client.post(f"/jobs/{job.id}/hire", json={"quoteId": quote.id}, user=job.owner)


@pytest.fixture
def actions(api_client, client, pro, job, quote):
    edited_quote = build_quote_body(price=900)
    return {
        "hire": partial(post_hire, api_client, job, quote),
        "withdraw": partial(api_client.post, f"/quotes/{quote.id}/withdraw", user=pro),
        "edit": partial(api_client.post, f"/jobs/{job.id}/quotes", json=edited_quote, user=pro),
        "cancel": partial(api_client.post, f"/jobs/{job.id}/cancel", user=client),
        "delete_pro": partial(api_client.delete, "/me", user=pro),
        "delete_client": partial(api_client.delete, "/me", user=client),
    }


async def test_second_concurrent_hire_is_rejected(
    api_client, factory, race_requests, client, job, quote
):
    other_quote = await factory.create_quote(job)

    first, second = await race_requests(
        Job, job.id, post_hire(api_client, job, quote), post_hire(api_client, job, other_quote)
    )

    statuses = await api_client.get_item_values(f"/jobs/{job.id}/quotes", "status", user=client)
    assert (first.status_code, parse_error(second)) == (200, (409, "job_already_hired"))
    assert statuses == ["hired", "declined"]


@pytest.mark.parametrize(
    ("first_action", "second_action", "second_result", "job_status"),
    [
        ("hire", "withdraw", (409, "quote_unavailable"), "hired"),
        ("withdraw", "hire", (409, "quote_unavailable"), "open"),
        ("hire", "edit", (409, "job_already_hired"), "hired"),
        ("edit", "hire", (409, "quote_unavailable"), "open"),
        ("hire", "cancel", (200, None), "cancelled"),
        ("cancel", "hire", (409, "job_not_open"), "cancelled"),
        ("hire", "delete_pro", (204, None), "cancelled"),
        ("delete_pro", "hire", (409, "quote_unavailable"), "open"),
        ("hire", "delete_client", (204, None), "cancelled"),
        ("delete_client", "hire", (409, "job_not_open"), "cancelled"),
        ("delete_client", "delete_pro", (204, None), "cancelled"),
        ("delete_pro", "delete_client", (204, None), "cancelled"),
    ],
)
async def test_second_action_sees_the_result_of_the_first(
    race_requests, session, actions, job, first_action, second_action, second_result, job_status
):
    first, second = await race_requests(
        Job, job.id, actions[first_action](), actions[second_action]()
    )

    assert first.is_success
    assert parse_error(second) == second_result
    assert await session.scalar(select(Job.status)) == job_status


async def test_hire_during_the_expiry_task_is_rejected(
    api_client, factory, session, wait_until_blocked, job, quote
):
    await factory.expire_job(job)
    await expire_jobs(session)

    hire = asyncio.create_task(post_hire(api_client, job, quote))
    await wait_until_blocked(1)
    await session.commit()

    assert parse_error(await hire) == (409, "job_not_open")


async def test_expiry_task_skips_a_job_that_is_being_hired(app, session, client, job, quote):
    # The job expires after the hire's transaction has begun and before the task's begins.
    await session.execute(select(1))
    async with app.state.session_factory.begin() as other_session:
        await other_session.execute(update(Job).values(expires_at=func.now()))
    await hire_quote(session, job_id=job.id, quote_id=quote.id, client_id=client.id)

    async with app.state.session_factory.begin() as task_session:
        await expire_jobs(task_session)
    await session.commit()

    assert await session.scalar(select(Job.effective_status)) == "hired"
