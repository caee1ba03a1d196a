import pytest

from tests.support.api_client import parse_error
from tests.support.bodies import build_job_body, build_quote_body
from tests.support.statuses import list_transitions, set_job_status

STATUSES = ("open", "hired", "completed", "cancelled", "expired")
NOT_OPEN_ERRORS = ("job_already_hired", "job_already_hired", "job_not_open", "job_not_open")
# The error code of each action in each of STATUSES, for a job with one quote. None is success.
ERRORS_BY_ACTION = {
    "hire": (None, *NOT_OPEN_ERRORS),
    "quote": (None, *NOT_OPEN_ERRORS),
    "edit": ("job_has_quotes", *NOT_OPEN_ERRORS),
    "cancel": (None, None, "job_not_open", "job_not_open", "job_not_open"),
    "complete": ("job_not_hired", None, "job_not_hired", "job_not_hired", "job_not_hired"),
    "withdraw": (
        None,
        "quote_unavailable",
        "quote_unavailable",
        "quote_unavailable",
        "quote_unavailable",
    ),
    "review": (
        "job_not_completed",
        "job_not_completed",
        None,
        "job_not_completed",
        "job_not_completed",
    ),
}
TRANSITIONS = list_transitions(STATUSES, ERRORS_BY_ACTION)


async def post_hire(api_client, job, quote):
    return await api_client.post(f"/jobs/{job.id}/hire", json={"quoteId": quote.id}, user=job.owner)


@pytest.mark.parametrize(("action", "status", "expected"), TRANSITIONS)
async def test_action_depends_on_status(api_client, factory, job, quote, action, status, expected):
    await set_job_status(factory, job, quote, status)
    method, path, user, body = {
        "hire": ("POST", f"/jobs/{job.id}/hire", job.owner, {"quoteId": quote.id}),
        "quote": ("POST", f"/jobs/{job.id}/quotes", quote.owner, build_quote_body()),
        "edit": ("PUT", f"/jobs/{job.id}", job.owner, build_job_body()),
        "cancel": ("POST", f"/jobs/{job.id}/cancel", job.owner, None),
        "complete": ("POST", f"/jobs/{job.id}/complete", job.owner, None),
        "withdraw": ("POST", f"/quotes/{quote.id}/withdraw", quote.owner, None),
        "review": ("POST", "/reviews", job.owner, {"jobId": job.id, "stars": 5}),
    }[action]

    response = await api_client.request(method, path, json=body, user=user)

    assert response.json().get("error") == expected


async def test_hire_returns_the_hired_job(api_client, job, quote):
    hired_job = (await post_hire(api_client, job, quote)).json()

    assert hired_job["status"] == "hired"
    assert (hired_job["hiredQuoteId"], hired_job["hiredPrice"]) == (quote.id, 250)


async def test_hire_declines_the_other_quotes(api_client, factory, client, job, quote):
    await factory.create_quote(job)
    await factory.create_quote(job)

    await factory.hire_quote(job, quote)

    statuses = await api_client.get_item_values(f"/jobs/{job.id}/quotes", "status", user=client)
    assert statuses == ["hired", "declined", "declined"]


async def test_second_hire_reports_the_first(api_client, factory, job, quote):
    await factory.hire_quote(job, await factory.create_quote(job))

    response = await post_hire(api_client, job, quote)

    assert parse_error(response) == (409, "job_already_hired")
    assert response.json()["message"] == "This job has already been hired"


async def test_quote_edited_during_confirmation_is_not_hired(api_client, factory, job, quote):
    await factory.create_quote(job, quote.owner, price=900)

    assert parse_error(await post_hire(api_client, job, quote)) == (409, "quote_unavailable")


async def test_withdrawn_quote_is_not_hired(api_client, factory, job, quote):
    await factory.withdraw_quote(quote)

    assert parse_error(await post_hire(api_client, job, quote)) == (409, "quote_unavailable")


async def test_quote_of_another_job_is_not_hired(api_client, factory, client, quote):
    other_job = await factory.create_job(client)

    assert parse_error(await post_hire(api_client, other_job, quote)) == (409, "quote_unavailable")


@pytest.mark.parametrize("action", ["hire", "cancel", "complete"])
async def test_only_the_owner_changes_a_job(api_client, factory, job, quote, action):
    other_client = await factory.create_client()

    response = await api_client.post(
        f"/jobs/{job.id}/{action}", json={"quoteId": quote.id}, user=other_client
    )

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("job_status", "quote_status"),
    [("cancelled", "declined"), ("expired", "declined"), ("completed", "hired")],
)
async def test_final_status_applies_to_the_quote(
    api_client, factory, job, quote, job_status, quote_status
):
    await set_job_status(factory, job, quote, job_status)

    [item] = await api_client.get_items(f"/quotes?status={quote_status}", user=quote.owner)
    assert (item["job"]["status"], item["status"]) == (job_status, quote_status)


async def test_hired_job_does_not_expire(api_client, factory, client, job, quote):
    await factory.hire_quote(job, quote)

    await factory.expire_job(job)

    assert await api_client.get_item_values("/jobs", "status", user=client) == ["hired"]


async def test_completion_raises_jobs_done(api_client, factory, client, job, quote, pro):
    await factory.complete_job(job, quote)

    assert (await api_client.get_json(f"/pros/{pro.id}", user=client))["jobsDone"] == 1
