import pytest

from tests.support.api_client import ApiClient, list_invalid_fields
from tests.support.bodies import build_quote_body, format_market_date
from tests.support.factory import Factory


async def list_job_quotes(api_client, job):
    return await api_client.get_items(f"/jobs/{job.id}/quotes", user=job.owner)


async def test_client_sees_the_quote_with_the_pros_summary(api_client, job, quote, pro):
    summary = {
        "id": pro.id,
        "displayName": "Imran Qureshi",
        "kind": "technician",
        "verified": False,
        "ratingAvg": 0,
        "ratingCount": 0,
        "jobsDone": 0,
    }

    assert await list_job_quotes(api_client, job) == [quote.data | {"pro": summary}]


async def test_voice_quote_has_its_duration(factory, job, pro):
    quote = await factory.create_quote(job, pro, voiceKey=await factory.upload_voice_note(pro))

    assert quote.data["voiceDurationSeconds"] == 20


async def test_includes_materials_is_null_until_chosen(quote):
    assert quote.data["includesMaterials"] is None


@pytest.mark.parametrize("price", [0.01, 12.5, 19.99, 10_000_000])
async def test_valid_price_is_stored_exactly(factory, job, price):
    quote = await factory.create_quote(job, price=price)

    assert quote.data["price"] == price


async def test_price_has_the_decimals_of_the_jobs_currency(build_app):
    app = build_app(currency="KWD")
    factory = Factory(app, ApiClient.for_app(app))

    quote = await factory.create_quote(await factory.create_job(), price=1.005)

    assert (quote.data["price"], quote.data["currency"]) == (1.005, "KWD")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("price", 0),
        ("price", -5),
        ("price", 10_000_001),
        ("price", 1.255),
        ("price", 1e-30),
        ("price", "250"),
        ("price", True),
        ("days", 0),
        ("days", 366),
        ("days", 1.5),
        ("visitDate", format_market_date(days_from_today=-1)),
        ("note", "x" * 501),
    ],
)
async def test_invalid_quote_names_its_field(api_client, job, pro, field, value):
    body = build_quote_body(**{field: value})

    response = await api_client.post(f"/jobs/{job.id}/quotes", json=body, user=pro)

    assert list_invalid_fields(response) == [field]


async def test_pro_who_does_not_match_cannot_quote(api_client, factory, job):
    pro = await factory.create_pro(trades=["electrical"])

    response = await api_client.post(f"/jobs/{job.id}/quotes", json=build_quote_body(), user=pro)

    assert response.status_code == 404


async def test_edit_replaces_the_quote(api_client, factory, client, job, quote, pro):
    edited_quote = await factory.create_quote(job, pro, price=220)

    assert edited_quote.id != quote.id
    assert await api_client.get_item_values("/quotes", "id", user=pro) == [edited_quote.id]
    assert await api_client.get_item_values("/jobs", "quoteCount", user=client) == [1]


async def test_edit_keeps_the_pros_position(api_client, factory, job, quote, pro):
    later_quote = await factory.create_quote(job)

    edited_quote = await factory.create_quote(job, pro, price=220)

    quote_ids = [item["id"] for item in await list_job_quotes(api_client, job)]
    assert quote_ids == [edited_quote.id, later_quote.id]


async def test_withdrawn_quote_is_hidden_from_the_client(api_client, factory, client, job, quote):
    await factory.withdraw_quote(quote)

    assert await list_job_quotes(api_client, job) == []
    assert await api_client.get_item_values("/jobs", "quoteCount", user=client) == [0]


async def test_withdrawal_returns_the_new_status(api_client, quote):
    response = await api_client.post(f"/quotes/{quote.id}/withdraw", user=quote.owner)

    assert response.json() == quote.data | {"status": "withdrawn"}


async def test_pro_can_quote_again_after_withdrawing(api_client, factory, client, job, quote):
    await factory.withdraw_quote(quote)

    await factory.create_quote(job, quote.owner)

    assert await api_client.get_item_values("/jobs", "quoteCount", user=client) == [1]


async def test_pro_cannot_withdraw_a_competitors_quote(api_client, factory, quote):
    competitor = await factory.create_pro()

    response = await api_client.post(f"/quotes/{quote.id}/withdraw", user=competitor)

    assert response.status_code == 404


async def test_own_quotes_are_filtered_by_status(api_client, factory, client, job, quote, pro):
    await factory.create_quote(await factory.create_job(client), pro)
    await factory.hire_quote(job, quote)

    assert await api_client.get_item_values("/quotes?status=hired", "id", user=pro) == [quote.id]
