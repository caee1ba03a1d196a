from datetime import datetime, timedelta

import pytest

from tests.support.api_client import list_invalid_fields, parse_error
from tests.support.bodies import build_request_body, format_market_date

ITEM = {"name": "Sand", "qty": 2.5, "unit": "cubic_metre"}


async def put_request(api_client, request, **overrides):
    body = build_request_body(**overrides)
    return await api_client.put(f"/requests/{request.id}", json=body, user=request.owner)


async def test_request_is_open_for_seven_days(material_request):
    data = material_request.data

    lifetime = datetime.fromisoformat(data["expiresAt"]) - datetime.fromisoformat(data["createdAt"])

    assert (data["status"], lifetime) == ("open", timedelta(days=7))


async def test_pro_can_post_as_a_contractor(api_client, factory, pro):
    request = await factory.create_request(pro)

    assert await api_client.get_items("/requests", user=pro) == [request.data]


async def test_shop_cannot_post_a_request(api_client, shop):
    response = await api_client.post("/requests", json=build_request_body(), user=shop)

    assert parse_error(response) == (403, "wrong_role")


async def test_request_is_hidden_from_other_requesters(api_client, material_request, pro):
    assert await api_client.get_items("/requests", user=pro) == []
    assert (await api_client.get(f"/requests/{material_request.id}", user=pro)).status_code == 404


async def test_request_holds_thirty_items(factory):
    request = await factory.create_request(items=[ITEM] * 30)

    assert request.data["items"] == [ITEM] * 30


@pytest.mark.parametrize(
    ("overrides", "field"),
    [
        ({"items": []}, "items"),
        ({"items": [ITEM] * 31}, "items"),
        ({"items": [ITEM, ITEM | {"qty": 0}]}, "items.1.qty"),
        ({"items": [ITEM | {"unit": "bucket"}]}, "items.0.unit"),
        ({"items": [ITEM | {"name": "Sand\x00"}]}, "items.0.name"),
        ({"neededBy": format_market_date(days_from_today=-1)}, "neededBy"),
    ],
)
async def test_invalid_request_names_its_field(api_client, client, overrides, field):
    response = await api_client.post("/requests", json=build_request_body(**overrides), user=client)

    assert list_invalid_fields(response) == [field]


async def test_eleventh_open_request_is_rejected(api_client, factory, client):
    for _ in range(10):
        await factory.create_request(client)

    response = await api_client.post("/requests", json=build_request_body(), user=client)

    assert parse_error(response) == (409, "open_request_limit_reached")


async def test_repeated_idempotency_key_returns_the_first_request(api_client, client):
    options = {"json": build_request_body(), "headers": {"Idempotency-Key": "draft-1"}}
    first = await api_client.post("/requests", user=client, **options)

    repeated = await api_client.post("/requests", user=client, **options)

    assert (first.status_code, repeated.status_code) == (201, 200)
    assert repeated.json() == first.json()


async def test_request_without_replies_can_be_edited(api_client, material_request):
    response = await put_request(api_client, material_request, items=[ITEM])

    assert response.json()["items"] == [ITEM]


async def test_request_with_a_reply_cannot_be_edited(api_client, material_request, reply):
    response = await put_request(api_client, material_request)

    assert parse_error(response) == (409, "request_has_replies")


async def test_lowest_price_ignores_withdrawn_replies(
    api_client, factory, client, material_request, reply
):
    await factory.create_reply(material_request, totalPrice=950)
    await factory.withdraw_reply(await factory.create_reply(material_request, totalPrice=100))

    assert await api_client.get_item_values("/requests", "lowestPrice", user=client) == [900]
