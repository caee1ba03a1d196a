from datetime import datetime, timedelta

import pytest

from tests.support.api_client import list_invalid_fields, parse_error
from tests.support.bodies import build_job_body

IDEMPOTENCY_HEADERS = {"Idempotency-Key": "draft-1"}


async def post_job(api_client, client, headers=None, **overrides):
    body = build_job_body(**overrides)
    return await api_client.post("/jobs", json=body, user=client, headers=headers)


async def test_new_job_is_open_without_quotes(api_client, client):
    response = await post_job(api_client, client)

    job = response.json()
    assert (response.status_code, job["status"], job["quoteCount"]) == (201, "open", 0)


async def test_job_expires_in_fourteen_days(job):
    created_at = datetime.fromisoformat(job.data["createdAt"])

    assert datetime.fromisoformat(job.data["expiresAt"]) - created_at == timedelta(days=14)


async def test_list_and_detail_have_the_same_shape(api_client, client, job):
    assert await api_client.get_items("/jobs", user=client) == [job.data]
    assert await api_client.get_json(f"/jobs/{job.id}", user=client) == job.data


async def test_job_is_hidden_from_other_clients(api_client, factory, job):
    other_client = await factory.create_client()

    assert await api_client.get_items("/jobs", user=other_client) == []
    assert (await api_client.get(f"/jobs/{job.id}", user=other_client)).status_code == 404


async def test_pro_cannot_post_a_job(api_client, pro):
    assert parse_error(await post_job(api_client, pro)) == (403, "wrong_role")


async def test_text_is_returned_as_typed(factory):
    text = "<b> '; -- {{count}} $t(x) AC & HVAC تسرب ماء"

    job = await factory.create_job(title=text)

    assert job.data["title"] == text


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", "     "),
        ("title", "تسرب"),
        ("title", "x" * 81),
        ("description", "x" * 1001),
        ("trade", "gardening"),
        ("budgetMax", 199),
        ("budgetMin", 0),
        ("budgetMin", 1.005),
        ("photoKeys", ["photo.jpg"] * 7),
        ("exactLng", 181),
        ("addressText", ""),
        ("district", "x" * 61),
    ],
)
async def test_invalid_job_names_its_field(api_client, client, field, value):
    response = await post_job(api_client, client, **{field: value})

    assert list_invalid_fields(response) == [field]


@pytest.mark.parametrize("field", ["budgetMin", "budgetMax"])
async def test_either_budget_bound_is_optional(factory, field):
    job = await factory.create_job(**{field: None})

    assert job.data[field] is None


async def test_eleventh_open_job_is_rejected(api_client, factory, client):
    for _ in range(10):
        await factory.create_job(client)

    assert parse_error(await post_job(api_client, client)) == (409, "open_job_limit_reached")


async def test_expired_job_does_not_count_towards_the_limit(api_client, factory, client, job):
    for _ in range(9):
        await factory.create_job(client)
    await factory.expire_job(job)

    assert (await post_job(api_client, client)).status_code == 201


async def test_repeated_idempotency_key_returns_the_first_job(api_client, client):
    first = await post_job(api_client, client, IDEMPOTENCY_HEADERS)

    repeated = await post_job(api_client, client, IDEMPOTENCY_HEADERS, title="An edited title")

    assert (repeated.status_code, repeated.json()) == (200, first.json())


async def test_own_job_list_has_the_idempotency_key(api_client, client):
    await post_job(api_client, client, IDEMPOTENCY_HEADERS)

    response = await api_client.get("/jobs", user=client)

    assert response.json()["items"][0]["idempotencyKey"] == IDEMPOTENCY_HEADERS["Idempotency-Key"]


async def test_tenth_job_can_be_retried(api_client, factory, client):
    for _ in range(9):
        await factory.create_job(client)
    await post_job(api_client, client, IDEMPOTENCY_HEADERS)

    assert (await post_job(api_client, client, IDEMPOTENCY_HEADERS)).status_code == 200


async def test_idempotency_key_belongs_to_one_client(api_client, factory, client):
    await post_job(api_client, client, IDEMPOTENCY_HEADERS)

    response = await post_job(api_client, await factory.create_client(), IDEMPOTENCY_HEADERS)

    assert response.status_code == 201


async def test_edit_recalculates_the_approximate_location(api_client, client, job):
    body = build_job_body(exactLat=25.1972)

    response = await api_client.put(f"/jobs/{job.id}", json=body, user=client)

    assert response.json() == job.data | {"exactLat": 25.1972, "approxLat": 25.2}


async def test_job_with_a_quote_cannot_be_edited(api_client, client, job, quote):
    response = await api_client.put(f"/jobs/{job.id}", json=build_job_body(), user=client)

    assert parse_error(response) == (409, "job_has_quotes")


async def test_job_with_a_withdrawn_quote_can_be_edited(api_client, factory, client, job, quote):
    await factory.withdraw_quote(quote)

    response = await api_client.put(f"/jobs/{job.id}", json=build_job_body(), user=client)

    assert response.status_code == 200


async def test_lowest_price_ignores_withdrawn_quotes(api_client, factory, client, job):
    await factory.create_quote(job, price=300)
    await factory.create_quote(job, price=250)
    await factory.withdraw_quote(await factory.create_quote(job, price=100))

    assert await api_client.get_item_values("/jobs", "lowestPrice", user=client) == [250]
